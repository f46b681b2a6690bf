import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { FilePath } from '@/services/interfaces/FileStore';
import { withFileSource } from './formats/byteSource';
import { isPortableJpeg, readJpegHeader } from './formats/jpeg';
import { limitSize } from './imageGeometry';
import type { ImageInfo } from './ImageInfo';
import { inspectImage } from './inspectImage';
import { runCodec, type ImageServices } from './runCodec';

const PROBE_DIMENSION_PX = 16;

/**
 * Like `inspectImage`, and also rejects when this device cannot decode the file. That costs one full decode, except
 * for an ordinary JPEG: every device supports it, and decoders tolerate damage in its image data.
 */
export async function verifyImage(services: ImageServices, path: FilePath): Promise<ImageInfo> {
  const info = await inspectImage(services, path);
  const isDecodable =
    info.format === 'jpg' && isPortableJpeg(await withFileSource(services.fileStore, path, readJpegHeader));
  if (isDecodable) return info;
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
