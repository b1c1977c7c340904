import { assert, integer, property } from 'fast-check';

import { formatLapTime, parseLapTime } from './lapTime';

it.each([
  ['47.912', 47_912],
  ['47,9', 47_900],
  ['48', 48_000],
  ['62.345', 62_345],
  ['1:02.345', 62_345],
  ['1,02,345', 62_345],
  ['1’02.3', 62_300],
  ['1:02', 62_000],
  [' ', null],
])('parses %j as %s ms', (text, value) => {
  expect(parseLapTime(text)).toEqual({ value });
});

it.each(['fast', '1:75', '47:912', '1.02', '47912', '-48'])(
  'rejects %j with a message that names the field',
  (text) => {
    expect(parseLapTime(text).error).toMatch(/^Best lap must/);
  },
);

it('parses every lap time that it formats', () => {
  assert(
    property(integer({ min: 10_000, max: 599_999 }), (lapTimeMs) => {
      expect(parseLapTime(formatLapTime(lapTimeMs))).toEqual({ value: lapTimeMs });
    }),
  );
});
