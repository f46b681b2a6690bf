import { PDFDict, PDFStream, type PDFContext, type PDFObject, type PDFRef } from 'pdf-lib/cjs';
import type { Decryptor } from '../encryption';
import { createCorruptFileError } from '../errors';
import { MAX_REFERENCE_DEPTH } from '../limits';
import { ObjectStore, type ObjectSource } from '../ObjectStore';
import type { ObjectLocation } from './CrossReference';
import { decryptStrings } from './decryptStrings';
import type { FileSource } from './FileSource';
import { parseIndirectObjectAt, StreamRange } from './indirectObject';
import { ObjectParser, type ParserScope } from './ObjectParser';
import { ObjectStream } from './ObjectStream';
import { scanFile } from './scanFile';
import { decodeStream } from '../streams/decodeStream';
import { LazyStream } from '../streams/LazyStream';
import { createRangeBody } from '../streams/StreamBody';

const MAX_CACHED_TEXT_LENGTH = 24 * 1024 * 1024;

/** Reads single objects of one file into a store. */
export class PdfFile implements ObjectSource, ParserScope {
  readonly source: FileSource;
  readonly context: PDFContext;
  locations = new Map<number, ObjectLocation>();
  decryptor: Decryptor | undefined;
  /** Defined once an offset in `locations` has proved wrong. */
  scannedLocations: Map<number, ObjectLocation> | undefined;
  private readonly store: ObjectStore;
  private readonly refs = new Map<number, PDFRef>();
  private readonly objectStreams = new Map<number, ObjectStream>();
  private cachedTextLength = 0;
  private readDepth = 0;

  constructor(source: FileSource, store: ObjectStore) {
    this.source = source;
    this.store = store;
    this.context = store.context;
  }

  getRef(objectNumber: number): PDFRef {
    let ref = this.refs.get(objectNumber);
    if (!ref) this.refs.set(objectNumber, (ref = this.store.createRef(this, objectNumber)));
    return ref;
  }

  /** Returns undefined when `ref` is not an object of this file. */
  getObjectNumber(ref: PDFRef): number | undefined {
    return this.store.getSourceObjectNumber(ref, this);
  }

  parseItems(arrayText: string): PDFObject[] {
    return new ObjectParser(arrayText, 1, this).parseItems();
  }

  readObject(objectNumber: number): PDFObject | undefined {
    const location = this.locations.get(objectNumber);
    if (!location || location.kind === 'free') return undefined;
    // Reading one object can need another, such as the /Length of its object stream.
    if (this.readDepth === MAX_REFERENCE_DEPTH) {
      throw createCorruptFileError(`objectNumber=${objectNumber} depends on itself`);
    }
    this.readDepth += 1;
    try {
      if (location.kind === 'objectStream') {
        return this.getObjectStream(location.streamNumber)?.parseObject(objectNumber, this);
      }
      return this.readObjectAt(objectNumber, location) ?? this.readMisplacedObject(objectNumber);
    } finally {
      this.readDepth -= 1;
    }
  }

  getObjectStream(streamNumber: number): ObjectStream | undefined {
    const objectStream = this.objectStreams.get(streamNumber);
    if (objectStream) return objectStream;
    const stream = this.readObject(streamNumber);
    return stream instanceof PDFStream
      ? this.addObjectStream(streamNumber, new ObjectStream(stream, decodeStream(stream)))
      : undefined;
  }

  addObjectStream(streamNumber: number, objectStream: ObjectStream): ObjectStream {
    if (this.cachedTextLength > MAX_CACHED_TEXT_LENGTH) {
      this.objectStreams.clear();
      this.cachedTextLength = 0;
    }
    this.objectStreams.set(streamNumber, objectStream);
    this.cachedTextLength += objectStream.text.length;
    return objectStream;
  }

  /** Returns undefined when `location` does not hold the object. */
  readObjectAt(objectNumber: number, location: ObjectLocation | undefined): PDFObject | undefined {
    if (location?.kind !== 'file') return undefined;
    const parsed = parseIndirectObjectAt(this.source, this, location.offset);
    if (parsed?.objectNumber !== objectNumber) return undefined;
    const { decryptor } = this;
    const object = decryptor ? decryptStrings(parsed.object, decryptor, parsed) : parsed.object;
    if (!parsed.isStream || !(object instanceof PDFDict)) return object;
    const range = new StreamRange(this.source, object, parsed.endOffset);
    return new LazyStream(object, decryptor?.decryptStream(object, range, parsed) ?? createRangeBody(range));
  }

  private readMisplacedObject(objectNumber: number): PDFObject | undefined {
    if (!this.scannedLocations) {
      // A lookup is synchronous, so this scan cannot yield. Its own store keeps it from loading objects.
      const scan = scanFile(this.source, new PdfFile(this.source, new ObjectStore()));
      let step = scan.next();
      while (!step.done) step = scan.next();
      this.scannedLocations = step.value.locations;
    }
    return this.readObjectAt(objectNumber, this.scannedLocations.get(objectNumber));
  }
}
