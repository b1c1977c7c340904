import { roundToDecimals } from './rounding';

const NO_BREAK_SPACE = '\u00A0';
export const MINUS_SIGN = '−';

export function joinUnit(value: string | number, unit: string): string {
  return unit === '' ? String(value) : `${value}${NO_BREAK_SPACE}${unit}`;
}

/** Formats `value` with exactly `decimalCount` decimals. */
export function formatFixed(value: number, decimalCount: number): string {
  return roundToDecimals(value, decimalCount).toFixed(decimalCount).replace('-', MINUS_SIGN);
}

/** Formats `value` with at most `maxDecimalCount` decimals. */
export function formatTrimmed(value: number, maxDecimalCount: number): string {
  return String(roundToDecimals(value, maxDecimalCount)).replace('-', MINUS_SIGN);
}

/** Formats `value` as an integer with digit grouping: "11,483". */
export function formatGrouped(value: number): string {
  return formatFixed(value, 0).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatSignedPct(valuePct: number, decimalCount: number): string {
  const sign = roundToDecimals(valuePct, decimalCount) > 0 ? '+' : '';
  return joinUnit(sign + formatFixed(valuePct, decimalCount), '%');
}

/** Formats `count` with `noun`, which must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatGrouped(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the non-empty `details` with middle dots. */
export function joinDetails(details: readonly (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
