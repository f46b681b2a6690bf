import type { FilePath } from '@/services/interfaces/FileStore';
import type { ImageFormat, ImageSize } from '@/services/interfaces/ImageCodec';
import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import type { ImageServices } from './runCodec';

/** The part of a `ToolContext` that image processing uses. */
export interface ImageJob extends Pick<ToolContext<unknown>, 'checkpoint' | 'createTemporaryPath'> {
  services: ImageServices;
}

export interface EncodedImage {
  path: FilePath;
  format: ImageFormat;
  imageSize: ImageSize;
  sizeBytes: number;
}

export function getToolOutput({ path, format, imageSize }: EncodedImage): ToolOutput {
  return { path, format, imageSize };
}
