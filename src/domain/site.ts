import type { AirReading } from './air';
import { type Conditions, getReadingPosition } from './conditions';
import { calculateDistanceKm, type DevicePosition, type Position, roundPosition } from './position';
import { HOUR_MS } from './time';
import { type Track, TRACK_RADIUS_KM } from './track';
import type { TrackDecision, WeatherQuery } from './weather';

/** For this long, a chosen track takes precedence over the device position. */
export const SITE_VALIDITY_MS = 12 * HOUR_MS;
const ALTITUDE_TOLERANCE_M = 50;

/** The position and altitude that weather is fetched for. */
export interface Site extends WeatherQuery {
  trackId: string | null;
}

export function isTrackChoiceRecent(choice: TrackDecision | null, nowMs: number): boolean {
  return choice !== null && nowMs - Date.parse(choice.decidedAt) <= SITE_VALIDITY_MS;
}

export function isSameAltitude(firstM: number, secondM: number): boolean {
  return Math.abs(firstM - secondM) <= ALTITUDE_TOLERANCE_M;
}

/** False only when `conditions` are known to be from more than 2 km away from `position`. */
export function isReadingNear(conditions: Conditions, position: Position): boolean {
  const readingPosition = getReadingPosition(conditions);
  return readingPosition === null || calculateDistanceKm(readingPosition, position) <= TRACK_RADIUS_KM;
}

/** Whether the forecast and a station pressure of `conditions` are also valid at `site`. */
export function isSameSite(conditions: Conditions, site: WeatherQuery): boolean {
  return (
    isReadingNear(conditions, site) && isSameAltitude(conditions.altitudeM, site.altitudeM ?? conditions.altitudeM)
  );
}

/** True when `conditions` have a station pressure that was not measured at `track` and `altitudeM`. */
export function isStationPressureDisplaced(conditions: Conditions, track: Track | null, altitudeM: number): boolean {
  const hasSameSite =
    (track === null || isReadingNear(conditions, track)) && isSameAltitude(conditions.altitudeM, altitudeM);
  return conditions.pressureKind === 'station' && !hasSameSite;
}

/** The values that Conditions starts from. A newly chosen `track` brings its altitude and drops a displaced pressure. */
export function getEditableReading(conditions: Conditions | null, track: Track | null): Partial<AirReading> {
  if (!conditions) return track ? { altitudeM: track.altitudeM } : {};
  const { tempC, rhPct, pressureHpa, pressureKind } = conditions;
  const altitudeM = track && track.id !== conditions.trackId ? track.altitudeM : conditions.altitudeM;
  const reading = { tempC, rhPct, pressureKind, altitudeM };
  return isStationPressureDisplaced(conditions, track, altitudeM) ? reading : { ...reading, pressureHpa };
}

export function getReadingSite(conditions: Conditions): Site | null {
  const position = getReadingPosition(conditions);
  return position && { ...position, altitudeM: conditions.altitudeM, trackId: conditions.trackId };
}

/** Prefers the altitude of `conditions` for the same track, which the user may have corrected. */
export function getTrackSite(track: Track, conditions: Conditions | null): Site {
  const altitudeM = conditions?.trackId === track.id ? conditions.altitudeM : track.altitudeM;
  return { ...roundPosition(track), altitudeM, trackId: track.id };
}

export function isDeviceNear(device: DevicePosition, position: Position): boolean {
  return calculateDistanceKm(device, position) <= TRACK_RADIUS_KM + device.accuracyM / 1000;
}

/** Drops the stored track and altitude once `device` has left them, so that they never apply to other air. */
export function resolveSite(
  device: DevicePosition | null,
  track: Track | null,
  conditions: Conditions | null,
): Site | null {
  if (track && (!device || isDeviceNear(device, track))) return getTrackSite(track, conditions);
  if (!device) return null;

  const readingSite = conditions && getReadingSite(conditions);
  const altitudeM = readingSite && isDeviceNear(device, readingSite) ? readingSite.altitudeM : device.altitudeM;
  return { ...roundPosition(device), altitudeM: altitudeM ?? undefined, trackId: null };
}
