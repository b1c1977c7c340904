import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { createPersistence, type Persistence } from './createPersistence';
import { createRecordStore, type RecordStore } from './createRecordStore';
import { INITIAL_RUNTIME_STATE, type RuntimeState } from './runtimeState';
import {
  fuelMixInputSchema,
  settingsSchema,
  type SyncCursor,
  syncCursorSchema,
  type TrackDayState,
  trackDayStateSchema,
  weatherStateSchema,
} from './storedStates';
import { isProfileInCatalog } from '../catalog/resolveKart';
import { profileSchema, runSchema } from '../contracts/recordSchemas';
import { createDefaultFuelMixInput, type FuelMixInput } from '../domain/fuelMix';
import type { EngineProfile } from '../domain/profile';
import type { Run } from '../domain/run';
import { createDefaultSettings, type Settings } from '../domain/settings';
import type { WeatherState } from '../domain/weather';
import { EMPTY_WEATHER_STATE } from '../domain/weatherTransitions';
import type { Services } from '../services/Services';

export interface Stores {
  persistence: Persistence;
  runtime: StoreApi<RuntimeState>;
  settings: PersistedStore<Settings>;
  weather: PersistedStore<WeatherState>;
  fuelMix: PersistedStore<FuelMixInput>;
  trackDay: PersistedStore<TrackDayState>;
  syncCursor: PersistedStore<SyncCursor>;
  profiles: RecordStore<EngineProfile>;
  runs: RecordStore<Run>;
}

export function createStores({ storage, clock, region }: Pick<Services, 'storage' | 'clock' | 'region'>): Stores {
  const persistence = createPersistence(storage);
  return {
    persistence,
    runtime: createStore(() => INITIAL_RUNTIME_STATE),
    settings: createPersistedStore(persistence, {
      key: 'settings',
      schema: settingsSchema,
      initialState: createDefaultSettings(region),
    }),
    weather: createPersistedStore(persistence, {
      key: 'weather',
      schema: weatherStateSchema,
      initialState: EMPTY_WEATHER_STATE,
    }),
    fuelMix: createPersistedStore(persistence, {
      key: 'fuelMix',
      schema: fuelMixInputSchema,
      initialState: createDefaultFuelMixInput(region),
    }),
    trackDay: createPersistedStore<TrackDayState>(persistence, {
      key: 'trackDay',
      schema: trackDayStateSchema,
      initialState: { trackDay: null, runReference: null, scheduledAlerts: [], lastFiredAtMs: null },
    }),
    syncCursor: createPersistedStore<SyncCursor>(persistence, {
      key: 'syncCursor',
      schema: syncCursorSchema,
      initialState: { accountId: null, changeToken: null, skippedByAppVersion: null },
    }),
    profiles: createRecordStore<EngineProfile>(persistence, clock, {
      keyPrefix: 'profiles:',
      getPartition: () => 'all',
      schema: profileSchema.test('catalog', 'profile refers to an unknown catalog entry', isProfileInCatalog),
    }),
    runs: createRecordStore<Run>(persistence, clock, {
      keyPrefix: 'runs:',
      getPartition: (run) => run.createdAt.slice(0, 'yyyy-MM'.length),
      schema: runSchema,
    }),
  };
}

/** Loads what the first screen needs. The runs load afterwards. */
export async function loadLaunchState(stores: Stores): Promise<void> {
  const { settings, weather, fuelMix, trackDay, syncCursor, profiles } = stores;
  await Promise.all([
    profiles.loadRecords(),
    ...[settings, weather, fuelMix, trackDay, syncCursor].map((store) => store.loadState()),
  ]);
}
