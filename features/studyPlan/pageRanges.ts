import type { GoalCheckIn } from '@/features/goals/goal';
import type { PageRange } from '@/features/planner/block';

export function countPages(ranges: readonly PageRange[]): number {
  return ranges.reduce((pageCount, { firstPage, lastPage }) => pageCount + lastPage - firstPage + 1, 0);
}

export function listPages({ firstPage, lastPage }: PageRange): number[] {
  return Array.from({ length: lastPage - firstPage + 1 }, (_, offset) => firstPage + offset);
}

/** Joins consecutive pages. `pages` must be in ascending order. */
export function groupPages(pages: readonly number[]): PageRange[] {
  const ranges: PageRange[] = [];
  for (const page of pages) {
    const lastRange = ranges.at(-1);
    if (lastRange?.lastPage === page - 1) lastRange.lastPage = page;
    else ranges.push({ firstPage: page, lastPage: page });
  }
  return ranges;
}

export function excludePages(pages: readonly number[], ranges: readonly PageRange[]): number[] {
  const excludedPages = new Set(ranges.flatMap(listPages));
  return pages.filter((page) => !excludedPages.has(page));
}

/** Returns the pages of `range` that no check-in covers. */
export function listUnreadPages(range: PageRange, checkIns: readonly GoalCheckIn[]): number[] {
  const readRanges = checkIns.flatMap(({ firstPage, amount }) =>
    firstPage === undefined ? [] : { firstPage, lastPage: firstPage + amount - 1 },
  );
  return excludePages(listPages(range), readRanges);
}

/** Returns the page that was read last when it is within the range, otherwise the range's first page. */
export function getStartPage({ firstPage, lastPage }: PageRange, lastReadPage = firstPage): number {
  return firstPage <= lastReadPage && lastReadPage <= lastPage ? lastReadPage : firstPage;
}
