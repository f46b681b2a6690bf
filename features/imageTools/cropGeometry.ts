import type { CropBox, ImageSize } from '@/services/interfaces/ImageCodec';
import { clamp } from '@/utils/clamp';

export const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;
export type Corner = (typeof CORNERS)[number];

/** In pixels of the image. */
export interface Offset {
  x: number;
  y: number;
}

export interface CropConstraints {
  imageSize: ImageSize;
  /** Width / height. Undefined leaves the shape free. */
  aspectRatio?: number;
  minSizePx: number;
}

export function isLeftCorner(corner: Corner): boolean {
  return corner === 'topLeft' || corner === 'bottomLeft';
}

export function isTopCorner(corner: Corner): boolean {
  return corner === 'topLeft' || corner === 'topRight';
}

/** Returns the box of whole pixels inside the image that is nearest to `box`. */
export function clampCropBox(box: CropBox, { widthPx, heightPx }: ImageSize): CropBox {
  const width = clamp(Math.round(box.width), 1, widthPx);
  const height = clamp(Math.round(box.height), 1, heightPx);
  const x = clamp(Math.round(box.x), 0, widthPx - width);
  const y = clamp(Math.round(box.y), 0, heightPx - height);
  return { x, y, width, height };
}

export function moveCropBox(box: CropBox, offset: Offset, imageSize: ImageSize): CropBox {
  return clampCropBox({ ...box, x: box.x + offset.x, y: box.y + offset.y }, imageSize);
}

function constrainSize(
  size: ImageSize,
  maxSize: ImageSize,
  { aspectRatio, minSizePx }: CropConstraints,
): Pick<CropBox, 'width' | 'height'> {
  if (aspectRatio === undefined) {
    return {
      width: Math.round(clamp(size.widthPx, minSizePx, maxSize.widthPx)),
      height: Math.round(clamp(size.heightPx, minSizePx, maxSize.heightPx)),
    };
  }
  // The projection onto the diagonal is the size with this aspect ratio that is nearest to `size`.
  const nearestHeight = (size.widthPx * aspectRatio + size.heightPx) / (aspectRatio ** 2 + 1);
  const minHeight = Math.max(minSizePx, minSizePx / aspectRatio);
  const height = clamp(nearestHeight, minHeight, Math.min(maxSize.heightPx, maxSize.widthPx / aspectRatio));
  return { width: Math.round(height * aspectRatio), height: Math.round(height) };
}

/** Moves `corner` by `offset` while the opposite corner stays fixed. */
export function dragCorner(
  box: CropBox,
  corner: Corner,
  offset: Offset,
  constraints: CropConstraints,
): CropBox {
  const { imageSize } = constraints;
  const [isLeft, isTop] = [isLeftCorner(corner), isTopCorner(corner)];
  const [right, bottom] = [box.x + box.width, box.y + box.height];
  const draggedSize = {
    widthPx: box.width + (isLeft ? -offset.x : offset.x),
    heightPx: box.height + (isTop ? -offset.y : offset.y),
  };
  const maxSize = {
    widthPx: isLeft ? right : imageSize.widthPx - box.x,
    heightPx: isTop ? bottom : imageSize.heightPx - box.y,
  };
  const { width, height } = constrainSize(draggedSize, maxSize, constraints);
  return clampCropBox(
    { x: isLeft ? right - width : box.x, y: isTop ? bottom - height : box.y, width, height },
    imageSize,
  );
}

/** Scales `box` about its centre, and moves it as far as needed to stay inside the image. */
export function scaleCropBox(box: CropBox, scale: number, constraints: CropConstraints): CropBox {
  const scaledSize = { widthPx: box.width * scale, heightPx: box.height * scale };
  const { width, height } = constrainSize(scaledSize, constraints.imageSize, constraints);
  const [x, y] = [box.x + (box.width - width) / 2, box.y + (box.height - height) / 2];
  return clampCropBox({ x, y, width, height }, constraints.imageSize);
}

export function getFullCropBox({ widthPx, heightPx }: ImageSize): CropBox {
  return { x: 0, y: 0, width: widthPx, height: heightPx };
}
