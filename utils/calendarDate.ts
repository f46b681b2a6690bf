import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A local date as YYYY-MM-DD. Unlike an instant it has no time zone, and it sorts as text. */
export type CalendarDate = `${number}-${number}-${number}`;

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60_000;

export function isCalendarDate(text: string): text is CalendarDate {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

const padDigits = (value: number): string => String(value).padStart(2, '0');

export function toCalendarDate(instant: Date): CalendarDate {
  return `${instant.getFullYear()}-${padDigits(instant.getMonth() + 1)}-${padDigits(instant.getDate())}` as CalendarDate;
}

/** Returns the instant at which local wall clocks show `minuteOfDay` on `date`. */
export function toInstant(date: CalendarDate, minuteOfDay = 0): Date {
  const [year, month, day] = [date.slice(0, 4), date.slice(5, 7), date.slice(8)];
  return new Date(Number(year), Number(month) - 1, Number(day), 0, minuteOfDay);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toInstant(date), dayCount));
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  // A date without a time is parsed as UTC, in which every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / (MINUTES_PER_DAY * MS_PER_MINUTE);
}

export function listCalendarDates(startDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, offset) => addCalendarDays(startDate, offset));
}

/** Returns 0 for Sunday. */
export function getWeekday(date: CalendarDate): number {
  return toInstant(date).getDay();
}

export function getMinuteOfDay(instant: Date): number {
  return instant.getHours() * 60 + instant.getMinutes();
}

/** Converts a stored HH:mm time to minutes since midnight. */
export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

/** Converts minutes since midnight to a stored HH:mm time. */
export function toClockTime(minuteOfDay: number): string {
  return `${padDigits(Math.floor(minuteOfDay / 60))}:${padDigits(minuteOfDay % 60)}`;
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01` as CalendarDate;
}
