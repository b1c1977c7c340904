import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ResultsContent } from './ResultsContent';
import { KartTitle } from './ResultsHeader';
import { resolveKart } from '../../catalog/resolveKart';
import { useActiveProfile, useCalculation } from '../../container/stateHooks';
import { useReadingSeen } from '../../container/useReadingSeen';
import { TabHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { EmptyState } from '../../ui/EmptyState';

export function ResultsScreen(): ReactNode {
  const navigation = useNavigation();
  const profile = useActiveProfile();
  const calculation = useCalculation(profile);
  useReadingSeen(profile?.id);

  if (calculation) return <ResultsContent key={calculation.kart.profile.id} savedCalculation={calculation} />;

  if (profile) {
    return (
      <ScreenLayout header={<KartTitle kart={resolveKart(profile)} />}>
        <EmptyState
          icon="temperature"
          title="What is the air like today?"
          message="Fetch the weather or type it, and your jet appears here."
          action={{ label: 'Enter conditions', onPress: () => navigation.navigate('Conditions') }}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout header={<TabHeader title="Results" />}>
      <EmptyState
        icon="kart"
        title="No engine yet"
        message="Pick your ROK engine to get its jetting."
        action={{ label: 'Set up an engine', onPress: () => navigation.navigate('EngineSetup') }}
      />
    </ScreenLayout>
  );
}
