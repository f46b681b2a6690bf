import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { FilePath } from '@/services/interfaces/FileStore';
import { limitSize } from './imageGeometry';
import type { ImageInfo } from './ImageInfo';
import { inspectImage } from './inspectImage';
import { runCodec, type ImageServices } from './runCodec';

const PROBE_DIMENSION_PX = 16;

/** Like `inspectImage`, and also rejects when this device cannot decode the file. Costs one full decode. */
export async function verifyImage(services: ImageServices, path: FilePath): Promise<ImageInfo> {
  const info = await inspectImage(services, path);
  const outputPath = createTemporaryPath('jpg');
  try {
    const size = limitSize(info, PROBE_DIMENSION_PX);
    await runCodec(
      services,
      { inputPath: path, outputPath, outputFormat: 'jpg', quality: 0, size },
      info.format,
    );
    return info;
  } finally {
    services.fileStore.deletePath(outputPath);
  }
}
