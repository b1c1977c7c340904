import { clampToRange, isInRange, type Range } from './limits';
import { joinUnit } from './numberFormat';
import { parseNumber } from './numberParser';
import { removeFloatError } from './rounding';
import { convertFromMetric, convertToMetric, defineUnit, type UnitDefinition } from './units';

/** The rules of one numeric input. `range` is metric; the text is in `unit`. */
export interface NumberField {
  label: string;
  range: Range;
  unit: UnitDefinition;
  isInteger?: boolean;
}

/** A parsed value, or the message to show beside the field. */
export type FieldResult<Value = number> = { value: Value; error?: undefined } | { value?: undefined; error: string };

export function defineIntegerField(label: string, range: Range): NumberField {
  return { label, range, unit: defineUnit('', 0), isInteger: true };
}

/** Formats `metricValue` as the text of `field`; null is empty text. */
export function formatFieldText(metricValue: number | null, { unit }: NumberField): string {
  return metricValue === null ? '' : unit.formatValue(convertFromMetric(metricValue, unit));
}

function describeRange(field: NumberField): string {
  const maxText = joinUnit(formatFieldText(field.range.max, field), field.unit.symbol);
  return `from ${formatFieldText(field.range.min, field)} to ${maxText}`;
}

/** A displayed limit is rounded, so it can lie just outside the metric range: 25.10 inHg is 849.98 hPa. */
function isDisplayedLimit(value: number, field: NumberField): boolean {
  return [field.range.min, field.range.max].some((limit) => {
    const parsedLimit = parseNumber(formatFieldText(limit, field), field.unit.separatorRule);
    return parsedLimit.kind === 'number' && parsedLimit.value === value;
  });
}

/** Parses `text` to a metric value within `field.range`. */
export function parseField(text: string, field: NumberField): FieldResult {
  const parsed = parseNumber(text, field.unit.separatorRule);
  if (parsed.kind === 'empty') return { error: `${field.label} is needed: enter a number ${describeRange(field)}.` };
  if (parsed.kind === 'malformed') return { error: `${field.label} must be a number ${describeRange(field)}.` };
  if (parsed.kind === 'ambiguous') {
    return { error: `${field.label} could mean ${parsed.decimalValue} or ${parsed.groupedValue}. Type one of those.` };
  }
  if (field.isInteger && !Number.isInteger(parsed.value)) {
    return { error: `${field.label} must be a whole number ${describeRange(field)}.` };
  }

  const metricValue = convertToMetric(parsed.value, field.unit);
  if (!isInRange(removeFloatError(metricValue), field.range) && !isDisplayedLimit(parsed.value, field)) {
    return { error: `${field.label} must be ${describeRange(field)}.` };
  }
  return { value: clampToRange(metricValue, field.range) };
}

/** Like `parseField`, but empty `text` is null. */
export function parseOptionalField(text: string, field: NumberField): FieldResult<number | null> {
  return text.trim() === '' ? { value: null } : parseField(text, field);
}

/** Returns the value of a field that has already been validated. */
export function unwrapFieldResult<Value>(result: FieldResult<Value>): Value {
  if (result.error !== undefined) throw new Error(`Expected a valid field, but got the error "${result.error}"`);
  return result.value;
}
