import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Database from 'better-sqlite3';

import { createSqliteSnapshotRepository } from './snapshots/createSqliteSnapshotRepository';
import { createSampleSnapshot } from '../../dev/samples/sampleRecords';
import { FeedServer } from '../../dev/server/FeedServer';
import { spawnServer } from '../../dev/server/spawnServer';
import { createApiClient } from '../../src/services/http/createApiClient';
import { createHttpSnapshotApi } from '../../src/services/snapshots/createHttpSnapshotApi';

let databasePath;
beforeEach(() => {
  databasePath = path.join(mkdtempSync(path.join(tmpdir(), 'pitjet-')), 'test.sqlite');
});
afterEach(() => rmSync(path.dirname(databasePath), { recursive: true }));

it('keeps every acknowledged snapshot when it is killed under load', async () => {
  const { origin, child } = await spawnServer({ DATABASE_PATH: databasePath });
  const api = createHttpSnapshotApi(createApiClient(origin, 50_000));
  const acknowledgedIds = [];
  async function uploadUntilKilled() {
    while (acknowledgedIds.length < 200) acknowledgedIds.push(await api.uploadSnapshot(createSampleSnapshot()));
    child.kill('SIGKILL');
  }

  await Promise.allSettled([once(child, 'exit'), ...Array.from({ length: 20 }, uploadUntilKilled)]);

  const repository = createSqliteSnapshotRepository(databasePath);
  const missingIds = acknowledgedIds.filter((id) => repository.findSnapshot(id) === null);
  repository.close();
  expect(missingIds).toEqual([]);
});

it('answers a request in flight before it exits on SIGTERM', async () => {
  const feeds = new FeedServer();
  const { origin, child } = await spawnServer({ DATABASE_PATH: databasePath, ...(await feeds.listen()) });
  feeds.metar.createResponse = () => {
    child.kill('SIGTERM');
    return null;
  };

  const [response, [exitCode]] = await Promise.all([fetch(`${origin}/weather?lat=45&lon=10`), once(child, 'exit')]);
  feeds.close();

  expect([(await response.json()).message, exitCode]).toEqual([expect.stringContaining('No current observation'), 0]);
});

it('refuses a database with a newer schema version', () => {
  const database = new Database(databasePath);
  database.pragma('user_version = 99');
  database.close();

  expect(() => createSqliteSnapshotRepository(databasePath)).toThrow('schema version 99');
});
