import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { getDeliveryTime } from '@/features/reminders/quietHours';
import { useSettings } from '@/features/settings/settingsStore';
import { formatInstant } from '@/features/tasks/formatTaskTime';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { toCalendarDate } from '@/utils/calendarDate';

/** Says when a reminder for `fireAt` will arrive, or that it will not. Null is a time that has passed. */
export function DeliveryNote({ fireAt }: { fireAt: Date | null }): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const settings = useSettings();
  const now = useNow('minute');
  if (fireAt === null || fireAt <= now) return <Notice tone="warning" message={t('tasks.reminder.passed')} />;
  const deliveryTime = getDeliveryTime(fireAt, settings);
  const time = formatInstant(translation, deliveryTime, toCalendarDate(now));
  return deliveryTime > fireAt ? (
    <Notice icon="weather-night" message={t('tasks.reminder.moved', { time })} />
  ) : (
    <Notice icon="bell-ring-outline" message={t('tasks.reminder.scheduled', { time })} />
  );
}
