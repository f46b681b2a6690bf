import { PDFName, type PDFDict } from 'pdf-lib/cjs';
import { toName } from './objects';
import type { ByteRange, StreamBody } from './streams/StreamBody';

/** The numbers of an indirect object in its file. */
export interface ObjectId {
  objectNumber: number;
  generationNumber: number;
}

export interface Decryptor {
  /** False when the empty user password opens the file. */
  requiresPassword: boolean;
  /** False when a wrong password was given for a file that opens without one. */
  isPasswordCorrect: boolean;
  decryptString(bytes: Uint8Array, id: ObjectId): Uint8Array;
  /** Reads nothing from `range` until the returned body is used. */
  decryptStream(dict: PDFDict, range: ByteRange, id: ObjectId): StreamBody;
}

export interface Encryptor {
  encryptDict: PDFDict;
  encryptString(bytes: Uint8Array): Uint8Array;
  encryptStream(body: StreamBody): StreamBody;
}

/** The /Contents of a signature dictionary is never encrypted. */
export function isUnencryptedEntry(dict: PDFDict, key: PDFName): boolean {
  return key === PDFName.Contents && dict.has(toName('ByteRange'));
}
