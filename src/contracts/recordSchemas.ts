import { array, boolean, number, object, type ObjectSchema, string } from 'yup';

import {
  adjustmentSchema,
  clipSchema,
  createEnumSchema,
  createRangeSchema,
  densitySchema,
  fixedPartsSchema,
  isoTimeSchema,
  jetFactorSchema,
  labelSchema,
  mainJetSchema,
  sharedResultSchema,
  timedReadingSchema,
} from './schemaFields';
import {
  AFR_RANGE,
  FLOAT_HEIGHT_RANGE_MM,
  FUEL_DENSITY_RANGE_KG_L,
  LAP_COUNT_RANGE,
  LAP_TIME_RANGE_MS,
  RPM_RANGE,
} from '../domain/limits';
import type { EngineProfile } from '../domain/profile';
import { RATINGS, type Run } from '../domain/run';
import { TRACK_TYPES } from '../domain/track';

const syncedRecordSchema = object({
  id: labelSchema,
  createdAt: isoTimeSchema,
  updatedAt: isoTimeSchema,
  deleted: boolean().required(),
}).required();

const ratingSchema = string().oneOf(RATINGS).nullable().defined();

export const profileSchema: ObjectSchema<EngineProfile> = syncedRecordSchema.shape({
  name: labelSchema,
  engineId: labelSchema,
  homologationId: labelSchema,
  floatType: string().defined(),
  floatHeightMm: createRangeSchema(FLOAT_HEIGHT_RANGE_MM).nullable(),
  oil: string().defined(),
  trackType: createEnumSchema(TRACK_TYPES),
  fuelId: labelSchema,
  customAfr: createRangeSchema(AFR_RANGE).nullable(),
  customDensity: createRangeSchema(FUEL_DENSITY_RANGE_KG_L).nullable(),
  highAdjPct: adjustmentSchema,
  midAdjPct: adjustmentSchema,
  baseline: object({
    mainJet: mainJetSchema,
    clip: clipSchema,
    densityKgM3: densitySchema,
    fuelJetFactor: jetFactorSchema,
  })
    .nullable()
    .defined(),
  confirmedParts: fixedPartsSchema.nullable().defined(),
  availableJetSizes: array(mainJetSchema).required(),
});

export const runSchema: ObjectSchema<Run> = syncedRecordSchema.shape({
  profileId: labelSchema,
  setup: object({
    profileName: labelSchema,
    engineId: labelSchema,
    engineName: labelSchema,
    homologationCode: labelSchema,
    fuelLabel: labelSchema,
    fuelJetFactor: jetFactorSchema,
    highAdjPct: adjustmentSchema,
    midAdjPct: adjustmentSchema,
  }).required(),
  conditions: timedReadingSchema.shape({ trackId: string().nullable().defined() }).required(),
  result: sharedResultSchema.shape({ unroundedMainJet: number().required() }).required(),
  fittedMainJet: mainJetSchema.nullable(),
  fittedClip: clipSchema.nullable(),
  ratingLow: ratingSchema,
  ratingMid: ratingSchema,
  ratingHigh: ratingSchema,
  laps: createRangeSchema(LAP_COUNT_RANGE).nullable(),
  bestLapMs: createRangeSchema(LAP_TIME_RANGE_MS).nullable(),
  maxRpm: createRangeSchema(RPM_RANGE).nullable(),
  notes: string().defined(),
});
