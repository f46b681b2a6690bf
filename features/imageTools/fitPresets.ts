export interface FitRequirements {
  widthPx?: number;
  heightPx?: number;
  minSizeKb?: number;
  maxSizeKb?: number;
}

/** What Indian examination and recruitment forms commonly ask for. */
export const FIT_PRESETS = {
  photo: { widthPx: 200, heightPx: 230, minSizeKb: 20, maxSizeKb: 50 },
  signature: { widthPx: 140, heightPx: 60, minSizeKb: 10, maxSizeKb: 20 },
  thumbImpression: { widthPx: 240, heightPx: 240, minSizeKb: 20, maxSizeKb: 50 },
  declaration: { widthPx: 800, heightPx: 400, minSizeKb: 50, maxSizeKb: 100 },
  /** 35 x 45 mm at 300 dpi. */
  passportPhoto: { widthPx: 413, heightPx: 531, maxSizeKb: 100 },
  document: { maxSizeKb: 200 },
} satisfies Record<string, FitRequirements>;

export type FitPresetId = keyof typeof FIT_PRESETS;

export const FIT_PRESET_IDS: FitPresetId[] = [
  'photo',
  'signature',
  'thumbImpression',
  'declaration',
  'passportPhoto',
  'document',
];

export function findFitPreset(requirements: FitRequirements): FitPresetId | undefined {
  const keys = ['widthPx', 'heightPx', 'minSizeKb', 'maxSizeKb'] as const;
  return FIT_PRESET_IDS.find((presetId) => {
    const preset: FitRequirements = FIT_PRESETS[presetId];
    return keys.every((key) => preset[key] === requirements[key]);
  });
}
