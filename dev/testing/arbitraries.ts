import { double, integer, record } from 'fast-check';

export function createNumberArbitrary(min, max) {
  return double({ min, max, noNaN: true });
}

/** Uniform over hundredths, which is how people type and how feeds report. */
export function createHundredthsArbitrary(min, max) {
  return integer({ min: Math.round(min * 100), max: Math.round(max * 100) }).map((hundredths) => hundredths / 100);
}

export const readingArbitrary = record({
  tempC: createHundredthsArbitrary(-20, 50),
  rhPct: createHundredthsArbitrary(0, 100),
  pressureHpa: createHundredthsArbitrary(850, 1085),
  altitudeM: createHundredthsArbitrary(-100, 3500),
}).map((values) => ({ ...values, pressureKind: 'sea' }));
