import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createSampleCalculation, createSampleConditions, createSampleRun } from '../../../dev/samples/sampleRecords';
import { advanceClock, launchContainer, relaunchContainer, waitForIdle } from '../../../dev/testing/launchContainer';
import { createAppContainer } from '../../container/createAppContainer';
import { runBackgroundRefresh } from '../../container/runBackgroundRefresh';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';

const STEADY_AIR = { tempC: 17, rhPct: 62, pressureHpa: 1018 };

function getTimeMs(hour) {
  return new Date(2026, 9, 10, hour).getTime();
}

/** Density changes by `factor` at `hour`. The clock starts at 10:18. */
function createStepModel(factor, hour = 13) {
  return (timeMs) => ({ ...STEADY_AIR, pressureHpa: timeMs >= getTimeMs(hour) ? 1018 * factor : 1018 });
}

async function startTrackDay(model, seed = {}) {
  const services = createFakeServices();
  services.weather.model = model;
  const app = await launchContainer(seed, services);
  await app.startTrackDay();
  await waitForIdle();
  return app;
}

async function runForHours({ services }, hours) {
  for (let step = 0; step < hours * 2; step += 1) await advanceClock(services, 30 * MINUTE_MS);
}

async function fetchAndViewResults(app) {
  await app.refreshWeather('user');
  await waitForIdle();
  app.stores.runtime.setState({ userReading: 'seen' });
  await waitForIdle();
}

const isAlert = ({ id }) => id.startsWith('alert-');
const listDeliveredAlerts = ({ services }) => services.notifications.listDelivered().filter(isAlert);
const listPendingAlerts = ({ services }) => services.notifications.listPending().filter(isAlert);

it('acceptance check 8: a forecast 2 % below lastDensity gives one notification with the drop text', async () => {
  const app = await startTrackDay(createStepModel(0.98));

  await runForHours(app, 12);

  expect(listDeliveredAlerts(app)).toMatchObject([
    {
      title: 'Kart 27: main jet 139 by 13:00',
      body: 'Air density has dropped by 2.0\u00A0% since your last calculation',
      fireAtMs: getTimeMs(12),
    },
  ]);
});

it('gives one alert for one shift across relaunches', async () => {
  let app = await startTrackDay(createStepModel(0.98));

  for (let launchCount = 0; launchCount < 12; launchCount += 1) {
    app.terminateApp();
    await advanceClock(app.services, 25 * MINUTE_MS);
    app = await relaunchContainer(app.services);
  }

  expect(listDeliveredAlerts(app)).toHaveLength(1);
});

it('gives one alert for one shift when the user refreshes between the alert and its hour', async () => {
  const app = await startTrackDay(createStepModel(0.98));
  await runForHours(app, 2);

  await fetchAndViewResults(app);
  await runForHours(app, 4);

  expect(listDeliveredAlerts(app)).toHaveLength(1);
});

it('warns that the fitted jet may run lean when density rises', async () => {
  const app = await startTrackDay(createStepModel(1.02), { runs: [createSampleRun()] });

  expect(listPendingAlerts(app)).toMatchObject([
    { body: 'Air density has risen by 2.0\u00A0% since your last calculation. Your 140 may run lean.' },
  ]);
});

it('gives no alert for a meter that reads a constant 2 °C off the forecast', async () => {
  const app = await startTrackDay(() => STEADY_AIR, {
    settings: { alertThresholdPct: 0.5 },
    conditions: createSampleConditions({ source: 'manual', tempC: 19 }),
  });

  await runForHours(app, 11);

  expect(app.stores.weather.getState().hourly).not.toEqual([]);
  expect(listDeliveredAlerts(app)).toEqual([]);
});

it('delivers the afternoon’s alert when the network is lost after the start', async () => {
  const app = await startTrackDay(createStepModel(0.98, 16));
  app.services.connectivity.setConnected(false);

  await runForHours(app, 6);

  expect(listDeliveredAlerts(app)).toMatchObject([{ fireAtMs: getTimeMs(15) }]);
});

it('plans a new shift from the background task, without React or triggers', async () => {
  const { services, terminateApp } = await startTrackDay(() => STEADY_AIR);
  terminateApp();
  services.lifecycle.setState('background');
  services.weather.model = createStepModel(0.98);

  await runBackgroundRefresh(createAppContainer(services));

  expect(listPendingAlerts({ services })).toHaveLength(1);
});

describe('when the current reading shifts', () => {
  it('alerts at once after an automatic refresh', async () => {
    const app = await startTrackDay(() => STEADY_AIR);
    await runForHours(app, 0.5);
    app.services.weather.model = createStepModel(0.98, 11);

    await runForHours(app, 0.5);

    expect(listDeliveredAlerts(app)).toMatchObject([{ title: 'Kart 27: main jet 139 now' }]);
  });

  it('does not alert when the user fetched the reading and saw its jet', async () => {
    const app = await startTrackDay(() => STEADY_AIR);
    app.services.weather.model = createStepModel(0.98, 10);

    await fetchAndViewResults(app);
    await runForHours(app, 3);

    expect(listDeliveredAlerts(app)).toEqual([]);
  });
});

it('does not move lastDensity on an automatic refresh', async () => {
  const app = await startTrackDay(createStepModel(0.997, 11));
  const { lastDensity } = app.stores.trackDay.getState().trackDay;

  await runForHours(app, 2);

  expect(app.stores.trackDay.getState().trackDay.lastDensity).toBe(lastDensity);
});

it.each([
  ['the day is stopped', (app) => app.stopTrackDay()],
  ['alerts are switched off', (app) => app.setAlertsOn(false)],
  ['the kart is deleted', (app) => app.stores.profiles.updateRecord('kart-27', { deleted: true })],
])('cancels the pending alerts when %s', async (_, applyChange) => {
  const app = await startTrackDay(createStepModel(0.98));

  await applyChange(app);
  await waitForIdle();

  expect(listPendingAlerts(app)).toEqual([]);
});

describe('without a track day', () => {
  async function launchWithLastRun(tempC, model) {
    const services = createFakeServices();
    services.notifications.permission = 'granted';
    services.weather.model = model;
    const run = createSampleRun(
      {},
      createSampleCalculation({}, { tempC, fetchedAt: new Date(getTimeMs(8)).toISOString() }),
    );
    return launchContainer({ runs: [run] }, services);
  }

  it('alerts once when fetches differ from the last run', async () => {
    const app = await launchWithLastRun(10, () => STEADY_AIR);

    await fetchAndViewResults(app);
    await advanceClock(app.services, 2 * HOUR_MS);
    await fetchAndViewResults(app);

    expect(listDeliveredAlerts(app)).toMatchObject([{ title: 'Kart 27: main jet 140 now' }]);
  });

  it.each([
    [11, 1],
    [12, 0],
  ])('gives for a shift at %d:00 a total of %d alerts', async (hour, expectedCount) => {
    const app = await launchWithLastRun(17, createStepModel(0.98, hour));

    await fetchAndViewResults(app);
    await advanceClock(app.services, 3 * HOUR_MS);

    expect(listDeliveredAlerts(app)).toHaveLength(expectedCount);
  });
});

it('corrects an announced leaner jet when its hour turns out denser', async () => {
  const app = await startTrackDay(createStepModel(0.98));
  await runForHours(app, 2);
  app.services.weather.model = createStepModel(1.025);

  await runForHours(app, 1);

  expect(listDeliveredAlerts(app).map(({ title }) => title)).toEqual([
    'Kart 27: main jet 139 by 13:00',
    'Kart 27: main jet 142 now',
  ]);
});

it('plans alerts as soon as coverage returns to a day that started without a forecast', async () => {
  const services = createFakeServices();
  services.weather.model = createStepModel(0.98);
  services.connectivity.setConnected(false);
  const app = await launchContainer({ conditions: createSampleConditions({ source: 'manual' }) }, services);
  await app.startTrackDay();

  services.connectivity.setConnected(true);
  await waitForIdle();

  expect(listPendingAlerts(app)).toHaveLength(1);
});

it('keeps the pending alerts when the background task cannot read the karts', async () => {
  const { services, terminateApp } = await startTrackDay(createStepModel(0.98));
  terminateApp();
  services.storage.unreadableKeys.add('profiles:all');

  await runBackgroundRefresh(createAppContainer(services));

  expect(listPendingAlerts({ services })).toHaveLength(1);
});
