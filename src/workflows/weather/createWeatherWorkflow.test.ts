import { declineTrack } from './locateDevice';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createSampleConditions } from '../../../dev/samples/sampleRecords';
import { advanceClock, launchContainer, waitForIdle } from '../../../dev/testing/launchContainer';
import { findTrack } from '../../catalog/tracks';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';

const MILAN = { lat: 45.46421, lon: 9.19034, accuracyM: 30, altitudeM: 620 };
const TYPED_READING = { tempC: 12, rhPct: 70, pressureHpa: 1003, pressureKind: 'station', altitudeM: 125 };

function launchAt(position, seed = {}) {
  const services = createFakeServices();
  Object.assign(services.location, { permission: 'granted' }, position !== undefined && { position });
  return launchContainer(seed, services);
}

const getWeather = (app) => app.stores.weather.getState();

async function reopenAfter({ services }, durationMs) {
  services.lifecycle.setState('background');
  await advanceClock(services, durationMs);
  services.lifecycle.setState('active');
  await waitForIdle();
}

describe('the site of a fetch', () => {
  it('is the track that the user chose in the last 12 h, wherever the device is', async () => {
    const app = await launchAt(MILAN);

    await app.refreshWeather('user');

    expect(app.services.weather.queries).toEqual([{ lat: 45.43, lon: 10.51, altitudeM: 125 }]);
  });

  it('is the rounded device position with its altitude once the device has left an old track', async () => {
    const app = await launchAt(MILAN);

    await reopenAfter(app, 13 * HOUR_MS);

    expect(getWeather(app)).toMatchObject({
      chosenTrack: null,
      conditions: { lat: 45.46, lon: 9.19, altitudeM: 620, trackId: null },
    });
  });

  it.each([
    ['is unavailable', null],
    ['is too imprecise to rule it out', { lat: 45.47, lon: 10.5, accuracyM: 5000, altitudeM: null }],
  ])('stays the old track when the position %s', async (_, position) => {
    const app = await launchAt(position);

    await reopenAfter(app, 13 * HOUR_MS);

    expect(app.services.weather.queries).toEqual([{ lat: 45.43, lon: 10.51, altitudeM: 125 }]);
  });
});

describe('an automatic refresh', () => {
  it.each([
    [10, 0],
    [13, 1],
  ])('after %d more minutes on an 18-minute-old reading makes %d requests', async (minutes, expectedCount) => {
    const app = await launchAt();

    await reopenAfter(app, minutes * MINUTE_MS);

    expect(app.services.weather.queries).toHaveLength(expectedCount);
  });

  it('updates only the forecast while a manual reading is under 3 h old', async () => {
    const conditions = createSampleConditions({ source: 'manual', tempC: 5 });
    const app = await launchAt(undefined, { conditions });

    await reopenAfter(app, 2 * HOUR_MS);

    // 49 new hours, and the two past hours back to the reading.
    expect(getWeather(app)).toMatchObject({ conditions, hourly: { length: 51 } });
  });

  it('replaces a manual reading that is over 3 h old', async () => {
    const app = await launchAt(undefined, { conditions: createSampleConditions({ source: 'manual' }) });

    await reopenAfter(app, 4 * HOUR_MS);

    expect(getWeather(app).conditions).toMatchObject({ source: 'forecast', tempC: 24 });
  });

  it('keeps an old manual reading that a track day uses', async () => {
    const app = await launchAt(undefined, { conditions: createSampleConditions({ source: 'manual' }) });
    await app.startTrackDay();

    await reopenAfter(app, 4 * HOUR_MS);

    expect(getWeather(app).conditions.source).toBe('manual');
  });

  it('fails silently while it would update only the forecast', async () => {
    const app = await launchAt(undefined, { conditions: createSampleConditions({ source: 'manual' }) });
    app.services.weather.isFailing = true;

    await reopenAfter(app, HOUR_MS);

    expect(app.stores.runtime.getState().weatherFetch).toEqual({ kind: 'idle' });
  });

  it('never asks for location permission', async () => {
    const app = await launchContainer({ conditions: createSampleConditions({ trackId: null }) });

    await reopenAfter(app, HOUR_MS);

    expect(app.services.location.permission).toBe('undetermined');
  });
});

it('discards a response that arrives after the user has typed a reading', async () => {
  const app = await launchAt();
  const refresh = app.refreshWeather('user');

  app.saveConditions({ reading: TYPED_READING, isTyped: true });
  await refresh;

  expect(getWeather(app).conditions).toMatchObject({ ...TYPED_READING, source: 'manual' });
});

it.each([
  [175, 49],
  [176, 0],
])(
  'leaves after an altitude change from 125 m to %d m a forecast of %d hours',
  async (altitudeM, expectedHourCount) => {
    const app = await launchAt();
    app.services.connectivity.setConnected(false);

    app.saveConditions({ reading: { ...TYPED_READING, altitudeM }, isTyped: true });

    expect(getWeather(app).hourly).toHaveLength(expectedHourCount);
  },
);

describe('choosing a distant track', () => {
  const track = findTrack('imi-motorsports-complex');

  it('fetches again', async () => {
    const app = await launchAt();

    app.chooseTrack(track);
    await waitForIdle();

    expect(getWeather(app).conditions).toMatchObject({ trackId: track.id, altitudeM: 1555, lat: 40.04 });
  });

  it('does not move the old reading or its forecast there when offline', async () => {
    const app = await launchAt();
    app.services.connectivity.setConnected(false);

    app.chooseTrack(track);

    expect(getWeather(app)).toMatchObject({ conditions: createSampleConditions(), hourly: [] });
  });

  it('sets the track type of the active kart', async () => {
    const app = await launchAt();

    app.chooseTrack(track);

    expect(app.stores.profiles.getState().records[0].trackType).toBe('long');
  });
});

it.each([
  ['the same day', 1, null],
  ['the next day', 24, 'south-garda-karting'],
])('on %s, %d h after a track was declined, suggests %s', async (_, hours, expectedTrackId) => {
  const app = await launchAt(undefined, { conditions: null });
  declineTrack(app, 'south-garda-karting');
  await advanceClock(app.services, hours * HOUR_MS);

  await app.refreshWeather('user');

  expect(app.stores.runtime.getState().suggestedTrackId).toBe(expectedTrackId);
});

it('replaces an estimated altitude once the device has one', async () => {
  const app = await launchAt({ ...MILAN, altitudeM: null }, { conditions: null });
  await app.refreshWeather('user');
  app.services.location.position = MILAN;

  await app.refreshWeather('user');

  expect(getWeather(app)).toMatchObject({ conditions: { altitudeM: 620 }, isAltitudeEstimated: false });
});
