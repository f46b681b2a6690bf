import { PDFiumLibrary } from '@hyzyla/pdfium/browser/base64';
import { createPdfiumRasterizer, type PdfiumPlatform } from '@/dev/shared/createPdfiumRasterizer';
import type { FileStore } from '@/services/interfaces/FileStore';
import { PAGE_JPEG_QUALITY_PERCENT, type PageRasterizer } from '@/services/interfaces/PageRasterizer';

const browserPlatform: PdfiumPlatform = {
  loadLibrary: () => PDFiumLibrary.init({ disableBase64Warning: true }),
  async encodeBitmap({ width, height, data }, outputFormat) {
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.putImageData(new ImageData(new Uint8ClampedArray(data), width, height), 0, 0);
    const blob = await canvas.convertToBlob({
      type: outputFormat === 'png' ? 'image/png' : 'image/jpeg',
      quality: PAGE_JPEG_QUALITY_PERCENT / 100,
    });
    return new Uint8Array(await blob.arrayBuffer());
  },
};

export function createBrowserPageRasterizer(fileStore: FileStore): PageRasterizer {
  return createPdfiumRasterizer(fileStore, browserPlatform);
}
