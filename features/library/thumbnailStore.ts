import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { LIBRARY_DIRECTORY } from './libraryFile';
import { PAGE_IMAGE_DPI, PageImageSource } from './pageImages/PageImageSource';

export const THUMBNAIL_DIRECTORY: FilePath = 'cache/thumbnails';
const THUMBNAIL_DIMENSION_PX = 240;
export const MAX_THUMBNAIL_COUNT = 300;

/** A bounded cache of the first pages of the Library's unencrypted PDFs. */
export interface ThumbnailStore {
  /** Resolves to the image's URI, or to undefined when `signal` is aborted before the request's turn. */
  loadThumbnail(pdfPath: FilePath, signal?: AbortSignal): Promise<string | undefined>;
  /** The same for a PDF outside the Library. The image is not cached, and is deleted when `signal` is aborted. */
  loadTemporaryThumbnail(pdfPath: FilePath, signal: AbortSignal): Promise<string | undefined>;
  deleteThumbnail(pdfPath: FilePath): void;
}

function getThumbnailPath(pdfPath: FilePath): FilePath {
  return `${pdfPath.replace(LIBRARY_DIRECTORY, THUMBNAIL_DIRECTORY)}.jpg`;
}

export function createThumbnailStore({ services }: AppRuntime): ThumbnailStore {
  const { fileStore, pageRasterizer } = services;
  // One document at a time, because iOS holds a whole open document in memory.
  const enqueueTask = createTaskQueue();
  // Least recently used first. Those of earlier launches count as the oldest.
  const cachedPaths = new Set(
    fileStore.listNames(THUMBNAIL_DIRECTORY).map((name) => `${THUMBNAIL_DIRECTORY}/${name}`),
  );
  const isCached = (path: FilePath): boolean => fileStore.getFileSize(path) !== null;

  function evictPath(path: FilePath): void {
    cachedPaths.delete(path);
    fileStore.deletePath(path);
  }

  function markUsed(path: FilePath): void {
    cachedPaths.delete(path);
    cachedPaths.add(path);
    for (const oldPath of cachedPaths) {
      if (cachedPaths.size <= MAX_THUMBNAIL_COUNT) break;
      evictPath(oldPath);
    }
  }

  async function renderThumbnail(pdfPath: FilePath): Promise<void> {
    const pdf = await pageRasterizer.openDocument(pdfPath);
    // Moved when it is complete, so that the cache never holds a partial image.
    const outputPath = createTemporaryPath('jpg');
    try {
      const size = { dpi: PAGE_IMAGE_DPI, maxDimensionPx: THUMBNAIL_DIMENSION_PX };
      await pdf.rasterizePage({ ...size, pageIndex: 0, outputFormat: 'jpg', outputPath });
      await fileStore.moveFile(outputPath, getThumbnailPath(pdfPath));
    } finally {
      fileStore.deletePath(outputPath);
      await pdf.close();
    }
  }

  async function renderTemporaryThumbnail(
    pdfPath: FilePath,
    signal: AbortSignal,
  ): Promise<string | undefined> {
    // It also decrypts an input that is encrypted and needs no password.
    const pageImages = new PageImageSource(services, { path: pdfPath });
    const path = createTemporaryPath('jpg');
    try {
      const image = await pageImages.loadImage(
        { pageIndex: 0, maxDimensionPx: THUMBNAIL_DIMENSION_PX },
        signal,
      );
      if (image) await fileStore.moveFile(image.path, path);
    } finally {
      await pageImages.close();
    }
    if (signal.aborted) {
      fileStore.deletePath(path);
      return undefined;
    }
    signal.addEventListener('abort', () => fileStore.deletePath(path));
    return fileStore.getUri(path);
  }

  return {
    loadTemporaryThumbnail: (pdfPath, signal) => enqueueTask(() => renderTemporaryThumbnail(pdfPath, signal)),
    async loadThumbnail(pdfPath, signal) {
      const path = getThumbnailPath(pdfPath);
      if (!isCached(path)) {
        await enqueueTask(async () =>
          signal?.aborted || isCached(path) ? undefined : renderThumbnail(pdfPath),
        );
        if (!isCached(path)) return undefined;
      }
      markUsed(path);
      return fileStore.getUri(path);
    },
    deleteThumbnail: (pdfPath) => evictPath(getThumbnailPath(pdfPath)),
  };
}
