import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { FileStore } from '@/services/interfaces/FileStore';
import type { ImageCodec, ImageFormat, ImageSize, ImageTransform } from '@/services/interfaces/ImageCodec';
import { createTaskQueue } from '@/utils/createTaskQueue';

const SAVE_FORMATS: Record<ImageFormat, SaveFormat> = {
  jpg: SaveFormat.JPEG,
  png: SaveFormat.PNG,
  webp: SaveFormat.WEBP,
};

export function createDeviceImageCodec(fileStore: FileStore): ImageCodec {
  async function runTransform(transform: ImageTransform): Promise<ImageSize> {
    const { cropBox, angleDegrees, size } = transform;
    const context = ImageManipulator.manipulate(fileStore.getUri(transform.inputPath));
    let image: ImageRef | undefined;
    try {
      if (cropBox) {
        context.crop({
          originX: cropBox.x,
          originY: cropBox.y,
          width: cropBox.width,
          height: cropBox.height,
        });
      }
      if (angleDegrees) context.rotate(angleDegrees);
      if (size) context.resize({ width: size.widthPx, height: size.heightPx });
      image = await context.renderAsync();
      const result = await image.saveAsync({
        format: SAVE_FORMATS[transform.outputFormat],
        compress: transform.quality,
      });
      await fileStore.importFile(result.uri, transform.outputPath);
      return { widthPx: result.width, heightPx: result.height };
    } finally {
      image?.release();
      context.release();
    }
  }

  // The library decodes at full size, so concurrent transforms could exceed the process's memory limit.
  const enqueueTask = createTaskQueue();
  return { transformImage: (transform) => enqueueTask(() => runTransform(transform)) };
}
