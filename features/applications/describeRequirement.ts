import type { Translation } from '@/hooks/useTranslation';
import type { Requirement } from './checklist';

function describeDimensions({ t }: Translation, { widthPx, heightPx }: Requirement): string | undefined {
  if (widthPx && heightPx) return `${widthPx} × ${heightPx} px`;
  if (widthPx) return t('applications.requirement.width', { value: widthPx });
  return heightPx ? t('applications.requirement.height', { value: heightPx }) : undefined;
}

function describeSizeRange({ t }: Translation, { minSizeKb, maxSizeKb }: Requirement): string | undefined {
  if (minSizeKb && maxSizeKb) return `${minSizeKb}–${maxSizeKb} KB`;
  if (maxSizeKb) return t('applications.requirement.maximum', { value: maxSizeKb });
  return minSizeKb ? t('applications.requirement.minimum', { value: minSizeKb }) : undefined;
}

/** Uses no-break spaces, and a word joiner after the dash of a range. */
function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0').replace('–', '–\u2060');
}

/** Returns, for example, "JPG · 200 × 230 px · 20–50 KB". */
export function describeRequirement(translation: Translation, requirement: Requirement): string {
  const parts = [
    requirement.format.toUpperCase(),
    describeDimensions(translation, requirement),
    describeSizeRange(translation, requirement),
  ];
  return parts.flatMap((part) => (part ? preventLineBreaks(part) : [])).join(' · ');
}
