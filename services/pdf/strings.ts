import { strFromU8, strToU8 } from 'fflate';
import { PDFHexString, pdfDocEncodingDecode, PDFString } from 'pdf-lib/cjs';

const MAX_ARGUMENT_COUNT = 8192;
const ESCAPE_PATTERN = /\\(?:([0-7]{1,3})|\r\n?|\n|([^]))/g;
const ESCAPED_CHARACTERS: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };
const HEX_DIGIT_PAIRS = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

/** Maps each byte to the character with the same code. */
export function decodeLatin1(bytes: Uint8Array): string {
  if (bytes.length <= MAX_ARGUMENT_COUNT) return Reflect.apply(String.fromCharCode, null, bytes);
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    text += decodeLatin1(bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT));
  }
  return text;
}

export function encodeLatin1(text: string): Uint8Array {
  // The UTF-8 encoder is native, and gives the same bytes when the text is ASCII.
  const utf8Bytes = strToU8(text);
  return utf8Bytes.length === text.length ? utf8Bytes : strToU8(text, true);
}

function unescapeLiteral(literal: string): string {
  if (!literal.includes('\\')) return literal;
  return literal.replace(ESCAPE_PATTERN, (_, octalDigits?: string, character = '') =>
    octalDigits
      ? String.fromCharCode(parseInt(octalDigits, 8) & 0xff)
      : (ESCAPED_CHARACTERS[character] ?? character),
  );
}

/** Returns the string's bytes as Latin-1 text. pdf-lib's `asBytes` misreads an escaped CRLF. */
export function getByteString(string: PDFString | PDFHexString): string {
  return string instanceof PDFHexString ? decodeLatin1(string.asBytes()) : unescapeLiteral(string.asString());
}

export function getStringBytes(string: PDFString | PDFHexString): Uint8Array {
  return string instanceof PDFHexString ? string.asBytes() : encodeLatin1(getByteString(string));
}

export function createHexString(bytes: Uint8Array): PDFHexString {
  let digits = '';
  for (let index = 0; index < bytes.length; index++) digits += HEX_DIGIT_PAIRS[bytes[index] ?? 0];
  return PDFHexString.of(digits);
}

/** Decodes a text string: UTF-16 or UTF-8 after a byte order mark, otherwise PDFDocEncoding. */
export function decodeTextString(string: PDFString | PDFHexString): string {
  const bytes = getStringBytes(string);
  if (bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf) return strFromU8(bytes.subarray(3));
  const isBigEndian = bytes[0] === 0xfe && bytes[1] === 0xff;
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  if (!isBigEndian && !isLittleEndian) return pdfDocEncodingDecode(bytes);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let text = '';
  for (let offset = 2; offset + 1 < bytes.length; offset += 2) {
    text += String.fromCharCode(view.getUint16(offset, isLittleEndian));
  }
  return text;
}

/** `PDFString.of` does not escape its argument. */
export function createLiteralString(bytes: Uint8Array): PDFString {
  return PDFString.of(
    decodeLatin1(bytes)
      .replace(/[()\\]/g, '\\$&')
      .replace(/\r/g, '\\r'),
  );
}
