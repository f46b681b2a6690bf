import {
  addCalendarDays,
  getWeekday,
  listCalendarDates,
  WEEKDAYS,
  type CalendarDate,
} from '@/utils/calendarDate';

/** Returns Sunday to Saturday of the week of `date`. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  return listCalendarDates(addCalendarDays(date, -getWeekday(date)), WEEKDAYS.length);
}
