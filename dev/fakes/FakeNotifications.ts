import { createEmitter } from './createEmitter';
import type { Clock } from '../../src/services/clock/Clock';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../../src/services/notifications/Notifications';

/** Like iOS, it delivers a scheduled notification when its time comes, whether or not the app runs. */
export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  readonly taps = createEmitter<string>();
  readonly subscribeToTaps = this.taps.subscribe;
  private notifications: LocalNotification[] = [];

  constructor(private readonly clock: Clock) {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    if (this.permission === 'undetermined') this.permission = 'granted';
  }

  async replaceScheduled(notifications: LocalNotification[]): Promise<void> {
    this.notifications = [...this.listDelivered(), ...notifications];
  }

  listDelivered(): LocalNotification[] {
    return this.notifications.filter(({ fireAtMs }) => fireAtMs <= this.clock.getNowMs());
  }

  listPending(): LocalNotification[] {
    return this.notifications.filter(({ fireAtMs }) => fireAtMs > this.clock.getNowMs());
  }
}
