import { array, assert, asyncProperty, constantFrom, integer, nat, record } from 'fast-check';

import { createFakeServices, SAMPLE_NOW_MS } from '../../../dev/fakes/createFakeServices';
import { FakeCloud } from '../../../dev/fakes/FakeCloud';
import { createSampleCalculation } from '../../../dev/samples/sampleRecords';
import { createAppContainer } from '../../container/createAppContainer';
import { createRun } from '../../domain/run';
import { HOUR_MS } from '../../domain/time';
import { CloudError } from '../../services/cloud/CloudStore';

const CALCULATION = createSampleCalculation();

/** A device whose sync can fail before or after any iCloud request, or at any storage write. */
class Device {
  isOffline = false;
  stepsUntilFailure = Infinity;

  constructor(cloud, clockSkewMs) {
    this.services = createFakeServices(SAMPLE_NOW_MS + clockSkewMs);
    this.services.clock.startTimer = () => () => undefined;
    const methodNames = ['getAccountId', 'createZone', 'fetchChanges', 'saveRecords'];
    this.services.cloud = Object.fromEntries(
      methodNames.map((name) => [name, this.addFailurePoints(cloud[name].bind(cloud))]),
    );
    const { storage } = this.services;
    storage.setItem = this.addFailurePoints(storage.setItem.bind(storage));
  }

  addFailurePoints(operation) {
    const countStep = () => {
      this.stepsUntilFailure -= 1;
      if (this.stepsUntilFailure === -1) throw new CloudError('temporary');
    };
    return async (...parameters) => {
      countStep();
      const result = await operation(...parameters);
      countStep();
      return result;
    };
  }

  async launchApp() {
    this.container = createAppContainer(this.services);
    this.runs = this.container.stores.runs;
    await Promise.all([this.container.launchStateLoaded, this.runs.loadRecords()]);
  }

  async syncLogbook(stepsUntilFailure = Infinity) {
    this.stepsUntilFailure = stepsUntilFailure;
    this.container.stores.runtime.setState({ isConnected: !this.isOffline });
    await this.container.syncLogbook();
    await this.container.stores.persistence.waitForWrites();
    this.stepsUntilFailure = Infinity;
  }

  /** Returns the new version of the run, or undefined when the device has no run. */
  async updateRun(runIndex, changes) {
    const { records } = this.runs.getState();
    if (records.length === 0) return undefined;
    const { id } = records[runIndex % records.length];
    await this.runs.updateRecord(id, changes);
    return this.runs.getEntry(id).record;
  }
}

/** An action that writes a run returns the written version. */
const ACTIONS = {
  async addRun(device) {
    const run = createRun(CALCULATION, device.services.ids.createId(), device.services.clock.getNowMs());
    await device.runs.addRecord(run);
    return run;
  },
  editRun: (device, value) => device.updateRun(value, { laps: value }),
  deleteRun: (device, value) => device.updateRun(value, { deleted: true }),
  syncFully: (device) => device.syncLogbook(),
  syncUntilFailure: (device, value) => device.syncLogbook(value),
  relaunchApp: (device) => device.launchApp(),
  toggleOffline: (device) => void (device.isOffline = !device.isOffline),
  advanceClock: (device, value) => device.services.clock.advanceTime(value),
};

const stepArbitrary = record({
  deviceIndex: nat(2),
  value: nat(20),
  actionName: constantFrom(...Object.keys(ACTIONS), 'syncFully', 'syncFully', 'editRun'),
});
const clockSkewsArbitrary = array(constantFrom(-HOUR_MS, 0, 0, 1, HOUR_MS), { minLength: 3, maxLength: 3 });

/** The expected outcome, stated without the merge code: a run lives unless one of its latest versions is a tombstone. */
function listExpectedRuns(versions) {
  return [...new Set(versions.map(({ id }) => id))].sort().flatMap((id) => {
    const history = versions.filter((version) => version.id === id);
    const updatedAt = history
      .map((version) => version.updatedAt)
      .sort()
      .at(-1);
    return history.some((version) => version.updatedAt === updatedAt && version.deleted) ? [] : { id, updatedAt };
  });
}

it('converges three devices on the last write of every run', async () => {
  const stepsArbitrary = array(stepArbitrary, { minLength: 30, maxLength: 80 });
  await assert(
    asyncProperty(
      clockSkewsArbitrary,
      stepsArbitrary,
      integer({ min: 1, max: 4 }),
      async (clockSkewsMs, steps, pageSize) => {
        const cloud = Object.assign(new FakeCloud(), { pageSize, maxBatchSize: 4 });
        const devices = clockSkewsMs.map((clockSkewMs) => new Device(cloud, clockSkewMs));
        for (const device of devices) await device.launchApp();

        const versions = [];
        for (const { deviceIndex, actionName, value } of steps)
          versions.push(await ACTIONS[actionName](devices[deviceIndex], value));
        for (const device of [...devices, ...devices]) await Object.assign(device, { isOffline: false }).syncLogbook();

        const [firstLogbook, ...otherLogbooks] = devices.map(({ runs }) =>
          runs.getState().records.toSorted((first, second) => (first.id < second.id ? -1 : 1)),
        );
        expect(otherLogbooks).toEqual([firstLogbook, firstLogbook]);
        expect(firstLogbook).toMatchObject(listExpectedRuns(versions.filter(Boolean)));
      },
    ),
    { numRuns: 100 },
  );
});
