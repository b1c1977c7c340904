import type { RecordEntry } from '../domain/recordMerge';
import type { SyncedRecord } from '../domain/syncedRecord';

interface Partition<Item extends SyncedRecord> {
  key: string;
  entriesById: Map<string, RecordEntry<Item>>;
  /** The sorted records without tombstones, or null after a change. */
  liveRecordsCache: Item[] | null;
}

/** Records in memory, grouped by storage key, so that a change sorts and writes only its own partition. */
export class RecordIndex<Item extends SyncedRecord> {
  private readonly partitionsByKey = new Map<string, Partition<Item>>();
  private readonly partitionsByRecordId = new Map<string, Partition<Item>>();

  getEntry(id: string): RecordEntry<Item> | undefined {
    return this.partitionsByRecordId.get(id)?.entriesById.get(id);
  }

  /** Puts a new record under `key`; a known record stays in its partition. Returns the key that holds it. */
  putEntry(key: string, entry: RecordEntry<Item>): string {
    const { id } = entry.record;
    const partition = this.partitionsByRecordId.get(id) ?? this.getPartition(key);
    this.partitionsByRecordId.set(id, partition);
    partition.entriesById.set(id, entry);
    partition.liveRecordsCache = null;
    return partition.key;
  }

  listPartition(key: string): RecordEntry<Item>[] {
    return [...this.getPartition(key).entriesById.values()];
  }

  listEntries(): RecordEntry<Item>[] {
    return this.listKeysNewestFirst().flatMap((key) => this.listPartition(key));
  }

  /** Newest first. */
  listLiveRecords(): Item[] {
    const recordsByPartition = this.listKeysNewestFirst().map((key) => {
      const partition = this.getPartition(key);
      partition.liveRecordsCache ??= this.listPartition(key)
        .map(({ record }) => record)
        .filter(({ deleted }) => !deleted)
        .reverse()
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
      return partition.liveRecordsCache;
    });
    return new Array<Item>().concat(...recordsByPartition);
  }

  private listKeysNewestFirst(): string[] {
    return [...this.partitionsByKey.keys()].sort().reverse();
  }

  private getPartition(key: string): Partition<Item> {
    const partition: Partition<Item> = this.partitionsByKey.get(key) ?? {
      key,
      entriesById: new Map(),
      liveRecordsCache: null,
    };
    this.partitionsByKey.set(key, partition);
    return partition;
  }
}
