import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from './Connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // The default reachability probe contacts a third party every minute. Request timeouts detect a dead link.
  configure({ reachabilityShouldRun: () => false });
  return { subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)) };
}
