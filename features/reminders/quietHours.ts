import type { Settings } from '@/features/settings/settings';
import {
  addCalendarDays,
  getMinuteOfDay,
  MS_PER_MINUTE,
  parseClockTime,
  toCalendarDate,
  toInstant,
} from '@/utils/calendarDate';

export type QuietHours = Pick<Settings, 'isQuietHoursEnabled' | 'quietStart' | 'quietEnd'>;

/** The start is inclusive and the end exclusive, so equal times make an empty window. */
export function isInQuietHours(minuteOfDay: number, quietHours: QuietHours): boolean {
  if (!quietHours.isQuietHoursEnabled) return false;
  const startMin = parseClockTime(quietHours.quietStart);
  const endMin = parseClockTime(quietHours.quietEnd);
  return startMin <= endMin
    ? minuteOfDay >= startMin && minuteOfDay < endMin
    : minuteOfDay >= startMin || minuteOfDay < endMin;
}

/** Returns `fireAt` itself, or the next `quietEnd` when `fireAt` is inside quiet hours. */
export function getDeliveryTime(fireAt: Date, quietHours: QuietHours): Date {
  const minuteOfDay = getMinuteOfDay(fireAt);
  if (!isInQuietHours(minuteOfDay, quietHours)) return fireAt;
  const endMin = parseClockTime(quietHours.quietEnd);
  const endDate = addCalendarDays(toCalendarDate(fireAt), minuteOfDay < endMin ? 0 : 1);
  const quietEnd = toInstant(endDate, endMin);
  if (quietEnd > fireAt) return quietEnd;
  // In the hour that repeats when daylight saving time ends, toInstant gives the earlier of the two instants.
  return new Date((Math.floor(fireAt.getTime() / MS_PER_MINUTE) + endMin - minuteOfDay) * MS_PER_MINUTE);
}
