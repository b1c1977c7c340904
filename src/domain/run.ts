import type { Calculation, Result } from './calculation';
import { pickTimedReading, type TimedReading } from './conditions';
import { formatEngineName } from './engine';
import type { JetSetting } from './jetting';
import { createRecordFields, type SyncedRecord } from './syncedRecord';

export const RATINGS = ['lean', 'right', 'rich'] as const;
export type Rating = (typeof RATINGS)[number];

/** The throttle ranges that a run is rated in. */
export const RATING_FIELDS = [
  { name: 'ratingLow', label: 'Low' },
  { name: 'ratingMid', label: 'Mid' },
  { name: 'ratingHigh', label: 'High' },
] as const;

/** A copy of the profile's setup, so that a run stays whole when the profile is edited or deleted. */
export interface RunSetup {
  profileName: string;
  engineId: string;
  engineName: string;
  homologationCode: string;
  fuelLabel: string;
  fuelJetFactor: number;
  highAdjPct: number;
  midAdjPct: number;
}

export interface RunConditions extends TimedReading {
  trackId: string | null;
}

/** The part of a calculation that is copied into a run or a snapshot. */
export interface CalculationRecord {
  setup: RunSetup;
  conditions: RunConditions;
  result: Result;
}

export interface Run extends SyncedRecord, CalculationRecord {
  profileId: string;
  fittedMainJet: number | null;
  fittedClip: number | null;
  ratingLow: Rating | null;
  ratingMid: Rating | null;
  ratingHigh: Rating | null;
  laps: number | null;
  bestLapMs: number | null;
  maxRpm: number | null;
  notes: string;
}

export interface FittedRun extends Run {
  fittedMainJet: number;
}

export function createCalculationRecord({ kart, conditions, result }: Calculation): CalculationRecord {
  return {
    setup: {
      profileName: kart.profile.name,
      engineId: kart.engine.id,
      engineName: formatEngineName(kart.engine),
      homologationCode: kart.homologation.code,
      fuelLabel: kart.fuel.label,
      fuelJetFactor: kart.fuel.jetFactor,
      highAdjPct: kart.profile.highAdjPct,
      midAdjPct: kart.profile.midAdjPct,
    },
    conditions: { ...pickTimedReading(conditions), trackId: conditions.trackId },
    result,
  };
}

export function createRun(calculation: Calculation, id: string, nowMs: number): Run {
  return {
    ...createRecordFields(id, nowMs),
    ...createCalculationRecord(calculation),
    profileId: calculation.kart.profile.id,
    fittedMainJet: null,
    fittedClip: null,
    ratingLow: null,
    ratingMid: null,
    ratingHigh: null,
    laps: null,
    bestLapMs: null,
    maxRpm: null,
    notes: '',
  };
}

/** True when `run` has a fitted jet and belongs to `profile` with its current engine. */
export function isFittedRunOf(run: Run, profile: { id: string; engineId: string }): run is FittedRun {
  return run.fittedMainJet !== null && run.profileId === profile.id && run.setup.engineId === profile.engineId;
}

/** The fitted setting of `run`, or the calculated one where none is recorded. */
export function getRunSetting(run: Run): JetSetting {
  return { mainJet: run.fittedMainJet ?? run.result.mainJet, clip: run.fittedClip ?? run.result.clip };
}
