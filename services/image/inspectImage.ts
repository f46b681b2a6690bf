import { MAX_IMAGE_PIXEL_COUNT } from '@/constants/limits';
import { detectFileFormat } from '@/services/files/fileFormats';
import type { FilePath, FileStore } from '@/services/interfaces/FileStore';
import { createCheckpoint, type Checkpoint } from '@/services/jobs/createCheckpoint';
import { JobError } from '@/services/jobs/JobError';
import { createCorruptImageError, readLatin1, withFileSource, type ByteSource } from './formats/byteSource';
import { readBmpHeader, readGifHeader } from './formats/gifAndBmp';
import { readHeifHeader } from './formats/heif';
import { readJpegHeader, readJpegSegments } from './formats/jpeg';
import { readPngChunks, readPngHeader } from './formats/png';
import { readTiffHeader } from './formats/tiff';
import { readWebpHeader } from './formats/webp';
import {
  isTransposedOrientation,
  type ImageHeader,
  type ImageInfo,
  type InputImageFormat,
} from './ImageInfo';

const HEADER_READERS: Record<InputImageFormat, (source: ByteSource) => ImageHeader> = {
  jpg: readJpegHeader,
  png: readPngHeader,
  webp: readWebpHeader,
  gif: readGifHeader,
  bmp: readBmpHeader,
  tiff: readTiffHeader,
  heic: readHeifHeader,
  avif: readHeifHeader,
};

// Phones decode a truncated JPEG or PNG without an error and fill the missing rows.
async function assertComplete(
  source: ByteSource,
  format: InputImageFormat,
  checkpoint: Checkpoint,
): Promise<void> {
  const tail = readLatin1(source, source.sizeBytes - 8, 8);
  if (format === 'jpg' && !tail.endsWith('\xff\xd9')) await readJpegSegments(source, checkpoint);
  if (format === 'png' && !tail.startsWith('IEND')) await readPngChunks(source, checkpoint);
}

function readSourceInfo(source: ByteSource, format: InputImageFormat): ImageInfo {
  const { widthPx, heightPx, hasAlpha, orientation } = HEADER_READERS[format](source);
  if (!(widthPx > 0 && heightPx > 0))
    throw createCorruptImageError(`widthPx=${widthPx}, heightPx=${heightPx}`);
  if (widthPx * heightPx > MAX_IMAGE_PIXEL_COUNT) {
    throw new JobError('imageTooLarge', `pixelCount=${widthPx * heightPx} exceeds ${MAX_IMAGE_PIXEL_COUNT}`);
  }
  const size = isTransposedOrientation(orientation)
    ? { widthPx: heightPx, heightPx: widthPx }
    : { widthPx, heightPx };
  return { format, ...size, hasAlpha, orientation, sizeBytes: source.sizeBytes };
}

function detectImageFormat(fileStore: FileStore, path: FilePath): InputImageFormat {
  const sizeBytes = fileStore.getFileSize(path);
  if (sizeBytes === null) throw new JobError('missingFile', `path=${path} does not exist`);
  if (sizeBytes === 0) throw createCorruptImageError('sizeBytes=0');
  const format = detectFileFormat(fileStore, path);
  if (format === null || format === 'pdf')
    throw new JobError('unsupportedFormat', `format=${format} is not an image format`);
  return format;
}

/** Like `inspectImage`, but does not detect truncation. For a caller that reads to the end of the image itself. */
export async function readImageInfo(fileStore: FileStore, path: FilePath): Promise<ImageInfo> {
  const format = detectImageFormat(fileStore, path);
  return withFileSource(fileStore, path, (source) => readSourceInfo(source, format));
}

/**
 * Describes the image at `path` from its content, without decoding it. Rejects with a `JobError` whose code is
 * `missingFile`, `unsupportedFormat`, `corruptFile` or `imageTooLarge`.
 */
export async function inspectImage(
  { fileStore }: { fileStore: FileStore },
  path: FilePath,
  checkpoint: Checkpoint = createCheckpoint(),
): Promise<ImageInfo> {
  const info = await readImageInfo(fileStore, path);
  await withFileSource(fileStore, path, (source) => assertComplete(source, info.format, checkpoint));
  return info;
}
