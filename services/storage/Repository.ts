import type { KeyValueStore } from '@/services/interfaces/KeyValueStore';
import { Collection, type CollectionDefinition } from './Collection';
import { NextGeneration } from './NextGeneration';
import { readTexts, type StoredText } from './readTexts';
import { filterKeysByPrefix } from './sortedKeys';
import {
  createHeaderText,
  findEarliestGeneration,
  getGenerationPrefix,
  HEADER_KEY,
  readGeneration,
} from './storageHeader';
import { WriteQueue } from './WriteQueue';

export type StorageProblem = 'writeFailed' | 'unreadableRecord';

/** The app's one way to the key-value store. A record's key is `g<generation>/<collection>/<key>`. */
export class Repository {
  private readonly unreportedProblems = new Set<StorageProblem>();
  private onProblem = (problem: StorageProblem): void => void this.unreportedProblems.add(problem);
  private readonly collections = new Map<string, unknown>();
  private readonly writeQueue: WriteQueue;
  private readonly generationPrefix: string;

  private constructor(
    private readonly keyValueStore: KeyValueStore,
    readonly generation: number,
    /** Every key at launch, in ascending order. */
    private readonly initialKeys: readonly string[],
  ) {
    this.writeQueue = new WriteQueue(keyValueStore, () => this.onProblem('writeFailed'));
    this.generationPrefix = getGenerationPrefix(generation);
  }

  /** Reads the header and the key names, and no record. */
  static async open(keyValueStore: KeyValueStore): Promise<Repository> {
    const [storedGeneration, keys] = await Promise.all([
      readGeneration(keyValueStore),
      keyValueStore.getAllKeys(),
    ]);
    const generation = storedGeneration ?? findEarliestGeneration(keys);
    const repository = new Repository(keyValueStore, generation, [...keys].sort());
    if (storedGeneration === undefined)
      await repository.writeQueue.enqueue(HEADER_KEY, createHeaderText(generation));
    return repository;
  }

  /** `listener` first receives the problems that occurred since the repository was opened. */
  setProblemListener(listener: (problem: StorageProblem) => void): void {
    this.onProblem = listener;
    for (const problem of this.unreportedProblems) listener(problem);
    this.unreportedProblems.clear();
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

  /** Returns the stored keys of every collection as `<collection>/<key>`, in ascending order. */
  async listRawKeys(): Promise<string[]> {
    const keys = filterKeysByPrefix(
      [...(await this.keyValueStore.getAllKeys())].sort(),
      this.generationPrefix,
    );
    return keys.map((key) => key.slice(this.generationPrefix.length));
  }

  /** Reads stored values without validating or caching them. */
  readRawTexts(rawKeys: readonly string[]): Promise<StoredText[]> {
    return readTexts(this.keyValueStore, this.generationPrefix, rawKeys);
  }

  /** Returns the generation that a restore fills. After its commit, the app must launch again. */
  createNextGeneration(): NextGeneration {
    return new NextGeneration(this.keyValueStore, this.generation);
  }

  /** Removes what a restore left of the generations before and after this one. */
  async removeOtherGenerations(): Promise<void> {
    const staleKeys = [this.generation - 1, this.generation + 1].flatMap((generation) =>
      filterKeysByPrefix(this.initialKeys, getGenerationPrefix(generation)),
    );
    await Promise.all(staleKeys.map((key) => this.writeQueue.enqueue(key, null)));
  }

  /** Resolves to true when every change so far is durable. */
  flush(): Promise<boolean> {
    return this.writeQueue.flush();
  }

  close(): void {
    this.writeQueue.close();
  }
}
