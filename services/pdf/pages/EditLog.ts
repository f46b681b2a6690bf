import { PDFNull, PDFRef, type PDFDict, type PDFName, type PDFObject } from 'pdf-lib/cjs';
import { toName } from '../objects';
import type { ObjectStore } from '../ObjectStore';

/** Changes to source objects that can be reverted, so that one open document yields every part of a split. */
export class EditLog {
  private readonly store: ObjectStore;
  private readonly undoSteps: (() => void)[] = [];

  constructor(store: ObjectStore) {
    this.store = store;
  }

  /** Sets the entry, or deletes it when `value` is undefined. */
  setEntry(dict: PDFDict, key: string | PDFName, value: PDFObject | undefined): void {
    const name = typeof key === 'string' ? toName(key) : key;
    const previousValue = dict.get(name);
    if (value === previousValue) return;
    this.undoSteps.push(() => dict.set(name, previousValue ?? PDFNull));
    dict.set(name, value ?? PDFNull);
  }

  /** Makes every reference to `entry` resolve to `replacement`. Does nothing when `entry` is a direct object. */
  replaceObject(entry: PDFObject | undefined, replacement: PDFObject): void {
    if (!(entry instanceof PDFRef)) return;
    this.recordObject(entry);
    this.store.set(entry, replacement);
  }

  /** Makes `revert` restore the object that `ref` now resolves to. */
  recordObject(ref: PDFRef): void {
    const previousObject = this.store.getLoaded(ref);
    this.undoSteps.push(() => this.store.set(ref, previousObject));
  }

  /** Makes every reference to `entry` null, wherever it is. */
  removeObject(entry: PDFObject): void {
    this.replaceObject(entry, PDFNull);
  }

  revert(): void {
    for (const undo of this.undoSteps.splice(0).reverse()) undo();
  }
}
