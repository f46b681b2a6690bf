import { Unzlib } from 'fflate';
import { createCorruptImageError, type ByteSource } from './byteSource';
import type { PngChunk } from './png';

const FILTER_TYPES = { none: 0, sub: 1, up: 2, average: 3, paeth: 4 };
/** All but the highest bit of each byte of a word. */
const LOW_BITS = 0x7f7f7f7f;
// Deflate expands by a factor of at most 1,032, so one step yields at most about 0.5 MB.
const INFLATE_STEP_LENGTH = 512;
const READ_LENGTH = 128 * INFLATE_STEP_LENGTH;

export interface RowLayout {
  widthPx: number;
  /** 2, 4 or 8 bytes, which covers every PNG with an alpha channel. */
  pixelLength: number;
}

/** Two views of one row. Without a JIT, a loop over words is several times faster than one over bytes. */
export interface PngRow {
  bytes: Uint8Array;
  words: Uint16Array | Int32Array;
}

function* inflateImageData(source: ByteSource, chunks: PngChunk[]): Generator<Uint8Array> {
  const outputs: Uint8Array[] = [];
  const inflater = new Unzlib((output) => outputs.push(output));
  for (const { data } of chunks.filter(({ type }) => type === 'IDAT')) {
    for (let readOffset = 0; readOffset < data.length; readOffset += READ_LENGTH) {
      const bytes = source.readBytes(
        data.offset + readOffset,
        Math.min(READ_LENGTH, data.length - readOffset),
      );
      for (let offset = 0; offset < bytes.length; offset += INFLATE_STEP_LENGTH) {
        inflater.push(bytes.subarray(offset, offset + INFLATE_STEP_LENGTH));
        yield* outputs.splice(0);
      }
    }
  }
}

function createRow({ widthPx, pixelLength }: RowLayout): PngRow {
  const bytes = new Uint8Array(widthPx * pixelLength);
  return { bytes, words: pixelLength === 2 ? new Uint16Array(bytes.buffer) : new Int32Array(bytes.buffer) };
}

/** Applies the Paeth predictor to each byte of the words. */
function predictPaeth(leftWord: number, upperWord: number, upperLeftWord: number): number {
  let predictor = 0;
  for (let shift = 0; shift < 32; shift += 8) {
    const left = (leftWord >> shift) & 0xff;
    const upper = (upperWord >> shift) & 0xff;
    const upperLeft = (upperLeftWord >> shift) & 0xff;
    const leftDistance = Math.abs(upper - upperLeft);
    const upperDistance = Math.abs(left - upperLeft);
    const upperLeftDistance = Math.abs(left + upper - 2 * upperLeft);
    if (leftDistance <= upperDistance && leftDistance <= upperLeftDistance) predictor |= left << shift;
    else predictor |= (upperDistance <= upperLeftDistance ? upper : upperLeft) << shift;
  }
  return predictor;
}

function unfilterRow(
  filterType: number,
  { words }: PngRow,
  previousRow: PngRow,
  wordsPerPixel: number,
): void {
  const { none, sub, up, average, paeth } = FILTER_TYPES;
  if (filterType === none) return;
  if (filterType > paeth) throw createCorruptImageError(`PNG filterType=${filterType}`);
  const upperWords = previousRow.words;
  for (let firstIndex = 0; firstIndex < wordsPerPixel; firstIndex += 1) {
    let left = 0;
    let upperLeft = 0;
    for (let index = firstIndex, length = words.length; index < length; index += wordsPerPixel) {
      const upper = upperWords[index] ?? 0;
      let predictor: number;
      if (filterType === up) predictor = upper;
      else if (filterType === sub) predictor = left;
      else if (filterType === average) predictor = (left & upper) + (((left ^ upper) >>> 1) & LOW_BITS);
      else if (upper === upperLeft) predictor = left;
      else predictor = left === upperLeft ? upper : predictPaeth(left, upper, upperLeft);
      const delta = words[index] ?? 0;
      // Adds byte by byte, with no carry from one byte into the next.
      left =
        delta === 0
          ? predictor
          : ((delta & LOW_BITS) + (predictor & LOW_BITS)) ^ ((delta ^ predictor) & ~LOW_BITS);
      words[index] = left;
      upperLeft = upper;
    }
  }
}

/** Yields each row of a non-interlaced PNG with the one above it. Both are reused for later rows. */
export function* readPngRows(
  source: ByteSource,
  chunks: PngChunk[],
  layout: RowLayout,
): Generator<{ row: PngRow; previousRow: PngRow }> {
  let [row, previousRow] = [createRow(layout), createRow(layout)];
  const wordsPerPixel = row.words.length / layout.widthPx;
  // Each row is preceded by its filter type, which is undefined here until that byte has been read.
  let filterType: number | undefined;
  let filledLength = 0;
  for (const bytes of inflateImageData(source, chunks)) {
    for (let offset = 0; offset < bytes.length;) {
      if (filterType === undefined) {
        filterType = bytes[offset];
        offset += 1;
        continue;
      }
      const piece = bytes.subarray(offset, offset + row.bytes.length - filledLength);
      row.bytes.set(piece, filledLength);
      offset += piece.length;
      filledLength += piece.length;
      if (filledLength < row.bytes.length) break;
      unfilterRow(filterType, row, previousRow, wordsPerPixel);
      yield { row, previousRow };
      [row, previousRow, filterType, filledLength] = [previousRow, row, undefined, 0];
    }
  }
}
