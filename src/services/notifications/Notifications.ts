export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** A time that is not in the future delivers the notification at once. */
  fireAtMs: number;
  /** The app link that a tap opens. */
  url: string;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission: () => Promise<void>;
  /** Makes `notifications` the only pending notifications. */
  replaceScheduled: (notifications: LocalNotification[]) => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps: (listener: (url: string) => void) => () => void;
}
