import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { updateCrc32 } from '@/utils/updateCrc32';
import { UPRIGHT_ORIENTATION, type ImageHeader } from '../ImageInfo';
import {
  createCorruptImageError,
  encodeLatin1,
  readLatin1,
  readView,
  sliceSource,
  type FileRange,
  type ByteSource,
} from './byteSource';
import { readExifOrientation } from './tiff';

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
export const PNG_COLOR_TYPES = { gray: 0, rgb: 2, palette: 3, grayAlpha: 4, rgbAlpha: 6 };
export const PNG_COLOR_SPACE_CHUNK_TYPES = ['iCCP', 'sRGB', 'gAMA', 'cHRM', 'cICP'];
/** The length, type and CRC fields. */
export const PNG_CHUNK_OVERHEAD = 12;

const MAX_HEADER_CHUNK_COUNT = 10_000;

/** The range covers the whole chunk, `data` only its content. */
export interface PngChunk extends FileRange {
  type: string;
  data: FileRange;
}

export interface PngHeader extends ImageHeader {
  bitDepth: number;
  colorType: number;
  isInterlaced: boolean;
}

function readChunk(source: ByteSource, offset: number): PngChunk {
  const dataLength = readView(source, offset, 4).getUint32(0);
  const length = dataLength + PNG_CHUNK_OVERHEAD;
  if (offset + length > source.sizeBytes)
    throw createCorruptImageError(`PNG chunk at offset=${offset} is truncated`);
  return {
    type: readLatin1(source, offset + 4, 4),
    offset,
    length,
    data: { offset: offset + 8, length: dataLength },
  };
}

/** Returns every chunk up to and including IEND. */
export async function readPngChunks(source: ByteSource, checkpoint: Checkpoint): Promise<PngChunk[]> {
  let chunk = readChunk(source, PNG_SIGNATURE.length);
  const chunks = [chunk];
  while (chunk.type !== 'IEND') {
    if (checkpoint.isDue()) await checkpoint.yieldIfDue();
    chunk = readChunk(source, chunk.offset + chunk.length);
    if (!/^[A-Za-z]{4}$/.test(chunk.type))
      throw createCorruptImageError(`no PNG chunk at offset=${chunk.offset}`);
    chunks.push(chunk);
  }
  return chunks;
}

export function readPngHeader(source: ByteSource): PngHeader {
  const chunksByType = new Map<string, PngChunk>();
  for (let offset = PNG_SIGNATURE.length, chunkCount = 0; !chunksByType.has('IDAT'); chunkCount += 1) {
    if (chunkCount > MAX_HEADER_CHUNK_COUNT) throw createCorruptImageError('PNG has no IDAT chunk');
    const chunk = readChunk(source, offset);
    chunksByType.set(chunk.type, chunk);
    offset += chunk.length;
  }
  const header = chunksByType.get('IHDR');
  if (!header) throw createCorruptImageError('PNG has no IHDR chunk');
  const view = readView(sliceSource(source, header.data), 0, 13);
  const colorType = view.getUint8(9);
  const exif = chunksByType.get('eXIf');
  return {
    widthPx: view.getUint32(0),
    heightPx: view.getUint32(4),
    hasAlpha: colorType >= PNG_COLOR_TYPES.grayAlpha || chunksByType.has('tRNS'),
    orientation: exif ? readExifOrientation(sliceSource(source, exif.data)) : UPRIGHT_ORIENTATION,
    bitDepth: view.getUint8(8),
    colorType,
    isInterlaced: view.getUint8(12) !== 0,
  };
}

export function createPngChunk(type: string, data: Uint8Array): Uint8Array {
  const chunk = new Uint8Array(data.length + PNG_CHUNK_OVERHEAD);
  const view = new DataView(chunk.buffer);
  view.setUint32(0, data.length);
  chunk.set(encodeLatin1(type), 4);
  chunk.set(data, 8);
  view.setUint32(chunk.length - 4, updateCrc32(chunk.subarray(4, -4)));
  return chunk;
}

/** Returns the IHDR chunk of a non-interlaced image. */
export function createPngHeaderChunk(
  header: Pick<PngHeader, 'widthPx' | 'heightPx' | 'bitDepth' | 'colorType'>,
): Uint8Array {
  const view = new DataView(new ArrayBuffer(13));
  view.setUint32(0, header.widthPx);
  view.setUint32(4, header.heightPx);
  view.setUint8(8, header.bitDepth);
  view.setUint8(9, header.colorType);
  return createPngChunk('IHDR', new Uint8Array(view.buffer));
}
