import { buildPdf, buildPdfText, packObjects, toBytes, toText } from '@/test/support/pdf/buildPdf';
import { encryptPdf } from '@/test/support/pdf/fixtures';
import { runAndRead, runPdfTool } from '@/test/support/pdf/runPdfTool';

const options = { angleDegrees: 90 };

describe('rotatePdf', () => {
  it('adds angleDegrees to the rotation that each page has or inherits', async () => {
    const objects = { 2: '<</Type/Pages/Kids[11 0 R 12 0 R 13 0 R]/Count 3/MediaBox[0 0 9 9]/Rotate 180>>' };
    const { pages } = await runAndRead(
      'rotatePdf',
      [buildPdf({ pages: ['', '/Rotate -90', '/Rotate 450'], objects })],
      { options },
    );
    expect(pages.map((page) => page.Rotate)).toEqual([270, 0, 180]);
  });

  it('appends to the unchanged bytes of the input', async () => {
    const input = buildPdf();
    const { files } = await runPdfTool('rotatePdf', [input], { options });
    expect(files[0].subarray(0, input.length)).toEqual(input);
  });

  it('updates a file with object streams repeatedly', async () => {
    const { files } = await runPdfTool('rotatePdf', [await packObjects(buildPdf())], { options });
    const { pages } = await runAndRead('rotatePdf', files, { options });
    expect(pages.map((page) => page.Rotate)).toEqual([180, 180, 180]);
  });

  it('keeps the generation number of a page', async () => {
    const text = buildPdfText({ pages: [''] })
      .replace('11 0 obj', '11 7 obj')
      .replace('11 0 R', '11 7 R')
      .replace(/(\n11 1\n\d+) 00000/, '$1 00007');
    const { files } = await runPdfTool('rotatePdf', [toBytes(text)], { options });
    expect(toText(files[0]).slice(text.length)).toMatch(/^\n11 7 obj[^]* 00007 n/);
  });

  it('keeps the password of a protected input', async () => {
    const pdf = await runAndRead('rotatePdf', [await encryptPdf(buildPdf(), 'secret')], {
      options,
      password: 'secret',
    });
    expect([pdf.isEncrypted, pdf.pages[0].Rotate]).toEqual([true, 90]);
  });
});
