import type { CropBox, ImageSize } from '@/services/interfaces/ImageCodec';

export function rotateSize({ widthPx, heightPx }: ImageSize): ImageSize {
  return { widthPx: heightPx, heightPx: widthPx };
}

/** Returns the box that covers the same pixels after an image of `imageSize` turns a quarter clockwise. */
export function rotateCropBox({ x, y, width, height }: CropBox, imageSize: ImageSize): CropBox {
  return { x: imageSize.heightPx - y - height, y: x, width: height, height: width };
}
