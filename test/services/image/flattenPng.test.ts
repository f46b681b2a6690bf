import sharp, { type Sharp } from 'sharp';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import { flattenPng } from '@/services/image/flattenPng';
import { createCheckpoint } from '@/services/jobs/createCheckpoint';
import { createPhoto } from '@/test/support/imageFixtures';
import { readBytes, services, writeInput } from './imageToolHarness';

async function createTranslucentPhoto(): Promise<Sharp> {
  const alphaChannel = await createPhoto(300, 200).extractChannel(0).linear(2, -100).png().toBuffer();
  return sharp(await createPhoto(300, 200).joinChannel(alphaChannel).png().toBuffer());
}

// iOS writes 16 bits for a wide-gamut image and one colour channel for a grey one.
it.each(['srgb', 'rgb16', 'b-w', 'grey16'])(
  'matches libvips within 2 levels for colourspace=%s',
  async (colourspace) => {
    const input = await (
      await createTranslucentPhoto()
    )
      .toColourspace(colourspace)
      .png({ adaptiveFiltering: true })
      .toBuffer();
    const job = { services, checkpoint: createCheckpoint(), createTemporaryPath };

    const output = readBytes(await flattenPng(job, await writeInput(input)));

    const actualSamples = await sharp(output, { failOn: 'warning' }).raw().toBuffer();
    const expectedSamples = await sharp(await sharp(input).png().toBuffer())
      .flatten({ background: 'white' })
      .raw()
      .toBuffer();
    expect(actualSamples.length).toBe(180_000);
    expect(actualSamples.findIndex((sample, index) => Math.abs(sample - expectedSamples[index]) > 2)).toBe(
      -1,
    );
  },
);
