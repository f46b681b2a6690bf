import { findNextOccurrence } from '@/features/tasks/recurrence';
import type { Task } from '@/features/tasks/task';
import { getNextOccurrence } from '@/features/tasks/taskRules';
import { createMessage } from '@/locales/translate';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@/utils/calendarDate';
import type { Reminder } from './reminder';
import { LOOKBACK_DAY_COUNT, type ReminderSources } from './reminderSources';
import { formatTargetRoute } from './targetRoute';

/** A repeating task has reminders for this many occurrences after the app was last open. */
const FUTURE_OCCURRENCE_COUNT = 14;

/** Includes the last missed occurrence of a monthly task, which gets the Inbox item. */
const MAX_MISSED_DAY_COUNT = 32;

const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

type TimeSpan = Pick<ReminderSources, 'reconciledAt' | 'now'>;

function createTaskReminder({ id, title, recurrence }: Task, dueAt: string, fireAtMs: number): Reminder {
  return {
    id: `task/${id}/${fireAtMs}`,
    sourceType: 'task',
    sourceId: id,
    fireAtMs,
    isRepeating: false,
    route: formatTargetRoute({ type: 'task', id, dueAtMs: recurrence ? Date.parse(dueAt) : undefined }),
    getContent: () => ({
      kind: 'reminder',
      title: createMessage('reminders.messages.text', { text: title }),
      body: [createMessage('reminders.messages.taskDue', { instant: dueAt })],
    }),
  };
}

/** Returns the due times that follow the current occurrence: the recently missed ones, then the future ones. */
function listLaterDueTimes(task: Task, { reconciledAt, now }: TimeSpan): string[] {
  if (task.recurrence === null) return [];
  const missedSinceMs = Math.max(reconciledAt.getTime(), now.getTime() - MAX_MISSED_DAY_COUNT * MS_PER_DAY);
  const startMs = Math.min(missedSinceMs, now.getTime() - LOOKBACK_DAY_COUNT * MS_PER_DAY);
  const nowAt = now.toISOString();
  const dueTimes: string[] = [];
  let occurrence = getNextOccurrence(task, new Date(startMs).toISOString());
  let futureCount = 0;
  while (occurrence && futureCount < FUTURE_OCCURRENCE_COUNT) {
    dueTimes.push(occurrence.dueAt);
    if (occurrence.dueAt > nowAt) futureCount += 1;
    occurrence = findNextOccurrence(occurrence);
  }
  return dueTimes;
}

/** A later occurrence keeps its reminder's id when it becomes the current one, so it is delivered once. */
export function listTaskReminders(task: Task, timeSpan: TimeSpan): Reminder[] {
  const { dueAt, reminderLeadMin, snooze } = task;
  if (dueAt === null || reminderLeadMin === null) return [];
  const createLeadReminder = (occurrenceDueAt: string): Reminder =>
    createTaskReminder(task, occurrenceDueAt, Date.parse(occurrenceDueAt) - reminderLeadMin * MS_PER_MINUTE);
  const reminders = [createLeadReminder(dueAt)];
  for (const laterDueAt of listLaterDueTimes(task, timeSpan)) {
    reminders.push({ ...createLeadReminder(laterDueAt), isRepeating: true });
  }
  if (snooze) {
    const reminder = createTaskReminder(task, snooze.dueAt, Date.parse(snooze.remindAt));
    reminders.push({ ...reminder, id: `${reminder.id}/snooze` });
  }
  return reminders;
}
