import type { FileStore } from '@/services/interfaces/FileStore';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import { createNodeFontLoader } from './createNodeFontLoader';
import { createNodeImageCodec } from './createNodeImageCodec';
import { createNodePageRasterizer } from './createNodePageRasterizer';
import { createNodePdfCrypto } from './createNodePdfCrypto';

export function createNodeProcessingServices(fileStore: FileStore): ProcessingServices {
  return {
    fileStore,
    pdfCrypto: createNodePdfCrypto(),
    imageCodec: createNodeImageCodec(fileStore),
    pageRasterizer: createNodePageRasterizer(fileStore),
    fontLoader: createNodeFontLoader(),
  };
}
