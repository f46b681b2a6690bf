import { PDFNull, type PDFContext, type PDFObject, type PDFRef } from 'pdf-lib/cjs';
import { createContext, createUnpooledRef, type IndirectObjects } from './pdfLibInternals';

export interface ObjectSource {
  readObject(objectNumber: number): PDFObject | undefined;
}

/**
 * The objects of a `PDFContext`, loaded on first lookup. References are numbered in order of first use, not as
 * in their file, so several files can share one store.
 */
export class ObjectStore implements IndirectObjects {
  readonly context: PDFContext = createContext(this);
  // All three are indexed by `PDFRef.objectNumber`.
  private readonly objects: (PDFObject | undefined)[] = [];
  private readonly sources: (ObjectSource | undefined)[] = [];
  private readonly sourceObjectNumbers: number[] = [];

  /** Returns a new reference to the object that `source` stores as `objectNumber`. */
  createRef(source: ObjectSource, objectNumber: number): PDFRef {
    const ref = createUnpooledRef(this.context);
    this.objects[ref.objectNumber] = undefined;
    this.sources[ref.objectNumber] = source;
    this.sourceObjectNumbers[ref.objectNumber] = objectNumber;
    return ref;
  }

  getSourceObjectNumber({ objectNumber }: PDFRef, source: ObjectSource): number | undefined {
    return this.sources[objectNumber] === source ? this.sourceObjectNumbers[objectNumber] : undefined;
  }

  /** Returns the object only when it is in memory. */
  getLoaded(ref: PDFRef): PDFObject | undefined {
    return this.objects[ref.objectNumber];
  }

  /** Returns the object without keeping it in memory, so changes to the result may be lost. */
  peek({ objectNumber }: PDFRef): PDFObject | undefined {
    return (
      this.objects[objectNumber] ??
      this.sources[objectNumber]?.readObject(this.sourceObjectNumbers[objectNumber] ?? 0)
    );
  }

  get(ref: PDFRef): PDFObject | undefined {
    return (this.objects[ref.objectNumber] ??= this.peek(ref));
  }

  /** With `object` undefined, the next lookup reads the file again. */
  set(ref: PDFRef, object: PDFObject | undefined): void {
    this.objects[ref.objectNumber] = object;
  }

  delete(ref: PDFRef): boolean {
    this.set(ref, PDFNull);
    return true;
  }
}
