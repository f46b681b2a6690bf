import fc from 'fast-check';
import {
  formatPageNumbers,
  formatPageRange,
  getPageNumbers,
  parsePageRanges,
} from '@/services/tools/pageRanges';

describe('parsePageRanges', () => {
  it.each([
    ['1-3,5', ['1-3', '5']],
    [' 1 - 3 , 5 ', ['1-3', '5']],
    ['1–3; 5', ['1-3', '5']],
    ['1 3 5', ['1', '3', '5']],
    ['2,4,', ['2', '4']],
    ['1 To 3, 5', ['1-3', '5']],
    ['१ से ३', ['1-3']],
    ['5-', ['5-7']],
    ['5-, 1', ['5-7', '1']],
    ['१-३,५', ['1-3', '5']],
    ['\u200e02', ['2']],
  ])('parses text=%j', (text, expectedRanges) => {
    expect(parsePageRanges(text, 7).ranges?.map(formatPageRange)).toEqual(expectedRanges);
  });

  it.each([
    [' , ', 'empty', ''],
    ['1,two', 'malformed', 'two'],
    ['1-2-3', 'malformed', '1-2-3'],
    ['-3', 'malformed', '-3'],
    ['1.5', 'malformed', '1.5'],
    ['1, 5-2', 'reversed', '5-2'],
    ['0', 'outOfRange', '0'],
    ['2, 6-8', 'outOfRange', '6-8'],
    ['९-', 'outOfRange', '९-'],
  ])('rejects text=%j with code=%s', (text, code, part) => {
    expect(parsePageRanges(text, 7)).toEqual({ error: { code, part } });
  });

  it('inverts formatPageNumbers', () => {
    const pageNumbersArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: 30 }), { minLength: 1 });
    fc.assert(
      fc.property(pageNumbersArbitrary, (pageNumbers) => {
        const { ranges = [] } = parsePageRanges(formatPageNumbers(pageNumbers), 30);
        expect(getPageNumbers(ranges)).toEqual(pageNumbers);
      }),
      { seed: 1 },
    );
  });
});

describe('getPageNumbers', () => {
  it('keeps the first occurrence of a repeated page', () => {
    expect(getPageNumbers(parsePageRanges('3,1-4', 7).ranges ?? [])).toEqual([3, 1, 2, 4]);
  });
});

describe('formatPageNumbers', () => {
  it('joins consecutive page numbers', () => {
    expect(formatPageNumbers([1, 2, 3, 5])).toBe('1-3,5');
  });
});
