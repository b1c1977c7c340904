import type { JetPoint } from './forecast';
import { calculateJetting, isSameSetting, type JettingParameters } from './jetting';
import { calculateChangePct } from './rounding';
import { HOUR_MS } from './time';

const ALERT_LEAD_MS = HOUR_MS;
const MIN_ALERT_INTERVAL_MS = HOUR_MS;
const RETURN_HYSTERESIS_PCT = 0.5;

/** The air that the user last knew of, from a calculation or an alert. */
export interface AlertReference {
  lastDensity: number;
  /** The time that `lastDensity` is for. It is in the future for an hour after an alert. */
  lastDensityAtMs: number;
  /** The density that the previous alert left, or null when no alert has been delivered. */
  densityBeforeAlert: number | null;
}

export interface PlannedAlert {
  fireAtMs: number;
  /** The time of the reading or forecast hour that the alert announces. */
  changeAtMs: number;
  fromDensity: number;
  toDensity: number;
}

export interface AlertPlanInput {
  /** The reading and the forecast hours to compare, in ascending order of time. */
  points: readonly JetPoint[];
  parameters: JettingParameters;
  reference: AlertReference;
  thresholdPct: number;
  lastFiredAtMs: number | null;
  nowMs: number;
}

export function getReferenceAfterAlert(alert: PlannedAlert): AlertReference {
  return { lastDensity: alert.toDensity, lastDensityAtMs: alert.changeAtMs, densityBeforeAlert: alert.fromDensity };
}

/** True up to the hour that `reference` is for, unless that hour turns out denser than it was announced. */
function isAlreadyKnown({ timeMs, densityKgM3 }: JetPoint, { lastDensityAtMs, lastDensity }: AlertReference): boolean {
  return timeMs < lastDensityAtMs || (timeMs === lastDensityAtMs && densityKgM3 <= lastDensity);
}

function isAlertDue(point: JetPoint, reference: AlertReference, { parameters, thresholdPct }: AlertPlanInput): boolean {
  const changePct = calculateChangePct(reference.lastDensity, point.densityKgM3);
  if (Math.abs(changePct) >= thresholdPct) return true;
  if (isSameSetting(point, calculateJetting(parameters, reference.lastDensity))) return false;

  // Without this hysteresis, 0.1 °C of noise at a rounding boundary alerts every hour. A richer setting never waits.
  const { densityBeforeAlert } = reference;
  const isLeanerReturn =
    changePct < 0 &&
    densityBeforeAlert !== null &&
    isSameSetting(point, calculateJetting(parameters, densityBeforeAlert));
  return !isLeanerReturn || -changePct >= RETURN_HYSTERESIS_PCT;
}

/** True when an alert at `fireAtMs` should announce `next` instead: its hour has begun, or it continues the same shift. */
function isSuperseded(point: JetPoint, next: JetPoint, reference: AlertReference, fireAtMs: number): boolean {
  const isSameShift = (next.densityKgM3 - point.densityKgM3) * (point.densityKgM3 - reference.lastDensity) > 0;
  return next.timeMs <= fireAtMs || (isSameShift && next.timeMs - ALERT_LEAD_MS <= fireAtMs);
}

/** Plans every alert for `input.points`, assuming that each earlier alert is delivered. */
export function planAlerts(input: AlertPlanInput): PlannedAlert[] {
  const alerts: PlannedAlert[] = [];
  let { reference } = input;
  let earliestFireAtMs = Math.max(input.nowMs, (input.lastFiredAtMs ?? -Infinity) + MIN_ALERT_INTERVAL_MS);

  for (const [index, point] of input.points.entries()) {
    if (isAlreadyKnown(point, reference) || !isAlertDue(point, reference, input)) continue;
    const fireAtMs = Math.max(point.timeMs - ALERT_LEAD_MS, earliestFireAtMs);
    const next = input.points[index + 1];
    if (next && isSuperseded(point, next, reference, fireAtMs)) continue;

    const alert = {
      fireAtMs,
      changeAtMs: point.timeMs,
      fromDensity: reference.lastDensity,
      toDensity: point.densityKgM3,
    };
    alerts.push(alert);
    reference = getReferenceAfterAlert(alert);
    earliestFireAtMs = fireAtMs + MIN_ALERT_INTERVAL_MS;
  }
  return alerts;
}

/**
 * Moves `reference` to the reading that the user has seen, the first of `points`. It stays when an alert has
 * announced a coming hour and the new reading predicts the same setting for it, or that shift would alert twice.
 */
export function getReferenceAfterCalculation(
  reference: AlertReference,
  points: readonly JetPoint[],
  parameters: JettingParameters,
): AlertReference {
  const [reading, ...forecastPoints] = points;
  const announcedPoint = forecastPoints.find(({ timeMs }) => timeMs === reference.lastDensityAtMs);
  const isAnnounced =
    reference.densityBeforeAlert !== null &&
    announcedPoint !== undefined &&
    isSameSetting(announcedPoint, calculateJetting(parameters, reference.lastDensity));
  if (!reading || isAnnounced) return reference;
  return {
    lastDensity: reading.densityKgM3,
    lastDensityAtMs: reading.timeMs,
    densityBeforeAlert: reference.densityBeforeAlert,
  };
}
