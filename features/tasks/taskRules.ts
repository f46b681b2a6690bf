import {
  addCalendarDays,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  toCalendarDate,
  toInstant,
  type CalendarDate,
} from '@/utils/calendarDate';
import { findNextOccurrence, type Occurrence } from './recurrence';
import type { Task } from './task';

/** The due time of a task that has a day but no particular time. */
export const END_OF_DAY_MIN = MINUTES_PER_DAY - 1;

export interface TaskGroups {
  /** Due before the current minute. */
  overdue: Task[];
  today: Task[];
  /** Due after today. */
  upcoming: Task[];
  undated: Task[];
}

/** Returns `dueAt` minus the lead, before quiet hours apply, or null when the task has no reminder. */
export function getReminderTime(task: Pick<Task, 'dueAt' | 'reminderLeadMin' | 'done'>): Date | null {
  if (task.done || task.dueAt === null || task.reminderLeadMin === null) return null;
  return new Date(Date.parse(task.dueAt) - task.reminderLeadMin * MS_PER_MINUTE);
}

export function getDueDate({ dueAt }: Pick<Task, 'dueAt'>): CalendarDate | null {
  return dueAt === null ? null : toCalendarDate(new Date(dueAt));
}

/** A task becomes overdue when its due minute has ended. */
export function isTaskOverdue({ done, dueAt }: Task, now: Date): boolean {
  return !done && dueAt !== null && Date.parse(dueAt) + MS_PER_MINUTE <= now.getTime();
}

/** Returns the occurrence that a repeating task moves to when it is done at `doneAt`; undefined for other tasks. */
export function getNextOccurrence(
  { dueAt, recurrence }: Pick<Task, 'dueAt' | 'recurrence'>,
  doneAt?: string,
): Occurrence | undefined {
  return dueAt === null || recurrence === null
    ? undefined
    : findNextOccurrence({ dueAt, recurrence }, doneAt);
}

/** Returns the first reminder time after `now` of any occurrence, before quiet hours apply, or null. */
export function getNextReminderTime(
  task: Pick<Task, 'dueAt' | 'reminderLeadMin' | 'done' | 'recurrence'>,
  now: Date,
): Date | null {
  const reminderTime = getReminderTime(task);
  if (reminderTime === null || reminderTime > now) return reminderTime;
  const earliestDueAt = new Date(now.getTime() + (task.reminderLeadMin ?? 0) * MS_PER_MINUTE);
  const next = getNextOccurrence(task, earliestDueAt.toISOString());
  return next ? getReminderTime({ ...task, ...next }) : null;
}

/** Returns the tasks that are due on the local `date`, or that repeat on it. */
export function filterTasksDueOn(tasks: readonly Task[], date: CalendarDate): Task[] {
  const startAt = toInstant(date).toISOString();
  const endAt = toInstant(addCalendarDays(date, 1)).toISOString();
  const previousDayEndAt = toInstant(date, -1).toISOString();
  return tasks.filter((task) => {
    if (task.dueAt === null || task.dueAt >= endAt) return false;
    return task.dueAt >= startAt || getNextOccurrence(task, previousDayEndAt)?.recurrence.date === date;
  });
}

/** Returns the tasks that were due before the local `date` and do not repeat on it. */
export function filterTasksDueBefore(tasks: readonly Task[], date: CalendarDate): Task[] {
  const startAt = toInstant(date).toISOString();
  const earlierTasks = tasks.filter(({ dueAt }) => dueAt !== null && dueAt < startAt);
  const repeatingTasks = new Set(filterTasksDueOn(earlierTasks, date));
  return earlierTasks.filter((task) => !repeatingTasks.has(task));
}

/** Sorts by due time, then by creation time. */
export function sortTasks(tasks: readonly Task[]): Task[] {
  const getSortKey = ({ dueAt, createdAt, id }: Task): string => `${dueAt}/${createdAt}/${id}`;
  return [...tasks].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

export function groupOpenTasks(tasks: readonly Task[], now: Date): TaskGroups {
  const tomorrowAt = toInstant(addCalendarDays(toCalendarDate(now), 1)).toISOString();
  const groups: TaskGroups = { overdue: [], today: [], upcoming: [], undated: [] };
  for (const task of sortTasks(tasks)) {
    if (task.dueAt === null) groups.undated.push(task);
    else if (isTaskOverdue(task, now)) groups.overdue.push(task);
    else if (task.dueAt < tomorrowAt) groups.today.push(task);
    else groups.upcoming.push(task);
  }
  return groups;
}

export const TASK_FILTERS = ['today', 'upcoming', 'done'] as const;
export type TaskFilter = (typeof TASK_FILTERS)[number];

/** Returns the filter under which the task is listed. */
export function getTaskFilter(task: Pick<Task, 'dueAt' | 'done'>, today: CalendarDate): TaskFilter {
  if (task.done) return 'done';
  const dueDate = getDueDate(task);
  return dueDate !== null && dueDate <= today ? 'today' : 'upcoming';
}
