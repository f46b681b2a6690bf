import type { FileStore } from './FileStore';
import type { FontLoader } from './FontLoader';
import type { ImageCodec } from './ImageCodec';
import type { PageRasterizer } from './PageRasterizer';
import type { PdfCrypto } from './PdfCrypto';

/** The capabilities that PDF and image processing needs. */
export interface ProcessingServices {
  fileStore: FileStore;
  pdfCrypto: PdfCrypto;
  imageCodec: ImageCodec;
  pageRasterizer: PageRasterizer;
  fontLoader: FontLoader;
}
