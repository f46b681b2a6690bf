import type { Schema } from 'yup';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/services/interfaces/KeyValueStore';
import { readTexts, type StoredText } from './readTexts';
import { filterKeysByPrefix, includesKey, toggleKey } from './sortedKeys';
import type { WriteQueue } from './WriteQueue';

export interface CollectionDefinition<Value> {
  /** Part of every storage key, so it never changes. Contains no `/`. */
  name: string;
  schema: Schema<Value>;
}

export interface CollectionState<Value> {
  /** Every key, in ascending order. Known without reading a value. */
  keys: readonly string[];
  /** The records that have been read or written. */
  records: ReadonlyMap<string, Value>;
  /** Keys whose stored value could not be read or is invalid. */
  unreadableKeys: ReadonlySet<string>;
}

export interface CollectionBackend {
  keyValueStore: KeyValueStore;
  writeQueue: WriteQueue;
  keyPrefix: string;
  /** Where `setAside` keeps unreadable values. */
  setAsidePrefix: string;
  onUnreadableRecord(): void;
}

/**
 * Records of one type, read on demand and cached. A change shows in `store` at once and is written behind.
 * The methods that change a record resolve to true when the change is durable.
 */
export class Collection<Value> {
  readonly store: StoreApi<CollectionState<Value>>;
  private readonly activeReads = new Map<string, Promise<void>>();

  constructor(
    private readonly schema: Schema<Value>,
    private readonly backend: CollectionBackend,
    keys: readonly string[],
  ) {
    this.store = createStore(() => ({ keys, records: new Map(), unreadableKeys: new Set() }));
  }

  listKeys(prefix = ''): readonly string[] {
    return filterKeysByPrefix(this.store.getState().keys, prefix);
  }

  hasKey(key: string): boolean {
    return includesKey(this.store.getState().keys, key);
  }

  isUnreadable(key: string): boolean {
    return this.store.getState().unreadableKeys.has(key);
  }

  /** Resolves to undefined when the record is absent or unreadable. */
  async read(key: string): Promise<Value | undefined> {
    await this.load([key]);
    return this.store.getState().records.get(key);
  }

  /** Leaves out absent and unreadable records. */
  async readMany(keys: readonly string[]): Promise<Value[]> {
    await this.load(keys);
    const { records } = this.store.getState();
    return keys.map((key) => records.get(key)).filter((record) => record !== undefined);
  }

  /** Like `readMany`, but caches nothing, for passes over more data than should stay in memory. */
  async scanMany(keys: readonly string[]): Promise<Value[]> {
    const unreadKeys = keys.filter((key) => this.needsRead(key));
    const texts = await this.readTexts(unreadKeys);
    const textByKey = new Map(unreadKeys.map((key, index) => [key, texts[index]]));
    const { records } = this.store.getState();
    return keys
      .map((key) => records.get(key) ?? this.parseRecord(textByKey.get(key)))
      .filter((record) => record !== undefined);
  }

  /** Brings the records into `store`. Never rejects. */
  async load(keys: readonly string[]): Promise<void> {
    const unreadKeys = keys.filter((key) => this.needsRead(key));
    const newKeys = unreadKeys.filter((key) => !this.activeReads.has(key));
    if (newKeys.length > 0) {
      const read = this.readIntoStore(newKeys);
      for (const key of newKeys) this.activeReads.set(key, read);
    }
    await Promise.all(new Set(unreadKeys.map((key) => this.activeReads.get(key))));
  }

  write(key: string, value: Value): Promise<boolean> {
    return this.update(key, () => value);
  }

  remove(key: string): Promise<boolean> {
    return this.update(key, () => undefined);
  }

  /**
   * Replaces a record with the result of `getNextValue`; undefined removes it. Rejects when the result violates
   * the schema. An unreadable record is left as it is and reported.
   */
  async update(key: string, getNextValue: (value: Value | undefined) => Value | undefined): Promise<boolean> {
    if (this.needsRead(key)) await this.load([key]);
    if (this.isUnreadable(key)) {
      this.backend.onUnreadableRecord();
      return false;
    }
    const value = this.store.getState().records.get(key);
    const nextValue = getNextValue(value);
    if (nextValue === value) return this.backend.writeQueue.flush();
    return this.commit(key, nextValue === undefined ? undefined : this.schema.validateSync(nextValue));
  }

  /** Moves an unreadable value to a key that is never read or changed, so that `key` can be used again. */
  async setAside(key: string): Promise<boolean> {
    const { writeQueue, setAsidePrefix } = this.backend;
    const [text] = await this.readTexts([key]);
    if (!this.isUnreadable(key) || typeof text !== 'string') return false;
    if (!(await writeQueue.enqueue(`${setAsidePrefix}${key}/${Date.now()}`, text))) return false;
    const unreadableKeys = new Set(this.store.getState().unreadableKeys);
    unreadableKeys.delete(key);
    this.store.setState({ unreadableKeys });
    return this.commit(key, undefined);
  }

  private needsRead(key: string): boolean {
    return !this.store.getState().records.has(key) && this.hasKey(key) && !this.isUnreadable(key);
  }

  private commit(key: string, value: Value | undefined): Promise<boolean> {
    const state = this.store.getState();
    const records = new Map(state.records);
    if (value === undefined) records.delete(key);
    else records.set(key, value);
    const isKeyListCurrent = this.hasKey(key) === (value !== undefined);
    const keys = isKeyListCurrent ? state.keys : toggleKey(state.keys, key);
    const text = value === undefined ? null : JSON.stringify(value);
    // Queued before listeners run, so that a listener's own change to this key is the one that is stored.
    const write = this.backend.writeQueue.enqueue(this.backend.keyPrefix + key, text);
    this.store.setState({ keys, records });
    return write;
  }

  private async readIntoStore(keys: string[]): Promise<void> {
    const texts = await this.readTexts(keys);
    const state = this.store.getState();
    const records = new Map(state.records);
    const unreadableKeys = new Set(state.unreadableKeys);
    for (const [index, key] of keys.entries()) {
      const record = this.parseRecord(texts[index]);
      if (record === undefined) unreadableKeys.add(key);
      else records.set(key, record);
      this.activeReads.delete(key);
    }
    this.store.setState({ records, unreadableKeys });
    if (unreadableKeys.size > state.unreadableKeys.size) this.backend.onUnreadableRecord();
  }

  private readTexts(keys: string[]): Promise<StoredText[]> {
    return readTexts(this.backend.keyValueStore, this.backend.keyPrefix, keys);
  }

  private parseRecord(text: StoredText): Value | undefined {
    try {
      return text ? this.schema.validateSync(JSON.parse(text)) : undefined;
    } catch {
      return undefined;
    }
  }
}
