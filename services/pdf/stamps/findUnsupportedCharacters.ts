import type { FontLoader } from '@/services/interfaces/FontLoader';
import { findFontId, splitWords } from './splitFontRuns';
import { loadStampFonts } from './stampFonts';

/** Returns each character of `text` that the watermark fonts lack, once, in order of appearance. */
export async function findUnsupportedCharacters(fontLoader: FontLoader, text: string): Promise<string[]> {
  const fonts = await loadStampFonts(fontLoader);
  const characters = new Set(splitWords(text).flat().join(''));
  return [...characters].filter((character) => !findFontId(fonts, character));
}
