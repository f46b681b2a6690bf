import { listDueTimes, type Frequency } from '@/features/tasks/recurrence';
import type { Task } from '@/features/tasks/task';
import { createMessage } from '@/locales/translate';
import {
  addCalendarDays,
  countDaysBetween,
  MS_PER_MINUTE,
  toCalendarDate,
  type CalendarDate,
} from '@/utils/calendarDate';
import { clamp } from '@/utils/clamp';
import type { Reminder } from './reminder';
import { LOOKBACK_DAY_COUNT, type ReminderSources } from './reminderSources';
import { formatTargetRoute } from './targetRoute';

/** A repeating task has reminders for this many days after the app was last open. */
const HORIZON_DAY_COUNTS: Record<Frequency, number> = { daily: 14, weekly: 35, monthly: 93 };

/** Includes the last missed occurrence of a monthly task, which gets the Inbox item. */
const MAX_MISSED_DAY_COUNT = 32;

interface DateRange {
  /** The first date on which a reminder may have been missed or may still be held. */
  startDate: CalendarDate;
  today: CalendarDate;
}

function createTaskReminder(task: Task, dueAtMs: number, fireAtMs: number, isRepeating: boolean): Reminder {
  const { id, title, recurrence } = task;
  return {
    id: `task/${id}/${fireAtMs}`,
    sourceType: 'task',
    sourceId: id,
    fireAtMs,
    isRepeating,
    route: formatTargetRoute({ type: 'task', id, dueAtMs: recurrence ? dueAtMs : undefined }),
    getContent: () => ({
      kind: 'reminder',
      title: createMessage('reminders.messages.text', { text: title }),
      body: [createMessage('reminders.messages.taskDue', { instant: new Date(dueAtMs).toISOString() })],
    }),
  };
}

function getDateRange({ reconciledAt, now }: ReminderSources): DateRange {
  const today = toCalendarDate(now);
  const absentDayCount = countDaysBetween(toCalendarDate(reconciledAt), today);
  const pastDayCount = clamp(absentDayCount, LOOKBACK_DAY_COUNT, MAX_MISSED_DAY_COUNT);
  return { startDate: addCalendarDays(today, -pastDayCount), today };
}

/** Returns the due times in milliseconds of the occurrences that follow the current one. */
function listLaterDueTimes({ recurrence }: Task, dueAtMs: number, { startDate, today }: DateRange): number[] {
  if (recurrence === null) return [];
  const followingDate = addCalendarDays(recurrence.date, 1);
  const endDate = addCalendarDays(today, HORIZON_DAY_COUNTS[recurrence.frequency]);
  return listDueTimes(recurrence, followingDate > startDate ? followingDate : startDate, endDate).filter(
    (laterDueAtMs) => laterDueAtMs > dueAtMs,
  );
}

/** A later occurrence keeps its reminder's id when it becomes the current one, so it is delivered once. */
export function listTaskReminders(sources: ReminderSources): Reminder[] {
  const dateRange = getDateRange(sources);
  const reminders: Reminder[] = [];
  for (const task of sources.openTasks) {
    const { dueAt, reminderLeadMin, snooze } = task;
    if (dueAt === null || reminderLeadMin === null) continue;
    const [dueAtMs, leadMs] = [Date.parse(dueAt), reminderLeadMin * MS_PER_MINUTE];
    reminders.push(createTaskReminder(task, dueAtMs, dueAtMs - leadMs, false));
    for (const laterDueAtMs of listLaterDueTimes(task, dueAtMs, dateRange)) {
      reminders.push(createTaskReminder(task, laterDueAtMs, laterDueAtMs - leadMs, true));
    }
    if (snooze) {
      const reminder = createTaskReminder(task, Date.parse(snooze.dueAt), Date.parse(snooze.remindAt), false);
      reminders.push({ ...reminder, id: `${reminder.id}/snooze` });
    }
  }
  return reminders;
}
