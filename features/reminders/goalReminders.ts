import type { Goal } from '@/features/goals/goal';
import { getStreakOnDate, hasCheckInOnDate } from '@/features/goals/goalRules';
import { createMessage, type Message } from '@/locales/translate';
import { addCalendarDays, parseClockTime, toInstant, type CalendarDate } from '@/utils/calendarDate';
import type { Reminder, ReminderContent } from './reminder';
import { formatTargetRoute } from './targetRoute';

function listGoalDates(goal: Goal, dates: readonly CalendarDate[]): readonly CalendarDate[] {
  if (goal.type === 'target') return dates;
  if (goal.type === 'milestone') return goal.dueDate ? [addCalendarDays(goal.dueDate, -1), goal.dueDate] : [];
  // A check-in on the next day also finishes a reminder that quiet hours held overnight.
  return dates.filter(
    (date, index) => !hasCheckInOnDate(goal, date) && !hasCheckInOnDate(goal, dates[index + 1] ?? date),
  );
}

function getGoalContent(goal: Goal, date: CalendarDate, deliveryDate: CalendarDate): ReminderContent {
  const title = createMessage('reminders.messages.text', { text: goal.title });
  const createContent = (body: Message, kind: ReminderContent['kind'] = 'reminder'): ReminderContent => ({
    kind,
    title,
    body: [body],
  });
  if (goal.type === 'milestone') {
    return createContent(createMessage('reminders.messages.goalDue', { date: goal.dueDate ?? date }));
  }
  if (goal.type === 'target') {
    const values = { current: goal.currentValue, target: `${goal.targetValue} ${goal.unit}`.trim() };
    return createContent(createMessage('reminders.messages.targetProgress', values));
  }
  const streak = getStreakOnDate(goal, date);
  if (streak === 0) return createContent(createMessage('reminders.messages.habit'));
  if (deliveryDate > date) return createContent(createMessage('reminders.messages.habitMissed'), 'streak');
  return createContent(createMessage('reminders.messages.streak', { count: streak }), 'streak');
}

export function listGoalReminders(goal: Goal, dates: readonly CalendarDate[]): Reminder[] {
  if (goal.reminderTime === null) return [];
  const minuteOfDay = parseClockTime(goal.reminderTime);
  const route = formatTargetRoute({ type: 'goal', id: goal.id });
  return listGoalDates(goal, dates).map((date) => ({
    id: `${route}/${date}T${goal.reminderTime}`,
    sourceType: 'goal',
    sourceId: goal.id,
    fireAtMs: toInstant(date, minuteOfDay).getTime(),
    isRepeating: goal.type !== 'milestone',
    route,
    getContent: (deliveryDate) => getGoalContent(goal, date, deliveryDate),
  }));
}
