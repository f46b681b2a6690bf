import { PDFNull, PDFRef } from 'pdf-lib/cjs';
import { MAX_REFERENCE_DEPTH } from '../limits';
import type { ObjectStore } from '../ObjectStore';
import type { BaseFile } from '../PdfDocument';

/** Numbers each object when it is first referenced, and hands the objects out depth first, in page order. */
export class ObjectQueue {
  /** The lowest object number that is not assigned. */
  size: number;
  private readonly store: ObjectStore;
  private readonly baseFile: BaseFile | undefined;
  private readonly objectNumbers = new Map<PDFRef, number>();
  private readonly newRefs: PDFRef[] = [];
  private readonly pendingRefs: PDFRef[] = [];

  constructor(store: ObjectStore, baseFile?: BaseFile) {
    this.store = store;
    this.baseFile = baseFile;
    this.size = baseFile?.size ?? 1;
  }

  /** Follows aliases and queues the object. Returns "null" for a deleted object. */
  readonly formatRef = (ref: PDFRef, depth = 0): string => {
    let objectNumber = this.objectNumbers.get(ref);
    if (objectNumber === undefined) {
      const object = this.store.getLoaded(ref);
      if (object === PDFNull || depth === MAX_REFERENCE_DEPTH) return 'null';
      if (object instanceof PDFRef) return this.formatRef(object, depth + 1);
      objectNumber = this.getBaseNumber(ref) ?? this.allocateNumber();
      this.objectNumbers.set(ref, objectNumber);
      this.newRefs.push(ref);
    }
    return `${objectNumber} 0 R`;
  };

  allocateNumber(): number {
    return this.size++;
  }

  getNumber(ref: PDFRef): number {
    return this.objectNumbers.get(ref) ?? 0;
  }

  takeNext(): PDFRef | undefined {
    for (let ref = this.newRefs.pop(); ref; ref = this.newRefs.pop()) this.pendingRefs.push(ref);
    return this.pendingRefs.pop();
  }

  /** Hands out again objects that were taken but not written. */
  requeueRefs(refs: PDFRef[]): void {
    for (const ref of refs) this.newRefs.push(ref);
  }

  private getBaseNumber(ref: PDFRef): number | undefined {
    if (!this.baseFile) return undefined;
    const objectNumber = this.baseFile.file.getObjectNumber(ref);
    // A reference to a missing object can have any number.
    return objectNumber && objectNumber < this.baseFile.size ? objectNumber : undefined;
  }
}
