import type { DevicePosition } from '../../src/domain/position';
import type { LocationService } from '../../src/services/location/LocationService';

/** 1 km north of South Garda Karting. */
export const SAMPLE_POSITION: DevicePosition = { lat: 45.434, lon: 10.5059, accuracyM: 30, altitudeM: 140 };

export class FakeLocation implements LocationService {
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  position: DevicePosition | null = SAMPLE_POSITION;

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.hasPermission();
  }

  async getPosition(): Promise<DevicePosition | null> {
    return this.position;
  }
}
