import { isInRange, MIX_RATIO_RANGE, type Range } from './limits';
import { type NumberField, parseField } from './numberField';
import { formatTrimmed } from './numberFormat';
import { removeFloatError } from './rounding';
import type { Region } from './settings';
import { defineUnit, UNITS, type VolumeUnit } from './units';

export const MIX_QUANTITIES = ['oil', 'fuel', 'ratio'] as const;
export const RATIO_NOTATIONS = ['ratio', 'percent'] as const;
export type MixQuantity = (typeof MIX_QUANTITIES)[number];
export type RatioNotation = (typeof RATIO_NOTATIONS)[number];

const VOLUME_RANGE_L: Range = { min: 0.001, max: 1000 };
const OIL_RANGE_PCT: Range = { min: 100 / MIX_RATIO_RANGE.max, max: 100 / MIX_RATIO_RANGE.min };

/** The calculator as typed. The text of the `unknown` quantity is ignored. */
export interface FuelMixInput extends Record<MixQuantity, string> {
  unknown: MixQuantity;
  fuelUnit: VolumeUnit;
  oilUnit: VolumeUnit;
  ratioNotation: RatioNotation;
}

export interface FuelMix {
  fuelL: number;
  oilL: number;
  /** The n of 1:n. */
  ratio: number;
  oilPct: number;
}

export interface FuelMixSolution {
  mix: FuelMix | null;
  errors: Partial<Record<MixQuantity, string>>;
}

/** The ratio starts empty: it depends on the engine and the oil, and too little oil seizes the engine. */
export function createDefaultFuelMixInput(region: Region): FuelMixInput {
  return {
    unknown: 'oil',
    fuel: '',
    oil: '',
    ratio: '',
    fuelUnit: region.usesUsUnits ? 'usGal' : 'L',
    oilUnit: region.usesUsUnits ? 'usOz' : 'mL',
    ratioNotation: 'ratio',
  };
}

const RATIO_FIELDS: Record<RatioNotation, NumberField> = {
  ratio: { label: 'Ratio', range: MIX_RATIO_RANGE, unit: defineUnit('', 2) },
  percent: { label: 'Ratio', range: OIL_RANGE_PCT, unit: defineUnit('%', 2) },
};

/** Removes the "1:" of a pasted "1:50", or the ":1" of "50:1". */
function stripRatioUnity(text: string): string {
  return text.replace(/^\s*1\s*:|:\s*1\s*$/, '');
}

/** Switches between 1:n and percent, and converts a valid ratio so that the mix stays the same. */
export function changeRatioNotation(input: FuelMixInput, ratioNotation: RatioNotation): FuelMixInput {
  if (ratioNotation === input.ratioNotation) return input;
  const { value } = parseField(stripRatioUnity(input.ratio), RATIO_FIELDS[input.ratioNotation]);
  const decimalCount = ratioNotation === 'percent' ? 3 : 1;
  return {
    ...input,
    ratioNotation,
    ratio: value === undefined ? input.ratio : formatTrimmed(100 / value, decimalCount),
  };
}

function createSolution(fuelL: number, oilL: number): FuelMixSolution {
  const ratio = removeFloatError(fuelL / oilL);
  if (isInRange(ratio, MIX_RATIO_RANGE)) return { mix: { fuelL, oilL, ratio, oilPct: 100 / ratio }, errors: {} };

  const validRange = `from 1:${MIX_RATIO_RANGE.min} to 1:${MIX_RATIO_RANGE.max}`;
  const message = `That gives 1:${formatTrimmed(ratio, 2)}. A mix must be ${validRange}, so check both amounts and their units.`;
  return { mix: null, errors: { ratio: message } };
}

export function solveFuelMix(input: FuelMixInput): FuelMixSolution {
  const fuel = parseField(input.fuel, { label: 'Fuel', range: VOLUME_RANGE_L, unit: UNITS[input.fuelUnit] });
  const oil = parseField(input.oil, { label: 'Oil', range: VOLUME_RANGE_L, unit: UNITS[input.oilUnit] });
  const typedRatio = parseField(stripRatioUnity(input.ratio), RATIO_FIELDS[input.ratioNotation]);
  const ratio = typedRatio.value && (input.ratioNotation === 'percent' ? 100 / typedRatio.value : typedRatio.value);

  switch (input.unknown) {
    case 'oil':
      if (fuel.value && ratio) return createSolution(fuel.value, fuel.value / ratio);
      return { mix: null, errors: { fuel: fuel.error, ratio: typedRatio.error } };
    case 'fuel':
      if (oil.value && ratio) return createSolution(oil.value * ratio, oil.value);
      return { mix: null, errors: { oil: oil.error, ratio: typedRatio.error } };
    case 'ratio':
      if (fuel.value && oil.value) return createSolution(fuel.value, oil.value);
      return { mix: null, errors: { fuel: fuel.error, oil: oil.error } };
  }
}
