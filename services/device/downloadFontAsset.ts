import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { Asset } from 'expo-asset';
import type { StampFontId } from '@/services/interfaces/FontLoader';

const FONT_MODULES: Record<StampFontId, number> = {
  latin: Inter_700Bold,
  devanagari: NotoSansDevanagari_700Bold,
};

/** Returns a readable URI. An Android release keeps fonts as resources, which expo-asset copies to the cache. */
export async function downloadFontAsset(fontId: StampFontId): Promise<string> {
  const { localUri } = await Asset.fromModule(FONT_MODULES[fontId]).downloadAsync();
  if (localUri === null) throw new Error(`asset for fontId=${fontId} has no localUri`);
  return localUri;
}
