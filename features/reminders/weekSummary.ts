import { createFocusStore } from '@/features/focus/focusStore';
import { createCheckInStore } from '@/features/goals/checkInStore';
import type { Goal } from '@/features/goals/goal';
import { createGoalStore } from '@/features/goals/goalStore';
import { blockDayCollection } from '@/features/planner/block';
import { getAveragePercent, getCompletion } from '@/features/planner/completion';
import { createTaskStore } from '@/features/tasks/taskStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { addCalendarDays, listCalendarDates, type CalendarDate } from '@/utils/calendarDate';

export const DAYS_PER_WEEK = 7;

export interface StreakChange {
  goal: Goal;
  /** On the day before the week. */
  previousStreak: number;
  streak: number;
}

export interface WeekSummary {
  endDate: CalendarDate;
  /** A percentage is null for a day without blocks. */
  days: { date: CalendarDate; percent: number | null }[];
  averagePercent: number | null;
  focusMin: number;
  doneTaskCount: number;
  /** The habits that had a streak before the week or have one at its end. */
  streakChanges: StreakChange[];
}

async function readStreakChanges(runtime: AppRuntime, endDate: CalendarDate): Promise<StreakChange[]> {
  const { readStreakOnDate } = runtime.getStore(createCheckInStore);
  const previousDate = addCalendarDays(endDate, -DAYS_PER_WEEK);
  const goals = await runtime.getStore(createGoalStore).readActiveGoals();
  const changes = await Promise.all(
    goals
      .filter(({ type }) => type === 'habit')
      .map(async (goal) => ({
        goal,
        previousStreak: await readStreakOnDate(goal, previousDate),
        streak: await readStreakOnDate(goal, endDate),
      })),
  );
  return changes
    .filter(({ previousStreak, streak }) => previousStreak > 0 || streak > 0)
    .sort((first, second) => second.streak - first.streak);
}

/** Summarizes the seven days up to and including `endDate`. */
export async function readWeekSummary(runtime: AppRuntime, endDate: CalendarDate): Promise<WeekSummary> {
  const startDate = addCalendarDays(endDate, 1 - DAYS_PER_WEEK);
  const dates = listCalendarDates(startDate, DAYS_PER_WEEK);
  const [blockDays, focusMin, streakChanges] = await Promise.all([
    runtime.repository.getCollection(blockDayCollection).readMany(dates),
    runtime.getStore(createFocusStore).readFocusMinutes(dates),
    readStreakChanges(runtime, endDate),
  ]);
  return {
    endDate,
    days: dates.map((date) => ({
      date,
      percent: getCompletion(blockDays.find((day) => day.date === date)?.blocks ?? []).percent,
    })),
    averagePercent: getAveragePercent(blockDays),
    focusMin,
    doneTaskCount: runtime.getStore(createTaskStore).countDoneTasks(startDate, endDate),
    streakChanges,
  };
}
