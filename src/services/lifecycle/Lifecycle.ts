/** 'inactive' is on screen without input, as under a system prompt or in the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState: () => LifecycleState;
  /** Returns a function that unsubscribes. */
  subscribe: (listener: (state: LifecycleState) => void) => () => void;
}
