import type { PDFRef } from 'pdf-lib/cjs';
import type { BaseFile } from '../PdfDocument';
import type { ObjectQueue } from './ObjectQueue';
import { NAME_PATTERN_SOURCE, REF_PATTERN_SOURCE, STRING_PATTERN_SOURCE } from '../reader/ObjectParser';
import type { ObjectStream } from '../reader/ObjectStream';

// A comment, or a string with escapes or nested parentheses, makes the rest of the text one token.
const OPAQUE_PATTERN_SOURCE = `${STRING_PATTERN_SOURCE}|[(%][^]*`;
const REF_PATTERN = new RegExp(`${REF_PATTERN_SOURCE}|${OPAQUE_PATTERN_SOURCE}`, 'g');
const PLAIN_STRING_PATTERN = new RegExp(`^${STRING_PATTERN_SOURCE}$`);
const TOKEN_PATTERN = new RegExp(
  String.raw`${NAME_PATTERN_SOURCE}|[-+.\w]+|${OPAQUE_PATTERN_SOURCE}|\S`,
  'g',
);

function normalizeSpacing(text: string): string | undefined {
  return text.trim().match(TOKEN_PATTERN)?.join(' ');
}

/** An object that the base file stores in an object stream. */
export interface Member {
  ref: PDFRef;
  streamNumber: number;
  objectStream: ObjectStream;
  storedText: string;
}

/**
 * Finds the object streams of the base file that can be copied, which saves deflating them again. That requires
 * every member to be reachable and unchanged, so that nothing removed or replaced reaches the output.
 */
export class ObjectStreamCopier {
  private readonly file: BaseFile['file'];
  private readonly queue: ObjectQueue;
  /** By stream number, the unchanged members that wait for the others of their stream. */
  private readonly deferredRefs = new Map<number, PDFRef[]>();
  private readonly changedStreamNumbers = new Set<number>();

  constructor({ file }: BaseFile, queue: ObjectQueue) {
    this.file = file;
    this.queue = queue;
  }

  /** Returns undefined when `ref` is not in an object stream that may still be copied. */
  findMember(ref: PDFRef): Member | undefined {
    const objectNumber = this.queue.getNumber(ref);
    const location = this.file.locations.get(objectNumber);
    if (location?.kind !== 'objectStream') return undefined;
    const { streamNumber } = location;
    if (this.changedStreamNumbers.has(streamNumber)) return undefined;
    const objectStream = this.file.getObjectStream(streamNumber);
    const storedText = objectStream?.getMemberText(objectNumber);
    return objectStream && storedText ? { ref, streamNumber, objectStream, storedText } : undefined;
  }

  /** Queues the objects that the member refers to without parsing it. True when all keep their numbers. */
  queueStoredRefs({ storedText }: Member): boolean {
    return (storedText.match(REF_PATTERN) ?? []).every((token) =>
      token[0] === '(' || token[0] === '%'
        ? PLAIN_STRING_PATTERN.test(token)
        : this.queue.formatRef(this.file.getRef(parseInt(token, 10))) === token,
    );
  }

  /** Returns false, and excludes the member's stream from copying, when `outputText` is not what is stored. */
  matchStoredText({ streamNumber, storedText }: Member, outputText: string): boolean {
    const isUnchanged = normalizeSpacing(outputText) === normalizeSpacing(storedText);
    if (!isUnchanged) this.changedStreamNumbers.add(streamNumber);
    return isUnchanged;
  }

  /** Records an unchanged member. Returns true when it completes its stream, which the caller must then copy. */
  deferMember({ ref, streamNumber, objectStream }: Member): boolean {
    let refs = this.deferredRefs.get(streamNumber);
    if (!refs) this.deferredRefs.set(streamNumber, (refs = []));
    refs.push(ref);
    const isComplete = refs.length === objectStream.objectNumbers.length;
    if (isComplete) this.deferredRefs.delete(streamNumber);
    return isComplete;
  }

  /** Returns the deferred members of incomplete streams. They must be written one by one. */
  listDeferredRefs(): PDFRef[] {
    return [...this.deferredRefs.values()].flat();
  }
}
