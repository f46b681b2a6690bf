import fc from 'fast-check';
import { PDFContext, PDFObjectParser, PDFRef } from 'pdf-lib/cjs';
import { ObjectParser, type ParserScope } from '@/services/pdf/reader/ObjectParser';
import { getByteString } from '@/services/pdf/strings';
import { serializeObject } from '@/services/pdf/writer/serializeObject';
import { toBytes } from '@/test/support/pdf/buildPdf';

const scope: ParserScope = {
  context: PDFContext.create(),
  getRef: (objectNumber) => PDFRef.of(objectNumber),
  parseItems: (text) => new ObjectParser(text, 1, scope).parseItems(),
};

const parseText = (text: string) => new ObjectParser(text, 0, scope).parseObject();

const nameArbitrary = fc.stringMatching(/^\/([A-Za-z0-9.+-]|#[2-7][0-9A-F]){1,6}$/);
const separatorArbitrary = fc.constantFrom(' ', '\n', '\r\n', '\t ', ' %comment\n');
const { value: objectArbitrary } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 4 },
    fc.constantFrom('true', 'false', 'null'),
    nameArbitrary,
    fc.integer().map((value) => `${value / 100}`),
    fc.nat(999).map((objectNumber) => `${objectNumber} 0 R`),
    fc.stringMatching(/^\(([a-z %<>/]|\\[()\\n]|\([a-z]\))*\)$/),
    fc.stringMatching(/^<[0-9a-fA-F]{2,8}>$/),
    fc
      .tuple(fc.array(tie('value'), { maxLength: 5 }), separatorArbitrary)
      .map(([items, separator]) => `[${items.join(separator)}]`),
    fc
      .tuple(fc.array(fc.tuple(nameArbitrary, tie('value')), { maxLength: 5 }), separatorArbitrary)
      .map(([entries, separator]) => `<<${entries.flat().join(separator)} >>`),
  ),
}));

describe('ObjectParser', () => {
  it("builds the same objects as pdf-lib's parser", () => {
    fc.assert(
      fc.property(objectArbitrary, (text) => {
        expect(`${parseText(text)}`).toBe(
          `${PDFObjectParser.forBytes(toBytes(text), scope.context).parseObject()}`,
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it.each([
    ['/A#2fB', '/A#2FB'],
    ['-340282346638528859811704183484516925440.0', '-340282346638528859811704183484516925440.0'],
    ['0.0000001', '0.0000001'],
    ['--5', '-5'],
    ['1.2.3', '1.2'],
    ['<4 1\n4>', '<414>'],
    ['[1 2 0 R 3]', '[1 2 0 R 3]'],
    ['<</A 1 junk/B/C/D>>', '<</A 1/B /C>>'],
    ['<</A[1 2 endobj', '<</A [1 2]>>'],
  ])('writes text=%j back as %j', (text, expectedText) => {
    expect(serializeObject(parseText(text), { formatRef: String })).toBe(expectedText);
  });

  it('writes a change to a lazily parsed array', () => {
    const array = parseText('[1 2]');
    array.push(scope.context.obj(3));
    expect(serializeObject(array, { formatRef: String })).toBe('[1 2 3]');
  });

  it.each([
    ['(a\\\r\nb)', 'ab'],
    ['(\\101\\0613)', 'A13'],
    ['(\\(\\\\\\n\\q)', '(\\\nq'],
  ])('decodes the escapes of text=%j', (text, expectedBytes) => {
    expect(getByteString(parseText(text))).toBe(expectedBytes);
  });
});
