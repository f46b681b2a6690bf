import type { FileStore } from '@/services/interfaces/FileStore';
import type { KeyValueStore } from '@/services/interfaces/KeyValueStore';
import type { TestServices } from './createTestServices';

export const FAULT_KINDS = ['writeFailure', 'fullDisk', 'kill'] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

const NEVER = new Promise<never>(() => {});

/**
 * Wraps the file and key-value stores, and injects a fault at the write with index `faultIndex`. A write
 * failure affects that write, a full disk every write from it on, and after a kill nothing has any effect.
 * A file write is cut in half, and `multiSet` stores its entries one by one, as on iOS.
 */
export class FaultInjector {
  readonly services: TestServices;
  readonly kill: Promise<void>;
  private writeCount = 0;
  private reportKill = () => {};

  constructor(
    services: TestServices,
    private readonly kind: FaultKind,
    private readonly faultIndex: number,
  ) {
    this.kill = new Promise((resolve) => (this.reportKill = resolve));
    const wrappers = {
      fileStore: this.wrapFileStore(services.fileStore),
      keyValueStore: this.wrapKeyValueStore(services.keyValueStore),
    };
    this.services = { ...services, ...wrappers } as TestServices;
  }

  get hasInjected() {
    return this.writeCount > this.faultIndex;
  }

  get isKilled() {
    return this.kind === 'kill' && this.hasInjected;
  }

  /** Returns false when the process is dead, and throws when the write fails. */
  private beginWrite({ needsSpace = true, writePart = () => {} } = {}) {
    // A removal can be cut short by a kill, but needs no space.
    if (!needsSpace && this.kind !== 'kill') return true;
    const writeIndex = this.writeCount++;
    if (writeIndex < this.faultIndex || (this.kind === 'writeFailure' && writeIndex > this.faultIndex))
      return true;
    if (writeIndex === this.faultIndex) writePart();
    if (this.kind !== 'kill') throw new Error(`injected ${this.kind} at writeIndex=${writeIndex}`);
    this.reportKill();
    return false;
  }

  private wrapFileStore(store: FileStore): FileStore {
    return {
      ...store,
      openWriter: (path) => {
        const writer = this.beginWrite() ? store.openWriter(path) : undefined;
        return {
          writeBytes: (bytes) => {
            const writePart = () => writer?.writeBytes(bytes.subarray(0, bytes.length >> 1));
            if (this.beginWrite({ writePart })) writer?.writeBytes(bytes);
          },
          close: () => writer?.close(),
        };
      },
      copyFile: async (...paths) => (this.beginWrite() ? store.copyFile(...paths) : NEVER),
      moveFile: async (...paths) => (this.beginWrite() ? store.moveFile(...paths) : NEVER),
      importFile: async (...paths) => (this.beginWrite() ? store.importFile(...paths) : NEVER),
      deletePath: (path) => void (this.beginWrite({ needsSpace: false }) && store.deletePath(path)),
      getFreeBytes: () => (this.kind === 'fullDisk' && this.hasInjected ? 0 : store.getFreeBytes()),
    };
  }

  private wrapKeyValueStore(store: KeyValueStore): KeyValueStore {
    return {
      getAllKeys: () => store.getAllKeys(),
      multiGet: (keys) => store.multiGet(keys),
      multiSet: async (entries) => {
        for (const entry of entries) await (this.beginWrite() ? store.multiSet([entry]) : NEVER);
      },
      multiRemove: async (keys) => {
        for (const key of keys)
          await (this.beginWrite({ needsSpace: false }) ? store.multiRemove([key]) : NEVER);
      },
    };
  }
}
