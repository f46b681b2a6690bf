import { strToU8 } from 'fflate';
import type { FilePath, FileReader, FileStore } from '@/services/interfaces/FileStore';
import { JobError } from '@/services/jobs/JobError';

export type ByteSource = Pick<FileReader, 'sizeBytes' | 'readBytes'>;

export interface FileRange {
  offset: number;
  length: number;
}

/** Returns the bytes of `source` within `range`, with offsets relative to the range. */
export function sliceSource(source: ByteSource, range: FileRange): ByteSource {
  return {
    sizeBytes: range.length,
    readBytes: (offset, length) =>
      source.readBytes(range.offset + offset, Math.max(0, Math.min(length, range.length - offset))),
  };
}

export function createCorruptImageError(reason: string): JobError {
  return new JobError('corruptFile', `Invalid image: ${reason}`);
}

/** Reads exactly `length` bytes, or throws `corruptFile`. */
export function readView(source: ByteSource, offset: number, length: number): DataView {
  if (offset + length > source.sizeBytes) {
    throw createCorruptImageError(
      `offset=${offset} + length=${length} exceeds sizeBytes=${source.sizeBytes}`,
    );
  }
  const bytes = source.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads up to `length` bytes as one character each. For signatures and four-character codes. */
export function readLatin1(source: ByteSource, offset: number, length: number): string {
  return offset < source.sizeBytes ? String.fromCharCode(...source.readBytes(offset, length)) : '';
}

export function encodeLatin1(text: string): Uint8Array {
  return strToU8(text, true);
}

/** Opens the file for the duration of `readSource`. */
export async function withFileSource<Result>(
  fileStore: FileStore,
  path: FilePath,
  readSource: (source: ByteSource) => Result | Promise<Result>,
): Promise<Result> {
  const reader = fileStore.openReader(path);
  try {
    return await readSource(reader);
  } finally {
    reader.close();
  }
}
