import type { KeyValueStore } from '@/services/interfaces/KeyValueStore';
import { createHeaderText, getGenerationPrefix, HEADER_KEY } from './storageHeader';

/** A `<collection>/<key>` and its stored text. */
export type RawRecord = [key: string, text: string];

/** A complete set of records that replaces the current one with a single write. Every method can reject. */
export class NextGeneration {
  readonly generation: number;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly currentGeneration: number,
  ) {
    this.generation = currentGeneration + 1;
  }

  /** Removes every record outside the current generation. */
  async clear(): Promise<void> {
    // On iOS a header whose write failed can still be stored by a later write, so the current one is set first.
    await this.keyValueStore.multiSet([[HEADER_KEY, createHeaderText(this.currentGeneration)]]);
    const currentPrefix = getGenerationPrefix(this.currentGeneration);
    const keys = await this.keyValueStore.getAllKeys();
    const otherKeys = keys.filter((key) => /^g\d+\//.test(key) && !key.startsWith(currentPrefix));
    if (otherKeys.length > 0) await this.keyValueStore.multiRemove(otherKeys);
  }

  async writeRecords(records: RawRecord[]): Promise<void> {
    const prefix = getGenerationPrefix(this.generation);
    if (records.length > 0)
      await this.keyValueStore.multiSet(records.map(([key, text]) => [prefix + key, text]));
  }

  commit(): Promise<void> {
    return this.keyValueStore.multiSet([[HEADER_KEY, createHeaderText(this.generation)]]);
  }
}
