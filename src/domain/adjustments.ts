import { formatSignedPct, joinDetails } from './numberFormat';

export interface Adjustments {
  highAdjPct?: number;
  midAdjPct?: number;
}

/** Returns "Adjusted: high +2 % · mid −5 %", or null when both adjustments are 0. */
export function describeAdjustments({ highAdjPct = 0, midAdjPct = 0 }: Adjustments): string | null {
  const details = joinDetails([
    highAdjPct !== 0 && `high ${formatSignedPct(highAdjPct, 0)}`,
    midAdjPct !== 0 && `mid ${formatSignedPct(midAdjPct, 0)}`,
  ]);
  return details === '' ? null : `Adjusted: ${details}`;
}
