import { gunzipSync } from 'node:zlib';

import { downloadFeed, type FeedOptions, waitForRefresh } from './feedClient';
import { parseMetarCsv } from './metarParser';
import { type NearestObservation, StationIndex } from './StationIndex';
import { MINUTE_MS } from '../../../src/domain/time';
import type { WeatherQuery } from '../../../src/domain/weather';

const MIN_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_CSV_BYTES = 20_000_000;

export interface MetarFeed {
  findNearestObservation: (query: WeatherQuery) => Promise<NearestObservation | null>;
}

export function createMetarFeed(options: FeedOptions): MetarFeed {
  const index = new StationIndex();
  let nextRefreshAtMs = 0;
  let refresh = Promise.resolve();

  async function downloadObservations(): Promise<void> {
    // The body is a gzip file, not a gzip content encoding.
    const response = await downloadFeed<Buffer>(options, {
      responseType: 'arraybuffer',
      decompress: false,
      headers: { 'Accept-Encoding': 'identity' },
    });
    const csvText = gunzipSync(response.data, { maxOutputLength: MAX_CSV_BYTES }).toString();
    const observations = parseMetarCsv(csvText, options.getNowMs());
    if (observations.length === 0) throw new Error('the response has no current observation');
    index.addObservations(observations, options.getNowMs());
  }

  return {
    async findNearestObservation(query) {
      if (options.getNowMs() >= nextRefreshAtMs) {
        nextRefreshAtMs = options.getNowMs() + MIN_REFRESH_INTERVAL_MS;
        refresh = waitForRefresh('METAR', downloadObservations(), options);
      }
      await refresh;
      return index.findNearest(query, options.getNowMs());
    },
  };
}
