import { array, number, object, tuple } from 'yup';

import { createRangeSchema, isoTimeSchema } from '../../../src/contracts/schemaFields';
import { calculateIsaPressureRatio, ISA_PRESSURE_EXPONENT, ZERO_CELSIUS_K } from '../../../src/domain/air';
import { roundToDecimals } from '../../../src/domain/rounding';
import { toIsoTime } from '../../../src/domain/time';
import type { ForecastHour } from '../../../src/domain/weather';

export const LAPSE_RATE_K_PER_M = 0.0065;

export interface ForecastStep extends ForecastHour {
  timeMs: number;
}

export interface Forecast {
  altitudeM: number;
  steps: ForecastStep[];
}

const stepSchema = object({
  time: isoTimeSchema,
  data: object({
    instant: object({
      details: object({
        air_temperature: createRangeSchema({ min: -70, max: 60 }),
        relative_humidity: createRangeSchema({ min: 0, max: 110 }),
        air_pressure_at_sea_level: createRangeSchema({ min: 850, max: 1100 }),
      }).required(),
    }).required(),
  }).required(),
}).required();

const responseSchema = object({
  geometry: object({ coordinates: tuple([number(), number(), number().required()]).required() }).required(),
  properties: object({ timeseries: array().required() }).required(),
}).required();

/** MET Norway reduces pressure with the actual temperature (QFF). Used as QNH, it is up to 1.7 % too lean at 1,500 m. */
function convertQffToQnhHpa(qffHpa: number, tempC: number, altitudeM: number): number {
  const stationPressureHpa =
    qffHpa * (1 + (LAPSE_RATE_K_PER_M * altitudeM) / (tempC + ZERO_CELSIUS_K)) ** -ISA_PRESSURE_EXPONENT;
  return stationPressureHpa / calculateIsaPressureRatio(altitudeM);
}

/** Parses a Locationforecast 2.0 response and skips its invalid steps. */
export function parseForecast(body: unknown): Forecast {
  // A yup error message would quote the body, which has the coordinates.
  if (!responseSchema.isValidSync(body, { strict: true }))
    throw new Error('the response is not a Locationforecast document');
  const altitudeM = body.geometry.coordinates[2];

  const steps = body.properties.timeseries.flatMap((step: unknown): ForecastStep[] => {
    if (!stepSchema.isValidSync(step, { strict: true })) return [];
    const { details } = step.data.instant;
    const timeMs = Date.parse(step.time);
    const qnhHpa = convertQffToQnhHpa(details.air_pressure_at_sea_level, details.air_temperature, altitudeM);
    return [
      {
        time: toIsoTime(timeMs),
        timeMs,
        tempC: details.air_temperature,
        rhPct: Math.min(100, details.relative_humidity),
        pressureHpa: roundToDecimals(qnhHpa, 1),
      },
    ];
  });
  return { altitudeM, steps };
}
