import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useRuntime';
import type { FontLoader } from '@/services/interfaces/FontLoader';
import type { TextOutline } from '@/services/pdf/stamps/TextOutline';

export interface WatermarkOutline {
  outline?: TextOutline;
  unsupportedCharacters: string[];
}

const NO_OUTLINE: WatermarkOutline = { unsupportedCharacters: [] };

async function loadOutline(fontLoader: FontLoader, text: string): Promise<WatermarkOutline> {
  const { shapeText } = await import('@/services/pdf/stamps/shapeText');
  const { findUnsupportedCharacters } = await import('@/services/pdf/stamps/findUnsupportedCharacters');
  return {
    outline: await shapeText(fontLoader, text),
    unsupportedCharacters: await findUnsupportedCharacters(fontLoader, text),
  };
}

/** Shapes `text` as the tool will. The previous result stays until the next one is ready. */
export function useWatermarkOutline(text: string): WatermarkOutline {
  const { fontLoader } = useServices();
  const [result, setResult] = useState(NO_OUTLINE);
  useEffect(() => {
    let isCurrent = true;
    // Without a preview the tool still runs, and reports the same failure itself.
    void loadOutline(fontLoader, text)
      .catch(() => NO_OUTLINE)
      .then((nextResult) => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [fontLoader, text]);
  return result;
}
