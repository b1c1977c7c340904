import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { FakeCloud } from '../../../dev/fakes/FakeCloud';
import { createSampleProfile, createSampleRun } from '../../../dev/samples/sampleRecords';
import { createSampleSeason } from '../../../dev/samples/sampleSeason';
import { advanceClock, launchContainer, relaunchContainer, waitForIdle } from '../../../dev/testing/launchContainer';
import { findTrack } from '../../catalog/tracks';
import { CloudError } from '../../services/cloud/CloudStore';

const NEWER_PAYLOAD = JSON.stringify({ version: 2, kind: 'run', record: { id: 'run-1' } });

let cloud;
let phone;
beforeEach(async () => {
  cloud = new FakeCloud();
  phone = await launchDevice({ runs: [createSampleRun()] });
});

function launchDevice(seed = { profiles: [] }) {
  return launchContainer(seed, { ...createFakeServices(), cloud });
}

const listRuns = (device) => device.stores.runs.getState().records;
const getStatus = (device) => device.stores.runtime.getState().syncStatus;
const getCloudNotes = () => JSON.parse(cloud.findRecord('run-1').payload).record.notes;

async function editAndSync(device, changes) {
  await device.stores.runs.updateRecord('run-1', changes);
  await device.syncLogbook();
}

it('brings the profiles to a second device', async () => {
  expect((await launchDevice()).stores.profiles.getState().records).toEqual([createSampleProfile()]);
});

it('uploads shortly after a save', async () => {
  await phone.stores.runs.updateRecord('run-1', { notes: 'edited' });

  await advanceClock(phone.services, 2000);

  expect(getCloudNotes()).toBe('edited');
});

it('syncs a deletion when the app returns to the foreground', async () => {
  await editAndSync(await launchDevice(), { deleted: true });

  phone.services.lifecycle.setState('background');
  phone.services.lifecycle.setState('active');
  await waitForIdle();

  expect(listRuns(phone)).toEqual([]);
});

it('sends no position to iCloud', () => {
  expect(cloud.findRecord('run-1').payload).not.toMatch(/"lat"|"lon"/);
});

it('fetches only the changes since its token', async () => {
  await phone.syncLogbook();
  const fetchChanges = jest.spyOn(cloud, 'fetchChanges');

  await phone.syncLogbook();

  expect((await fetchChanges.mock.results[0].value).records).toEqual([]);
});

it('splits batches and follows pages', async () => {
  Object.assign(cloud, { maxBatchSize: 7, pageSize: 4 });
  await launchDevice({ runs: createSampleSeason(createSampleProfile(), 30, 10) });

  expect(listRuns(await launchDevice())).toHaveLength(31);
});

it('uploads an edit that was made during an upload', async () => {
  const saveRecords = cloud.saveRecords.bind(cloud);
  jest.spyOn(cloud, 'saveRecords').mockImplementationOnce(async (uploads) => {
    await phone.stores.runs.updateRecord('run-1', { notes: 'second' });
    return saveRecords(uploads);
  });

  await editAndSync(phone, { notes: 'first' });

  expect(getCloudNotes()).toBe('second');
});

it('resolves a save conflict in favour of the later edit', async () => {
  const tablet = await launchDevice();
  await advanceClock(tablet.services, 1000);
  const saveRecords = cloud.saveRecords.bind(cloud);
  jest.spyOn(cloud, 'saveRecords').mockImplementationOnce(async (uploads) => {
    await editAndSync(tablet, { notes: 'later' });
    return saveRecords(uploads);
  });

  await editAndSync(phone, { notes: 'earlier' });

  expect([listRuns(phone)[0].notes, getCloudNotes()]).toEqual(['later', 'later']);
});

it('restores a locally corrupt run from iCloud', async () => {
  await phone.syncLogbook();
  phone.terminateApp();
  phone.services.storage.values.set('runs:2026-10', '{');

  expect(listRuns(await relaunchContainer(phone.services))).toEqual([createSampleRun()]);
});

it('waits as long as iCloud asks before it retries', async () => {
  jest.spyOn(cloud, 'saveRecords').mockRejectedValueOnce(new CloudError('temporary', 60));
  await editAndSync(phone, { notes: 'edited' });

  await advanceClock(phone.services, 59_000);
  expect(getStatus(phone)).toBe('waiting');
  await advanceClock(phone.services, 1000);
  expect(getStatus(phone)).toBe('synced');
});

describe('a record with a newer format version', () => {
  beforeEach(async () => {
    cloud.writeRecord('run-1', NEWER_PAYLOAD);
    await editAndSync(phone, { notes: 'edited' });
  });

  it('is never overwritten', () => {
    expect(cloud.findRecord('run-1').payload).toBe(NEWER_PAYLOAD);
  });

  it('asks for an app update', () => {
    expect(getStatus(phone)).toBe('needsUpdate');
  });

  it('is fetched again after an app update', async () => {
    const fetchChanges = jest.spyOn(cloud, 'fetchChanges');
    phone.terminateApp();
    phone.services.appInfo.version = '2.0.0';

    await relaunchContainer(phone.services);

    expect(fetchChanges).toHaveBeenCalledWith(null);
  });
});

describe.each([
  ['holds a corrupt record', () => cloud.writeRecord('run-1', '{"version":1,"kind":"run"}'), 'synced'],
  ['loses a record', () => cloud.deleteRecord('run-1'), 'synced'],
  ['expires the change token', () => cloud.expireChangeTokens(), 'synced'],
  ['is full', () => (cloud.isFull = true), 'full'],
  ['is signed out', () => (cloud.accountId = null), 'noAccount'],
  ['has had its zone deleted', () => cloud.deleteZone(), 'zoneDeleted'],
  ['has another account', () => cloud.switchAccount('account-2'), 'accountChanged'],
  ['is unreachable', () => (cloud.error = new CloudError('temporary')), 'waiting'],
])('when iCloud %s', (_, applyFault, expectedStatus) => {
  beforeEach(async () => {
    applyFault();
    await phone.stores.profiles.updateRecord('kart-27', { name: 'Kart 28' });
    await phone.syncLogbook();
  });

  it('keeps the local run', () => {
    expect(listRuns(phone)).toEqual([createSampleRun()]);
  });

  it(`reports the status ${expectedStatus}`, () => {
    expect(getStatus(phone)).toBe(expectedStatus);
  });
});

it.each([
  ['corrupt', () => cloud.writeRecord('run-1', 'not JSON')],
  ['lost', () => cloud.deleteRecord('run-1')],
])('repairs a %s iCloud record from the local copy', async (_, applyFault) => {
  applyFault();

  await phone.syncLogbook();

  expect(listRuns(await launchDevice())).toEqual([createSampleRun()]);
});

it.each([
  ['a deleted zone', () => cloud.deleteZone()],
  ['another account', () => cloud.switchAccount('account-2')],
])('uploads to %s only after the user agrees', async (_, applyFault) => {
  applyFault();

  await phone.syncLogbook();
  expect(cloud.findRecord('run-1')).toBeNull();
  await phone.resumeSync();
  expect(cloud.findRecord('run-1')).not.toBeNull();
});

it('does not let a later track choice on another device revert a profile edit', async () => {
  const tablet = await launchDevice();
  await advanceClock(phone.services, 1000);
  await phone.stores.profiles.updateRecord('kart-27', { highAdjPct: 4 });
  await advanceClock(tablet.services, 60_000);
  tablet.chooseTrack(findTrack('imi-motorsports-complex'));

  for (const device of [phone, tablet, phone]) await device.syncLogbook();

  expect(phone.stores.profiles.getState().records[0].highAdjPct).toBe(4);
});
