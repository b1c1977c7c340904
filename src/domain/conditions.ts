import type { AirReading } from './air';
import { formatFixed, joinDetails, joinUnit } from './numberFormat';
import type { Position } from './position';
import { HOUR_MS, type IsoTime } from './time';
import { formatQuantity, type UnitPreferences } from './units';

export const CONDITIONS_SOURCES = ['forecast', 'manual'] as const;
export const STALE_AFTER_MS = 3 * HOUR_MS;

/** Conditions with no position and no track: the part that may be shared. */
export interface TimedReading extends AirReading {
  source: (typeof CONDITIONS_SOURCES)[number];
  /** The time of the observation or of typing, not of the download. */
  fetchedAt: IsoTime;
}

export interface Conditions extends TimedReading {
  lat: number | null;
  lon: number | null;
  trackId: string | null;
}

/** Copies an allowlist of fields, so that no location reaches a run or a snapshot. */
export function pickTimedReading(reading: TimedReading): TimedReading {
  const { tempC, rhPct, pressureHpa, pressureKind, altitudeM, source, fetchedAt } = reading;
  return { tempC, rhPct, pressureHpa, pressureKind, altitudeM, source, fetchedAt };
}

export function getReadingPosition({ lat, lon }: Conditions): Position | null {
  return lat === null || lon === null ? null : { lat, lon };
}

export function getReadingAgeMs(reading: TimedReading, nowMs: number): number {
  return nowMs - Date.parse(reading.fetchedAt);
}

export function isReadingStale(reading: TimedReading, nowMs: number): boolean {
  return getReadingAgeMs(reading, nowMs) > STALE_AFTER_MS;
}

/** Formats `reading` as "17 °C · 62 % · 1018 hPa · 125 m". */
export function formatReading(reading: AirReading, units: UnitPreferences): string {
  const pressure = formatQuantity(reading.pressureHpa, units.pressUnit);
  return joinDetails([
    formatQuantity(reading.tempC, units.tempUnit),
    joinUnit(formatFixed(reading.rhPct, 0), '%'),
    reading.pressureKind === 'station' ? joinUnit(pressure, 'station') : pressure,
    formatQuantity(reading.altitudeM, units.altUnit),
  ]);
}
