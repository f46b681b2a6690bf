// Renders the PNG files in assets/ from assets/logo.svg. Run it after changing the logo or the gradient.
import sharp from 'sharp';
import { BRAND_GRADIENT } from '@/constants/theme';

// `logoScale` is the logo's share of the edge. Android masks an adaptive icon to the central 61%.
const ICONS = [
  { name: 'icon', sizePx: 1024, logoScale: 0.62, hasGradient: true },
  { name: 'adaptive-icon-background', sizePx: 512, logoScale: 0, hasGradient: true },
  { name: 'adaptive-icon-foreground', sizePx: 1024, logoScale: 0.46, hasGradient: false },
  { name: 'logo', sizePx: 512, logoScale: 1, hasGradient: false },
  { name: 'notification-icon', sizePx: 96, logoScale: 0.92, hasGradient: false },
];

function createBackground(sizePx: number, hasGradient: boolean): Buffer {
  const stops = BRAND_GRADIENT.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`);
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
    <linearGradient id="brand" x2="1" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" fill="${hasGradient ? 'url(#brand)' : 'none'}"/>
  </svg>`);
}

async function renderIcon({ name, sizePx, logoScale, hasGradient }: (typeof ICONS)[number]): Promise<void> {
  const image = sharp(createBackground(sizePx, hasGradient));
  if (logoScale > 0) {
    const logo = sharp('assets/logo.svg', { density: 1200 }).resize(Math.round(sizePx * logoScale));
    image.composite([{ input: await logo.toBuffer() }]);
  }
  await image.png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
}

void Promise.all(ICONS.map(renderIcon));
