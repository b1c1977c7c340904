export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns a function that unsubscribes. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}
