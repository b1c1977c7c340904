import * as ExpoNotifications from 'expo-notifications';

import { createDeviceNotifications } from './createDeviceNotifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'alert-1' }, { identifier: 'alert-2' }],
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { url: 'pitjet://results/a' } } } },
  }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.useFakeTimers({ now: 0 });
beforeEach(() => jest.clearAllMocks());

const NOTIFICATION = { id: 'alert-1', title: 'Title', body: 'Body', fireAtMs: 60_000, url: 'pitjet://results/a' };

it.each([
  [60_000, { type: 'date', date: 60_000 }],
  [500, null],
  [-60_000, null],
])('schedules a notification due in %d ms with the trigger %j', async (fireAtMs, trigger) => {
  await createDeviceNotifications().replaceScheduled([{ ...NOTIFICATION, fireAtMs }]);

  expect(ExpoNotifications.scheduleNotificationAsync.mock.calls).toMatchObject([[{ identifier: 'alert-1', trigger }]]);
});

it('cancels only the pending notifications that it does not replace', async () => {
  await createDeviceNotifications().replaceScheduled([NOTIFICATION]);

  expect(ExpoNotifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['alert-2']]);
});

it('reports the tap that launched the app', () => {
  const listener = jest.fn();

  createDeviceNotifications().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('pitjet://results/a');
});
