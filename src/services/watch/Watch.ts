import type { GlanceTimelineEntry } from '../../contracts/glancePayload';

export interface Watch {
  /** iOS delivers the latest timeline when the watch is next reachable. */
  replaceTimeline: (entries: GlanceTimelineEntry[]) => Promise<void>;
}
