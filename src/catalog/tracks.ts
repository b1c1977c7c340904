import countryData from './countries.json';
import trackData from './tracks.json';
import type { ListedTrack, Track } from '../domain/track';

const COUNTRY_NAMES: Record<string, string> = countryData;

// TypeScript widens the literals of a JSON module. `catalog.test.ts` checks the narrower type.
export const TRACKS: readonly ListedTrack[] = (trackData as Track[]).map((track) => ({
  ...track,
  countryName: COUNTRY_NAMES[track.country] ?? track.country,
}));

const TRACKS_BY_ID = new Map(TRACKS.map((track) => [track.id, track]));

/** Returns null for an unknown `trackId` too: a synced run can name a track that a later release added. */
export function findTrack(trackId: string | null | undefined): ListedTrack | null {
  return trackId ? (TRACKS_BY_ID.get(trackId) ?? null) : null;
}
