import type { Translation } from '@/hooks/useTranslation';
import { WEEKDAYS } from '@/utils/calendarDate';
import type { Recurrence } from './recurrence';

/** Such as "Every day" or "Mon, Wed, Fri". */
export function formatRecurrence(
  { t, formatWeekday }: Translation,
  { frequency, weekdays }: Recurrence,
): string {
  if (frequency === 'monthly') return t('tasks.repeat.everyMonth');
  if (frequency === 'daily' || weekdays.length === WEEKDAYS.length) return t('tasks.repeat.everyDay');
  return weekdays.map((weekday) => formatWeekday(weekday, 'weekdayShort')).join(', ');
}
