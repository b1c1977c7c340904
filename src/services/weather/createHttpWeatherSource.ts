import type { AxiosInstance } from 'axios';

import type { WeatherSource } from './WeatherSource';
import { weatherReportSchema } from '../../contracts/weatherReportSchema';
import { roundPosition } from '../../domain/position';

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
