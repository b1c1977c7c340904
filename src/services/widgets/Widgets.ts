import type { GlanceTimelineEntry } from '../../contracts/glancePayload';

export interface Widgets {
  replaceTimeline: (entries: GlanceTimelineEntry[]) => Promise<void>;
}
