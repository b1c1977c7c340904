import type { SyncedRecord } from './syncedRecord';

/** A record with its sync metadata. They are stored in one value, so that they can never disagree. */
export interface RecordEntry<Item extends SyncedRecord> {
  record: Item;
  /** The version of the iCloud record that this device last saw, or null. */
  changeTag: string | null;
  /** True when `record` still has to be uploaded. */
  isPending: boolean;
}

/**
 * Last writer wins. A tie goes to the tombstone and then to the greater serialized record, so that the order is
 * total and all devices converge. Positive when `first` wins, 0 when the records are equal.
 */
export function compareRecordVersions(first: SyncedRecord, second: SyncedRecord): number {
  if (first === second) return 0;
  const order =
    Date.parse(first.updatedAt) - Date.parse(second.updatedAt) || Number(first.deleted) - Number(second.deleted);
  if (order !== 0) return order;
  const firstText = JSON.stringify(first);
  const secondText = JSON.stringify(second);
  return Number(firstText > secondText) - Number(firstText < secondText);
}

export function mergeRemoteRecord<Item extends SyncedRecord>(
  local: Item | undefined,
  remote: Item,
  changeTag: string,
): RecordEntry<Item> {
  if (!local) return { record: remote, changeTag, isPending: false };
  const order = compareRecordVersions(local, remote);
  return { record: order < 0 ? remote : local, changeTag, isPending: order > 0 };
}
