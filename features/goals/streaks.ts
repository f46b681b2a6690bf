import { MINUTES_PER_DAY, MS_PER_MINUTE, type CalendarDate } from '@/utils/calendarDate';
import type { Celebration, StreakRun } from './goal';

export const STREAK_MILESTONES = [7, 30, 100, 365] as const;

/** Counts in UTC, where every date exists and lasts 24 hours, so the device's time zone has no effect. */
function countDays(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / (MINUTES_PER_DAY * MS_PER_MINUTE);
}

export function getRunLength({ startDate, endDate }: StreakRun): number {
  return countDays(startDate, endDate) + 1;
}

/** Returns the runs, oldest first. `dates` may be unsorted and contain duplicates. */
export function findStreakRuns(dates: readonly CalendarDate[]): StreakRun[] {
  const runs: StreakRun[] = [];
  for (const date of [...dates].sort()) {
    const lastRun = runs.at(-1);
    if (lastRun && countDays(lastRun.endDate, date) <= 1) lastRun.endDate = date;
    else runs.push({ startDate: date, endDate: date });
  }
  return runs;
}

export function findRunWithDate(runs: readonly StreakRun[], date: CalendarDate): StreakRun | undefined {
  return runs.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

/** Returns the length of the run that includes `date` or ended the day before, counted up to `date`. */
export function countStreakDays(runs: readonly StreakRun[], date: CalendarDate): number {
  const run = runs.find(({ startDate, endDate }) => startDate <= date && countDays(endDate, date) <= 1);
  if (!run) return 0;
  return getRunLength({ startDate: run.startDate, endDate: run.endDate < date ? run.endDate : date });
}

/** Returns undefined past the last milestone. */
export function getNextMilestone(streakDayCount: number): number | undefined {
  return STREAK_MILESTONES.find((dayCount) => dayCount > streakDayCount);
}

/**
 * Returns the milestone that a new check-in on `date` reaches; `runs` includes that check-in. A run that overlaps
 * an earlier celebration of the same milestone counts as the same run, so undo and redo do not repeat it.
 */
export function findNewCelebration(
  runs: readonly StreakRun[],
  date: CalendarDate,
  celebrations: readonly Celebration[],
): Celebration | undefined {
  const run = findRunWithDate(runs, date);
  if (!run) return undefined;
  // The check-in may have joined two runs, one on each side of it.
  const previousLength = Math.max(countDays(run.startDate, date), countDays(date, run.endDate));
  const dayCount = getNextMilestone(previousLength);
  if (dayCount === undefined || dayCount > getRunLength(run)) return undefined;
  const isRepeat = celebrations.some(
    (other) =>
      other.dayCount === dayCount && other.startDate <= run.endDate && other.endDate >= run.startDate,
  );
  return isRepeat ? undefined : { ...run, dayCount };
}
