import { type CloudRecordKind, encodeCloudPayload } from '../../contracts/cloudPayload';
import { mergeRemoteRecord, type RecordEntry } from '../../domain/recordMerge';
import type { SyncedRecord } from '../../domain/syncedRecord';
import { CloudError } from '../../services/cloud/CloudStore';
import type { RecordStore } from '../../stores/createRecordStore';
import type { WorkflowContext } from '../WorkflowContext';
import { mergeCloudRecords, persistEntries } from './mergeCloudRecords';

/** Half of CloudKit's guideline of 400 records per request. */
const INITIAL_BATCH_SIZE = 200;
const MAX_CONFLICT_RETRY_COUNT = 3;

async function pushBatch<Item extends SyncedRecord>(
  context: WorkflowContext,
  kind: CloudRecordKind,
  store: RecordStore<Item>,
  batch: readonly RecordEntry<Item>[],
): Promise<void> {
  const results = await context.services.cloud.saveRecords(
    batch.map(({ record, changeTag }) => ({
      id: record.id,
      payload: encodeCloudPayload(kind, record),
      expectedChangeTag: changeTag,
    })),
  );

  const savedTagsById = new Map(
    results.flatMap((result) => (result.outcome === 'saved' ? [[result.record.id, result.record.changeTag]] : [])),
  );
  const savedEntries = batch.flatMap(({ record }) => {
    const changeTag = savedTagsById.get(record.id);
    // The merge keeps a record pending if the user edited it during the upload.
    return changeTag === undefined ? [] : [mergeRemoteRecord(store.getEntry(record.id)?.record, record, changeTag)];
  });
  await persistEntries(store, savedEntries);
  await mergeCloudRecords(
    context,
    results.flatMap((result) => (result.outcome === 'conflict' ? [result.record] : [])),
  );

  const failure = results.find((result) => result.outcome === 'failed');
  if (failure) throw failure.error;
}

/** Uploads the pending records of `store`. Resolves to whether none is left pending. */
export async function pushChanges<Item extends SyncedRecord>(
  context: WorkflowContext,
  kind: CloudRecordKind,
  store: RecordStore<Item>,
): Promise<boolean> {
  const listPendingEntries = (): RecordEntry<Item>[] => store.listEntries().filter(({ isPending }) => isPending);
  let batchSize = INITIAL_BATCH_SIZE;

  for (let retryCount = 0; retryCount <= MAX_CONFLICT_RETRY_COUNT; retryCount += 1) {
    const queue = listPendingEntries();
    if (queue.length === 0) return true;
    while (queue.length > 0) {
      try {
        await pushBatch(context, kind, store, queue.slice(0, batchSize));
        queue.splice(0, batchSize);
      } catch (error) {
        const canSplitBatch = error instanceof CloudError && error.code === 'limitExceeded' && batchSize > 1;
        if (!canSplitBatch) throw error;
        batchSize = Math.ceil(batchSize / 2);
      }
    }
  }
  return listPendingEntries().length === 0;
}
