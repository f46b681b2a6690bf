import { buildPdf } from '@/test/support/pdf/buildPdf';
import { createFormLayout, LINKED_LAYOUT } from '@/test/support/pdf/fixtures';
import { getTargetPageNumber } from '@/test/support/pdf/readPdf';
import { runAndRead, runPdfTool } from '@/test/support/pdf/runPdfTool';

const password = '1234';

describe.each([
  ['addWatermark', { text: 'DRAFT' }],
  ['addPageNumbers', {}],
  ['editMetadata', { title: 'New' }],
  ['compressPdf', {}],
  ['protectPdf', { newPassword: password }],
] as const)('%s', (toolId, options) => {
  it('keeps links and bookmarks', async () => {
    const pdf = await runAndRead(toolId, [buildPdf(LINKED_LAYOUT)], { options, password });
    const destinations = [pdf.pages[0].Annots[1].A.D, pdf.catalog.Outlines.Last.Dest];
    expect(destinations.map((destination) => getTargetPageNumber(pdf, destination))).toEqual([3, 2]);
  });

  it('keeps form values', async () => {
    const { catalog } = await runAndRead(toolId, [buildPdf(createFormLayout('Asha'))], { options, password });
    expect(catalog.AcroForm.Fields[0].V).toBe('Asha');
  });

  it('fails without output for a truncated file', async () => {
    const result = await runPdfTool(toolId, [buildPdf().subarray(0, 60)], { options });
    expect(result).toMatchObject({ error: { code: 'corruptFile' }, outputs: [] });
  });
});
