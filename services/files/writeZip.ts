import { Zip, type ZipInputFile } from 'fflate';
import type { FilePath, FileStore } from '@/services/interfaces/FileStore';
import { createCheckpoint, type Checkpoint } from '@/services/jobs/createCheckpoint';
import { assertFreeSpace } from '@/services/jobs/freeSpace';
import { JobError } from '@/services/jobs/JobError';
import { updateCrc32 } from '@/utils/updateCrc32';

// The largest multiple of 4 that a deflate block holds uncompressed.
const CHUNK_LENGTH = 0xfffc;
const BLOCK_HEADER_LENGTH = 5;
export const DEFLATE_BLOCK_LENGTH = BLOCK_HEADER_LENGTH + CHUNK_LENGTH;
const DEFLATE_METHOD = 8;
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

/** Wraps `chunk` in an uncompressed deflate block. fflate's level 0 does the same one byte at a time. */
function createDeflateBlock(chunk: Uint8Array, isLast: boolean): Uint8Array<ArrayBuffer> {
  const block = new Uint8Array(BLOCK_HEADER_LENGTH + chunk.length);
  const view = new DataView(block.buffer);
  view.setUint8(0, Number(isLast));
  view.setUint16(1, chunk.length, true);
  view.setUint16(3, ~chunk.length, true);
  block.set(chunk, BLOCK_HEADER_LENGTH);
  return block;
}

async function appendEntry(
  fileStore: FileStore,
  zip: Zip,
  { name, path }: ZipEntry,
  checkpoint: Checkpoint,
  onChunk: (length: number) => void,
): Promise<void> {
  // PDFs and images do not shrink, but java.util.zip.ZipInputStream rejects a streamed entry that is not deflated.
  const file: ZipInputFile = { filename: name, compression: DEFLATE_METHOD, size: 0, crc: 0 };
  zip.add(file);
  const reader = fileStore.openReader(path);
  try {
    for (let offset = 0, isLast = false; !isLast; offset += CHUNK_LENGTH) {
      await checkpoint.yieldIfDue();
      const chunk = reader.readBytes(offset, CHUNK_LENGTH);
      isLast = offset + CHUNK_LENGTH >= reader.sizeBytes;
      file.size += chunk.length;
      file.crc = updateCrc32(chunk, file.crc);
      file.ondata?.(null, createDeflateBlock(chunk, isLast), isLast);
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
