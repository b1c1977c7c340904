import type { Result } from './calculation';
import { pickTimedReading, type TimedReading } from './conditions';
import { formatSignedPct, joinDetails } from './numberFormat';
import type { CalculationRecord } from './run';
import type { IsoTime } from './time';

export const SHARED_JETTING_CAUTION =
  'This jet is for the sender’s engine in that air. Yours may need a larger one, so start rich and work down.';

export type SharedResult = Omit<Result, 'unroundedMainJet'>;

interface Adjustments {
  highAdjPct?: number;
  midAdjPct?: number;
}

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

/** Returns "Adjusted: high +2 % · mid −5 %", or null when both adjustments are 0. */
export function describeAdjustments({ highAdjPct = 0, midAdjPct = 0 }: Adjustments): string | null {
  const details = joinDetails([
    highAdjPct !== 0 && `high ${formatSignedPct(highAdjPct, 0)}`,
    midAdjPct !== 0 && `mid ${formatSignedPct(midAdjPct, 0)}`,
  ]);
  return details === '' ? null : `Adjusted: ${details}`;
}
