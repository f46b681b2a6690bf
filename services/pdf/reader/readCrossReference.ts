import { PDFDict, PDFNumber } from 'pdf-lib/cjs';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { createCorruptFileError } from '../errors';
import { addMissingEntries, getItems, getName, getNumber } from '../objects';
import { assertObjectCount, type CrossReference, type ObjectLocation } from './CrossReference';
import type { FileSource } from './FileSource';
import { parseIndirectObjectAt, parseObjectAt, StreamRange } from './indirectObject';
import type { ParserScope } from './ObjectParser';
import { decodeStreamInSteps } from '../streams/decodeStream';
import { LazyStream } from '../streams/LazyStream';
import { createRangeBody } from '../streams/StreamBody';

const TAIL_LENGTH = 1024;
const TABLE_WINDOW_LENGTH = 16 * 1024;
const MAX_LINE_LENGTH = 256;
const MAX_FIELD_WIDTH = 8;
const ROWS_PER_CHECKPOINT = 1024;
/** An entry, a subsection header or the trailer keyword. */
const TABLE_LINE_PATTERN = /\s*(?:(\d+) +(\d+)(?: +([nf]))?|trailer)/y;
const FREE_LOCATION: ObjectLocation = { kind: 'free' };

interface SectionReader {
  source: FileSource;
  scope: ParserScope;
  checkpoint: Checkpoint;
  addLocation(objectNumber: number, location: ObjectLocation): void;
}

/** Some writers mark an unused object as in use at offset 0. */
function createFileLocation(offset: number, generationNumber: number): ObjectLocation {
  return offset > 0 ? { kind: 'file', offset, generationNumber } : FREE_LOCATION;
}

async function readTable(
  { source, scope, checkpoint, addLocation }: SectionReader,
  startOffset: number,
): Promise<PDFDict> {
  let objectNumber = 0;
  let isFirstEntry = true;
  for (let offset = startOffset; offset < source.length;) {
    await checkpoint.yieldIfDue();
    const text = source.readText(offset, TABLE_WINDOW_LENGTH + MAX_LINE_LENGTH);
    TABLE_LINE_PATTERN.lastIndex = 0;
    while (TABLE_LINE_PATTERN.lastIndex < TABLE_WINDOW_LENGTH) {
      const line = TABLE_LINE_PATTERN.exec(text);
      if (!line) throw createCorruptFileError(`invalid cross-reference table at offset=${startOffset}`);
      // Some scanners number the table from 1 although it starts with the entry of object 0.
      if (objectNumber === 1 && line[2] === '65535' && line[3] === 'f' && isFirstEntry) objectNumber = 0;
      if (line[3]) isFirstEntry = false;
      if (line[3] === 'n') addLocation(objectNumber++, createFileLocation(Number(line[1]), Number(line[2])));
      else if (line[3] === 'f') addLocation(objectNumber++, FREE_LOCATION);
      else if (line[1]) objectNumber = Number(line[1]);
      else {
        const { object } = parseObjectAt(source, scope, offset + TABLE_LINE_PATTERN.lastIndex);
        if (object instanceof PDFDict) return object;
        throw createCorruptFileError(`invalid trailer after offset=${startOffset}`);
      }
    }
    offset += TABLE_LINE_PATTERN.lastIndex;
  }
  throw createCorruptFileError(`no trailer after offset=${startOffset}`);
}

function getIntegers(dict: PDFDict, key: string): number[] {
  return getItems(dict, key).map((item) => (item instanceof PDFNumber ? Math.trunc(item.asNumber()) : -1));
}

async function readStream(
  { source, scope, checkpoint, addLocation }: SectionReader,
  offset: number,
): Promise<PDFDict> {
  const parsed = parseIndirectObjectAt(source, scope, offset);
  const dict = parsed?.object;
  if (!parsed?.isStream || !(dict instanceof PDFDict) || getName(dict, 'Type') !== 'XRef') {
    throw createCorruptFileError(`no cross-reference section at offset=${offset}`);
  }
  const [typeWidth = -1, firstWidth = -1, secondWidth = -1] = getIntegers(dict, 'W');
  if ([typeWidth, firstWidth - 1, secondWidth].some((width) => width < 0 || width > MAX_FIELD_WIDTH)) {
    throw createCorruptFileError(`invalid /W in the cross-reference stream at offset=${offset}`);
  }
  const stream = new LazyStream(dict, createRangeBody(new StreamRange(source, dict, parsed.endOffset)));
  const bytes = await decodeStreamInSteps(stream, checkpoint);
  let index = 0;
  function readField(width: number): number {
    let value = 0;
    for (const endIndex = index + width; index < endIndex; index++) value = value * 256 + (bytes[index] ?? 0);
    return value;
  }

  const subsections = getIntegers(dict, 'Index');
  if (subsections.length === 0) subsections.push(0, getNumber(dict, 'Size') ?? 0);
  for (let pairIndex = 0; pairIndex < subsections.length; pairIndex += 2) {
    const [firstNumber = 0, rowCount = 0] = subsections.slice(pairIndex, pairIndex + 2);
    for (let rowIndex = 0; rowIndex < rowCount && index < bytes.length; rowIndex++) {
      if (rowIndex % ROWS_PER_CHECKPOINT === 0) await checkpoint.yieldIfDue();
      const type = typeWidth === 0 ? 1 : readField(typeWidth);
      const firstField = readField(firstWidth);
      const secondField = readField(secondWidth);
      let location = FREE_LOCATION;
      if (type === 1) location = createFileLocation(firstField, secondField);
      if (type === 2) location = { kind: 'objectStream', streamNumber: firstField };
      addLocation(firstNumber + rowIndex, location);
    }
  }
  return dict;
}

function findLastSectionOffset(source: FileSource): number {
  const tail = source.readText(Math.max(0, source.length - TAIL_LENGTH), TAIL_LENGTH);
  // An object after the last startxref belongs to an update that was cut off.
  const match = /^startxref\s*(\d+)(?![^]*obj)/.exec(tail.slice(Math.max(0, tail.lastIndexOf('startxref'))));
  if (!match) throw createCorruptFileError(`no startxref in the last ${TAIL_LENGTH} bytes`);
  return Number(match[1]);
}

/** Reads the chain of cross-reference tables and streams, newest first. */
export async function readCrossReference(
  source: FileSource,
  scope: ParserScope,
  checkpoint: Checkpoint,
): Promise<CrossReference> {
  const locations = new Map<number, ObjectLocation>();
  const trailer = scope.context.obj({});
  const visitedOffsets = new Set<number>();
  const lastOffset = findLastSectionOffset(source);
  let isStream = false;
  let size = 0;

  function createReader(replaceableLocation?: ObjectLocation): SectionReader {
    function addLocation(objectNumber: number, location: ObjectLocation): void {
      const newerLocation = locations.get(objectNumber);
      if (!newerLocation || newerLocation === replaceableLocation) locations.set(objectNumber, location);
      if (objectNumber >= size) size = objectNumber + 1;
      assertObjectCount(locations.size);
    }
    return { source, scope, checkpoint, addLocation };
  }

  let offset: number | undefined = lastOffset;
  do {
    if (visitedOffsets.has(offset)) throw createCorruptFileError(`/Prev cycle at offset=${offset}`);
    visitedOffsets.add(offset);
    const keyword: string | undefined = /^\s*xref/.exec(source.readText(offset, MAX_LINE_LENGTH))?.[0];
    if (offset === lastOffset) isStream = !keyword;
    const sectionTrailer: PDFDict = keyword
      ? await readTable(createReader(), offset + keyword.length)
      : await readStream(createReader(), offset);
    // The table of a hybrid file lists its compressed objects as free.
    const hybridOffset = getNumber(sectionTrailer, 'XRefStm');
    if (hybridOffset) await readStream(createReader(FREE_LOCATION), hybridOffset);
    addMissingEntries(trailer, sectionTrailer);
    offset = getNumber(sectionTrailer, 'Prev');
  } while (offset);
  size = Math.max(size, getNumber(trailer, 'Size') ?? 0);
  return { locations, trailer, lastSection: { offset: lastOffset, isStream, size } };
}
