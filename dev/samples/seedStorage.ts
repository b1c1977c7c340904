import { createSampleConditions, createSampleProfile } from './sampleRecords';
import { createSampleWeather, type WeatherModel } from './sampleWeather';
import type { Conditions } from '../../src/domain/conditions';
import type { EngineProfile } from '../../src/domain/profile';
import type { RecordEntry } from '../../src/domain/recordMerge';
import type { Run } from '../../src/domain/run';
import type { Settings } from '../../src/domain/settings';
import type { SyncedRecord } from '../../src/domain/syncedRecord';
import type { Services } from '../../src/services/Services';
import { createStores } from '../../src/stores/createStores';

/** What an earlier launch left on the device. By default: one kart, the sample conditions and no runs. */
export interface Seed {
  settings?: Partial<Settings>;
  profiles?: EngineProfile[];
  conditions?: Conditions | null;
  runs?: Run[];
}

function toPendingEntry<Item extends SyncedRecord>(record: Item): RecordEntry<Item> {
  return { record, changeTag: null, isPending: true };
}

/** Writes `seed` through the app's own stores. Fetched conditions get the forecast of `weatherModel`. */
export async function seedStorage(services: Services, seed: Seed, weatherModel?: WeatherModel): Promise<void> {
  const { settings, profiles = [createSampleProfile()], conditions = createSampleConditions(), runs = [] } = seed;
  const stores = createStores(services);
  stores.settings.updateState({ isOnboarded: true, activeProfileId: profiles[0]?.id ?? null, ...settings });

  if (conditions) {
    const { trackId, fetchedAt } = conditions;
    const { hourly, source, station } = createSampleWeather({ lat: 0, lon: 0 }, Date.parse(fetchedAt), weatherModel);
    stores.weather.updateState({ conditions, chosenTrack: trackId ? { trackId, decidedAt: fetchedAt } : null });
    if (conditions.source === 'forecast') stores.weather.updateState({ hourly, origin: { source, station } });
  }
  await stores.profiles.putEntries(profiles.map(toPendingEntry));
  await stores.runs.putEntries(runs.map(toPendingEntry));
  await stores.persistence.waitForWrites();
}
