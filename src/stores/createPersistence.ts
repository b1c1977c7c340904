import { Mutex } from 'async-mutex';
import { str as calculateCrc32 } from 'crc-32';
import { mixed, number, object } from 'yup';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../services/storage/KeyValueStorage';

const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = object({
  version: number().required().oneOf([STORAGE_FORMAT_VERSION]),
  data: mixed().required(),
}).required();

export interface StorageProblems {
  /** Keys whose value could not be read completely. The user has not acknowledged them yet. */
  unreadableKeys: string[];
  /** Keys whose current value exists only in memory. */
  unsavedKeys: string[];
}

/** The valid part of stored data. `isComplete` is false when a part was invalid. */
export interface ParsedData<Value> {
  value: Value;
  isComplete: boolean;
}

export interface Persistence {
  problems: StoreApi<StorageProblems>;
  listKeys: (prefix: string) => Promise<string[]>;
  /**
   * Resolves to null when `key` is absent, and rejects when the storage fails. `parseData` receives undefined for
   * malformed JSON or another format version. An incomplete value is copied to a backup key, and `rewriteValue`
   * replaces it once the user has been told.
   */
  readValue: <Value>(
    key: string,
    parseData: (data: unknown) => ParsedData<Value>,
    rewriteValue: () => Promise<boolean>,
  ) => Promise<ParsedData<Value> | null>;
  /** Writes are serialized, and `getData` is called when the write starts. Resolves to false when it fails. */
  writeValue: (key: string, getData: () => unknown) => Promise<boolean>;
  /** Records a write of `key` that could not start, with the function that retries it. */
  reportFailedWrite: (key: string, retryWrite: () => Promise<boolean>) => void;
  acknowledgeUnreadableKeys: () => Promise<void>;
  retryFailedWrites: () => Promise<void>;
  waitForWrites: () => Promise<void>;
}

function unwrapEnvelope(text: string): unknown {
  try {
    return envelopeSchema.validateSync(JSON.parse(text), { strict: true }).data;
  } catch {
    return undefined;
  }
}

export function createPersistence(storage: KeyValueStorage): Persistence {
  const problems = createStore<StorageProblems>(() => ({ unreadableKeys: [], unsavedKeys: [] }));
  const writeMutex = new Mutex();
  const keysNeedingBackup = new Set<string>();
  const rewritesByKey = new Map<string, () => Promise<boolean>>();
  const retriesByKey = new Map<string, () => Promise<boolean>>();

  function reportUnreadable(key: string): void {
    keysNeedingBackup.add(key);
    problems.setState(({ unreadableKeys }) => ({ unreadableKeys: [...new Set([...unreadableKeys, key])] }));
  }

  function reportFailedWrite(key: string, retryWrite: () => Promise<boolean>): void {
    retriesByKey.set(key, retryWrite);
    problems.setState({ unsavedKeys: [...retriesByKey.keys()] });
  }

  async function reportReadFailure<Result>(key: string, read: Promise<Result>): Promise<Result> {
    try {
      return await read;
    } catch (error) {
      reportUnreadable(key);
      throw error;
    }
  }

  async function backUpIfNeeded(key: string): Promise<void> {
    if (!keysNeedingBackup.has(key)) return;
    // A value that stays unreadable cannot be copied, and must not block its key for good.
    const text = await storage.getItem(key).catch(() => null);
    if (text !== null) await storage.setItem(`backup:${key}:${calculateCrc32(text) >>> 0}`, text);
    keysNeedingBackup.delete(key);
  }

  function writeValue(key: string, getData: () => unknown): Promise<boolean> {
    return writeMutex.runExclusive(async () => {
      try {
        await backUpIfNeeded(key);
        await storage.setItem(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, data: getData() }));
      } catch {
        reportFailedWrite(key, () => writeValue(key, getData));
        return false;
      }
      if (retriesByKey.delete(key)) problems.setState({ unsavedKeys: [...retriesByKey.keys()] });
      return true;
    });
  }

  return {
    problems,
    writeValue,
    reportFailedWrite,
    listKeys: async (prefix) =>
      (await reportReadFailure(prefix, storage.getAllKeys())).filter((key) => key.startsWith(prefix)),
    async readValue(key, parseData, rewriteValue) {
      const text = await reportReadFailure(key, storage.getItem(key));
      if (text === null) return null;

      const parsed = parseData(unwrapEnvelope(text));
      if (!parsed.isComplete) {
        rewritesByKey.set(key, rewriteValue);
        reportUnreadable(key);
        // After a failure, the next write of `key` repeats the backup first.
        await writeMutex.runExclusive(() => backUpIfNeeded(key)).catch(() => undefined);
      }
      return parsed;
    },
    async acknowledgeUnreadableKeys() {
      const rewrites = [...rewritesByKey.values()];
      rewritesByKey.clear();
      problems.setState({ unreadableKeys: [] });
      await Promise.all(rewrites.map((rewriteValue) => rewriteValue()));
    },
    async retryFailedWrites() {
      await Promise.all([...retriesByKey.values()].map((retryWrite) => retryWrite()));
    },
    waitForWrites: () => writeMutex.runExclusive(() => undefined),
  };
}
