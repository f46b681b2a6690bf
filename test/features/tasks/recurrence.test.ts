import fc from 'fast-check';
import {
  createRecurrence,
  findNextOccurrence,
  findOccurrenceFrom,
  FREQUENCIES,
  listDueTimes,
  type Frequency,
  type Occurrence,
  type Recurrence,
} from '@/features/tasks/recurrence';
import {
  addCalendarDays,
  getMinuteOfDay,
  toClockTime,
  WEEKDAYS,
  type CalendarDate,
} from '@/utils/calendarDate';
import { toStoredInstant } from './createTask';

const MS_PER_DAY = 86_400_000;

function createOccurrence(
  frequency: Frequency,
  localTime: string,
  rule: Partial<Recurrence> = {},
): Occurrence {
  const dueAt = toStoredInstant(localTime);
  return { dueAt, recurrence: { ...createRecurrence(frequency, dueAt), ...rule } };
}

function listFollowing(first: Occurrence, count: number): Occurrence[] {
  const next = findNextOccurrence(first);
  return count === 1 ? [next] : [next, ...listFollowing(next, count - 1)];
}

const listDates = (first: Occurrence, count: number) =>
  listFollowing(first, count).map(({ recurrence }) => recurrence.date);

afterEach(() => setTimeZone('Asia/Kolkata'));

it('repeats on the chosen weekdays', () => {
  const first = createOccurrence('weekly', '2027-01-11T09:00', { weekdays: [1, 5] });
  expect(listDates(first, 3)).toEqual(['2027-01-15', '2027-01-18', '2027-01-22']);
});

it("moves the 31st to a short month's last day and back", () => {
  const dates = listDates(createOccurrence('monthly', '2027-01-31T09:00'), 4);
  expect(dates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']);
});

it('moves the 30th to 29 February in a leap year', () => {
  expect(listDates(createOccurrence('monthly', '2028-01-30T09:00'), 2)).toEqual(['2028-02-29', '2028-03-30']);
});

it('skips the missed occurrences of an overdue task', () => {
  const next = findNextOccurrence(
    createOccurrence('daily', '2027-01-01T09:00'),
    toStoredInstant('2027-01-11T10:40'),
  );
  expect(next.dueAt).toBe(toStoredInstant('2027-01-12T09:00'));
});

it("keeps today's occurrence when an overdue task is done before its time", () => {
  const next = findNextOccurrence(
    createOccurrence('daily', '2027-01-01T18:00'),
    toStoredInstant('2027-01-11T10:40'),
  );
  expect(next.dueAt).toBe(toStoredInstant('2027-01-11T18:00'));
});

it('does not repeat an occurrence that was moved to an earlier date', () => {
  const moved = {
    ...createOccurrence('monthly', '2027-01-31T09:00'),
    dueAt: toStoredInstant('2027-01-11T09:00'),
  };
  expect(listDates(moved, 1)).toEqual(['2027-02-28']);
});

it('does not repeat a monthly occurrence after travel westward', () => {
  const first = createOccurrence('monthly', '2027-01-12T09:00');
  setTimeZone('America/New_York');
  expect(listDates(first, 1)).toEqual(['2027-02-12']);
});

it.each([
  ['2027-03-13T09:00', ['09:00', '09:00']],
  ['2027-11-06T09:00', ['09:00', '09:00']],
  ['2027-03-13T02:30', ['03:30', '02:30']],
])('follows the wall clock across daylight saving from %s', (localTime, expectedTimes) => {
  setTimeZone('America/New_York');
  const occurrences = listFollowing(createOccurrence('daily', localTime), 2);
  expect(occurrences.map(({ dueAt }) => toClockTime(getMinuteOfDay(new Date(dueAt))))).toEqual(expectedTimes);
});

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
describe.each(['Asia/Kolkata', 'America/New_York', 'America/Santiago', 'Australia/Lord_Howe'])(
  'in %s',
  (timeZone) => {
    const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };
    const occurrences = fc
      .record({
        frequency: fc.constantFrom(...FREQUENCIES),
        weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
        dayOfMonth: fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 })),
        // Later than any skipped hour, which has its own test.
        minuteOfDay: fc.integer({ min: 180, max: 1439 }),
        date: fc.integer({ min: 0, max: 800 }).map((offset) => addCalendarDays('2027-01-01', offset)),
      })
      .map((recurrence) => findOccurrenceFrom(recurrence, recurrence.date));

    /** An independent model in UTC arithmetic. */
    function listExpectedDates({ frequency, weekdays, dayOfMonth, date }: Recurrence, count: number) {
      const dates: CalendarDate[] = [];
      for (let dayMs = Date.parse(date) + MS_PER_DAY; dates.length < count; dayMs += MS_PER_DAY) {
        const day = new Date(dayMs);
        const isLastDay = new Date(dayMs + MS_PER_DAY).getUTCDate() === 1;
        const isMatch = {
          daily: true,
          weekly: weekdays.includes(day.getUTCDay()),
          monthly: day.getUTCDate() === dayOfMonth || (isLastDay && day.getUTCDate() < dayOfMonth),
        }[frequency];
        if (isMatch) dates.push(day.toISOString().slice(0, 10) as CalendarDate);
      }
      return dates;
    }

    beforeEach(() => setTimeZone(timeZone));

    it('visits each matching date exactly once', () => {
      const property = fc.property(occurrences, (first) => {
        expect(listDates(first, 14)).toEqual(listExpectedDates(first.recurrence, 14));
      });
      fc.assert(property, PROPERTY_OPTIONS);
    });

    it('keeps the wall-clock time', () => {
      const property = fc.property(occurrences, (first) => {
        const minutes = listFollowing(first, 14).map(({ dueAt }) => getMinuteOfDay(new Date(dueAt)));
        expect(new Set(minutes)).toEqual(new Set([first.recurrence.minuteOfDay]));
      });
      fc.assert(property, PROPERTY_OPTIONS);
    });

    it('moves to the earliest occurrence after the completion time', () => {
      const delays = fc.integer({ min: -3 * MS_PER_DAY, max: 40 * MS_PER_DAY });
      const property = fc.property(occurrences, delays, (first, delayMs) => {
        const doneAt = new Date(Date.parse(first.dueAt) + delayMs).toISOString();
        const expectedOccurrence = listFollowing(first, 42).find(({ dueAt }) => dueAt > doneAt);
        expect(findNextOccurrence(first, doneAt)).toEqual(expectedOccurrence);
      });
      fc.assert(property, PROPERTY_OPTIONS);
    });

    it('lists the same due times for reminders as completions produce', () => {
      const property = fc.property(occurrences, (first) => {
        const series = [first, ...listFollowing(first, 14)];
        const dueTimesMs = listDueTimes(
          first.recurrence,
          first.recurrence.date,
          series.at(-1)!.recurrence.date,
        );
        expect(dueTimesMs).toEqual(series.map(({ dueAt }) => Date.parse(dueAt)));
      });
      fc.assert(property, PROPERTY_OPTIONS);
    });
  },
);
