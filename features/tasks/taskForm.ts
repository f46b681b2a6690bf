import { boolean, mixed, number, object, string, type InferType, type StringSchema } from 'yup';
import { fileIdsSchema, MAX_ATTACHMENT_COUNT } from '@/features/attachments/attachment';
import { createMessage } from '@/locales/translate';
import { splitFileName } from '@/services/files/fileNames';
import {
  addCalendarDays,
  getMinuteOfDay,
  toCalendarDate,
  toInstant,
  type CalendarDate,
} from '@/utils/calendarDate';
import { createRecurrence, findOccurrenceFrom, type Recurrence } from './recurrence';
import { MAX_TASK_NOTE_LENGTH, MAX_TASK_TITLE_LENGTH, type Task, type TaskDraft } from './task';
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
  fileIds: fileIdsSchema,
  recurrence: mixed<Recurrence>()
    .nullable()
    .defined()
    .test('weekdays', createMessage('tasks.errors.weekdayRequired'), (rule) => rule?.weekdays.length !== 0),
});

export type TaskFormValues = InferType<typeof taskFormSchema>;
export type Schedule = Pick<TaskFormValues, 'dueAt' | 'recurrence'>;

export function getFormValues(task: Task | undefined, defaultLeadMin: number | null): TaskFormValues {
  return {
    title: task?.title ?? '',
    note: task?.note ?? '',
    dueAt: task?.dueAt ?? null,
    // An undated task has no lead, so the default is ready for when it gets a date.
    reminderLeadMin: task?.dueAt ? task.reminderLeadMin : defaultLeadMin,
    done: task?.done ?? false,
    fileIds: task?.fileIds ?? [],
    recurrence: task?.recurrence ?? null,
  };
}

/** Returns the values of a new task that reminds the user of `files` tomorrow morning. */
export function getFileReminderValues(
  files: readonly { id: string; name: string }[],
  defaultLeadMin: number | null,
  today: CalendarDate,
): TaskFormValues {
  return {
    ...getFormValues(undefined, defaultLeadMin ?? 0),
    title: splitFileName(files[0]?.name ?? '').baseName,
    dueAt: toInstant(addCalendarDays(today, 1), MORNING_MIN).toISOString(),
    fileIds: files.slice(0, MAX_ATTACHMENT_COUNT).map(({ id }) => id),
  };
}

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

/** Returns `schedule` with a new `dueAt`. The rule takes over the date or the time, whichever changed. */
export function changeDueAt(schedule: Schedule, dueAt: string | null): Schedule {
  const { recurrence } = schedule;
  if (dueAt === null || schedule.dueAt === null || recurrence === null) return { dueAt, recurrence: null };
  const previous = createRecurrence(recurrence.frequency, schedule.dueAt);
  const { date, dayOfMonth, weekdays, minuteOfDay } = createRecurrence(recurrence.frequency, dueAt);
  if (date === previous.date) {
    return minuteOfDay === previous.minuteOfDay
      ? schedule
      : { dueAt, recurrence: { ...recurrence, minuteOfDay } };
  }
  // A single weekday follows the date; several were chosen on purpose and stay.
  const nextWeekdays = recurrence.weekdays.length > 1 ? recurrence.weekdays : weekdays;
  return { dueAt, recurrence: { ...recurrence, date, dayOfMonth, weekdays: nextWeekdays } };
}

/** Moves a due date that is not one of the chosen weekdays forward to the first that is. */
export function alignSchedule({ dueAt, recurrence }: Schedule): Schedule {
  if (recurrence === null || recurrence.weekdays.length === 0) return { dueAt, recurrence };
  const first = findOccurrenceFrom(recurrence, recurrence.date);
  return first.recurrence.date === recurrence.date ? { dueAt, recurrence } : first;
}

export function toTaskDraft(values: TaskFormValues): TaskDraft {
  const { title, note, fileIds, dueAt, reminderLeadMin } = values;
  return {
    title,
    note,
    fileIds,
    ...alignSchedule(values),
    reminderLeadMin: dueAt === null ? null : reminderLeadMin,
  };
}

/** Leaves out a schedule that was not edited, because a notification's Done can advance it while the editor is open. */
export function getTaskChanges(initialValues: TaskFormValues, values: TaskFormValues): Partial<TaskDraft> {
  const { dueAt, recurrence, ...otherFields } = toTaskDraft(values);
  const isScheduleEdited =
    values.dueAt !== initialValues.dueAt || values.recurrence !== initialValues.recurrence;
  return isScheduleEdited ? { ...otherFields, dueAt, recurrence } : otherFields;
}
