import { type GlancePayload, limitToTrackDay } from '../../contracts/glancePayload';
import { toIsoTime } from '../../domain/time';
import { getLiveActivityExpiryMs, shouldRenewLiveActivity, type TrackDay } from '../../domain/trackDay';
import type { WorkflowContext } from '../WorkflowContext';
import { updateTrackDay } from './settleTrackDayState';

/** Starts or renews the Live Activity of `trackDay` when it is due. Returns the id of the one that should run. */
function ensureLiveActivity(
  { services, stores }: WorkflowContext,
  trackDay: TrackDay,
  payload: GlancePayload,
): string | null {
  const nowMs = services.clock.getNowMs();
  const { liveActivity } = trackDay;
  const runningId = services.liveActivities.listActivityIds().find((id) => id === liveActivity?.id) ?? null;

  // iOS reports no dismissal. An activity that is missing before its expiry was removed by the user.
  const isDismissed = liveActivity !== null && runningId === null && nowMs < getLiveActivityExpiryMs(liveActivity);
  if (isDismissed || trackDay.isLiveActivityDismissed) {
    updateTrackDay(stores, { liveActivity: null, isLiveActivityDismissed: true });
    return null;
  }

  const isStartDue = runningId === null || shouldRenewLiveActivity(trackDay, nowMs);
  if (!isStartDue || services.lifecycle.getState() === 'background') return runningId;

  const id = services.liveActivities.startActivity(payload);
  stores.runtime.setState({ areLiveActivitiesOff: id === null && runningId === null });
  if (id !== null) updateTrackDay(stores, { liveActivity: { id, startedAt: toIsoTime(nowMs) } });
  return id ?? runningId;
}

/** Leaves exactly one Live Activity that shows `payload` during `trackDay`, and none otherwise. */
export async function reconcileLiveActivity(
  context: WorkflowContext,
  trackDay: TrackDay | null,
  payload: GlancePayload,
): Promise<void> {
  const { liveActivities } = context.services;
  const activityPayload = trackDay ? limitToTrackDay(payload, Date.parse(trackDay.endsAt)) : payload;
  const currentId = trackDay && ensureLiveActivity(context, trackDay, activityPayload);
  await Promise.all(
    liveActivities
      .listActivityIds()
      .map((id) =>
        id === currentId ? liveActivities.updateActivity(id, activityPayload) : liveActivities.endActivity(id),
      ),
  );
}
