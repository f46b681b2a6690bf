import fc from 'fast-check';
import { getStartPage, listPages } from '@/features/studyPlan/pageRanges';
import { listStudyDates, scheduleSessions } from '@/features/studyPlan/studySchedule';
import { listCalendarDates } from '@/utils/calendarDate';

const EVENING = { startMin: 1140, endMin: 1200 };
const listDates = (dayCount: number) => listCalendarDates('2027-01-11', dayCount);
const pagesArbitrary = fc
  .uniqueArray(fc.integer({ min: 1, max: 400 }), { minLength: 1, maxLength: 300, size: 'max' })
  .map((pages) => pages.sort((first, second) => first - second));
const datesArbitrary = fc.integer({ min: 1, max: 60 }).map(listDates);

it('gives the extra pages to the first days', () => {
  const sessions = scheduleSessions(listPages({ firstPage: 41, lastPage: 50 }), listDates(3), EVENING);
  expect(sessions.map(({ firstPage, lastPage }) => `${firstPage}-${lastPage}`)).toEqual([
    '41-44',
    '45-47',
    '48-50',
  ]);
});

it('finishes early when there are fewer pages than days', () => {
  expect(scheduleSessions([1, 2], listDates(5), EVENING).map(({ date }) => date)).toEqual([
    '2027-01-11',
    '2027-01-12',
  ]);
});

it('divides the study time between the ranges of one day', () => {
  expect(scheduleSessions([1, 5, 6], listDates(1), EVENING)).toEqual([
    { date: '2027-01-11', firstPage: 1, lastPage: 1, startMin: 1140, endMin: 1160 },
    { date: '2027-01-11', firstPage: 5, lastPage: 6, startMin: 1160, endMin: 1200 },
  ]);
});

it('schedules each page exactly once, in order', () => {
  fc.assert(
    fc.property(pagesArbitrary, datesArbitrary, (pages, dates) => {
      expect(scheduleSessions(pages, dates, EVENING).flatMap(listPages)).toEqual(pages);
    }),
    { seed: 11 },
  );
});

it('keeps every session within the study time and at least a minute long', () => {
  fc.assert(
    fc.property(pagesArbitrary, datesArbitrary, (pages, dates) =>
      scheduleSessions(pages, dates, { startMin: 1425, endMin: 1440 }).every(
        ({ startMin, endMin }) => 1425 <= startMin && startMin < endMin && endMin <= 1440,
      ),
    ),
    { seed: 11 },
  );
});

it.each([
  ['19:59', ['2027-01-11', '2027-01-13', '2027-01-18']],
  ['20:00', ['2027-01-13', '2027-01-18']],
])('at %s lists the chosen weekdays whose study time has not ended', (time, expectedDates) => {
  const plan = { finishDate: '2027-01-18' as const, weekdays: [1, 3], endMin: 1200 };
  expect(listStudyDates(plan, new Date(`2027-01-11T${time}`))).toEqual(expectedDates);
});

it.each([
  [undefined, 41],
  [12, 41],
  [45, 45],
  [59, 41],
])('with lastReadPage=%s opens pages 41 to 58 at %i', (lastReadPage, expectedPage) => {
  expect(getStartPage({ firstPage: 41, lastPage: 58 }, lastReadPage)).toBe(expectedPage);
});
