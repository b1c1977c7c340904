import type { GlancePayload } from '../../src/contracts/glancePayload';
import { HOUR_MS } from '../../src/domain/time';
import type { Clock } from '../../src/services/clock/Clock';
import type { LiveActivities } from '../../src/services/liveActivity/LiveActivities';

interface Activity {
  id: string;
  startedAtMs: number;
  payload: GlancePayload;
}

export class FakeLiveActivities implements LiveActivities {
  isEnabled = true;
  startCount = 0;
  private activities: Activity[] = [];

  constructor(private readonly clock: Clock) {}

  /** Like iOS, it ends an activity after 8 hours. */
  listRunning(): Activity[] {
    return this.activities.filter(({ startedAtMs }) => this.clock.getNowMs() - startedAtMs < 8 * HOUR_MS);
  }

  dismissAll(): void {
    this.activities = [];
  }

  listActivityIds(): string[] {
    return this.listRunning().map(({ id }) => id);
  }

  startActivity(payload: GlancePayload): string | null {
    if (!this.isEnabled) return null;
    this.startCount += 1;
    const id = `activity-${this.startCount}`;
    this.activities.push({ id, startedAtMs: this.clock.getNowMs(), payload });
    return id;
  }

  async updateActivity(id: string, payload: GlancePayload): Promise<void> {
    this.activities = this.activities.map((activity) => (activity.id === id ? { ...activity, payload } : activity));
  }

  async endActivity(id: string): Promise<void> {
    this.activities = this.activities.filter((activity) => activity.id !== id);
  }
}
