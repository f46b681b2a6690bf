import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { LIBRARY_DIRECTORY } from './libraryFile';
import { PAGE_IMAGE_DPI } from './pageImages/PageImageSource';

export const THUMBNAIL_DIRECTORY: FilePath = 'cache/thumbnails';
export const THUMBNAIL_DIMENSION_PX = 240;
export const MAX_THUMBNAIL_COUNT = 300;

/** A bounded cache of the first pages of the Library's unencrypted PDFs. */
export interface ThumbnailStore {
  /** Resolves to the image's URI, or to undefined when `signal` is aborted before the request's turn. */
  loadThumbnail(pdfPath: FilePath, signal?: AbortSignal): Promise<string | undefined>;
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

  return {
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
