import { findTrack } from '../../catalog/tracks';
import type { GlanceInput } from '../../contracts/glancePayload';
import {
  type JetPoint,
  listJetChanges,
  listJetPoints,
  selectEffectivePoints,
  selectUpcomingPoints,
} from '../../domain/forecast';
import { TRACK_DAY_DURATION_MS, type TrackDay } from '../../domain/trackDay';
import type { Stores } from '../../stores/createStores';
import { findProfile, getActiveProfile, getCalculation } from '../../stores/selectors';

/** The current calculation and its forecast. */
export interface Outlook extends GlanceInput {
  /** The reading and every later forecast hour, up to the end of the track day. */
  points: JetPoint[];
}

/** The outlook is for the kart of `trackDay`, or for the active kart when there is no track day. */
export function readOutlook(stores: Stores, trackDay: TrackDay | null, nowMs: number): Outlook | null {
  const calculation = getCalculation(
    stores,
    trackDay ? findProfile(stores, trackDay.profileId) : getActiveProfile(stores),
  );
  if (!calculation) return null;

  const endMs = trackDay ? Date.parse(trackDay.endsAt) : nowMs + TRACK_DAY_DURATION_MS;
  const points = selectUpcomingPoints(listJetPoints(calculation, stores.weather.getState().hourly), -Infinity, endMs);
  return {
    calculation,
    points,
    changes: listJetChanges(selectEffectivePoints(points, nowMs)),
    trackName: findTrack(calculation.conditions.trackId)?.name ?? '',
  };
}
