import { type Forecast, LAPSE_RATE_K_PER_M } from './forecastParser';
import { listForecastHours } from './hourlyForecast';
import type { NearestObservation } from './StationIndex';
import { roundToDecimals } from '../../../src/domain/rounding';
import { toIsoTime } from '../../../src/domain/time';
import type { WeatherQuery, WeatherReport } from '../../../src/domain/weather';

function createStationReport(
  query: WeatherQuery,
  { observation, distanceKm }: NearestObservation,
  forecast: Forecast | null,
  nowMs: number,
): WeatherReport {
  const altitudeM = query.altitudeM ?? observation.elevationM;
  return {
    tempC: roundToDecimals(observation.tempC - LAPSE_RATE_K_PER_M * (altitudeM - observation.elevationM), 1),
    rhPct: roundToDecimals(observation.rhPct, 1),
    pressureHpa: roundToDecimals(observation.qnhHpa, 1),
    pressureKind: 'sea',
    altitudeM,
    fetchedAt: toIsoTime(observation.observedAtMs),
    source: 'NOAA',
    station: { id: observation.stationId, distanceKm: roundToDecimals(distanceKm, 1) },
    hourly: forecast ? listForecastHours(forecast, altitudeM, nowMs) : [],
  };
}

function createForecastReport(query: WeatherQuery, forecast: Forecast, nowMs: number): WeatherReport | null {
  const altitudeM = query.altitudeM ?? forecast.altitudeM;
  const hourly = listForecastHours(forecast, altitudeM, nowMs);
  const [currentHour] = hourly;
  if (!currentHour || Date.parse(currentHour.time) > nowMs) return null;
  const { tempC, rhPct, pressureHpa, time } = currentHour;
  return {
    tempC,
    rhPct,
    pressureHpa,
    pressureKind: 'sea',
    altitudeM,
    fetchedAt: time,
    source: 'MET Norway forecast',
    station: null,
    hourly,
  };
}

/** Returns null when there is neither a station nor a forecast for the current hour. */
export function createWeatherReport(
  query: WeatherQuery,
  nearest: NearestObservation | null,
  forecast: Forecast | null,
  nowMs: number,
): WeatherReport | null {
  if (nearest) return createStationReport(query, nearest, forecast, nowMs);
  return forecast && createForecastReport(query, forecast, nowMs);
}
