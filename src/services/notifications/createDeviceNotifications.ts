import * as ExpoNotifications from 'expo-notifications';

import type { LocalNotification, Notifications } from './Notifications';

/** iOS truncates a trigger date to seconds and rejects one that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;

async function scheduleNotification({ id, title, body, fireAtMs, url }: LocalNotification): Promise<void> {
  const isDue = fireAtMs - Date.now() < MIN_TRIGGER_DELAY_MS;
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { url }, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: isDue ? null : { type: ExpoNotifications.SchedulableTriggerInputTypes.DATE, date: fireAtMs },
  });
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, iOS shows nothing while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  return {
    getPermission: async () => (await ExpoNotifications.getPermissionsAsync()).status,
    async requestPermission() {
      await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async replaceScheduled(notifications) {
      const pendingRequests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      const obsoleteRequests = pendingRequests.filter(
        ({ identifier }) => !notifications.some(({ id }) => id === identifier),
      );
      // Scheduling replaces a request with the same id. It comes first, in case iOS suspends the app in between.
      await Promise.all(notifications.map(scheduleNotification));
      await Promise.all(
        obsoleteRequests.map(({ identifier }) => ExpoNotifications.cancelScheduledNotificationAsync(identifier)),
      );
    },
    subscribeToTaps(listener) {
      function reportTap(response: ExpoNotifications.NotificationResponse | null): void {
        const url = response?.notification.request.content.data?.url;
        if (typeof url !== 'string') return;
        ExpoNotifications.clearLastNotificationResponse();
        listener(url);
      }
      reportTap(ExpoNotifications.getLastNotificationResponse());
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
