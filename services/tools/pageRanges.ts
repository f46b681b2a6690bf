import { normalizeDigits } from '@/utils/normalizeDigits';

/** 1-based and inclusive. */
export interface PageRange {
  firstPageNumber: number;
  lastPageNumber: number;
}

export interface PageRangeError {
  code: 'empty' | 'malformed' | 'reversed' | 'outOfRange';
  /** The part of the text that is invalid, in the user's own digits. */
  part: string;
}

export type PageRangesResult =
  { ranges: PageRange[]; error?: undefined } | { ranges?: undefined; error: PageRangeError };

const SEPARATOR_PATTERN = /[\s,;，、]+/;
const DASH_PATTERN = /[-\u2010-\u2015\u2212]|\sto\s|\sसे\s/gi;
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e]/g;
const RANGE_PATTERN = /^(\d+)(-(\d*))?$/;

function splitParts(text: string): string[] {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(DASH_PATTERN, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?- ?/g, '-')
    .split(SEPARATOR_PATTERN)
    .filter((part) => part !== '');
}

/** Parses text such as "1-3, 5; 8-", where "8-" ends at `pageCount`. Reports the first invalid part. */
export function parsePageRanges(text: string, pageCount: number): PageRangesResult {
  const ranges: PageRange[] = [];
  for (const part of splitParts(text)) {
    const match = RANGE_PATTERN.exec(normalizeDigits(part));
    if (!match) return { error: { code: 'malformed', part } };
    const [, firstDigits, dashSuffix, lastDigits] = match;
    const firstPageNumber = Number(firstDigits);
    const lastPageNumber = dashSuffix ? Number(lastDigits || pageCount) : firstPageNumber;
    if ([firstPageNumber, lastPageNumber].some((pageNumber) => pageNumber < 1 || pageNumber > pageCount)) {
      return { error: { code: 'outOfRange', part } };
    }
    if (firstPageNumber > lastPageNumber) return { error: { code: 'reversed', part } };
    ranges.push({ firstPageNumber, lastPageNumber });
  }
  return ranges.length > 0 ? { ranges } : { error: { code: 'empty', part: '' } };
}

/** Returns each page number of `ranges` once, in order of first occurrence. */
export function getPageNumbers(ranges: PageRange[]): number[] {
  const pageNumbers = new Set<number>();
  for (const { firstPageNumber, lastPageNumber } of ranges) {
    for (let pageNumber = firstPageNumber; pageNumber <= lastPageNumber; pageNumber++) {
      pageNumbers.add(pageNumber);
    }
  }
  return [...pageNumbers];
}

export function formatPageRange({ firstPageNumber, lastPageNumber }: PageRange): string {
  return firstPageNumber === lastPageNumber ? `${firstPageNumber}` : `${firstPageNumber}-${lastPageNumber}`;
}

/** Joins consecutive page numbers into ranges: [1, 2, 3, 5] gives "1-3,5". */
export function formatPageNumbers(pageNumbers: number[]): string {
  const ranges: PageRange[] = [];
  for (const pageNumber of pageNumbers) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.lastPageNumber === pageNumber - 1) lastRange.lastPageNumber = pageNumber;
    else ranges.push({ firstPageNumber: pageNumber, lastPageNumber: pageNumber });
  }
  return ranges.map(formatPageRange).join(',');
}
