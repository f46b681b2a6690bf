import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { array, number, object, string, type InferType } from 'yup';
import {
  addCalendarDays,
  countDaysBetween,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  toCalendarDate,
  toInstant,
  type CalendarDate,
} from '@/utils/calendarDate';
import { calendarDateSchema } from '@/utils/fieldSchemas';

export const SHORTEST_MONTH_DAY_COUNT = 28;

export const FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** The rule is separate from `dueAt`, so a short month, a skipped hour or a moved occurrence does not shift it. */
export const recurrenceSchema = object({
  frequency: string().oneOf(FREQUENCIES).required(),
  /** Applies to `weekly`. 0 is Sunday. */
  weekdays: array(number().integer().min(0).max(6).required()).min(1).required(),
  /** Applies to `monthly`. A month with fewer days uses its last day. */
  dayOfMonth: number().integer().min(1).max(31).required(),
  minuteOfDay: number().integer().min(0).lessThan(MINUTES_PER_DAY).required(),
  /** The date that the rule gave the current occurrence. */
  date: calendarDateSchema.required(),
});

export type Recurrence = InferType<typeof recurrenceSchema>;

export interface Occurrence {
  dueAt: string;
  recurrence: Recurrence;
}

/** Returns the rule whose weekday, day of month and time are those of `dueAt`. */
export function createRecurrence(frequency: Frequency, dueAt: string): Recurrence {
  const instant = new Date(dueAt);
  return {
    frequency,
    weekdays: [instant.getDay()],
    dayOfMonth: instant.getDate(),
    minuteOfDay: getMinuteOfDay(instant),
    date: toCalendarDate(instant),
  };
}

function matchesRecurrence({ frequency, weekdays, dayOfMonth }: Recurrence, day: Date): boolean {
  if (frequency === 'daily') return true;
  if (frequency === 'weekly') return weekdays.includes(day.getDay());
  if (day.getDate() < SHORTEST_MONTH_DAY_COUNT) return day.getDate() === dayOfMonth;
  return day.getDate() === Math.min(dayOfMonth, getDaysInMonth(day));
}

/** Returns the first occurrence on or after `startDate`. A weekly `recurrence` must have a weekday. */
export function findOccurrenceFrom(recurrence: Recurrence, startDate: CalendarDate): Occurrence {
  const day = toInstant(startDate);
  while (!matchesRecurrence(recurrence, day)) day.setDate(day.getDate() + 1);
  const date = toCalendarDate(day);
  const dueAt = toInstant(date, recurrence.minuteOfDay).toISOString();
  return { dueAt, recurrence: { ...recurrence, date } };
}

/** Returns the first occurrence that follows `current` and is due after `afterAt`, so missed ones are skipped. */
export function findNextOccurrence(current: Occurrence, afterAt = current.dueAt): Occurrence {
  const thresholdAt = afterAt > current.dueAt ? afterAt : current.dueAt;
  const thresholdDate = toCalendarDate(new Date(thresholdAt));
  const followingDate = addCalendarDays(current.recurrence.date, 1);
  const startDate = thresholdDate > followingDate ? thresholdDate : followingDate;
  const occurrence = findOccurrenceFrom(current.recurrence, startDate);
  if (occurrence.dueAt > thresholdAt) return occurrence;
  return findOccurrenceFrom(current.recurrence, addCalendarDays(startDate, 1));
}

/** Returns the due times from `startDate` through `endDate`, in milliseconds, without building each occurrence. */
export function listDueTimes(
  recurrence: Recurrence,
  startDate: CalendarDate,
  endDate: CalendarDate,
): number[] {
  const dueTimesMs: number[] = [];
  const day = toInstant(startDate);
  for (let dayCount = countDaysBetween(startDate, endDate); dayCount >= 0; dayCount -= 1) {
    if (matchesRecurrence(recurrence, day))
      dueTimesMs.push(new Date(day).setHours(0, recurrence.minuteOfDay));
    day.setDate(day.getDate() + 1);
  }
  return dueTimesMs;
}
