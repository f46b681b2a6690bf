import type { Translation } from '@/hooks/useTranslation';
import { getMinuteOfDay, toCalendarDate, type CalendarDate } from '@/utils/calendarDate';
import type { Task } from './task';
import { END_OF_DAY_MIN } from './taskRules';

/** Such as "Tomorrow, 7:00 AM". */
export function formatInstant(translation: Translation, instant: Date, today: CalendarDate): string {
  return translation.t('tasks.dateAndTime', {
    date: translation.formatRelativeDate(toCalendarDate(instant), today),
    time: translation.formatTime(getMinuteOfDay(instant)),
  });
}

/** Describes when the task was done or is due. The date is left out when it equals `impliedDate`. */
export function formatTaskTime(
  translation: Translation,
  { dueAt, doneAt }: Task,
  today: CalendarDate,
  impliedDate: CalendarDate,
): string | undefined {
  const { t, formatTime, formatRelativeDate } = translation;
  if (doneAt !== null) return t('tasks.doneAt', { time: formatTime(getMinuteOfDay(new Date(doneAt))) });
  if (dueAt === null) return undefined;
  const instant = new Date(dueAt);
  const [date, minuteOfDay] = [toCalendarDate(instant), getMinuteOfDay(instant)];
  if (minuteOfDay === END_OF_DAY_MIN)
    return date === impliedDate ? t('tasks.endOfDay') : formatRelativeDate(date, today);
  return date === impliedDate ? formatTime(minuteOfDay) : formatInstant(translation, instant, today);
}
