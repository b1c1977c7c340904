import {
  convertFittedJet,
  createBaselineFromRun,
  findLeanWarning,
  findRunsInSimilarAir,
  selectComparableRuns,
  suggestBaseline,
} from './learning';
import { createSampleCalculation, createSampleRun } from '../../dev/samples/sampleRecords';
import { simulateLearning } from '../../dev/samples/simulateLearning';

/** Recommends 140, clip 3. */
const TODAY = createSampleCalculation();

function createRatedRun(fittedMainJet, ratingHigh = 'right') {
  return createSampleRun({ fittedMainJet, ratingHigh });
}

function createGoodRuns(sizes) {
  return sizes.map((size) => createRatedRun(size));
}

function createRunInAir(id, densityKgM3, trackId = null) {
  const run = createSampleRun({ id });
  return { ...run, result: { ...run.result, densityKgM3 }, conditions: { ...run.conditions, trackId } };
}

describe('comparing runs', () => {
  it('converts a fitted jet to today’s air', () => {
    expect(convertFittedJet(createRunInAir('thin', TODAY.air.densityKgM3 / 1.21), TODAY)).toBeCloseTo(154, 6);
  });

  it('converts a fitted jet to today’s fuel', () => {
    const run = createSampleRun({ fittedMainJet: 101 }, createSampleCalculation({ fuelId: 'e10' }));

    expect(convertFittedJet(run, TODAY)).toBeCloseTo(100, 6);
  });

  it.each([
    ['another profile', createSampleRun({ profileId: 'other' })],
    ['another engine', createSampleRun({}, createSampleCalculation({ engineId: 'sv' }))],
    ['another needle', createSampleRun({ result: { ...TODAY.result, needle: 'K98' } })],
    ['no fitted jet', createSampleRun({ fittedMainJet: null })],
  ])('ignores a run with %s', (_, otherRun) => {
    expect(selectComparableRuns([otherRun, createSampleRun()], TODAY.kart)).toEqual([createSampleRun()]);
  });
});

describe('baseline from a run', () => {
  it('takes the fitted setting with the run’s air and fuel', () => {
    const run = createSampleRun(
      { fittedMainJet: 137, fittedClip: 2, ratingLow: 'lean' },
      createSampleCalculation({ fuelId: 'e10' }),
    );

    expect(createBaselineFromRun(run, TODAY.kart)).toEqual({
      mainJet: 137,
      clip: 2,
      densityKgM3: run.result.densityKgM3,
      fuelJetFactor: 1.01,
    });
  });

  it.each(['ratingMid', 'ratingHigh'])('is not offered when %s is lean', (name) => {
    expect(createBaselineFromRun(createSampleRun({ [name]: 'lean' }), TODAY.kart)).toBeNull();
  });
});

describe('suggested baseline', () => {
  it('needs three runs rated right at high', () => {
    expect(suggestBaseline([...createGoodRuns([138, 138]), createRatedRun(138, 'rich')], TODAY)).toBeNull();
  });

  it.each([
    [[137, 138, 150], 138],
    [[136, 137, 138, 139], 138],
  ])('takes the median of %j, rounded to %d', (sizes, expectedJet) => {
    expect(suggestBaseline(createGoodRuns(sizes), TODAY).baseline.mainJet).toBe(expectedJet);
  });

  it('uses only the newest ten good runs', () => {
    const runs = createGoodRuns([...Array(10).fill(138), ...Array(15).fill(130)]);

    expect(suggestBaseline(runs, TODAY)).toMatchObject({ runCount: 10, baseline: { mainJet: 138 } });
  });

  it('is absent when the median equals the size before owned sizes apply', () => {
    expect(
      suggestBaseline(createGoodRuns([140, 140, 140]), createSampleCalculation({ availableJetSizes: [142] })),
    ).toBeNull();
  });

  it('keeps today’s clip', () => {
    expect(
      suggestBaseline(createGoodRuns([138, 138, 138]), createSampleCalculation({ midAdjPct: 5 })).baseline.clip,
    ).toBe(4);
  });

  it('is within 1 % of the true jet for at least 90 % of simulated engines', () => {
    expect(simulateLearning(2100, 1)).toBeGreaterThanOrEqual(0.9);
  });
});

describe('lean warning', () => {
  it.each([140, 142])('warns of a lean %d at or above the recommendation', (size) => {
    expect(findLeanWarning([createRatedRun(size, 'lean')], TODAY).convertedMainJet).toBe(size);
  });

  it.each([
    ['the lean jet is smaller than the recommendation', [createRatedRun(139, 'lean')]],
    ['a later run rated that size right', [createRatedRun(141), createRatedRun(141, 'lean')]],
    ['a later run rated a smaller size right', [createRatedRun(138), createRatedRun(141, 'lean')]],
  ])('is absent when %s', (_, runs) => {
    expect(findLeanWarning(runs, TODAY)).toBeNull();
  });

  it.each([
    ['an earlier run rated that size right', [createRatedRun(141, 'lean'), createRatedRun(141)]],
    ['a later run rated only a larger size right', [createRatedRun(142), createRatedRun(141, 'lean')]],
  ])('remains when %s', (_, runs) => {
    expect(findLeanWarning(runs, TODAY).convertedMainJet).toBe(141);
  });
});

describe('runs in similar air', () => {
  it('includes exactly 1 % and nothing beyond', () => {
    const runs = [createRunInAir('limit', 1.212), createRunInAir('beyond', 1.2121)];

    expect(findRunsInSimilarAir(runs, 1.2, null).map(({ id }) => id)).toEqual(['limit']);
  });

  it('lists three runs, the same track first', () => {
    const runs = [...['a', 'b', 'c'].map((id) => createRunInAir(id, 1.2)), createRunInAir('d', 1.2, 'speedworld')];

    expect(findRunsInSimilarAir(runs, 1.2, 'speedworld').map(({ id }) => id)).toEqual(['d', 'a', 'b']);
  });
});
