import fc from 'fast-check';
import { goalCollection } from '@/features/goals/goal';
import { getCurrentStreak, getStreakOnDate, isRecentDate, summarizeGoal } from '@/features/goals/goalRules';
import { countStreakDays, findStreakRuns } from '@/features/goals/streaks';
import { addCalendarDays, type CalendarDate } from '@/utils/calendarDate';

const DAY_COUNT = 120;
const habit = goalCollection.schema.cast({
  id: 'goal',
  title: 'Walk',
  type: 'habit',
  createdAt: '2027-01-01T00:00:00.000Z',
});

// The range includes a new year and a leap day.
const getDate = (dayIndex: number) => addCalendarDays('2027-12-01', dayIndex);
const daysArbitrary = fc.array(
  fc.integer({ min: 0, max: 5 }).map((value) => value > 0),
  { maxLength: DAY_COUNT, size: 'max' },
);
const dayIndexArbitrary = fc.integer({ min: 0, max: DAY_COUNT });

function listDates(days: boolean[]) {
  return days.flatMap((isCheckedIn, dayIndex) => (isCheckedIn ? [getDate(dayIndex)] : [])).reverse();
}

function createHabit(dates: CalendarDate[]) {
  return summarizeGoal(
    habit,
    dates.map((date) => ({ id: date, goalId: 'goal', date, amount: 1 })),
  );
}

function countStreakNaively(days: boolean[], dayIndex: number) {
  const lastIndex = days[dayIndex] ? dayIndex : dayIndex - 1;
  let dayCount = 0;
  while (days[lastIndex - dayCount]) dayCount += 1;
  return dayCount;
}

it('countStreakDays equals a naive count on any date', () => {
  const property = fc.property(daysArbitrary, dayIndexArbitrary, (days, dayIndex) => {
    expect(countStreakDays(findStreakRuns(listDates(days)), getDate(dayIndex))).toBe(
      countStreakNaively(days, dayIndex),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

it('the goal record alone gives the naive count on every recent date', () => {
  const property = fc.property(daysArbitrary, (days) => {
    const goal = createHabit(listDates(days));
    const dayIndexes = [...Array(DAY_COUNT + 2).keys()].filter((index) => isRecentDate(goal, getDate(index)));
    expect(dayIndexes.map((index) => getStreakOnDate(goal, getDate(index)))).toEqual(
      dayIndexes.map((index) => countStreakNaively(days, index)),
    );
  });
  fc.assert(property, { seed: 2 });
});

it('bestStreak equals the largest naive count', () => {
  const property = fc.property(daysArbitrary, (days) => {
    const expectedStreak = Math.max(0, ...days.map((_, dayIndex) => countStreakNaively(days, dayIndex)));
    expect(createHabit(listDates(days)).bestStreak).toBe(expectedStreak);
  });
  fc.assert(property, { seed: 3 });
});

it.each<[CalendarDate, number, string]>([
  ['2027-01-11', 3, 'on the day of the last check-in'],
  ['2027-01-12', 3, 'on the day after it'],
  ['2027-01-13', 0, 'once a day is missed'],
  ['2027-01-10', 3, 'when a time-zone change moves the date back'],
])('getCurrentStreak on %s is %d, %s', (today, expectedStreak) => {
  expect(getCurrentStreak(createHabit(['2027-01-09', '2027-01-10', '2027-01-11']), today)).toBe(
    expectedStreak,
  );
});
