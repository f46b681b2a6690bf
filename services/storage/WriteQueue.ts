import type { KeyValueStore } from '@/services/interfaces/KeyValueStore';

const RETRY_DELAY_MS = 5000;

/** Writes values in batches. A value whose write fails stays queued and is retried. */
export class WriteQueue {
  /** A null value is a removal. */
  private readonly pendingValues = new Map<string, string | null>();
  private lastFlush = Promise.resolve(true);
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isFailing = false;
  private isClosed = false;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly onWriteFailure: () => void,
  ) {}

  /** Resolves to false when the write failed and awaits a retry. */
  enqueue(key: string, value: string | null): Promise<boolean> {
    this.pendingValues.set(key, value);
    return this.flush();
  }

  /** Resolves to true when every value queued so far is stored. */
  flush(): Promise<boolean> {
    this.lastFlush = this.lastFlush.then(() => this.writePendingValues());
    return this.lastFlush;
  }

  /** Stops retrying. */
  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  private async writePendingValues(): Promise<boolean> {
    const batch = [...this.pendingValues];
    const entries = batch.filter((entry): entry is [string, string] => entry[1] !== null);
    const removedKeys = batch.filter(([, value]) => value === null).map(([key]) => key);
    try {
      // Removals go last, so that a record moving to another key always exists under one of the two.
      if (entries.length > 0) await this.keyValueStore.multiSet(entries);
      if (removedKeys.length > 0) await this.keyValueStore.multiRemove(removedKeys);
    } catch {
      this.scheduleRetry();
      return false;
    }
    for (const [key, value] of batch) {
      if (this.pendingValues.get(key) === value) this.pendingValues.delete(key);
    }
    this.isFailing = false;
    return true;
  }

  private scheduleRetry(): void {
    if (this.isClosed) return;
    if (!this.isFailing) this.onWriteFailure();
    this.isFailing = true;
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => void this.flush(), RETRY_DELAY_MS);
  }
}
