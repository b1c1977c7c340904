import { getReferenceAfterAlert } from '../../domain/alerts';
import { toIsoTime } from '../../domain/time';
import { getActiveTrackDay, type TrackDay } from '../../domain/trackDay';
import type { Stores } from '../../stores/createStores';

export function updateTrackDay(stores: Stores, changes: Partial<TrackDay>): void {
  const { trackDay } = stores.trackDay.getState();
  if (trackDay) stores.trackDay.updateState({ trackDay: { ...trackDay, ...changes } });
}

/** Counts the scheduled alerts whose time has passed as delivered, and moves their reference to the last of them. */
function recordDeliveredAlerts(stores: Stores, nowMs: number): void {
  const { trackDay, runReference, scheduledAlerts } = stores.trackDay.getState();
  const deliveredAlert = scheduledAlerts.findLast(({ fireAtMs }) => fireAtMs <= nowMs);
  if (!deliveredAlert) return;

  const reference = getReferenceAfterAlert(deliveredAlert);
  stores.trackDay.updateState({
    ...(trackDay?.state === 'active'
      ? { trackDay: { ...trackDay, ...reference } }
      : { runReference: runReference && { ...runReference, ...reference } }),
    scheduledAlerts: scheduledAlerts.filter(({ fireAtMs }) => fireAtMs > nowMs),
    lastFiredAtMs: deliveredAlert.fireAtMs,
  });
}

export function endTrackDay(stores: Stores, nowMs: number): void {
  recordDeliveredAlerts(stores, nowMs);
  const { trackDay } = stores.trackDay.getState();
  if (trackDay?.state !== 'active') return;
  const endsAt = toIsoTime(Math.min(nowMs, Date.parse(trackDay.endsAt)));
  stores.trackDay.updateState({
    trackDay: { ...trackDay, state: 'ended', endsAt, liveActivity: null },
    scheduledAlerts: [],
  });
}

/** Brings the stored state up to `nowMs`, whatever happened while the app was not running. Returns the active day. */
export function settleTrackDayState(stores: Stores, nowMs: number): TrackDay | null {
  recordDeliveredAlerts(stores, nowMs);
  const trackDay = getActiveTrackDay(stores.trackDay.getState().trackDay, nowMs);
  if (trackDay && !stores.profiles.getEntry(trackDay.profileId)?.record.deleted) return trackDay;
  endTrackDay(stores, nowMs);
  return null;
}
