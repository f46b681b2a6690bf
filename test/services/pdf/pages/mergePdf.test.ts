import { buildPdf, formatStream, packObjects } from '@/test/support/pdf/buildPdf';
import {
  createFormLayout,
  encryptPdf,
  LINK_ENTRIES,
  LINKED_LAYOUT,
  TAGGED_LAYOUT,
} from '@/test/support/pdf/fixtures';
import { getTargetPageNumber } from '@/test/support/pdf/readPdf';
import { runAndRead, runPdfTool } from '@/test/support/pdf/runPdfTool';

const mergeTwice = (bytes: Uint8Array) => runAndRead('mergePdf', [bytes, bytes]);

describe('mergePdf', () => {
  it('concatenates the pages in input order', async () => {
    const { pageTexts } = await runAndRead('mergePdf', [
      buildPdf({ pages: ['', ''] }),
      await packObjects(buildPdf()),
    ]);
    expect(pageTexts).toEqual(['Page 1', 'Page 2', 'Page 1', 'Page 2', 'Page 3']);
  });

  it('keeps the attributes that a page inherited', async () => {
    const objects = { 2: '<</Type/Pages/Kids[11 0 R]/Count 1/MediaBox[0 0 50 60]/Rotate 90>>' };
    const { pages } = await runAndRead('mergePdf', [
      buildPdf({ pages: [''], objects }),
      buildPdf({ pages: [''] }),
    ]);
    expect(pages.map(({ MediaBox, Rotate }) => [MediaBox, Rotate])).toEqual([
      [[0, 0, 50, 60], 90],
      [[0, 0, 200, 300], undefined],
    ]);
  });

  it('points the links of each input at its own pages', async () => {
    const pdf = await mergeTwice(buildPdf(LINKED_LAYOUT));
    const links = [...pdf.pages[0].Annots, ...pdf.pages[3].Annots];
    expect(links.map((link) => getTargetPageNumber(pdf, link.Dest ?? link.A.D))).toEqual([2, 3, 2, 5, 6, 5]);
  });

  it('renames the destination of a shared action once', async () => {
    const objects = {
      100: `<<${LINK_ENTRIES}/A 103 0 R>>`,
      101: `<<${LINK_ENTRIES}/A 103 0 R>>`,
      103: '<</S/GoTo/D(end)>>',
    };
    const pdf = await mergeTwice(
      buildPdf({ ...LINKED_LAYOUT, objects: { ...LINKED_LAYOUT.objects, ...objects } }),
    );
    expect(getTargetPageNumber(pdf, pdf.pages[3].Annots[1].A.D)).toBe(6);
  });

  it('offsets a destination that is a page index', async () => {
    const { pages } = await mergeTwice(buildPdf({ pages: [`/Annots[<<${LINK_ENTRIES}/Dest[1/Fit]>>]`, ''] }));
    expect(pages[2].Annots[0].Dest).toEqual([3, '/Fit']);
  });

  it('concatenates the bookmarks with their nesting', async () => {
    const pdf = await mergeTwice(buildPdf(LINKED_LAYOUT));
    const { Count, Last } = pdf.catalog.Outlines;
    expect([Count, Last.Title, Last.Prev.Prev.Title, Last.First.Title]).toEqual([6, 'Two', 'Two', 'Three']);
    expect(getTargetPageNumber(pdf, Last.First.A.D)).toBe(6);
  });

  it('keeps separate values in two copies of a form', async () => {
    const { catalog } = await runAndRead('mergePdf', [
      buildPdf(createFormLayout('A')),
      buildPdf(createFormLayout('B')),
    ]);
    expect(catalog.AcroForm.Fields.map(({ T, V }) => [T, V])).toEqual([
      ['name', 'A'],
      ['address', undefined],
      ['name_2', 'B'],
      ['address_2', undefined],
    ]);
  });

  it('keeps the default font of each form when their names collide', async () => {
    const inputs = [buildPdf(createFormLayout('A')), buildPdf(createFormLayout('B', 'Courier'))];
    const { Fields, DR } = (await runAndRead('mergePdf', inputs)).catalog.AcroForm;
    expect([Fields[0].DA, Fields[2].DA, DR.Font.F1_2.BaseFont]).toEqual([
      '/F1 9 Tf',
      '/F1_2 9 Tf',
      '/Courier',
    ]);
  });

  it('keeps a hidden layer of the second input hidden', async () => {
    const buildLayer = (name: string, configuration: string) =>
      buildPdf({
        catalog: `/OCProperties<</OCGs[100 0 R]/D<<${configuration}>>>>`,
        objects: { 100: `<</Name(${name})>>` },
      });
    const { catalog } = await runAndRead('mergePdf', [
      buildLayer('Shown', ''),
      buildLayer('Hidden', '/BaseState/OFF'),
    ]);
    expect(catalog.OCProperties).toEqual({
      OCGs: [{ Name: 'Shown' }, { Name: 'Hidden' }],
      D: { OFF: [{ Name: 'Hidden' }] },
    });
  });

  it('keeps attachments with equal names', async () => {
    const buildAttachment = (data: string) =>
      buildPdf({
        catalog: '/Names<</EmbeddedFiles<</Names[(a.txt)<</EF<</F 100 0 R>>>>]>>>>',
        objects: { 100: formatStream(data) },
      });
    const { catalog } = await runAndRead('mergePdf', [buildAttachment('first'), buildAttachment('second')]);
    expect(catalog.Names.EmbeddedFiles.Names.map((item) => item.EF?.F.data ?? item)).toEqual([
      'a.txt',
      'first',
      'a.txt_2',
      'second',
    ]);
  });

  it('keeps page labels and numbers the pages of an input without them', async () => {
    const { catalog } = await runAndRead('mergePdf', [
      buildPdf({ catalog: '/PageLabels<</Nums[0<</S/r>>]>>' }),
      buildPdf(),
    ]);
    expect(catalog.PageLabels.Nums).toEqual([0, { S: '/r', St: 1 }, 3, { S: '/D', St: 4 }]);
  });

  it('maps each page to its own structure elements', async () => {
    const { catalog, pages } = await mergeTwice(buildPdf(TAGGED_LAYOUT));
    const { Nums } = catalog.StructTreeRoot.ParentTree;
    const elements = pages.map((page) => Nums[Nums.indexOf(page.StructParents) + 1][0]);
    expect(elements.map((element) => pages.indexOf(element.Pg))).toEqual([0, 1, 2, 3]);
    expect(elements[3].P.P).toBe(catalog.StructTreeRoot);
  });

  it('requires the password of a protected input', async () => {
    const pdf = await runAndRead('mergePdf', [buildPdf(), await encryptPdf(buildPdf(), 'secret')], {
      password: 'secret',
    });
    expect([pdf.isEncrypted, pdf.pageTexts[5]]).toEqual([true, 'Page 3']);
  });

  it('does not encrypt when the inputs open without a password', async () => {
    const pdf = await mergeTwice(await encryptPdf(buildPdf(), ''));
    expect([pdf.isEncrypted, pdf.pageTexts[5]]).toEqual([false, 'Page 3']);
  });

  it('names the input that cannot be read', async () => {
    const { error } = await runPdfTool('mergePdf', [buildPdf(), buildPdf().subarray(0, 300)]);
    expect(error).toMatchObject({ code: 'corruptFile', details: { inputName: 'input2.pdf' } });
  });
});
