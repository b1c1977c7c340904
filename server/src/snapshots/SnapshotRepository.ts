import type { SharedSnapshot } from '../../../src/domain/snapshot';

export interface SnapshotRepository {
  /** Returns once `snapshot` is durable. */
  insertSnapshot: (snapshot: SharedSnapshot) => void;
  findSnapshot: (id: string) => SharedSnapshot | null;
  close: () => void;
}
