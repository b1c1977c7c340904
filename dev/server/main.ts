import path from 'node:path';

import cors from '@fastify/cors';
import staticFiles from '@fastify/static';

import { buildServer } from '../../server/src/buildServer';
import { readServerConfig } from '../../server/src/config';
import { createSqliteSnapshotRepository } from '../../server/src/snapshots/createSqliteSnapshotRepository';
import { startServer } from '../../server/src/startServer';
import { createSampleWeather } from '../samples/sampleWeather';

/** The real routes on SQLite, with sample weather. It also serves the preview that `npm run build:preview` exports. */
async function main(): Promise<void> {
  const config = readServerConfig({
    PORT: process.env.DEV_API_PORT,
    DATABASE_PATH: path.join(__dirname, 'dev.sqlite'),
  });
  const server = await buildServer({
    config,
    weather: { findWeather: async (query) => createSampleWeather(query, Date.now()) },
    snapshots: createSqliteSnapshotRepository(config.databasePath),
  });
  await server.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ });
  await server.register(staticFiles, {
    root: path.join(__dirname, '../dist'),
    // react-native-web injects inline styles.
    setHeaders: (response) =>
      void response.setHeader('content-security-policy', "default-src 'self' 'unsafe-inline' data:"),
  });
  await startServer(server, config);
  console.log(`Dev backend with sample weather: http://localhost:${config.port}`);
}

void main();
