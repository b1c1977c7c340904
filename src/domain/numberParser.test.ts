import { assert, constantFrom, property, string } from 'fast-check';

import { parseNumber, toggleSign } from './numberParser';
import { createHundredthsArbitrary } from '../../dev/testing/arbitraries';

const ruleArbitrary = constantFrom('decimal', 'grouping', 'ambiguous');

it.each([
  ['20.5', 20.5],
  ['6,5', 6.5],
  ['−5', -5],
  ['– 5', -5],
  ['+5', 5],
  [' 7\u00A0', 7],
  [',5', 0.5],
  ['20,', 20],
  ['29.921', 29.921],
  ['２０．５', 20.5],
  ['٢٠٫٥', 20.5],
])('parses %j as %d', (text, value) => {
  expect(parseNumber(text, 'decimal')).toEqual({ kind: 'number', value });
});

it.each([
  ['1.400', 1400],
  ['5,085', 5085],
  ['1 400', 1400],
  ['1\u202F400', 1400],
  ['1’400', 1400],
  ['1,013.2', 1013.2],
  ['1.013,2', 1013.2],
  ['1013,2', 1013.2],
  ['1013.250', 1013.25],
  ['0.500', 0.5],
])('parses %j as %d in a unit with digit grouping', (text, value) => {
  expect(parseNumber(text, 'grouping')).toEqual({ kind: 'number', value });
});

it('reports both values of an ambiguous separator', () => {
  expect(parseNumber('62.500', 'ambiguous')).toEqual({ kind: 'ambiguous', decimalValue: 62.5, groupedValue: 62_500 });
});

it.each(['abc', '2O', '1e3', '0x10', 'Infinity', '-', '.', '1.2.3', '1.013.2', '10 13', '--5', '1'.repeat(25)])(
  'rejects %j',
  (text) => {
    expect(parseNumber(text, 'grouping')).toEqual({ kind: 'malformed' });
  },
);

it.each(['', '  '])('reports %j as empty, not as 0', (text) => {
  expect(parseNumber(text, 'decimal')).toEqual({ kind: 'empty' });
});

it('parses a number with two decimals as any locale writes it', () => {
  assert(
    property(
      createHundredthsArbitrary(-20_000, 20_000),
      constantFrom('en-US', 'de-DE', 'fr-FR', 'sv-SE', 'de-CH'),
      ruleArbitrary,
      (value, locale, rule) => {
        expect(parseNumber(value.toLocaleString(locale, { minimumFractionDigits: 2 }), rule)).toEqual({
          kind: 'number',
          value,
        });
      },
    ),
  );
});

it('never returns a value that is not finite', () => {
  assert(
    property(string({ unit: constantFrom(...'019.,-+ e') }), ruleArbitrary, (text, rule) => {
      expect(Number.isFinite(parseNumber(text, rule).value ?? 0)).toBe(true);
    }),
  );
});

it.each([
  ['5', '−5'],
  ['−5', '5'],
  ['+5', '−5'],
  ['', '−'],
])('toggles the sign of %j to %j', (text, expectedText) => {
  expect(toggleSign(text)).toBe(expectedText);
});
