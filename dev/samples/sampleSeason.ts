import { subDays } from 'date-fns/subDays';

import { createRandom } from './createRandom';
import { createSampleCalculation, createSampleRun } from './sampleRecords';
import { findTrack } from '../../src/catalog/tracks';
import type { EngineProfile } from '../../src/domain/profile';
import type { Rating, Run } from '../../src/domain/run';
import { createRecordFields } from '../../src/domain/syncedRecord';
import { MINUTE_MS, toIsoTime } from '../../src/domain/time';
import { SAMPLE_NOW_MS } from '../fakes/createFakeServices';

const DAYS_BETWEEN_EVENTS = 7;
const HEAT_INTERVAL_MS = 43 * MINUTE_MS;
const TRACK_IDS = ['south-garda-karting', 'speedarena-rechnitz', 'speedworld'];
/** The sample engine runs best this many sizes above the formula. */
const TRUE_JET_OFFSET = 1;

function rateJetError(errorSizes: number): Rating {
  if (Math.abs(errorSizes) <= 2) return 'right';
  return errorSizes < 0 ? 'lean' : 'rich';
}

/** `runCount` rated runs, newest first: one event a week up to the sample day, with `runsPerEvent` runs each. */
export function createSampleSeason(profile: EngineProfile, runCount: number, runsPerEvent: number): Run[] {
  const getRandom = createRandom(runCount);
  return Array.from({ length: runCount }, (_, index) => {
    const eventIndex = Math.floor(index / runsPerEvent);
    const createdAtMs =
      subDays(SAMPLE_NOW_MS, eventIndex * DAYS_BETWEEN_EVENTS).getTime() -
      ((index % runsPerEvent) + 1) * HEAT_INTERVAL_MS;
    const track = findTrack(TRACK_IDS[eventIndex % TRACK_IDS.length]);
    const calculation = createSampleCalculation(profile, {
      tempC: eventIndex === 0 ? 12 - index : Math.round(getRandom(10, 30)),
      altitudeM: track?.altitudeM ?? 0,
      trackId: track?.id ?? null,
      fetchedAt: toIsoTime(createdAtMs),
    });
    const errorSizes = eventIndex === 0 ? 0 : Math.round(getRandom(-3.6, 3.6));
    return createSampleRun(
      {
        ...createRecordFields(`${profile.id}-run-${index}`, createdAtMs),
        fittedMainJet: calculation.result.mainJet + TRUE_JET_OFFSET + errorSizes,
        ratingLow: getRandom(0, 1) < 0.25 ? 'rich' : 'right',
        ratingMid: rateJetError(errorSizes),
        ratingHigh: rateJetError(errorSizes),
        laps: Math.round(getRandom(6, 16)),
        bestLapMs: Math.round(getRandom(47_600, 48_400)) + 200 * Math.abs(errorSizes),
        maxRpm: Math.round(getRandom(1550, 1600)) * 10,
        notes: index % 3 === 0 ? 'Damp out of the hairpin, clean on the straight.' : '',
      },
      calculation,
    );
  });
}
