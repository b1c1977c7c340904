import { assert, constantFrom, integer, property } from 'fast-check';

import { changeRatioNotation, solveFuelMix } from './fuelMix';
import { formatMagnitude, VOLUME_UNITS } from './units';

const INPUT = {
  unknown: 'oil',
  fuel: '5',
  oil: '100',
  ratio: '50',
  fuelUnit: 'L',
  oilUnit: 'mL',
  ratioNotation: 'ratio',
};

it.each(['oil', 'fuel', 'ratio'])('solves for %s and ignores its text', (unknown) => {
  expect(solveFuelMix({ ...INPUT, unknown, [unknown]: 'x' }).mix).toEqual({
    fuelL: 5,
    oilL: 0.1,
    ratio: 50,
    oilPct: 2,
  });
});

it.each([
  ['usGal', 'usOz', '4'],
  ['ukGal', 'ukOz', '5'],
])('mixes 1 %s at 1:32 in %s', (fuelUnit, oilUnit, expectedText) => {
  const { mix } = solveFuelMix({ ...INPUT, fuel: '1', ratio: '32', fuelUnit });

  expect(formatMagnitude(mix.oilL, oilUnit)).toBe(expectedText);
});

it.each(['1:25', '25:1'])('reads the pasted ratio %s', (ratio) => {
  expect(solveFuelMix({ ...INPUT, ratio }).mix.ratio).toBe(25);
});

it('reads a percentage', () => {
  expect(solveFuelMix({ ...INPUT, ratio: '2,5', ratioNotation: 'percent' }).mix.ratio).toBe(40);
});

it('converts the ratio when its notation changes', () => {
  expect(changeRatioNotation(INPUT, 'percent').ratio).toBe('2');
});

it.each([
  ['0.7', '70', 10],
  ['0.7', '7', 100],
])('accepts %s L with %s mL, the exact limit 1:%d', (fuel, oil, expectedRatio) => {
  expect(solveFuelMix({ ...INPUT, unknown: 'ratio', fuel, oil }).mix.ratio).toBe(expectedRatio);
});

it('quotes a solved ratio that is out of range', () => {
  expect(solveFuelMix({ ...INPUT, unknown: 'ratio', oil: '10' }).errors.ratio).toMatch('That gives 1:500.');
});

it.each(['0', '-1'])('rejects %s L of fuel', (fuel) => {
  expect(solveFuelMix({ ...INPUT, fuel }).errors.fuel).toMatch('Fuel must be from');
});

it('asks what 62.500 mL means', () => {
  expect(solveFuelMix({ ...INPUT, unknown: 'fuel', oil: '62.500' }).errors.oil).toBe(
    'Oil could mean 62.5 or 62500. Type one of those.',
  );
});

it('recovers the ratio from the oil that it solved for', () => {
  assert(
    property(
      integer({ min: 100, max: 200 }),
      integer({ min: 10, max: 100 }),
      constantFrom(...VOLUME_UNITS),
      (fuel, ratio, fuelUnit) => {
        const input = { ...INPUT, fuel: String(fuel), ratio: String(ratio), fuelUnit, oilUnit: 'L' };
        const oil = String(solveFuelMix(input).mix.oilL);
        expect(solveFuelMix({ ...input, unknown: 'ratio', oil }).mix.ratio).toBe(ratio);
      },
    ),
  );
});
