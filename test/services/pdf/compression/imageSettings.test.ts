import { getTargetSize, LEVEL_SETTINGS } from '@/services/pdf/compression/imageSettings';

it.each([
  ['a 300 dpi page to 150 dpi', [2550, 3300], [612, 792], [1275, 1650]],
  ['a page of one point per pixel to 2400 px', [3000, 4000], [3000, 4000], [1800, 2400]],
  ['a thumbnail to no less than 750 px', [3000, 2000], [72, 48], [750, 500]],
  ['a long screenshot to no less than 750 px wide', [1500, 20000], [1500, 20000], [750, 10000]],
  ['a 100 dpi page not at all', [850, 1100], [612, 792], [850, 1100]],
])('reduces %s', (_, [widthPx, heightPx], [width, height], expectedSize) => {
  const size = getTargetSize({ widthPx, heightPx }, { width, height }, LEVEL_SETTINGS.medium);
  expect([size.widthPx, size.heightPx]).toEqual(expectedSize);
});
