import { PDFName } from 'pdf-lib/cjs';
import { getOutput, runTool, services } from '@/test/services/image/imageToolHarness';
import { createPhoto, createQuadrantImage, readPixel } from '@/test/support/imageFixtures';
import {
  drawPdf,
  getMeanDifference,
  readPageTexts,
  renderPage,
  setPageContent,
} from '@/test/support/pdf/renderPdf';
import { runPdfTool } from '@/test/support/pdf/runPdfTool';
import { createProtectedPdfInput } from '@/test/support/toolInputs';
import {
  asFlate,
  asJpeg,
  asMaskedJpeg,
  createImagePdf,
  describePhoto,
  readPhoto,
  type CreateImage,
} from './compressionFixtures';

const largePhoto = createPhoto(2400, 1800);
const scan = createImagePdf(asJpeg(largePhoto.clone()));

const compress = async (input: Promise<Uint8Array>, options = {}) =>
  getOutput('compressPdf', await input, options);

afterEach(() => jest.restoreAllMocks());

describe('by level', () => {
  it.each([
    ['low', 'DCTDecode 1600x1200'],
    ['medium', 'DCTDecode 1200x900'],
    ['high', 'DCTDecode 800x600'],
  ])('resamples a 300 dpi scan at compressionLevel=%s', async (compressionLevel, expectedPhoto) => {
    expect(await describePhoto((await compress(scan, { compressionLevel })).bytes)).toBe(expectedPhoto);
  });

  it('makes a 300 dpi scan at least 70% smaller at medium', async () => {
    expect((await compress(scan)).sizeBytes).toBeLessThan(0.3 * (await scan).length);
  });

  it.each<[string, CreateImage]>([
    ['an RGB JPEG', asJpeg(createPhoto())],
    ['a gray JPEG', asJpeg(createPhoto().toColourspace('b-w'))],
    ['a JPEG with an EXIF orientation', asJpeg(createPhoto().withMetadata({ orientation: 6 }))],
    ['a JPEG with a colour profile', asJpeg(createPhoto().withIccProfile('p3'))],
    ['a JPEG with an inverting /Decode', asJpeg(createPhoto(), { Decode: [1, 0, 1, 0, 1, 0] })],
    ['a Flate photograph', asFlate(createPhoto())],
    [
      'a JPEG with a soft mask',
      asMaskedJpeg(largePhoto.clone(), asFlate(createQuadrantImage().toColourspace('b-w'))),
    ],
  ])('shrinks %s without changing its appearance', async (_, createImage) => {
    const input = createImagePdf(createImage);
    const { bytes } = await compress(input);
    expect(bytes.length).toBeLessThan(0.7 * (await input).length);
    const [before, after] = [await renderPage(await input), await renderPage(bytes)];
    expect(await getMeanDifference(before, after)).toBeLessThan(4);
    const [expectedColor, color] = [await readPixel(before, 0.9, 0.1), await readPixel(after, 0.9, 0.1)];
    expect(Math.max(...color.map((value, index) => Math.abs(value - expectedColor[index])))).toBeLessThan(12);
  });

  it.each<[string, CreateImage, string]>([
    ['a CMYK JPEG', asJpeg(largePhoto.clone().toColourspace('cmyk')), 'DCTDecode 2400x1800'],
    ['a diagram', asFlate(createQuadrantImage(2400, 1800)), 'FlateDecode 2400x1800'],
    ['a colour-keyed image', asFlate(createPhoto(), { Mask: [0, 9, 0, 9, 0, 9] }), 'FlateDecode 800x600'],
    ['an image that no decoder reads', asJpeg(createPhoto(), { Filter: 'JPXDecode' }), 'JPXDecode 800x600'],
  ])('leaves %s alone', async (_, createImage, expectedPhoto) => {
    expect(await describePhoto((await compress(createImagePdf(createImage))).bytes)).toBe(expectedPhoto);
  });

  it.each([
    ['JPEG', asJpeg],
    ['Flate', asFlate],
  ])('keeps the calibrated colour space of a %s photograph', async (_, encode) => {
    const colorSpace = ['CalRGB', { WhitePoint: [0.95, 1, 1.09] }];
    const { bytes } = await compress(createImagePdf(encode(largePhoto.clone(), { ColorSpace: colorSpace })));
    const image = await readPhoto(bytes);
    expect([image.getNumber('Width')?.value, image.getArray('ColorSpace')?.at(0)]).toMatchObject([
      1200,
      { value: 'CalRGB' },
    ]);
  });

  it('keeps a soft mask gray', async () => {
    const input = createImagePdf(asMaskedJpeg(createPhoto(), asJpeg(createPhoto().toColourspace('b-w'))));
    expect((await compress(input)).bytes.includes('/DeviceGray')).toBe(true);
  });

  it('keeps an image that the codec rejects', async () => {
    jest.spyOn(services.imageCodec, 'transformImage').mockRejectedValue(new Error('cannot decode'));
    expect(await describePhoto((await compress(scan)).bytes)).toBe('DCTDecode 2400x1800');
  });

  it('uses the largest size at which an image is drawn, also inside a form', async () => {
    const input = drawPdf(async (pdf) => {
      const { context } = pdf;
      const imageRef = await asJpeg(largePhoto.clone())(context);
      const formEntries = { Subtype: 'Form', BBox: [0, 0, 999, 999], Matrix: [2, 0, 0, 2, 0, 0] };
      const page = pdf.addPage([999, 999]);
      page.node.setXObject(PDFName.of('Photo'), imageRef);
      page.node.setXObject(
        PDFName.of('Form'),
        context.register(context.stream('120 0 0 90 0 0 cm /Photo Do /Form Do', formEntries)),
      );
      setPageContent(page, 'q 40 0 0 30 0 0 cm /Photo Do Q 2 0 0 2 0 0 cm /Form Do');
    });
    expect(await describePhoto((await compress(input)).bytes)).toBe('DCTDecode 1000x750');
  });

  it('stores equal images with equal masks once', async () => {
    const createMask = () => asFlate(createPhoto().toColourspace('b-w'));
    const createImage = () => asMaskedJpeg(createPhoto(), createMask());
    const single = await compress(createImagePdf(createImage()));
    const triple = await compress(createImagePdf(createImage(), createImage(), createImage()));
    expect(triple.sizeBytes).toBeLessThan(1.05 * single.sizeBytes);
  });

  it('does not merge equal bytes that have different dictionaries', async () => {
    const input = createImagePdf(
      asJpeg(createPhoto()),
      asJpeg(createPhoto(), { Decode: [1, 0, 1, 0, 1, 0] }),
    );
    const { bytes } = await compress(input);
    expect(
      await getMeanDifference(await renderPage(bytes, 1), await renderPage(await input, 1)),
    ).toBeLessThan(4);
  });

  it('deflates uncompressed content and keeps it as text', async () => {
    const input = drawPdf((pdf) => {
      const page = pdf.addPage();
      page.node.setFontDictionary(
        PDFName.of('F'),
        pdf.context.register(pdf.context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' })),
      );
      setPageContent(page, `${'0 0 m 9 9 l S\n'.repeat(20_000)}BT /F 9 Tf 50 50 Td (Balance) Tj ET`);
    });
    const { bytes } = await compress(input);
    expect(bytes.length).toBeLessThan(3000);
    expect(await readPageTexts(bytes)).toEqual(['Balance']);
  });

  it('ends as cancelled when the signal is aborted between two images', async () => {
    const controller = new AbortController();
    const input = await createImagePdf(asJpeg(createPhoto()), asFlate(createPhoto()));
    const result = await runPdfTool('compressPdf', [input], {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    expect(result).toMatchObject({ state: 'cancelled', outputs: [] });
  });

  it('returns a copy with a notice when nothing is gained', async () => {
    const input = Buffer.from(
      '%PDF-1.4\n1 0 obj<</Pages 2 0 R>>endobj\n2 0 obj<</Kids[3 0 R]>>endobj\n3 0 obj<</Type/Page>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
    );
    expect(await getOutput('compressPdf', input)).toMatchObject({ notice: 'alreadySmall', bytes: input });
  });
});

describe('to a maximum size', () => {
  it.each([400, 100, 30])('uses between 40%% and 100%% of maxSizeKb=%i', async (maxSizeKb) => {
    const { sizeBytes } = await compress(scan, { maxSizeKb });
    expect(sizeBytes).toBeLessThanOrEqual(maxSizeKb * 1000);
    expect(sizeBytes).toBeGreaterThan(maxSizeKb * 400);
  });

  it('returns a copy of a file that already fits', async () => {
    const { notice, bytes } = await compress(scan, { maxSizeKb: 10_000 });
    expect([notice, bytes.equals(await scan)]).toEqual(['alreadySmall', true]);
  });

  it('removes an encryption that needs no password from a file that already fits', async () => {
    const { bytes: input } = await createProtectedPdfInput('a.pdf', '');
    const { bytes } = await getOutput('compressPdf', input, { maxSizeKb: 10_000 });
    expect([Buffer.from(input).includes('/Encrypt'), bytes.includes('/Encrypt')]).toEqual([true, false]);
  });

  it('removes a print profile that alone exceeds the limit', async () => {
    const input = drawPdf(async (pdf) => {
      const { context, catalog } = pdf;
      pdf.addPage().drawText('Balance');
      const profileRef = context.register(context.flateStream(await createPhoto().raw().toBuffer()));
      catalog.set(PDFName.of('OutputIntents'), context.obj([{ DestOutputProfile: profileRef }]));
    });
    expect(await readPageTexts((await compress(input, { maxSizeKb: 10 })).bytes)).toEqual(['Balance']);
  });

  it('fails with a smallest size that a second run can reach', async () => {
    const { error } = await runTool('compressPdf', await scan, { maxSizeKb: 1 });
    expect(error?.code).toBe('targetSizeUnreachable');
    const maxSizeKb = Math.ceil(Number(error?.details.smallestSizeBytes) / 1000);
    expect((await runTool('compressPdf', await scan, { maxSizeKb })).state).toBe('done');
  });
});
