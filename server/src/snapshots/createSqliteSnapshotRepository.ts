import Database from 'better-sqlite3';

import type { SnapshotRepository } from './SnapshotRepository';
import type { SharedSnapshot } from '../../../src/domain/snapshot';

/** Append only. The schema version in `PRAGMA user_version` is the number of applied migrations. */
const MIGRATIONS = ['CREATE TABLE snapshots (id TEXT PRIMARY KEY, snapshot_json TEXT NOT NULL) STRICT'];

function migrateSchema(database: Database.Database): void {
  const version = database.pragma('user_version', { simple: true }) as number;
  if (version > MIGRATIONS.length) {
    throw new Error(`DATABASE_PATH has schema version ${version}; this release supports up to ${MIGRATIONS.length}`);
  }
  for (const migration of MIGRATIONS.slice(version)) database.exec(migration);
  database.pragma(`user_version = ${MIGRATIONS.length}`);
}

export function createSqliteSnapshotRepository(databasePath: string): SnapshotRepository {
  const database = new Database(databasePath);
  database.pragma('journal_mode = WAL');
  // FULL syncs the log at every commit, so an acknowledged snapshot survives a power failure.
  database.pragma('synchronous = FULL');
  database.transaction(migrateSchema).immediate(database);

  const insertStatement = database.prepare<[string, string]>('INSERT INTO snapshots (id, snapshot_json) VALUES (?, ?)');
  const selectStatement = database
    .prepare<[string], string>('SELECT snapshot_json FROM snapshots WHERE id = ?')
    .pluck();

  return {
    insertSnapshot: (snapshot) => void insertStatement.run(snapshot.id, JSON.stringify(snapshot)),
    findSnapshot(id) {
      const snapshotJson = selectStatement.get(id);
      // Only validated snapshots are inserted.
      return snapshotJson === undefined ? null : (JSON.parse(snapshotJson) as SharedSnapshot);
    },
    close: () => void database.close(),
  };
}
