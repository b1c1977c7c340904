import AsyncStorage from '@react-native-async-storage/async-storage';

import { SAMPLE_NOW_MS } from './fakes/createFakeServices';
import { type FaultName, FAULTS } from './faults';
import { SCENARIOS } from './scenarios';

const SETUP_KEY = 'dev:setup';

/** The dev menu's selection. It is stored, so that a reload is a relaunch of the same scenario. */
export interface DevSetup {
  scenarioName: string;
  faultNames: FaultName[];
  /** The fake clock minus the real clock. */
  clockOffsetMs: number;
  isSeeded: boolean;
  hasMenu: boolean;
}

export function createDevSetup(scenarioName: string): DevSetup {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario)
    throw new Error(`Unknown scenario "${scenarioName}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`);
  const clockOffsetMs = scenario.createSeed ? SAMPLE_NOW_MS + (scenario.elapsedMs ?? 0) - Date.now() : 0;
  return { scenarioName, faultNames: scenario.faultNames ?? [], clockOffsetMs, isSeeded: false, hasMenu: true };
}

export function saveDevSetup(setup: DevSetup): Promise<void> {
  return AsyncStorage.setItem(SETUP_KEY, JSON.stringify(setup));
}

/** `query` can start a scenario afresh: `?scenario=race-day&fault=offline&menu=off`. */
export async function loadDevSetup(query: URLSearchParams): Promise<DevSetup> {
  const scenarioName = query.get('scenario');
  if (scenarioName === null) {
    const storedSetup = await AsyncStorage.getItem(SETUP_KEY);
    return storedSetup ? (JSON.parse(storedSetup) as DevSetup) : createDevSetup('first-launch');
  }
  const setup = createDevSetup(scenarioName);
  const faultNames = query.getAll('fault').filter((name): name is FaultName => name in FAULTS);
  return { ...setup, faultNames: [...setup.faultNames, ...faultNames], hasMenu: query.get('menu') !== 'off' };
}

/** Returns `setup` with a clock that continues from `nowMs` at the next launch. */
export function setClockTime(setup: DevSetup, nowMs: number): DevSetup {
  return { ...setup, clockOffsetMs: nowMs - Date.now() };
}
