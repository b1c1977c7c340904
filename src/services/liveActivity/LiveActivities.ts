import type { GlancePayload } from '../../contracts/glancePayload';

export interface LiveActivities {
  /** Lists the activities that neither iOS nor the user has ended. The list survives a relaunch. */
  listActivityIds: () => string[];
  /** Needs the foreground. Returns the id, or null when Live Activities are switched off. */
  startActivity: (payload: GlancePayload) => string | null;
  updateActivity: (id: string, payload: GlancePayload) => Promise<void>;
  endActivity: (id: string) => Promise<void>;
}
