import type { Translation } from '@/hooks/useTranslation';
import type { JobFailure } from '@/services/jobs/JobError';

const RANGE_ERROR_REASONS = ['empty', 'malformed', 'reversed', 'outOfRange', 'allPagesDeleted'] as const;

/** Returns the sentence that tells the user why a file or a job failed. */
export function translateJobFailure({ t, formatNumber }: Translation, { code, details }: JobFailure): string {
  const rangeReason = RANGE_ERROR_REASONS.find((reason) => reason === details.reason);
  if (rangeReason) return t(`tools.ranges.errors.${rangeReason}`, details);
  if (details.reason === 'dimensionOutOfRange') return t('imageTools.errors.dimensionOutOfRange', details);
  if (code === 'targetSizeUnreachable') {
    // Rounded up, so that the size it names is one that works as a limit.
    const sizeKb = Math.ceil(Number(details.smallestSizeBytes) / 1000);
    return t('tools.errors.targetSizeUnreachable', { size: `${formatNumber(sizeKb)} KB` });
  }
  return t(`tools.errors.${code}`, details);
}
