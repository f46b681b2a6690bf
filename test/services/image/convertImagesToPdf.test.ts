import { PDFDocument, PDFName, PDFRawStream } from 'pdf-lib/cjs';
import {
  addLocation,
  createPhoto,
  createQuadrantImage,
  createTransparentImage,
  LOCATION_MARKER,
  ORIENTATION_CASES,
  readQuadrantColors,
} from '@/test/support/imageFixtures';
import { getOutput, runTool } from './imageToolHarness';

type Inputs = Parameters<typeof runTool>[1];

async function createPdf(inputs: Inputs, pageSize = 'fitImage'): Promise<Buffer> {
  return (await getOutput('convertImagesToPdf', inputs, { pageSize })).bytes;
}

async function renderQuadrantColors(inputs: Inputs): Promise<string> {
  const { bytes } = await getOutput('convertPdfToImages', await createPdf(inputs), { outputFormat: 'png' });
  return readQuadrantColors(bytes);
}

async function readPageSizes(bytes: Buffer): Promise<string[]> {
  const pages = (await PDFDocument.load(new Uint8Array(bytes))).getPages();
  return pages.map((page) => `${Math.round(page.getWidth())}x${Math.round(page.getHeight())}`);
}

async function readImageStream(bytes: Buffer): Promise<PDFRawStream> {
  const { context } = await PDFDocument.load(new Uint8Array(bytes));
  const objects = context.enumerateIndirectObjects().map(([, object]) => object);
  return objects.find(
    (object) => object instanceof PDFRawStream && object.dict.has(PDFName.of('Width')),
  ) as PDFRawStream;
}

it.each(ORIENTATION_CASES)(
  'draws orientation=$orientation upright',
  async ({ orientation, expectedColors }) => {
    expect(await renderQuadrantColors(createQuadrantImage().withMetadata({ orientation }).jpeg())).toBe(
      expectedColors,
    );
  },
);

it.each([
  ['an RGB PNG', createQuadrantImage().png({ adaptiveFiltering: true })],
  ['a 16-bit PNG', createQuadrantImage().toColourspace('rgb16').png()],
  ['a 2-bit palette PNG', createQuadrantImage().png({ colours: 4 })],
  ['an interlaced PNG', createQuadrantImage().png({ progressive: true })],
  ['a progressive JPEG', createQuadrantImage().jpeg({ progressive: true })],
  ['a Display P3 JPEG', createQuadrantImage().withIccProfile('p3').jpeg()],
  ['a WEBP', createQuadrantImage().webp()],
])('draws the colours of %s', async (_description, input) => {
  expect(await renderQuadrantColors(input)).toBe('red green blue yellow');
});

it('draws transparent pixels white', async () => {
  expect(await renderQuadrantColors(createTransparentImage().png())).toBe('white red white red');
});

it('embeds a JPEG byte for byte', async () => {
  const input = await createPhoto().jpeg().toBuffer();
  expect(input.equals((await readImageStream(await createPdf(input))).contents)).toBe(true);
});

it('embeds a PNG without converting it to JPEG', async () => {
  const { dict } = await readImageStream(await createPdf(createPhoto().png()));
  expect(String(dict.get(PDFName.of('Filter')))).toBe('/FlateDecode');
});

it('converts a CMYK JPEG to RGB', async () => {
  const { dict } = await readImageStream(await createPdf(createPhoto().toColourspace('cmyk').jpeg()));
  expect(String(dict.get(PDFName.of('ColorSpace')))).toBe('/DeviceRGB');
});

it.each(['jpg', 'png', 'webp'] as const)('embeds no location from format=%s', async (format) => {
  const bytes = await createPdf(addLocation(createQuadrantImage()).toFormat(format));
  expect(bytes.includes(LOCATION_MARKER)).toBe(false);
});

it('embeds no location from a second JPEG that is appended to the first', async () => {
  const images = [createPhoto(), addLocation(createQuadrantImage())];
  const input = Buffer.concat(await Promise.all(images.map((image) => image.jpeg().toBuffer())));
  expect((await createPdf(input)).includes(LOCATION_MARKER)).toBe(false);
});

it('rejects a truncated PNG', async () => {
  const input = (await createPhoto().png().toBuffer()).subarray(0, 5000);
  expect((await runTool('convertImagesToPdf', [input])).error?.code).toBe('corruptFile');
});

it.each([
  ['a4', ['842x595', '595x842']],
  ['letter', ['792x612', '612x792']],
  ['fitImage', ['90x60', '421x842']],
])('sizes a small landscape and a large portrait page for pageSize=%s', async (pageSize, expectedSizes) => {
  const inputs = [createQuadrantImage(120, 80).jpeg(), createQuadrantImage(600, 1200).jpeg()];
  expect(await readPageSizes(await createPdf(inputs, pageSize))).toEqual(expectedSizes);
});

it('writes 200 pages from 200 images', async () => {
  const inputs = new Array(200).fill(await createQuadrantImage().jpeg().toBuffer());
  expect(await readPageSizes(await createPdf(inputs))).toHaveLength(200);
});

it('rejects 201 images', async () => {
  const inputs = new Array(201).fill(await createQuadrantImage().jpeg().toBuffer());
  expect((await runTool('convertImagesToPdf', inputs)).error?.code).toBe('invalidOptions');
});

it('names the input that is corrupt', async () => {
  const truncatedJpeg = (await createPhoto().jpeg().toBuffer()).subarray(0, 5000);
  const { error } = await runTool('convertImagesToPdf', [createPhoto().jpeg(), truncatedJpeg]);
  expect(error).toMatchObject({ code: 'corruptFile', details: { inputName: expect.any(String) } });
});
