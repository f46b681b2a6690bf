import sharp from 'sharp';
import {
  addLocation,
  createPhoto,
  createQuadrantImage,
  createTransparentImage,
  describeImage,
  LOCATION_MARKER,
  ORIENTATION_CASES,
  readPixel,
  readQuadrantColors,
} from '@/test/support/imageFixtures';
import { getOutput, runTool } from './imageToolHarness';

const createJpeg = (orientation = 1) => createQuadrantImage().withMetadata({ orientation }).jpeg();

describe('convertImage', () => {
  it.each([
    ['jpg', 'jpeg 120x80'],
    ['png', 'png 120x80'],
    ['webp', 'webp 120x80'],
  ])('writes outputFormat=%s', async (outputFormat, expectedDescription) => {
    const { bytes } = await getOutput('convertImage', createQuadrantImage().tiff(), { outputFormat });
    expect(await describeImage(bytes)).toBe(expectedDescription);
  });

  it.each(ORIENTATION_CASES)(
    'applies orientation=$orientation to the pixels',
    async ({ orientation, expectedColors }) => {
      const { bytes } = await getOutput('convertImage', createJpeg(orientation), { outputFormat: 'png' });
      expect((await sharp(bytes).metadata()).orientation).toBeUndefined();
      expect(await readQuadrantColors(bytes)).toBe(expectedColors);
    },
  );

  it.each(['png', 'webp', 'gif'] as const)(
    'turns the transparency of format=%s white in a JPG',
    async (format) => {
      const { bytes } = await getOutput('convertImage', createTransparentImage().toFormat(format), {
        outputFormat: 'jpg',
      });
      expect(await readQuadrantColors(bytes)).toBe('white red white red');
    },
  );

  it('blends a half-transparent pixel with white', async () => {
    const { bytes } = await getOutput('convertImage', createTransparentImage(128).png(), {
      outputFormat: 'jpg',
    });
    expect(await readPixel(bytes, 0.75, 0.5)).toEqual([255, 127, 126]);
  });

  it('keeps transparency in a WEBP', async () => {
    const { bytes } = await getOutput('convertImage', createTransparentImage().png(), {
      outputFormat: 'webp',
    });
    expect((await sharp(bytes).stats()).isOpaque).toBe(false);
  });

  it('scales a panorama down to the largest size that WEBP allows', async () => {
    const { bytes } = await getOutput('convertImage', createQuadrantImage(20_000, 100).png(), {
      outputFormat: 'webp',
    });
    expect(await describeImage(bytes)).toBe('webp 16383x82');
  });

  it('fails only the corrupt item of a batch', async () => {
    const truncatedJpeg = (await createPhoto().jpeg().toBuffer()).subarray(0, 5000);
    const { items } = await runTool('convertImage', [createJpeg(), truncatedJpeg, createJpeg()], {
      outputFormat: 'webp',
    });
    expect(items).toMatchObject([{ state: 'done' }, { error: { code: 'corruptFile' } }, { state: 'done' }]);
  });

  it.each([
    [20, 'done'],
    [21, 'failed'],
  ])('ends a batch of inputCount=%i as %s', async (inputCount, expectedState) => {
    const inputs = new Array(inputCount).fill(await createJpeg().toBuffer());
    expect((await runTool('convertImage', inputs)).state).toBe(expectedState);
  });
});

describe('resizeImage', () => {
  it.each([
    [{ widthPx: 60 }, 'jpeg 60x40'],
    [{ heightPx: 160 }, 'jpeg 240x160'],
    [{ widthPx: 16, heightPx: 10_000 }, 'jpeg 16x10000'],
  ])('resizes 120x80 with options=%j to %s', async (options, expectedDescription) => {
    expect(await describeImage((await getOutput('resizeImage', createJpeg(), options)).bytes)).toBe(
      expectedDescription,
    );
  });

  it('derives the height from the displayed aspect ratio', async () => {
    expect(await describeImage((await getOutput('resizeImage', createJpeg(6), { widthPx: 40 })).bytes)).toBe(
      'jpeg 40x60',
    );
  });

  it.each([
    { widthPx: 15, heightPx: 16 },
    { widthPx: 16, heightPx: 10_001 },
    { heightPx: 10_000 },
    { widthPx: 16 },
    {},
  ])('rejects options=%j for 120x80', async (options) => {
    expect((await runTool('resizeImage', createJpeg(), options)).error?.code).toBe('invalidOptions');
  });

  it('writes a PNG for a GIF, to keep its transparency', async () => {
    expect((await getOutput('resizeImage', createTransparentImage().gif(), { widthPx: 60 })).format).toBe(
      'png',
    );
  });
});

describe('rotateImage', () => {
  it.each([
    [90, 'blue red yellow green'],
    [180, 'yellow blue green red'],
    [270, 'green yellow red blue'],
  ])('rotates clockwise by angleDegrees=%i', async (angleDegrees, expectedColors) => {
    const { bytes } = await getOutput('rotateImage', createJpeg(), { angleDegrees });
    expect(await readQuadrantColors(bytes)).toBe(expectedColors);
  });

  it('rotates a mirrored photo as it is displayed', async () => {
    const { bytes } = await getOutput('rotateImage', createJpeg(5), { angleDegrees: 90 });
    expect(await readQuadrantColors(bytes)).toBe('green red yellow blue');
  });
});

describe('cropImage', () => {
  it.each(ORIENTATION_CASES)(
    'crops the displayed top left for orientation=$orientation',
    async ({ orientation, expectedColors }) => {
      const cropBox = { x: 0, y: 0, width: 32, height: 32 };
      const { bytes } = await getOutput('cropImage', createJpeg(orientation), { cropBox });
      expect(new Set((await readQuadrantColors(bytes)).split(' '))).toEqual(
        new Set([expectedColors.split(' ')[0]]),
      );
    },
  );

  it('clips a box that extends past the image', async () => {
    const { bytes } = await getOutput('cropImage', createJpeg(), {
      cropBox: { x: 99.6, y: 50, width: 500, height: 500 },
    });
    expect(await describeImage(bytes)).toBe('jpeg 20x30');
  });

  it('rejects a box outside the image', async () => {
    const { error } = await runTool('cropImage', createJpeg(), {
      cropBox: { x: 120, y: 0, width: 10, height: 10 },
    });
    expect(error?.code).toBe('invalidOptions');
  });
});

it.each([
  ['convertImage', { outputFormat: 'webp' }],
  ['resizeImage', { widthPx: 60 }],
  ['rotateImage', {}],
  ['cropImage', { cropBox: { x: 0, y: 0, width: 50, height: 50 } }],
  ['fitImage', { maxSizeKb: 50 }],
  ['compressImage', {}],
] as const)('toolId=%s writes no location', async (toolId, options) => {
  const input = await addLocation(createPhoto()).jpeg({ quality: 95 }).toBuffer();
  expect(input.includes(LOCATION_MARKER)).toBe(true);
  expect((await getOutput(toolId, input, options)).bytes.includes(LOCATION_MARKER)).toBe(false);
});
