import sharp, { type Sharp } from 'sharp';

export const LOCATION_MARKER = 'SECRET-LOCATION';

const COLORS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

function createImage(width: number, height: number, getPixel: (x: number, y: number) => number[]): Sharp {
  const channels = getPixel(0, 0).length as 3 | 4;
  const pixels = Buffer.alloc(width * height * channels);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) pixels.set(getPixel(x, y), (y * width + x) * channels);
  }
  return sharp(pixels, { raw: { width, height, channels } });
}

/** Red and green above blue and yellow. */
export function createQuadrantImage(width = 120, height = 80): Sharp {
  return createImage(width, height, (x, y) => {
    if (y < height / 2) return x < width / 2 ? COLORS.red : COLORS.green;
    return x < width / 2 ? COLORS.blue : COLORS.yellow;
  });
}

/** The left half is transparent black; the right half is red with `alpha`. */
export function createTransparentImage(alpha = 255): Sharp {
  return createImage(120, 80, (x) => (x < 60 ? [0, 0, 0, 0] : [...COLORS.red, alpha]));
}

/** A gradient with seeded noise, which compresses about as well as a photograph. */
export function createPhoto(width = 800, height = 600): Sharp {
  let seed = 1;
  return createImage(width, height, (x, y) => {
    seed = (seed * 48_271) % 2_147_483_647;
    const noise = seed % 40;
    return [(200 * x) / width + noise, (200 * y) / height + noise, 100 + noise];
  });
}

/** Puts `LOCATION_MARKER` in the GPS directory of the EXIF data and in the XMP packet. */
export function addLocation(image: Sharp): Sharp {
  return image
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '28/1 36/1 0/1', GPSMapDatum: LOCATION_MARKER },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/"><City>${LOCATION_MARKER}</City></x:xmpmeta>`);
}

/** Returns RGB samples of the image as displayed. Transparency is black, so that it is not mistaken for white. */
export async function readPixel(bytes: Uint8Array, xRatio: number, yRatio: number): Promise<number[]> {
  const { data, info } = await sharp(bytes, { autoOrient: true })
    .flatten({ background: 'black' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const offset =
    (Math.floor(yRatio * info.height) * info.width + Math.floor(xRatio * info.width)) * info.channels;
  return [...data.subarray(offset, offset + 3)];
}

/** Names the colours at the top left, top right, bottom left and bottom right. */
export async function readQuadrantColors(bytes: Uint8Array): Promise<string> {
  const ratios = [0.25, 0.75];
  const pixels = await Promise.all(ratios.flatMap((y) => ratios.map((x) => readPixel(bytes, x, y))));
  const getName = (pixel: number[]) =>
    Object.entries(COLORS).find(([, color]) =>
      color.every((value, index) => Math.abs(value - pixel[index]) < 24),
    )?.[0];
  return pixels.map((pixel) => getName(pixel) ?? `rgb(${pixel})`).join(' ');
}

export async function describeImage(bytes: Uint8Array): Promise<string> {
  const { format, autoOrient } = await sharp(bytes).metadata();
  return `${format} ${autoOrient.width}x${autoOrient.height}`;
}

/** What `createQuadrantImage` looks like under each EXIF orientation. */
export const ORIENTATION_CASES = [
  { orientation: 1, expectedSize: '120x80', expectedColors: 'red green blue yellow' },
  { orientation: 2, expectedSize: '120x80', expectedColors: 'green red yellow blue' },
  { orientation: 3, expectedSize: '120x80', expectedColors: 'yellow blue green red' },
  { orientation: 4, expectedSize: '120x80', expectedColors: 'blue yellow red green' },
  { orientation: 5, expectedSize: '80x120', expectedColors: 'red blue green yellow' },
  { orientation: 6, expectedSize: '80x120', expectedColors: 'blue red yellow green' },
  { orientation: 7, expectedSize: '80x120', expectedColors: 'yellow green blue red' },
  { orientation: 8, expectedSize: '80x120', expectedColors: 'green yellow red blue' },
];
