import type { Adjustments } from './adjustments';
import type { Result } from './calculation';
import { pickTimedReading, type TimedReading } from './conditions';
import { type CalculationRecord, getRunSetting, type Run } from './run';
import type { IsoTime } from './time';

export const SHARED_JETTING_CAUTION =
  'This jet is for the sender’s engine in that air. Yours may need a larger one, so start rich and work down.';

export const SNAPSHOT_NOT_FOUND_TEXT = {
  title: 'Jetting not found',
  message: 'Check that you have the whole link, or ask the sender to share it again.',
};

export const DAMAGED_LINK_TEXT = {
  title: 'This link is damaged',
  message: 'Part of it is missing or has changed. Ask the sender to share it again.',
};

type SharedResult = Omit<Result, 'unroundedMainJet'>;

/** A shared jetting before the server assigns its id. It has no position, track or kart name. */
export interface SnapshotContent extends Adjustments {
  engineName: string;
  homologationCode: string;
  fuelLabel: string;
  result: SharedResult;
  conditions: TimedReading;
  createdAt: IsoTime;
}

export interface SharedSnapshot extends SnapshotContent {
  id: string;
}

/** Copies an allowlist of fields, so that a field added elsewhere is never shared by accident. */
export function pickSnapshotContent(source: SnapshotContent): SnapshotContent {
  const { engineName, homologationCode, fuelLabel, highAdjPct, midAdjPct, createdAt } = source;
  const { mainJet, clip, needle, sprayNozzle, idleDiffuser, idleJet, densityKgM3, densityAltM, relHpPct } =
    source.result;
  const { fullThrottle, idle, grid } = source.result.icing;
  return {
    engineName,
    homologationCode,
    fuelLabel,
    highAdjPct,
    midAdjPct,
    result: {
      mainJet,
      clip,
      needle,
      sprayNozzle,
      idleDiffuser,
      idleJet,
      densityKgM3,
      densityAltM,
      relHpPct,
      icing: { fullThrottle, idle, grid },
    },
    conditions: pickTimedReading(source.conditions),
    createdAt,
  };
}

export function createSnapshotContent(
  { setup, conditions, result }: CalculationRecord,
  createdAt: IsoTime,
): SnapshotContent {
  return pickSnapshotContent({ ...setup, conditions, result, createdAt });
}

/** A run is shared with the jet and clip that the logbook shows for it: the fitted ones, when they are recorded. */
export function createRunSnapshot(run: Run): SnapshotContent {
  const result = { ...run.result, ...getRunSetting(run) };
  return createSnapshotContent({ ...run, result }, run.createdAt);
}
