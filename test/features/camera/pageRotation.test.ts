import { rotateCropBox } from '@/features/camera/pageRotation';

it('moves a box at the top left to the top right', () => {
  const cropBox = rotateCropBox({ x: 5, y: 10, width: 30, height: 20 }, { widthPx: 120, heightPx: 80 });
  expect(cropBox).toEqual({ x: 50, y: 5, width: 20, height: 30 });
});
