import type { Translation } from '@/hooks/useTranslation';
import type { Message } from '@/locales/translate';
import { getMinuteOfDay, isCalendarDate, toCalendarDate, type CalendarDate } from '@/utils/calendarDate';
import type { ReminderContent } from './reminder';

export interface ReminderText {
  title: string;
  body: string;
}

/** `values.date` is shown relative to `today`, and `values.instant` fills both `%{date}` and `%{time}`. */
function formatMessage({ key, values = {} }: Message, translation: Translation, today: CalendarDate): string {
  // The user's own text needs no lookup, and it is nearly half of all messages.
  if (key === 'reminders.messages.text') return String(values.text);
  const { t, formatRelativeDate, formatTime } = translation;
  if (values.instant !== undefined) {
    const instant = new Date(values.instant);
    const date = formatRelativeDate(toCalendarDate(instant), today);
    return t(key, { ...values, date, time: formatTime(getMinuteOfDay(instant)) });
  }
  const date = String(values.date);
  return t(key, isCalendarDate(date) ? { ...values, date: formatRelativeDate(date, today) } : values);
}

/** `today` is the date on which the text is read. */
export function formatReminderText(
  { title, body }: Pick<ReminderContent, 'title' | 'body'>,
  translation: Translation,
  today: CalendarDate,
): ReminderText {
  return {
    title: formatMessage(title, translation, today),
    body: body.map((message) => formatMessage(message, translation, today)).join(' · '),
  };
}
