import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { getDeliveryTime } from '@/features/reminders/quietHours';
import { useSettings } from '@/features/settings/settingsStore';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { toCalendarDate } from '@/utils/calendarDate';
import { formatInstant } from '../formatTaskTime';
import type { TaskFormValues } from '../taskForm';
import { getNextReminderTime } from '../taskRules';

/** Says when the reminder will arrive, or why it will not. */
export function ReminderNote({ task }: { task: TaskFormValues }): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const settings = useSettings();
  const now = useNow('minute');
  if (task.reminderLeadMin === null || task.recurrence?.weekdays.length === 0) return null;
  if (task.done) {
    const message = t(task.recurrence ? 'tasks.reminder.occurrenceDone' : 'tasks.reminder.taskDone');
    return <Notice tone="neutral" message={message} />;
  }
  const fireAt = getNextReminderTime(task, now);
  if (fireAt === null) return <Notice tone="warning" message={t('tasks.reminder.passed')} />;
  const deliveryTime = getDeliveryTime(fireAt, settings);
  const time = formatInstant(translation, deliveryTime, toCalendarDate(now));
  return deliveryTime > fireAt ? (
    <Notice icon="weather-night" message={t('tasks.reminder.moved', { time })} />
  ) : (
    <Notice icon="bell-ring-outline" message={t('tasks.reminder.scheduled', { time })} />
  );
}
