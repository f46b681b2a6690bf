import { PDF } from '@libpdf/core';
import { buildPdf, formatFlateStream, formatStream, type PdfLayout } from './buildPdf';

export const IMAGE_ENTRIES = '/Subtype/Image/Width 1/Height 1/ColorSpace/DeviceGray/BitsPerComponent 8';
export const FORM_ENTRIES = '/Subtype/Form/BBox[0 0 9 9]';
export const LINK_ENTRIES = '/Subtype/Link/Rect[0 0 9 9]/Border[0 0 0]';
export const WIDGET_ENTRIES = '/Subtype/Widget/Rect[0 0 9 9]';

/** Page 1 links to page 2 explicitly, to page 3 by a string and to page 2 by a name. Each page has a bookmark. */
export const LINKED_LAYOUT: PdfLayout = {
  pages: ['/Annots[100 0 R 101 0 R 102 0 R]', '', ''],
  catalog:
    '/Outlines 110 0 R/Names<</Dests<</Names[(end)<</D[13 0 R/Fit]>>]>>>>/Dests<</middle[12 0 R/Fit]>>',
  objects: {
    100: `<<${LINK_ENTRIES}/Dest[12 0 R/Fit]>>`,
    101: `<<${LINK_ENTRIES}/A<</S/GoTo/D(end)>>>>`,
    102: `<<${LINK_ENTRIES}/Dest/middle>>`,
    110: '<</First 111 0 R/Last 112 0 R/Count 3>>',
    111: '<</Title(One)/Parent 110 0 R/Next 112 0 R/Dest[11 0 R/Fit]>>',
    112: '<</Title(Two)/Parent 110 0 R/Prev 111 0 R/First 113 0 R/Last 113 0 R/Count 1/Dest/middle>>',
    113: '<</Title(Three)/Parent 112 0 R/A<</S/GoTo/D(end)>>>>',
  },
};

/** The field "name" is on page 1; "address.city" is on page 2. */
export function createFormLayout(nameValue: string, baseFont = 'Helvetica'): PdfLayout {
  return {
    pages: ['/Annots[100 0 R]', '/Annots[102 0 R]'],
    catalog: `/AcroForm<</Fields[100 0 R 101 0 R]/DA(/F1 9 Tf)/DR<</Font<</F1<</BaseFont/${baseFont}>>>>>>>>`,
    objects: {
      100: `<<${WIDGET_ENTRIES}/FT/Tx/T(name)/V(${nameValue})/P 11 0 R>>`,
      101: '<</T(address)/Kids[102 0 R]>>',
      102: `<<${WIDGET_ENTRIES}/FT/Tx/T(city)/V(Pune)/Parent 101 0 R/P 12 0 R>>`,
    },
  };
}

/** One section with a paragraph on each of two pages. */
export const TAGGED_LAYOUT: PdfLayout = {
  pages: ['/StructParents 0', '/StructParents 1'],
  catalog: '/StructTreeRoot 100 0 R/MarkInfo<</Marked true>>',
  objects: {
    100: '<</Type/StructTreeRoot/K 101 0 R/ParentTree<</Nums[0[102 0 R]1[103 0 R]]>>>>',
    101: '<</S/Sect/P 100 0 R/K[102 0 R 103 0 R]>>',
    102: '<</S/P/P 101 0 R/Pg 11 0 R/K 0/Alt(first)>>',
    103: '<</S/P/P 101 0 R/Pg 12 0 R/K 0/Alt(second)>>',
  },
};

/** Each page draws its own uncompressed image, and all pages share one /Resources dictionary. */
export function buildScanPdf(pageCount: number, imageLength: number): Uint8Array {
  const objects: Record<number, string> = {};
  let names = '';
  for (let index = 0; index < pageCount; index++) {
    names += `/Im${index} ${100 + index} 0 R`;
    objects[51 + index] = formatFlateStream(`200 0 0 300 0 0 cm /Im${index} Do`);
    objects[100 + index] = formatStream(`${index % 10}`.repeat(imageLength), IMAGE_ENTRIES);
  }
  return buildPdf({
    pages: Array(pageCount).fill(''),
    objects: { ...objects, 3: `<</XObject<<${names}>>>>` },
  });
}

/** Encrypts with @libpdf/core. An empty `userPassword` gives a file that opens without a password. */
export async function encryptPdf(bytes: Uint8Array, userPassword: string): Promise<Uint8Array> {
  const pdf = await PDF.load(bytes);
  pdf.setProtection({ userPassword, ownerPassword: 'owner', algorithm: 'AES-256' });
  return pdf.save();
}
