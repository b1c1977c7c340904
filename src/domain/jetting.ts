import { clampToRange, CLIP_RANGE } from './limits';
import { selectOwnedJet } from './ownedJets';
import { calculateChangePct, removeFloatError, roundToStep } from './rounding';

const DENSITY_PCT_PER_CLIP_STEP = 3;
const MID_ADJUSTMENT_PCT_PER_CLIP_STEP = 5;
const THIN_AIR_THRESHOLD_PCT = -8;

/** The inputs of the jetting formulas, except the air. */
export interface JettingParameters {
  /** The main jet at `refDensity` on the reference fuel. */
  baseMainJet: number;
  baseClip: number;
  refDensity: number;
  jetStep: number;
  fuelJetFactor: number;
  highAdjPct: number;
  midAdjPct: number;
  availableJetSizes: readonly number[];
}

/** The two parts that the mechanic may change. Clip 1 is the top groove and the leanest. */
export interface JetSetting {
  mainJet: number;
  clip: number;
}

/** The recommended setting, with the intermediate values that explain it. */
export interface Jetting extends JetSetting {
  densityChangePct: number;
  airCorrectedMainJet: number;
  fuelCorrectedMainJet: number;
  unroundedMainJet: number;
  /** The rounded size before `availableJetSizes` apply. */
  calculatedMainJet: number;
  /** A richer first jet for air more than 8 % thinner than the reference, otherwise null. */
  cautiousMainJet: number | null;
  airClipSteps: number;
  adjustmentClipSteps: number;
  isClipAtLimit: boolean;
}

/** Fuel flow through a jet follows the square root of the air density. */
export function calculateAirFactor(densityKgM3: number, refDensityKgM3: number): number {
  return Math.sqrt(densityKgM3 / refDensityKgM3);
}

export function calculateJetting(parameters: JettingParameters, densityKgM3: number): Jetting {
  const { jetStep, availableJetSizes } = parameters;
  const densityChangePct = calculateChangePct(parameters.refDensity, densityKgM3);

  const airFactor = calculateAirFactor(densityKgM3, parameters.refDensity);
  const airCorrectedMainJet = parameters.baseMainJet * airFactor;
  const fuelCorrectedMainJet = airCorrectedMainJet * parameters.fuelJetFactor;
  const unroundedMainJet = fuelCorrectedMainJet * (1 + parameters.highAdjPct / 100);
  const calculatedMainJet = roundToStep(unroundedMainJet, jetStep);

  // Published charts use either the square root or the fourth root. In thin air the fourth root is richer.
  const fourthRootMainJet = roundToStep(unroundedMainJet / Math.sqrt(airFactor), jetStep);

  const airClipSteps = Math.trunc(removeFloatError(densityChangePct / DENSITY_PCT_PER_CLIP_STEP));
  const adjustmentClipSteps = roundToStep(parameters.midAdjPct / MID_ADJUSTMENT_PCT_PER_CLIP_STEP, 1);
  const unclampedClip = parameters.baseClip + airClipSteps + adjustmentClipSteps;
  const clip = clampToRange(unclampedClip, CLIP_RANGE);

  return {
    mainJet: selectOwnedJet(calculatedMainJet, availableJetSizes),
    clip,
    densityChangePct,
    airCorrectedMainJet,
    fuelCorrectedMainJet,
    unroundedMainJet,
    calculatedMainJet,
    cautiousMainJet:
      densityChangePct < THIN_AIR_THRESHOLD_PCT ? selectOwnedJet(fourthRootMainJet, availableJetSizes) : null,
    airClipSteps,
    adjustmentClipSteps,
    isClipAtLimit: clip !== unclampedClip,
  };
}

export function isSameSetting(first: JetSetting, second: JetSetting): boolean {
  return first.mainJet === second.mainJet && first.clip === second.clip;
}

export function formatJetSetting({ mainJet, clip }: JetSetting): string {
  return `${mainJet}, clip ${clip}`;
}
