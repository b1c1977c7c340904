import { type IsoTime, toIsoTime } from './time';

/** A record that syncs between devices. A deleted record remains as a tombstone. */
export interface SyncedRecord {
  id: string;
  createdAt: IsoTime;
  updatedAt: IsoTime;
  deleted: boolean;
}

/** Applies `changes` and advances `updatedAt`, also when the clock of this device is behind the last writer's. */
export function editRecord<Item extends SyncedRecord>(record: Item, changes: Partial<Item>, nowMs: number): Item {
  return { ...record, ...changes, updatedAt: toIsoTime(Math.max(nowMs, Date.parse(record.updatedAt) + 1)) };
}

export function createRecordFields(id: string, nowMs: number): SyncedRecord {
  const createdAt = toIsoTime(nowMs);
  return { id, createdAt, updatedAt: createdAt, deleted: false };
}
