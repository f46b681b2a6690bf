import { MINUTES_PER_DAY } from '@/utils/calendarDate';
import type { TimeRange } from './block';

export const HOUR_HEIGHT = 72;

/** Returns the vertical offset of a minute from 0 to 1440. */
export type TimeScale = (minuteOfDay: number) => number;

/**
 * Returns a scale of `HOUR_HEIGHT` per hour that is stretched wherever a range would be lower than its
 * `minHeight`. A short block therefore stays readable without covering the block after it.
 */
export function createTimeScale(ranges: readonly (TimeRange & { minHeight: number })[]): TimeScale {
  const minuteHeights = new Array<number>(MINUTES_PER_DAY).fill(HOUR_HEIGHT / 60);
  // Shortest first, because the stretch of a short range also counts for the long ones around it.
  const shortestFirst = [...ranges].sort(
    (first, second) => first.endMin - first.startMin - (second.endMin - second.startMin),
  );
  for (const { startMin, endMin, minHeight } of shortestFirst) {
    const heights = minuteHeights.slice(startMin, endMin);
    const missingHeight = minHeight - heights.reduce((sum, height) => sum + height, 0);
    if (missingHeight <= 0) continue;
    minuteHeights.splice(
      startMin,
      heights.length,
      ...heights.map((height) => height + missingHeight / heights.length),
    );
  }
  const offsets = [0];
  for (const height of minuteHeights) offsets.push((offsets.at(-1) ?? 0) + height);
  return (minuteOfDay) => Math.round(offsets[minuteOfDay] ?? 0);
}
