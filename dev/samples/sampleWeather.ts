import { startOfHour } from 'date-fns/startOfHour';

import { HOUR_MS, toIsoTime } from '../../src/domain/time';
import type { ForecastHour, WeatherQuery, WeatherReport } from '../../src/domain/weather';

const FORECAST_HOUR_COUNT = 49;
const DEFAULT_ALTITUDE_M = 110;
const TEMPERATURES_BY_HOUR_C = [
  12, 11, 11, 10, 10, 9, 9, 9, 10, 13, 17, 18, 20, 22, 24, 25, 24, 21, 19, 17, 16, 15, 14, 13,
];

/** The air at `timeMs`. */
export type WeatherModel = (timeMs: number) => Omit<ForecastHour, 'time'>;

export const getSunnyDayAir: WeatherModel = (timeMs) => {
  const tempC = TEMPERATURES_BY_HOUR_C[new Date(timeMs).getHours()] ?? 0;
  return { tempC, rhPct: 113 - 3 * tempC, pressureHpa: 1018 };
};

/** A report whose observation is from the start of the current hour. */
export function createSampleWeather(
  query: WeatherQuery,
  nowMs: number,
  model: WeatherModel = getSunnyDayAir,
): WeatherReport {
  const hourStartMs = startOfHour(nowMs).getTime();
  const hourTimesMs = Array.from({ length: FORECAST_HOUR_COUNT }, (_, index) => hourStartMs + index * HOUR_MS);
  return {
    ...model(hourStartMs),
    pressureKind: 'sea',
    altitudeM: query.altitudeM ?? DEFAULT_ALTITUDE_M,
    fetchedAt: toIsoTime(hourStartMs),
    source: 'Sample data',
    station: { id: 'DEMO', distanceKm: 14 },
    hourly: hourTimesMs.map((timeMs) => ({ time: toIsoTime(timeMs), ...model(timeMs) })),
  };
}
