import { addCalendarDays, type CalendarDate } from '@/utils/calendarDate';
import type { Block } from './block';
import { isSameActivity } from './blockRules';

/** Unfinished blocks move to the next day, or to today from a day that has passed. */
export function getMoveDate(date: CalendarDate, today: CalendarDate): CalendarDate {
  return date < today ? today : addCalendarDays(date, 1);
}

/** Leaves out a block that the target day repeats, as a routine does. A copy that a kill left does not count. */
export function findMovableBlocks(blocks: readonly Block[], targetBlocks: readonly Block[]): Block[] {
  return blocks.filter(
    (block) =>
      !block.done && !targetBlocks.some((other) => other.id !== block.id && isSameActivity(block, other)),
  );
}
