import { createRandom } from './createRandom';
import { createSampleCalculation, createSampleRun } from './sampleRecords';
import { ENGINES } from '../../src/catalog/engines';
import type { Calculation } from '../../src/domain/calculation';
import { suggestBaseline } from '../../src/domain/learning';
import { calculateChangePct } from '../../src/domain/rounding';
import { type FittedRun, type Rating, RATINGS } from '../../src/domain/run';

const RUN_COUNT = 12;
const MAX_ENGINE_OFFSET = 0.06;
const TOLERANCE_PCT = 1;
const WRONG_RATING_PROBABILITY = 0.1;
const CORRECTION_PCT_BY_RATING: Record<Rating, number> = { lean: 1, right: 0, rich: -1 };

type GetRandom = ReturnType<typeof createRandom>;

function rateJet(errorPct: number, getRandom: GetRandom): Rating {
  const offTargetRating = errorPct < 0 ? 'lean' : 'rich';
  const trueRating = Math.abs(errorPct) <= TOLERANCE_PCT ? 'right' : offTargetRating;
  if (getRandom(0, 1) >= WRONG_RATING_PROBABILITY) return trueRating;
  return RATINGS.filter((rating) => rating !== trueRating)[Math.floor(getRandom(0, 2))] ?? trueRating;
}

/** Returns the error of the jet that the app offers after 12 runs: the suggestion, or the catalog's jet without one. */
function simulateEngine(engineId: string, getRandom: GetRandom): number {
  const trueFactor = 1 + getRandom(-MAX_ENGINE_OFFSET, MAX_ENGINE_OFFSET);
  const calculateRandomDay = (): Calculation =>
    createSampleCalculation(
      { engineId, baseline: null },
      { tempC: getRandom(5, 35), rhPct: getRandom(30, 90), pressureHpa: getRandom(995, 1030) },
    );

  const runs: FittedRun[] = [];
  let correctionPct = 0;
  while (runs.length < RUN_COUNT) {
    const calculation = calculateRandomDay();
    const catalogJet = calculation.result.unroundedMainJet;
    const fittedMainJet = Math.round(catalogJet * (1 + correctionPct / 100));
    const ratingHigh = rateJet(calculateChangePct(catalogJet * trueFactor, fittedMainJet), getRandom);
    runs.unshift({ ...createSampleRun({ ratingHigh }, calculation), fittedMainJet });
    correctionPct += CORRECTION_PCT_BY_RATING[ratingHigh];
  }

  const today = calculateRandomDay();
  const offeredJet = suggestBaseline(runs, today)?.baseline.mainJet ?? today.result.mainJet;
  return calculateChangePct(today.result.unroundedMainJet * trueFactor, offeredJet);
}

/** Returns the fraction of `engineCount` simulated engines whose offered jet is within 1 % of their true jet. */
export function simulateLearning(engineCount: number, seed: number): number {
  const getRandom = createRandom(seed);
  const errorsPct = Array.from({ length: engineCount }, (_, index) =>
    simulateEngine(ENGINES[index % ENGINES.length]?.id ?? 'gp', getRandom),
  );
  return errorsPct.filter((errorPct) => Math.abs(errorPct) <= TOLERANCE_PCT).length / engineCount;
}
