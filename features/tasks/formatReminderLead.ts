import type { Translation } from '@/hooks/useTranslation';

export function formatReminderLead({ t, formatDuration }: Translation, leadMin: number | null): string {
  if (leadMin === null) return t('tasks.leads.none');
  if (leadMin === 0) return t('tasks.leads.atDueTime');
  return t('tasks.leads.before', { duration: formatDuration(leadMin) });
}
