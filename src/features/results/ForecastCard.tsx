import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { useContainer } from '../../container/ContainerContext';
import { useActiveTrackDay, useSettings, useJetPoints } from '../../container/stateHooks';
import type { Calculation } from '../../domain/calculation';
import { selectUpcomingPoints } from '../../domain/forecast';
import { Button } from '../../ui/Button';
import { HourlyJetCard } from '../../ui/charts/HourlyJetCard';
import { useShowDialog } from '../../ui/Dialog';

export const ForecastCard = memo(function ForecastCard({
  calculation,
  nowMs,
}: {
  calculation: Calculation;
  nowMs: number;
}): ReactNode {
  const navigation = useNavigation();
  const container = useContainer();
  const showDialog = useShowDialog();
  const { tempUnit } = useSettings();
  const points = selectUpcomingPoints(useJetPoints(calculation), nowMs);
  const trackDay = useActiveTrackDay(nowMs);
  const { profile } = calculation.kart;

  function openTrackDay(): void {
    navigation.navigate('Tabs', { screen: 'TrackDay' });
  }

  function startTrackDay(): void {
    void container.startTrackDay();
    openTrackDay();
  }

  function confirmReplacement(): void {
    showDialog({
      title: `Start a track day for ${profile.name}?`,
      message: 'The track day that is running for another kart ends.',
      actions: [
        { label: 'Start', variant: 'primary', onPress: startTrackDay },
        { label: 'Cancel', variant: 'secondary' },
      ],
    });
  }

  return (
    <HourlyJetCard points={points} tempUnit={tempUnit}>
      {trackDay?.profileId === profile.id ? (
        <Button label="Open track day" icon="trackDay" variant="secondary" onPress={openTrackDay} />
      ) : (
        <Button
          label="Start track day"
          icon="trackDay"
          variant="secondary"
          onPress={trackDay ? confirmReplacement : startTrackDay}
        />
      )}
    </HourlyJetCard>
  );
});
