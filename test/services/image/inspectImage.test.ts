import fc from 'fast-check';
import { inspectImage } from '@/services/image/inspectImage';
import { verifyImage } from '@/services/image/verifyImage';
import { JobError } from '@/services/jobs/JobError';
import {
  createPhoto,
  createQuadrantImage,
  createTransparentImage,
  ORIENTATION_CASES,
} from '@/test/support/imageFixtures';
import { services, writeInput } from './imageToolHarness';

const FORMATS = ['jpg', 'png', 'webp', 'gif', 'tiff', 'avif'] as const;

const inspectInput = async (input: Parameters<typeof writeInput>[0]) =>
  inspectImage(services, await writeInput(input));

async function createPngDeclaring(widthPx: number, heightPx: number): Promise<Buffer> {
  const bytes = await createQuadrantImage().png().toBuffer();
  bytes.writeUInt32BE(widthPx, 16);
  bytes.writeUInt32BE(heightPx, 20);
  return bytes;
}

function createBmpHeader(widthPx: number, heightPx: number): Buffer {
  const bytes = Buffer.alloc(54);
  bytes.write('BM');
  bytes.writeUInt32LE(54, 10);
  bytes.writeUInt32LE(40, 14);
  bytes.writeInt32LE(widthPx, 18);
  bytes.writeInt32LE(heightPx, 22);
  return bytes;
}

describe('inspectImage', () => {
  it.each(FORMATS)('reads the size of format=%s from a file without an extension', async (format) => {
    expect(await inspectInput(createQuadrantImage().toFormat(format))).toMatchObject({
      format,
      widthPx: 120,
      heightPx: 80,
    });
  });

  it('reads the size of a lossless WEBP', async () => {
    expect(await inspectInput(createQuadrantImage().webp({ lossless: true }))).toMatchObject({
      widthPx: 120,
      heightPx: 80,
    });
  });

  it('reads the negative height of a top-down BMP as positive', async () => {
    expect(await inspectInput(createBmpHeader(127, -64))).toMatchObject({
      format: 'bmp',
      widthPx: 127,
      heightPx: 64,
    });
  });

  it.each(ORIENTATION_CASES)(
    'returns $expectedSize for orientation=$orientation',
    async ({ orientation, expectedSize }) => {
      const { widthPx, heightPx } = await inspectInput(
        createQuadrantImage().withMetadata({ orientation }).jpeg(),
      );
      expect(`${widthPx}x${heightPx}`).toBe(expectedSize);
    },
  );

  it.each(['png', 'webp', 'tiff', 'avif'] as const)(
    'applies the orientation of format=%s',
    async (format) => {
      const input = createQuadrantImage().withMetadata({ orientation: 6 }).toFormat(format);
      expect(await inspectInput(input)).toMatchObject({ widthPx: 80, heightPx: 120 });
    },
  );

  it.each(['png', 'webp', 'avif'] as const)('detects the alpha channel of format=%s', async (format) => {
    expect((await inspectInput(createTransparentImage().toFormat(format))).hasAlpha).toBe(true);
  });

  it('detects the transparency of a palette PNG', async () => {
    expect((await inspectInput(createTransparentImage().png({ palette: true }))).hasAlpha).toBe(true);
  });

  it('accepts exactly 120 megapixels', async () => {
    expect((await inspectInput(await createPngDeclaring(12_000, 10_000))).widthPx).toBe(12_000);
  });

  it('rejects more than 120 megapixels', async () => {
    await expect(inspectInput(await createPngDeclaring(12_001, 10_000))).rejects.toMatchObject({
      code: 'imageTooLarge',
    });
  });

  it.each(['jpg', 'png', 'webp'] as const)('rejects a truncated file of format=%s', async (format) => {
    const bytes = await createPhoto().toFormat(format).toBuffer();
    await expect(inspectInput(bytes.subarray(0, bytes.length >> 1))).rejects.toMatchObject({
      code: 'corruptFile',
    });
  });

  it('accepts a JPEG with data after its end, as in a motion photo', async () => {
    const bytes = Buffer.concat([await createPhoto().jpeg().toBuffer(), Buffer.from('video data')]);
    expect((await inspectInput(bytes)).format).toBe('jpg');
  });

  it.each([
    ['', 'corruptFile'],
    ['plain text', 'unsupportedFormat'],
    ['%PDF-1.7', 'unsupportedFormat'],
    ['<svg xmlns="http://www.w3.org/2000/svg"/>', 'unsupportedFormat'],
  ])('rejects content=%j with code=%s', async (content, code) => {
    await expect(inspectInput(Buffer.from(content))).rejects.toMatchObject({ code });
  });

  it('rejects a missing file', async () => {
    await expect(inspectImage(services, 'inputs/missing')).rejects.toMatchObject({ code: 'missingFile' });
  });

  it.each(FORMATS)('ends every mutation of format=%s in a size or a JobError', async (format) => {
    const original = await createQuadrantImage(16, 16)
      .withExif({ IFD0: { Make: 'A' } })
      .toFormat(format)
      .toBuffer();
    const mutation = fc.tuple(fc.nat(original.length - 1), fc.nat(255));
    await fc.assert(
      fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 8 }), async (mutations) => {
        const bytes = Buffer.from(original);
        for (const [offset, value] of mutations) bytes[offset] = value;
        return inspectInput(bytes).then(
          ({ widthPx, heightPx }) => widthPx >= 1 && heightPx >= 1,
          (error) => error instanceof JobError,
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('verifyImage', () => {
  it('rejects a PNG with a valid header and damaged pixel data', async () => {
    const bytes = (await createPhoto().png().toBuffer()).fill(7, 200, 2000);
    await expect(verifyImage(services, await writeInput(bytes))).rejects.toMatchObject({
      code: 'corruptFile',
    });
  });

  it('reports a format that the codec lacks as unsupported', async () => {
    const inputPath = await writeInput(createBmpHeader(4, 4));
    await expect(verifyImage(services, inputPath)).rejects.toMatchObject({ code: 'unsupportedFormat' });
  });

  it.each([
    ['srgb', 0],
    ['cmyk', 1],
  ])('decodes a JPEG in colourspace=%s %i times', async (colourspace, expectedCount) => {
    const transformImage = jest.fn(services.imageCodec.transformImage);
    const inputPath = await writeInput(createQuadrantImage().toColourspace(colourspace).jpeg());
    await verifyImage({ ...services, imageCodec: { transformImage } }, inputPath);
    expect(transformImage).toHaveBeenCalledTimes(expectedCount);
  });

  it('leaves no temporary file', async () => {
    await verifyImage(services, await writeInput(createQuadrantImage().png()));
    expect(services.fileStore.listNames('cache/temporary')).toEqual([]);
  });
});
