import { type Forecast, LAPSE_RATE_K_PER_M } from './forecastParser';
import { roundToDecimals } from '../../../src/domain/rounding';
import { HOUR_MS } from '../../../src/domain/time';
import type { ForecastHour, WeatherReport } from '../../../src/domain/weather';

const FORECAST_HORIZON_MS = 48 * HOUR_MS;

// Building and serializing the hours is most of a warm request's work. Both caches expire with their forecast.
const hoursByForecast = new WeakMap<Forecast, { startMs: number; hoursByOffset: Map<number, ForecastHour[]> }>();
const jsonByHours = new WeakMap<ForecastHour[], string>();

/** The cached hours of `forecast` by temperature offset. The cache restarts when `startMs` changes. */
function getHoursCache(forecast: Forecast, startMs: number): Map<number, ForecastHour[]> {
  const cache = hoursByForecast.get(forecast);
  if (cache?.startMs === startMs) return cache.hoursByOffset;
  const hoursByOffset = new Map<number, ForecastHour[]>();
  hoursByForecast.set(forecast, { startMs, hoursByOffset });
  return hoursByOffset;
}

/** The current hour and the next 48, adjusted to `altitudeM`. They are selected by time, because later steps widen. */
export function listForecastHours(forecast: Forecast, altitudeM: number, nowMs: number): ForecastHour[] {
  const startMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS;
  const offsetK = roundToDecimals(LAPSE_RATE_K_PER_M * (forecast.altitudeM - altitudeM), 1);
  const hoursByOffset = getHoursCache(forecast, startMs);

  const hours =
    hoursByOffset.get(offsetK) ??
    forecast.steps
      .filter(({ timeMs }) => timeMs >= startMs && timeMs <= startMs + FORECAST_HORIZON_MS)
      .map(({ time, tempC, rhPct, pressureHpa }) => ({
        time,
        tempC: roundToDecimals(tempC + offsetK, 1),
        rhPct,
        pressureHpa,
      }));
  hoursByOffset.set(offsetK, hours);
  return hours;
}

/** Equivalent to `JSON.stringify(report)`. */
export function serializeReport({ hourly, ...reading }: WeatherReport): string {
  const hourlyJson = jsonByHours.get(hourly) ?? JSON.stringify(hourly);
  jsonByHours.set(hourly, hourlyJson);
  return `${JSON.stringify(reading).slice(0, -1)},"hourly":${hourlyJson}}`;
}
