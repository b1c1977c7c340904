import type { WeatherQuery, WeatherReport } from '../../src/domain/weather';
import type { Clock } from '../../src/services/clock/Clock';
import type { WeatherSource } from '../../src/services/weather/WeatherSource';
import { createSampleWeather, getSunnyDayAir, type WeatherModel } from '../samples/sampleWeather';

export class FakeWeatherSource implements WeatherSource {
  model: WeatherModel = getSunnyDayAir;
  isFailing = false;
  /** Responses wait for this promise. */
  responseDelay: Promise<void> = Promise.resolve();
  readonly queries: WeatherQuery[] = [];

  constructor(private readonly clock: Clock) {}

  async fetchWeather(query: WeatherQuery): Promise<WeatherReport> {
    this.queries.push(query);
    await this.responseDelay;
    if (this.isFailing) throw new Error('GET /weather failed with status 503');
    return createSampleWeather(query, this.clock.getNowMs(), this.model);
  }
}
