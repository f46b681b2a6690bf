import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { ImageSize } from '@/services/interfaces/ImageCodec';
import type { RasterizedDocument } from '@/services/interfaces/PageRasterizer';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import { createCheckpoint } from '@/services/jobs/createCheckpoint';
import { createTaskQueue } from '@/utils/createTaskQueue';

export const MAX_CACHED_PAGE_COUNT = 150;
/** High enough that `maxDimensionPx` decides the size of any ordinary page. */
export const PAGE_IMAGE_DPI = 600;

export interface PdfSource {
  path: FilePath;
  password?: string;
}

export interface PageRequest {
  pageIndex: number;
  maxDimensionPx: number;
}

export interface PageImage extends ImageSize {
  path: FilePath;
  uri: string;
}

/** Renders the pages of one PDF on demand. Its images and its decrypted copy last until `close`. */
export class PageImageSource {
  private readonly directory = createTemporaryPath();
  private readonly closeController = new AbortController();
  private readonly enqueueTask = createTaskQueue();
  /** Least recently used first. */
  private readonly images = new Map<string, PageImage>();
  private documentPromise: Promise<RasterizedDocument> | undefined;
  private deleteDecryptedCopy: (() => void) | undefined;

  constructor(
    private readonly services: ProcessingServices,
    private readonly source: PdfSource,
  ) {}

  /** Resolves to undefined, without rendering, when `signal` is aborted before the request's turn. */
  async loadImage(request: PageRequest, signal?: AbortSignal): Promise<PageImage | undefined> {
    const key = `${request.pageIndex}-${request.maxDimensionPx}`;
    const isStale = (): boolean => signal?.aborted === true || this.closeController.signal.aborted;
    const image =
      this.images.get(key) ??
      (await this.enqueueTask(async () =>
        isStale() ? undefined : (this.images.get(key) ?? this.renderImage(key, request)),
      ));
    if (image) this.markUsed(key, image);
    return image;
  }

  close(): Promise<void> {
    this.closeController.abort();
    return this.enqueueTask(async () => {
      await Promise.allSettled([this.documentPromise?.then((pdf) => pdf.close())]);
      this.images.clear();
      this.deleteDecryptedCopy?.();
      this.services.fileStore.deletePath(this.directory);
    });
  }

  private async openDocument(): Promise<RasterizedDocument> {
    const { decryptToTemporaryFile } = await import('@/services/pdf/security/decryptToTemporaryFile');
    const job = { services: this.services, checkpoint: createCheckpoint(this.closeController.signal) };
    const { path, release } = await decryptToTemporaryFile(job, this.source);
    this.deleteDecryptedCopy = release;
    return this.services.pageRasterizer.openDocument(path);
  }

  private async renderImage(key: string, request: PageRequest): Promise<PageImage> {
    const pdf = await (this.documentPromise ??= this.openDocument());
    const path = `${this.directory}/${key}.jpg`;
    const size = await pdf.rasterizePage({
      ...request,
      dpi: PAGE_IMAGE_DPI,
      outputFormat: 'jpg',
      outputPath: path,
    });
    const image = { ...size, path, uri: this.services.fileStore.getUri(path) };
    this.images.set(key, image);
    return image;
  }

  private markUsed(key: string, image: PageImage): void {
    this.images.delete(key);
    this.images.set(key, image);
    for (const [oldKey, oldImage] of this.images) {
      if (this.images.size <= MAX_CACHED_PAGE_COUNT) break;
      this.images.delete(oldKey);
      this.services.fileStore.deletePath(oldImage.path);
    }
  }
}
