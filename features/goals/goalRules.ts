import { addCalendarDays, type CalendarDate } from '@/utils/calendarDate';
import { GOAL_TYPES, type Goal, type GoalCheckIn } from './goal';
import { countStreakDays, findRunWithDate, findStreakRuns, getRunLength } from './streaks';

/** The number of days, up to `lastCheckIn`, whose check-in dates a goal record holds. */
export const RECENT_DAY_COUNT = 45;

export type GoalStatus = 'active' | 'overdue' | 'achieved' | 'archived';

export function getGoalStatus(goal: Goal, today: CalendarDate): GoalStatus {
  if (goal.archived) return 'archived';
  if (goal.achieved) return 'achieved';
  return goal.dueDate !== null && goal.dueDate < today ? 'overdue' : 'active';
}

/** True when `recentRuns` describes `date` and the day before it. */
export function isRecentDate({ lastCheckIn }: Goal, date: CalendarDate): boolean {
  return lastCheckIn === null || date > addCalendarDays(lastCheckIn, -RECENT_DAY_COUNT);
}

/** Returns a habit's streak, which lasts until a whole day is missed. `date` must satisfy `isRecentDate`. */
export function getStreakOnDate(goal: Goal, date: CalendarDate): number {
  return goal.type === 'habit' ? countStreakDays(goal.recentRuns, date) : 0;
}

/** Includes a check-in dated after `today`, which travel to the west leaves behind. */
export function getCurrentStreak(goal: Goal, today: CalendarDate): number {
  return getStreakOnDate(
    goal,
    goal.lastCheckIn !== null && goal.lastCheckIn > today ? goal.lastCheckIn : today,
  );
}

/** Returns 100 only when the target is reached. */
export function getTargetPercent({ currentValue, targetValue }: Goal): number {
  if (targetValue === null) return 0;
  return currentValue >= targetValue ? 100 : Math.min(99, Math.round((currentValue / targetValue) * 100));
}

/** Sorts habits, targets and milestones in that order, each oldest first, with achieved goals last. */
export function sortGoals(goals: readonly Goal[]): Goal[] {
  const getSortKey = (goal: Goal): string =>
    `${Number(goal.achieved)}/${GOAL_TYPES.indexOf(goal.type)}/${goal.createdAt}/${goal.title}`;
  return [...goals].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** `date` must satisfy `isRecentDate`. */
export function hasCheckInOnDate(goal: Goal, date: CalendarDate): boolean {
  return findRunWithDate(goal.recentRuns, date) !== undefined;
}

export function countActiveStreaks(goals: readonly Goal[], today: CalendarDate): number {
  return goals.filter((goal) => !goal.archived && getCurrentStreak(goal, today) > 0).length;
}

/** Amounts have at most two decimals. Summing hundredths keeps 0.7 + 0.1 from falling short of 0.8. */
export function sumAmounts(checkIns: readonly GoalCheckIn[]): number {
  return checkIns.reduce((total, { amount }) => total + Math.round(amount * 100), 0) / 100;
}

/** A target is achieved by its values; the other types keep their flag. */
export function updateAchieved(goal: Goal): Goal {
  if (goal.type !== 'target' || goal.targetValue === null) return goal;
  return { ...goal, achieved: goal.currentValue >= goal.targetValue };
}

/** Returns `goal` with every derived field recomputed from all of its check-ins. */
export function summarizeGoal(goal: Goal, checkIns: readonly GoalCheckIn[]): Goal {
  const runs = findStreakRuns(checkIns.map(({ date }) => date));
  const runLengths = runs.map(getRunLength);
  const lastCheckIn = runs.at(-1)?.endDate ?? null;
  const firstRecentDate = lastCheckIn === null ? '' : addCalendarDays(lastCheckIn, -RECENT_DAY_COUNT);
  return updateAchieved({
    ...goal,
    currentValue: sumAmounts(checkIns),
    currentStreak: runLengths.at(-1) ?? 0,
    bestStreak: Math.max(0, ...runLengths),
    lastCheckIn,
    recentRuns: runs.filter(({ endDate }) => endDate >= firstRecentDate),
  });
}
