import { TONES } from '@/components/tones';
import { BRAND_GRADIENT, palette, themes } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ...['text', 'textSecondary', 'primary', 'success', 'warning', 'danger', 'highlight'].flatMap((foreground) =>
    ['background', 'card', 'fill'].map((background) => [foreground, background]),
  ),
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
  ]),
  ['onAccent', 'primaryFill'],
];

describe.each(Object.values(themes))('the $colorScheme theme', ({ colors }) => {
  it.each(textPairs)('has readable %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it.each([...BRAND_GRADIENT, ...Object.values(palette)])('has readable white on %s', (color) => {
  expect(getContrast('#FFFFFF', color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
