import type { DevicePosition } from '../domain/position';
import type { NotificationPermission } from '../services/notifications/Notifications';

export type WeatherFetchStatus =
  | { kind: 'idle' | 'loading' | 'locationDenied' | 'noPosition' }
  | { kind: 'failed'; canRetry: boolean }
  | { kind: 'outOfRange'; valueText: string };

export type SyncStatus =
  'syncing' | 'synced' | 'waiting' | 'noAccount' | 'full' | 'accountChanged' | 'zoneDeleted' | 'needsUpdate';

/** State that is not stored and starts afresh at every launch. */
export interface RuntimeState {
  isConnected: boolean;
  weatherFetch: WeatherFetchStatus;
  /** Unrounded, so it stays in memory. */
  devicePosition: DevicePosition | null;
  /** The detected track that awaits the user's confirmation. */
  suggestedTrackId: string | null;
  /** A reading that the user typed or fetched counts as a calculation once Results has shown it. */
  userReading: 'none' | 'unseen' | 'seen';
  /** True from a weather fetch until it has been compared with the last run. */
  hasUncomparedFetch: boolean;
  notificationPermission: NotificationPermission;
  areLiveActivitiesOff: boolean;
  syncStatus: SyncStatus;
}

export const INITIAL_RUNTIME_STATE: RuntimeState = {
  isConnected: true,
  weatherFetch: { kind: 'idle' },
  devicePosition: null,
  suggestedTrackId: null,
  userReading: 'none',
  hasUncomparedFetch: false,
  notificationPermission: 'undetermined',
  areLiveActivitiesOff: false,
  syncStatus: 'waiting',
};
