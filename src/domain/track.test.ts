import { createTrackSearch, detectTrack } from './track';
import { TRACKS } from '../catalog/tracks';

const searchTracks = createTrackSearch(TRACKS);

it.each([
  ['bilgoraj', 'Autodrom Biłgoraj'],
  ['BIŁGORAJ', 'Autodrom Biłgoraj'],
  [' lonato ', 'South Garda Karting'],
  ['garda south', 'South Garda Karting'],
])('finds %j', (query, expectedName) => {
  expect(searchTracks(query).map(({ name }) => name)).toEqual([expectedName]);
});

it('finds every track by its name and town typed without accents', () => {
  const missedTracks = TRACKS.filter((track) => {
    const query = `${track.name} ${track.town}`.normalize('NFD').replace(/\p{M}/gu, '').replace(/ł/gi, 'l');
    return !searchTracks(query).includes(track);
  });

  expect(missedTracks).toEqual([]);
});

it('treats a query as text, not as a pattern', () => {
  expect(searchTracks('[a-z]*')).toEqual([]);
});

it.each([
  ['1.9 km away', 45.442, 30, 'south-garda-karting'],
  ['2.1 km away', 45.444, 30, undefined],
  ['imprecise', 45.425, 5000, undefined],
])('detects for a position that is %s (%d°, ±%d m) the track %s', (_, lat, accuracyM, expectedId) => {
  expect(detectTrack(TRACKS, { lat, lon: 10.5059, accuracyM, altitudeM: null })?.id).toBe(expectedId);
});
