import type { DevicePosition } from '../../domain/position';

export interface LocationService {
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt if the user has not answered it yet. Resolves to whether permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Resolves to null when there is no fix. Never rejects. */
  getPosition: () => Promise<DevicePosition | null>;
}
