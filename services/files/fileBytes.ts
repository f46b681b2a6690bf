import type { FilePath, FileStore } from '@/services/interfaces/FileStore';

/** Reads at most `maxLength` bytes from the start of the file. Not for files of unbounded size. */
export function readFileBytes(fileStore: FileStore, path: FilePath, maxLength = Infinity): Uint8Array {
  const reader = fileStore.openReader(path);
  try {
    return reader.readBytes(0, Math.min(reader.sizeBytes, maxLength));
  } finally {
    reader.close();
  }
}

export function writeFileBytes(fileStore: FileStore, path: FilePath, bytes: Uint8Array): void {
  const writer = fileStore.openWriter(path);
  try {
    writer.writeBytes(bytes);
  } finally {
    writer.close();
  }
}
