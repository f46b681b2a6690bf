import { translateJobFailure } from '@/features/tools/translateJobFailure';
import type { Translation } from '@/hooks/useTranslation';
import type { DocumentFormat } from './checklist';
import type { PreparationFailure } from './prepareDocument';

/** Returns why a document was not checked off, and what to do about it. */
export function translatePreparationFailure(
  translation: Translation,
  result: PreparationFailure,
  format: DocumentFormat,
): string {
  const { t, formatNumber } = translation;
  // Rounded up, so that a size just over the limit is not shown as the limit itself.
  const formatSize = (sizeBytes: number): string => `${formatNumber(Math.ceil(sizeBytes / 1000))} KB`;
  if (result.state === 'mismatched') {
    const values = { format: format.toUpperCase(), size: formatSize(result.sizeBytes) };
    return t(`applications.failures.mismatch.${result.mismatch}`, values);
  }

  const { code, details } = result.failure;
  if (details.reason === 'dimensionOutOfRange')
    return t('applications.failures.dimensionOutOfRange', details);
  switch (code) {
    case 'targetSizeUnreachable':
      return t(`applications.failures.unreachable.${format}`, {
        size: formatSize(Number(details.smallestSizeBytes)),
      });
    case 'notEnoughSpace':
    case 'interrupted':
      return t(`applications.failures.${code}`);
    case 'missingFile':
      return translateJobFailure(translation, result.failure);
    default:
      return t('applications.failures.unreadable');
  }
}
