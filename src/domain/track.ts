import removeAccents from 'remove-accents';

import { calculateDistanceKm, type DevicePosition, type Position } from './position';

export const TRACK_TYPES = ['sprint', 'long', 'street'] as const;
export type TrackType = (typeof TRACK_TYPES)[number];

export const TRACK_TYPE_LABELS: Record<TrackType, string> = { sprint: 'Sprint', long: 'Long', street: 'Street' };

/** Positions within this distance count as the same site. */
export const TRACK_RADIUS_KM = 2;

export interface Track extends Position {
  id: string;
  name: string;
  town: string;
  /** ISO 3166-1 alpha-2 code. */
  country: string;
  altitudeM: number;
  trackType: TrackType;
}

export interface ListedTrack extends Track {
  countryName: string;
}

function splitSearchTerms(text: string): string[] {
  return removeAccents(text.normalize('NFC'))
    .toLowerCase()
    .split(/[\s,.'’-]+/);
}

/** Returns a search over the name, town and country of `tracks` that ignores case, accents and punctuation. */
export function createTrackSearch(tracks: readonly ListedTrack[]): (query: string) => ListedTrack[] {
  const entries = tracks.map((track) => ({
    track,
    searchText: [track.name, track.town, track.countryName].map((text) => splitSearchTerms(text).join('')).join(' '),
  }));
  return (query) => {
    const terms = splitSearchTerms(query);
    return entries
      .filter(({ searchText }) => terms.every((term) => searchText.includes(term)))
      .map(({ track }) => track);
  };
}

export function sortTracksByDistance(tracks: readonly ListedTrack[], position: Position): ListedTrack[] {
  return [...tracks].sort(
    (first, second) => calculateDistanceKm(position, first) - calculateDistanceKm(position, second),
  );
}

function isPositionPrecise(position: DevicePosition): boolean {
  return position.accuracyM <= TRACK_RADIUS_KM * 1000;
}

/** Returns the nearest of `tracks` within 2 km. An imprecise `position` identifies no track. */
export function detectTrack(tracks: readonly ListedTrack[], position: DevicePosition): ListedTrack | null {
  if (!isPositionPrecise(position)) return null;
  const nearbyTracks = tracks.filter((track) => calculateDistanceKm(position, track) <= TRACK_RADIUS_KM);
  return sortTracksByDistance(nearbyTracks, position)[0] ?? null;
}

export function formatTrackLocation(track: ListedTrack): string {
  return `${track.town}, ${track.countryName}`;
}
