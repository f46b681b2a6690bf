import fc from 'fast-check';
import { createTimeScale } from '@/features/planner/timeScale';
import { PROPERTY_OPTIONS, rangesArbitrary } from './rangeArbitraries';

it('is linear when every range is high enough', () => {
  const getOffset = createTimeScale([{ startMin: 540, endMin: 600, minHeight: 56 }]);
  expect([0, 570, 1440].map(getOffset)).toEqual([0, 684, 1728]);
});

it('stretches adjacent 5-minute ranges to their minHeight', () => {
  const getOffset = createTimeScale([
    { startMin: 0, endMin: 5, minHeight: 56 },
    { startMin: 5, endMin: 10, minHeight: 56 },
  ]);
  expect([5, 10, 70].map(getOffset)).toEqual([56, 112, 184]);
});

it('gives every range at least its minHeight', () => {
  const property = fc.property(rangesArbitrary, fc.integer({ min: 44, max: 200 }), (ranges, minHeight) => {
    const getOffset = createTimeScale(ranges.map((range) => ({ ...range, minHeight })));
    expect(
      ranges.filter(({ startMin, endMin }) => getOffset(endMin) - getOffset(startMin) < minHeight),
    ).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
