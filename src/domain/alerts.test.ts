import { array, assert, property } from 'fast-check';

import { planAlerts } from './alerts';
import { calculateJetting } from './jetting';
import { HOUR_MS } from './time';
import { createSampleCalculation } from '../../dev/samples/sampleRecords';
import { createNumberArbitrary } from '../../dev/testing/arbitraries';

const { parameters: GP_PARAMETERS } = createSampleCalculation().kart;
/** The density at which the exact jet is 139.5. */
const BOUNDARY_DENSITY = 1.199 * (139.5 / 140) ** 2;

/** `densities[n]` is the air at hour n. Returns each alert as [fire hour, announced hour]. */
function planAlertHours(densities, overrides = {}) {
  const { parameters = GP_PARAMETERS } = overrides;
  const alerts = planAlerts({
    points: densities.map((densityKgM3, hour) => ({
      ...calculateJetting(parameters, densityKgM3),
      densityKgM3,
      timeMs: hour * HOUR_MS,
    })),
    reference: { lastDensity: densities[0], lastDensityAtMs: 0, densityBeforeAlert: null },
    parameters,
    thresholdPct: 1.5,
    lastFiredAtMs: null,
    nowMs: 0,
    ...overrides,
  });
  return alerts.map(({ fireAtMs, changeAtMs }) => [fireAtMs / HOUR_MS, changeAtMs / HOUR_MS]);
}

it('plans nothing for steady air', () => {
  expect(planAlertHours([1.199, 1.2, 1.198])).toEqual([]);
});

it('fires one hour before the jet changes', () => {
  expect(planAlertHours([1.199, 1.199, 1.199, 1.185, 1.185])).toEqual([[2, 3]]);
});

it('fires at once when the change is less than an hour away', () => {
  expect(planAlertHours([1.199, 1.185], { nowMs: 0.5 * HOUR_MS })).toEqual([[0.5, 1]]);
});

it('fires at exactly the threshold although the jet stays the same', () => {
  expect(planAlertHours([1.2, 1.2, 1.182], { parameters: { ...GP_PARAMETERS, jetStep: 10 } })).toEqual([[1, 2]]);
});

it('fires for a clip change alone', () => {
  expect(planAlertHours([1.234, 1.234, 1.236])).toEqual([[1, 2]]);
});

it('defers an alert that the hourly limit holds back', () => {
  expect(planAlertHours([1.199, 1.185, 1.185], { lastFiredAtMs: -0.25 * HOUR_MS })).toEqual([[0.75, 1]]);
});

it('does not alert hourly for 0.1 °C of noise at a rounding boundary', () => {
  const densities = Array.from({ length: 12 }, (_, hour) => BOUNDARY_DENSITY + (hour % 2 === 0 ? 0.0002 : -0.0002));

  expect(planAlertHours(densities)).toEqual([
    [0, 1],
    [1, 2],
  ]);
});

it('returns to the leaner setting after a 0.5 % change', () => {
  expect(planAlertHours([BOUNDARY_DENSITY - 0.001, BOUNDARY_DENSITY + 0.001, BOUNDARY_DENSITY - 0.006])).toHaveLength(
    2,
  );
});

it('never plans two alerts within an hour', () => {
  assert(
    property(array(createNumberArbitrary(1.1, 1.3), { minLength: 13, maxLength: 13 }), (densities) => {
      const fireHours = planAlertHours(densities, { nowMs: 0.25 * HOUR_MS }).map(([fireHour]) => fireHour);
      expect(fireHours.filter((hour, index) => hour - fireHours[index - 1] < 1)).toEqual([]);
    }),
  );
});
