import { createGoalStore } from '@/features/goals/goalStore';
import { createInboxStore } from '@/features/inbox/inboxStore';
import { listExpectedReminders } from '@/features/reminders/listExpectedReminders';
import { toInboxItems } from '@/features/reminders/reconciler';
import { readReminderSources } from '@/features/reminders/reminderSources';
import { formatTargetRoute } from '@/features/reminders/targetRoute';
import { createMessage } from '@/locales/translate';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { addCalendarDays, toCalendarDate, toInstant } from '@/utils/calendarDate';

/** Adds the items that the other samples would have produced since yesterday. Today's are unread. */
export async function addInboxSamples(runtime: AppRuntime): Promise<void> {
  const now = runtime.services.clock.getNow();
  const today = toCalendarDate(now);
  const yesterday = addCalendarDays(today, -1);
  const items = listExpectedReminders(await readReminderSources(runtime, now, now))
    .filter(({ fireAtMs }) => fireAtMs >= toInstant(yesterday).getTime() && fireAtMs <= now.getTime())
    .flatMap(toInboxItems)
    .map((item) => ({ ...item, read: new Date(item.createdAt) < toInstant(today) }));
  const goals = await runtime.getStore(createGoalStore).readActiveGoals();
  const habit = goals.find(({ currentStreak, type }) => type === 'habit' && currentStreak >= 7);
  if (habit?.lastCheckIn) {
    items.push({
      id: `milestone/${habit.id}/sample`,
      kind: 'milestone',
      title: createMessage('reminders.messages.milestoneTitle', { count: 7 }),
      body: [createMessage('reminders.messages.text', { text: habit.title })],
      targetRoute: formatTargetRoute({ type: 'goal', id: habit.id }),
      createdAt: toInstant(addCalendarDays(habit.lastCheckIn, 7 - habit.currentStreak), 7 * 60).toISOString(),
      read: true,
    });
  }
  await runtime.getStore(createInboxStore).addItems(items);
}
