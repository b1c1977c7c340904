import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useContainer } from '../../container/ContainerContext';
import { useProfiles } from '../../container/stateHooks';
import { BackHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Plate } from '../../ui/Plate';
import { Text } from '../../ui/Text';

export function LocationPermissionScreen(): ReactNode {
  const navigation = useNavigation();
  const { services, stores } = useContainer();
  // On a second device, iCloud may already have delivered the karts.
  const nextRouteName = useProfiles().length > 0 ? 'Conditions' : 'EngineSetup';

  function finishOnboarding(): void {
    stores.settings.updateState({ isOnboarded: true });
    navigation.dispatch(CommonActions.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: nextRouteName }] }));
  }

  return (
    <ScreenLayout
      header={<BackHeader title="Location" />}
      footer={
        <>
          <Button
            label="Use my location"
            onPress={() => void services.location.requestPermission().finally(finishOnboarding)}
          />
          <Button label="Skip" variant="secondary" onPress={finishOnboarding} />
        </>
      }
    >
      <Plate>
        <Icon name="location" size={48} />
        <Text variant="hero" role="heading">
          {'Track weather\nin one tap.'}
        </Text>
      </Plate>
      <ListCard>
        <ListRow
          icon="station"
          title="Weather from the nearest station"
          subtitle="With the jet for every hour of the day."
        />
        <ListRow icon="trackDay" title="Pitjet recognises the track" subtitle="And sets its altitude for you." />
        <ListRow icon="lock" title="Never linked to you" subtitle="Without it, pick your track or type the weather." />
      </ListCard>
    </ScreenLayout>
  );
}
