import { Unzlib } from 'fflate';
import { createCorruptImageError, type ByteSource } from './byteSource';
import type { PngChunk } from './png';

const FILTER_TYPES = { none: 0, sub: 1, up: 2, average: 3, paeth: 4 };
// Deflate expands by a factor of at most 1,032, so one step yields at most about 2 MB.
const INFLATE_STEP_LENGTH = 2048;
const READ_LENGTH = 32 * INFLATE_STEP_LENGTH;

export interface RowLayout {
  rowLength: number;
  pixelLength: number;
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

function unfilterPaeth(row: Uint8Array, previousRow: Uint8Array, pixelLength: number): void {
  for (let channelIndex = 0; channelIndex < pixelLength; channelIndex += 1) {
    let left = 0;
    let upperLeft = 0;
    for (let index = channelIndex, length = row.length; index < length; index += pixelLength) {
      const upper = previousRow[index] ?? 0;
      let predictor = left;
      // Equal neighbours select `left`. The test saves the distances in the flat areas of a graphic.
      if (upper !== upperLeft) {
        const leftDistance = Math.abs(upper - upperLeft);
        const upperDistance = Math.abs(left - upperLeft);
        const upperLeftDistance = Math.abs(left + upper - 2 * upperLeft);
        if (leftDistance > upperDistance || leftDistance > upperLeftDistance) {
          predictor = upperDistance <= upperLeftDistance ? upper : upperLeft;
        }
      }
      left = ((row[index] ?? 0) + predictor) & 0xff;
      row[index] = left;
      upperLeft = upper;
    }
  }
}

function unfilterRow(
  filterType: number,
  row: Uint8Array,
  previousRow: Uint8Array,
  pixelLength: number,
): void {
  const { length } = row;
  if (filterType === FILTER_TYPES.sub) {
    for (let index = pixelLength; index < length; index += 1) {
      row[index] = (row[index] ?? 0) + (row[index - pixelLength] ?? 0);
    }
  } else if (filterType === FILTER_TYPES.up) {
    for (let index = 0; index < length; index += 1)
      row[index] = (row[index] ?? 0) + (previousRow[index] ?? 0);
  } else if (filterType === FILTER_TYPES.average) {
    for (let index = 0; index < length; index += 1) {
      const left = index < pixelLength ? 0 : (row[index - pixelLength] ?? 0);
      row[index] = (row[index] ?? 0) + ((left + (previousRow[index] ?? 0)) >> 1);
    }
  } else if (filterType === FILTER_TYPES.paeth) {
    unfilterPaeth(row, previousRow, pixelLength);
  } else if (filterType !== FILTER_TYPES.none) {
    throw createCorruptImageError(`PNG filterType=${filterType}`);
  }
}

/** Yields the samples of each row of a non-interlaced PNG. A row is valid until the next one is requested. */
export function* readPngRows(
  source: ByteSource,
  chunks: PngChunk[],
  { rowLength, pixelLength }: RowLayout,
): Generator<Uint8Array> {
  // A scanline is one filter type byte and the row.
  let scanline = new Uint8Array(1 + rowLength);
  let previousScanline = new Uint8Array(1 + rowLength);
  let filledLength = 0;
  for (const bytes of inflateImageData(source, chunks)) {
    for (let offset = 0; offset < bytes.length;) {
      const piece = bytes.subarray(offset, offset + scanline.length - filledLength);
      scanline.set(piece, filledLength);
      offset += piece.length;
      filledLength += piece.length;
      if (filledLength < scanline.length) break;
      const row = scanline.subarray(1);
      unfilterRow(scanline[0] ?? 0, row, previousScanline.subarray(1), pixelLength);
      yield row;
      [scanline, previousScanline, filledLength] = [previousScanline, scanline, 0];
    }
  }
}
