import { createStores, loadLaunchState } from './createStores';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import version1 from '../../dev/samples/formatVersion1.json';
import { decodeCloudPayload } from '../contracts/cloudPayload';
import { decodeSnapshotFragment } from '../contracts/snapshotFragment';

// `formatVersion1.json` is what release 1.0.0 wrote. It must never be regenerated.

it('opens version 1 of the device storage without losing a value', async () => {
  const services = createFakeServices();
  for (const [key, text] of Object.entries(version1.storage)) services.storage.values.set(key, text);
  const stores = createStores(services);

  await Promise.all([loadLaunchState(stores), stores.runs.loadRecords()]);

  expect(stores.persistence.problems.getState().unreadableKeys).toEqual([]);
  expect(stores.runs.getState().records).toMatchObject([{ fittedMainJet: 140, bestLapMs: 47_912, notes: 'Clean' }]);
});

it('opens version 1 of the iCloud records', () => {
  expect(version1.cloudPayloads.map(decodeCloudPayload)).toMatchObject([
    { kind: 'profile', record: { name: 'Kart 27' } },
    { kind: 'run', record: { laps: 12 } },
  ]);
});

it('opens version 1 of a link fragment', () => {
  expect(decodeSnapshotFragment(version1.linkFragment)).toMatchObject({
    result: { mainJet: 140, clip: 3, icing: { fullThrottle: 'moderate' } },
    conditions: { pressureKind: 'sea', source: 'forecast' },
  });
});
