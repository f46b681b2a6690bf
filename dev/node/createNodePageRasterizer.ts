import { PDFiumLibrary } from '@hyzyla/pdfium';
import fs from 'node:fs';
import sharp from 'sharp';
import { createPdfiumRasterizer, type PdfiumPlatform } from '@/dev/shared/createPdfiumRasterizer';
import type { FileStore } from '@/services/interfaces/FileStore';
import { PAGE_JPEG_QUALITY_PERCENT, type PageRasterizer } from '@/services/interfaces/PageRasterizer';

let libraryPromise: ReturnType<PdfiumPlatform['loadLibrary']> | undefined;

const nodePlatform: PdfiumPlatform = {
  loadLibrary() {
    libraryPromise ??= PDFiumLibrary.init({
      wasmBinary: new Uint8Array(fs.readFileSync(require.resolve('@hyzyla/pdfium/pdfium.wasm'))).buffer,
    });
    return libraryPromise;
  },
  encodeBitmap({ width, height, data }, outputFormat) {
    const pixels = Buffer.from(data.buffer, data.byteOffset, data.byteLength);
    const image = sharp(pixels, { raw: { width, height, channels: 4 } });
    return (
      outputFormat === 'png' ? image.png() : image.jpeg({ quality: PAGE_JPEG_QUALITY_PERCENT })
    ).toBuffer();
  },
};

export function createNodePageRasterizer(fileStore: FileStore): PageRasterizer {
  return createPdfiumRasterizer(fileStore, nodePlatform);
}
