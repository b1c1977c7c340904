import * as Location from 'expo-location';

import type { LocationService } from './LocationService';
import type { DevicePosition } from '../../domain/position';
import { MINUTE_MS } from '../../domain/time';
import { resolveWithin } from '../clock/resolveWithin';

const FIX_TIMEOUT_MS = 10_000;
const MAX_LAST_FIX_AGE_MS = 10 * MINUTE_MS;
/** The upper end of the error with Precise Location off. */
const UNKNOWN_ACCURACY_M = 20_000;
/** 100 m of altitude is 0.6 % of the main jet. */
const MAX_ALTITUDE_ERROR_M = 100;

function toDevicePosition({ coords }: Location.LocationObject): DevicePosition {
  // Core Location marks an invalid altitude with a vertical accuracy that is not positive.
  const altitudeErrorM = coords.altitudeAccuracy ?? 0;
  const hasAltitude = altitudeErrorM > 0 && altitudeErrorM <= MAX_ALTITUDE_ERROR_M;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M,
    altitudeM: hasAltitude && coords.altitude !== null ? Math.round(coords.altitude) : null,
  };
}

export function createDeviceLocation(): LocationService {
  return {
    hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
    async getPosition() {
      const currentFix = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
      const fix =
        (await resolveWithin(currentFix, FIX_TIMEOUT_MS).catch(() => null)) ??
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_FIX_AGE_MS }).catch(() => null));
      return fix && toDevicePosition(fix);
    },
  };
}
