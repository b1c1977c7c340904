import { createSampleProfile } from '../../../dev/samples/sampleRecords';
import { advanceClock, launchContainer, relaunchContainer, waitForIdle } from '../../../dev/testing/launchContainer';
import { formatClockTime, HOUR_MS } from '../../domain/time';

const listActivities = ({ services }) => services.liveActivities.listRunning();
const findReminder = ({ services }) =>
  services.notifications.listPending().find(({ id }) => id === 'live-activity-renewal');

describe('during a track day', () => {
  let app;
  beforeEach(async () => {
    app = await launchContainer({
      profiles: [createSampleProfile(), createSampleProfile({ id: 'kart-8', name: 'Kart 8' })],
    });
    await app.startTrackDay();
    await waitForIdle();
  });

  it('acceptance check 9: after 12 h the Live Activity ends and the state is ended', async () => {
    expect(listActivities(app)).toHaveLength(1);

    await advanceClock(app.services, 12 * HOUR_MS);

    expect(listActivities(app)).toEqual([]);
    expect(app.stores.trackDay.getState().trackDay.state).toBe('ended');
  });

  it('shows the kart, jet, clip and next change in the Live Activity', () => {
    expect(listActivities(app)[0].payload).toMatchObject({
      kartName: 'Kart 27',
      mainJet: '140',
      clip: '3',
      nextChange: 'Next: 139 at 12:00',
    });
  });

  it('writes nothing on a repeated reconcile', async () => {
    app.services.storage.writtenKeys = [];

    await app.reconcileTrackDay();
    await waitForIdle();

    expect(app.services.storage.writtenKeys).toEqual([]);
  });

  it('keeps the same Live Activity across a relaunch', async () => {
    app.terminateApp();

    expect(listActivities(await relaunchContainer(app.services))).toMatchObject([{ id: 'activity-1' }]);
  });

  it('ends a day that expired while the app was closed', async () => {
    app.terminateApp();
    await advanceClock(app.services, 13 * HOUR_MS);

    expect((await relaunchContainer(app.services)).stores.trackDay.getState().trackDay.state).toBe('ended');
  });

  it('stays with its kart when the user switches karts', async () => {
    app.stores.settings.updateState({ activeProfileId: 'kart-8' });
    await waitForIdle();

    expect(app.services.watch.timeline[0].payload.kartName).toBe('Kart 27');
  });

  it('is replaced by a track day for another kart', async () => {
    app.stores.settings.updateState({ activeProfileId: 'kart-8' });

    await app.startTrackDay();

    expect(listActivities(app)).toMatchObject([{ payload: { kartName: 'Kart 8' } }]);
  });

  it('reminds the user 30 minutes before the Live Activity lapses', () => {
    expect(formatClockTime(findReminder(app).fireAtMs)).toBe('17:48');
  });

  it.each([
    [3.5, 'activity-1'],
    [4, 'activity-2'],
    [9, 'activity-2'],
  ])('runs in the foreground at hour %d only %s', async (hours, id) => {
    await advanceClock(app.services, hours * HOUR_MS);

    expect(listActivities(app)).toMatchObject([{ id }]);
  });

  it('cancels the reminder after the renewal', async () => {
    await advanceClock(app.services, 4 * HOUR_MS);

    expect(findReminder(app)).toBeUndefined();
  });

  it('does not renew the Live Activity in the background', async () => {
    app.services.lifecycle.setState('background');

    await advanceClock(app.services, 5 * HOUR_MS);

    expect(app.services.liveActivities.startCount).toBe(1);
  });

  it('does not restart a Live Activity that the user removed', async () => {
    app.services.liveActivities.dismissAll();

    await advanceClock(app.services, HOUR_MS);
    await advanceClock(app.services, 8 * HOUR_MS);

    expect(listActivities(app)).toEqual([]);
  });

  it('makes the Live Activity stale at the end of the day at the latest', async () => {
    await advanceClock(app.services, 11 * HOUR_MS);

    const { staleAtMs, staleLabel } = listActivities(app)[0].payload;
    expect([formatClockTime(staleAtMs), staleLabel]).toEqual(['22:18', 'Track day ended']);
  });

  it('registers the background task only until the day stops', async () => {
    expect(app.services.backgroundTask.isRegistered).toBe(true);
    await app.stopTrackDay();
    expect(app.services.backgroundTask.isRegistered).toBe(false);
  });

  it('updates the watch although the widgets fail', async () => {
    jest.spyOn(app.services.widgets, 'replaceTimeline').mockRejectedValue(new Error('App Group is unavailable'));

    await app.stores.profiles.updateRecord('kart-27', { highAdjPct: 10 });
    await waitForIdle();

    expect(app.services.watch.timeline[0].payload.mainJet).toBe('154');
  });
});

describe('without a track day', () => {
  it('gives the widgets an entry for now, each jet change and the stale time', async () => {
    const { services } = await launchContainer();

    const entries = services.widgets.timeline.map(
      ({ timeMs, payload }) => `${formatClockTime(timeMs)} ${payload.mainJet}`,
    );

    expect(entries.slice(0, 4)).toEqual(['10:18 140', '12:00 139', '13:00 139', '14:00 138']);
  });

  it('makes the widgets follow a new calculation', async () => {
    const { services, stores } = await launchContainer();

    await stores.profiles.updateRecord('kart-27', { availableJetSizes: [142] });
    await waitForIdle();

    expect(services.widgets.timeline[0].payload.mainJet).toBe('142');
  });

  it('sends the empty state when there is no calculation', async () => {
    const { services } = await launchContainer({ conditions: null });

    expect(services.widgets.timeline).toMatchObject([{ payload: { mainJet: '' } }]);
  });
});

it('stays on the forecast jet after its hour has begun without coverage', async () => {
  const app = await launchContainer();
  await app.startTrackDay();
  app.services.connectivity.setConnected(false);

  await advanceClock(app.services, 2 * HOUR_MS);

  expect(app.services.widgets.timeline[0].payload).toMatchObject({
    mainJet: '139',
    isForecast: true,
    nextChange: 'Next: 138 at 14:00',
  });
});
