import { pino } from 'pino';

import { buildServer } from './buildServer';
import { readServerConfig } from './config';
import { createSqliteSnapshotRepository } from './snapshots/createSqliteSnapshotRepository';
import { startServer } from './startServer';
import { createWeatherProvider, FEED_WAIT_TIMEOUT_MS } from './weather/createWeatherProvider';

const logger = pino();

async function main(): Promise<void> {
  const config = readServerConfig(process.env);
  if (config.appleAppId === null)
    logger.warn('APPLE_TEAM_ID or PITJET_BUNDLE_ID is not set, so shared links open in the browser');

  const server = await buildServer({
    config,
    logger,
    weather: createWeatherProvider(config, {
      waitTimeoutMs: FEED_WAIT_TIMEOUT_MS,
      getNowMs: Date.now,
      logWarning: (message) => logger.warn(message),
    }),
    snapshots: createSqliteSnapshotRepository(config.databasePath),
  });
  await startServer(server, config);
}

main().catch((error: Error) => {
  logger.fatal(error.message);
  process.exitCode = 1;
});
