import { pdfDocEncodingDecode } from 'pdf-lib/cjs';
import { FIRST_SHA_REVISION } from './shaFileKey';

const MAX_UTF8_LENGTH = 127;
const ALL_BYTES = Uint8Array.from({ length: 256 }, (_, byte) => byte);
// Table B.1 of RFC 3454, "commonly mapped to nothing". Hindi keyboards insert U+200C and U+200D.
const IGNORED_CHARACTERS = /[\u00ad\u1806\u200b-\u200d\u2060\ufeff]|\u034f|[\u180b-\u180d]|[\ufe00-\ufe0f]/g;

/** Applies the mapping and normalization steps of SASLprep (RFC 4013). A non-empty password stays non-empty. */
export function normalizePassword(password: string): string {
  return password.replace(IGNORED_CHARACTERS, '').normalize('NFKC') || password;
}

export function encodeUtf8Password(password: string): Uint8Array {
  return new TextEncoder().encode(password).slice(0, MAX_UTF8_LENGTH);
}

function encodeLowBytes(password: string): Uint8Array {
  return Uint8Array.from(password.split(''), (character) => character.charCodeAt(0));
}

function encodePdfDocPassword(password: string): Uint8Array {
  const characterTable = pdfDocEncodingDecode(ALL_BYTES);
  const codes = [...password].map((character) => characterTable.indexOf(character));
  return codes.includes(-1) ? encodeUtf8Password(password) : Uint8Array.from(codes);
}

/**
 * Returns the distinct byte sequences that producers derive from `password`. The first is the one that the
 * standard prescribes for `revision`.
 */
export function getPasswordEncodings(password: string, revision: number): Uint8Array[] {
  const composedPassword = password.normalize('NFC');
  const unicodeEncodings = [normalizePassword(password), password, composedPassword].map(encodeUtf8Password);
  const encodings =
    revision >= FIRST_SHA_REVISION
      ? unicodeEncodings
      : [encodePdfDocPassword(composedPassword), encodeLowBytes(composedPassword), ...unicodeEncodings];
  return [...new Map(encodings.map((bytes) => [bytes.join(), bytes])).values()];
}
