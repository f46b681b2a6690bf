import type { PDFDict } from 'pdf-lib/cjs';
import { createCorruptFileError } from '../errors';
import { MAX_DECODED_STREAM_LENGTH } from '../limits';
import { getNumber } from '../objects';
import { concatenateChunks } from './StreamBody';

const TIFF_PREDICTOR = 2;
const FIRST_PNG_PREDICTOR = 10;
const PNG_FILTER = { none: 0, sub: 1, up: 2, average: 3, paeth: 4 };

function predictPaeth(left: number, up: number, upLeft: number): number {
  const leftDistance = Math.abs(up - upLeft);
  const upDistance = Math.abs(left - upLeft);
  const upLeftDistance = Math.abs(left + up - 2 * upLeft);
  if (leftDistance <= upDistance && leftDistance <= upLeftDistance) return left;
  return upDistance <= upLeftDistance ? up : upLeft;
}

/** Reverses a PNG row filter in place. */
function unfilterRow(filter: number, row: Uint8Array, previousRow: Uint8Array, pixelLength: number): void {
  if (filter === PNG_FILTER.none) return;
  if (filter > PNG_FILTER.paeth) throw createCorruptFileError(`unknown PNG filter=${filter}`);
  for (let index = 0; index < row.length; index++) {
    let prediction = previousRow[index] ?? 0;
    if (filter !== PNG_FILTER.up) {
      const hasLeft = index >= pixelLength;
      const left = hasLeft ? (row[index - pixelLength] ?? 0) : 0;
      if (filter === PNG_FILTER.sub) prediction = left;
      else if (filter === PNG_FILTER.average) prediction = (left + prediction) >> 1;
      else prediction = predictPaeth(left, prediction, hasLeft ? (previousRow[index - pixelLength] ?? 0) : 0);
    }
    row[index] = (row[index] ?? 0) + prediction;
  }
}

/** Reverses the predictor that `parameters` (a /DecodeParms dictionary) names. Yields whole rows. */
export function* reversePredictor(
  chunks: Iterable<Uint8Array>,
  parameters: PDFDict | undefined,
): Generator<Uint8Array> {
  const predictor = getNumber(parameters, 'Predictor') ?? 1;
  if (predictor < TIFF_PREDICTOR) return yield* chunks;
  const bitsPerComponent = getNumber(parameters, 'BitsPerComponent') ?? 8;
  const bitsPerPixel = (getNumber(parameters, 'Colors') ?? 1) * bitsPerComponent;
  const pixelLength = Math.ceil(bitsPerPixel / 8);
  const rowLength = Math.ceil(((getNumber(parameters, 'Columns') ?? 1) * bitsPerPixel) / 8);
  const isPng = predictor >= FIRST_PNG_PREDICTOR;
  if (rowLength < 1 || rowLength > MAX_DECODED_STREAM_LENGTH || (!isPng && bitsPerComponent !== 8)) {
    throw createCorruptFileError(`unsupported predictor=${predictor} with rowLength=${rowLength}`);
  }

  const storedRowLength = isPng ? rowLength + 1 : rowLength;
  let previousRow: Uint8Array = new Uint8Array(rowLength);
  let remainder: Uint8Array = new Uint8Array(0);
  for (const chunk of chunks) {
    const input = concatenateChunks([remainder, chunk]);
    const rowCount = Math.floor(input.length / storedRowLength);
    const output = new Uint8Array(rowCount * rowLength);
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const endOffset = (rowIndex + 1) * storedRowLength;
      const row = input.subarray(endOffset - rowLength, endOffset);
      // The TIFF predictor on 8-bit components equals the PNG Sub filter.
      const filter = isPng ? (input[endOffset - storedRowLength] ?? 0) : PNG_FILTER.sub;
      unfilterRow(filter, row, previousRow, pixelLength);
      output.set(row, rowIndex * rowLength);
      previousRow = row;
    }
    remainder = input.subarray(rowCount * storedRowLength);
    yield output;
  }
}
