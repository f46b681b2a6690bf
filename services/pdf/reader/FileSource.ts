import type { FileReader } from '@/services/interfaces/FileStore';
import { JobError } from '@/services/jobs/JobError';
import { createCorruptFileError } from '../errors';
import { CHUNK_LENGTH, concatenateChunks, type ByteRange } from '../streams/StreamBody';
import { decodeLatin1 } from '../strings';

const BLOCK_LENGTH = 32 * 1024;
const MAX_CACHED_BLOCK_COUNT = 128;
const READ_AHEAD_LENGTH = 1024;
const HEADER_SEARCH_LENGTH = 1024;
const DEFAULT_VERSION = 1.7;

/** Ranged reads of a PDF file through a block cache. Offset 0 is the `%PDF` header, as in the file's own offsets. */
export class FileSource implements ByteRange {
  readonly length: number;
  readonly version: number;
  private readonly headerOffset: number;
  private readonly reader: FileReader;
  private readonly blocks = new Map<number, Uint8Array>();
  /** The text that was decoded last. */
  private windowText = '';
  private windowOffset = 0;

  constructor(reader: FileReader) {
    if (reader.sizeBytes === 0) throw createCorruptFileError('sizeBytes=0');
    const header = /%PDF-(\d\.\d)?/.exec(decodeLatin1(reader.readBytes(0, HEADER_SEARCH_LENGTH)));
    if (!header) throw new JobError('unsupportedFormat', `no %PDF header in ${HEADER_SEARCH_LENGTH} bytes`);
    this.reader = reader;
    this.headerOffset = header.index;
    this.length = reader.sizeBytes - header.index;
    this.version = Number(header[1] ?? DEFAULT_VERSION);
  }

  readBytes(offset: number, requestedLength: number): Uint8Array {
    const length = Math.min(requestedLength, this.length - offset);
    if (offset < 0 || length <= 0) return new Uint8Array(0);
    if (length > BLOCK_LENGTH) return this.reader.readBytes(this.headerOffset + offset, length);
    const blockIndex = Math.floor(offset / BLOCK_LENGTH);
    const startIndex = offset - blockIndex * BLOCK_LENGTH;
    const head = this.getBlock(blockIndex).subarray(startIndex, startIndex + length);
    if (head.length === length) return head;
    return concatenateChunks([head, this.getBlock(blockIndex + 1).subarray(0, length - head.length)]);
  }

  readText(offset: number, length: number): string {
    const index = offset - this.windowOffset;
    const isInWindow = index >= 0 && index < this.windowText.length;
    if (isInWindow && index + length <= this.windowText.length)
      return this.windowText.slice(index, index + length);
    // A read that overlaps the previous one indicates a run of small objects, which one longer window serves.
    this.windowText = decodeLatin1(
      this.readBytes(offset, isInWindow ? Math.max(length, READ_AHEAD_LENGTH) : length),
    );
    this.windowOffset = offset;
    return this.windowText.slice(0, length);
  }

  /** Returns the offset of the first `keyword` at or after `startOffset`, or -1. */
  findKeyword(keyword: string, startOffset: number): number {
    const firstByte = keyword.charCodeAt(0);
    let length = BLOCK_LENGTH / 8;
    for (let offset = startOffset; offset < this.length;) {
      const bytes = this.readBytes(offset, length + keyword.length);
      for (let index = bytes.indexOf(firstByte); index >= 0; index = bytes.indexOf(firstByte, index + 1)) {
        let matchLength = 1;
        while (bytes[index + matchLength] === keyword.charCodeAt(matchLength)) matchLength++;
        if (matchLength === keyword.length) return offset + index;
      }
      offset += length;
      length = Math.min(2 * length, CHUNK_LENGTH);
    }
    return -1;
  }

  private getBlock(blockIndex: number): Uint8Array {
    let block = this.blocks.get(blockIndex);
    if (!block) {
      if (this.blocks.size === MAX_CACHED_BLOCK_COUNT) this.blocks.clear();
      block = this.reader.readBytes(this.headerOffset + blockIndex * BLOCK_LENGTH, BLOCK_LENGTH);
      this.blocks.set(blockIndex, block);
    }
    return block;
  }
}
