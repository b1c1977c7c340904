import { Mutex } from 'async-mutex';

import { createGlancePayload, createGlanceTimeline, EMPTY_GLANCE_PAYLOAD } from '../../contracts/glancePayload';
import type { PlannedAlert } from '../../domain/alerts';
import { createTrackDay, type TrackDay } from '../../domain/trackDay';
import { getActiveProfile, getCalculation } from '../../stores/selectors';
import type { WorkflowContext } from '../WorkflowContext';
import {
  createAlertNotifications,
  createRenewalReminders,
  planLastRunAlerts,
  planTrackDayAlerts,
} from './planNotifications';
import { type Outlook, readOutlook } from './readOutlook';
import { reconcileLiveActivity } from './reconcileLiveActivity';
import { endTrackDay, settleTrackDayState, updateTrackDay } from './settleTrackDayState';

export interface TrackDayWorkflow {
  /** Makes the alerts, Live Activity, widgets, watch and background task match the stores. Idempotent; never rejects. */
  reconcileTrackDay: () => Promise<void>;
  /** Starts a track day for the active kart, and ends the previous one. */
  startTrackDay: () => Promise<void>;
  stopTrackDay: () => Promise<void>;
  restoreLiveActivity: () => Promise<void>;
  setAlertsOn: (alertsOn: boolean) => Promise<void>;
}

export function createTrackDayWorkflow(context: WorkflowContext): TrackDayWorkflow {
  const { services, stores } = context;
  const mutex = new Mutex();
  let queuedReconcile: Promise<void> | null = null;

  async function publishGlance(): Promise<void> {
    const nowMs = services.clock.getNowMs();
    const trackDay = settleTrackDayState(stores, nowMs);
    const outlook = readOutlook(stores, trackDay, nowMs);
    const payload = outlook ? createGlancePayload(outlook, nowMs) : EMPTY_GLANCE_PAYLOAD;
    const timeline = outlook ? createGlanceTimeline(outlook, nowMs) : [{ timeMs: nowMs, payload }];
    // A surface that fails must not hold back the others. The next reconcile sends to it again.
    await Promise.allSettled([
      reconcileLiveActivity(context, trackDay, payload),
      services.widgets.replaceTimeline(timeline),
      services.watch.replaceTimeline(timeline),
      services.backgroundTask.setRegistered(trackDay !== null),
    ]);
  }

  /** Consumes the pending events: a calculation that the user has seen, and a fetch. */
  function planDueAlerts(trackDay: TrackDay | null, outlook: Outlook, nowMs: number): PlannedAlert[] {
    const { userReading, hasUncomparedFetch } = stores.runtime.getState();
    const isAboutToBeSeen = userReading === 'unseen' && services.lifecycle.getState() !== 'background';
    if (trackDay && isAboutToBeSeen) return stores.trackDay.getState().scheduledAlerts;

    stores.runtime.setState({ hasUncomparedFetch: false, userReading: userReading === 'seen' ? 'none' : userReading });
    return trackDay
      ? planTrackDayAlerts(stores, outlook, trackDay, userReading === 'seen', nowMs)
      : planLastRunAlerts(stores, outlook, hasUncomparedFetch, nowMs);
  }

  async function scheduleNotifications(): Promise<void> {
    // The alert text compares with the fitted jet, which is in the logbook.
    const [notificationPermission] = await Promise.all([
      services.notifications.getPermission(),
      stores.runs.loadRecords(),
    ]);
    stores.runtime.setState({ notificationPermission });

    const nowMs = services.clock.getNowMs();
    const trackDay = settleTrackDayState(stores, nowMs);
    const outlook = readOutlook(stores, trackDay, nowMs);
    const dueAlerts = outlook ? planDueAlerts(trackDay, outlook, nowMs) : [];
    const canNotify = notificationPermission === 'granted';
    const scheduledAlerts = canNotify && stores.settings.getState().alertsOn ? dueAlerts : [];

    await services.notifications.replaceScheduled([
      ...(outlook ? createAlertNotifications(stores, outlook, scheduledAlerts) : []),
      ...(trackDay && canNotify ? createRenewalReminders(trackDay, nowMs) : []),
    ]);
    stores.trackDay.updateState({ scheduledAlerts });
  }

  function reconcileTrackDay(): Promise<void> {
    // Calls that arrive before a queued reconcile starts share it.
    queuedReconcile ??= mutex.runExclusive(async () => {
      queuedReconcile = null;
      await publishGlance();
      // Alerts that iOS did not accept must not count as delivered. The next reconcile plans them again.
      await scheduleNotifications().catch(() => stores.trackDay.updateState({ scheduledAlerts: [] }));
    });
    return queuedReconcile;
  }

  return {
    reconcileTrackDay,
    async startTrackDay() {
      const calculation = getCalculation(stores, getActiveProfile(stores));
      if (!calculation) return;
      const nowMs = services.clock.getNowMs();
      endTrackDay(stores, nowMs);
      stores.runtime.setState({ userReading: 'none' });
      stores.trackDay.updateState({
        trackDay: createTrackDay(calculation, services.ids.createId(), nowMs),
        scheduledAlerts: [],
      });
      if (stores.settings.getState().alertsOn) await services.notifications.requestPermission();
      await reconcileTrackDay();
    },
    stopTrackDay() {
      endTrackDay(stores, services.clock.getNowMs());
      return reconcileTrackDay();
    },
    restoreLiveActivity() {
      updateTrackDay(stores, { isLiveActivityDismissed: false });
      return reconcileTrackDay();
    },
    async setAlertsOn(alertsOn) {
      stores.settings.updateState({ alertsOn });
      if (alertsOn) await services.notifications.requestPermission();
      await reconcileTrackDay();
    },
  };
}
