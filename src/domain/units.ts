import { formatFixed, formatGrouped, formatTrimmed, joinUnit } from './numberFormat';
import type { SeparatorRule } from './numberParser';

export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export const ALTITUDE_UNITS = ['m', 'ft'] as const;
export const PRESSURE_UNITS = ['mb', 'hPa', 'mmHg', 'inHg'] as const;
export const VOLUME_UNITS = ['L', 'mL', 'usGal', 'ukGal', 'usOz', 'ukOz'] as const;

export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];
export type AltitudeUnit = (typeof ALTITUDE_UNITS)[number];
export type PressureUnit = (typeof PRESSURE_UNITS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type Unit = TemperatureUnit | AltitudeUnit | PressureUnit | VolumeUnit;

export interface UnitPreferences {
  tempUnit: TemperatureUnit;
  altUnit: AltitudeUnit;
  pressUnit: PressureUnit;
}

export const METRIC_UNITS: UnitPreferences = { tempUnit: 'C', altUnit: 'm', pressUnit: 'hPa' };
export const US_UNITS: UnitPreferences = { tempUnit: 'F', altUnit: 'ft', pressUnit: 'inHg' };

/** A linear unit: `metric = (value - offset) * scale`, where the metric units are °C, m, hPa and L. */
export interface UnitDefinition {
  symbol: string;
  scale: number;
  offset: number;
  separatorRule: SeparatorRule;
  formatValue: (value: number) => string;
}

/** Defines a unit that shows at most `maxDecimalCount` decimals and, unless overridden, needs no conversion. */
export function defineUnit(
  symbol: string,
  maxDecimalCount: number,
  overrides: Partial<UnitDefinition> = {},
): UnitDefinition {
  return {
    symbol,
    scale: 1,
    offset: 0,
    separatorRule: 'decimal',
    formatValue: (value) => formatTrimmed(value, maxDecimalCount),
    ...overrides,
  };
}

export const UNITS: Record<Unit, UnitDefinition> = {
  C: defineUnit('°C', 1),
  F: defineUnit('°F', 1, { scale: 5 / 9, offset: 32 }),
  m: defineUnit('m', 0, { separatorRule: 'grouping', formatValue: formatGrouped }),
  ft: defineUnit('ft', 0, { scale: 0.3048, separatorRule: 'grouping', formatValue: formatGrouped }),
  mb: defineUnit('mb', 1, { separatorRule: 'grouping' }),
  hPa: defineUnit('hPa', 1, { separatorRule: 'grouping' }),
  mmHg: defineUnit('mmHg', 0, { scale: 1.33322387415 }),
  inHg: defineUnit('inHg', 2, { scale: 33.8639, formatValue: (value) => formatFixed(value, 2) }),
  L: defineUnit('L', 3),
  mL: defineUnit('mL', 1, { scale: 0.001, separatorRule: 'ambiguous' }),
  usGal: defineUnit('US gal', 4, { scale: 3.785411784 }),
  ukGal: defineUnit('UK gal', 4, { scale: 4.54609 }),
  usOz: defineUnit('US oz', 2, { scale: 3.785411784 / 128 }),
  ukOz: defineUnit('UK oz', 2, { scale: 4.54609 / 160 }),
};

export function convertToMetric(value: number, unit: UnitDefinition): number {
  return (value - unit.offset) * unit.scale;
}

export function convertFromMetric(metricValue: number, unit: UnitDefinition): number {
  return metricValue / unit.scale + unit.offset;
}

/** Formats `metricValue` in `unit`, without the symbol. */
export function formatMagnitude(metricValue: number, unit: Unit): string {
  return UNITS[unit].formatValue(convertFromMetric(metricValue, UNITS[unit]));
}

/** Formats `metricValue` in `unit`, with the symbol. */
export function formatQuantity(metricValue: number, unit: Unit): string {
  return joinUnit(formatMagnitude(metricValue, unit), UNITS[unit].symbol);
}

export function formatDensity(densityKgM3: number): string {
  return joinUnit(formatFixed(densityKgM3, 3), 'kg/m³');
}
