import { degrees, PDFDocument, rgb, type PDFPage } from 'pdf-lib/cjs';
import { describeImage, readQuadrantColors } from '@/test/support/imageFixtures';
import { getOutput, runTool, services } from './imageToolHarness';

/** Each page is 2 by 1 inches, with a red top left quarter. */
async function createPdf(pageCount = 1, editPage?: (page: PDFPage) => void): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const page = pdf.addPage([144, 72]);
    page.drawRectangle({ x: 0, y: 36, width: 72, height: 36, color: rgb(1, 0, 0) });
    editPage?.(page);
  }
  return pdf.save();
}

async function createProtectedPdf(): Promise<Uint8Array> {
  return (await getOutput('protectPdf', await createPdf(), { newPassword: 'secret' })).bytes;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['jpg', 'jpeg 600x300'],
  ['png', 'png 600x300'],
  ['webp', 'webp 600x300'],
])('renders outputFormat=%s at dpi=300', async (outputFormat, expectedDescription) => {
  const { bytes } = await getOutput('convertPdfToImages', await createPdf(), { outputFormat, dpi: 300 });
  expect(await describeImage(bytes)).toBe(expectedDescription);
});

it('labels the pages so that they sort in order', async () => {
  const { outputs } = await runTool('convertPdfToImages', await createPdf(10));
  expect(outputs.map(({ label }) => label).join(' ')).toBe('01 02 03 04 05 06 07 08 09 10');
});

it('renders a rotated page as it is displayed', async () => {
  const { bytes } = await getOutput(
    'convertPdfToImages',
    await createPdf(1, (page) => page.setRotation(degrees(90))),
  );
  expect(await readQuadrantColors(bytes)).toBe('white red white white');
});

it('limits the long edge to 4,096 px', async () => {
  const { imageSize } = await getOutput(
    'convertPdfToImages',
    await createPdf(1, (page) => page.setSize(8192, 512)),
  );
  expect(imageSize).toEqual({ widthPx: 4096, heightPx: 256 });
});

it('renders a protected PDF and deletes the decrypted copy', async () => {
  const { bytes } = await getOutput('convertPdfToImages', await createProtectedPdf(), {}, 'secret');
  expect(await readQuadrantColors(bytes)).toBe('red white white white');
  expect(services.fileStore.listNames('cache/temporary')).toEqual([]);
});

it('requires the password of a protected PDF', async () => {
  expect((await runTool('convertPdfToImages', await createProtectedPdf())).error?.code).toBe(
    'passwordRequired',
  );
});

it('renders a rewritten copy when the renderer rejects the original', async () => {
  jest.spyOn(services.pageRasterizer, 'openDocument').mockRejectedValueOnce(new Error('INTERNAL_ERROR'));
  expect((await runTool('convertPdfToImages', await createPdf())).state).toBe('done');
});
