import { SAMPLE_NOW_MS } from './fakes/createFakeServices';
import type { FaultName } from './faults';
import {
  createSampleCalculation,
  createSampleConditions,
  createSampleProfile,
  createSampleRun,
} from './samples/sampleRecords';
import { createSampleSeason } from './samples/sampleSeason';
import type { WeatherModel } from './samples/sampleWeather';
import type { Seed } from './samples/seedStorage';
import { HOUR_MS } from '../src/domain/time';
import { US_UNITS } from '../src/domain/units';

interface Scenario {
  /** Omitted for a fresh install, which runs on the real date and fetches from the dev backend. */
  createSeed?: () => Seed;
  /** Added to `SAMPLE_NOW_MS`. */
  elapsedMs?: number;
  faultNames?: FaultName[];
  weatherModel?: WeatherModel;
}

function createRaceDaySeed(): Seed {
  const kart = createSampleProfile();
  const mini = createSampleProfile({ id: 'mini-8', name: 'Mini 8', engineId: 'mini', baseline: null });
  return {
    profiles: [kart, mini],
    runs: [...createSampleSeason(kart, 14, 2), ...createSampleSeason(mini, 3, 1).slice(1)],
  };
}

function createThinAirSeed(): Seed {
  const profile = createSampleProfile({
    name: 'Shifter 114, spare chassis, rain set-up',
    engineId: 'shifter',
    fuelId: 'leaded-race',
    baseline: null,
    highAdjPct: 2,
  });
  const conditions = createSampleConditions({
    tempC: 30,
    rhPct: 20,
    pressureHpa: 842.5,
    pressureKind: 'station',
    altitudeM: 1555,
    source: 'manual',
    lat: 40.04,
    lon: -104.95,
    trackId: 'imi-motorsports-complex',
  });
  return {
    settings: US_UNITS,
    profiles: [profile],
    conditions,
    runs: [createSampleRun({ fittedMainJet: null, fittedClip: null }, createSampleCalculation(profile, conditions))],
  };
}

function createLeanWarningSeed(): Seed {
  return {
    profiles: [createSampleProfile({ availableJetSizes: [136, 138, 140, 143, 145] })],
    conditions: createSampleConditions({
      tempC: 10,
      rhPct: 95,
      source: 'manual',
      altitudeM: 70,
      trackId: 'eastern-creek-international-karting-raceway',
    }),
    runs: [createSampleRun({ fittedMainJet: 141, ratingHigh: 'lean' })],
  };
}

export const SCENARIOS: Record<string, Scenario> = {
  'first-launch': {},
  'race-day': { createSeed: createRaceDaySeed },
  offline: { createSeed: createRaceDaySeed, faultNames: ['offline'] },
  'location-denied': { createSeed: () => ({ conditions: null }), faultNames: ['location-denied'] },
  'stale-data': { createSeed: createRaceDaySeed, elapsedMs: 4 * HOUR_MS, faultNames: ['offline'] },
  'falling-density': {
    createSeed: createRaceDaySeed,
    weatherModel: (timeMs) => ({
      tempC: Math.min(35, 17 + 3 * Math.ceil((timeMs - SAMPLE_NOW_MS) / HOUR_MS)),
      rhPct: 62,
      pressureHpa: 1018,
    }),
  },
  'rising-density': {
    createSeed: createRaceDaySeed,
    elapsedMs: 2 * HOUR_MS,
    faultNames: ['offline'],
    weatherModel: (timeMs) => ({ tempC: timeMs > SAMPLE_NOW_MS ? 7 : 17, rhPct: 62, pressureHpa: 1018 }),
  },
  'lean-warning': { createSeed: createLeanWarningSeed },
  'thin-air': { createSeed: createThinAirSeed },
  'no-engine': { createSeed: () => ({ profiles: [], conditions: null }) },
  'no-weather': { createSeed: () => ({ conditions: null }) },
  'no-runs': { createSeed: () => ({}) },
  '500-runs': { createSeed: () => ({ runs: createSampleSeason(createSampleProfile(), 500, 10) }) },
  '5000-runs': { createSeed: () => ({ runs: createSampleSeason(createSampleProfile(), 5000, 10) }) },
};
