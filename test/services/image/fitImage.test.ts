import fc from 'fast-check';
import sharp from 'sharp';
import { getSizeRange } from '@/services/image/sizeRange';
import {
  createPhoto,
  createQuadrantImage,
  createTransparentImage,
  describeImage,
  readQuadrantColors,
} from '@/test/support/imageFixtures';
import { getOutput, runTool } from './imageToolHarness';

const PHOTO_OPTIONS = { widthPx: 200, heightPx: 230, minSizeKb: 20, maxSizeKb: 50 };
const SIGNATURE_OPTIONS = { widthPx: 140, heightPx: 60, minSizeKb: 10, maxSizeKb: 20 };

describe('getSizeRange', () => {
  it('counts 1,024 bytes per KB for the minimum and 1,000 for the maximum', () => {
    expect(getSizeRange({ minSizeKb: 20, maxSizeKb: 50 })).toEqual({
      minSizeBytes: 20_480,
      maxSizeBytes: 50_000,
    });
  });

  it('keeps the minimum below the maximum when the two readings do not overlap', () => {
    expect(getSizeRange({ minSizeKb: 49, maxSizeKb: 50 })).toEqual({
      minSizeBytes: 49_968,
      maxSizeBytes: 50_000,
    });
  });
});

describe('fitImage', () => {
  it('writes a 200x230 JPG of 20 to 50 KB', async () => {
    const { bytes } = await getOutput('fitImage', createPhoto().jpeg(), PHOTO_OPTIONS);
    expect(await describeImage(bytes)).toBe('jpeg 200x230');
    expect(bytes.length).toBeGreaterThanOrEqual(20_480);
    expect(bytes.length).toBeLessThanOrEqual(50_000);
  });

  it('crops the sides instead of stretching', async () => {
    const input = createQuadrantImage(100, 100).extend({ left: 150, right: 150, background: 'black' }).png();
    const { bytes } = await getOutput('fitImage', input, { widthPx: 50, heightPx: 50 });
    expect(await readQuadrantColors(bytes)).toBe('red green blue yellow');
  });

  it('crops within the given cropBox', async () => {
    const cropBox = { x: 60, y: 40, width: 60, height: 40 };
    const { bytes } = await getOutput('fitImage', createQuadrantImage().png(), {
      widthPx: 50,
      heightPx: 50,
      cropBox,
    });
    expect(await readQuadrantColors(bytes)).toBe('yellow yellow yellow yellow');
  });

  it('pads a plain signature to exactly the minimum', async () => {
    expect((await getOutput('fitImage', createQuadrantImage().png(), SIGNATURE_OPTIONS)).sizeBytes).toBe(
      10_240,
    );
  });

  it('puts a transparent signature on white', async () => {
    const { bytes } = await getOutput('fitImage', createTransparentImage().png(), SIGNATURE_OPTIONS);
    expect(await readQuadrantColors(bytes)).toBe('white red white red');
  });

  it.each(['jpg', 'png', 'webp'])(
    'keeps the pixels of outputFormat=%s under several padding blocks',
    async (outputFormat) => {
      const { bytes } = await getOutput('fitImage', createQuadrantImage().png(), {
        minSizeKb: 200,
        outputFormat,
      });
      expect(bytes.length).toBeGreaterThanOrEqual(204_800);
      expect(await readQuadrantColors(await sharp(bytes, { failOn: 'warning' }).png().toBuffer())).toBe(
        'red green blue yellow',
      );
    },
  );

  it('names the smallest size when exact dimensions cannot meet the maximum', async () => {
    const { error } = await runTool('fitImage', createPhoto().png(), {
      widthPx: 800,
      heightPx: 600,
      maxSizeKb: 1,
    });
    expect(error?.code).toBe('targetSizeUnreachable');
    expect(error?.details.smallestSizeBytes).toBeGreaterThan(1000);
  });

  it('reduces the dimensions when none are given', async () => {
    const { imageSize } = await getOutput('fitImage', createPhoto().png(), { maxSizeKb: 10 });
    expect(imageSize?.widthPx).toBeLessThan(800);
  });

  it('rejects a minimum above the maximum', async () => {
    const { error } = await runTool('fitImage', createPhoto().jpeg(), { minSizeKb: 50, maxSizeKb: 20 });
    expect(error?.code).toBe('invalidOptions');
  });

  it('meets any reachable range in any format', async () => {
    const input = await createPhoto(200, 150).png().toBuffer();
    const ranges = fc.record({
      minSizeKb: fc.integer({ min: 8, max: 150 }),
      spanKb: fc.integer({ min: 4, max: 20 }),
      outputFormat: fc.constantFrom('jpg', 'png', 'webp'),
    });
    await fc.assert(
      fc.asyncProperty(ranges, async ({ minSizeKb, spanKb, outputFormat }) => {
        const options = { widthPx: 50, heightPx: 40, minSizeKb, maxSizeKb: minSizeKb + spanKb, outputFormat };
        const { sizeBytes } = await getOutput('fitImage', input, options);
        return sizeBytes >= minSizeKb * 1024 && sizeBytes <= options.maxSizeKb * 1000;
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
