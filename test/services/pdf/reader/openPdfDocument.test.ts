import {
  appendSection,
  buildPdf,
  buildPdfText,
  formatFlateStream,
  formatStream,
  packObjects,
  toBytes,
  toText,
} from '@/test/support/pdf/buildPdf';
import { runAndRead, runPdfTool } from '@/test/support/pdf/runPdfTool';

const request = { options: { pageRanges: '1-' } };
const TEXT = buildPdfText({ pages: ['', ''] });
const CONTENT = 'BT /F1 12 Tf (Page 1) Tj ET';

const withObjects = (objects: Record<number, string>) => buildPdfText({ pages: ['', ''], objects });
const readPageTexts = async (text: string) =>
  (await runAndRead('extractPages', [toBytes(text)], request)).pageTexts;

/** The font is in an object stream that only the /XRefStm lists. */
function buildHybridText(): string {
  const text = withObjects({
    100: formatStream('4 0 <</Type/Font/Subtype/Type1/BaseFont/Courier>>', '/Type/ObjStm/N 1/First 4'),
    101: formatStream('\x02\x64\x00', '/Type/XRef/W[1 1 1]/Index[4 1]/Size 1000'),
  });
  return text
    .replace(/(\n4 1\n\d+ 00000) n/, '$1 f')
    .replace('/Root', `/XRefStm ${text.indexOf('101 0 obj')}/Root`);
}

describe('reading a PDF', () => {
  it('uses the newest revision of an object', async () => {
    const text = appendSection(TEXT, { 52: formatStream('BT /F1 12 Tf (New) Tj ET') });
    expect(await readPageTexts(text)).toEqual(['Page 1', 'New']);
  });

  it('finds the compressed objects of a hybrid file', async () => {
    const { pages } = await runAndRead('extractPages', [toBytes(buildHybridText())], request);
    expect(pages[0].Resources.Font.F1.BaseFont).toBe('/Courier');
  });

  it.each([
    ['bytes before the header', `HTTP/1.1 200 OK\r\n\r\n${TEXT}`],
    ['bytes after the end', TEXT + '\0'.repeat(5000)],
    ['a wrong startxref', TEXT.replace(/startxref\n\d+/, 'startxref\n7')],
    ['shifted offsets', TEXT.replace('\n', '\n%comment\n')],
    ['one wrong offset', TEXT.replace(/\n52 1\n\d+/, '\n52 1\n0000000009')],
    ['no cross-reference table or trailer', `${TEXT.slice(0, TEXT.indexOf('xref'))}%%EOF`],
    ['a /Prev cycle', TEXT.replace('/Root', `/Prev ${TEXT.indexOf('xref')}/Root`)],
    ['a /Root that is not the catalog', TEXT.replace('/Root 1', '/Root 4')],
    ['a missing endobj', TEXT.replace('endobj', '      ')],
    [
      'an indirect /Length',
      withObjects({ 51: `<</Length 100 0 R>>stream\n${CONTENT}\nendstream`, 100: `${CONTENT.length}` }),
    ],
    ['a wrong /Length', withObjects({ 51: `<</Length 3>>stream\r\n${CONTENT}\r\nendstream` })],
    [
      'a /Length that refers to its own stream',
      withObjects({ 51: `<</Length 51 0 R>>stream\n${CONTENT}\nendstream` }),
    ],
    ['a page behind two references', withObjects({ 12: '100 0 R', 100: '<</Type/Page/Contents 52 0 R>>' })],
    ['a wrong /Count', TEXT.replace('/Count 2', '/Count 9')],
    ['a page without /Type and /Parent', withObjects({ 12: '<</Contents 52 0 R>>' })],
    [
      'keywords inside a long string',
      withObjects({ 3: `<</A(endobj stream ${'x'.repeat(5000)})/Font<</F1 4 0 R>>>>` }),
    ],
  ])('tolerates %s', async (_, text) => {
    expect(await readPageTexts(text)).toEqual(['Page 1', 'Page 2']);
  });

  it('rebuilds the cross-reference data of a file with object streams', async () => {
    const text = toText(await packObjects(toBytes(TEXT))).replace(/startxref\n\d+/, 'startxref\n7');
    expect(await readPageTexts(text)).toEqual(['Page 1', 'Page 2']);
  });

  it('reads a table that is numbered from 1 in place of 0', async () => {
    const text = appendSection(TEXT.replace(/\n0 1\n(.*\n)1 1\n/, '\n1 2\n$1'), { 100: 'null' });
    expect(await readPageTexts(text)).toEqual(['Page 1', 'Page 2']);
  });

  it('gives a page that is listed twice two page objects', async () => {
    expect(await readPageTexts(TEXT.replace('12 0 R]', '11 0 R]'))).toEqual(['Page 1', 'Page 1']);
  });

  it.each([
    ['an empty file', '', 'corruptFile'],
    ['plain text', 'Dear customer', 'unsupportedFormat'],
    ['a header alone', '%PDF-1.7\n', 'corruptFile'],
    ['a file cut inside a stream', TEXT.slice(0, TEXT.lastIndexOf('endstream') - 5), 'corruptFile'],
    ['a file cut between objects', TEXT.slice(0, TEXT.indexOf('52 0 obj')), 'corruptFile'],
    ['a file cut inside an update', `${TEXT}52 0 obj\n<<>>\nendobj\n`, 'corruptFile'],
    ['a missing page', TEXT.replace('12 0 R]', '99 0 R]'), 'corruptFile'],
    ['a font in place of a page', TEXT.replace('12 0 R]', ' 4 0 R]'), 'corruptFile'],
    ['a page tree cycle', withObjects({ 12: '<</Type/Pages/Kids[2 0 R]>>' }), 'corruptFile'],
    ['a reference cycle', withObjects({ 2: '100 0 R', 100: '2 0 R' }), 'corruptFile'],
    ['extreme nesting', withObjects({ 3: `${'['.repeat(100_000)}${']'.repeat(100_000)}` }), 'corruptFile'],
  ])('rejects %s', async (_, text, code) => {
    const { error, outputs } = await runPdfTool('extractPages', [toBytes(text)], request);
    expect([error?.code, outputs]).toEqual([code, []]);
  });

  it('rejects content that inflates past 64 MB', async () => {
    const input = buildPdf({ objects: { 51: formatFlateStream(new Uint8Array(65 * 1024 * 1024)) } });
    const { error } = await runPdfTool('extractPages', [input], { options: { pageRanges: '1' } });
    expect(error?.code).toBe('fileTooLarge');
  });
});
