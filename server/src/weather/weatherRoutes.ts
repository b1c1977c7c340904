import type { FastifyInstance } from 'fastify';

import type { WeatherProvider } from './createWeatherProvider';
import { serializeReport } from './hourlyForecast';
import { LATITUDE_RANGE, LONGITUDE_RANGE } from '../../../src/contracts/schemaFields';
import { isInRange, type Range } from '../../../src/domain/limits';

/** Every altitude on land. The app applies its own, narrower range and tells the user. */
const LAND_ALTITUDE_RANGE_M: Range = { min: -500, max: 9000 };

function listParameterErrors(name: string, value: unknown, range: Range): string[] {
  const isValid = typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value) && isInRange(Number(value), range);
  return isValid ? [] : [`${name} must be a decimal number from ${range.min} to ${range.max}`];
}

export function registerWeatherRoutes(server: FastifyInstance, provider: WeatherProvider): void {
  server.get<{ Querystring: Record<string, unknown> }>('/weather', async (request, reply) => {
    const { lat, lon, altitudeM } = request.query;
    const errors = [
      ...listParameterErrors('lat', lat, LATITUDE_RANGE),
      ...listParameterErrors('lon', lon, LONGITUDE_RANGE),
      ...(altitudeM === undefined ? [] : listParameterErrors('altitudeM', altitudeM, LAND_ALTITUDE_RANGE_M)),
    ];
    if (errors.length > 0) return reply.code(400).send({ message: errors.join('; ') });

    const report = await provider.findWeather({
      lat: Number(lat),
      lon: Number(lon),
      altitudeM: altitudeM === undefined ? undefined : Number(altitudeM),
    });
    if (!report) return reply.code(503).send({ message: 'No current observation or forecast is available' });
    return reply.header('cache-control', 'no-store').type('application/json').send(serializeReport(report));
  });
}
