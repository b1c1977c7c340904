import { gzipSync } from 'node:zlib';

import { unparse } from 'papaparse';

import { HOUR_MS, toIsoTime } from '../../src/domain/time';

/** A station 14 km west of South Garda Karting. */
const METAR_ROW = {
  raw_text: 'METAR TEST 15/10 Q1016 RMK A,B',
  station_id: 'TEST',
  latitude: 45.425,
  longitude: 10.3265,
  temp_c: 15,
  dewpoint_c: 10,
  altim_in_hg: 30,
  sea_level_pressure_mb: 970,
  elevation_m: 100,
};

/** NOAA's METAR cache with one row for each element of `overrides`. */
export function createMetarFile(observedAtMs: number, overrides: Record<string, unknown>[] = [{}]): Buffer {
  return gzipSync(
    unparse(overrides.map((row) => ({ ...METAR_ROW, observation_time: toIsoTime(observedAtMs), ...row }))),
  );
}

/** A Locationforecast response from the current hour: 56 hourly steps, then steps of 6 h. */
export function createForecastDocument(nowMs: number, altitudeM: number, tempC = 20): string {
  const firstHourMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS;
  const timeseries = Array.from({ length: 84 }, (_, index) => ({
    time: toIsoTime(firstHourMs + Math.max(index, 6 * index - 275) * HOUR_MS),
    data: {
      instant: {
        details: { air_temperature: tempC, relative_humidity: 55.5, air_pressure_at_sea_level: 1010.4, wind_speed: 2 },
      },
    },
  }));
  return JSON.stringify({ geometry: { coordinates: [10.5, 45.45, altitudeM] }, properties: { timeseries } });
}
