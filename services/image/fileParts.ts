import type { FilePath, FileStore } from '@/services/interfaces/FileStore';
import { CHUNK_LENGTH, type StreamBody } from '@/services/pdf/streams/StreamBody';
import type { FileRange } from './formats/byteSource';
import type { ImageJob } from './ImageJob';

/** A piece of a new file: new bytes, or a range of an existing file. */
export type FilePart = Uint8Array | FileRange;

export function getPartsLength(parts: FilePart[]): number {
  return parts.reduce((total, part) => total + part.length, 0);
}

/** The ranges in `parts` refer to the file at `path`, which is open only while the chunks are read. */
export function createPartsBody(fileStore: FileStore, path: FilePath, parts: FilePart[]): StreamBody {
  return {
    length: getPartsLength(parts),
    *readChunks() {
      const reader = fileStore.openReader(path);
      try {
        for (const part of parts) {
          if (!('offset' in part)) {
            yield part;
            continue;
          }
          for (let offset = 0; offset < part.length; offset += CHUNK_LENGTH) {
            yield reader.readBytes(part.offset + offset, Math.min(CHUNK_LENGTH, part.length - offset));
          }
        }
      } finally {
        reader.close();
      }
    },
  };
}

/** Writes `parts` of the file at `sourcePath` to a temporary file. */
export async function writeParts(
  { services: { fileStore }, checkpoint, createTemporaryPath }: ImageJob,
  sourcePath: FilePath,
  parts: FilePart[],
  extension: string,
): Promise<{ path: FilePath; sizeBytes: number }> {
  const path = createTemporaryPath(extension);
  const body = createPartsBody(fileStore, sourcePath, parts);
  const writer = fileStore.openWriter(path);
  try {
    for (const chunk of body.readChunks()) {
      writer.writeBytes(chunk);
      await checkpoint.yieldIfDue();
    }
  } finally {
    writer.close();
  }
  return { path, sizeBytes: body.length };
}
