import { PDF, type PdfRef, type PdfStream } from '@libpdf/core';
import { PDFString } from 'pdf-lib/cjs';
import { readPdfMetadata } from '@/services/pdf/metadata/readPdfMetadata';
import { getOutput, services, writeInput } from '@/test/services/image/imageToolHarness';
import { drawPdf } from '@/test/support/pdf/renderPdf';

const OLD_INFO = { Title: 'OldTitle', Author: 'OldAuthor', Subject: 'OldSubject', Keywords: 'OldKeyword' };
const CLEARED = { title: '', author: '', subject: '', keywords: '' };
const OLD_XMP = `<?xpacket begin="" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description rdf:about="" xmlns:p="http://ns.adobe.com/pdf/1.3/" p:Keywords="OldKeyword" p:Author="OldAuthor" p:Producer="Scanner"/>
<rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:title><rdf:Alt><rdf:li xml:lang="x-default">OldTitle</rdf:li><rdf:li xml:lang="hi">पुराना</rdf:li></rdf:Alt></dc:title>
<dc:creator><rdf:Seq><rdf:li>OldAuthor</rdf:li></rdf:Seq></dc:creator>
<dc:description><rdf:Alt><rdf:li xml:lang="x-default">OldSubject</rdf:li></rdf:Alt></dc:description>
<dc:subject><rdf:Bag><rdf:li>OldKeyword</rdf:li></rdf:Bag></dc:subject>
</rdf:Description></rdf:RDF></x:xmpmeta><?xpacket end="w"?>`;

function createPdf({ info, xmp }: { info?: Record<string, string>; xmp?: string }): Promise<Uint8Array> {
  return drawPdf((pdf) => {
    const { context, catalog } = pdf;
    pdf.addPage();
    const entries = Object.entries(info ?? {}).map(([key, value]) => [key, PDFString.of(value)]);
    if (info) context.trailerInfo.Info = context.register(context.obj(Object.fromEntries(entries)));
    if (xmp) catalog.set(context.obj('Metadata'), context.register(context.stream(Buffer.from(xmp))));
  });
}

async function applyChanges(
  changes: object,
  contents: Parameters<typeof createPdf>[0] = { info: OLD_INFO, xmp: OLD_XMP },
) {
  const { bytes } = await getOutput('editMetadata', await createPdf(contents), changes);
  const pdf = await PDF.load(bytes);
  const stream = pdf.getObject(pdf.getCatalog().getRef('Metadata') as PdfRef) as PdfStream;
  return { bytes, pdf, xmp: Buffer.from(stream.getDecodedData()).toString() };
}

const read = async (bytes: Uint8Array) => readPdfMetadata(services, { path: await writeInput(bytes) });

describe('editMetadata', () => {
  it('writes every field to the Info dictionary', async () => {
    const { pdf } = await applyChanges({
      title: 'अंकपत्र (2027) \\',
      author: 'A 🙂',
      subject: 'S',
      keywords: 'tax',
    });
    expect(pdf.getMetadata()).toMatchObject({
      title: 'अंकपत्र (2027) \\',
      author: 'A 🙂',
      subject: 'S',
      keywords: ['tax'],
    });
  });

  it.each([
    [{ title: 'अंकपत्र' }, /<dc:title[^>]*><rdf:Alt><rdf:li xml:lang="x-default">अंकपत्र<\/rdf:li><\/rdf:Alt>/],
    [{ author: 'A' }, /<dc:creator[^>]*><rdf:Seq><rdf:li>A<\/rdf:li><\/rdf:Seq>/],
    [{ subject: '<b> & c' }, /<dc:description[^>]*><rdf:Alt><rdf:li[^>]*>&lt;b&gt; &amp; c</],
    [{ keywords: 'a, b' }, /Keywords[^>]*>a, b<.*<rdf:Bag><rdf:li>a<\/rdf:li><rdf:li>b<\/rdf:li><\/rdf:Bag>/],
  ])('writes %j to XMP', async (changes, expectedPattern) => {
    expect((await applyChanges(changes)).xmp).toMatch(expectedPattern);
  });

  it('leaves no trace of cleared fields in the file', async () => {
    const { bytes } = await applyChanges(CLEARED, {
      info: { ...OLD_INFO, 'AAPL:Keywords': 'OldKeyword' },
      xmp: OLD_XMP,
    });
    expect(bytes.toString()).not.toMatch(/Old|पुराना|\/Title|\/Author|\/Subject|Keywords/);
  });

  it('leaves no trace of a cleared field in a malformed XMP packet', async () => {
    const { bytes } = await applyChanges(CLEARED, {
      xmp: OLD_XMP.replace('</dc:title>', '').replace('p:Author="', 'p:Author='),
    });
    expect(bytes.toString()).not.toContain('Old');
  });

  it('leaves no trace of a cleared field whose prefix is not declared', async () => {
    const { bytes } = await applyChanges(CLEARED, { xmp: OLD_XMP.replace(/xmlns:dc="[^"]*"/, '') });
    expect(bytes.toString()).not.toContain('Old');
  });

  it('keeps a field that is omitted', async () => {
    expect((await applyChanges({ title: 'New' })).pdf.getAuthor()).toBe('OldAuthor');
  });

  it('keeps the translations of an unchanged title', async () => {
    expect((await applyChanges({ title: 'OldTitle' })).xmp).toContain('पुराना');
  });

  it('keeps other XMP properties', async () => {
    expect((await applyChanges(CLEARED)).xmp).toContain('p:Producer="Scanner"');
  });

  it('makes XMP agree with Info for an omitted field', async () => {
    expect((await applyChanges({}, { info: { Title: 'Current' }, xmp: OLD_XMP })).xmp).not.toContain(
      'OldTitle',
    );
  });

  it('writes XMP that reads back without the Info dictionary', async () => {
    const metadata = { title: 'शीर्षक "1" ]]>', author: 'A', subject: 'S', keywords: 'a; b' };
    const { xmp } = await applyChanges(metadata, {});
    expect(await read(await createPdf({ xmp }))).toEqual(metadata);
  });

  it('drops control characters, which XML cannot hold', async () => {
    expect((await applyChanges({ title: ' A\u0000\u0007B ' })).pdf.getTitle()).toBe('AB');
  });
});

describe('readPdfMetadata', () => {
  it('returns empty strings for a file without metadata', async () => {
    expect(await read(await createPdf({}))).toEqual(CLEARED);
  });

  it('prefers Info and falls back to XMP', async () => {
    expect(await read(await createPdf({ info: { Title: 'Current' }, xmp: OLD_XMP }))).toEqual({
      title: 'Current',
      author: 'OldAuthor',
      subject: 'OldSubject',
      keywords: 'OldKeyword',
    });
  });
});
