import { getEngine } from '../../src/catalog/engines';
import { resolveKart } from '../../src/catalog/resolveKart';
import { type Calculation, createCalculation } from '../../src/domain/calculation';
import type { Conditions } from '../../src/domain/conditions';
import { createProfileDraft, type EngineProfile } from '../../src/domain/profile';
import { createCalculationRecord, createRun, type Run } from '../../src/domain/run';
import { createSnapshotContent, type SnapshotContent } from '../../src/domain/snapshot';
import { createRecordFields } from '../../src/domain/syncedRecord';
import { MINUTE_MS, toIsoTime } from '../../src/domain/time';
import { SAMPLE_NOW_MS } from '../fakes/createFakeServices';

/** A ROK GP whose baseline gives 140, clip 3 in the sample conditions. */
export function createSampleProfile(overrides: Partial<EngineProfile> = {}): EngineProfile {
  return {
    ...createRecordFields('kart-27', SAMPLE_NOW_MS),
    ...createProfileDraft(getEngine(overrides.engineId ?? 'gp'), 'Kart 27'),
    baseline: { mainJet: 140, clip: 3, densityKgM3: 1.199, fuelJetFactor: 1 },
    ...overrides,
  };
}

/** 1.199 kg/m³ at South Garda Karting, observed 18 minutes before `SAMPLE_NOW_MS`. */
export function createSampleConditions(overrides: Partial<Conditions> = {}): Conditions {
  return {
    tempC: 17,
    rhPct: 62,
    pressureHpa: 1018,
    pressureKind: 'sea',
    altitudeM: 125,
    source: 'forecast',
    fetchedAt: toIsoTime(SAMPLE_NOW_MS - 18 * MINUTE_MS),
    lat: 45.43,
    lon: 10.51,
    trackId: 'south-garda-karting',
    ...overrides,
  };
}

export function createSampleCalculation(
  profile: Partial<EngineProfile> = {},
  conditions: Partial<Conditions> = {},
): Calculation {
  return createCalculation(resolveKart(createSampleProfile(profile)), createSampleConditions(conditions));
}

/** A run from 08:40 on the sample day, with the calculated setting fitted. */
export function createSampleRun(overrides: Partial<Run> = {}, calculation = createSampleCalculation()): Run {
  const run = createRun(calculation, 'run-1', SAMPLE_NOW_MS - 98 * MINUTE_MS);
  return { ...run, fittedMainJet: run.result.mainJet, fittedClip: run.result.clip, ...overrides };
}

export function createSampleSnapshot(calculation = createSampleCalculation()): SnapshotContent {
  return createSnapshotContent(createCalculationRecord(calculation), toIsoTime(SAMPLE_NOW_MS));
}
