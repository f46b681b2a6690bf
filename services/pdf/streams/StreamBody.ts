import type { FilePath, FileStore } from '@/services/interfaces/FileStore';

export const CHUNK_LENGTH = 1024 * 1024;

export interface ByteRange {
  readonly length: number;
  /** `offset` is relative to the start of the range. The result must not be modified. */
  readBytes(offset: number, length: number): Uint8Array;
}

/** The bytes of a stream, produced in chunks so that a large stream is never in memory at once. */
export interface StreamBody {
  readonly length: number;
  /** Each call starts again at the first byte. The chunks must not be modified. */
  readChunks(): Iterable<Uint8Array>;
}

function* readRangeChunks(range: ByteRange): Generator<Uint8Array> {
  for (let offset = 0; offset < range.length; offset += CHUNK_LENGTH) {
    yield range.readBytes(offset, Math.min(CHUNK_LENGTH, range.length - offset));
  }
}

export function createRangeBody(range: ByteRange): StreamBody {
  return {
    get length() {
      return range.length;
    },
    readChunks: () =>
      range.length <= CHUNK_LENGTH ? [range.readBytes(0, range.length)] : readRangeChunks(range),
  };
}

export function createBytesBody(bytes: Uint8Array): StreamBody {
  return createRangeBody({
    length: bytes.length,
    readBytes: (offset, length) => bytes.subarray(offset, offset + length),
  });
}

/** The file is open only while its chunks are being read. */
export function createFileBody(
  fileStore: FileStore,
  path: FilePath,
  startOffset = 0,
  length = (fileStore.getFileSize(path) ?? 0) - startOffset,
): StreamBody {
  return {
    length,
    *readChunks() {
      const reader = fileStore.openReader(path);
      try {
        yield* readRangeChunks({
          length,
          readBytes: (offset, chunkLength) => reader.readBytes(startOffset + offset, chunkLength),
        });
      } finally {
        reader.close();
      }
    },
  };
}

export function concatenateChunks(chunkIterable: Iterable<Uint8Array>): Uint8Array {
  const chunks = [...chunkIterable];
  if (chunks.length === 1 && chunks[0]) return chunks[0];
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function readBodyBytes(body: StreamBody): Uint8Array {
  return concatenateChunks(body.readChunks());
}
