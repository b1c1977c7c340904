import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle, LifecycleState } from './Lifecycle';

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createAppStateLifecycle(): Lifecycle {
  return {
    getState: () => toLifecycleState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) => listener(toLifecycleState(status)));
      return () => subscription.remove();
    },
  };
}
