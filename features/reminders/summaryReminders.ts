import { getCompletion } from '@/features/planner/completion';
import { filterTasksDueBefore, filterTasksDueOn } from '@/features/tasks/taskRules';
import { createMessage, type Message, type TranslationKey } from '@/locales/translate';
import { addCalendarDays, parseClockTime, toInstant, type CalendarDate } from '@/utils/calendarDate';
import type { Reminder, ReminderContent } from './reminder';
import type { ReminderSources } from './reminderSources';
import { formatTargetRoute } from './targetRoute';
import type { WeekSummary } from './weekSummary';

const createCountMessage = (key: TranslationKey, count: number): Message => createMessage(key, { count });

function getDigestContent(
  sources: ReminderSources,
  date: CalendarDate,
  deliveryDate: CalendarDate,
): ReminderContent {
  const taskCount = filterTasksDueOn(sources.openTasks, date).length;
  const blockCount = sources.blocksByDate.get(date)?.length ?? 0;
  const previousDate = addCalendarDays(date, -1);
  const { percent } = getCompletion(sources.blocksByDate.get(previousDate) ?? []);
  const body =
    taskCount + blockCount === 0
      ? [createMessage('reminders.messages.nothingPlanned')]
      : [
          createCountMessage('reminders.messages.tasksDue', taskCount),
          createCountMessage('reminders.messages.blocks', blockCount),
        ];
  const overdueCount = filterTasksDueBefore(sources.openTasks, date).length;
  if (overdueCount > 0) body.push(createCountMessage('reminders.messages.tasksOverdue', overdueCount));
  if (percent !== null)
    body.push(createMessage('reminders.messages.completion', { date: previousDate, percent }));
  const title =
    deliveryDate === date
      ? createMessage('reminders.messages.digestTitle')
      : createMessage('reminders.messages.digestDateTitle', { date });
  return { kind: 'digest', title, body };
}

function getReviewContent({
  averagePercent,
  focusMin,
  doneTaskCount,
  streakChanges,
}: WeekSummary): ReminderContent {
  const longerCount = streakChanges.filter((change) => change.streak > change.previousStreak).length;
  const shorterCount = streakChanges.filter((change) => change.streak < change.previousStreak).length;
  const body = [
    averagePercent !== null &&
      createMessage('reminders.messages.averageCompletion', { percent: averagePercent }),
    createCountMessage('reminders.messages.focusMinutes', focusMin),
    createCountMessage('reminders.messages.tasksDone', doneTaskCount),
    longerCount > 0 && createCountMessage('reminders.messages.streaksUp', longerCount),
    shorterCount > 0 && createCountMessage('reminders.messages.streaksDown', shorterCount),
  ].filter((message) => message !== false);
  return { kind: 'review', title: createMessage('reminders.messages.reviewTitle'), body };
}

function createSummaryReminder(
  type: 'digest' | 'review',
  date: CalendarDate,
  clockTime: string,
  getContent: Reminder['getContent'],
): Reminder {
  const route = formatTargetRoute({ type, date });
  const fireAtMs = toInstant(date, parseClockTime(clockTime)).getTime();
  return {
    id: `${route}T${clockTime}`,
    sourceType: type,
    sourceId: null,
    fireAtMs,
    isRepeating: true,
    route,
    getContent,
  };
}

export function listDigestReminders(sources: ReminderSources): Reminder[] {
  if (!sources.settings.isDigestEnabled) return [];
  return sources.dates.map((date) =>
    createSummaryReminder('digest', date, sources.settings.digestTime, (deliveryDate) =>
      getDigestContent(sources, date, deliveryDate),
    ),
  );
}

export function listReviewReminders({ weekSummaries, settings }: ReminderSources): Reminder[] {
  return weekSummaries.map((summary) =>
    createSummaryReminder('review', summary.endDate, settings.reviewTime, () => getReviewContent(summary)),
  );
}
