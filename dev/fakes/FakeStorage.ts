import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  readonly unreadableKeys = new Set<string>();
  writtenKeys: string[] = [];
  isFull = false;

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key)) throw new Error(`Failed to read key "${key}"`);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) throw new Error(`No space left to write key "${key}"`);
    this.values.set(key, value);
    this.writtenKeys.push(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}
