import { formatGrouped, formatTrimmed, joinUnit } from './numberFormat';
import { roundToDecimals } from './rounding';
import type { AltitudeUnit } from './units';

export interface Position {
  lat: number;
  lon: number;
}

export interface DevicePosition extends Position {
  /** The radius of the horizontal uncertainty. */
  accuracyM: number;
  /** Null when the device has no valid altitude fix. */
  altitudeM: number | null;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_MILE = 1.609344;

/** Great-circle distance by the haversine formula. */
export function calculateDistanceKm(first: Position, second: Position): number {
  const latitudeTerm = Math.sin(((second.lat - first.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((second.lon - first.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(first.lat * RADIANS_PER_DEGREE) * Math.cos(second.lat * RADIANS_PER_DEGREE) * longitudeTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Rounds `position` to 2 decimals (about 1 km), the precision at which it is stored and sent. */
export function roundPosition(position: Position): Position {
  return { lat: roundToDecimals(position.lat, 2), lon: roundToDecimals(position.lon, 2) };
}

/** Formats `distanceKm` in miles when `altUnit` is feet. */
export function formatDistance(distanceKm: number, altUnit: AltitudeUnit): string {
  const distance = altUnit === 'ft' ? distanceKm / KM_PER_MILE : distanceKm;
  return joinUnit(distance < 10 ? formatTrimmed(distance, 1) : formatGrouped(distance), altUnit === 'ft' ? 'mi' : 'km');
}
