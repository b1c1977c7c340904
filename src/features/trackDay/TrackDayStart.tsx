import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useContainer } from '../../container/ContainerContext';
import { useActiveProfile, useCalculation } from '../../container/stateHooks';
import { formatDataAge, formatTimePhrase } from '../../domain/time';
import { TRACK_DAY_DURATION_MS } from '../../domain/trackDay';
import { TabHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { JetBadge } from '../../ui/jetting/JetBadge';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

/** The screen before a track day, and after one has ended. */
export function TrackDayStart({ nowMs }: { nowMs: number }): ReactNode {
  const navigation = useNavigation();
  const { stores, startTrackDay } = useContainer();
  const profile = useActiveProfile();
  const calculation = useCalculation(profile);
  const endedAt = useStore(stores.trackDay, ({ trackDay }) => trackDay?.endsAt);
  const hasEndedRecently = endedAt !== undefined && nowMs - Date.parse(endedAt) < TRACK_DAY_DURATION_MS;

  function renderNextStep(): ReactNode {
    if (!profile) return <Button label="Set up an engine first" onPress={() => navigation.navigate('EngineSetup')} />;
    if (!calculation)
      return <Button label="Enter the conditions first" onPress={() => navigation.navigate('Conditions')} />;
    return <Button label="Start track day" icon="trackDay" onPress={() => void startTrackDay()} />;
  }

  return (
    <ScreenLayout header={<TabHeader title="Track day" />}>
      {hasEndedRecently && (
        <Banner
          tone="neutral"
          icon="trackDay"
          title={`Your track day ended ${formatTimePhrase(endedAt, nowMs)}`}
          message="Pitjet has stopped watching the weather."
        />
      )}
      <Card>
        <Text variant="title" role="heading">
          {'For 12 hours, your jet\nis one glance away.'}
        </Text>
        {calculation && (
          <ListRow
            leading={<JetBadge mainJet={calculation.result.mainJet} />}
            title={calculation.kart.profile.name}
            subtitle={`Clip ${calculation.result.clip} · ${formatDataAge(calculation.conditions.fetchedAt, nowMs)}`}
          />
        )}
        {renderNextStep()}
      </Card>
      <ListCard>
        <ListRow
          icon="alert"
          title="An alert before the jet changes"
          subtitle="Planned from the forecast, so it needs no coverage."
        />
        <ListRow icon="phone" title="On your lock screen" subtitle="And in the Dynamic Island." />
        <ListRow icon="watch" title="On your watch and widgets" subtitle="Main jet, clip and the age of the weather." />
      </ListCard>
    </ScreenLayout>
  );
}
