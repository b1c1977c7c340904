import { assert, property } from 'fast-check';

import {
  calculateAirProperties,
  calculateDewPointC,
  calculateRelativeHumidityPct,
  calculateSaturationPressureHpa,
  convertPressureKind,
} from './air';
import { readingArbitrary } from '../../dev/testing/arbitraries';

const STANDARD_AIR = { tempC: 15, rhPct: 0, pressureHpa: 1013.25, pressureKind: 'sea', altitudeM: 0 };

describe('published values', () => {
  it.each([
    ['ASHRAE', 1013.25, 500, 954.61, 0.05],
    ['ASHRAE', 1013.25, 1000, 898.75, 0.05],
    ['MetPy', 1005, 1500, 838.65, 0.35],
  ])('matches the %s station pressure for %d hPa at %d m', (_, pressureHpa, altitudeM, expectedHpa, toleranceHpa) => {
    const { stationPressureHpa } = calculateAirProperties({ ...STANDARD_AIR, pressureHpa, altitudeM });

    expect(Math.abs(stationPressureHpa - expectedHpa)).toBeLessThan(toleranceHpa);
  });

  it.each([
    [5, 8.726],
    [25, 31.697],
    [50, 123.513],
  ])('matches the ASHRAE saturation pressure at %d °C', (tempC, expectedHpa) => {
    expect(Math.abs(calculateSaturationPressureHpa(tempC) / expectedHpa - 1)).toBeLessThan(0.002);
  });

  it.each([
    [15, 1013.25, 1.225, 0],
    [2.004, 795.014, 1.00655, 1999],
  ])('matches the ICAO atmosphere at %d °C and %d hPa', (tempC, pressureHpa, expectedDensity, expectedAltitudeM) => {
    const air = calculateAirProperties({ ...STANDARD_AIR, tempC, pressureHpa, pressureKind: 'station' });

    expect(Math.abs(air.densityKgM3 - expectedDensity)).toBeLessThan(0.0001);
    expect(Math.abs(air.densityAltM - expectedAltitudeM)).toBeLessThan(1);
  });

  it('matches the MetPy humidity for 25 °C with a dew point of 15 °C', () => {
    expect(calculateRelativeHumidityPct(25, 15)).toBeCloseTo(53.86, 1);
  });
});

it('counts only the dry air in the relative horsepower', () => {
  expect(calculateAirProperties({ ...STANDARD_AIR, tempC: 20, rhPct: 50, pressureHpa: 1013 }).relHpPct).toBeCloseTo(
    97.1,
    1,
  );
});

it('does not correct a station pressure for altitude', () => {
  const air = calculateAirProperties({ ...STANDARD_AIR, pressureHpa: 858, pressureKind: 'station', altitudeM: 1400 });

  expect(air.stationPressureHpa).toBe(858);
});

it('has no dew point for dry air', () => {
  expect(calculateDewPointC(20, 0)).toBeNull();
});

describe('for any valid reading', () => {
  it.each(['tempC', 'rhPct', 'altitudeM'])('gives thinner air when %s rises', (name) => {
    assert(
      property(readingArbitrary, (reading) => {
        const changedAir = calculateAirProperties({ ...reading, [name]: reading[name] + 1 });
        expect(changedAir.densityKgM3).toBeLessThan(calculateAirProperties(reading).densityKgM3);
      }),
    );
  });

  it('converts the pressure kind without loss', () => {
    assert(
      property(readingArbitrary, (reading) => {
        const stationReading = {
          ...reading,
          pressureKind: 'station',
          pressureHpa: convertPressureKind(reading, 'station'),
        };
        expect(convertPressureKind(stationReading, 'sea')).toBeCloseTo(reading.pressureHpa, 8);
      }),
    );
  });

  it('recovers the humidity from the dew point', () => {
    assert(
      property(
        readingArbitrary.filter(({ rhPct }) => rhPct > 0),
        ({ tempC, rhPct }) => {
          expect(calculateRelativeHumidityPct(tempC, calculateDewPointC(tempC, rhPct))).toBeCloseTo(rhPct, 6);
        },
      ),
    );
  });
});
