import { boolean, number, object, string, type InferType, type StringSchema } from 'yup';
import { createMessage } from '@/locales/translate';
import { getMinuteOfDay, toCalendarDate, toInstant, type CalendarDate } from '@/utils/calendarDate';
import { MAX_TASK_NOTE_LENGTH, MAX_TASK_TITLE_LENGTH } from './task';
import { END_OF_DAY_MIN } from './taskRules';

const MORNING_MIN = 9 * 60;

/** Trimmed text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number): StringSchema<string> {
  return string().trim().max(maxLength, createMessage('tasks.errors.tooLong', { maxLength })).defined();
}

export function createTitleSchema(maxLength: number): StringSchema<string> {
  return createTextSchema(maxLength).required(createMessage('tasks.errors.titleRequired'));
}

export const taskFormSchema = object({
  title: createTitleSchema(MAX_TASK_TITLE_LENGTH),
  note: createTextSchema(MAX_TASK_NOTE_LENGTH),
  dueAt: string().nullable().defined(),
  reminderLeadMin: number().nullable().defined(),
  done: boolean().defined(),
});

export type TaskFormValues = InferType<typeof taskFormSchema>;

/**
 * Returns `dueAt` moved to `date`. A task without a due time gets 09:00, or for today the first whole hour that is
 * more than an hour away, which leaves room for every reminder lead.
 */
export function changeDueDate(dueAt: string | null, date: CalendarDate, now: Date): string {
  if (dueAt !== null) return toInstant(date, getMinuteOfDay(new Date(dueAt))).toISOString();
  const laterTodayMin = Math.min((now.getHours() + 2) * 60, END_OF_DAY_MIN);
  return toInstant(date, date === toCalendarDate(now) ? laterTodayMin : MORNING_MIN).toISOString();
}

/** Returns `dueAt` moved to `minuteOfDay`. A task without a due date gets today's. */
export function changeDueTime(dueAt: string | null, minuteOfDay: number, now: Date): string {
  return toInstant(toCalendarDate(dueAt === null ? now : new Date(dueAt)), minuteOfDay).toISOString();
}
