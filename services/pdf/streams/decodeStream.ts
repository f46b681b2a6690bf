import { Inflate, inflateSync } from 'fflate';
import { decodePDFRawStream, PDFName, PDFRawStream, type PDFDict, type PDFStream } from 'pdf-lib/cjs';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { JobError } from '@/services/jobs/JobError';
import { createCorruptFileError } from '../errors';
import { MAX_DECODED_STREAM_LENGTH, MAX_FILTER_COUNT } from '../limits';
import { getOneOrMany, resolveDict, resolveObject } from '../objects';
import { getStreamBody } from './LazyStream';
import { reversePredictor } from './predictor';
import { concatenateChunks, readBodyBytes, type StreamBody } from './StreamBody';

const ZLIB_HEADER_LENGTH = 2;
// Deflate expands by up to 1,032 times, so small inputs bound the time and memory of one step.
const INFLATE_INPUT_LENGTH = 4096;
const SCRATCH_LENGTH = 64 * 1024;
const OUTPUT_CHUNK_LENGTH = 32 * 1024;
const GENERAL_FILTERS = ['FlateDecode', 'LZWDecode', 'ASCII85Decode', 'ASCIIHexDecode', 'RunLengthDecode'];
const FILTERS_BY_ABBREVIATION = new Map([
  ['Fl', 'FlateDecode'],
  ['LZW', 'LZWDecode'],
  ['A85', 'ASCII85Decode'],
  ['AHx', 'ASCIIHexDecode'],
  ['RL', 'RunLengthDecode'],
  ['CCF', 'CCITTFaxDecode'],
  ['DCT', 'DCTDecode'],
]);

const scratchBytes = new Uint8Array(SCRATCH_LENGTH);

export function getFilterNames(dict: PDFDict): string[] {
  return getOneOrMany(dict, 'Filter').flatMap((item) => {
    const filter = resolveObject(dict.context, item);
    if (!(filter instanceof PDFName)) return [];
    const name = filter.asString().slice(1);
    return FILTERS_BY_ABBREVIATION.get(name) ?? name;
  });
}

function runDecoder<Result>(filterName: string, decode: () => Result): Result {
  try {
    return decode();
  } catch (error) {
    throw createCorruptFileError(`invalid data for filter=${filterName}: ${error}`);
  }
}

/** Like viewers, accepts data that ends early or has a wrong checksum. */
function* inflateChunks(chunks: Iterable<Uint8Array>): Generator<Uint8Array> {
  const outputs: Uint8Array[] = [];
  const inflate = new Inflate((output) => outputs.push(output));
  let offset = ZLIB_HEADER_LENGTH;
  for (const chunk of chunks) {
    while (offset < chunk.length) {
      const input = chunk.subarray(offset, offset + INFLATE_INPUT_LENGTH);
      runDecoder('FlateDecode', () => inflate.push(input));
      offset += input.length;
      yield* outputs.splice(0);
    }
    offset -= chunk.length;
  }
}

/** Spares a small, intact stream the 200 KB that `Inflate` allocates. Returns undefined for any other. */
function inflateSmallBody(body: StreamBody): Uint8Array[] | undefined {
  if (body.length > INFLATE_INPUT_LENGTH) return undefined;
  const input = readBodyBytes(body).subarray(ZLIB_HEADER_LENGTH);
  try {
    const output = inflateSync(input, { out: scratchBytes });
    return output.length < SCRATCH_LENGTH ? [output.slice()] : undefined;
  } catch {
    return undefined;
  }
}

function* decodeWithPdfLib(
  chunks: Iterable<Uint8Array>,
  filterName: string,
  dict: PDFDict,
): Generator<Uint8Array> {
  const decoder = decodePDFRawStream(PDFRawStream.of(dict, concatenateChunks(chunks)));
  for (;;) {
    const output = runDecoder(filterName, () => decoder.getBytes(OUTPUT_CHUNK_LENGTH));
    if (output.length === 0) return;
    yield new Uint8Array(output);
  }
}

function* limitLength(chunks: Iterable<Uint8Array>, maxLength: number): Generator<Uint8Array> {
  let length = 0;
  for (const chunk of chunks) {
    length += chunk.length;
    if (length > maxLength)
      throw new JobError('fileTooLarge', `decoded stream exceeds maxLength=${maxLength}`);
    for (let offset = 0; offset < chunk.length; offset += OUTPUT_CHUNK_LENGTH) {
      yield chunk.subarray(offset, offset + OUTPUT_CHUNK_LENGTH);
    }
  }
}

/** Reverses the filters and predictors of `stream` up to its first image filter, such as DCTDecode. */
export function decodeStreamChunks(
  stream: PDFStream,
  maxLength = MAX_DECODED_STREAM_LENGTH,
): Iterable<Uint8Array> {
  const { context } = stream.dict;
  const filterNames = getFilterNames(stream.dict);
  if (filterNames.length > MAX_FILTER_COUNT) {
    throw createCorruptFileError(`filterCount=${filterNames.length} exceeds ${MAX_FILTER_COUNT}`);
  }
  const parameterItems = getOneOrMany(stream.dict, 'DecodeParms');
  const body = getStreamBody(stream);
  let chunks = body.readChunks();
  if (filterNames.length === 0) return limitLength(chunks, maxLength);
  for (const [index, filterName] of filterNames.entries()) {
    if (filterName === 'Crypt') continue;
    if (!GENERAL_FILTERS.includes(filterName)) break;
    const parameters = resolveDict(context, parameterItems[index]);
    if (filterName === 'FlateDecode') {
      chunks = (index === 0 ? inflateSmallBody(body) : undefined) ?? inflateChunks(chunks);
    } else {
      chunks = decodeWithPdfLib(
        chunks,
        filterName,
        context.obj({ Filter: filterName, DecodeParms: parameters }),
      );
    }
    // A PNG predictor adds at most one byte per byte of output.
    if (parameters) chunks = reversePredictor(limitLength(chunks, 2 * maxLength), parameters);
    chunks = limitLength(chunks, maxLength);
  }
  return chunks;
}

/** `decodeStream` for a stream that may be too large to decode between two checkpoints. */
export async function decodeStreamInSteps(stream: PDFStream, checkpoint: Checkpoint): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  for (const chunk of decodeStreamChunks(stream)) {
    chunks.push(chunk);
    await checkpoint.yieldIfDue();
  }
  return concatenateChunks(chunks);
}

export function decodeStream(stream: PDFStream, maxLength = MAX_DECODED_STREAM_LENGTH): Uint8Array {
  return concatenateChunks(decodeStreamChunks(stream, maxLength));
}
