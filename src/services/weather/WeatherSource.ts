import type { WeatherQuery, WeatherReport } from '../../domain/weather';

export interface WeatherSource {
  /** Rejects on a timeout, a network or server error, or an invalid response. */
  fetchWeather: (query: WeatherQuery) => Promise<WeatherReport>;
}
