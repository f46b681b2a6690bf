import type { KeyValueStore } from '@/services/interfaces/KeyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  /** While true, every write is rejected, as on a full disk. */
  isFull = false;
  /** The keys whose values were read, in order. */
  readonly readKeys: string[] = [];

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    this.readKeys.push(...keys);
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    if (this.isFull) throw new Error('database or disk is full');
    for (const [key, value] of entries) this.values.set(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
  }
}
