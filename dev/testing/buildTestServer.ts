import { pino } from 'pino';

import { buildServer } from '../../server/src/buildServer';
import { readServerConfig } from '../../server/src/config';
import { createWeatherProvider } from '../../server/src/weather/createWeatherProvider';
import { createMemorySnapshotRepository } from '../server/createMemorySnapshotRepository';

/** The real routes and weather provider, with snapshots in memory. It calls only the feeds that `environment` names. */
export async function buildTestServer(environment = {}, feedOptions = {}) {
  const logLines = [];
  const logger = pino({ base: null, timestamp: false }, { write: (line) => logLines.push(line) });
  const config = readServerConfig(environment);
  const weather = createWeatherProvider(config, {
    waitTimeoutMs: 20_000,
    getNowMs: Date.now,
    logWarning: (message) => logger.warn(message),
    ...feedOptions,
  });
  const snapshots = createMemorySnapshotRepository();
  return { server: await buildServer({ config, weather, snapshots, logger }), snapshots, logLines };
}
