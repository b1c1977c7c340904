import { assert, property } from 'fast-check';

import { applyForecastChange, listJetChanges, listJetPoints, mergeForecast } from './forecast';
import { createSampleCalculation, createSampleConditions } from '../../dev/samples/sampleRecords';
import { readingArbitrary } from '../../dev/testing/arbitraries';

function createHour(hour, tempC) {
  return { time: `2026-10-10T${hour}:00:00.000Z`, tempC, rhPct: 62, pressureHpa: 1018 };
}

function listTemperatures(readingTime, hourly) {
  const calculation = createSampleCalculation({}, { tempC: 17, fetchedAt: `2026-10-10T${readingTime}:00.000Z` });
  return listJetPoints(calculation, hourly).map(({ tempC }) => tempC);
}

it('leaves any reading unchanged under a constant forecast', () => {
  assert(
    property(readingArbitrary, readingArbitrary, (reading, forecast) => {
      expect(applyForecastChange(reading, forecast, forecast)).toEqual(reading);
    }),
  );
});

it('scales a station pressure by the sea-level change', () => {
  const reading = createSampleConditions({ pressureHpa: 800, pressureKind: 'station' });
  const anchor = { tempC: 10, rhPct: 50, pressureHpa: 1000 };

  expect(applyForecastChange(reading, anchor, { ...anchor, pressureHpa: 1010 }).pressureHpa).toBe(808);
});

it('measures the change from the forecast at the time of the reading', () => {
  expect(listTemperatures('10:30', [createHour(10, 10), createHour(11, 12), createHour(12, 15)])).toEqual([17, 18, 21]);
});

it('does not forecast from a reading more than 3 h before the first hour', () => {
  expect(listTemperatures('06:30', [createHour(10, 10), createHour(11, 12)])).toEqual([17]);
});

it('retains the past hours back to the reading', () => {
  const stored = [10, 11, 12, 13].map((hour) => createHour(hour, hour));
  const merged = mergeForecast(stored, [createHour(13, 20)], { fetchedAt: '2026-10-10T11:30:00.000Z' });

  expect(merged.map(({ tempC }) => tempC)).toEqual([11, 12, 20]);
});

it('retains the stored forecast when a fetch brings none', () => {
  const stored = [createHour(11, 11), createHour(12, 12)];

  expect(mergeForecast(stored, [], { fetchedAt: '2026-10-10T11:30:00.000Z' })).toEqual(stored);
});

it('lists only the points that change the jet or clip', () => {
  const points = [
    [140, 3],
    [140, 3],
    [139, 3],
    [139, 2],
    [139, 2],
  ].map(([mainJet, clip], timeMs) => ({ mainJet, clip, timeMs, densityKgM3: 1 }));

  expect(listJetChanges(points).map(({ timeMs }) => timeMs)).toEqual([2, 3]);
});
