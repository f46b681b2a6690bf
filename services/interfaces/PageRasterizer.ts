import type { FilePath } from './FileStore';
import type { ImageSize } from './ImageCodec';

export const POINTS_PER_INCH = 72;
export const PAGE_JPEG_QUALITY_PERCENT = 88;

export interface RasterizeRequest {
  pageIndex: number;
  dpi: number;
  /** Lowers `dpi` as far as needed for the longer edge to fit. */
  maxDimensionPx: number;
  outputFormat: 'jpg' | 'png';
  outputPath: FilePath;
}

export interface RasterizedDocument {
  /** Renders the page's crop box, as displayed, on white. */
  rasterizePage(request: RasterizeRequest): Promise<ImageSize>;
  /** Waits for the pending pages. `rasterizePage` rejects afterwards. */
  close(): Promise<void>;
}

export interface PageRasterizer {
  /** The file at `path` must not be encrypted. */
  openDocument(path: FilePath): Promise<RasterizedDocument>;
}
