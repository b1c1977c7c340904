import { isProfileInCatalog } from '../../catalog/resolveKart';
import { decodeCloudPayload } from '../../contracts/cloudPayload';
import type { EngineProfile } from '../../domain/profile';
import { mergeRemoteRecord, type RecordEntry } from '../../domain/recordMerge';
import type { Run } from '../../domain/run';
import type { SyncedRecord } from '../../domain/syncedRecord';
import type { CloudRecord } from '../../services/cloud/CloudStore';
import type { RecordStore } from '../../stores/createRecordStore';
import type { WorkflowContext } from '../WorkflowContext';

/** Rejects when the write fails, so that the sync never advances past records that are not on the device. */
export async function persistEntries<Item extends SyncedRecord>(
  store: RecordStore<Item>,
  entries: readonly RecordEntry<Item>[],
): Promise<void> {
  if (!(await store.putEntries(entries))) throw new Error(`Failed to persist ${entries.length} synced records`);
}

/** Queues the local copy of each id in `changeTagsById` for upload over that change tag. */
export async function queueUploads(
  { stores }: WorkflowContext,
  changeTagsById: ReadonlyMap<string, string | null>,
): Promise<void> {
  function queueInStore<Item extends SyncedRecord>(store: RecordStore<Item>): Promise<void> {
    const entries = [...changeTagsById].flatMap(([id, changeTag]) => {
      const entry = store.getEntry(id);
      return entry ? [{ ...entry, changeTag, isPending: true }] : [];
    });
    return persistEntries(store, entries);
  }
  await Promise.all([queueInStore(stores.profiles), queueInStore(stores.runs)]);
}

/**
 * Validates `cloudRecords` and merges them into the stores. A corrupt record is repaired from the local copy.
 * The change tag of a record from a later release is never adopted, so this release cannot overwrite it.
 */
export async function mergeCloudRecords(context: WorkflowContext, cloudRecords: readonly CloudRecord[]): Promise<void> {
  const { profiles, runs, syncCursor } = context.stores;
  const profileEntries: RecordEntry<EngineProfile>[] = [];
  const runEntries: RecordEntry<Run>[] = [];
  const corruptTagsById = new Map<string, string>();

  for (const { id, payload, changeTag } of cloudRecords) {
    const decoded = decodeCloudPayload(payload);
    if (decoded.kind === 'unsupported' || (decoded.kind === 'profile' && !isProfileInCatalog(decoded.record))) {
      syncCursor.updateState({ skippedByAppVersion: context.services.appInfo.version });
    } else if (decoded.kind === 'corrupt' || decoded.record.id !== id) {
      corruptTagsById.set(id, changeTag);
    } else if (decoded.kind === 'profile') {
      profileEntries.push(mergeRemoteRecord(profiles.getEntry(id)?.record, decoded.record, changeTag));
    } else {
      runEntries.push(mergeRemoteRecord(runs.getEntry(id)?.record, decoded.record, changeTag));
    }
  }
  await Promise.all([
    persistEntries(profiles, profileEntries),
    persistEntries(runs, runEntries),
    queueUploads(context, corruptTagsById),
  ]);
}
