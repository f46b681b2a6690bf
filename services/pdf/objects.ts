import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFRef,
  PDFStream,
  PDFString,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib/cjs';
import { MAX_REFERENCE_DEPTH } from './limits';
import { decodeTextString } from './strings';

// Real files often hold a value of the wrong type. pdf-lib's typed lookups throw on it; these return undefined.

const namesByKey = new Map<string, PDFName>();

/** `PDFName.of` for the engine's own keys, without the regular expression that it runs on every call. */
export function toName(key: string): PDFName {
  let name = namesByKey.get(key);
  if (!name) namesByKey.set(key, (name = PDFName.of(key)));
  return name;
}

/** Follows references. Returns undefined for null, a missing object and a reference cycle. */
export function resolveObject(context: PDFContext, object: PDFObject | undefined): PDFObject | undefined {
  let value = object;
  for (let depth = 0; value instanceof PDFRef; depth++) {
    if (depth === MAX_REFERENCE_DEPTH) return undefined;
    value = context.lookup(value);
  }
  return value === PDFNull ? undefined : value;
}

export function resolveDict(context: PDFContext, object: PDFObject | undefined): PDFDict | undefined {
  const value = resolveObject(context, object);
  return value instanceof PDFDict ? value : undefined;
}

/** Returns a dictionary itself, or the dictionary of a stream. */
export function getOwnDict(object: PDFObject | undefined): PDFDict | undefined {
  if (object instanceof PDFDict) return object;
  return object instanceof PDFStream ? object.dict : undefined;
}

export function isString(object: PDFObject | undefined): object is PDFString | PDFHexString {
  return object instanceof PDFString || object instanceof PDFHexString;
}

/** Returns the entry as it is stored, which may be a reference. */
export function getEntry(dict: PDFDict | undefined, key: string): PDFObject | undefined {
  return dict?.get(toName(key));
}

/** Sets the entry, or deletes it when `value` is undefined. */
export function setEntry(dict: PDFDict, key: string, value: PDFObject | undefined): void {
  if (value) dict.set(toName(key), value);
  else dict.delete(toName(key));
}

export function getValue(dict: PDFDict | undefined, key: string): PDFObject | undefined {
  const entry = dict?.get(toName(key));
  return dict && entry instanceof PDFRef ? resolveObject(dict.context, entry) : entry;
}

export function getDict(dict: PDFDict | undefined, key: string): PDFDict | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFDict ? value : undefined;
}

export function getArray(dict: PDFDict | undefined, key: string): PDFArray | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFArray ? value : undefined;
}

/** Returns the unresolved items of an array entry; empty when there is none. */
export function getItems(dict: PDFDict | undefined, key: string): PDFObject[] {
  return getArray(dict, key)?.asArray() ?? [];
}

/** Returns the unresolved items of an entry that holds either an array or a single item. */
export function getOneOrMany(dict: PDFDict | undefined, key: string): PDFObject[] {
  const entry = getEntry(dict, key);
  return getArray(dict, key)?.asArray() ?? (entry ? [entry] : []);
}

export function getStream(dict: PDFDict | undefined, key: string): PDFStream | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFStream ? value : undefined;
}

export function getNumber(dict: PDFDict | undefined, key: string): number | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

/** Returns the name without its slash. */
export function getName(dict: PDFDict | undefined, key: string): string | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFName ? value.asString().slice(1) : undefined;
}

export function getText(dict: PDFDict | undefined, key: string): string | undefined {
  const value = getValue(dict, key);
  return isString(value) ? decodeTextString(value) : undefined;
}

/** Calls `visit` for `object` and for every direct object inside it. References are not followed. */
export function visitDirectObjects(object: PDFObject, visit: (object: PDFObject) => void): void {
  visit(object);
  const container = object instanceof PDFStream ? object.dict : object;
  if (container instanceof PDFDict) {
    for (const value of container.values()) visitDirectObjects(value, visit);
  } else if (container instanceof PDFArray) {
    for (const item of container.asArray()) visitDirectObjects(item, visit);
  }
}

/** Copies the entries of `source` that `target` lacks. */
export function addMissingEntries(target: PDFDict, source: PDFDict | undefined): void {
  for (const [key, value] of source?.entries() ?? []) {
    if (!target.has(key)) target.set(key, value);
  }
}

/** Returns undefined for an empty list, which leaves the entry out. */
export function createArrayIfAny(context: PDFContext, items: PDFObject[]): PDFArray | undefined {
  return items.length > 0 ? context.obj(items) : undefined;
}
