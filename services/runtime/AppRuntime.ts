import type { Services } from '@/services/interfaces/Services';
import type { Repository } from '@/services/storage/Repository';

export type StoreFactory<Store> = (runtime: AppRuntime) => Store;

/** The state of one launch. Nothing lives at module scope, so a restart is a new runtime over the same storage. */
export class AppRuntime {
  private readonly stores = new Map<StoreFactory<unknown>, unknown>();
  private readonly cleanups: (() => void)[] = [];

  constructor(
    readonly services: Services,
    readonly repository: Repository,
    /** Discards this runtime and launches the app again. */
    readonly restartApp: () => void,
  ) {}

  /** Returns this launch's one instance of a store, and creates it on first use. */
  getStore<Store>(createStore: StoreFactory<Store>): Store {
    if (!this.stores.has(createStore)) this.stores.set(createStore, createStore(this));
    return this.stores.get(createStore) as Store;
  }

  /** Registers a function that stops a timer or a subscription when this launch ends. */
  addCleanup(cleanup: () => void): void {
    this.cleanups.push(cleanup);
  }

  dispose(): void {
    for (const cleanup of this.cleanups.splice(0)) cleanup();
    this.repository.close();
  }
}
