import fc from 'fast-check';
import {
  createArrangement,
  movePages,
  rotatePages,
  toReorderOptions,
} from '@/features/organizer/arrangement';
import { getAutoScrollStep, getCellIndex, getGridLayout } from '@/features/organizer/gridLayout';

it.each([
  [[1], 2, [2, 3, 1, 4, 5]],
  [[4, 2], 0, [2, 4, 1, 3, 5]],
  [[1, 2], 99, [3, 4, 5, 1, 2]],
  [[1], -1, [1, 2, 3, 4, 5]],
])('moves pages %j to targetIndex=%d', (pageNumbers, targetIndex, expectedOrder) => {
  const pages = movePages(createArrangement(5), new Set(pageNumbers), targetIndex);
  expect(toReorderOptions(pages).pageOrder).toEqual(expectedOrder);
});

it('neither loses nor repeats a page in a move', () => {
  const selections = fc.array(fc.integer({ min: 1, max: 9 }));
  fc.assert(
    fc.property(selections, fc.integer({ min: -3, max: 12 }), (pageNumbers, targetIndex) => {
      const { pageOrder } = toReorderOptions(
        movePages(createArrangement(9), new Set(pageNumbers), targetIndex),
      );
      expect(pageOrder.sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
    }),
    { seed: 1 },
  );
});

it('returns to 0 degrees after 270', () => {
  expect(rotatePages([{ pageNumber: 1, rotationDegrees: 270 }], new Set([1]))).toEqual([
    { pageNumber: 1, rotationDegrees: 0 },
  ]);
});

it.each([
  [-50, -50, 0],
  [190, 100, 1],
  [900, 250, 5],
])('finds the cell at x=%d, y=%d', (x, y, expectedIndex) => {
  expect(getCellIndex(getGridLayout(380), x, y)).toBe(expectedIndex);
});

it.each([
  [-100, -24],
  [300, 0],
  [564, 12],
])('scrolls for a finger at y=%d by %d', (y, expectedStep) => {
  expect(getAutoScrollStep(y, 600)).toBe(expectedStep);
});
