import { PDFDict, type PDFRef } from 'pdf-lib/cjs';
import { createCorruptFileError } from '../errors';
import { addMissingEntries, getName } from '../objects';
import { assertObjectCount, type CrossReference, type ObjectLocation } from './CrossReference';
import type { FileSource } from './FileSource';
import { parseIndirectObjectAt, parseObjectAt, StreamRange } from './indirectObject';
import type { ParserScope } from './ObjectParser';

const WINDOW_LENGTH = 256;
const MAX_MARKER_LENGTH = 32;
const MARKER_PATTERN = /\d{1,10}\s{1,4}\d{1,5}\s{0,4}obj|trailer|startxref|%%EOF/;

export interface FileScan extends CrossReference {
  /** In file order. Their members are not in `locations`, because listing them may need decryption. */
  objectStreams: { objectNumber: number; offset: number }[];
  /** The last catalog outside an object stream. */
  catalogRef: PDFRef | undefined;
}

/**
 * Rebuilds damaged cross-reference data from the object headers. Yields after each step. A file that ends
 * among its objects is truncated and is rejected, because its output would silently lack content.
 */
export function* scanFile(source: FileSource, scope: ParserScope): Generator<void, FileScan> {
  const locations = new Map<number, ObjectLocation>();
  const objectStreams: FileScan['objectStreams'] = [];
  let trailer = scope.context.obj({});
  let catalogRef: PDFRef | undefined;
  let isTerminated = false;

  function addTrailer(newerTrailer: PDFDict): void {
    addMissingEntries(newerTrailer, trailer);
    trailer = newerTrailer;
  }

  /** Returns the offset after the object. */
  function addObject(offset: number): number {
    const parsed = parseIndirectObjectAt(source, scope, offset);
    if (!parsed) return offset + 1;
    const { object, objectNumber, generationNumber, endOffset } = parsed;
    locations.set(objectNumber, { kind: 'file', offset, generationNumber });
    assertObjectCount(locations.size);
    if (!(object instanceof PDFDict)) return endOffset;
    const type = getName(object, 'Type');
    if (type === 'Catalog') catalogRef = scope.getRef(objectNumber);
    if (!parsed.isStream) return endOffset;
    if (type === 'XRef') addTrailer(object);
    if (type === 'ObjStm') objectStreams.push({ objectNumber, offset });
    return endOffset + new StreamRange(source, object, endOffset).length;
  }

  for (let offset = 0; offset < source.length;) {
    yield;
    const marker = MARKER_PATTERN.exec(source.readText(offset, WINDOW_LENGTH + MAX_MARKER_LENGTH));
    if (!marker || marker.index >= WINDOW_LENGTH + MAX_MARKER_LENGTH / 2) {
      offset += WINDOW_LENGTH;
      continue;
    }
    offset += marker.index;
    isTerminated = !marker[0].endsWith('obj');
    offset = isTerminated ? offset + marker[0].length : addObject(offset);
    if (marker[0] === 'trailer') {
      const { object, endOffset } = parseObjectAt(source, scope, offset);
      if (object instanceof PDFDict) addTrailer(object);
      offset = endOffset;
    }
  }
  if (!isTerminated) throw createCorruptFileError(`file is truncated at length=${source.length}`);
  return { locations, trailer, objectStreams, catalogRef };
}
