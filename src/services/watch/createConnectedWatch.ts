import { requireNativeModule } from 'expo';

import type { Watch } from './Watch';

/** `plugins/modules/pitjet-watch`. */
interface PitjetWatchModule {
  sendWatchState: (timelineJson: string) => Promise<void>;
}

export function createConnectedWatch(): Watch {
  const nativeModule = requireNativeModule<PitjetWatchModule>('PitjetWatch');
  return { replaceTimeline: (entries) => nativeModule.sendWatchState(JSON.stringify(entries)) };
}
