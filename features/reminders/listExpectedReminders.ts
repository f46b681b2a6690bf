import { getEndTime } from '@/features/focus/focusRules';
import type { FocusSession } from '@/features/focus/focusSession';
import type { Task } from '@/features/tasks/task';
import { getReminderTime } from '@/features/tasks/taskRules';
import { createMessage } from '@/locales/translate';
import { listGoalReminders } from './goalReminders';
import type { Reminder } from './reminder';
import type { ReminderSources } from './reminderSources';
import { listDigestReminders, listReviewReminders } from './summaryReminders';
import { formatTargetRoute } from './targetRoute';

function listTaskReminders(task: Task): Reminder[] {
  const { id, title, dueAt } = task;
  const fireAtMs = getReminderTime(task)?.getTime();
  if (fireAtMs === undefined || dueAt === null) return [];
  const route = formatTargetRoute({ type: 'task', id });
  return [
    {
      id: `${route}/${fireAtMs}`,
      sourceType: 'task',
      sourceId: id,
      fireAtMs,
      isRepeating: false,
      route,
      getContent: () => ({
        kind: 'reminder',
        title: createMessage('reminders.messages.text', { text: title }),
        body: [createMessage('reminders.messages.taskDue', { instant: dueAt })],
      }),
    },
  ];
}

function listFocusReminders(session: FocusSession): Reminder[] {
  // An open app completes the session at its end time, which must not cancel the notification as it arrives.
  const endTime =
    session.state === 'completed' && session.endedAt ? new Date(session.endedAt) : getEndTime(session);
  if (endTime === null) return [];
  return [
    {
      id: `focus/${session.id}/${endTime.getTime()}`,
      sourceType: 'focus',
      sourceId: session.id,
      fireAtMs: endTime.getTime(),
      isRepeating: false,
      route: formatTargetRoute({ type: 'focus' }),
      getContent: () => ({
        kind: null,
        title: createMessage('reminders.messages.focusEndTitle'),
        body: [createMessage('reminders.messages.focusEnd', { count: session.plannedMin })],
      }),
    },
  ];
}

/** Returns the past and future reminders that the records call for if they do not change again. */
export function listExpectedReminders(sources: ReminderSources): Reminder[] {
  return [
    ...(sources.focusSession ? listFocusReminders(sources.focusSession) : []),
    ...sources.openTasks.flatMap(listTaskReminders),
    ...sources.activeGoals.flatMap((goal) => listGoalReminders(goal, sources.dates)),
    ...listDigestReminders(sources),
    ...listReviewReminders(sources),
  ];
}
