import type { AlertReference } from './alerts';
import type { Calculation } from './calculation';
import { HOUR_MS, type IsoTime, toIsoTime } from './time';

export const TRACK_DAY_DURATION_MS = 12 * HOUR_MS;
export const TRACK_DAY_STATES = ['active', 'ended'] as const;

/** iOS ends a Live Activity this long after its start. */
const LIVE_ACTIVITY_LIFETIME_MS = 8 * HOUR_MS;
const LIVE_ACTIVITY_REMINDER_AFTER_MS = 7.5 * HOUR_MS;

export interface LiveActivityRecord {
  id: string;
  startedAt: IsoTime;
}

export interface TrackDay extends AlertReference {
  id: string;
  profileId: string;
  startedAt: IsoTime;
  endsAt: IsoTime;
  state: (typeof TRACK_DAY_STATES)[number];
  liveActivity: LiveActivityRecord | null;
  /** True after the user removed the Live Activity. It then restarts only on request. */
  isLiveActivityDismissed: boolean;
}

export function createTrackDay({ kart, conditions, air }: Calculation, id: string, nowMs: number): TrackDay {
  return {
    id,
    profileId: kart.profile.id,
    startedAt: toIsoTime(nowMs),
    endsAt: toIsoTime(nowMs + TRACK_DAY_DURATION_MS),
    state: 'active',
    lastDensity: air.densityKgM3,
    lastDensityAtMs: Date.parse(conditions.fetchedAt),
    densityBeforeAlert: null,
    liveActivity: null,
    isLiveActivityDismissed: false,
  };
}

/** The clock decides, because no code is guaranteed to run at `endsAt`. */
export function getActiveTrackDay(trackDay: TrackDay | null, nowMs: number): TrackDay | null {
  return trackDay?.state === 'active' && nowMs < Date.parse(trackDay.endsAt) ? trackDay : null;
}

export function getLiveActivityExpiryMs(activity: LiveActivityRecord): number {
  return Date.parse(activity.startedAt) + LIVE_ACTIVITY_LIFETIME_MS;
}

/** Null when the Live Activity of `trackDay` lasts until the day ends, or there is none. */
export function getRenewalReminderMs({ liveActivity, endsAt }: TrackDay): number | null {
  if (!liveActivity || getLiveActivityExpiryMs(liveActivity) >= Date.parse(endsAt)) return null;
  return Date.parse(liveActivity.startedAt) + LIVE_ACTIVITY_REMINDER_AFTER_MS;
}

/** True from hour 4, when one replacement covers the rest of the day. */
export function shouldRenewLiveActivity(trackDay: TrackDay, nowMs: number): boolean {
  return getRenewalReminderMs(trackDay) !== null && nowMs + LIVE_ACTIVITY_LIFETIME_MS >= Date.parse(trackDay.endsAt);
}
