import { requireNativeModule } from 'expo';

import type { Watch } from './Watch';

/** `plugins/modules/pitjet-watch`. */
interface PitjetWatchModule {
  sendWatchState: (payloadJson: string) => Promise<void>;
}

export function createConnectedWatch(): Watch {
  const nativeModule = requireNativeModule<PitjetWatchModule>('PitjetWatch');
  return { sendPayload: (payload) => nativeModule.sendWatchState(JSON.stringify(payload)) };
}
