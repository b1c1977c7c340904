/** The meaning of a single `.` or `,` before exactly three digits, as in "1.400". */
export type SeparatorRule = 'decimal' | 'grouping' | 'ambiguous';

export type NumberParseResult =
  | { kind: 'number'; value: number }
  | { kind: 'ambiguous'; decimalValue: number; groupedValue: number }
  | { kind: 'empty' }
  | { kind: 'malformed' };

export const MAX_NUMBER_TEXT_LENGTH = 24;

const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const SINGLE_GROUP = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
/** Captures the grouped integer part, its separator, and the decimals after a different separator. */
const GROUPED_NUMBER = /^([+-]?[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const ARABIC_INDIC_ZERO = 0x0660;

/** Maps the digits, signs and separators of regional keyboards to ASCII. */
export function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace('٫', '.')
    .replace(/’/g, "'")
    .replace(/^[-−–—]\s*/, '-');
}

/** Parses `text` as typed on any regional keyboard. Every numeric field uses this parser. */
export function parseNumber(text: string, separatorRule: SeparatorRule): NumberParseResult {
  if (text.trim().length > MAX_NUMBER_TEXT_LENGTH) return { kind: 'malformed' };
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { kind: 'empty' };

  if (PLAIN_NUMBER.test(normalizedText)) {
    const decimalValue = Number(normalizedText.replace(',', '.'));
    if (separatorRule === 'decimal' || !SINGLE_GROUP.test(normalizedText)) {
      return { kind: 'number', value: decimalValue };
    }
    const groupedValue = Number(normalizedText.replace(/[.,]/, ''));
    return separatorRule === 'grouping'
      ? { kind: 'number', value: groupedValue }
      : { kind: 'ambiguous', decimalValue, groupedValue };
  }

  const [, integerPart, , decimals = ''] = GROUPED_NUMBER.exec(normalizedText) ?? [];
  if (integerPart === undefined) return { kind: 'malformed' };
  return { kind: 'number', value: Number(`${integerPart.replace(/[.,' ]/g, '')}.${decimals}`) };
}

/** Negates the number in `text`. The iOS decimal pad has no minus key. */
export function toggleSign(text: string): string {
  const normalizedText = normalizeNumberText(text);
  return normalizedText.startsWith('-') ? normalizedText.slice(1) : `−${normalizedText.replace(/^\+/, '')}`;
}
