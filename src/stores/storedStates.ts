import { array, boolean, number, object, type ObjectSchema, string } from 'yup';

import {
  createEnumSchema,
  createRangeSchema,
  densitySchema,
  isoTimeSchema,
  labelSchema,
  LATITUDE_RANGE,
  LONGITUDE_RANGE,
  timedReadingSchema,
} from '../contracts/schemaFields';
import { forecastHourSchema, weatherOriginSchema } from '../contracts/weatherReportSchema';
import type { AlertReference, PlannedAlert } from '../domain/alerts';
import { type FuelMixInput, MIX_QUANTITIES, RATIO_NOTATIONS } from '../domain/fuelMix';
import { ALERT_THRESHOLD_RANGE_PCT } from '../domain/limits';
import { type Settings, THEME_PREFERENCES } from '../domain/settings';
import { TRACK_DAY_STATES, type TrackDay } from '../domain/trackDay';
import { ALTITUDE_UNITS, PRESSURE_UNITS, TEMPERATURE_UNITS, VOLUME_UNITS } from '../domain/units';
import type { WeatherState } from '../domain/weather';

export interface TrackDayState {
  trackDay: TrackDay | null;
  /** Without a track day, alerts compare the weather with the run `runId`. */
  runReference: (AlertReference & { runId: string }) | null;
  /** Handed to iOS. One whose time has passed counts as delivered. */
  scheduledAlerts: PlannedAlert[];
  lastFiredAtMs: number | null;
}

export interface SyncCursor {
  /** The iCloud account that the change tags and `changeToken` belong to. */
  accountId: string | null;
  changeToken: string | null;
  /** The app version that skipped a record from a later release. Another version fetches everything again. */
  skippedByAppVersion: string | null;
}

const nullableStringSchema = string().nullable().defined();
const trackDecisionSchema = object({ trackId: labelSchema, decidedAt: isoTimeSchema });
const alertReferenceSchema = object({
  lastDensity: densitySchema,
  lastDensityAtMs: number().required(),
  densityBeforeAlert: densitySchema.nullable(),
});

export const settingsSchema: ObjectSchema<Settings> = object({
  tempUnit: createEnumSchema(TEMPERATURE_UNITS),
  altUnit: createEnumSchema(ALTITUDE_UNITS),
  pressUnit: createEnumSchema(PRESSURE_UNITS),
  theme: createEnumSchema(THEME_PREFERENCES),
  alertsOn: boolean().required(),
  alertThresholdPct: createRangeSchema(ALERT_THRESHOLD_RANGE_PCT),
  isOnboarded: boolean().required(),
  activeProfileId: nullableStringSchema,
});

export const weatherStateSchema: ObjectSchema<WeatherState> = object({
  conditions: timedReadingSchema
    .shape({
      lat: createRangeSchema(LATITUDE_RANGE).nullable(),
      lon: createRangeSchema(LONGITUDE_RANGE).nullable(),
      trackId: nullableStringSchema,
    })
    .nullable()
    .defined(),
  origin: weatherOriginSchema.nullable().defined(),
  isAltitudeEstimated: boolean().required(),
  hourly: array(forecastHourSchema.required()).required(),
  chosenTrack: trackDecisionSchema.nullable().defined(),
  declinedTracks: array(trackDecisionSchema.required()).required(),
});

export const fuelMixInputSchema: ObjectSchema<FuelMixInput> = object({
  unknown: createEnumSchema(MIX_QUANTITIES),
  fuel: string().defined(),
  oil: string().defined(),
  ratio: string().defined(),
  fuelUnit: createEnumSchema(VOLUME_UNITS),
  oilUnit: createEnumSchema(VOLUME_UNITS),
  ratioNotation: createEnumSchema(RATIO_NOTATIONS),
});

export const trackDayStateSchema: ObjectSchema<TrackDayState> = object({
  trackDay: alertReferenceSchema
    .shape({
      id: labelSchema,
      profileId: labelSchema,
      startedAt: isoTimeSchema,
      endsAt: isoTimeSchema,
      state: createEnumSchema(TRACK_DAY_STATES),
      liveActivity: object({ id: labelSchema, startedAt: isoTimeSchema }).nullable().defined(),
      isLiveActivityDismissed: boolean().required(),
    })
    .nullable()
    .defined(),
  runReference: alertReferenceSchema.shape({ runId: labelSchema }).nullable().defined(),
  scheduledAlerts: array(
    object({
      fireAtMs: number().required(),
      changeAtMs: number().required(),
      fromDensity: densitySchema,
      toDensity: densitySchema,
    }).required(),
  ).required(),
  lastFiredAtMs: number().nullable().defined(),
});

export const syncCursorSchema: ObjectSchema<SyncCursor> = object({
  accountId: nullableStringSchema,
  changeToken: nullableStringSchema,
  skippedByAppVersion: nullableStringSchema,
});
