import type { SnapshotRepository } from '../../server/src/snapshots/SnapshotRepository';
import type { SharedSnapshot } from '../../src/domain/snapshot';

export function createMemorySnapshotRepository(): SnapshotRepository {
  const snapshotsById = new Map<string, SharedSnapshot>();
  return {
    insertSnapshot: (snapshot) => void snapshotsById.set(snapshot.id, snapshot),
    findSnapshot: (id) => snapshotsById.get(id) ?? null,
    close: () => snapshotsById.clear(),
  };
}
