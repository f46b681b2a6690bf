// Each weight is imported from its own path; the packages' index files would bundle every weight.
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';

export const FONT_ASSETS = {
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  NotoSansDevanagari_500Medium,
  NotoSansDevanagari_600SemiBold,
  NotoSansDevanagari_700Bold,
};

type FontFamily = keyof typeof FONT_ASSETS;
export type FontWeight = 'regular' | 'semibold' | 'bold' | 'extraBold';

const FONT_FAMILIES: Record<FontWeight, { latin: FontFamily; devanagari: FontFamily }> = {
  regular: { latin: 'Inter_500Medium', devanagari: 'NotoSansDevanagari_500Medium' },
  semibold: { latin: 'Inter_600SemiBold', devanagari: 'NotoSansDevanagari_600SemiBold' },
  bold: { latin: 'Inter_700Bold', devanagari: 'NotoSansDevanagari_700Bold' },
  extraBold: { latin: 'Inter_800ExtraBold', devanagari: 'NotoSansDevanagari_700Bold' },
};

// Devanagari needs the taller line for vowel marks above and below.
const LINE_HEIGHT_RATIOS = { latin: 1.3, devanagari: 1.5 };

export interface FontStyle {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
}

/** Selects the font by the script of `text`, because people write Hindi in the English interface too. */
export function getFontStyle(text: string, fontSize: number, weight: FontWeight): FontStyle {
  const script = /[\u0900-\u097f]/.test(text) ? 'devanagari' : 'latin';
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIOS[script]);
  return { fontFamily: FONT_FAMILIES[weight][script], fontSize, lineHeight };
}
