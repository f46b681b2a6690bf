import { PDFDict, PDFNumber, type PDFObject } from 'pdf-lib/cjs';
import type { ObjectId } from '../encryption';
import { createCorruptFileError } from '../errors';
import { MAX_OBJECT_LENGTH } from '../limits';
import { getEntry, resolveObject } from '../objects';
import type { FileSource } from './FileSource';
import { ObjectParser, type ParserScope } from './ObjectParser';
import type { ByteRange } from '../streams/StreamBody';

const INITIAL_WINDOW_LENGTH = 256;
// The keyword after an object, with its line break, must be inside the window too.
const WINDOW_MARGIN = 8;
const OBJECT_HEADER_PATTERN = /^[\0\s]*(\d+)\s+(\d+)\s*obj/;
const STREAM_START_PATTERN = /^(?:[ \t]*(?:\r\n|\n|\r))?/;
const STREAM_END_PATTERN = /^[\0\s]*end(?:stream|obj)/;
const STREAM_END_SEARCH_LENGTH = 32;

export interface ParsedObject {
  object: PDFObject;
  /** The offset after the object; for a stream, that of its first data byte. */
  endOffset: number;
  isStream: boolean;
}

/** Parses the value at `offset`. Its length is unknown, so the window grows until the value fits. */
export function parseObjectAt(
  source: FileSource,
  scope: ParserScope,
  offset: number,
  initialText = '',
): ParsedObject {
  let text = initialText || source.readText(offset, INITIAL_WINDOW_LENGTH);
  for (;;) {
    const isEndOfFile = offset + text.length >= source.length;
    if (isEndOfFile || text.includes('obj') || text.includes('stream') || text.includes('xref')) {
      const parser = new ObjectParser(text, 0, scope);
      const object = parser.parseObject();
      const endIndex = parser.index;
      const isStream = parser.readToken() === 'stream' && object instanceof PDFDict;
      if (isEndOfFile && endIndex >= text.length)
        throw createCorruptFileError(`unterminated object at offset=${offset}`);
      if (isEndOfFile || parser.index + WINDOW_MARGIN <= text.length) {
        if (!isStream) return { object, endOffset: offset + endIndex, isStream };
        const lineBreak = STREAM_START_PATTERN.exec(text.slice(parser.index))?.[0] ?? '';
        return { object, endOffset: offset + parser.index + lineBreak.length, isStream };
      }
    }
    if (text.length >= MAX_OBJECT_LENGTH) {
      throw createCorruptFileError(`object at offset=${offset} exceeds ${MAX_OBJECT_LENGTH} bytes`);
    }
    text += source.readText(offset + text.length, Math.max(text.length, INITIAL_WINDOW_LENGTH));
  }
}

/** Returns undefined when there is no `N G obj` header at `offset`. */
export function parseIndirectObjectAt(
  source: FileSource,
  scope: ParserScope,
  offset: number,
): (ParsedObject & ObjectId) | undefined {
  const text = source.readText(offset, INITIAL_WINDOW_LENGTH);
  const header = OBJECT_HEADER_PATTERN.exec(text);
  if (!header) return undefined;
  const headerLength = header[0].length;
  const { object, endOffset, isStream } = parseObjectAt(
    source,
    scope,
    offset + headerLength,
    text.slice(headerLength),
  );
  return {
    object,
    endOffset,
    isStream,
    objectNumber: Number(header[1]),
    generationNumber: Number(header[2]),
  };
}

function measureStream(
  source: FileSource,
  startOffset: number,
  declaredLength: PDFObject | undefined,
): number {
  const length = declaredLength instanceof PDFNumber ? declaredLength.asNumber() : -1;
  const isPlausible = Number.isInteger(length) && length >= 0;
  if (
    isPlausible &&
    STREAM_END_PATTERN.test(source.readText(startOffset + length, STREAM_END_SEARCH_LENGTH))
  ) {
    return length;
  }
  const endOffset = source.findKeyword('endstream', startOffset);
  if (endOffset < 0) throw createCorruptFileError(`stream at offset=${startOffset} has no endstream`);
  const lineBreak = /\r\n$|[\r\n]$/.exec(source.readText(endOffset - 2, 2))?.[0] ?? '';
  return Math.max(0, endOffset - lineBreak.length - startOffset);
}

/** The stored bytes of a stream. Its /Length is checked, and corrected, when the range is first used. */
export class StreamRange implements ByteRange {
  private readonly source: FileSource;
  private readonly dict: PDFDict;
  private readonly startOffset: number;
  private readonly lengthEntry: PDFObject | undefined;
  private measuredLength: number | undefined;

  constructor(source: FileSource, dict: PDFDict, startOffset: number) {
    this.source = source;
    this.dict = dict;
    this.startOffset = startOffset;
    this.lengthEntry = getEntry(dict, 'Length');
  }

  get length(): number {
    this.measuredLength ??= measureStream(
      this.source,
      this.startOffset,
      resolveObject(this.dict.context, this.lengthEntry),
    );
    return this.measuredLength;
  }

  readBytes(offset: number, length: number): Uint8Array {
    return this.source.readBytes(this.startOffset + offset, Math.min(length, this.length - offset));
  }
}
