import { assert, integer, property } from 'fast-check';
import {
  addCalendarDays,
  countDaysBetween,
  isCalendarDate,
  parseClockTime,
  toCalendarDate,
  toClockTime,
} from '@/utils/calendarDate';

it('returns the local date of an instant, not the UTC date', () => {
  expect(toCalendarDate(new Date('2027-01-10T19:00:00Z'))).toBe('2027-01-11');
});

it('rejects a day that the month does not have', () => {
  expect(isCalendarDate('2027-02-29')).toBe(false);
});

it('counts back the days that were added', () => {
  assert(
    property(integer({ min: -4000, max: 4000 }), (dayCount) => {
      expect(countDaysBetween('2027-01-11', addCalendarDays('2027-01-11', dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

it('parses every clock time that it writes', () => {
  const minutes = Array.from({ length: 1440 }, (_, minuteOfDay) => minuteOfDay);
  expect(minutes.map(toClockTime).map(parseClockTime)).toEqual(minutes);
});
