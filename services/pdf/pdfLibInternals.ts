import { PDFContext, PDFNumber, type PDFObject, type PDFRef } from 'pdf-lib/cjs';

// Every use of pdf-lib's non-public members is in this file; package.json pins the version.

/** The `Map` methods that `PDFContext` calls on its `indirectObjects`. */
export interface IndirectObjects {
  get(ref: PDFRef): PDFObject | undefined;
  set(ref: PDFRef, object: PDFObject): void;
  delete(ref: PDFRef): boolean;
  entries(): Iterable<[PDFRef, PDFObject]>;
}

export function createContext(indirectObjects: IndirectObjects): PDFContext {
  const context = PDFContext.create();
  Reflect.set(context, 'indirectObjects', indirectObjects);
  return context;
}

/** A number that is written exactly as `text`. `PDFNumber.of` turns a large real into an invalid integer. */
export function createNumberFromText(text: string, value: number): PDFNumber {
  const number = Object.create(PDFNumber.prototype);
  number.numberValue = value;
  number.stringValue = text;
  return number;
}
