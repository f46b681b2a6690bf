import { deflateSync } from 'node:zlib';
import { PDFString } from 'pdf-lib/cjs';
import { readFileBytes } from '@/services/files/fileBytes';
import { createCheckpoint } from '@/services/jobs/createCheckpoint';
import { getDict, setEntry } from '@/services/pdf/objects';
import { assemblePages } from '@/services/pdf/pages/assemblePages';
import { getPages } from '@/services/pdf/pageTree';
import type { PdfDocument } from '@/services/pdf/PdfDocument';
import { withPdfDocument } from '@/services/pdf/reader/openPdfDocument';
import { writePdf, type WriteOptions } from '@/services/pdf/writer/writePdf';
import { formatStream, toBytes, toText, type PdfObjects } from '@/test/support/pdf/buildPdf';
import { readPdf } from '@/test/support/pdf/readPdf';
import { withInputFiles } from '@/test/support/pdf/runPdfTool';

const PAGE = '<</Type/Page/Parent 2 0 R/MediaBox[0 0 200 300]>>';
const DOCUMENT_OBJECTS: PdfObjects = {
  1: '<</Type/Catalog/Pages 2 0 R/Data 5 0 R>>',
  2: '<</Type/Pages/Kids[3 0 R 4 0 R]/Count 2>>',
  3: PAGE,
  4: PAGE,
};
const MEMBERS: PdfObjects = { 5: '<< /Text (a b)\n/Next 6 0 R >>', 6: '(last)' };

/** Returns a PDF with `members` in an object stream of their own, and that stream's data. */
function buildPackedPdf(members: PdfObjects): { input: Uint8Array; streamData: string } {
  let text = '%PDF-1.7\n';
  let streamData = '';
  const rows = new Uint8Array(10 * 4);
  for (const [streamNumber, objects] of [[8, DOCUMENT_OBJECTS] as const, [9, members] as const]) {
    let header = '';
    let body = '';
    Object.entries(objects).forEach(([objectNumber, source], index) => {
      rows.set([2, 0, streamNumber, index], Number(objectNumber) * 4);
      header += `${objectNumber} ${body.length} `;
      body += `${source} `;
    });
    rows.set([1, text.length >> 8, text.length, 0], streamNumber * 4);
    // Level 0 leaves the text readable, which the writer's own level does not.
    streamData = toText(deflateSync(toBytes(header + body), { level: 0 }));
    const entries = `/Type/ObjStm/N ${Object.keys(objects).length}/First ${header.length}/Filter/FlateDecode`;
    text += `${streamNumber} 0 obj\n${formatStream(streamData, entries)}\nendobj\n`;
  }
  const section = formatStream(toText(rows), '/Type/XRef/Size 11/W[1 2 1]/Root 1 0 R');
  const input = toBytes(`${text}10 0 obj\n${section}\nendobj\nstartxref\n${text.length}\n%%EOF\n`);
  return { input, streamData };
}

type Edit = (pdf: PdfDocument) => Promise<{ pdf: PdfDocument } & WriteOptions>;

async function rewritePdf(
  members: PdfObjects,
  edit: Edit = async (pdf) => ({ pdf }),
): Promise<{ output: Uint8Array; isCopied: boolean }> {
  const { input, streamData } = buildPackedPdf(members);
  const output = await withInputFiles([input], (services, [path]) => {
    const job = { services, checkpoint: createCheckpoint() };
    return withPdfDocument(job, { path }, async (sourcePdf) => {
      const { pdf, ...options } = await edit(sourcePdf);
      await writePdf(job, pdf, 'output.pdf', options);
      return readFileBytes(services.fileStore, 'output.pdf');
    });
  });
  return { output, isCopied: toText(output).includes(streamData) };
}

function createTextEdit(text: string): Edit {
  return async (pdf) => {
    const dict = getDict(pdf.catalog, 'Data');
    if (dict) setEntry(dict, 'Text', PDFString.of(text));
    return { pdf };
  };
}

const deleteSecondPage: Edit = async (pdf) => {
  const checkpoint = createCheckpoint();
  return assemblePages([{ pdf, pages: await getPages(pdf, checkpoint), pageIndexes: [0] }], checkpoint);
};

describe('an object stream of the input', () => {
  it('is copied when no member was loaded', async () => {
    expect((await rewritePdf(MEMBERS)).isCopied).toBe(true);
  });

  it('is copied when a loaded member keeps its value', async () => {
    expect((await rewritePdf(MEMBERS, createTextEdit('a b'))).isCopied).toBe(true);
  });

  it('is copied when a page that it does not refer to is deleted', async () => {
    expect((await rewritePdf(MEMBERS, deleteSecondPage)).isCopied).toBe(true);
  });

  it.each([undefined, 'secret'])('keeps its members when copied with password=%s', async (password) => {
    const { output } = await rewritePdf(MEMBERS, async (pdf) => ({ pdf, password }));
    expect((await readPdf(output, password)).catalog.Data).toEqual({ Text: 'a b', Next: 'last' });
  });

  it('takes an edit that changes only the spaces in a string', async () => {
    const { output } = await rewritePdf(MEMBERS, createTextEdit('a  b'));
    expect((await readPdf(output)).catalog.Data).toEqual({ Text: 'a  b', Next: 'last' });
  });

  it('is not copied with an unreachable member', async () => {
    expect((await rewritePdf({ ...MEMBERS, 7: '(unused)' })).isCopied).toBe(false);
  });

  it('keeps its reachable members when it is not copied', async () => {
    const { output } = await rewritePdf({ ...MEMBERS, 7: '(unused)' });
    expect((await readPdf(output)).catalog.Data).toEqual({ Text: 'a b', Next: 'last' });
  });

  it.each(['(7 0 R)', '(\\) 7 0 R)', '(() 7 0 R)', '1 % 7 0 R\n'])(
    'is not copied when only the text=%j names a member',
    async (text) => {
      expect((await rewritePdf({ ...MEMBERS, 6: text, 7: '(unused)' })).isCopied).toBe(false);
    },
  );

  it('is not copied with an annotation of a deleted page', async () => {
    const members = { ...MEMBERS, 6: '<</Subtype/Text/Rect[0 0 1 1]/Contents(removed)>>' };
    expect((await rewritePdf(members, deleteSecondPage)).isCopied).toBe(false);
  });
});
