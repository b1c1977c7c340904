import type { GlancePayload } from '../../contracts/glancePayload';

export interface Watch {
  /** Replaces the previous payload. iOS delivers it when the watch is next reachable. */
  sendPayload: (payload: GlancePayload) => Promise<void>;
}
