import fc from 'fast-check';
import { CORNERS, dragCorner, moveCropBox, scaleCropBox } from '@/features/imageTools/cropGeometry';

const imageSize = { widthPx: 400, heightPx: 300 };
const FREE = { imageSize, minSizePx: 20 };
const SQUARE = { ...FREE, aspectRatio: 1 };
const BOX = { x: 100, y: 100, width: 100, height: 100 };

describe('moveCropBox', () => {
  it('stops at the edges and keeps the size', () => {
    expect(moveCropBox(BOX, { x: 999, y: -999 }, imageSize)).toEqual({
      x: 300,
      y: 0,
      width: 100,
      height: 100,
    });
  });
});

describe('dragCorner', () => {
  it.each([
    ['topLeft', { x: 110, y: 120, width: 90, height: 80 }],
    ['topRight', { x: 100, y: 120, width: 110, height: 80 }],
    ['bottomLeft', { x: 110, y: 100, width: 90, height: 120 }],
    ['bottomRight', { x: 100, y: 100, width: 110, height: 120 }],
  ] as const)('keeps the corner opposite corner=%s fixed', (corner, expectedBox) => {
    expect(dragCorner(BOX, corner, { x: 10, y: 20 }, FREE)).toEqual(expectedBox);
  });

  it('stops at minSizePx instead of crossing the opposite corner', () => {
    expect(dragCorner(BOX, 'topLeft', { x: 500, y: 500 }, FREE)).toEqual({
      x: 180,
      y: 180,
      width: 20,
      height: 20,
    });
  });

  it('keeps the aspect ratio when only one edge reaches the border', () => {
    expect(dragCorner(BOX, 'bottomRight', { x: 500, y: 500 }, SQUARE)).toEqual({
      x: 100,
      y: 100,
      width: 200,
      height: 200,
    });
  });

  it('returns whole pixels inside the image for any drag', () => {
    const distance = fc.double({ min: -2000, max: 2000, noNaN: true });
    const aspectRatio = fc.option(fc.double({ min: 0.002, max: 600, noNaN: true }), { nil: undefined });
    fc.assert(
      fc.property(
        fc.constantFrom(...CORNERS),
        distance,
        distance,
        aspectRatio,
        (corner, x, y, aspectRatio) => {
          const box = dragCorner(BOX, corner, { x, y }, { ...FREE, aspectRatio });
          const isInside = box.x >= 0 && box.y >= 0 && box.x + box.width <= 400 && box.y + box.height <= 300;
          return isInside && box.width >= 1 && box.height >= 1 && Object.values(box).every(Number.isInteger);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('scaleCropBox', () => {
  it('keeps the centre', () => {
    expect(scaleCropBox(BOX, 0.5, FREE)).toEqual({ x: 125, y: 125, width: 50, height: 50 });
  });

  it('grows a square no further than the short edge', () => {
    expect(scaleCropBox(BOX, 10, SQUARE)).toEqual({ x: 0, y: 0, width: 300, height: 300 });
  });
});
