import type { FileFormat } from '@/services/files/fileFormats';
import type { ImageFormat, ImageSize } from '@/services/interfaces/ImageCodec';

export type InputImageFormat = Exclude<FileFormat, 'pdf'>;

/** What a file's header declares. The size is the stored one, before `orientation`. */
export interface ImageHeader extends ImageSize {
  /** True when the file can hold transparent pixels; all of them may still be opaque. */
  hasAlpha: boolean;
  /** The EXIF value, from 1 (upright) to 8. */
  orientation: number;
}

/** The size is the displayed one, after `orientation`. */
export interface ImageInfo extends ImageHeader {
  format: InputImageFormat;
  sizeBytes: number;
}

export const UPRIGHT_ORIENTATION = 1;

/** EXIF orientations 5 to 8 exchange width and height. */
export function isTransposedOrientation(orientation: number): boolean {
  return orientation >= 5;
}

export function isOutputFormat(format: InputImageFormat): format is ImageFormat {
  return format === 'jpg' || format === 'png' || format === 'webp';
}
