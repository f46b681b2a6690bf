import { readFileBytes } from '@/services/files/fileBytes';
import { createCheckpoint } from '@/services/jobs/createCheckpoint';
import { withPdfDocument } from '@/services/pdf/reader/openPdfDocument';
import { writePdf, type WriteOptions } from '@/services/pdf/writer/writePdf';
import { buildPdf, formatStream, packObjects, toText } from '@/test/support/pdf/buildPdf';
import { buildScanPdf, LINKED_LAYOUT } from '@/test/support/pdf/fixtures';
import { readPdf } from '@/test/support/pdf/readPdf';
import { withInputFiles } from '@/test/support/pdf/runPdfTool';

function rewritePdf(input: Uint8Array, options?: WriteOptions): Promise<Uint8Array> {
  return withInputFiles([input], (services, [path]) => {
    const job = { services, checkpoint: createCheckpoint() };
    return withPdfDocument(job, { path }, async (pdf) => {
      await writePdf(job, pdf, 'output.pdf', options);
      return readFileBytes(services.fileStore, 'output.pdf');
    });
  });
}

describe('writePdf', () => {
  it.each([
    {},
    { useObjectStreams: true },
    { password: 'secret' },
    { password: 'secret', useObjectStreams: true },
  ])('keeps strings and streams with options=%j', async (options: WriteOptions) => {
    const output = await rewritePdf(buildPdf({ catalog: '/Lang(h\xe9\\)(x))' }), options);
    const { catalog, pageTexts } = await readPdf(output, options.password ?? undefined);
    expect([catalog.Lang, pageTexts]).toEqual(['hé)(x)', ['Page 1', 'Page 2', 'Page 3']]);
  });

  it('leaves out unreachable objects', async () => {
    expect(toText(await rewritePdf(buildPdf({ objects: { 100: formatStream('UNUSED') } })))).not.toContain(
      'UNUSED',
    );
  });

  it('copies a stream of several chunks unchanged', async () => {
    const { pages } = await readPdf(await rewritePdf(buildScanPdf(1, 2_500_000)));
    expect(pages[0].Parent.Resources.XObject.Im0.data).toBe('0'.repeat(2_500_000));
  });

  it('keeps object streams that make the input much smaller', async () => {
    expect(toText(await rewritePdf(await packObjects(buildPdf(LINKED_LAYOUT))))).toContain('/ObjStm');
  });

  it('reports progress for each page', async () => {
    const fractions: number[] = [];
    await rewritePdf(buildPdf({ pages: ['', '', '', ''] }), {
      reportProgress: (fraction) => fractions.push(fraction),
    });
    expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 1]);
  });
});
