import type { ReactNode } from 'react';

import { CountdownCard } from './CountdownCard';
import { JetChangesCard } from './JetChangesCard';
import { AlertsNotice, LiveActivityNotice, NoForecastNotice } from './TrackDayNotices';
import { useContainer } from '../../container/ContainerContext';
import { useSettings, useJetPoints } from '../../container/stateHooks';
import { useReadingSeen } from '../../container/useReadingSeen';
import type { Calculation } from '../../domain/calculation';
import { listJetChanges, selectEffectivePoints, selectUpcomingPoints } from '../../domain/forecast';
import type { TrackDay } from '../../domain/trackDay';
import { TabHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { Button } from '../../ui/Button';
import { HourlyJetCard } from '../../ui/charts/HourlyJetCard';
import { useShowDialog } from '../../ui/Dialog';

interface ActiveTrackDayProps {
  trackDay: TrackDay;
  calculation: Calculation;
  nowMs: number;
}

export function ActiveTrackDay({ trackDay, calculation, nowMs }: ActiveTrackDayProps): ReactNode {
  const { stopTrackDay } = useContainer();
  const showDialog = useShowDialog();
  const { tempUnit } = useSettings();
  const points = useJetPoints(calculation);
  const upcomingPoints = selectUpcomingPoints(points, nowMs);
  const changes = listJetChanges(selectEffectivePoints(points, nowMs, Date.parse(trackDay.endsAt)));
  const hasForecast = upcomingPoints.length > 1;
  useReadingSeen(trackDay.profileId);

  function confirmStop(): void {
    showDialog({
      title: 'Stop the track day?',
      message: 'The coming alerts are cancelled, and the jet leaves your lock screen.',
      actions: [
        { label: 'Stop', variant: 'destructive', onPress: () => void stopTrackDay() },
        { label: 'Keep going', variant: 'secondary' },
      ],
    });
  }

  return (
    <ScreenLayout header={<TabHeader title="Track day" />}>
      <CountdownCard trackDay={trackDay} calculation={calculation} hasForecast={hasForecast} nowMs={nowMs} />
      {!hasForecast && <NoForecastNotice conditions={calculation.conditions} />}
      <AlertsNotice />
      <LiveActivityNotice trackDay={trackDay} />
      {hasForecast && (
        <>
          <HourlyJetCard points={upcomingPoints} tempUnit={tempUnit} />
          <JetChangesCard changes={changes} />
        </>
      )}
      <Button label="Stop track day" variant="destructive" onPress={confirmStop} />
    </ScreenLayout>
  );
}
