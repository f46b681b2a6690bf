import { MINUTES_PER_DAY } from '@/utils/calendarDate';
import type { TimeRange } from './block';
import { isInProgress, sortByTime } from './blockRules';

const DEFAULT_DURATION_MIN = 60;
const START_STEP_MIN = 15;

/** Returns the first minute from `fromMin` that no range covers, or 1440 when there is none. */
export function findFreeMinute(ranges: readonly TimeRange[], fromMin: number): number {
  return sortByTime(ranges).reduce(
    (minute, range) => (isInProgress(range, minute) ? range.endMin : minute),
    fromMin,
  );
}

/** Returns the first free minute from the next quarter hour, or that quarter hour when the day is full. */
export function suggestStartMin(ranges: readonly TimeRange[], fromMin: number): number {
  const roundedMin = Math.min(
    Math.ceil(fromMin / START_STEP_MIN) * START_STEP_MIN,
    MINUTES_PER_DAY - START_STEP_MIN,
  );
  const freeMin = findFreeMinute(ranges, roundedMin);
  return freeMin < MINUTES_PER_DAY ? freeMin : roundedMin;
}

/** Returns the end of an hour from `startMin`, cut short by the next range or by midnight. */
export function suggestEndMin(ranges: readonly TimeRange[], startMin: number): number {
  const laterStarts = ranges.map((range) => range.startMin).filter((minute) => minute > startMin);
  return Math.min(startMin + DEFAULT_DURATION_MIN, MINUTES_PER_DAY, ...laterStarts);
}
