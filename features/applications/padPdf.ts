import { strFromU8, strToU8 } from 'fflate';
import { writeParts } from '@/services/image/fileParts';
import type { ImageJob } from '@/services/image/ImageJob';
import type { FilePath, FileStore } from '@/services/interfaces/FileStore';

/** Readers look for `startxref` within this many bytes of the end. */
const TAIL_LENGTH = 1024;
const SPACE = 0x20;

function readTail(fileStore: FileStore, path: FilePath): string {
  const reader = fileStore.openReader(path);
  try {
    return strFromU8(reader.readBytes(Math.max(0, reader.sizeBytes - TAIL_LENGTH), TAIL_LENGTH), true);
  } finally {
    reader.close();
  }
}

/**
 * Appends white space and a repeated `startxref` until the file has `minSizeBytes`; the pages do not change.
 * Resolves to `path` when the file is large enough, and to undefined when it has no `startxref` to repeat.
 */
export async function padPdf(
  job: ImageJob,
  path: FilePath,
  minSizeBytes: number,
): Promise<FilePath | undefined> {
  const { fileStore } = job.services;
  const sizeBytes = fileStore.getFileSize(path) ?? 0;
  if (sizeBytes >= minSizeBytes) return path;
  const crossReferenceOffset = /[^]*startxref\s*(\d+)/.exec(readTail(fileStore, path))?.[1];
  if (crossReferenceOffset === undefined) return undefined;
  const trailer = strToU8(`\nstartxref\n${Number(crossReferenceOffset)}\n%%EOF\n`);
  const spaces = new Uint8Array(Math.max(0, minSizeBytes - sizeBytes - trailer.length)).fill(SPACE);
  return (await writeParts(job, path, [{ offset: 0, length: sizeBytes }, spaces, trailer], 'pdf')).path;
}
