import { create, type Font } from 'fontkit';
import type { FontLoader, StampFontId } from '@/services/interfaces/FontLoader';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';

export type StampFonts = Record<StampFontId, Font>;

// Inter's contextual alternates would turn typed text such as "->" or "3x4" into other symbols.
export const FEATURE_OVERRIDES: Record<StampFontId, Record<string, boolean>> = {
  latin: { calt: false },
  devanagari: {},
};
const COMPONENT_RANGES: Record<StampFontId, [number, number]> = {
  latin: [0x20, 0x7e],
  devanagari: [0x900, 0x97f],
};
const SAMPLE_LETTERS: Record<StampFontId, string> = { latin: 'A', devanagari: 'क' };

const fontsByLoader = new WeakMap<FontLoader, StampFonts>();
const preparedFonts = new WeakSet<Font>();

async function loadFont(fontLoader: FontLoader, fontId: StampFontId): Promise<Font> {
  const font = create(await fontLoader.loadFontBytes(fontId));
  if ('fonts' in font) throw new Error(`fontId=${fontId} is a font collection`);
  // fontkit caches a glyph with the code points of its first use. One that is first loaded as a component of
  // another glyph has none, and later text with it gets a dotted circle or a misplaced mark.
  const [firstCodePoint, lastCodePoint] = COMPONENT_RANGES[fontId];
  for (let codePoint = firstCodePoint; codePoint <= lastCodePoint; codePoint += 1) {
    font.glyphForCodePoint(codePoint);
  }
  return font;
}

/** The fonts are kept, because the preview shapes its text again after each keystroke. */
export async function loadStampFonts(fontLoader: FontLoader): Promise<StampFonts> {
  const fonts = fontsByLoader.get(fontLoader) ?? {
    latin: await loadFont(fontLoader, 'latin'),
    devanagari: await loadFont(fontLoader, 'devanagari'),
  };
  fontsByLoader.set(fontLoader, fonts);
  return fonts;
}

/**
 * fontkit parses a feature's tables on first use, which takes about 100 ms for all of them without a JIT.
 * Shaping one letter with one feature at a time divides that work into steps.
 */
export async function prepareFont(font: Font, fontId: StampFontId, checkpoint: Checkpoint): Promise<void> {
  if (preparedFonts.has(font)) return;
  const tags = font.availableFeatures;
  for (const enabledTag of tags) {
    const disabledFeatures = Object.fromEntries(
      tags.filter((tag) => tag !== enabledTag).map((tag) => [tag, false]),
    );
    font.layout(SAMPLE_LETTERS[fontId], { ...disabledFeatures, ...FEATURE_OVERRIDES[fontId] });
    await checkpoint.yieldIfDue();
  }
  preparedFonts.add(font);
}
