import fc from 'fast-check';
import type { TimeRange } from '@/features/planner/block';
import { layOutOverlaps } from '@/features/planner/overlapLayout';
import { PROPERTY_OPTIONS, rangesArbitrary } from './rangeArbitraries';

const toRanges = (...pairs: [number, number][]) => pairs.map(([startMin, endMin]) => ({ startMin, endMin }));
const shareMinute = (first: TimeRange, second: TimeRange) =>
  Math.max(first.startMin, second.startMin) < Math.min(first.endMin, second.endMin);
const assertForRanges = (check: (ranges: TimeRange[]) => void) =>
  fc.assert(fc.property(rangesArbitrary, check), PROPERTY_OPTIONS);

it('does not treat a range that starts when another ends as an overlap', () => {
  expect(layOutOverlaps(toRanges([540, 600], [600, 660])).map((group) => group.columnCount)).toEqual([1, 1]);
});

it('widens a range over the free columns to its right', () => {
  const [group] = layOutOverlaps(toRanges([0, 300], [0, 60], [0, 60], [120, 180]));
  expect(group?.placements.at(-1)).toMatchObject({ columnIndex: 1, columnSpan: 2 });
});

it('places every range exactly once', () => {
  assertForRanges((ranges) => {
    const placedIndexes = layOutOverlaps(ranges).flatMap((group) =>
      group.placements.map(({ range }) => ranges.indexOf(range)),
    );
    expect(placedIndexes.sort((first, second) => first - second)).toEqual([...ranges.keys()]);
  });
});

it('gives overlapping ranges disjoint columns', () => {
  assertForRanges((ranges) => {
    const placements = layOutOverlaps(ranges).flatMap((group) => group.placements);
    const collisions = placements.filter((first) =>
      placements.some(
        (second) =>
          first !== second &&
          shareMinute(first.range, second.range) &&
          first.columnIndex <= second.columnIndex &&
          second.columnIndex < first.columnIndex + first.columnSpan,
      ),
    );
    expect(collisions).toEqual([]);
  });
});

it('uses as many columns as ranges are simultaneous', () => {
  assertForRanges((ranges) => {
    for (const { columnCount, placements } of layOutOverlaps(ranges)) {
      const depths = placements.map(
        ({ range: { startMin } }) =>
          ranges.filter((range) => range.startMin <= startMin && startMin < range.endMin).length,
      );
      expect(columnCount).toBe(Math.max(...depths));
    }
  });
});

it('uses several columns exactly for the ranges that overlap another', () => {
  assertForRanges((ranges) => {
    for (const { columnCount, placements } of layOutOverlaps(ranges)) {
      for (const { range } of placements) {
        expect(columnCount > 1).toBe(ranges.some((other) => other !== range && shareMinute(other, range)));
      }
    }
  });
});
