import { PDFArray, PDFDict, type PDFObject } from 'pdf-lib/cjs';
import { isUnencryptedEntry, type Decryptor, type ObjectId } from '../encryption';
import { isString } from '../objects';
import { getUnparsedText } from '../pdfLibInternals';
import { createLiteralString, getStringBytes } from '../strings';

/** Decrypts the strings of a container in place. Returns the object, or a new one when it is itself a string. */
export function decryptStrings(object: PDFObject, decryptor: Decryptor, id: ObjectId): PDFObject {
  if (isString(object)) return createLiteralString(decryptor.decryptString(getStringBytes(object), id));
  if (object instanceof PDFDict) {
    for (const [key, value] of object.entries()) {
      if (!isUnencryptedEntry(object, key)) object.set(key, decryptStrings(value, decryptor, id));
    }
  } else if (object instanceof PDFArray && !getUnparsedText(object)) {
    object.asArray().forEach((item, index) => object.set(index, decryptStrings(item, decryptor, id)));
  }
  return object;
}
