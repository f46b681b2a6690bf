import type { FilePath } from './FileStore';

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
  rasterizePage(request: RasterizeRequest): Promise<{ widthPx: number; heightPx: number }>;
  close(): Promise<void>;
}

export interface PageRasterizer {
  /** The file at `path` must not be encrypted. */
  openDocument(path: FilePath): Promise<RasterizedDocument>;
}
