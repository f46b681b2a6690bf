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

export const WEBP_FLAGS = { xmp: 0x04, exif: 0x08, alpha: 0x10 };
const RIFF_HEADER_LENGTH = 12;

const CHUNK_HEADER_LENGTH = 8;
const MAX_CHUNK_COUNT = 20_000;
const DIMENSION_MASK = 0x3fff;

/** The range covers the whole chunk with its padding byte, `data` only its content. */
export interface WebpChunk extends FileRange {
  type: string;
  data: FileRange;
}

export function readWebpChunks(source: ByteSource): WebpChunk[] {
  const endOffset = CHUNK_HEADER_LENGTH + readView(source, 4, 4).getUint32(0, true);
  if (endOffset > source.sizeBytes)
    throw createCorruptImageError(`WEBP is shorter than riffSize=${endOffset}`);
  const chunks: WebpChunk[] = [];
  for (let offset = RIFF_HEADER_LENGTH; offset + CHUNK_HEADER_LENGTH <= endOffset;) {
    const data = {
      offset: offset + CHUNK_HEADER_LENGTH,
      length: readView(source, offset + 4, 4).getUint32(0, true),
    };
    if (data.offset + data.length > endOffset || chunks.length === MAX_CHUNK_COUNT) {
      throw createCorruptImageError(`WEBP chunk at offset=${offset} is invalid`);
    }
    const length = Math.min(CHUNK_HEADER_LENGTH + data.length + (data.length % 2), endOffset - offset);
    chunks.push({ type: readLatin1(source, offset, 4), offset, length, data });
    offset += length;
  }
  return chunks;
}

function readFirstChunk(type: string, data: ByteSource): Omit<ImageHeader, 'orientation'> {
  if (type === 'VP8L') {
    const bits = readView(data, 1, 4).getUint32(0, true);
    const hasAlpha = ((bits >>> 28) & 1) === 1;
    return { widthPx: (bits & DIMENSION_MASK) + 1, heightPx: ((bits >>> 14) & DIMENSION_MASK) + 1, hasAlpha };
  }
  const view = readView(data, 0, 10);
  if (type === 'VP8 ') {
    const [widthPx, heightPx] = [
      view.getUint16(6, true) & DIMENSION_MASK,
      view.getUint16(8, true) & DIMENSION_MASK,
    ];
    return { widthPx, heightPx, hasAlpha: false };
  }
  if (type !== 'VP8X') throw createCorruptImageError(`WEBP starts with chunkType=${type}`);
  return {
    widthPx: (view.getUint32(3, true) >>> 8) + 1,
    heightPx: (view.getUint32(6, true) >>> 8) + 1,
    hasAlpha: (view.getUint8(0) & WEBP_FLAGS.alpha) !== 0,
  };
}

export function readWebpHeader(source: ByteSource): ImageHeader {
  const chunks = readWebpChunks(source);
  const [firstChunk] = chunks;
  if (!firstChunk) throw createCorruptImageError('WEBP has no chunk');
  const exif = chunks.find(({ type }) => type === 'EXIF');
  return {
    ...readFirstChunk(firstChunk.type, sliceSource(source, firstChunk.data)),
    orientation: exif ? readExifOrientation(sliceSource(source, exif.data)) : UPRIGHT_ORIENTATION,
  };
}

export function createWebpChunk(type: string, data: Uint8Array): Uint8Array {
  const chunk = new Uint8Array(CHUNK_HEADER_LENGTH + data.length + (data.length % 2));
  chunk.set(encodeLatin1(type));
  new DataView(chunk.buffer).setUint32(4, data.length, true);
  chunk.set(data, CHUNK_HEADER_LENGTH);
  return chunk;
}

/** `chunksLength` is the total length of the chunks that follow the header. */
export function createRiffHeader(chunksLength: number): Uint8Array {
  const header = encodeLatin1('RIFF\0\0\0\0WEBP');
  new DataView(header.buffer).setUint32(4, chunksLength + 'WEBP'.length, true);
  return header;
}

export function createExtendedHeaderChunk({ widthPx, heightPx }: ImageHeader, flags: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(10));
  // Each dimension has 24 bits, so the second write overlaps the unused low byte of the first.
  view.setUint32(6, (heightPx - 1) << 8, true);
  view.setUint32(3, (widthPx - 1) << 8, true);
  view.setUint8(0, flags);
  return createWebpChunk('VP8X', new Uint8Array(view.buffer));
}
