import type { PDFiumDocument, PDFiumLibrary } from '@hyzyla/pdfium';
import { readFileBytes, writeFileBytes } from '@/services/files/fileBytes';
import type { FileStore } from '@/services/interfaces/FileStore';
import type { ImageSize } from '@/services/interfaces/ImageCodec';
import {
  POINTS_PER_INCH,
  type PageRasterizer,
  type RasterizeRequest,
} from '@/services/interfaces/PageRasterizer';
import { createTaskQueue } from '@/utils/createTaskQueue';

export interface RgbaBitmap {
  width: number;
  height: number;
  data: Uint8Array;
}

export interface PdfiumPlatform {
  loadLibrary(): Promise<Pick<PDFiumLibrary, 'loadDocument'>>;
  encodeBitmap(bitmap: RgbaBitmap, outputFormat: RasterizeRequest['outputFormat']): Promise<Uint8Array>;
}

/** A `PageRasterizer` over PDFium as WebAssembly, with the size arithmetic of the phone's module. */
export function createPdfiumRasterizer(fileStore: FileStore, platform: PdfiumPlatform): PageRasterizer {
  const enqueueTask = createTaskQueue();
  let libraryPromise: ReturnType<PdfiumPlatform['loadLibrary']> | undefined;

  async function renderPage(pdfiumDocument: PDFiumDocument, request: RasterizeRequest): Promise<ImageSize> {
    const pageCount = pdfiumDocument.getPageCount();
    if (request.pageIndex < 0 || request.pageIndex >= pageCount) {
      throw new RangeError(`pageIndex=${request.pageIndex} is outside pageCount=${pageCount}`);
    }
    const page = pdfiumDocument.getPage(request.pageIndex);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const maxScale = request.maxDimensionPx / Math.max(originalWidth, originalHeight);
    const scale = Math.min(request.dpi / POINTS_PER_INCH, maxScale);
    const getPixelLength = (lengthPt: number): number =>
      Math.max(1, Math.floor(Math.fround(lengthPt * scale)));
    const image = await page.render({
      width: getPixelLength(originalWidth),
      height: getPixelLength(originalHeight),
      render: (bitmap) => platform.encodeBitmap(bitmap, request.outputFormat),
    });
    writeFileBytes(fileStore, request.outputPath, image.data);
    return { widthPx: image.width, heightPx: image.height };
  }

  return {
    async openDocument(path) {
      libraryPromise ??= platform.loadLibrary();
      const library = await libraryPromise;
      const pdfiumDocument = await library.loadDocument(readFileBytes(fileStore, path));
      let isClosed = false;
      return {
        async rasterizePage(request) {
          if (isClosed) throw new Error(`path=${path} is closed`);
          return enqueueTask(() => renderPage(pdfiumDocument, request));
        },
        async close() {
          if (isClosed) return;
          isClosed = true;
          await enqueueTask(async () => pdfiumDocument.destroy());
        },
      };
    },
  };
}
