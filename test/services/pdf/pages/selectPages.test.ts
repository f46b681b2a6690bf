import { buildPdf } from '@/test/support/pdf/buildPdf';
import {
  buildScanPdf,
  createFormLayout,
  encryptPdf,
  LINKED_LAYOUT,
  TAGGED_LAYOUT,
} from '@/test/support/pdf/fixtures';
import { getTargetPageNumber, readPdf } from '@/test/support/pdf/readPdf';
import { runAndRead, runPdfTool } from '@/test/support/pdf/runPdfTool';

async function splitAndRead(bytes: Uint8Array, pageRanges: string, password?: string) {
  const { files } = await runPdfTool('splitPdf', [bytes], { options: { pageRanges }, password });
  return Promise.all(files.map((file) => readPdf(file, password)));
}

describe('splitPdf', () => {
  it('writes one file for each range', async () => {
    const parts = await splitAndRead(buildPdf(), '1-2, 2-');
    expect(parts.map((part) => part.pageTexts)).toEqual([
      ['Page 1', 'Page 2'],
      ['Page 2', 'Page 3'],
    ]);
  });

  it('labels each output with its range', async () => {
    const { outputs } = await runPdfTool('splitPdf', [buildPdf()], { options: { pageRanges: '१-२,3' } });
    expect(outputs).toMatchObject([
      { label: '1-2', pageCount: 2 },
      { label: '3', pageCount: 1 },
    ]);
  });

  it('gives a later part the links that an earlier part dropped', async () => {
    const parts = await splitAndRead(buildPdf(LINKED_LAYOUT), '1,1-3');
    expect(parts.map(({ pages }) => pages[0].Annots?.length)).toEqual([undefined, 3]);
  });

  it('gives each part its own form fields', async () => {
    const parts = await splitAndRead(buildPdf(createFormLayout('A')), '1,2');
    expect(parts.map(({ catalog }) => catalog.AcroForm.Fields.map((field) => field.T))).toEqual([
      ['name'],
      ['address'],
    ]);
  });

  it('gives each part its own structure elements', async () => {
    const parts = await splitAndRead(buildPdf(TAGGED_LAYOUT), '1,2');
    const getAltTexts = ({ catalog }) => catalog.StructTreeRoot.K[0].K.map((element) => element.Alt);
    expect(parts.map(getAltTexts)).toEqual([['first'], ['second']]);
  });

  it('gives each part its own images from shared resources', async () => {
    const parts = await splitAndRead(buildScanPdf(3, 1), '1,2-3');
    expect(parts.map(({ pages }) => Object.keys(pages[0].Resources.XObject))).toEqual([
      ['Im0'],
      ['Im1', 'Im2'],
    ]);
  });

  it('protects every part with the password of the input', async () => {
    const parts = await splitAndRead(await encryptPdf(buildPdf(), 'secret'), '1,3', 'secret');
    expect(parts).toMatchObject([
      { isEncrypted: true, pageTexts: ['Page 1'] },
      { isEncrypted: true, pageTexts: ['Page 3'] },
    ]);
  });
});

describe('extractPages', () => {
  it('writes one file with the pages in the typed order', async () => {
    const { pageTexts } = await runAndRead('extractPages', [buildPdf()], { options: { pageRanges: '3,1' } });
    expect(pageTexts).toEqual(['Page 3', 'Page 1']);
  });

  it.each([10, 30])(
    'makes one page of pageCount=%i equal scans that fraction of the size',
    async (pageCount) => {
      const input = buildScanPdf(pageCount, 100_000);
      const { files } = await runPdfTool('extractPages', [input], { options: { pageRanges: '4' } });
      expect((files[0].length * pageCount) / input.length).toBeCloseTo(1, 1);
    },
  );

  it('keeps the label of each page', async () => {
    const input = buildPdf({ catalog: '/PageLabels<</Nums[0<</S/r>>2<</S/D/P(A-)>>]>>' });
    const { catalog } = await runAndRead('extractPages', [input], { options: { pageRanges: '2-3' } });
    expect(catalog.PageLabels.Nums).toEqual([0, { S: '/r', St: 2 }, 1, { S: '/D', P: 'A-', St: 1 }]);
  });

  it('names the part of pageRanges that is out of range', async () => {
    const { error } = await runPdfTool('extractPages', [buildPdf()], { options: { pageRanges: '1,2-9' } });
    expect(error).toMatchObject({
      code: 'invalidOptions',
      details: { reason: 'outOfRange', part: '2-9', pageCount: 3 },
    });
  });
});

describe('deletePages', () => {
  const deleteSecondPage = (bytes: Uint8Array) =>
    runAndRead('deletePages', [bytes], { options: { pageRanges: '2' } });

  it('keeps the other pages', async () => {
    expect((await deleteSecondPage(buildPdf())).pageTexts).toEqual(['Page 1', 'Page 3']);
  });

  it('keeps only the links to kept pages', async () => {
    const pdf = await deleteSecondPage(buildPdf(LINKED_LAYOUT));
    expect(pdf.pages[0].Annots.map((link) => getTargetPageNumber(pdf, link.A.D))).toEqual([2]);
  });

  it('keeps the visible border of a link to a deleted page', async () => {
    const { pages } = await deleteSecondPage(
      buildPdf({ pages: ['/Annots[<</Subtype/Link/Border[0 0 1]/Dest[12 0 R/Fit]>>]', ''] }),
    );
    expect(pages[0].Annots).toEqual([{ Subtype: '/Link', Border: [0, 0, 1] }]);
  });

  it('promotes the children of a bookmark to a deleted page', async () => {
    const { First, Count } = (await deleteSecondPage(buildPdf(LINKED_LAYOUT))).catalog.Outlines;
    expect([First.Title, First.Next.Title, Count]).toEqual(['One', 'Three', 2]);
  });

  it('refuses to delete every page', async () => {
    const { error } = await runPdfTool('deletePages', [buildPdf()], { options: { pageRanges: '1-' } });
    expect(error).toMatchObject({ code: 'invalidOptions', details: { reason: 'allPagesDeleted' } });
  });
});

describe('reorderPages', () => {
  it('writes the pages in pageOrder and, with deletesOmittedPages, deletes those left out', async () => {
    const { pageTexts } = await runAndRead('reorderPages', [buildPdf()], {
      options: { pageOrder: [3, 1], deletesOmittedPages: true },
    });
    expect(pageTexts).toEqual(['Page 3', 'Page 1']);
  });

  it('keeps each link with its page', async () => {
    const pdf = await runAndRead('reorderPages', [buildPdf(LINKED_LAYOUT)], {
      options: { pageOrder: [3, 1, 2] },
    });
    expect(pdf.pages[1].Annots.map((link) => getTargetPageNumber(pdf, link.Dest ?? link.A.D))).toEqual([
      3, 1, 3,
    ]);
  });

  it('adds rotationsDegrees to the entries of pageOrder', async () => {
    const options = { pageOrder: [2, 1], rotationsDegrees: [180, 0] };
    const { pages } = await runAndRead('reorderPages', [buildPdf({ pages: ['', '/Rotate 270'] })], {
      options,
    });
    expect(pages.map((page) => page.Rotate)).toEqual([90, undefined]);
  });

  it.each([
    { pageOrder: [3, 1] },
    { pageOrder: [1, 2, 4] },
    { pageOrder: [1, 1, 2] },
    { pageOrder: [1, 2, 3], rotationsDegrees: [90] },
  ])('rejects options=%j', async (options) => {
    expect((await runPdfTool('reorderPages', [buildPdf()], { options })).error?.code).toBe('invalidOptions');
  });
});
