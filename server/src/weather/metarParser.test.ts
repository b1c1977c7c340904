import { gunzipSync } from 'node:zlib';

import { parseMetarCsv } from './metarParser';
import { createMetarFile } from '../../../dev/samples/sampleFeeds';

const NOW_MS = Date.parse('2026-10-10T12:00:00Z');

function parseRow(overrides) {
  return parseMetarCsv(gunzipSync(createMetarFile(NOW_MS, [overrides])).toString(), NOW_MS);
}

it.each([
  { temp_c: '' },
  { dewpoint_c: 'null' },
  { station_id: 'null' },
  { latitude: -99.99 },
  { elevation_m: 9999 },
  { temp_c: 58 },
  { dewpoint_c: 18 },
  { altim_in_hg: 25 },
  { observation_time: '2026-10-10T09:59:00Z' },
  { observation_time: '2026-10-10T12:11:00Z' },
])('rejects a row with %j', (overrides) => {
  expect(parseRow(overrides)).toEqual([]);
});

it('caps the humidity when the dew point is just above the temperature', () => {
  expect(parseRow({ dewpoint_c: 16 })).toMatchObject([{ rhPct: 100 }]);
});
