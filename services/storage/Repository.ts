import type { KeyValueStore } from '@/services/interfaces/KeyValueStore';
import { Collection, type CollectionDefinition } from './Collection';
import { filterKeysByPrefix } from './sortedKeys';
import { FORMAT_VERSION, getGenerationPrefix, HEADER_KEY, readStorageHeader } from './storageHeader';
import { WriteQueue } from './WriteQueue';

export type StorageProblem = 'writeFailed' | 'unreadableRecord';

/** The only module that talks to the key-value store. A record's key is `g<generation>/<collection>/<key>`. */
export class Repository {
  onProblem: (problem: StorageProblem) => void = () => {};
  private readonly collections = new Map<string, unknown>();
  private readonly writeQueue: WriteQueue;

  private constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly generationPrefix: string,
    private readonly initialKeys: readonly string[],
  ) {
    this.writeQueue = new WriteQueue(keyValueStore, () => this.onProblem('writeFailed'));
  }

  /** Reads the header and the key names, and no record. */
  static async open(keyValueStore: KeyValueStore): Promise<Repository> {
    const [storedHeader, keys] = await Promise.all([
      readStorageHeader(keyValueStore),
      keyValueStore.getAllKeys(),
    ]);
    const header = storedHeader ?? { formatVersion: FORMAT_VERSION, generation: 1 };
    const generationPrefix = getGenerationPrefix(header.generation);
    const repository = new Repository(keyValueStore, generationPrefix, [...keys].sort());
    if (!storedHeader) await repository.writeQueue.enqueue(HEADER_KEY, JSON.stringify(header));
    return repository;
  }

  getCollection<Value>({ name, schema }: CollectionDefinition<Value>): Collection<Value> {
    if (!this.collections.has(name)) {
      const keyPrefix = `${this.generationPrefix}${name}/`;
      const keys = filterKeysByPrefix(this.initialKeys, keyPrefix).map((key) => key.slice(keyPrefix.length));
      const backend = {
        keyValueStore: this.keyValueStore,
        writeQueue: this.writeQueue,
        keyPrefix,
        setAsidePrefix: `${this.generationPrefix}unreadable/${name}/`,
        onUnreadableRecord: () => this.onProblem('unreadableRecord'),
      };
      this.collections.set(name, new Collection(schema, backend, keys));
    }
    return this.collections.get(name) as Collection<Value>;
  }

  /** Resolves to true when every change so far is durable. */
  flush(): Promise<boolean> {
    return this.writeQueue.flush();
  }

  close(): void {
    this.writeQueue.close();
  }
}
