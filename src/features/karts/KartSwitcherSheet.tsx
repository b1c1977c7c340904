import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { resolveKart } from '../../catalog/resolveKart';
import { useContainer } from '../../container/ContainerContext';
import { useActiveProfile, useCalculation, useProfiles } from '../../container/stateHooks';
import { describeKart } from '../../domain/kart';
import { joinDetails } from '../../domain/numberFormat';
import type { EngineProfile } from '../../domain/profile';
import { SheetLayout } from '../../layouts/SheetLayout';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Flex';
import { IconButton } from '../../ui/IconButton';
import { JetBadge } from '../../ui/jetting/JetBadge';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/theme';

function KartRow({ profile, isActive }: { profile: EngineProfile; isActive: boolean }): ReactNode {
  const navigation = useNavigation();
  const { settings } = useContainer().stores;
  const result = useCalculation(profile)?.result;

  function activateProfile(): void {
    settings.updateState({ activeProfileId: profile.id });
    navigation.goBack();
  }

  return (
    <Row gap={SPACING.gap}>
      <Column shouldFill>
        <ListRow
          leading={<JetBadge mainJet={result?.mainJet ?? null} />}
          leadingLabel={result && `main jet ${result.mainJet}`}
          title={profile.name}
          subtitle={joinDetails([result && `Clip ${result.clip}`, describeKart(resolveKart(profile))])}
          isSelected={isActive}
          onPress={activateProfile}
        />
      </Column>
      <IconButton
        variant="card"
        icon="edit"
        label={`Edit ${profile.name}`}
        onPress={() => navigation.dispatch(StackActions.replace('EngineSetup', { profileId: profile.id }))}
      />
    </Row>
  );
}

export function KartSwitcherSheet(): ReactNode {
  const navigation = useNavigation();
  const profiles = useProfiles();
  const activeProfile = useActiveProfile();
  return (
    <SheetLayout title="Your karts">
      <ListCard>
        {profiles.toReversed().map((profile) => (
          <KartRow key={profile.id} profile={profile} isActive={profile === activeProfile} />
        ))}
      </ListCard>
      <Button
        label="Add a kart"
        icon="add"
        variant="secondary"
        onPress={() => navigation.dispatch(StackActions.replace('EngineSetup'))}
      />
    </SheetLayout>
  );
}
