import { type AirReading, calculateAirProperties } from './air';
import type { Calculation } from './calculation';
import type { TimedReading } from './conditions';
import { calculateJetting, isSameSetting, type JetSetting } from './jetting';
import { clampToRange, HUMIDITY_RANGE_PCT, type Range } from './limits';
import { calculateChangePct } from './rounding';
import { HOUR_MS } from './time';
import type { ForecastHour } from './weather';

/** The weather change between a reading and the first forecast hour is unknown. An observation can be 2 h old. */
const MAX_ANCHOR_GAP_MS = { manual: HOUR_MS, forecast: 2 * HOUR_MS };

type ForecastValues = Omit<ForecastHour, 'time'>;

/** The recommended setting for the air at `timeMs`. */
export interface JetPoint extends JetSetting {
  timeMs: number;
  tempC: number;
  densityKgM3: number;
}

export interface JetChange extends JetPoint {
  previous: JetSetting;
  /** Relative to the previous change, or to the reading for the first change. */
  densityChangePct: number;
}

/** Interpolates `hourly` at `timeMs`. Null when `timeMs` is after the forecast or more than `maxGapMs` before it. */
function interpolateForecast(hourly: readonly ForecastHour[], timeMs: number, maxGapMs: number): ForecastValues | null {
  const nextIndex = hourly.findIndex((hour) => Date.parse(hour.time) >= timeMs);
  const next = hourly[nextIndex];
  const previous = hourly[nextIndex - 1];
  if (!next) return null;
  if (!previous) return Date.parse(next.time) - timeMs <= maxGapMs ? next : null;

  const fraction = (timeMs - Date.parse(previous.time)) / (Date.parse(next.time) - Date.parse(previous.time));
  const interpolateValue = (name: keyof ForecastValues): number =>
    previous[name] + (next[name] - previous[name]) * fraction;
  return {
    tempC: interpolateValue('tempC'),
    rhPct: interpolateValue('rhPct'),
    pressureHpa: interpolateValue('pressureHpa'),
  };
}

/**
 * Adds the forecast's change from `anchor` to `target` to `reading`, so that a constant difference between
 * a meter and the forecast model never looks like a weather change.
 */
export function applyForecastChange(reading: AirReading, anchor: ForecastValues, target: ForecastValues): AirReading {
  return {
    tempC: reading.tempC + (target.tempC - anchor.tempC),
    rhPct: clampToRange(reading.rhPct + (target.rhPct - anchor.rhPct), HUMIDITY_RANGE_PCT),
    pressureHpa: reading.pressureHpa * (target.pressureHpa / anchor.pressureHpa),
    pressureKind: reading.pressureKind,
    altitudeM: reading.altitudeM,
  };
}

/** Replaces `stored` by `fetched`, but retains the past hours that anchor the forecast to `reading`. */
export function mergeForecast(
  stored: readonly ForecastHour[],
  fetched: readonly ForecastHour[],
  reading: TimedReading,
): ForecastHour[] {
  const anchorStartMs = Date.parse(reading.fetchedAt) - HOUR_MS;
  const fetchedStartMs = fetched[0] ? Date.parse(fetched[0].time) : Infinity;
  const pastHours = stored.filter(({ time }) => Date.parse(time) > anchorStartMs && Date.parse(time) < fetchedStartMs);
  return [...pastHours, ...fetched];
}

/** Returns the point of the current reading, followed by one point for each later forecast hour. */
export function listJetPoints({ kart, conditions }: Calculation, hourly: readonly ForecastHour[]): JetPoint[] {
  const createPoint = (reading: AirReading, timeMs: number): JetPoint => {
    const { densityKgM3 } = calculateAirProperties(reading);
    const { mainJet, clip } = calculateJetting(kart.parameters, densityKgM3);
    return { timeMs, tempC: reading.tempC, densityKgM3, mainJet, clip };
  };

  const readingPoint = createPoint(conditions, Date.parse(conditions.fetchedAt));
  const anchor = interpolateForecast(hourly, readingPoint.timeMs, MAX_ANCHOR_GAP_MS[conditions.source]);
  if (!anchor) return [readingPoint];

  const forecastPoints = hourly
    .filter((hour) => Date.parse(hour.time) > readingPoint.timeMs)
    .map((hour) => createPoint(applyForecastChange(conditions, anchor, hour), Date.parse(hour.time)));
  return [readingPoint, ...forecastPoints];
}

/** Returns the reading's point and the forecast points after `startMs`, up to `endMs`. */
export function selectUpcomingPoints(points: readonly JetPoint[], startMs: number, endMs = Infinity): JetPoint[] {
  return points.filter(({ timeMs }, index) => index === 0 || (timeMs > startMs && timeMs <= endMs));
}

/** Like `selectUpcomingPoints`, plus the forecast for the current hour once the reading is over an hour old. */
export function selectEffectivePoints(points: readonly JetPoint[], nowMs: number, endMs = Infinity): JetPoint[] {
  const isReadingSuperseded = nowMs - (points[0]?.timeMs ?? nowMs) > HOUR_MS;
  return selectUpcomingPoints(points, isReadingSuperseded ? nowMs - HOUR_MS : nowMs, endMs);
}

/** Returns a warning when the forecast for the current hour needs a richer setting than the reading. */
export function describeRicherForecast(
  calculation: Calculation,
  hourly: readonly ForecastHour[],
  nowMs: number,
): string | null {
  const relevantHours = hourly.filter(({ time }) => Date.parse(time) <= nowMs);
  const [reading, current] = selectEffectivePoints(listJetPoints(calculation, relevantHours), nowMs);
  if (!reading || !current || (current.mainJet <= reading.mainJet && current.clip <= reading.clip)) return null;
  return `The forecast now needs ${formatSettingChange(current, reading)}`;
}

export function listJetChanges(points: readonly JetPoint[]): JetChange[] {
  const changes: JetChange[] = [];
  for (const point of points) {
    const previous = changes.at(-1) ?? points[0] ?? point;
    if (isSameSetting(previous, point)) continue;
    changes.push({ ...point, previous, densityChangePct: calculateChangePct(previous.densityKgM3, point.densityKgM3) });
  }
  return changes;
}

export function getMainJetRange(points: readonly JetSetting[]): Range {
  const sizes = points.map(({ mainJet }) => mainJet);
  return { min: Math.min(...sizes), max: Math.max(...sizes) };
}

/** Formats `setting` as "139", or as "139, clip 2" when the clip differs from `previous`. */
export function formatSettingChange(setting: JetSetting, previous: JetSetting): string {
  return setting.clip === previous.clip ? String(setting.mainJet) : `${setting.mainJet}, clip\u00A0${setting.clip}`;
}
