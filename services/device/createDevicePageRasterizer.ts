import PdfPageImage from '@dariyd/react-native-pdf-page-image';
import { File } from 'expo-file-system';
import type { FileStore } from '@/services/interfaces/FileStore';
import type { ImageSize } from '@/services/interfaces/ImageCodec';
import {
  PAGE_JPEG_QUALITY_PERCENT,
  POINTS_PER_INCH,
  type PageRasterizer,
  type RasterizeRequest,
} from '@/services/interfaces/PageRasterizer';
import { createTaskQueue } from '@/utils/createTaskQueue';

/** The native module keeps one document per path, whatever the number of `open` calls. */
interface NativeDocument {
  absolutePath: string;
  referenceCount: number;
  /** The requests in the native result cache. */
  renderedKeys: Set<string>;
}

// Android does not percent-decode a file:// URI, and iOS crashes on one that does not parse.
function getAbsolutePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export function createDevicePageRasterizer(fileStore: FileStore): PageRasterizer {
  // The native caches are not synchronized, so no two calls may overlap.
  const enqueueTask = createTaskQueue();
  const nativeDocuments = new Map<string, NativeDocument>();

  async function retainDocument(absolutePath: string): Promise<NativeDocument> {
    let nativeDocument = nativeDocuments.get(absolutePath);
    if (!nativeDocument) {
      await PdfPageImage.open(absolutePath);
      nativeDocument = { absolutePath, referenceCount: 0, renderedKeys: new Set() };
      nativeDocuments.set(absolutePath, nativeDocument);
    }
    nativeDocument.referenceCount += 1;
    return nativeDocument;
  }

  async function releaseDocument(nativeDocument: NativeDocument): Promise<void> {
    nativeDocument.referenceCount -= 1;
    if (nativeDocument.referenceCount > 0) return;
    nativeDocuments.delete(nativeDocument.absolutePath);
    await PdfPageImage.close(nativeDocument.absolutePath);
  }

  async function renderPage(nativeDocument: NativeDocument, request: RasterizeRequest): Promise<ImageSize> {
    const { absolutePath, renderedKeys } = nativeDocument;
    const { pageIndex, dpi, maxDimensionPx, outputFormat, outputPath } = request;
    const key = [pageIndex, dpi, maxDimensionPx, outputFormat].join(':');
    if (renderedKeys.has(key)) {
      // The cached result names a file that is deleted. close() clears the cache; generate() reopens.
      await PdfPageImage.close(absolutePath);
      renderedKeys.clear();
    }
    const image = await PdfPageImage.generate(absolutePath, pageIndex, dpi / POINTS_PER_INCH, {
      format: outputFormat === 'png' ? 'png' : 'jpeg',
      quality: PAGE_JPEG_QUALITY_PERCENT,
      maxDimension: maxDimensionPx,
    });
    renderedKeys.add(key);
    await fileStore.importFile(image.uri, outputPath);
    // The module keeps its copy until close(), so a killed process would leave pages of a decrypted PDF behind.
    new File(image.uri).delete();
    return { widthPx: image.width, heightPx: image.height };
  }

  return {
    async openDocument(path) {
      const nativeDocument = await enqueueTask(() => retainDocument(getAbsolutePath(fileStore.getUri(path))));
      let isClosed = false;
      return {
        async rasterizePage(request) {
          if (isClosed) throw new Error(`path=${path} is closed`);
          return enqueueTask(() => renderPage(nativeDocument, request));
        },
        async close() {
          if (isClosed) return;
          isClosed = true;
          await enqueueTask(() => releaseDocument(nativeDocument));
        },
      };
    },
  };
}
