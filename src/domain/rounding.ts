const SIGNIFICANT_SCALE = 1e9;

/** Rounds `value` to 9 decimals, so that a result such as 2.9999999999999996 compares as the exact 3. */
export function removeFloatError(value: number): number {
  // Adding 0 converts -0 to 0.
  return Math.round(value * SIGNIFICANT_SCALE) / SIGNIFICANT_SCALE + 0;
}

/** Rounds `value` to the nearest multiple of `step`. A tie goes to the larger multiple. */
export function roundToStep(value: number, step: number): number {
  return removeFloatError(Math.round(removeFloatError(value / step)) * step);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return roundToStep(value, 10 ** -decimalCount);
}

export function calculateChangePct(referenceValue: number, value: number): number {
  return removeFloatError((value / referenceValue - 1) * 100);
}
