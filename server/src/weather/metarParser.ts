import { parse } from 'papaparse';

import { calculateRelativeHumidityPct } from '../../../src/domain/air';
import { isInRange } from '../../../src/domain/limits';
import type { Position } from '../../../src/domain/position';
import { MINUTE_MS } from '../../../src/domain/time';
import { convertToMetric, UNITS } from '../../../src/domain/units';

export interface Observation extends Position {
  stationId: string;
  observedAtMs: number;
  elevationM: number;
  tempC: number;
  rhPct: number;
  qnhHpa: number;
}

/** Returns null when a field is missing or implausible. A missing number parses to NaN, which is in no range. */
function parseObservation(getCell: (columnName: string) => string): Observation | null {
  const readNumber = (columnName: string): number => Number.parseFloat(getCell(columnName));
  const tempC = readNumber('temp_c');
  const dewPointC = readNumber('dewpoint_c');
  const observation: Observation = {
    stationId: getCell('station_id'),
    observedAtMs: Date.parse(getCell('observation_time')),
    lat: readNumber('latitude'),
    lon: readNumber('longitude'),
    elevationM: readNumber('elevation_m'),
    tempC,
    rhPct: Math.min(100, calculateRelativeHumidityPct(tempC, dewPointC)),
    // The feed's `sea_level_pressure_mb` is wrong by up to 48 hPa.
    qnhHpa: convertToMetric(readNumber('altim_in_hg'), UNITS.inHg),
  };
  const isPlausible =
    !['', 'null'].includes(observation.stationId) &&
    Math.abs(observation.lat) <= 90 &&
    Math.abs(observation.lon) <= 180 &&
    isInRange(observation.elevationM, { min: -450, max: 4100 }) &&
    isInRange(tempC, { min: -60, max: 57 }) &&
    isInRange(tempC - dewPointC, { min: -2, max: 60 }) &&
    isInRange(observation.qnhHpa, { min: 870, max: 1085 });
  return isPlausible ? observation : null;
}

export function isObservationCurrent(observation: Observation, nowMs: number): boolean {
  return isInRange((nowMs - observation.observedAtMs) / MINUTE_MS, { min: -10, max: 120 });
}

/** Returns the plausible, current observations in NOAA's METAR cache. */
export function parseMetarCsv(csvText: string, nowMs: number): Observation[] {
  const observations: Observation[] = [];
  let header: string[] | undefined;
  // `step` keeps one row in memory at a time. The header has duplicate names, so rows are read by index.
  parse<string[]>(csvText, {
    delimiter: ',',
    step({ data: row }) {
      const columnNames = (header ??= row);
      const observation = parseObservation((columnName) => row[columnNames.indexOf(columnName)] ?? '');
      if (observation && isObservationCurrent(observation, nowMs)) observations.push(observation);
    },
  });
  return observations;
}
