import { Mutex } from 'async-mutex';
import { mixed, number, object } from 'yup';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../services/clock/Clock';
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
   * malformed JSON or another format version. An incomplete value is copied to a backup key before it is rewritten.
   */
  readValue: <Value>(key: string, parseData: (data: unknown) => ParsedData<Value>) => Promise<ParsedData<Value> | null>;
  /** Writes are serialized, and `getData` is called when the write starts. Resolves to false when it fails. */
  writeValue: (key: string, getData: () => unknown) => Promise<boolean>;
  /** Records a write of `key` that could not start, with the function that retries it. */
  reportFailedWrite: (key: string, retryWrite: () => Promise<boolean>) => void;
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

export function createPersistence(storage: KeyValueStorage, clock: Clock): Persistence {
  const problems = createStore<StorageProblems>(() => ({ unreadableKeys: [], unsavedKeys: [] }));
  const writeMutex = new Mutex();
  const pendingBackups = new Map<string, string>();
  const retriesByKey = new Map<string, () => Promise<boolean>>();

  function reportUnreadable(key: string): void {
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

  async function writeAfterBackup(key: string, data: unknown): Promise<void> {
    const backupText = pendingBackups.get(key);
    if (backupText !== undefined) await storage.setItem(`backup:${key}:${clock.getNowMs()}`, backupText);
    pendingBackups.delete(key);
    await storage.setItem(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, data }));
  }

  function writeValue(key: string, getData: () => unknown): Promise<boolean> {
    return writeMutex.runExclusive(async () => {
      try {
        await writeAfterBackup(key, getData());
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
    async readValue(key, parseData) {
      const text = await reportReadFailure(key, storage.getItem(key));
      if (text === null) return null;

      const parsed = parseData(unwrapEnvelope(text));
      if (!parsed.isComplete) {
        pendingBackups.set(key, text);
        reportUnreadable(key);
      }
      return parsed;
    },
    async retryFailedWrites() {
      await Promise.all([...retriesByKey.values()].map((retryWrite) => retryWrite()));
    },
    waitForWrites: () => writeMutex.runExclusive(() => undefined),
  };
}
