import type { AxiosInstance } from 'axios';

import { weatherReportSchema } from '../../contracts/weatherReportSchema';
import { roundPosition } from '../../domain/position';
import type { WeatherSource } from './WeatherSource';

export function createHttpWeatherSource(client: AxiosInstance): WeatherSource {
  return {
    async fetchWeather(query) {
      const response = await client.get<unknown>('/weather', {
        params: { ...roundPosition(query), altitudeM: query.altitudeM },
      });
      return weatherReportSchema.validateSync(response.data, { strict: true });
    },
  };
}
