import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { FileStore } from '@/services/interfaces/FileStore';
import {
  IMAGE_CODEC_SCRATCH_DIRECTORY,
  type ImageCodec,
  type ImageFormat,
  type ImageSize,
  type ImageTransform,
} from '@/services/interfaces/ImageCodec';
import { createTaskQueue } from '@/utils/createTaskQueue';

const SAVE_FORMATS: Record<ImageFormat, SaveFormat> = {
  jpg: SaveFormat.JPEG,
  png: SaveFormat.PNG,
  webp: SaveFormat.WEBP,
};

// Android's bilinear filter reads four source pixels, so one reduction by more than half drops thin strokes.
async function halveTowardSize(context: ImageManipulatorContext, size: ImageSize): Promise<void> {
  const image = await context.renderAsync();
  let { width, height } = image;
  image.release();
  while (width > 2 * size.widthPx || height > 2 * size.heightPx) {
    if (width > 2 * size.widthPx) width = Math.ceil(width / 2);
    if (height > 2 * size.heightPx) height = Math.ceil(height / 2);
    context.resize({ width, height });
  }
}

async function applyGeometry(
  context: ImageManipulatorContext,
  { cropBox, angleDegrees, size }: ImageTransform,
): Promise<void> {
  if (cropBox) {
    context.crop({ originX: cropBox.x, originY: cropBox.y, width: cropBox.width, height: cropBox.height });
  }
  if (angleDegrees) context.rotate(angleDegrees);
  if (size) {
    if (Platform.OS === 'android') await halveTowardSize(context, size);
    context.resize({ width: size.widthPx, height: size.heightPx });
  }
}

export function createDeviceImageCodec(fileStore: FileStore): ImageCodec {
  async function runTransform(transform: ImageTransform): Promise<ImageSize> {
    const context = ImageManipulator.manipulate(fileStore.getUri(transform.inputPath));
    let image: ImageRef | undefined;
    try {
      await applyGeometry(context, transform);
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
      fileStore.deletePath(IMAGE_CODEC_SCRATCH_DIRECTORY);
    }
  }

  // The library decodes at full size, so concurrent transforms could exceed the process's memory limit.
  const enqueueTask = createTaskQueue();
  return { transformImage: (transform) => enqueueTask(() => runTransform(transform)) };
}
