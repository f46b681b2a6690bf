import type { FilePath } from '@/services/interfaces/FileStore';
import type { ImageFormat } from '@/services/interfaces/ImageCodec';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { getPartsLength, writeParts, type FilePart } from './fileParts';
import { encodeLatin1, readView, withFileSource, type ByteSource } from './formats/byteSource';
import {
  createJpegSegment,
  hasPayloadPrefix,
  ICC_PROFILE_PREFIX,
  JPEG_MARKERS,
  readJpegSegments,
  type JpegSegment,
} from './formats/jpeg';
import { createPngChunk, PNG_COLOR_SPACE_CHUNK_TYPES, PNG_SIGNATURE, readPngChunks } from './formats/png';
import { createOrientationExif, EXIF_PREFIX } from './formats/tiff';
import {
  createExtendedHeaderChunk,
  createRiffHeader,
  createWebpChunk,
  readWebpChunks,
  readWebpHeader,
  WEBP_FLAGS,
} from './formats/webp';
import { UPRIGHT_ORIENTATION, type ImageInfo } from './ImageInfo';
import type { EncodedImage, ImageJob } from './ImageJob';

// These are allow lists, because a location can be in EXIF, XMP, IPTC, a comment or a vendor's own block.
const JPEG_APPLICATION_PREFIXES: Record<number, string> = {
  [JPEG_MARKERS.jfif]: 'JFIF\0',
  [JPEG_MARKERS.iccProfile]: ICC_PROFILE_PREFIX,
  [JPEG_MARKERS.adobe]: 'Adobe',
};
const PNG_IMAGE_CHUNK_TYPES = [
  'IHDR',
  'PLTE',
  'tRNS',
  'IDAT',
  'IEND',
  'sBIT',
  'pHYs',
  'acTL',
  'fcTL',
  'fdAT',
];
const WEBP_IMAGE_CHUNK_TYPES = ['ICCP', 'ANIM', 'ANMF', 'ALPH', 'VP8 ', 'VP8L'];

export function isImageSegment(source: ByteSource, segment: JpegSegment): boolean {
  if (segment.marker < JPEG_MARKERS.jfif) return true;
  const prefix = JPEG_APPLICATION_PREFIXES[segment.marker];
  return prefix !== undefined && hasPayloadPrefix(source, segment, prefix);
}

/** `exif` is the only metadata to write, or null for none. */
type PartsReader = (
  source: ByteSource,
  exif: Uint8Array | null,
  checkpoint: Checkpoint,
) => Promise<FilePart[]>;

const readJpegParts: PartsReader = async (source, exif, checkpoint) => {
  const segments = (await readJpegSegments(source, checkpoint)).filter((segment) =>
    isImageSegment(source, segment),
  );
  const parts: FilePart[] = [...segments];
  if (exif) {
    const payload = Uint8Array.of(...encodeLatin1(EXIF_PREFIX), ...exif);
    const insertionIndex = segments[1]?.marker === JPEG_MARKERS.jfif ? 2 : 1;
    parts.splice(insertionIndex, 0, createJpegSegment(JPEG_MARKERS.exif, payload));
  }
  return parts;
};

const readPngParts: PartsReader = async (source, exif, checkpoint) => {
  const parts: FilePart[] = (await readPngChunks(source, checkpoint)).filter(
    ({ type }) => PNG_IMAGE_CHUNK_TYPES.includes(type) || PNG_COLOR_SPACE_CHUNK_TYPES.includes(type),
  );
  if (exif) parts.splice(1, 0, createPngChunk('eXIf', exif));
  return [encodeLatin1(PNG_SIGNATURE), ...parts];
};

const readWebpParts: PartsReader = async (source, exif) => {
  const chunks = readWebpChunks(source);
  const parts: FilePart[] = chunks.filter(({ type }) => WEBP_IMAGE_CHUNK_TYPES.includes(type));
  // Only the extended format, which starts with VP8X, has metadata.
  if (chunks[0]?.type === 'VP8X') {
    const imageFlags =
      readView(source, chunks[0].data.offset, 1).getUint8(0) & ~(WEBP_FLAGS.exif | WEBP_FLAGS.xmp);
    parts.unshift(
      createExtendedHeaderChunk(readWebpHeader(source), imageFlags | (exif ? WEBP_FLAGS.exif : 0)),
    );
    if (exif) parts.push(createWebpChunk('EXIF', exif));
  }
  return [createRiffHeader(getPartsLength(parts)), ...parts];
};

const PARTS_READERS: Record<ImageFormat, PartsReader> = {
  jpg: readJpegParts,
  png: readPngParts,
  webp: readWebpParts,
};

export interface ImageCopy extends Pick<EncodedImage, 'format' | 'sizeBytes'> {
  writeFile(): Promise<EncodedImage>;
}

/** Measures a copy with unchanged image data. Of the metadata, only the orientation and the colour profile are kept. */
export async function prepareCopyWithoutMetadata(
  job: ImageJob,
  path: FilePath,
  { format, orientation, widthPx, heightPx }: ImageInfo & { format: ImageFormat },
): Promise<ImageCopy> {
  const exif = orientation === UPRIGHT_ORIENTATION ? null : createOrientationExif(orientation);
  const parts = await withFileSource(job.services.fileStore, path, (source) =>
    PARTS_READERS[format](source, exif, job.checkpoint),
  );
  const imageSize = { widthPx, heightPx };
  return {
    format,
    sizeBytes: getPartsLength(parts),
    writeFile: async () => ({ ...(await writeParts(job, path, parts, format)), format, imageSize }),
  };
}
