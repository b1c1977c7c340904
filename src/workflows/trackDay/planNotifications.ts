import type { Outlook } from './readOutlook';
import { updateTrackDay } from './settleTrackDayState';
import { formatResultsAppUrl } from '../../contracts/appLinks';
import { type AlertReference, getReferenceAfterCalculation, planAlerts, type PlannedAlert } from '../../domain/alerts';
import { formatAlertText } from '../../domain/alertText';
import { compareWithFittedSetup } from '../../domain/fittedSetup';
import { type JetPoint, selectUpcomingPoints } from '../../domain/forecast';
import { HOUR_MS } from '../../domain/time';
import { getRenewalReminderMs, type TrackDay } from '../../domain/trackDay';
import type { LocalNotification } from '../../services/notifications/Notifications';
import type { Stores } from '../../stores/createStores';

function planAlertsFrom(
  stores: Stores,
  outlook: Outlook,
  reference: AlertReference,
  points: JetPoint[],
  nowMs: number,
): PlannedAlert[] {
  return planAlerts({
    points,
    reference,
    parameters: outlook.calculation.kart.parameters,
    thresholdPct: stores.settings.getState().alertThresholdPct,
    lastFiredAtMs: stores.trackDay.getState().lastFiredAtMs,
    nowMs,
  });
}

/** Plans the rest of `trackDay`. With `isNewCalculation`, its reference first moves to the reading. */
export function planTrackDayAlerts(
  stores: Stores,
  outlook: Outlook,
  trackDay: TrackDay,
  isNewCalculation: boolean,
  nowMs: number,
): PlannedAlert[] {
  const reference = isNewCalculation
    ? getReferenceAfterCalculation(trackDay, outlook.points, outlook.calculation.kart.parameters)
    : trackDay;
  updateTrackDay(stores, reference);
  return planAlertsFrom(stores, outlook, reference, outlook.points, nowMs).filter(
    ({ fireAtMs }) => fireAtMs < Date.parse(trackDay.endsAt),
  );
}

/** Without a track day, a fetch compares the reading and the next hour with the kart's last run. */
export function planLastRunAlerts(
  stores: Stores,
  outlook: Outlook,
  isNewFetch: boolean,
  nowMs: number,
): PlannedAlert[] {
  const lastRun = stores.runs
    .getState()
    .records.find(({ profileId }) => profileId === outlook.calculation.kart.profile.id);
  if (!lastRun) return [];

  const { runReference: storedReference, scheduledAlerts } = stores.trackDay.getState();
  const isSameRun = storedReference?.runId === lastRun.id;
  if (!isNewFetch) return isSameRun ? scheduledAlerts : [];

  const runReference = isSameRun
    ? storedReference
    : {
        runId: lastRun.id,
        lastDensity: lastRun.result.densityKgM3,
        lastDensityAtMs: Date.parse(lastRun.conditions.fetchedAt),
        densityBeforeAlert: null,
      };
  stores.trackDay.updateState({ runReference });
  return planAlertsFrom(
    stores,
    outlook,
    runReference,
    selectUpcomingPoints(outlook.points, nowMs, nowMs + HOUR_MS),
    nowMs,
  );
}

export function createAlertNotifications(
  stores: Stores,
  { calculation }: Outlook,
  alerts: readonly PlannedAlert[],
): LocalNotification[] {
  const fittedMainJet = compareWithFittedSetup(calculation, stores.runs.getState().records)?.run.fittedMainJet ?? null;
  return alerts.map((alert) => ({
    id: `alert-${alert.changeAtMs}`,
    ...formatAlertText(alert, calculation.kart, fittedMainJet),
    fireAtMs: alert.fireAtMs,
    url: formatResultsAppUrl(calculation.kart.profile.id),
  }));
}

export function createRenewalReminders(trackDay: TrackDay, nowMs: number): LocalNotification[] {
  const fireAtMs = getRenewalReminderMs(trackDay);
  if (fireAtMs === null || fireAtMs <= nowMs) return [];
  return [
    {
      id: 'live-activity-renewal',
      title: 'Keep the jet on your lock screen',
      body: 'iOS stops updating it in 30 minutes. Open Pitjet to keep it there for the rest of the track day.',
      fireAtMs,
      url: formatResultsAppUrl(trackDay.profileId),
    },
  ];
}
