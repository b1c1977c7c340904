import type { WeatherQuery, WeatherReport } from '../../../src/domain/weather';
import type { ServerConfig } from '../config';
import { createForecastFeed } from './createForecastFeed';
import { createMetarFeed } from './createMetarFeed';
import { createWeatherReport } from './createWeatherReport';
import type { FeedOptions } from './feedClient';

/** Leaves 3 s of the app's 8 s timeout for a slow mobile connection. */
export const FEED_WAIT_TIMEOUT_MS = 5000;

export interface WeatherProvider {
  /** Resolves to null when no real reading is available. */
  findWeather: (query: WeatherQuery) => Promise<WeatherReport | null>;
}

export function createWeatherProvider(
  config: ServerConfig,
  options: Omit<FeedOptions, 'url' | 'contact'>,
): WeatherProvider {
  const contact = config.weatherContact;
  if (contact === null) {
    options.logWarning(
      'WEATHER_CONTACT is not set. The feeds require a real contact, so none is called and /weather answers 503',
    );
    return { findWeather: () => Promise.resolve(null) };
  }

  const metarFeed = createMetarFeed({ ...options, contact, url: config.metarUrl });
  const forecastFeed = createForecastFeed({ ...options, contact, url: config.forecastUrl });
  return {
    async findWeather(query) {
      const [nearest, forecast] = await Promise.all([
        metarFeed.findNearestObservation(query),
        forecastFeed.findForecast(query),
      ]);
      return createWeatherReport(query, nearest, forecast, options.getNowMs());
    },
  };
}
