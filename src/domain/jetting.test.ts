import { array, assert, constantFrom, integer, property } from 'fast-check';

import { createCustomFuel } from './fuel';
import { calculateJetting } from './jetting';
import { createSampleProfile } from '../../dev/samples/sampleRecords';
import { createNumberArbitrary } from '../../dev/testing/arbitraries';
import { FUELS } from '../catalog/fuels';
import { resolveKart } from '../catalog/resolveKart';

const PARAMETERS = {
  baseMainJet: 140,
  baseClip: 3,
  refDensity: 1.2,
  jetStep: 1,
  fuelJetFactor: 1,
  highAdjPct: 0,
  midAdjPct: 0,
  availableJetSizes: [],
};
const densityArbitrary = createNumberArbitrary(0.7, 1.5);

describe('main jet', () => {
  it('follows the square root of the density', () => {
    expect(calculateJetting(PARAMETERS, 1.2 * 0.81).unroundedMainJet).toBeCloseTo(126, 8);
  });

  it('rounds a tie to the larger jet despite floating-point error', () => {
    // 150 × 0.97 is exactly 145.5.
    expect(calculateJetting({ ...PARAMETERS, baseMainJet: 150, highAdjPct: -3 }, 1.2).mainJet).toBe(146);
  });

  it('rounds to a multiple of jetStep', () => {
    expect(calculateJetting({ ...PARAMETERS, baseMainJet: 143, jetStep: 5 }, 1.2).mainJet).toBe(145);
  });

  it('adds the fourth-root jet more than 8 % below the reference density', () => {
    expect(calculateJetting(PARAMETERS, 1.2 * 0.95 ** 4).cautiousMainJet).toBe(133);
  });

  it('adds no fourth-root jet at exactly 8 % below the reference density', () => {
    expect(calculateJetting(PARAMETERS, 1.104).cautiousMainJet).toBeNull();
  });

  it.each([
    [14, 0.745, 1],
    [8.96, 0.745, 1.25],
    [14, 0.745 / 1.21, 1.1],
  ])('has for a custom fuel of AFR %d and %d kg/L the factor %d', (afr, densityKgL, expectedFactor) => {
    expect(createCustomFuel(afr, densityKgL).jetFactor).toBeCloseTo(expectedFactor, 8);
  });
});

describe('clip', () => {
  it.each([
    [1.2359, 3],
    [1.236, 4],
    [1.272, 5],
    [1.1641, 3],
    [1.164, 2],
    [1.128, 1],
  ])('counts whole 3 %% steps: %d kg/m³ gives clip %d', (density, expectedClip) => {
    expect(calculateJetting(PARAMETERS, density).clip).toBe(expectedClip);
  });

  it.each([
    [2, 3],
    [3, 4],
    [8, 5],
    [-3, 2],
    [-10, 1],
  ])('turns a mid adjustment of %d into clip %d', (midAdjPct, expectedClip) => {
    expect(calculateJetting({ ...PARAMETERS, midAdjPct }, 1.2).clip).toBe(expectedClip);
  });

  it('clamps after adding the adjustment', () => {
    expect(calculateJetting({ ...PARAMETERS, midAdjPct: 5 }, 1.2 * 0.88)).toMatchObject({
      clip: 1,
      isClipAtLimit: true,
    });
  });
});

describe('owned sizes', () => {
  it.each([
    ['the calculated size when it is owned', [139, 140, 141], 140],
    ['the next larger size', [139, 142, 143], 142],
    ['the calculated size when the next larger one is over 3 % away', [139, 145], 140],
  ])('recommends %s', (_, availableJetSizes, expectedJet) => {
    expect(calculateJetting({ ...PARAMETERS, availableJetSizes }, 1.2).mainJet).toBe(expectedJet);
  });

  it('accepts a size exactly 3 % larger', () => {
    expect(calculateJetting({ ...PARAMETERS, baseMainJet: 100, availableJetSizes: [103] }, 1.2).mainJet).toBe(103);
  });

  it('never makes a recommendation leaner', () => {
    assert(
      property(
        densityArbitrary,
        array(integer({ min: 100, max: 165 }), { maxLength: 40, size: 'max' }),
        (density, availableJetSizes) => {
          const { mainJet } = calculateJetting({ ...PARAMETERS, availableJetSizes }, density);
          expect(mainJet).toBeGreaterThanOrEqual(calculateJetting(PARAMETERS, density).mainJet);
        },
      ),
    );
  });
});

it.each(['mainJet', 'clip'])('never gives a leaner %s for denser air', (name) => {
  assert(
    property(densityArbitrary, densityArbitrary, (first, second) => {
      const denseJetting = calculateJetting(PARAMETERS, Math.max(first, second));
      expect(denseJetting[name]).toBeGreaterThanOrEqual(calculateJetting(PARAMETERS, Math.min(first, second))[name]);
    }),
  );
});

it('returns a baseline unchanged for the same air and fuel', () => {
  assert(
    property(
      integer({ min: 90, max: 230 }),
      integer({ min: 1, max: 5 }),
      densityArbitrary,
      constantFrom(...FUELS),
      (mainJet, clip, densityKgM3, fuel) => {
        const baseline = { mainJet, clip, densityKgM3, fuelJetFactor: fuel.jetFactor };
        const { parameters } = resolveKart(createSampleProfile({ fuelId: fuel.id, baseline }));
        expect(calculateJetting(parameters, densityKgM3)).toMatchObject({ mainJet, clip });
      },
    ),
  );
});
