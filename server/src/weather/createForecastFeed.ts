import { LRUCache } from 'lru-cache';

import { createRequestThrottle } from './createRequestThrottle';
import { downloadFeed, type FeedOptions, waitForRefresh } from './feedClient';
import { type Forecast, parseForecast } from './forecastParser';
import { roundToStep } from '../../../src/domain/rounding';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import type { WeatherQuery } from '../../../src/domain/weather';

const MAX_CELL_COUNT = 1000;
const MAX_REQUESTS_PER_SECOND = 20;
const RETRY_INTERVAL_MS = MINUTE_MS;
const DEFAULT_EXPIRY_MS = 30 * MINUTE_MS;
const MIN_BACKOFF_MS = 10 * MINUTE_MS;
const MAX_FORECAST_AGE_MS = 12 * HOUR_MS;

/** The rounded position that is sent. It hides the user and lets a whole paddock share one cache entry. */
interface Cell {
  lat: number;
  lon: number;
  altitude?: number;
}

interface CacheEntry {
  forecast: Forecast | null;
  lastModified?: string;
  validatedAtMs: number;
  nextRefreshAtMs: number;
  refresh?: Promise<void>;
}

export interface ForecastFeed {
  findForecast: (query: WeatherQuery) => Promise<Forecast | null>;
}

function toCell({ lat, lon, altitudeM }: WeatherQuery): Cell {
  return {
    lat: roundToStep(lat, 0.05),
    lon: roundToStep(lon, 0.05),
    altitude: altitudeM === undefined ? undefined : roundToStep(altitudeM, 50),
  };
}

export function createForecastFeed(options: FeedOptions): ForecastFeed {
  const cache = new LRUCache<string, CacheEntry>({ max: MAX_CELL_COUNT });
  const waitForRequestSlot = createRequestThrottle(MAX_REQUESTS_PER_SECOND);
  let backoffUntilMs = 0;

  async function refreshEntry(entry: CacheEntry, cell: Cell): Promise<void> {
    await waitForRequestSlot();
    if (options.getNowMs() < backoffUntilMs) return;

    const { status, headers, data } = await downloadFeed<unknown>(options, {
      params: cell,
      headers: { 'If-Modified-Since': entry.lastModified },
      validateStatus: null,
    });
    const nowMs = options.getNowMs();
    if (status === 403 || status === 429)
      backoffUntilMs = nowMs + Math.max(MIN_BACKOFF_MS, Number(headers['retry-after']) * 1000 || 0);
    if (![200, 203, 304].includes(status)) throw new Error(`HTTP status ${status}`);
    if (status === 203) options.logWarning('FORECAST_URL answered with status 203: this API version is deprecated');

    entry.nextRefreshAtMs = Math.max(
      entry.nextRefreshAtMs,
      Date.parse(String(headers.expires)) || nowMs + DEFAULT_EXPIRY_MS,
    );
    if (status !== 304) {
      const forecast = parseForecast(data);
      if (forecast.steps.length === 0) throw new Error('the time series is empty');
      entry.forecast = forecast;
      entry.lastModified = headers['last-modified'] as string | undefined;
    }
    entry.validatedAtMs = nowMs;
  }

  return {
    async findForecast(query) {
      const cell = toCell(query);
      const key = `${cell.lat},${cell.lon},${cell.altitude}`;
      const entry = cache.get(key) ?? { forecast: null, validatedAtMs: 0, nextRefreshAtMs: 0 };
      const nowMs = options.getNowMs();
      if (nowMs >= Math.max(entry.nextRefreshAtMs, backoffUntilMs)) {
        entry.nextRefreshAtMs = nowMs + RETRY_INTERVAL_MS;
        entry.refresh = waitForRefresh('Forecast', refreshEntry(entry, cell), options);
        cache.set(key, entry);
      }
      await entry.refresh;
      return nowMs - entry.validatedAtMs <= MAX_FORECAST_AGE_MS ? entry.forecast : null;
    },
  };
}
