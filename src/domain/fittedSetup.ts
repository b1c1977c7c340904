import type { Calculation } from './calculation';
import { calculateChangePct } from './rounding';
import { type FittedRun, isFittedRunOf, RATING_FIELDS, type Run } from './run';
import { HOUR_MS } from './time';

const RATING_WINDOW_MS = 3 * HOUR_MS;

export interface FittedComparison {
  run: FittedRun;
  /** The recommended size minus the fitted size. */
  mainJetChange: number;
  clipChange: number;
  /** True when the recommended jet or clip is richer than the fitted one. */
  isTooLean: boolean;
  densityChangePct: number;
}

/** Compares `calculation` with the newest fitted run of its kart. `runs` are newest first. */
export function compareWithFittedSetup({ kart, result }: Calculation, runs: readonly Run[]): FittedComparison | null {
  const run = runs.find((candidate) => isFittedRunOf(candidate, kart.profile));
  if (!run) return null;

  const mainJetChange = result.mainJet - run.fittedMainJet;
  const clipChange = result.clip - (run.fittedClip ?? result.clip);
  return {
    run,
    mainJetChange,
    clipChange,
    isTooLean: mainJetChange > 0 || clipChange > 0,
    densityChangePct: calculateChangePct(run.result.densityKgM3, result.densityKgM3),
  };
}

export function describeFittedChange({ mainJetChange, clipChange }: FittedComparison, recommendedClip: number): string {
  if (mainJetChange === 0) return clipChange === 0 ? 'Keep what is fitted' : `Move the clip to ${recommendedClip}`;
  const jetAdvice = `Go ${Math.abs(mainJetChange)} ${mainJetChange > 0 ? 'larger' : 'smaller'}`;
  return clipChange === 0 ? jetAdvice : `${jetAdvice}, clip to ${recommendedClip}`;
}

/** True while the recommendation is fitted and its recent run is unrated. After that, the next heat is a new run. */
export function isAwaitingRating({ run, mainJetChange, clipChange }: FittedComparison, nowMs: number): boolean {
  const isRated = RATING_FIELDS.some(({ name }) => run[name] !== null);
  return mainJetChange === 0 && clipChange === 0 && !isRated && nowMs - Date.parse(run.createdAt) < RATING_WINDOW_MS;
}
