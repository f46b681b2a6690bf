import fc from 'fast-check';
import { deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import { flattenPng } from '@/services/image/flattenPng';
import { createPngChunk, createPngHeaderChunk, PNG_SIGNATURE } from '@/services/image/formats/png';
import { createCheckpoint } from '@/services/jobs/createCheckpoint';
import { createPhoto } from '@/test/support/imageFixtures';
import { readBytes, services, writeInput } from './imageToolHarness';

const SIZE = { widthPx: 9, heightPx: 8 };

/** Returns the largest difference of a sample between `flattenPng` and libvips. */
async function getMaxDifference(input: Buffer): Promise<number> {
  const job = { services, checkpoint: createCheckpoint(), createTemporaryPath };
  const output = readBytes(await flattenPng(job, await writeInput(input)));
  const actualSamples = await sharp(output, { failOn: 'warning' }).raw().toBuffer();
  const eightBitInput = await sharp(input).png().toBuffer();
  const expectedSamples = await sharp(eightBitInput).flatten({ background: 'white' }).raw().toBuffer();
  expect(actualSamples.length).toBe(expectedSamples.length);
  return actualSamples.reduce(
    (maximum, sample, index) => Math.max(maximum, Math.abs(sample - expectedSamples[index])),
    0,
  );
}

it('composites a translucent photo that spans many chunks', async () => {
  const alphaChannel = await createPhoto(300, 200).extractChannel(0).linear(2, -100).png().toBuffer();
  const input = await createPhoto(300, 200)
    .joinChannel(alphaChannel)
    .png({ adaptiveFiltering: true })
    .toBuffer();
  expect(await getMaxDifference(input)).toBeLessThanOrEqual(2);
});

// iOS writes 16 bits for a wide-gamut image and one colour channel for a grey one.
it.each([
  { colorType: 6, bitDepth: 8, pixelLength: 4 },
  { colorType: 6, bitDepth: 16, pixelLength: 8 },
  { colorType: 4, bitDepth: 8, pixelLength: 2 },
  { colorType: 4, bitDepth: 16, pixelLength: 4 },
])(
  'reverses every row filter for colorType=$colorType, bitDepth=$bitDepth',
  async ({ pixelLength, ...format }) => {
    const rowLength = SIZE.widthPx * pixelLength;
    // Zero bytes repeat a neighbour, which exercises the shortcuts for flat areas.
    const rowBytes = fc.oneof(
      fc.uint8Array({ minLength: rowLength, maxLength: rowLength }),
      fc.constant(new Uint8Array(rowLength)),
    );
    const scanline = fc
      .tuple(fc.nat(4), rowBytes)
      .map(([filterType, bytes]) => Buffer.from([filterType, ...bytes]));
    await fc.assert(
      fc.asyncProperty(
        fc.array(scanline, { minLength: SIZE.heightPx, maxLength: SIZE.heightPx }),
        async (scanlines) => {
          const input = Buffer.concat([
            Buffer.from(PNG_SIGNATURE, 'latin1'),
            createPngHeaderChunk({ ...SIZE, ...format }),
            createPngChunk('IDAT', deflateSync(Buffer.concat(scanlines))),
            createPngChunk('IEND', new Uint8Array(0)),
          ]);
          return (await getMaxDifference(input)) <= 2;
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  },
);
