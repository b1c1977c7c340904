import { screen } from '@testing-library/react-native';

import { createSampleConditions } from '../../../dev/samples/sampleRecords';
import { createFaultyServices } from '../../../dev/testing/createFaultyServices';
import { relaunchApp, renderApp, runAndSettle, tapControls } from '../../../dev/testing/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';

async function startTrackDay(faultName = undefined, seed = {}) {
  const services = createFaultyServices(faultName);
  const app = await renderApp(seed, services);
  await tapControls('Start track day');
  return app;
}

it('continues the countdown after a relaunch', async () => {
  const app = await startTrackDay();
  await runAndSettle(() => app.services.clock.advanceTime(133 * MINUTE_MS));

  await relaunchApp(app);
  await tapControls('Track day tab');

  expect(screen.getByLabelText('9 h 47 min left')).toBeOnTheScreen();
});

it('lists the coming jet changes', async () => {
  await startTrackDay();

  expect(screen.getAllByText(/^\d\d:00$/).map((node) => node.props.children)).toEqual([
    '12:00',
    '14:00',
    '17:00',
    '18:00',
    '22:00',
  ]);
});

it('ends by itself after 12 h', async () => {
  const { services } = await startTrackDay();

  await runAndSettle(() => services.clock.advanceTime(12 * HOUR_MS));

  expect(screen.getByText('Your track day ended at 22:18')).toBeOnTheScreen();
});

it('stops on request', async () => {
  await startTrackDay();

  await tapControls('Stop track day', 'Stop');

  expect(screen.getByText('Your track day ended at 10:18')).toBeOnTheScreen();
});

it.each([
  ['offline', {}, /^You are offline/],
  ['backend-down', {}, /^The weather service sent none/],
  ['location-denied', { lat: null, lon: null, trackId: null }, /does not know where you are/],
])('says why it is not watching the weather when %s', async (faultName, conditions, expectedText) => {
  await startTrackDay(faultName, { conditions: createSampleConditions({ source: 'manual', ...conditions }) });

  expect(screen.getByText('Not watching the weather')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['notifications-denied', /^Notifications are off/],
  ['live-activities-off', /^Live Activities are off/],
])('leads to the system settings when %s', async (faultName, bannerName) => {
  const { services } = await startTrackDay(faultName);

  await tapControls(bannerName);

  expect(services.links.openedUrls).toEqual(['app-settings:']);
});

it('restores a dismissed Live Activity on request', async () => {
  const app = await startTrackDay();
  app.services.liveActivities.dismissAll();
  await runAndSettle(app.reconcileTrackDay);

  await tapControls(/^The jet is off your lock screen/);

  expect(app.services.liveActivities.listRunning()).toHaveLength(1);
});
