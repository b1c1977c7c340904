import type { Calculation } from './calculation';
import { calculateAirFactor } from './jetting';
import type { Kart } from './kart';
import { calculateMedian } from './median';
import { type Baseline, hasSameMeteringParts } from './profile';
import { calculateChangePct, roundToStep } from './rounding';
import { type FittedRun, getRunSetting, isFittedRunOf, type Run } from './run';

const MIN_GOOD_RUN_COUNT = 3;
const MAX_GOOD_RUN_COUNT = 10;
const SIMILAR_DENSITY_PCT = 1;
const MAX_SIMILAR_RUN_COUNT = 3;

export interface BaselineSuggestion {
  baseline: Baseline;
  runCount: number;
}

export interface LeanWarning {
  run: FittedRun;
  /** The run's fitted jet in today's air and fuel. */
  convertedMainJet: number;
}

/** A jet size says nothing about another engine, needle or spray nozzle, which is why a baseline is cleared with them. */
function isComparableRun(run: Run, kart: Kart): run is FittedRun {
  return isFittedRunOf(run, kart.profile) && hasSameMeteringParts(kart.parts, run.result);
}

/** Selects the runs that the rules of this module take. They expect the order of `runs`: newest first. */
export function selectComparableRuns(runs: readonly Run[], kart: Kart): FittedRun[] {
  return runs.filter((run) => isComparableRun(run, kart));
}

/** Converts the fitted jet of `run` to the air and fuel of `calculation`, unrounded. */
export function convertFittedJet(run: FittedRun, { kart, air }: Calculation): number {
  const airFactor = calculateAirFactor(air.densityKgM3, run.result.densityKgM3);
  return (run.fittedMainJet * airFactor * kart.fuel.jetFactor) / run.setup.fuelJetFactor;
}

/** Null when `run` is not comparable with `kart`, or was rated lean at mid or high. */
export function createBaselineFromRun(run: Run, kart: Kart): Baseline | null {
  if (!isComparableRun(run, kart) || run.ratingMid === 'lean' || run.ratingHigh === 'lean') return null;
  return {
    ...getRunSetting(run),
    densityKgM3: run.result.densityKgM3,
    fuelJetFactor: run.setup.fuelJetFactor,
  };
}

/** The median of the newest runs rated right at high, when it differs from the calculated size. */
export function suggestBaseline(runs: readonly FittedRun[], calculation: Calculation): BaselineSuggestion | null {
  const goodRuns = runs.filter((run) => run.ratingHigh === 'right').slice(0, MAX_GOOD_RUN_COUNT);
  if (goodRuns.length < MIN_GOOD_RUN_COUNT) return null;

  const { kart, air, jetting } = calculation;
  const mainJet = roundToStep(
    calculateMedian(goodRuns.map((run) => convertFittedJet(run, calculation))),
    kart.parameters.jetStep,
  );
  if (mainJet === jetting.calculatedMainJet) return null;
  return {
    baseline: { mainJet, clip: jetting.clip, densityKgM3: air.densityKgM3, fuelJetFactor: kart.fuel.jetFactor },
    runCount: goodRuns.length,
  };
}

/** Finds the newest run that was lean at high on `mainJet` or a larger size, unless a later run refutes it. */
export function findLeanWarning(
  runs: readonly FittedRun[],
  calculation: Calculation,
  mainJet = calculation.result.mainJet,
): LeanWarning | null {
  let smallestLaterRightJet = Infinity;
  for (const run of runs) {
    const convertedMainJet = roundToStep(convertFittedJet(run, calculation), calculation.kart.parameters.jetStep);
    if (run.ratingHigh === 'right') smallestLaterRightJet = Math.min(smallestLaterRightJet, convertedMainJet);

    const isRefuted = smallestLaterRightJet <= convertedMainJet;
    if (run.ratingHigh === 'lean' && mainJet <= convertedMainJet && !isRefuted) {
      return { run, convertedMainJet };
    }
  }
  return null;
}

/** Up to three runs within 1 % of today's density: the same track first, then the newest. */
export function findRunsInSimilarAir(
  runs: readonly FittedRun[],
  densityKgM3: number,
  trackId: string | null,
): FittedRun[] {
  const similarRuns = runs.filter(
    (run) => Math.abs(calculateChangePct(densityKgM3, run.result.densityKgM3)) <= SIMILAR_DENSITY_PCT,
  );
  const isSameTrack = (run: Run): boolean => trackId !== null && run.conditions.trackId === trackId;
  return [...similarRuns.filter(isSameTrack), ...similarRuns.filter((run) => !isSameTrack(run))].slice(
    0,
    MAX_SIMILAR_RUN_COUNT,
  );
}
