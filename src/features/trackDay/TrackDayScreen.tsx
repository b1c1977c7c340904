import type { ReactNode } from 'react';

import { ActiveTrackDay } from './ActiveTrackDay';
import { TrackDayStart } from './TrackDayStart';
import { useActiveTrackDay, useCalculation, useProfiles } from '../../container/stateHooks';
import { useNowMs } from '../../container/useNowMs';

export function TrackDayScreen(): ReactNode {
  const nowMs = useNowMs();
  const trackDay = useActiveTrackDay(nowMs);
  const calculation = useCalculation(useProfiles().find(({ id }) => id === trackDay?.profileId) ?? null);
  return trackDay && calculation ? (
    <ActiveTrackDay trackDay={trackDay} calculation={calculation} nowMs={nowMs} />
  ) : (
    <TrackDayStart nowMs={nowMs} />
  );
}
