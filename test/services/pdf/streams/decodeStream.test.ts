import fc from 'fast-check';
import { deflateSync, inflateSync } from 'node:zlib';
import { PDFContext } from 'pdf-lib/cjs';
import { decodeStream } from '@/services/pdf/streams/decodeStream';
import { deflateChunks } from '@/services/pdf/streams/deflateChunks';
import { toBytes, toText } from '@/test/support/pdf/buildPdf';

const context = PDFContext.create();

function createFlateStream(bytes: number[] | Uint8Array, parameters?: Record<string, number>) {
  return context.stream(new Uint8Array(deflateSync(new Uint8Array(bytes))), {
    Filter: 'FlateDecode',
    DecodeParms: parameters,
  });
}

describe('deflateChunks', () => {
  it('writes data that zlib inflates, for any chunk lengths', () => {
    const chunkArbitrary = fc
      .tuple(fc.uint8Array({ minLength: 1, maxLength: 4000, size: 'max' }), fc.nat(70_000))
      .map(([pattern, length]) => new Uint8Array(Buffer.alloc(length, pattern)));
    fc.assert(
      fc.property(fc.array(chunkArbitrary, { maxLength: 6 }), (chunks) => {
        const deflated = Buffer.concat([...deflateChunks(chunks, 1)]);
        expect(inflateSync(deflated).equals(Buffer.concat(chunks))).toBe(true);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('decodeStream', () => {
  it('inverts deflate for data of any length', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 20_000, size: 'max' }), (bytes) => {
        expect(toText(decodeStream(createFlateStream(bytes)))).toBe(toText(bytes));
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it.each([
    ['ASCIIHexDecode', '41 42>', 'AB'],
    ['A85', '87cURDZ~>', 'Hello'],
    ['RunLengthDecode', '\xfeA\x00B\x80', 'AAAB'],
    ['LZWDecode', '\x80\x0b\x60\x50\x22\x0c\x0c\x85\x01', '-----A---B'],
    [['AHx', 'DCTDecode'], '4142>', 'AB'],
  ])('decodes filter=%s', (filter, data, expectedText) => {
    expect(toText(decodeStream(context.stream(toBytes(data), { Filter: filter })))).toBe(expectedText);
  });

  it('reverses every PNG row filter', () => {
    const rows = [0, 10, 20, 1, 1, 1, 2, 5, 5, 3, 1, 1, 4, 1, 1];
    expect([...decodeStream(createFlateStream(rows, { Predictor: 15, Columns: 2 }))]).toEqual([
      10, 20, 1, 2, 6, 7, 4, 6, 5, 7,
    ]);
  });

  it('reverses the TIFF predictor', () => {
    expect([
      ...decodeStream(createFlateStream([1, 2, 1, 1], { Predictor: 2, Colors: 2, Columns: 2 })),
    ]).toEqual([1, 2, 2, 3]);
  });

  it('rejects output past maxLength', () => {
    expect(() => decodeStream(createFlateStream(new Uint8Array(101)), 100)).toThrow(
      expect.objectContaining({ code: 'fileTooLarge' }),
    );
  });

  it('rejects invalid deflate data', () => {
    const stream = context.stream(toBytes('x\x9c\xff\xff\xff'), { Filter: 'FlateDecode' });
    expect(() => decodeStream(stream)).toThrow(expect.objectContaining({ code: 'corruptFile' }));
  });
});
