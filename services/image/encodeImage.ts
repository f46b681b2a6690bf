import type { FilePath } from '@/services/interfaces/FileStore';
import type { ImageFormat, ImageSize, ImageTransform } from '@/services/interfaces/ImageCodec';
import { flattenPng } from './flattenPng';
import { getLongEdgePx, limitSize } from './imageGeometry';
import { isOutputFormat, type ImageInfo } from './ImageInfo';
import type { EncodedImage, ImageJob } from './ImageJob';
import { inspectImage } from './inspectImage';
import { runCodec } from './runCodec';

/** For edits and conversions: no visible loss, at about a third of the size of quality 1. */
export const HIGH_QUALITY = 0.92;

const MAX_DIMENSIONS_PX: Record<ImageFormat, number> = { jpg: 65_500, png: Infinity, webp: 16_383 };

export type ImageEdit = Pick<ImageTransform, 'cropBox' | 'angleDegrees' | 'size'>;

/** A file and the edit that each encoding of it applies. */
export interface ImageSource {
  path: FilePath;
  info: ImageInfo;
  edit: ImageEdit;
}

export async function openImageSource(job: ImageJob, path: FilePath): Promise<ImageSource> {
  return { path, info: await inspectImage(job.services, path, job.checkpoint), edit: {} };
}

/** Keeps the input's format where it can be written. Otherwise JPG, or PNG to keep transparency. */
export function getDefaultOutputFormat({
  format,
  hasAlpha,
}: Pick<ImageInfo, 'format' | 'hasAlpha'>): ImageFormat {
  if (isOutputFormat(format)) return format;
  return hasAlpha ? 'png' : 'jpg';
}

export function getEditedSize({ info, edit: { cropBox, angleDegrees, size } }: ImageSource): ImageSize {
  if (size) return size;
  const [widthPx, heightPx] = cropBox ? [cropBox.width, cropBox.height] : [info.widthPx, info.heightPx];
  return angleDegrees === 90 || angleDegrees === 270
    ? { widthPx: heightPx, heightPx: widthPx }
    : { widthPx, heightPx };
}

export function resizeSource(source: ImageSource, size: ImageSize): ImageSource {
  return { ...source, edit: { ...source.edit, size } };
}

/** Encodes to a temporary file. A JPG needs a source from `prepareSource`. */
export async function encodeSource(
  job: ImageJob,
  source: ImageSource,
  format: ImageFormat,
  quality: number,
): Promise<EncodedImage> {
  await job.checkpoint.yieldIfDue();
  const editedSize = getEditedSize(source);
  const isOversized = getLongEdgePx(editedSize) > MAX_DIMENSIONS_PX[format];
  const { edit } = isOversized
    ? resizeSource(source, limitSize(editedSize, MAX_DIMENSIONS_PX[format]))
    : source;
  const path = job.createTemporaryPath(format);
  const transform = { ...edit, inputPath: source.path, outputPath: path, outputFormat: format, quality };
  const imageSize = await runCodec(job.services, transform, source.info.format);
  // Android ignores the encoder's result, so a full disk leaves a truncated file and no error.
  const { sizeBytes } = await inspectImage(job.services, path, job.checkpoint);
  return { path, format, imageSize, sizeBytes };
}

/** Applies the edit once, without loss, so that later encodings need not repeat it. */
export async function applyEdit(job: ImageJob, source: ImageSource): Promise<ImageSource> {
  // An explicit size makes iOS redraw the image, so that the PNG never has a palette.
  const { path } = await encodeSource(job, resizeSource(source, getEditedSize(source)), 'png', 1);
  return openImageSource(job, path);
}

/**
 * Most screenshots have an alpha channel and no transparent pixel. libwebp, the WEBP encoder on both platforms,
 * omits an opaque channel, so a native trial encoding answers without a pass over the pixels in JavaScript.
 */
export async function hasTransparentPixels(job: ImageJob, source: ImageSource): Promise<boolean> {
  if (!source.info.hasAlpha) return false;
  const { path } = await encodeSource(job, source, 'webp', 0);
  const { hasAlpha } = await inspectImage(job.services, path, job.checkpoint);
  job.services.fileStore.deletePath(path);
  return hasAlpha;
}

/** For a JPG, composites transparent pixels on white first; Android's encoder would turn them black. */
export async function prepareSource(
  job: ImageJob,
  source: ImageSource,
  format: ImageFormat,
): Promise<ImageSource> {
  if (format !== 'jpg' || !(await hasTransparentPixels(job, source))) return source;
  const editedSource = await applyEdit(job, source);
  return openImageSource(job, await flattenPng(job, editedSource.path));
}

export async function encodeImage(
  job: ImageJob,
  source: ImageSource,
  format: ImageFormat,
  quality = HIGH_QUALITY,
): Promise<EncodedImage> {
  return encodeSource(job, await prepareSource(job, source, format), format, quality);
}
