import {
  PDFArray,
  PDFContext,
  PDFNumber,
  PDFRef,
  type PDFDict,
  type PDFName,
  type PDFObject,
} from 'pdf-lib/cjs';

// Every use of pdf-lib's non-public members is in this file; package.json pins the version.

/** The `Map` methods that `PDFContext` calls on its `indirectObjects` to look up, assign and delete an object. */
export interface IndirectObjects {
  get(ref: PDFRef): PDFObject | undefined;
  set(ref: PDFRef, object: PDFObject): void;
  delete(ref: PDFRef): boolean;
}

export function createContext(indirectObjects: IndirectObjects): PDFContext {
  const context = PDFContext.create();
  Reflect.set(context, 'indirectObjects', indirectObjects);
  return context;
}

const REF_PROTOTYPE: object = Object.create(PDFRef.prototype, {
  generationNumber: { value: 0 },
  tag: {
    get() {
      return `${this.objectNumber} 0 R`;
    },
  },
});

/** Like `context.nextRef()`, which keeps each reference in a global pool until the app exits. */
export function createUnpooledRef(context: PDFContext): PDFRef {
  const ref = Object.create(REF_PROTOTYPE);
  ref.objectNumber = context.largestObjectNumber += 1;
  return ref;
}

/** The dictionary's own map. `entries()` copies it on every call. */
export function getEntryMap(dict: PDFDict): ReadonlyMap<PDFName, PDFObject> {
  return Reflect.get(dict, 'dict');
}

export interface ItemParser {
  readonly context: PDFContext;
  parseItems(text: string): PDFObject[];
}

const LAZY_ARRAY_PROTOTYPE: object = Object.create(PDFArray.prototype, {
  array: {
    get() {
      this.items ??= this.itemParser.parseItems(this.text);
      return this.items;
    },
  },
});

/** An array whose `text` is parsed when an item is first used. Most boxes and width tables never are. */
export function createLazyArray(text: string, itemParser: ItemParser): PDFArray {
  const array = Object.create(LAZY_ARRAY_PROTOTYPE);
  array.context = itemParser.context;
  array.itemParser = itemParser;
  array.text = text;
  return array;
}

/** Returns the text of a lazy array that has not been parsed. It holds only numbers and references. */
export function getUnparsedText(array: PDFArray): string | undefined {
  return Reflect.get(array, 'items') ? undefined : Reflect.get(array, 'text');
}

/** A number that is written exactly as `text`. `PDFNumber.of` turns a large real into an invalid integer. */
export function createNumberFromText(text: string, value: number): PDFNumber {
  const number = Object.create(PDFNumber.prototype);
  number.numberValue = value;
  number.stringValue = text;
  return number;
}
