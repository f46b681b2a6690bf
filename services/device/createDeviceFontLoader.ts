import { File } from 'expo-file-system';
import type { FontLoader } from '@/services/interfaces/FontLoader';
import { downloadFontAsset } from './downloadFontAsset';

export function createDeviceFontLoader(): FontLoader {
  return { loadFontBytes: async (fontId) => new File(await downloadFontAsset(fontId)).bytes() };
}
