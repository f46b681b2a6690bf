import { findFreeMinute, suggestEndMin, suggestStartMin } from '@/features/planner/freeTime';

const RANGES = [
  { startMin: 600, endMin: 620 },
  { startMin: 540, endMin: 600 },
  { startMin: 650, endMin: 700 },
];

it('finds the first free minute after consecutive ranges', () => {
  expect(findFreeMinute(RANGES, 540)).toBe(620);
});

it('suggests a start on the next quarter hour', () => {
  expect(suggestStartMin([], 640)).toBe(645);
});

it('suggests a start before midnight in the last minute of the day', () => {
  expect(suggestStartMin([], 1439)).toBe(1425);
});

it('ends a suggestion where the next range starts', () => {
  expect(suggestEndMin(RANGES, 620)).toBe(650);
});

it('ends a suggestion at midnight at the latest', () => {
  expect(suggestEndMin([], 1425)).toBe(1440);
});
