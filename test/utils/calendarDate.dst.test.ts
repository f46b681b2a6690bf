import { addCalendarDays, countDaysBetween, toInstant } from '@/utils/calendarDate';

it('adds a day across the 23-hour day', () => {
  expect(addCalendarDays('2027-03-14', 1)).toBe('2027-03-15');
});

it('counts the 25-hour day as one day', () => {
  expect(countDaysBetween('2027-11-07', '2027-11-08')).toBe(1);
});

it('returns the wall-clock time on the day that the clocks change', () => {
  expect(toInstant('2027-03-14', 9 * 60).toISOString()).toBe('2027-03-14T13:00:00.000Z');
});
