import { sumFocusMinutes } from '@/features/focus/focusRules';
import type { FocusSession } from '@/features/focus/focusSession';
import type { BlockDay } from '@/features/planner/block';
import { getCompletion, type Completion } from '@/features/planner/completion';
import type { CalendarDate } from '@/utils/calendarDate';

export interface DayStatistics {
  date: CalendarDate;
  completion: Completion;
  focusMin: number;
}

/** Returns one entry for each of `dates`, including those without a record. */
export function getDayStatistics(
  dates: readonly CalendarDate[],
  days: readonly BlockDay[],
  sessions: readonly FocusSession[],
): DayStatistics[] {
  return dates.map((date) => ({
    date,
    completion: getCompletion(days.find((day) => day.date === date)?.blocks ?? []),
    focusMin: sumFocusMinutes(sessions.filter((session) => session.date === date)),
  }));
}
