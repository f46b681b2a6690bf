import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFString,
  type PDFObject,
  type PDFRef,
} from 'pdf-lib/cjs';
import { createCorruptFileError } from '../errors';
import { MAX_NESTING_DEPTH } from '../limits';
import { createLazyArray, createNumberFromText, type ItemParser } from '../pdfLibInternals';

/** What a parser needs from the file that its text comes from. */
export interface ParserScope extends ItemParser {
  getRef(objectNumber: number): PDFRef;
}

export const NAME_PATTERN_SOURCE = String.raw`\/[^\0\t\n\f\r ()<>[\]{}/%]*`;
export const REF_PATTERN_SOURCE = String.raw`\d+\s+\d+\s+R`;
/** A literal string without escapes or nested parentheses. */
export const STRING_PATTERN_SOURCE = String.raw`\([^()\\]*\)`;
const SPACE_PATTERN_SOURCE = String.raw`[\0\t\n\f\r ]*`;
const TOKEN_PATTERN_SOURCE = [
  NAME_PATTERN_SOURCE,
  REF_PATTERN_SOURCE,
  STRING_PATTERN_SOURCE,
  String.raw`[-+.\d]+|<<|>>|\[[-+.\dR \r\n]*\]|[a-zA-Z]+|%[^\r\n]*|[^]|$`,
].join('|');

// One native match per token is several times faster than a loop over characters in an interpreter.
const TOKEN_PATTERN = new RegExp(`${SPACE_PATTERN_SOURCE}(${TOKEN_PATTERN_SOURCE})`, 'y');
/** A dictionary key, if there is one, and the token after it. */
const ENTRY_PATTERN = new RegExp(
  `${SPACE_PATTERN_SOURCE}(?:(${NAME_PATTERN_SOURCE})${SPACE_PATTERN_SOURCE})?(${TOKEN_PATTERN_SOURCE})`,
  'y',
);
const STRING_DELIMITER_PATTERN = /[()\\]/g;
const MAX_CACHED_TOKEN_COUNT = 20_000;
const KEYWORDS_AFTER_OBJECT = new Set(['', 'endobj', 'stream', 'endstream', 'obj', 'startxref']);

/** Names, numbers and keywords are immutable, so equal tokens share one object. */
const namesByToken = new Map<string, PDFName>();
const scalarsByToken = new Map<string, PDFObject | undefined>();

function addToCache<Value>(cache: Map<string, Value>, token: string, value: Value): Value {
  if (cache.size === MAX_CACHED_TOKEN_COUNT) cache.clear();
  cache.set(token, value);
  return value;
}

export function parseName(token: string): PDFName {
  const name = namesByToken.get(token);
  if (name) return name;
  // pdf-lib decodes only upper-case hexadecimal escapes.
  const text = token.slice(1).replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase());
  return addToCache(namesByToken, token, PDFName.of(text));
}

function parseScalar(token: string): PDFObject | undefined {
  if (token === 'true') return PDFBool.True;
  if (token === 'false') return PDFBool.False;
  if (token === 'null') return PDFNull;
  if (!/^[-+.\d]/.test(token)) return undefined;
  const value = Number(token);
  if (Number.isFinite(value)) return createNumberFromText(token, value);
  // Viewers read the valid prefix of a malformed number, such as "--5" or "1.2.3".
  const prefixValue = parseFloat(token.replace(/^-+/, '-'));
  return PDFNumber.of(Number.isFinite(prefixValue) ? prefixValue : 0);
}

/** Parses PDF objects from Latin-1 text. Like viewers, it skips tokens that are not valid where they are. */
export class ObjectParser {
  /** The index in the text of the next character to parse. */
  index: number;
  private readonly text: string;
  private readonly scope: ParserScope;

  constructor(text: string, index: number, scope: ParserScope) {
    this.text = text;
    this.index = index;
    this.scope = scope;
  }

  /** Returns an empty string at the end of the text. */
  readToken(): string {
    for (;;) {
      TOKEN_PATTERN.lastIndex = this.index;
      const match = TOKEN_PATTERN.exec(this.text);
      if (!match) return '';
      this.index = TOKEN_PATTERN.lastIndex;
      const token = match[1] ?? '';
      if (token[0] !== '%') return token;
    }
  }

  parseObject(): PDFObject {
    return this.parseValue(this.readToken(), 0) ?? PDFNull;
  }

  /** Parses values up to the closing bracket of an array. */
  parseItems(): PDFObject[] {
    return this.parseArray(1).asArray();
  }

  private parseValue(token: string, depth: number): PDFObject | undefined {
    switch (token[0]) {
      case '/':
        return parseName(token);
      case '<':
        return token === '<<' ? this.parseDict(depth + 1) : this.parseHexString();
      case '[':
        return token === '[' ? this.parseArray(depth + 1) : createLazyArray(token, this.scope);
      case '(':
        return token === '(' ? this.parseLiteralString() : PDFString.of(token.slice(1, -1));
    }
    if (token[token.length - 1] === 'R') {
      const objectNumber = parseInt(token, 10);
      return objectNumber >= 0 ? this.scope.getRef(objectNumber) : undefined;
    }
    return scalarsByToken.get(token) ?? addToCache(scalarsByToken, token, parseScalar(token));
  }

  /** Steps back over a token that ends the whole object, because a closing delimiter is missing. */
  private rewindIfObjectEnds(token: string): boolean {
    const isEnd = KEYWORDS_AFTER_OBJECT.has(token);
    if (isEnd) this.index -= token.length;
    return isEnd;
  }

  private parseDict(depth: number): PDFDict {
    if (depth > MAX_NESTING_DEPTH) throw createCorruptFileError(`dictionary is nested at depth=${depth}`);
    const entries = new Map<PDFName, PDFObject>();
    for (;;) {
      ENTRY_PATTERN.lastIndex = this.index;
      const match = ENTRY_PATTERN.exec(this.text);
      if (!match) break;
      this.index = ENTRY_PATTERN.lastIndex;
      const key = match[1];
      let token = match[2] ?? '';
      if (key && token[0] === '%') token = this.readToken();
      if (token === '>>') break;
      const value = this.parseValue(token, depth);
      if (key && value) entries.set(parseName(key), value);
      if (!value && this.rewindIfObjectEnds(token)) break;
    }
    return PDFDict.fromMapWithContext(entries, this.scope.context);
  }

  private parseArray(depth: number): PDFArray {
    if (depth > MAX_NESTING_DEPTH) throw createCorruptFileError(`array is nested at depth=${depth}`);
    const array = PDFArray.withContext(this.scope.context);
    for (let token = this.readToken(); token !== ']'; token = this.readToken()) {
      const value = this.parseValue(token, depth);
      if (value) array.push(value);
      else if (this.rewindIfObjectEnds(token)) break;
    }
    return array;
  }

  /** `PDFString` holds the text between the parentheses with its escapes intact. */
  private parseLiteralString(): PDFString {
    const startIndex = this.index;
    let depth = 1;
    STRING_DELIMITER_PATTERN.lastIndex = startIndex;
    while (STRING_DELIMITER_PATTERN.test(this.text)) {
      this.index = STRING_DELIMITER_PATTERN.lastIndex;
      const delimiter = this.text[this.index - 1];
      if (delimiter === '\\') STRING_DELIMITER_PATTERN.lastIndex += 1;
      else depth += delimiter === '(' ? 1 : -1;
      if (depth === 0) return PDFString.of(this.text.slice(startIndex, this.index - 1));
    }
    this.index = this.text.length;
    return PDFString.of('');
  }

  private parseHexString(): PDFHexString {
    const endIndex = this.text.indexOf('>', this.index);
    const digits = endIndex < 0 ? '' : this.text.slice(this.index, endIndex);
    this.index = endIndex < 0 ? this.text.length : endIndex + 1;
    return PDFHexString.of(digits.replace(/[^\da-f]/gi, ''));
  }
}
