export interface Links {
  /** Also reports the link that launched the app. Returns a function that unsubscribes. */
  subscribe: (listener: (url: string) => void) => () => void;
  openUrl: (url: string) => Promise<void>;
  /** Opens Pitjet's page in the iOS Settings app. */
  openSystemSettings: () => Promise<void>;
}
