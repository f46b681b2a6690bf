import { MAX_IMAGE_DIMENSION_PX, MIN_IMAGE_DIMENSION_PX } from '@/constants/limits';
import type { CropBox, ImageSize } from '@/services/interfaces/ImageCodec';

export function scaleSize({ widthPx, heightPx }: ImageSize, scale: number): ImageSize {
  return {
    widthPx: Math.max(1, Math.round(widthPx * scale)),
    heightPx: Math.max(1, Math.round(heightPx * scale)),
  };
}

export function getLongEdgePx({ widthPx, heightPx }: ImageSize): number {
  return Math.max(widthPx, heightPx);
}

/** Shrinks `size` proportionally until its long edge is at most `maxDimensionPx`. Never enlarges. */
export function limitSize(size: ImageSize, maxDimensionPx: number): ImageSize {
  return scaleSize(size, Math.min(1, maxDimensionPx / getLongEdgePx(size)));
}

/** Derives an omitted dimension from the aspect ratio of `imageSize`. With both omitted, returns `imageSize`. */
export function completeSize(imageSize: ImageSize, { widthPx, heightPx }: Partial<ImageSize>): ImageSize {
  if (widthPx && heightPx) return { widthPx, heightPx };
  if (widthPx) return scaleSize(imageSize, widthPx / imageSize.widthPx);
  return scaleSize(imageSize, heightPx ? heightPx / imageSize.heightPx : 1);
}

/** Returns the largest centred box with `aspectRatio` (width / height) inside the image. */
export function getCenteredCropBox({ widthPx, heightPx }: ImageSize, aspectRatio: number): CropBox {
  const width = Math.max(1, Math.min(widthPx, Math.round(heightPx * aspectRatio)));
  const height = Math.max(1, Math.min(heightPx, Math.round(widthPx / aspectRatio)));
  return { x: Math.floor((widthPx - width) / 2), y: Math.floor((heightPx - height) / 2), width, height };
}

/** Returns the whole pixels of `cropBox` that are inside the image, or null when there are none. */
export function clipCropBox(cropBox: CropBox, { widthPx, heightPx }: ImageSize): CropBox | null {
  const [x, y] = [Math.round(cropBox.x), Math.round(cropBox.y)];
  const width = Math.min(Math.round(cropBox.width), widthPx - x);
  const height = Math.min(Math.round(cropBox.height), heightPx - y);
  return width >= 1 && height >= 1 ? { x, y, width, height } : null;
}

export function getCropBoxSize({ width, height }: CropBox): ImageSize {
  return { widthPx: width, heightPx: height };
}

export function isWithinDimensionLimits({ widthPx, heightPx }: ImageSize): boolean {
  return (
    Math.min(widthPx, heightPx) >= MIN_IMAGE_DIMENSION_PX &&
    Math.max(widthPx, heightPx) <= MAX_IMAGE_DIMENSION_PX
  );
}
