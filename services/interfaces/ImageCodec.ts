import type { FilePath } from './FileStore';

/** Where the native library writes a result before the adapter imports it. */
export const IMAGE_CODEC_SCRATCH_DIRECTORY: FilePath = 'cache/ImageManipulator';

export type ImageFormat = 'jpg' | 'png' | 'webp';

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface CropBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Steps run in this order: EXIF orientation, `cropBox`, `angleDegrees` (clockwise), `size`, encoding. */
export interface ImageTransform {
  inputPath: FilePath;
  outputPath: FilePath;
  outputFormat: ImageFormat;
  /** From 0 to 1. PNG ignores it. */
  quality: number;
  cropBox?: CropBox;
  /** 90, 180 or 270. */
  angleDegrees?: number;
  size?: ImageSize;
}

export interface ImageCodec {
  /**
   * Writes an RGB or RGBA image without metadata and returns its size. The colour of transparent pixels in a
   * JPG differs by platform. Rejects when the device cannot decode the input.
   */
  transformImage(transform: ImageTransform): Promise<ImageSize>;
}
