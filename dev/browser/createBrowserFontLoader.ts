import { downloadFontAsset } from '@/services/device/downloadFontAsset';
import type { FontLoader } from '@/services/interfaces/FontLoader';

export function createBrowserFontLoader(): FontLoader {
  return {
    async loadFontBytes(fontId) {
      const response = await fetch(await downloadFontAsset(fontId));
      if (!response.ok) throw new Error(`request for fontId=${fontId} failed with status=${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
