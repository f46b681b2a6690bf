import sharp, { type Sharp } from 'sharp';
import { readFileBytes, writeFileBytes } from '@/services/files/fileBytes';
import type { FileStore } from '@/services/interfaces/FileStore';
import type { ImageCodec, ImageTransform } from '@/services/interfaces/ImageCodec';

// libvips would otherwise retain decoded images between calls.
sharp.cache(false);

function applyGeometry(image: Sharp, { cropBox, angleDegrees, size }: ImageTransform): void {
  if (cropBox)
    image.extract({ left: cropBox.x, top: cropBox.y, width: cropBox.width, height: cropBox.height });
  if (size) {
    // sharp resizes before it rotates, and `size` is the size after the rotation.
    const isTransposed = angleDegrees === 90 || angleDegrees === 270;
    const [width, height] = isTransposed ? [size.heightPx, size.widthPx] : [size.widthPx, size.heightPx];
    image.resize({ width, height, fit: 'fill' });
  }
  if (angleDegrees) image.rotate(angleDegrees);
}

function applyEncoding(image: Sharp, { outputFormat, quality }: ImageTransform): void {
  const qualityPercent = Math.max(1, Math.round(quality * 100));
  // Android's JPEG encoder turns transparent pixels black.
  if (outputFormat === 'jpg') image.flatten({ background: 'black' }).jpeg({ quality: qualityPercent });
  else if (outputFormat === 'webp') image.webp({ quality: qualityPercent });
  else image.png({ adaptiveFiltering: true });
}

/** An `ImageCodec` over sharp, limited to what expo-image-manipulator does on Android. */
export function createNodeImageCodec(fileStore: FileStore): ImageCodec {
  return {
    async transformImage(transform) {
      const { buffer, byteOffset, byteLength } = readFileBytes(fileStore, transform.inputPath);
      const image = sharp(Buffer.from(buffer, byteOffset, byteLength), { autoOrient: true, failOn: 'error' });
      applyGeometry(image, transform);
      applyEncoding(image.toColourspace('srgb'), transform);
      const { data, info } = await image.toBuffer({ resolveWithObject: true });
      writeFileBytes(fileStore, transform.outputPath, data);
      return { widthPx: info.width, heightPx: info.height };
    },
  };
}
