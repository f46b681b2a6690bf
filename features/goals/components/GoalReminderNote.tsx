import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { isInQuietHours } from '@/features/reminders/quietHours';
import { useSettings } from '@/features/settings/settingsStore';
import { useTranslation } from '@/hooks/useTranslation';
import { parseClockTime } from '@/utils/calendarDate';

/** States the real delivery time when quiet hours move a goal's reminder. */
export function GoalReminderNote({ reminderTime }: { reminderTime: string }): ReactNode {
  const { t, formatTime } = useTranslation();
  const settings = useSettings();
  if (!isInQuietHours(parseClockTime(reminderTime), settings)) return null;
  const time = formatTime(parseClockTime(settings.quietEnd));
  return <Notice icon="weather-night" message={t('tasks.reminder.moved', { time })} />;
}
