import { palette } from '@/constants/theme';
import { STUDY_TITLE_KEY, type Block, type PageRange, type TimeRange } from '@/features/planner/block';
import { createBlock } from '@/features/planner/blockRules';
import { formatPageRange } from '@/features/planner/blockText';
import type { Translate } from '@/locales/translate';
import {
  countDaysBetween,
  getWeekday,
  listCalendarDates,
  toCalendarDate,
  toInstant,
  type CalendarDate,
} from '@/utils/calendarDate';
import { countPages, excludePages, groupPages } from './pageRanges';
import type { StudyPlan, StudyPlanDraft } from './studyPlan';

export interface StudySession extends PageRange, TimeRange {
  date: CalendarDate;
}

export type StudyBlock = Block & { study: NonNullable<Block['study']> };

export const STUDY_APPEARANCE = { icon: 'book-open-variant', color: palette.indigo } as const;

export function filterPlanBlocks(blocks: readonly Block[], goalId: string): StudyBlock[] {
  return blocks.filter((block): block is StudyBlock => block.study?.goalId === goalId);
}

/** Returns the chosen weekdays up to `finishDate`. Today counts until its study time has ended. */
export function listStudyDates(
  { finishDate, weekdays, endMin }: Pick<StudyPlanDraft, 'finishDate' | 'weekdays' | 'endMin'>,
  now: Date,
): CalendarDate[] {
  const today = toCalendarDate(now);
  return listCalendarDates(today, countDaysBetween(today, finishDate) + 1).filter(
    (date) => weekdays.includes(getWeekday(date)) && toInstant(date, endMin) > now,
  );
}

/** Gives each of a day's ranges a share of the study time in proportion to its pages. */
function divideStudyTime(ranges: readonly PageRange[], time: TimeRange): (PageRange & TimeRange)[] {
  const minutesPerPage = (time.endMin - time.startMin) / countPages(ranges);
  const getStartMin = (rangeIndex: number): number =>
    time.startMin + Math.round(minutesPerPage * countPages(ranges.slice(0, rangeIndex)));
  return ranges.map((range, index) => {
    const startMin = Math.min(getStartMin(index), time.endMin - 1);
    return { ...range, startMin, endMin: Math.max(getStartMin(index + 1), startMin + 1) };
  });
}

/**
 * Spreads `pages` over `dates` in order. The days differ by at most one page, and the earlier ones get the extra
 * pages. A day whose pages are not consecutive gets one session for each range.
 */
export function scheduleSessions(
  pages: readonly number[],
  dates: readonly CalendarDate[],
  time: TimeRange,
): StudySession[] {
  const getPageIndex = (dateIndex: number): number =>
    dateIndex * Math.floor(pages.length / dates.length) + Math.min(dateIndex, pages.length % dates.length);
  return dates.flatMap((date, index) => {
    const ranges = groupPages(pages.slice(getPageIndex(index), getPageIndex(index + 1)));
    return divideStudyTime(ranges, time).map((session) => ({ ...session, date }));
  });
}

export function createStudyBlock(plan: StudyPlan, session: StudySession, t: Translate): Block {
  const { goalId, fileId, reminderLeadMin } = plan;
  const { date, firstPage, lastPage } = session;
  const block = createBlock(date, {
    ...session,
    ...STUDY_APPEARANCE,
    title: formatPageRange(session, t),
    titleKey: STUDY_TITLE_KEY,
    mode: 'manual',
    reminderLeadMin,
  });
  return { ...block, fileIds: [fileId], study: { goalId, fileId, firstPage, lastPage } };
}

/** Counts the unread pages whose block is on a past day or was deleted. */
export function countMissedPages(
  unreadPages: readonly number[],
  blocks: readonly StudyBlock[],
  today: CalendarDate,
): number {
  const coveringBlocks = blocks.filter((block) => block.done || block.date >= today);
  return excludePages(
    unreadPages,
    coveringBlocks.map((block) => block.study),
  ).length;
}
