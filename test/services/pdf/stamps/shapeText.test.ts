import fc from 'fast-check';
import { createNodeFontLoader } from '@/dev/node/createNodeFontLoader';
import { findUnsupportedCharacters } from '@/services/pdf/stamps/findUnsupportedCharacters';
import { shapeText } from '@/services/pdf/stamps/shapeText';
import { formatSvgPath } from '@/services/pdf/stamps/TextOutline';

const fontLoader = createNodeFontLoader();
const shape = (text: string) => shapeText(fontLoader, text);

describe('findUnsupportedCharacters', () => {
  it.each(['गोपनीय ₹500 DRAFT', 'Café – “copy” №1', 'क्\u200dष\u200b\tA\nB\u200e'])(
    'accepts %j',
    async (text) => {
      expect(await findUnsupportedCharacters(fontLoader, text)).toEqual([]);
    },
  );

  it('lists each missing character once', async () => {
    expect(await findUnsupportedCharacters(fontLoader, 'A 密 🙂 密')).toEqual(['密', '🙂']);
  });
});

describe('shapeText', () => {
  it('joins a conjunct into a form that is narrower than its letters', async () => {
    expect((await shape('क्ष')).width).toBeLessThan(0.7 * (await shape('कष')).width);
  });

  it('draws the vowel sign i before its consonant', async () => {
    const getLastX = async (text: string) => (await shape(text)).segments.at(-2)?.coordinates.at(-2) ?? NaN;
    // The consonant is the last glyph in both, moved right by the width of the sign.
    expect((await getLastX('कि')) - (await getLastX('क'))).toBe(294);
  });

  it.each(['पढ़ें', 'छुट्टियाँ', 'अँ'])('shapes %s the same after other words as in a new font', async (word) => {
    const usedFontLoader = createNodeFontLoader();
    await shapeText(usedFontLoader, 'ज़रूरी र्थीं कर्मों किं हूँ ऑफ़िस ॐ ढ़ूँ');
    const expectedPath = formatSvgPath(await shapeText(createNodeFontLoader(), word));
    expect(formatSvgPath(await shapeText(usedFontLoader, word))).toBe(expectedPath);
  });

  it('keeps a short phrase on one line', async () => {
    expect((await shape('गोपनीय क्षत्रिय नियुक्ति ₹500 DRAFT')).height).toBeLessThan(1400);
  });

  it('wraps a long sentence onto three lines', async () => {
    const { height } = await shape(
      'Only for KYC with State Bank of India on 11 Jan 2027, not valid for any other purpose',
    );
    expect(Math.ceil(height / 1400)).toBe(3);
  });

  it('returns an empty outline for invisible text', async () => {
    expect(await shape('\u200b')).toEqual({ segments: [], width: 0, height: 0 });
  });

  it('keeps any Devanagari and Latin text inside the size that it reports', async () => {
    const character = fc.oneof(
      fc.integer({ min: 0x900, max: 0x97f }),
      fc.constantFrom(0x20, 0x41, 0x301, 0x94d, 0x200d),
    );
    const property = fc.asyncProperty(fc.array(character, { maxLength: 12 }), async (codePoints) => {
      const { segments, width, height } = await shape(String.fromCodePoint(...codePoints));
      const outliers = segments.filter(({ coordinates }) =>
        coordinates.some((value, index) => !(value >= 0 && value <= (index % 2 === 0 ? width : height))),
      );
      expect(outliers).toEqual([]);
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
