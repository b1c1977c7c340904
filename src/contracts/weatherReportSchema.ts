import { array, number, object, type ObjectSchema } from 'yup';

import { createEnumSchema, createRangeSchema, isoTimeSchema, labelSchema } from './schemaFields';
import { PRESSURE_KINDS } from '../domain/air';
import { HUMIDITY_RANGE_PCT } from '../domain/limits';
import type { ForecastHour, WeatherReport } from '../domain/weather';

export const forecastHourSchema: ObjectSchema<ForecastHour> = object({
  time: isoTimeSchema,
  tempC: createRangeSchema({ min: -100, max: 70 }),
  rhPct: createRangeSchema(HUMIDITY_RANGE_PCT),
  pressureHpa: createRangeSchema({ min: 500, max: 1500 }),
});

export const weatherOriginSchema = object({
  source: labelSchema,
  station: object({ id: labelSchema, distanceKm: number().required().min(0) })
    .nullable()
    .defined(),
});

/** The reading has no range here: the app reports a value outside the valid range to the user by name. */
export const weatherReportSchema: ObjectSchema<WeatherReport> = weatherOriginSchema
  .shape({
    tempC: number().required(),
    rhPct: number().required(),
    pressureHpa: number().required(),
    pressureKind: createEnumSchema(PRESSURE_KINDS),
    altitudeM: number().required(),
    fetchedAt: isoTimeSchema,
    hourly: array(forecastHourSchema.required()).required(),
  })
  .required();
