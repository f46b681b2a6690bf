import { Inflate, strFromU8 } from 'fflate';
import type { FileReader, FileWriter } from '@/services/interfaces/FileStore';
import { JobError } from '@/services/jobs/JobError';
import { DEFLATE_BLOCK_LENGTH } from './writeZip';

// fflate's streaming reader finds the end of an entry by searching its data for a signature, which a stored
// PDF can contain. So entries are located through the central directory here.
const END_RECORD = { signature: 0x06054b50, length: 22, maxCommentLength: 0xffff };
const DIRECTORY_RECORD = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER_LENGTH = 30;
const MAX_DIRECTORY_LENGTH = 16 * 1024 * 1024;
const STORED_METHOD = 0;
// Reading whole blocks of our own archives saves the inflater a copy. Any chunk inflates to at most 68 MB.
const CHUNK_LENGTH = DEFLATE_BLOCK_LENGTH;

export interface ZipDirectoryEntry {
  name: string;
  sizeBytes: number;
  compressedSizeBytes: number;
  method: number;
  headerOffset: number;
}

function readView(reader: FileReader, offset: number, length: number): DataView {
  const bytes = reader.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readDirectoryView(reader: FileReader): DataView {
  const tailLength = Math.min(reader.sizeBytes, END_RECORD.length + END_RECORD.maxCommentLength);
  const tail = readView(reader, reader.sizeBytes - tailLength, tailLength);
  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) !== END_RECORD.signature) continue;
    const length = tail.getUint32(offset + 12, true);
    if (length <= MAX_DIRECTORY_LENGTH) return readView(reader, tail.getUint32(offset + 16, true), length);
  }
  throw new JobError('corruptFile', 'the archive has no end of central directory record');
}

/** Lists the entries of an archive without ZIP64. Throws a `JobError` or `RangeError` for a damaged one. */
export function readZipDirectory(reader: FileReader): ZipDirectoryEntry[] {
  const view = readDirectoryView(reader);
  const entries: ZipDirectoryEntry[] = [];
  for (let offset = 0; offset < view.byteLength;) {
    if (view.getUint32(offset, true) !== DIRECTORY_RECORD.signature) {
      throw new JobError('corruptFile', `no central directory record at offset=${offset}`);
    }
    const nameLength = view.getUint16(offset + 28, true);
    const nameOffset = offset + DIRECTORY_RECORD.length;
    entries.push({
      name: strFromU8(new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameLength)),
      method: view.getUint16(offset + 10, true),
      compressedSizeBytes: view.getUint32(offset + 20, true),
      sizeBytes: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = nameOffset + nameLength + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

/**
 * Streams an entry into `writer`, and rejects as soon as it exceeds its declared size. `onChunk` receives the
 * number of bytes written since its last call. The caller verifies the content.
 */
export async function extractZipEntry(
  reader: FileReader,
  entry: ZipDirectoryEntry,
  writer: Pick<FileWriter, 'writeBytes'>,
  onChunk: (length: number) => Promise<void>,
): Promise<void> {
  const header = readView(reader, entry.headerOffset, LOCAL_HEADER_LENGTH);
  const startOffset =
    entry.headerOffset + LOCAL_HEADER_LENGTH + header.getUint16(26, true) + header.getUint16(28, true);
  const endOffset = Math.min(startOffset + entry.compressedSizeBytes, reader.sizeBytes);
  let writtenLength = 0;

  function writeChunk(bytes: Uint8Array): void {
    writtenLength += bytes.length;
    if (writtenLength > entry.sizeBytes) {
      throw new JobError('corruptFile', `entry name=${entry.name} exceeds sizeBytes=${entry.sizeBytes}`);
    }
    writer.writeBytes(bytes);
  }

  const inflate = new Inflate(writeChunk);
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_LENGTH) {
    const previousLength = writtenLength;
    const chunk = reader.readBytes(offset, Math.min(CHUNK_LENGTH, endOffset - offset));
    if (entry.method === STORED_METHOD) writeChunk(chunk);
    else inflate.push(chunk, offset + CHUNK_LENGTH >= endOffset);
    await onChunk(writtenLength - previousLength);
  }
}
