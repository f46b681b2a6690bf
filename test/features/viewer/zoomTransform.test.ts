import { FITTED_TRANSFORM, limitOffset, zoomAround } from '@/features/viewer/zoomTransform';

it('keeps the content under the focus where it is', () => {
  expect(zoomAround(FITTED_TRANSFORM, 3, { x: 50, y: -20 })).toEqual({ scale: 3, x: -100, y: 40 });
});

it.each([
  [0.2, 1],
  [9, 5],
])('limits requestedScale=%d to %d', (requestedScale, expectedScale) => {
  expect(zoomAround(FITTED_TRANSFORM, requestedScale, { x: 0, y: 0 }).scale).toBe(expectedScale);
});

it('stops at the edge of wide content and centres short content', () => {
  const transform = limitOffset(
    { scale: 2, x: 900, y: 900 },
    { width: 400, height: 300 },
    { width: 400, height: 800 },
  );
  expect(transform).toEqual({ scale: 2, x: 200, y: 0 });
});
