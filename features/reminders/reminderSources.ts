import {
  CURRENT_FOCUS_KEY,
  currentFocusCollection,
  focusHistoryCollection,
  type FocusSession,
} from '@/features/focus/focusSession';
import { goalCollection, type Goal } from '@/features/goals/goal';
import { createGoalStore } from '@/features/goals/goalStore';
import { blockDayCollection, type Block } from '@/features/planner/block';
import { settingsCollection, type Settings } from '@/features/settings/settings';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { taskCollection, type Task } from '@/features/tasks/task';
import { createTaskStore } from '@/features/tasks/taskStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { CollectionDefinition } from '@/services/storage/Collection';
import {
  addCalendarDays,
  countDaysBetween,
  getWeekday,
  listCalendarDates,
  toCalendarDate,
  type CalendarDate,
} from '@/utils/calendarDate';
import { DAYS_PER_WEEK, readWeekSummary, type WeekSummary } from './weekSummary';

/** Repeating reminders continue for this many days after the app was last open. */
const HORIZON_DAY_COUNT = 14;

/** Covers a reminder that quiet hours still hold, after any change of time zone. */
export const LOOKBACK_DAY_COUNT = 2;

/** Blocks beyond the horizon are read for this many planned days, so a lone distant block keeps its reminder. */
const DISTANT_BLOCK_DAY_COUNT = 7;

export interface ReminderSources {
  now: Date;
  /** The time of the previous run. */
  reconciledAt: Date;
  /** The consecutive dates for which repeating reminders are listed. */
  dates: CalendarDate[];
  settings: Settings;
  openTasks: Task[];
  activeGoals: Goal[];
  blocksByDate: ReadonlyMap<CalendarDate, Block[]>;
  /** One for each review date among `dates`. */
  weekSummaries: WeekSummary[];
  focusSession: FocusSession | undefined;
}

/** After an absence the dates reach back up to a week, which includes the last missed review. */
function listReminderDates(reconciledAt: Date, now: Date): CalendarDate[] {
  const today = toCalendarDate(now);
  const absentDayCount = countDaysBetween(toCalendarDate(reconciledAt), today);
  const pastDayCount = Math.max(LOOKBACK_DAY_COUNT, Math.min(absentDayCount, DAYS_PER_WEEK));
  return listCalendarDates(addCalendarDays(today, -pastDayCount), pastDayCount + 1 + HORIZON_DAY_COUNT);
}

/** Reads only open tasks, active goals and the days around `now`. */
export async function readReminderSources(
  runtime: AppRuntime,
  reconciledAt: Date,
  now: Date,
): Promise<ReminderSources> {
  const { repository } = runtime;
  const settings = runtime.getStore(createSettingsStore).getSettings();
  const dates = listReminderDates(reconciledAt, now);
  const blockDayRecords = repository.getCollection(blockDayCollection);
  const dayBeforeDates = dates.slice(0, 1).map((date) => addCalendarDays(date, -1));
  const horizonDate = addCalendarDays(toCalendarDate(now), HORIZON_DAY_COUNT);
  const distantDates = blockDayRecords
    .listKeys()
    .filter((date) => date > horizonDate)
    .slice(0, DISTANT_BLOCK_DAY_COUNT);
  const reviewDates = dates.filter(
    (date) => settings.isReviewEnabled && getWeekday(date) === settings.reviewWeekday,
  );
  const [openTasks, activeGoals, blockDays, weekSummaries, focusSession] = await Promise.all([
    runtime.getStore(createTaskStore).readOpenTasks(),
    runtime.getStore(createGoalStore).readActiveGoals(),
    blockDayRecords.readMany([...dayBeforeDates, ...dates, ...distantDates]),
    Promise.all(reviewDates.map((date) => readWeekSummary(runtime, date))),
    repository.getCollection(currentFocusCollection).read(CURRENT_FOCUS_KEY),
  ]);
  const blocksByDate = new Map(blockDays.map(({ date, blocks }) => [date, blocks]));
  return {
    now,
    reconciledAt,
    dates,
    settings,
    openTasks,
    activeGoals,
    blocksByDate,
    weekSummaries,
    focusSession,
  };
}

/** Calls `listener` whenever a source record is written or removed, until the runtime is disposed. */
export function subscribeToSources(runtime: AppRuntime, listener: () => void): void {
  function subscribe<Value>(definition: CollectionDefinition<Value>): void {
    const { store } = runtime.repository.getCollection(definition);
    runtime.addCleanup(
      store.subscribe((state, previousState) => {
        const isRead = state.keys === previousState.keys && state.records.size > previousState.records.size;
        if (!isRead) listener();
      }),
    );
  }
  subscribe(settingsCollection);
  subscribe(taskCollection);
  subscribe(goalCollection);
  subscribe(blockDayCollection);
  subscribe(currentFocusCollection);
  subscribe(focusHistoryCollection);
}
