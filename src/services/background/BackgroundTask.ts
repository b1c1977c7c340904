export interface BackgroundTask {
  /** Must be called while the entry point loads: iOS unregisters a task that fires without a handler. */
  defineHandler: (handler: () => Promise<void>) => void;
  /** Asks iOS to run the handler about every 30 minutes, or stops asking. iOS decides whether and when it runs. */
  setRegistered: (isRegistered: boolean) => Promise<void>;
}
