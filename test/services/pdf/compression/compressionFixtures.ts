import { PDF, type PdfRef, type PdfStream } from '@libpdf/core';
import { deflateSync } from 'node:zlib';
import type { PDFContext, PDFRef } from 'pdf-lib/cjs';
import type { Sharp } from 'sharp';
import { drawPdf, setPageContent } from '@/test/support/pdf/renderPdf';

export type Entries = NonNullable<Parameters<PDFContext['stream']>[1]>;
export type CreateImage = (context: PDFContext) => Promise<PDFRef>;

const IMAGE_ENTRIES = { Type: 'XObject', Subtype: 'Image', BitsPerComponent: 8 };
const COLOR_SPACES: Record<number, string> = { 1: 'DeviceGray', 3: 'DeviceRGB', 4: 'DeviceCMYK' };

function createImage(
  image: Sharp,
  filter: string,
  getEntries: (context: PDFContext) => Promise<Entries> | Entries,
): CreateImage {
  return async (context) => {
    const { data, info } = await image.toBuffer({ resolveWithObject: true });
    const size = { Width: info.width, Height: info.height };
    const entries = { ...IMAGE_ENTRIES, ...size, ColorSpace: COLOR_SPACES[info.channels], Filter: filter };
    const bytes = filter === 'FlateDecode' ? deflateSync(data) : data;
    return context.register(context.stream(bytes, { ...entries, ...(await getEntries(context)) }));
  };
}

export function asJpeg(image: Sharp, entries: Entries = {}, quality = 90): CreateImage {
  return createImage(image.jpeg({ quality }), 'DCTDecode', () => entries);
}

export function asFlate(image: Sharp, entries: Entries = {}): CreateImage {
  return createImage(image.raw(), 'FlateDecode', () => entries);
}

export function asMaskedJpeg(image: Sharp, createMask: CreateImage): CreateImage {
  return createImage(image.jpeg({ quality: 90 }), 'DCTDecode', async (context) => ({
    SMask: await createMask(context),
  }));
}

/** One page of 8 x 6 inches for each image, which fills it. A 2400 x 1800 image has 300 dpi. */
export function createImagePdf(...images: CreateImage[]): Promise<Uint8Array> {
  return drawPdf(async (pdf) => {
    for (const createPageImage of images) {
      const page = pdf.addPage([576, 432]);
      page.node.setXObject(pdf.context.obj('Photo'), await createPageImage(pdf.context));
      setPageContent(page, '576 0 0 432 0 0 cm /Photo Do');
    }
  });
}

/** Returns the first page's /Photo, as @libpdf/core reads it. */
export async function readPhoto(bytes: Uint8Array): Promise<PdfStream> {
  const pdf = await PDF.load(bytes);
  const ref = pdf.getPages()[0].getResources().getDict('XObject')?.getRef('Photo');
  return pdf.getObject(ref as PdfRef) as PdfStream;
}

export async function describePhoto(bytes: Uint8Array): Promise<string> {
  const image = await readPhoto(bytes);
  return `${image.getName('Filter')?.value} ${image.getNumber('Width')?.value}x${image.getNumber('Height')?.value}`;
}
