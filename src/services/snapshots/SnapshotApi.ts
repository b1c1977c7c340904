import type { SnapshotContent } from '../../domain/snapshot';

/** Both calls reject on a timeout, a network or server error, or an invalid response. */
export interface SnapshotApi {
  /** Resolves to the id that the server assigned. */
  uploadSnapshot: (content: SnapshotContent) => Promise<string>;
  /** Resolves to null when `id` is unknown. */
  fetchSnapshot: (id: string) => Promise<SnapshotContent | null>;
}
