/** A closed interval. */
export interface Range {
  min: number;
  max: number;
}

export const TEMPERATURE_RANGE_C: Range = { min: -20, max: 50 };
export const HUMIDITY_RANGE_PCT: Range = { min: 0, max: 100 };
export const PRESSURE_RANGE_HPA: Range = { min: 850, max: 1085 };
export const ALTITUDE_RANGE_M: Range = { min: -100, max: 3500 };
export const ADJUSTMENT_RANGE_PCT: Range = { min: -10, max: 10 };
export const CLIP_RANGE: Range = { min: 1, max: 5 };
/** Contains every size that the formula can return for valid inputs. */
export const MAIN_JET_RANGE: Range = { min: 10, max: 999 };
export const IDLE_JET_RANGE: Range = { min: 20, max: 120 };
export const AFR_RANGE: Range = { min: 8, max: 20 };
export const FUEL_DENSITY_RANGE_KG_L: Range = { min: 0.6, max: 0.9 };
export const FLOAT_HEIGHT_RANGE_MM: Range = { min: 1, max: 50 };
export const MIX_RATIO_RANGE: Range = { min: 10, max: 100 };
export const ALERT_THRESHOLD_RANGE_PCT: Range = { min: 0.5, max: 5 };
export const LAP_COUNT_RANGE: Range = { min: 0, max: 9999 };
export const LAP_TIME_RANGE_MS: Range = { min: 10_000, max: 599_999 };
export const RPM_RANGE: Range = { min: 1000, max: 25_000 };

export const MAX_NAME_LENGTH = 40;
export const MAX_PART_NAME_LENGTH = 12;
export const MAX_NOTES_LENGTH = 2000;

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: Range): number {
  return Math.min(range.max, Math.max(range.min, value));
}
