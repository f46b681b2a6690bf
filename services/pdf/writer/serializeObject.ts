import { PDFArray, PDFDict, PDFName, PDFRef, type PDFObject } from 'pdf-lib/cjs';
import { isUnencryptedEntry, type Encryptor } from '../encryption';
import { isString } from '../objects';
import { getEntryMap, getUnparsedText } from '../pdfLibInternals';
import { createHexString, getStringBytes } from '../strings';

export interface Serialization {
  /** Returns the reference as the output numbers it, or "null". */
  formatRef(ref: PDFRef): string;
  encryptor?: Encryptor;
}

/** Returns the entries without the enclosing `<<` and `>>`. A null value is the same as no entry. */
export function serializeEntries(dict: PDFDict, serialization: Serialization, omittedKey?: PDFName): string {
  let text = '';
  getEntryMap(dict).forEach((value, key) => {
    if (key === omittedKey) return;
    const isUnencrypted = serialization.encryptor && isUnencryptedEntry(dict, key);
    const valueText = serializeObject(
      value,
      isUnencrypted ? { formatRef: serialization.formatRef } : serialization,
    );
    if (valueText !== 'null') text += `${key.asString()} ${valueText}`;
  });
  return text;
}

/** Serializes any object but a stream to Latin-1 text. */
export function serializeObject(object: PDFObject, serialization: Serialization): string {
  if (object instanceof PDFName) return object.asString();
  if (object instanceof PDFRef) return serialization.formatRef(object);
  if (object instanceof PDFDict) return `<<${serializeEntries(object, serialization)}>>`;
  if (object instanceof PDFArray) {
    const text = getUnparsedText(object);
    if (text && !text.includes('R')) return text;
    return `[${object
      .asArray()
      .map((item) => serializeObject(item, serialization))
      .join(' ')}]`;
  }
  if (serialization.encryptor && isString(object)) {
    return createHexString(serialization.encryptor.encryptString(getStringBytes(object))).toString();
  }
  return object.toString();
}
