import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { FontLoader, StampFontId } from '@/services/interfaces/FontLoader';

const FONTS_DIRECTORY = path.join(__dirname, '../../node_modules/@expo-google-fonts');
const FONT_PATHS: Record<StampFontId, string> = {
  latin: 'inter/700Bold/Inter_700Bold.ttf',
  devanagari: 'noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf',
};

export function createNodeFontLoader(): FontLoader {
  return {
    loadFontBytes: async (fontId) =>
      new Uint8Array(readFileSync(path.join(FONTS_DIRECTORY, FONT_PATHS[fontId]))),
  };
}
