import { ENGINES } from './engines';
import { FUELS } from './fuels';
import { TRACKS } from './tracks';
import { CARBURETTOR_IDS } from '../domain/engine';
import { ALTITUDE_RANGE_M, isInRange } from '../domain/limits';
import { TRACK_TYPES } from '../domain/track';

it('has the seven engines on their carburettors', () => {
  const namesByCarburettor = CARBURETTOR_IDS.map((id) =>
    ENGINES.filter(({ carb }) => carb === id).map(({ name }) => name),
  );

  expect(namesByCarburettor).toEqual([
    ['Mini', 'Mini U10'],
    ['GP Junior', 'GP', 'SV', 'SVR', 'Shifter'],
  ]);
});

it.each(ENGINES)('has at least one homologation for $name, all of its own', ({ id, homologations }) => {
  expect(new Set(homologations.map(({ engineId }) => engineId))).toEqual(new Set([id]));
});

it('requires a baseline for the engines without a known safe jet', () => {
  expect(ENGINES.filter(({ homologations }) => homologations[0].requiresBaseline).map(({ name }) => name)).toEqual([
    'SV',
    'SVR',
  ]);
});

it('has eight fuels with distinct ids', () => {
  expect(new Set(FUELS.map(({ id }) => id)).size).toBe(8);
});

it('has 144 tracks with distinct ids', () => {
  expect(new Set(TRACKS.map(({ id }) => id)).size).toBe(144);
});

it('has a name for each of the 22 countries', () => {
  expect(new Set(TRACKS.map(({ countryName }) => countryName).filter((name) => name.length > 2)).size).toBe(22);
});

it('has a valid type and altitude for every track', () => {
  expect(
    TRACKS.filter((track) => !TRACK_TYPES.includes(track.trackType) || !isInRange(track.altitudeM, ALTITUDE_RANGE_M)),
  ).toEqual([]);
});
