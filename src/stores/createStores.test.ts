import { createStores, loadLaunchState } from './createStores';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createSampleProfile, createSampleRun } from '../../dev/samples/sampleRecords';
import { seedStorage } from '../../dev/samples/seedStorage';

const OCTOBER_KEY = 'runs:2026-10';
const RUNS = [
  createSampleRun({ id: 'september', createdAt: '2026-09-15T12:00:00.000Z' }),
  createSampleRun({ id: 'late-october', createdAt: '2026-10-08T12:00:00.000Z' }),
  createSampleRun({ id: 'early-october', createdAt: '2026-10-02T12:00:00.000Z' }),
];

let services;
beforeEach(async () => {
  services = createFakeServices();
  await seedStorage(services, { settings: { tempUnit: 'F', theme: 'dark' }, runs: RUNS });
  services.storage.writtenKeys = [];
});

async function loadStores() {
  const stores = createStores(services);
  await Promise.all([loadLaunchState(stores), stores.runs.loadRecords()]);
  await stores.persistence.waitForWrites();
  return stores;
}

function listRunIds(stores) {
  return stores.runs.getState().records.map(({ id }) => id);
}

function replaceStoredText(key, searchText, replacement) {
  const text = services.storage.values.get(key).replace(searchText, replacement);
  services.storage.values.set(key, text);
  return text;
}

function listBackups(key) {
  return [...services.storage.values]
    .filter(([storedKey]) => storedKey.startsWith(`backup:${key}:`))
    .map(([, text]) => text);
}

describe.each([
  ['malformed JSON', /.{20}$/, ''],
  ['a newer format version', '"version":1', '"version":2'],
])('settings with %s', (_, searchText, replacement) => {
  let storedText;
  beforeEach(() => {
    storedText = replaceStoredText('settings', searchText, replacement);
  });

  it('are kept untouched under a backup key', async () => {
    await loadStores();

    expect(listBackups('settings')).toEqual([storedText]);
  });

  it('are reported at every launch until the user acknowledges it', async () => {
    await loadStores();
    const { persistence } = await loadStores();
    expect(persistence.problems.getState().unreadableKeys).toEqual(['settings']);

    await persistence.acknowledgeUnreadableKeys();

    expect((await loadStores()).persistence.problems.getState().unreadableKeys).toEqual([]);
  });

  it('cost no other data', async () => {
    const stores = await loadStores();

    expect([
      stores.profiles.getState().records.length,
      listRunIds(stores).length,
      stores.weather.getState().conditions.tempC,
    ]).toEqual([1, 3, 17]);
  });

  it('are not overwritten while the backup cannot be written', async () => {
    jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValueOnce(new Error('No space left'))
      .mockRejectedValueOnce(new Error('No space left'));

    await (await loadStores()).persistence.acknowledgeUnreadableKeys();

    expect(services.storage.values.get('settings')).toBe(storedText);
  });
});

it('resets only the invalid field of the settings', async () => {
  replaceStoredText('settings', '"dark"', '"purple"');

  expect((await loadStores()).settings.getState()).toMatchObject({ theme: 'system', tempUnit: 'F' });
});

it('sets aside a profile whose engine is not in the catalog', async () => {
  await seedStorage(services, { profiles: [{ ...createSampleProfile({ id: 'other' }), engineId: 'unknown' }] });

  expect((await loadStores()).profiles.getState().records.map(({ id }) => id)).toEqual(['kart-27']);
});

describe('runs', () => {
  it('load newest first', async () => {
    expect(listRunIds(await loadStores())).toEqual(['late-october', 'early-october', 'september']);
  });

  it('lose only a corrupt record', async () => {
    replaceStoredText(OCTOBER_KEY, '"fittedMainJet":140', '"fittedMainJet":"140"');

    expect(listRunIds(await loadStores())).toEqual(['early-october', 'september']);
  });

  it('keep a month with a corrupt record under a backup key', async () => {
    const storedText = replaceStoredText(OCTOBER_KEY, '"clip":3', '"clip":9');

    await loadStores();

    expect(listBackups(OCTOBER_KEY)).toEqual([storedText]);
  });

  it('write only the month of a saved run', async () => {
    await (await loadStores()).runs.addRecord(createSampleRun());

    expect(services.storage.writtenKeys).toEqual([OCTOBER_KEY]);
  });

  it('survive a save before the logbook has loaded', async () => {
    await createStores(services).runs.addRecord(createSampleRun({ id: 'new' }));

    expect(listRunIds(await loadStores())).toEqual(['new', 'late-october', 'early-october', 'september']);
  });

  it('survive a save into a month that was temporarily unreadable', async () => {
    services.storage.unreadableKeys.add(OCTOBER_KEY);
    const stores = await loadStores();
    await stores.runs.addRecord(createSampleRun({ id: 'new' }));

    services.storage.unreadableKeys.clear();
    await stores.persistence.retryFailedWrites();

    expect(listRunIds(await loadStores())).toEqual(['new', 'late-october', 'early-october', 'september']);
  });
});

describe('a failed write', () => {
  let stores;
  beforeEach(async () => {
    stores = await loadStores();
    services.storage.isFull = true;
    await stores.runs.addRecord(createSampleRun({ id: 'new' }));
  });

  it('is reported', () => {
    expect(stores.persistence.problems.getState().unsavedKeys).toEqual([OCTOBER_KEY]);
  });

  it('succeeds on a retry', async () => {
    services.storage.isFull = false;

    await stores.persistence.retryFailedWrites();

    expect(listRunIds(await loadStores())).toContain('new');
  });
});

it('backs up settings that failed to load before it overwrites them', async () => {
  const storedText = services.storage.values.get('settings');
  services.storage.unreadableKeys.add('settings');
  const stores = await loadStores();
  services.storage.unreadableKeys.clear();

  stores.settings.updateState({ theme: 'light' });
  await stores.persistence.waitForWrites();

  expect(listBackups('settings')).toEqual([storedText]);
});
