import { seedGoal } from '@/dev/sampleData/seedGoal';
import { createCheckInStore } from '@/features/goals/checkInStore';
import { getCurrentStreak } from '@/features/goals/goalRules';
import { createTestRuntime } from '@/test/support/createTestServices';
import { listCalendarDates, toCalendarDate, type CalendarDate } from '@/utils/calendarDate';

// In America/New_York, 14 March 2027 has 23 hours and 7 November 2027 has 25.

it.each<[CalendarDate, CalendarDate]>([
  ['2027-03-09', '2027-03-15'],
  ['2027-11-02', '2027-11-08'],
])('reaches 7 days from %s to %s', async (startDate, endDate) => {
  const runtime = await createTestRuntime();
  const { id } = await seedGoal(runtime, { title: 'Walk', type: 'habit' }, listCalendarDates(startDate, 6));
  const result = await runtime.getStore(createCheckInStore).addCheckIn(id, endDate);
  expect(result?.celebration).toEqual({ startDate, endDate, dayCount: 7 });
});

it('keeps a streak on the day after a 25-hour day', async () => {
  const goal = await seedGoal(await createTestRuntime(), { title: 'Walk', type: 'habit' }, [
    '2027-11-06',
    '2027-11-07',
  ]);
  expect(getCurrentStreak(goal, '2027-11-08')).toBe(2);
});

it('ends a streak when the 23-hour day is missed', async () => {
  const goal = await seedGoal(await createTestRuntime(), { title: 'Walk', type: 'habit' }, ['2027-03-13']);
  expect(getCurrentStreak(goal, '2027-03-15')).toBe(0);
});

describe('after a time-zone change', () => {
  afterEach(() => setTimeZone('America/New_York'));

  it.each(['Pacific/Honolulu', 'Pacific/Auckland'])('keeps a streak in %s', async (timeZone) => {
    const dates = listCalendarDates('2027-01-09', 3);
    const goal = await seedGoal(await createTestRuntime(), { title: 'Walk', type: 'habit' }, dates);
    const now = new Date('2027-01-11T01:00');
    setTimeZone(timeZone);
    expect(getCurrentStreak(goal, toCalendarDate(now))).toBe(3);
  });
});
