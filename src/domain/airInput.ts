import type { AirReading, PressureKind } from './air';
import { ALTITUDE_RANGE_M, HUMIDITY_RANGE_PCT, isInRange, PRESSURE_RANGE_HPA, TEMPERATURE_RANGE_C } from './limits';
import { type FieldResult, formatFieldText, type NumberField, parseField, unwrapFieldResult } from './numberField';
import { joinUnit } from './numberFormat';
import { getStationPressureRange } from './pressureRules';
import { defineUnit, type UnitPreferences, UNITS } from './units';

export const AIR_FIELD_NAMES = ['tempC', 'rhPct', 'pressureHpa', 'altitudeM'] as const;
export type AirFieldName = (typeof AIR_FIELD_NAMES)[number];

/** An `AirReading` as typed: each text is in the user's units, under the name of its metric field. */
export interface AirInput extends Record<AirFieldName, string> {
  pressureKind: PressureKind;
}

/** The altitude belongs to the site, so editing it alone does not make a reading manual or renew its age. */
export function hasWeatherEdit(editedNames: readonly (keyof AirInput)[]): boolean {
  return editedNames.some((name) => name !== 'altitudeM');
}

export function getAirFields(units: UnitPreferences): Record<AirFieldName, NumberField> {
  return {
    tempC: { label: 'Temperature', range: TEMPERATURE_RANGE_C, unit: UNITS[units.tempUnit] },
    rhPct: { label: 'Humidity', range: HUMIDITY_RANGE_PCT, unit: defineUnit('%', 0) },
    pressureHpa: { label: 'Pressure', range: PRESSURE_RANGE_HPA, unit: UNITS[units.pressUnit] },
    altitudeM: { label: 'Altitude', range: ALTITUDE_RANGE_M, unit: UNITS[units.altUnit] },
  };
}

export function formatAirInput(reading: Partial<AirReading>, units: UnitPreferences): AirInput {
  const fields = getAirFields(units);
  return {
    tempC: formatFieldText(reading.tempC ?? null, fields.tempC),
    rhPct: formatFieldText(reading.rhPct ?? null, fields.rhPct),
    pressureHpa: formatFieldText(reading.pressureHpa ?? null, fields.pressureHpa),
    altitudeM: formatFieldText(reading.altitudeM ?? null, fields.altitudeM),
    pressureKind: reading.pressureKind ?? 'sea',
  };
}

/** A station pressure is also valid when its sea-level equivalent is. Without `altitudeM`, any altitude counts. */
function parsePressure(input: AirInput, field: NumberField, altitudeM: number | undefined): FieldResult {
  const result = parseField(input.pressureHpa, field);
  if (result.error === undefined) return result;

  const range =
    altitudeM === undefined
      ? { min: getStationPressureRange(ALTITUDE_RANGE_M.max).min, max: field.range.max }
      : getStationPressureRange(altitudeM);
  const stationResult = parseField(input.pressureHpa, { ...field, range });
  if (input.pressureKind === 'station') return stationResult;
  if (stationResult.error !== undefined) return result;
  return { error: `${result.error} If you measured it at the track, choose Station pressure.` };
}

export function parseAirFields(input: AirInput, units: UnitPreferences): Record<AirFieldName, FieldResult> {
  const fields = getAirFields(units);
  const altitudeM = parseField(input.altitudeM, fields.altitudeM);
  return {
    tempC: parseField(input.tempC, fields.tempC),
    rhPct: parseField(input.rhPct, fields.rhPct),
    pressureHpa: parsePressure(input, fields.pressureHpa, altitudeM.value),
    altitudeM,
  };
}

/** `input` must be valid. */
export function parseAirInput(input: AirInput, units: UnitPreferences): AirReading {
  const results = parseAirFields(input, units);
  return {
    tempC: unwrapFieldResult(results.tempC),
    rhPct: unwrapFieldResult(results.rhPct),
    pressureHpa: unwrapFieldResult(results.pressureHpa),
    altitudeM: unwrapFieldResult(results.altitudeM),
    pressureKind: input.pressureKind,
  };
}

/** Formats the value `name` of `reading` as "temperature 53 °C". */
export function describeAirValue(reading: AirReading, name: AirFieldName, units: UnitPreferences): string {
  const field = getAirFields(units)[name];
  return `${field.label.toLowerCase()} ${joinUnit(formatFieldText(reading[name], field), field.unit.symbol)}`;
}

/** Describes the first value of a fetched sea-level `reading` that is outside its valid range. */
export function describeOutOfRangeValue(reading: AirReading, units: UnitPreferences): string | null {
  const fields = getAirFields(units);
  const name = AIR_FIELD_NAMES.find((fieldName) => !isInRange(reading[fieldName], fields[fieldName].range));
  return name === undefined ? null : describeAirValue(reading, name, units);
}
