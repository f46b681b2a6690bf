import sharp from 'sharp';
import {
  addLocation,
  createPhoto,
  createQuadrantImage,
  createTransparentImage,
  describeImage,
  LOCATION_MARKER,
  ORIENTATION_CASES,
  readQuadrantColors,
} from '@/test/support/imageFixtures';
import { getOutput, runTool } from './imageToolHarness';

const createLargeJpeg = () => createPhoto().jpeg({ quality: 98 });
const createSmallPng = () => createQuadrantImage().png({ palette: true });
const GENEROUS_LIMIT = { maxSizeKb: 5000 };

describe('by level', () => {
  it('writes a smaller file at each higher level', async () => {
    const getSize = async (compressionLevel: string) =>
      (await getOutput('compressImage', createLargeJpeg(), { compressionLevel })).sizeBytes;
    expect(await getSize('medium')).toBeLessThan(await getSize('low'));
    expect(await getSize('high')).toBeLessThan(await getSize('medium'));
  });

  it('keeps the format and dimensions', async () => {
    const { bytes } = await getOutput('compressImage', createLargeJpeg(), { compressionLevel: 'high' });
    expect(await describeImage(bytes)).toBe('jpeg 800x600');
  });

  it('returns a copy of a JPG that would grow', async () => {
    const input = await createPhoto().jpeg({ quality: 10 }).toBuffer();
    const { bytes, notice } = await getOutput('compressImage', input, { compressionLevel: 'low' });
    expect(notice).toBe('alreadySmall');
    expect(bytes.equals(input)).toBe(true);
  });

  it('reports a PNG that cannot shrink as a PNG', async () => {
    expect(await getOutput('compressImage', createSmallPng())).toMatchObject({
      format: 'png',
      notice: 'pngNotSmaller',
    });
  });

  it('writes a PNG photo as the requested WEBP', async () => {
    expect((await getOutput('compressImage', createPhoto().png(), { outputFormat: 'webp' })).format).toBe(
      'webp',
    );
  });

  it('returns the PNG when the requested JPG would be larger', async () => {
    const output = await getOutput('compressImage', createSmallPng(), { outputFormat: 'jpg' });
    expect(output).toMatchObject({ format: 'png', notice: 'alreadySmall' });
  });

  it('keeps the JPG of an AVIF within the size of the input', async () => {
    const input = await createPhoto().avif({ quality: 30, effort: 0 }).toBuffer();
    expect(
      (await getOutput('compressImage', input, { compressionLevel: 'low' })).sizeBytes,
    ).toBeLessThanOrEqual(input.length);
  });

  it('writes a transparent TIFF as a WEBP', async () => {
    const input = createTransparentImage().tiff({ compression: 'none' });
    expect((await getOutput('compressImage', input)).format).toBe('webp');
  });
});

describe('to a size', () => {
  it.each(['jpg', 'png', 'webp'] as const)(
    'brings format=%s under 60,000 bytes for maxSizeKb=60',
    async (format) => {
      const input = createPhoto().toFormat(format, format === 'png' ? {} : { quality: 98 });
      const output = await getOutput('compressImage', input, { maxSizeKb: 60 });
      expect(output.format).toBe(format);
      expect(output.sizeBytes).toBeLessThanOrEqual(60_000);
    },
  );

  it('uses most of the allowed size', async () => {
    expect(
      (await getOutput('compressImage', createLargeJpeg(), { maxSizeKb: 100 })).sizeBytes,
    ).toBeGreaterThan(90_000);
  });

  it('reports an input that is within the limit as already small', async () => {
    expect((await getOutput('compressImage', createLargeJpeg(), GENEROUS_LIMIT)).notice).toBe('alreadySmall');
  });

  it('pads an input that is under the minimum', async () => {
    const { sizeBytes } = await getOutput('compressImage', createQuadrantImage().jpeg(), {
      minSizeKb: 20,
      maxSizeKb: 50,
    });
    expect(sizeBytes).toBe(20_480);
  });

  it('names the smallest size when the limit is unreachable', async () => {
    const { error } = await runTool('compressImage', createLargeJpeg(), { maxSizeKb: 0.1 });
    expect(error?.code).toBe('targetSizeUnreachable');
    expect(error?.details.smallestSizeBytes).toBeGreaterThan(100);
  });
});

describe('the copy of an input that is already small', () => {
  it.each(['jpg', 'png', 'webp'] as const)('has no EXIF or XMP location in format=%s', async (format) => {
    const input = await addLocation(createQuadrantImage()).toFormat(format).toBuffer();
    expect(input.includes(LOCATION_MARKER)).toBe(true);
    const { bytes } = await getOutput('compressImage', input, GENEROUS_LIMIT);
    const { exif, xmp, comments } = await sharp(bytes).metadata();
    expect([exif, xmp, comments, bytes.includes(LOCATION_MARKER)]).toEqual([
      undefined,
      undefined,
      undefined,
      false,
    ]);
  });

  it('drops a second image and a video that follow the JPEG', async () => {
    const trailer = [
      await addLocation(createQuadrantImage()).jpeg().toBuffer(),
      Buffer.from(LOCATION_MARKER),
    ];
    const primaryImage = await createPhoto().jpeg({ progressive: true }).toBuffer();
    const { bytes } = await getOutput(
      'compressImage',
      Buffer.concat([primaryImage, ...trailer]),
      GENEROUS_LIMIT,
    );
    expect(bytes.equals(primaryImage)).toBe(true);
  });

  it.each(ORIENTATION_CASES)(
    'is displayed like a JPG with orientation=$orientation',
    async ({ orientation, expectedColors }) => {
      const input = createQuadrantImage().withMetadata({ orientation }).jpeg();
      expect(await readQuadrantColors((await getOutput('compressImage', input, GENEROUS_LIMIT)).bytes)).toBe(
        expectedColors,
      );
    },
  );

  it.each(['png', 'webp'] as const)('keeps the orientation of format=%s', async (format) => {
    const input = createQuadrantImage().withMetadata({ orientation: 6 }).toFormat(format);
    const { bytes } = await getOutput('compressImage', input, GENEROUS_LIMIT);
    expect(await readQuadrantColors(bytes)).toBe('blue red yellow green');
  });

  it('keeps the colour profile', async () => {
    const { bytes } = await getOutput(
      'compressImage',
      createQuadrantImage().withIccProfile('p3').jpeg(),
      GENEROUS_LIMIT,
    );
    expect((await sharp(bytes).metadata()).hasProfile).toBe(true);
  });
});
