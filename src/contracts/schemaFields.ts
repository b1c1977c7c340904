import { number, type NumberSchema, object, string, type StringSchema } from 'yup';

import { PRESSURE_KINDS } from '../domain/air';
import { CONDITIONS_SOURCES } from '../domain/conditions';
import { RISKS } from '../domain/icing';
import {
  ADJUSTMENT_RANGE_PCT,
  ALTITUDE_RANGE_M,
  CLIP_RANGE,
  HUMIDITY_RANGE_PCT,
  MAIN_JET_RANGE,
  type Range,
  TEMPERATURE_RANGE_C,
} from '../domain/limits';

const MAX_LABEL_LENGTH = 100;
/** Contains the valid pressures of both kinds at every valid altitude. */
const ANY_PRESSURE_RANGE_HPA: Range = { min: 500, max: 1100 };

export const LATITUDE_RANGE: Range = { min: -90, max: 90 };
export const LONGITUDE_RANGE: Range = { min: -180, max: 180 };

export function createRangeSchema(range: Range): NumberSchema<number> {
  return number().required().min(range.min).max(range.max);
}

export function createEnumSchema<Value extends string>(values: readonly Value[]): StringSchema<Value> {
  return string().required().oneOf(values) as StringSchema<Value>;
}

export const labelSchema = string().required().max(MAX_LABEL_LENGTH);
export const mainJetSchema = createRangeSchema(MAIN_JET_RANGE);
export const clipSchema = createRangeSchema(CLIP_RANGE).integer();
export const adjustmentSchema = createRangeSchema(ADJUSTMENT_RANGE_PCT).integer();
export const densitySchema = createRangeSchema({ min: 0.3, max: 2 });
export const jetFactorSchema = createRangeSchema({ min: 0.5, max: 2 });
export const isoTimeSchema = string()
  .required()
  .datetime({ allowOffset: true })
  .test('calendar-date', '${path} must be an existing date', (value) => !Number.isNaN(Date.parse(value)));

export const timedReadingSchema = object({
  tempC: createRangeSchema(TEMPERATURE_RANGE_C),
  rhPct: createRangeSchema(HUMIDITY_RANGE_PCT),
  pressureHpa: createRangeSchema(ANY_PRESSURE_RANGE_HPA),
  pressureKind: createEnumSchema(PRESSURE_KINDS),
  altitudeM: createRangeSchema(ALTITUDE_RANGE_M),
  source: createEnumSchema(CONDITIONS_SOURCES),
  fetchedAt: isoTimeSchema,
});

export const fixedPartsSchema = object({
  needle: labelSchema,
  sprayNozzle: labelSchema,
  idleDiffuser: string().max(MAX_LABEL_LENGTH).nullable().defined(),
  idleJet: createRangeSchema({ min: 1, max: 999 }),
});

const riskSchema = createEnumSchema(RISKS);

export const sharedResultSchema = fixedPartsSchema.shape({
  mainJet: mainJetSchema,
  clip: clipSchema,
  densityKgM3: densitySchema,
  densityAltM: createRangeSchema({ min: -5000, max: 15_000 }),
  relHpPct: createRangeSchema({ min: 0, max: 200 }),
  icing: object({ fullThrottle: riskSchema, idle: riskSchema, grid: riskSchema }).required(),
});
