import { Zip, ZipDeflate } from 'fflate';
import type { FilePath, FileStore } from '@/services/interfaces/FileStore';
import { createCheckpoint, type Checkpoint } from '@/services/jobs/createCheckpoint';
import { assertFreeSpace } from '@/services/jobs/freeSpace';
import { JobError } from '@/services/jobs/JobError';

// The checksum is computed in JavaScript, so a chunk must fit in one time slice.
const CHUNK_LENGTH = 128 * 1024;
// fflate does not write ZIP64. The margin below 4 GiB is for the headers.
export const MAX_ZIP_CONTENT_BYTES = 4_200_000_000;
const MAX_ENTRY_COUNT = 0xffff;

export interface ZipEntry {
  /** The path inside the archive. It must be unique and already sanitized. */
  name: string;
  path: FilePath;
}

export interface ZipOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1, by bytes read. */
  onProgress?(fraction: number): void;
}

function measureEntries(fileStore: FileStore, entries: ZipEntry[]): number {
  const totalBytes = entries.reduce((sum, { path }) => {
    const sizeBytes = fileStore.getFileSize(path);
    if (sizeBytes === null) throw new JobError('missingFile', `no file at path=${path}`);
    return sum + sizeBytes;
  }, 0);
  if (totalBytes > MAX_ZIP_CONTENT_BYTES || entries.length > MAX_ENTRY_COUNT) {
    throw new JobError('fileTooLarge', `totalBytes=${totalBytes}, entryCount=${entries.length} needs ZIP64`);
  }
  return totalBytes;
}

async function appendEntry(
  fileStore: FileStore,
  zip: Zip,
  { name, path }: ZipEntry,
  checkpoint: Checkpoint,
  onChunk: (length: number) => void,
): Promise<void> {
  // Level 0 is used instead of the stored method, whose streamed form java.util.zip.ZipInputStream rejects.
  const stream = new ZipDeflate(name, { level: 0 });
  zip.add(stream);
  const reader = fileStore.openReader(path);
  try {
    for (let offset = 0, isLast = false; !isLast; offset += CHUNK_LENGTH) {
      await checkpoint.yieldIfDue();
      const chunk = reader.readBytes(offset, CHUNK_LENGTH);
      isLast = offset + CHUNK_LENGTH >= reader.sizeBytes;
      stream.push(chunk, isLast);
      onChunk(chunk.length);
    }
  } finally {
    reader.close();
  }
}

/**
 * Streams `entries` into a ZIP archive, in constant memory. Rejects with the `JobError` codes `missingFile`,
 * `fileTooLarge`, `notEnoughSpace` and, after `signal` is aborted, `interrupted`. The caller deletes `outputPath`
 * after a failure, once `classifyError` has read the free space.
 */
export async function writeZip(
  fileStore: FileStore,
  entries: ZipEntry[],
  outputPath: FilePath,
  { signal, onProgress }: ZipOptions = {},
): Promise<void> {
  const totalBytes = measureEntries(fileStore, entries);
  assertFreeSpace(fileStore, totalBytes);
  const checkpoint = createCheckpoint(signal);
  const writer = fileStore.openWriter(outputPath);
  let readBytes = 0;
  try {
    const zip = new Zip((error, bytes) => {
      if (error) throw error;
      writer.writeBytes(bytes);
    });
    for (const entry of entries) {
      await appendEntry(fileStore, zip, entry, checkpoint, (length) => {
        readBytes += length;
        onProgress?.(totalBytes === 0 ? 1 : readBytes / totalBytes);
      });
    }
    zip.end();
  } finally {
    writer.close();
  }
}
