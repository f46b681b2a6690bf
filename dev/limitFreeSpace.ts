import type { FilePath, FileStore } from '@/services/interfaces/FileStore';

export interface LimitedFileStore extends FileStore {
  /** Sets the space that is left from now on; null removes the limit. */
  setFreeBytes(freeBytes: number | null): void;
}

/** Simulates a small disk: writes use up the space, deletions return it, and a write past it throws. */
export function limitFreeSpace(fileStore: FileStore): LimitedFileStore {
  let freeBytes: number | null = null;

  function allocateBytes(byteCount: number): void {
    if (freeBytes === null) return;
    const isSufficient = byteCount <= freeBytes;
    freeBytes = Math.max(0, freeBytes - byteCount);
    if (!isSufficient) throw new Error(`ENOSPC: no space left on device for byteCount=${byteCount}`);
  }

  function getUsedBytes(path: FilePath): number {
    return (
      fileStore.getFileSize(path) ??
      fileStore.listNames(path).reduce((sum, name) => sum + getUsedBytes(`${path}/${name}`), 0)
    );
  }

  return {
    ...fileStore,
    openWriter(path) {
      const writer = fileStore.openWriter(path);
      return {
        writeBytes(bytes) {
          allocateBytes(bytes.length);
          writer.writeBytes(bytes);
        },
        close: () => writer.close(),
      };
    },
    async copyFile(sourcePath, destinationPath) {
      allocateBytes(fileStore.getFileSize(sourcePath) ?? 0);
      await fileStore.copyFile(sourcePath, destinationPath);
    },
    async importFile(sourceUri, destinationPath) {
      // The size is known only after the copy, which then stands for the partial file of a failed import.
      await fileStore.importFile(sourceUri, destinationPath);
      allocateBytes(fileStore.getFileSize(destinationPath) ?? 0);
    },
    deletePath(path) {
      if (freeBytes !== null) freeBytes += getUsedBytes(path);
      fileStore.deletePath(path);
    },
    getFreeBytes: () => freeBytes ?? fileStore.getFreeBytes(),
    setFreeBytes(limitBytes) {
      freeBytes = limitBytes;
    },
  };
}
