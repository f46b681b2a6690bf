import { getEndTime } from '@/features/focus/focusRules';
import type { FocusSession } from '@/features/focus/focusSession';
import { createMessage } from '@/locales/translate';
import { listBlockReminders } from './blockReminders';
import { listGoalReminders } from './goalReminders';
import type { Reminder } from './reminder';
import type { ReminderSources } from './reminderSources';
import { listDigestReminders, listReviewReminders } from './summaryReminders';
import { formatTargetRoute } from './targetRoute';
import { listTaskReminders } from './taskReminders';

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
    ...listTaskReminders(sources),
    ...listBlockReminders(sources),
    ...sources.activeGoals.flatMap((goal) => listGoalReminders(goal, sources.dates)),
    ...listDigestReminders(sources),
    ...listReviewReminders(sources),
  ];
}
