import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { DeliveryNote } from '@/features/reminders/components/DeliveryNote';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import type { TaskFormValues } from '../taskForm';
import { getNextReminderTime } from '../taskRules';

/** Says when the reminder will arrive, or why it will not. */
export function ReminderNote({ task }: { task: TaskFormValues }): ReactNode {
  const { t } = useTranslation();
  const now = useNow('minute');
  if (task.reminderLeadMin === null || task.recurrence?.weekdays.length === 0) return null;
  if (!task.done) return <DeliveryNote fireAt={getNextReminderTime(task, now)} />;
  const message = t(task.recurrence ? 'tasks.reminder.occurrenceDone' : 'tasks.reminder.taskDone');
  return <Notice tone="neutral" message={message} />;
}
