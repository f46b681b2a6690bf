import type { StampFontId } from '@/services/interfaces/FontLoader';
import type { StampFonts } from './stampFonts';

export interface FontRun {
  fontId: StampFontId;
  text: string;
}

const DEVANAGARI_PATTERN = /[\u0900-\u097f\u1cd0-\u1cff\ua8e0-\ua8ff]/;
// The joiners select half forms and explicit viramas, so they stay in the run of the preceding letter.
const JOINER_PATTERN = /[\u200c\u200d]/;
// Soft hyphens, direction marks and variation selectors arrive with pasted text and have no outline.
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;

/** Returns the words of each non-empty line of `text`. */
export function splitWords(text: string): string[][] {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFC')
    .split(/[\r\n]+/)
    .map((line) => line.split(/\s+/).filter(Boolean))
    .filter((words) => words.length > 0);
}

/** Returns undefined when neither font has `character`. */
export function findFontId(fonts: StampFonts, character: string): StampFontId | undefined {
  const fontIds: StampFontId[] = DEVANAGARI_PATTERN.test(character)
    ? ['devanagari']
    : ['latin', 'devanagari'];
  return fontIds.find((fontId) => fonts[fontId].hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

/** Splits `word` where its font changes. Characters that neither font has are left out. */
export function splitFontRuns(fonts: StampFonts, word: string): FontRun[] {
  const runs: FontRun[] = [];
  for (const character of word) {
    const lastRun = runs[runs.length - 1];
    const fontId = JOINER_PATTERN.test(character) ? lastRun?.fontId : findFontId(fonts, character);
    if (lastRun && lastRun.fontId === fontId) lastRun.text += character;
    else if (fontId) runs.push({ fontId, text: character });
  }
  return runs;
}
