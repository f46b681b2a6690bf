import { buildPdf, formatFlateStream, formatStream, type PdfLayout } from '@/test/support/pdf/buildPdf';
import {
  FORM_ENTRIES,
  IMAGE_ENTRIES,
  LINK_ENTRIES,
  TAGGED_LAYOUT,
  WIDGET_ENTRIES,
} from '@/test/support/pdf/fixtures';
import { readPdf } from '@/test/support/pdf/readPdf';
import { runAndRead } from '@/test/support/pdf/runPdfTool';

const MARKER = 'SECRET';
const MARKED_IMAGE = formatFlateStream(MARKER, IMAGE_ENTRIES);
const KEPT_IMAGE = formatFlateStream('KEPT', IMAGE_ENTRIES);

/** Page 2 has the marker in its content, unless `layout` replaces that. */
function buildMarkedPdf(layout: PdfLayout): Uint8Array {
  return buildPdf({
    pages: ['', ''],
    ...layout,
    objects: { 52: formatFlateStream(`(${MARKER}) Tj`), ...layout.objects },
  });
}

const deleteSecondPage = (bytes: Uint8Array) =>
  runAndRead('deletePages', [bytes], { options: { pageRanges: '2' } });

const LEAKING_LAYOUTS: Record<string, PdfLayout> = {
  'a link from a kept page': { pages: [`/Annots[<<${LINK_ENTRIES}/Dest[12 0 R/Fit]>>]`, ''] },
  'the open action': { catalog: '/OpenAction[12 0 R/Fit]' },
  'private data': { pages: ['/Custom[12 0 R]', ''] },
  'a named destination': { catalog: `/Names<</Dests<</Names[(${MARKER})[12 0 R/Fit]]>>>>` },
  'a bookmark': {
    catalog: '/Outlines<</First 100 0 R>>',
    objects: { 100: `<</Title(${MARKER})/Dest[12 0 R/Fit]>>` },
  },
  'the heading above a bookmark': {
    catalog: '/Outlines<</First 100 0 R>>',
    objects: { 100: `<</Title(${MARKER})/First 101 0 R>>`, 101: '<</Title(a)/Dest[12 0 R/Fit]>>' },
  },
  'a thumbnail': { pages: ['', '/Thumb 100 0 R'], objects: { 100: MARKED_IMAGE } },
  'an XMP thumbnail': {
    catalog: '/Metadata 100 0 R',
    objects: { 100: formatStream(`<x><xmp:Thumbnails>${MARKER}</xmp:Thumbnails></x>`) },
  },
  'shared resources': {
    objects: { 3: '<</XObject<</Im 100 0 R>>>>', 52: formatStream('/Im Do'), 100: MARKED_IMAGE },
  },
  'resources that a kept form shares': {
    objects: {
      3: '<</XObject<</Im 100 0 R/Fm 101 0 R>>>>',
      51: formatStream('/Fm Do'),
      100: MARKED_IMAGE,
      101: formatStream('', `${FORM_ENTRIES}/Resources 3 0 R`),
    },
  },
  'a name that a kept form defines differently': {
    objects: {
      3: '<</XObject<</Im 100 0 R/Fm 101 0 R>>>>',
      51: formatStream('/Fm Do'),
      100: MARKED_IMAGE,
      101: formatStream('/Im Do', `${FORM_ENTRIES}/Resources<</XObject<</Im 102 0 R>>>>`),
      102: KEPT_IMAGE,
    },
  },
  'the default resources of the form': {
    catalog: '/AcroForm<</Fields[]/DR<</XObject<</Im 100 0 R>>>>>>',
    objects: { 100: MARKED_IMAGE },
  },
  'a field value': {
    pages: ['', '/Annots[101 0 R]'],
    catalog: '/AcroForm<</Fields[100 0 R]/CO[100 0 R]>>',
    objects: { 100: `<</T(a)/V(${MARKER})/Kids[101 0 R]>>`, 101: `<<${WIDGET_ENTRIES}/Parent 100 0 R>>` },
  },
  'XFA data': { catalog: '/AcroForm<</Fields[]/XFA 100 0 R>>', objects: { 100: formatStream(MARKER) } },
  'a reply on a kept page': {
    pages: ['/Annots[<</Subtype/Text/Rect[0 0 9 9]/IRT 100 0 R>>]', '/Annots[100 0 R]'],
    objects: { 100: `<</Subtype/Text/Rect[0 0 9 9]/Contents(${MARKER})>>` },
  },
  'the catalog reference of a signature': {
    pages: ['/Annots[100 0 R]', ''],
    catalog: `/Dests<</a[12 0 R/${MARKER}]>>`,
    objects: { 100: `<<${WIDGET_ENTRIES}/FT/Sig/V<</Reference[<</Data 1 0 R>>]>>>>` },
  },
  'the structure tree': {
    ...TAGGED_LAYOUT,
    objects: {
      ...TAGGED_LAYOUT.objects,
      101: `<</S/Sect/P 100 0 R/K[102 0 R 103 0 R]/ActualText(first ${MARKER})>>`,
      102: '<</S/P/P 101 0 R/Pg 11 0 R/K 0/Ref[103 0 R]>>',
      103: `<</S/P/P 101 0 R/Pg 12 0 R/K 0/Alt(${MARKER})>>`,
    },
  },
  'an article thread': {
    pages: ['/B[101 0 R]', '/B[102 0 R]'],
    catalog: '/Threads[100 0 R]',
    objects: {
      100: '<</F 101 0 R>>',
      101: '<</T 100 0 R/N 102 0 R/V 102 0 R/P 11 0 R>>',
      102: `<</N 101 0 R/V 101 0 R/P 12 0 R/Note(${MARKER})>>`,
    },
  },
  'a stale page outside the page tree': {
    pages: ['/Custom 100 0 R', ''],
    objects: { 100: '<</Type/Page/Contents 52 0 R>>' },
  },
};

const SHARING_LAYOUTS: Record<string, PdfLayout> = {
  'under an escaped name': {
    objects: { 3: '<</XObject<</I#2dm 100 0 R>>>>', 51: formatStream('/I#2Dm Do') },
  },
  'with its name across a chunk boundary': {
    objects: {
      3: '<</XObject<</Image 100 0 R>>>>',
      51: formatStream(`${' '.repeat(32 * 1024 - 3)}/Image Do`),
    },
  },
  'from a form without resources': {
    objects: {
      3: '<</XObject<</Im 100 0 R/Fm 101 0 R>>>>',
      51: formatStream('/Fm Do'),
      101: formatStream('/Im Do', FORM_ENTRIES),
    },
  },
  'from a soft mask': {
    objects: {
      3: '<</XObject<</Im 100 0 R>>/ExtGState<</G<</SMask<</G 101 0 R>>>>>>>>',
      51: formatStream('/G gs'),
      101: formatStream('/Im Do', `${FORM_ENTRIES}/Resources 3 0 R`),
    },
  },
  'from a Type 3 glyph': {
    objects: {
      3: '<</XObject<</Im 100 0 R>>/Font<</F1<</Subtype/Type3/CharProcs<</a 101 0 R>>>>>>>>',
      101: formatStream('/Im Do'),
    },
  },
  'from an annotation': {
    pages: ['/Annots[<</Subtype/Stamp/AP<</N 101 0 R>>>>]', ''],
    objects: {
      3: '<</XObject<</Im 100 0 R>>>>',
      101: formatStream('/Im Do', `${FORM_ENTRIES}/Resources 3 0 R`),
    },
  },
};

describe('deleting a page', () => {
  it.each(Object.entries(LEAKING_LAYOUTS))('leaves no marker through %s', async (_, layout) => {
    const input = buildMarkedPdf(layout);
    expect((await readPdf(input)).allText).toContain(MARKER);
    expect((await deleteSecondPage(input)).allText).not.toContain(MARKER);
  });

  it.each(Object.entries(SHARING_LAYOUTS))(
    'keeps a shared image that a kept page draws %s',
    async (_, layout) => {
      const input = buildMarkedPdf({ ...layout, objects: { 100: KEPT_IMAGE, ...layout.objects } });
      expect((await deleteSecondPage(input)).allText).toContain('KEPT');
    },
  );
});
