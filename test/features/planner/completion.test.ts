import fc from 'fast-check';
import { formatPercent, getAveragePercent, getCompletion } from '@/features/planner/completion';
import { PROPERTY_OPTIONS } from './rangeArbitraries';

const toBlocks = (...doneStates: boolean[]) => doneStates.map((done) => ({ done }));
const blocksArbitrary = fc.array(fc.record({ done: fc.boolean() }), { minLength: 1, maxLength: 100 });

it.each([
  [[], '—'],
  [[false], '0%'],
  [[true, false, false], '33%'],
  [[true, true, false], '67%'],
])('formats the completion of %j as %s', (doneStates, expectedText) => {
  expect(formatPercent(getCompletion(toBlocks(...doneStates)).percent)).toBe(expectedText);
});

it('weights each day equally in the average', () => {
  expect(getAveragePercent([{ blocks: toBlocks(true) }, { blocks: toBlocks(false, false, false) }])).toBe(50);
});

it('returns a null average when no day has blocks', () => {
  expect(getAveragePercent([{ blocks: [] }])).toBeNull();
});

it('returns 100 only when every block is done, and 0 only when none is', () => {
  const property = fc.property(blocksArbitrary, (blocks) => {
    const { percent } = getCompletion(blocks);
    expect([percent === 100, percent === 0]).toEqual([
      blocks.every(({ done }) => done),
      blocks.every(({ done }) => !done),
    ]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('leaves the average unchanged when a day without blocks is added', () => {
  const property = fc.property(fc.array(fc.record({ blocks: blocksArbitrary })), (days) => {
    expect(getAveragePercent([...days, { blocks: [] }])).toBe(getAveragePercent(days));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
