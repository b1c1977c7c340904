import { removeFloatError } from '../../domain/rounding';

const MAX_INTERVAL_COUNT = 4;

export interface AxisScale {
  ticks: number[];
  /** Maps a value to 0 at the first tick and 1 at the last. */
  getFraction: (value: number) => number;
}

/** Encloses `values` in ticks whose interval is `minInterval` times a power of two. */
export function createAxisScale(values: readonly number[], minInterval: number): AxisScale {
  const firstIndex = Math.floor(removeFloatError(Math.min(...values) / minInterval));
  const intervalCount = Math.max(1, Math.ceil(removeFloatError(Math.max(...values) / minInterval)) - firstIndex);
  if (intervalCount > MAX_INTERVAL_COUNT) return createAxisScale(values, minInterval * 2);
  return {
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) =>
      removeFloatError((firstIndex + index) * minInterval),
    ),
    getFraction: (value) => (value / minInterval - firstIndex) / intervalCount,
  };
}
