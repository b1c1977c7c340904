import { boolean, object, type Schema, string } from 'yup';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './createPersistedStore';
import type { ParsedData, Persistence } from './createPersistence';
import { RecordIndex } from './RecordIndex';
import { compareRecordVersions, type RecordEntry } from '../domain/recordMerge';
import { editRecord, type SyncedRecord } from '../domain/syncedRecord';
import type { Clock } from '../services/clock/Clock';

export interface RecordState<Item> {
  /** Newest first, without tombstones. */
  records: Item[];
  isLoaded: boolean;
  /** Increases with every change that the user makes on this device. */
  localRevision: number;
}

/** Changes apply to the state at once. The returned promises resolve to false when the write fails. */
export interface RecordStore<Item extends SyncedRecord> extends ReadonlyStore<RecordState<Item>> {
  /** Loads once, however often it is called. Resolves to false when a record could not be read. */
  loadRecords: () => Promise<boolean>;
  addRecord: (record: Item) => Promise<boolean>;
  updateRecord: (id: string, changes: Partial<Item>) => Promise<boolean>;
  getEntry: (id: string) => RecordEntry<Item> | undefined;
  listEntries: () => RecordEntry<Item>[];
  /** Stores `entries` as they are, for the sync. */
  putEntries: (entries: readonly RecordEntry<Item>[]) => Promise<boolean>;
}

interface RecordStoreOptions<Item> {
  keyPrefix: string;
  /** Names the partition of `record`. Partitions must sort in the order of `createdAt`. */
  getPartition: (record: Item) => string;
  schema: Schema<Item>;
}

export function createRecordStore<Item extends SyncedRecord>(
  persistence: Persistence,
  clock: Clock,
  { keyPrefix, getPartition, schema }: RecordStoreOptions<Item>,
): RecordStore<Item> {
  const { setState, ...store } = createStore<RecordState<Item>>(() => ({
    records: [],
    isLoaded: false,
    localRevision: 0,
  }));
  const entrySchema = object({
    record: schema,
    changeTag: string().nullable().defined(),
    isPending: boolean().required(),
  }).required();
  const index = new RecordIndex<Item>();
  const partitionReads = new Map<string, Promise<boolean>>();
  let loading: Promise<boolean> | undefined;

  function parseEntries(data: unknown): ParsedData<RecordEntry<Item>[]> {
    if (!Array.isArray(data)) return { value: [], isComplete: false };
    const entries = data.filter((entry): entry is RecordEntry<Item> =>
      entrySchema.isValidSync(entry, { strict: true }),
    );
    return { value: entries, isComplete: entries.length === data.length };
  }

  async function readPartition(key: string): Promise<boolean> {
    const parsed = await persistence.readValue(key, parseEntries, () => writePartition(key));
    if (!parsed) return true;
    for (const entry of parsed.value) {
      const current = index.getEntry(entry.record.id);
      if (!current || compareRecordVersions(entry.record, current.record) > 0) index.putEntry(key, entry);
    }
    return parsed.isComplete;
  }

  /** Reads `key` once. After a storage failure, the next call reads again. */
  function loadPartition(key: string): Promise<boolean> {
    const read = partitionReads.get(key)?.catch(() => readPartition(key)) ?? readPartition(key);
    partitionReads.set(key, read);
    return read;
  }

  /** A partition is written whole, so it must be loaded first or its other records would be lost. */
  async function writePartition(key: string): Promise<boolean> {
    try {
      await loadPartition(key);
    } catch {
      persistence.reportFailedWrite(key, () => writePartition(key));
      return false;
    }
    return persistence.writeValue(key, () => index.listPartition(key));
  }

  async function loadAllPartitions(): Promise<boolean> {
    const keys = await persistence.listKeys(keyPrefix).catch(() => null);
    let isComplete = keys !== null;
    for (const [keyIndex, key] of (keys ?? []).sort().reverse().entries()) {
      if (keyIndex === 1) setState({ records: index.listLiveRecords() });
      // Yields to the event loop, so that a long logbook does not block input while it loads.
      if (keyIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
      isComplete = (await loadPartition(key).catch(() => false)) && isComplete;
    }
    setState({ records: index.listLiveRecords(), isLoaded: true });
    return isComplete;
  }

  async function putEntries(entries: readonly RecordEntry<Item>[]): Promise<boolean> {
    const hasChangedRecords = entries.some(({ record }) => index.getEntry(record.id)?.record !== record);
    const changedKeys = new Set(entries.map((entry) => index.putEntry(keyPrefix + getPartition(entry.record), entry)));
    if (hasChangedRecords) setState({ records: index.listLiveRecords() });
    return (await Promise.all([...changedKeys].map(writePartition))).every(Boolean);
  }

  function putLocalChange(record: Item, changeTag: string | null): Promise<boolean> {
    const write = putEntries([{ record, changeTag, isPending: true }]);
    setState(({ localRevision }) => ({ localRevision: localRevision + 1 }));
    return write;
  }

  return {
    ...store,
    putEntries,
    loadRecords: () => (loading ??= loadAllPartitions()),
    addRecord: (record) => putLocalChange(record, null),
    updateRecord(id, changes) {
      const entry = index.getEntry(id);
      if (!entry) throw new Error(`No record with id "${id}" under keyPrefix "${keyPrefix}"`);
      return putLocalChange(editRecord(entry.record, changes, clock.getNowMs()), entry.changeTag);
    },
    getEntry: (id) => index.getEntry(id),
    listEntries: () => index.listEntries(),
  };
}
