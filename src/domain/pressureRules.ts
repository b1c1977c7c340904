import {
  calculateIsaPressureRatio,
  convertPressureKind,
  getOtherPressureKind,
  type PressureKind,
  type PressureReading,
} from './air';
import { isInRange, PRESSURE_RANGE_HPA, type Range } from './limits';
import { removeFloatError } from './rounding';

export const TYPICAL_PRESSURE_HPA = 1013;
const PLAUSIBLE_RANGE_HPA: Range = { min: 960, max: 1060 };
const KIND_SWITCH_MARGIN_HPA = 15;

export interface PressureWarning {
  seaLevelPressureHpa: number;
  /** The other pressure kind, when the same number is more plausible as that kind. */
  suggestedKind: PressureKind | null;
}

/** The station pressures at `altitudeM` whose sea-level equivalent is within `PRESSURE_RANGE_HPA`. */
export function getStationPressureRange(altitudeM: number): Range {
  const ratio = calculateIsaPressureRatio(altitudeM);
  return { min: PRESSURE_RANGE_HPA.min * ratio, max: PRESSURE_RANGE_HPA.max * ratio };
}

/** Detects a probable typing error or wrong `pressureKind`. At 1,400 m the wrong kind gives a jet 8 % too small. */
export function findPressureWarning(reading: PressureReading): PressureWarning | null {
  const otherKind = getOtherPressureKind(reading.pressureKind);
  const seaLevelPressureHpa = removeFloatError(convertPressureKind(reading, 'sea'));
  const alternativeHpa = convertPressureKind({ ...reading, pressureKind: otherKind }, 'sea');
  const improvementHpa =
    Math.abs(seaLevelPressureHpa - TYPICAL_PRESSURE_HPA) - Math.abs(alternativeHpa - TYPICAL_PRESSURE_HPA);

  if (improvementHpa >= KIND_SWITCH_MARGIN_HPA) return { seaLevelPressureHpa, suggestedKind: otherKind };
  return isInRange(seaLevelPressureHpa, PLAUSIBLE_RANGE_HPA) ? null : { seaLevelPressureHpa, suggestedKind: null };
}
