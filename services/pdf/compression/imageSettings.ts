import { getLongEdgePx, scaleSize } from '@/services/image/imageGeometry';
import type { ImageSize } from '@/services/interfaces/ImageCodec';
import { POINTS_PER_INCH } from '@/services/interfaces/PageRasterizer';
import type { CompressionLevel } from '@/services/tools/optionSchemas';
import type { Size } from '../stamps/stampPlacement';

export interface ImageSettings {
  dpi: number;
  /** The JPEG quality, from 0 to 1. */
  quality: number;
}

export const LEVEL_SETTINGS: Record<CompressionLevel, ImageSettings> = {
  low: { dpi: 200, quality: 0.75 },
  medium: { dpi: 150, quality: 0.65 },
  high: { dpi: 100, quality: 0.5 },
};

/** The candidates for a size limit, from the largest output to the smallest. Null leaves images as they are. */
export const SIZE_LIMIT_SETTINGS: (ImageSettings | null)[] = [
  null,
  { dpi: 300, quality: 0.85 },
  { dpi: 250, quality: 0.8 },
  LEVEL_SETTINGS.low,
  { dpi: 175, quality: 0.7 },
  LEVEL_SETTINGS.medium,
  { dpi: 135, quality: 0.6 },
  { dpi: 120, quality: 0.55 },
  LEVEL_SETTINGS.high,
  { dpi: 100, quality: 0.38 },
  { dpi: 90, quality: 0.33 },
  { dpi: 80, quality: 0.3 },
  { dpi: 72, quality: 0.27 },
  { dpi: 60, quality: 0.27 },
  { dpi: 50, quality: 0.25 },
];

// Scanner apps often declare one point per pixel, so the page size alone does not bound an image.
const MAX_EDGE_INCHES = 16;
// A small image, such as an identity card, is zoomed into, and a long screenshot must keep its width.
const MIN_EDGE_INCHES = 5;

/** `displayedSize` is in points, and undefined for an image that no page draws directly. Never enlarges. */
export function getTargetSize(
  size: ImageSize,
  displayedSize: Size | undefined,
  { dpi }: ImageSettings,
): ImageSize {
  const { widthPx, heightPx } = size;
  const longEdgePx = getLongEdgePx(size);
  const minEdgePx = MIN_EDGE_INCHES * dpi;
  const pointsPerPixel = displayedSize
    ? Math.max(displayedSize.width / widthPx, displayedSize.height / heightPx)
    : Infinity;
  const resolutionScale = Math.max((pointsPerPixel * dpi) / POINTS_PER_INCH, minEdgePx / longEdgePx);
  const edgeScale = Math.max((MAX_EDGE_INCHES * dpi) / longEdgePx, minEdgePx / Math.min(widthPx, heightPx));
  return scaleSize(size, Math.min(1, resolutionScale, edgeScale));
}
