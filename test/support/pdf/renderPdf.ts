import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import fs from 'node:fs';
import { PDFDocument, type PDFPage } from 'pdf-lib/cjs';
import sharp from 'sharp';

let libraryPromise: Promise<PDFiumLibrary> | undefined;

/** Without object streams, so that the input's strings are visible in its bytes. */
export async function drawPdf(build: (pdf: PDFDocument) => unknown): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  await build(pdf);
  return pdf.save({ useObjectStreams: false });
}

export function setPageContent(page: PDFPage, content: string): void {
  const { context } = page.doc;
  page.node.set(context.obj('Contents'), context.register(context.stream(content)));
}

async function readWithPdfium<Result>(
  bytes: Uint8Array,
  password: string | undefined,
  read: (document: PDFiumDocument) => Result,
): Promise<Awaited<Result>> {
  libraryPromise ??= PDFiumLibrary.init({
    wasmBinary: new Uint8Array(fs.readFileSync(require.resolve('@hyzyla/pdfium/pdfium.wasm'))).buffer,
  });
  const document = await (await libraryPromise).loadDocument(bytes, password);
  try {
    return await read(document);
  } finally {
    document.destroy();
  }
}

export function readPageTexts(bytes: Uint8Array, password?: string): Promise<string[]> {
  return readWithPdfium(bytes, password, (document) => [...document.pages()].map((page) => page.getText()));
}

/** Returns the page as displayed, as a PNG with one pixel per point. */
export function renderPage(bytes: Uint8Array, pageIndex = 0): Promise<Uint8Array> {
  return readWithPdfium(bytes, undefined, async (document) => {
    const image = await document.getPage(pageIndex).render({
      scale: 1,
      render: ({ data, width, height }) =>
        sharp(Buffer.from(data), { raw: { width, height, channels: 4 } })
          .png()
          .toBuffer(),
    });
    return image.data;
  });
}

export function getGraySamples(png: Uint8Array): Promise<Buffer> {
  return sharp(png).removeAlpha().greyscale().raw().toBuffer();
}

/** From 0 for equal images to 255. */
export async function getMeanDifference(firstPng: Uint8Array, secondPng: Uint8Array): Promise<number> {
  const [first, second] = await Promise.all([firstPng, secondPng].map(getGraySamples));
  expect(second.length).toBe(first.length);
  return first.reduce((sum, sample, index) => sum + Math.abs(sample - second[index]), 0) / first.length;
}

/** Names the third of the page, in each direction, that holds the center of everything that is not white. */
export async function getInkPosition(png: Uint8Array): Promise<string> {
  const { width, height } = await sharp(png).metadata();
  const { info } = await sharp(png).trim({ background: 'white' }).toBuffer({ resolveWithObject: true });
  const getThird = (trimOffset = 0, inkLength: number, pageLength: number) =>
    Math.floor((3 * (inkLength / 2 - trimOffset)) / pageLength);
  const row = ['top', 'center', 'bottom'][getThird(info.trimOffsetTop, info.height, height)];
  return `${row} ${['left', 'center', 'right'][getThird(info.trimOffsetLeft, info.width, width)]}`;
}
