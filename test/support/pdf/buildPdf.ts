import { deflateSync } from 'node:zlib';
import { PDFDocument } from 'pdf-lib/cjs';

/** The source text of each indirect object, by object number. Object 1 is the catalog. */
export type PdfObjects = Record<number, string>;

export const toBytes = (text: string): Uint8Array => new Uint8Array(Buffer.from(text, 'latin1'));
export const toText = (bytes: Uint8Array): string => Buffer.from(bytes).toString('latin1');

export function formatStream(data: string, entries = ''): string {
  return `<<${entries}/Length ${data.length}>>\nstream\n${data}\nendstream`;
}

export function formatFlateStream(data: string | Uint8Array, entries = ''): string {
  const bytes = typeof data === 'string' ? toBytes(data) : data;
  return formatStream(deflateSync(bytes).toString('latin1'), `${entries}/Filter/FlateDecode`);
}

/** Appends `objects` and a cross-reference table to `previousText`. */
export function appendSection(previousText: string, objects: PdfObjects, trailerEntries = ''): string {
  let text = previousText;
  let table = 'xref\n0 1\n0000000000 65535 f \n';
  for (const [objectNumber, source] of Object.entries(objects)) {
    table += `${objectNumber} 1\n${`${text.length}`.padStart(10, '0')} 00000 n \n`;
    text += `${objectNumber} 0 obj\n${source}\nendobj\n`;
  }
  const previousOffset = /(\d+)\n%%EOF\n$/.exec(previousText)?.[1];
  const trailer = `<</Size 1000/Root 1 0 R${previousOffset ? `/Prev ${previousOffset}` : ''}${trailerEntries}>>`;
  return `${text}${table}trailer\n${trailer}\nstartxref\n${text.length}\n%%EOF\n`;
}

export interface PdfLayout {
  /** Extra entries of each page. Page N is object 10 + N, and its content, object 50 + N, shows "Page N". */
  pages?: string[];
  catalog?: string;
  trailer?: string;
  /** Replace or add to the generated objects. Numbers from 100 are unused. */
  objects?: PdfObjects;
}

/** Returns the Latin-1 text of a PDF. Its pages inherit /MediaBox and /Resources (object 3, with the font /F1). */
export function buildPdfText({
  pages = ['', '', ''],
  catalog = '',
  trailer,
  objects,
}: PdfLayout = {}): string {
  const kids = pages.map((_, index) => `${11 + index} 0 R`).join(' ');
  const generatedObjects: PdfObjects = {
    1: `<</Type/Catalog/Pages 2 0 R${catalog}>>`,
    2: `<</Type/Pages/Kids[${kids}]/Count ${pages.length}/MediaBox[0 0 200 300]/Resources 3 0 R>>`,
    3: '<</Font<</F1 4 0 R>>>>',
    4: '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  };
  pages.forEach((entries, index) => {
    generatedObjects[11 + index] = `<</Type/Page/Parent 2 0 R/Contents ${51 + index} 0 R${entries}>>`;
    generatedObjects[51 + index] = formatFlateStream(`BT /F1 12 Tf 20 200 Td (Page ${index + 1}) Tj ET`);
  });
  return appendSection('%PDF-1.7\n', { ...generatedObjects, ...objects }, trailer);
}

export function buildPdf(layout?: PdfLayout): Uint8Array {
  return toBytes(buildPdfText(layout));
}

/** Rewrites a PDF with object streams and a cross-reference stream. */
export async function packObjects(bytes: Uint8Array): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(bytes, { updateMetadata: false });
  return pdf.save({ useObjectStreams: true, updateFieldAppearances: false });
}
