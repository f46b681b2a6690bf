import type { ImageFormat } from '@/services/interfaces/ImageCodec';
import { getPartsLength, writeParts, type FilePart } from './fileParts';
import { encodeLatin1, withFileSource, type ByteSource } from './formats/byteSource';
import { createJpegSegment, JPEG_MARKERS, readHeaderSegments, SEGMENT_HEADER_LENGTH } from './formats/jpeg';
import { createPngChunk, PNG_CHUNK_OVERHEAD } from './formats/png';
import {
  createExtendedHeaderChunk,
  createRiffHeader,
  createWebpChunk,
  readWebpChunks,
  readWebpHeader,
  WEBP_FLAGS,
} from './formats/webp';
import type { EncodedImage, ImageJob } from './ImageJob';

/** A padded file exceeds the requested size by at most this much, because a block has a minimum length. */
export const MAX_PADDING_EXCESS_BYTES = 32;

const MAX_BLOCK_LENGTH = 65_536;
const SPACE = 0x20;
const PNG_COMMENT_KEYWORD = 'Comment\0';

function createSpaces(length: number): Uint8Array {
  return new Uint8Array(Math.max(0, length)).fill(SPACE);
}

/** Returns blocks whose total length is at least `paddingLength`. The full blocks share one array. */
function createBlocks(paddingLength: number, createBlock: (blockLength: number) => Uint8Array): Uint8Array[] {
  const fullBlockCount = Math.floor(paddingLength / MAX_BLOCK_LENGTH);
  const blocks = new Array<Uint8Array>(fullBlockCount).fill(createBlock(MAX_BLOCK_LENGTH));
  const remainingLength = paddingLength % MAX_BLOCK_LENGTH;
  return remainingLength > 0 ? [...blocks, createBlock(remainingLength)] : blocks;
}

function insertParts(source: ByteSource, offset: number, parts: FilePart[]): FilePart[] {
  return [{ offset: 0, length: offset }, ...parts, { offset, length: source.sizeBytes - offset }];
}

function padJpeg(source: ByteSource, paddingLength: number): FilePart[] {
  // JFIF and EXIF segments must stay first, so the comments go before the first table or frame header.
  const firstTable = readHeaderSegments(source).find(
    ({ marker }) => marker < JPEG_MARKERS.jfif && marker !== JPEG_MARKERS.startOfImage,
  );
  const comments = createBlocks(paddingLength, (blockLength) =>
    createJpegSegment(JPEG_MARKERS.comment, createSpaces(blockLength - SEGMENT_HEADER_LENGTH)),
  );
  return insertParts(source, firstTable?.offset ?? 2, comments);
}

function padPng(source: ByteSource, paddingLength: number): FilePart[] {
  const comments = createBlocks(paddingLength, (blockLength) => {
    const text = createSpaces(Math.max(PNG_COMMENT_KEYWORD.length, blockLength - PNG_CHUNK_OVERHEAD));
    text.set(encodeLatin1(PNG_COMMENT_KEYWORD));
    return createPngChunk('tEXt', text);
  });
  const endChunkOffset = source.sizeBytes - PNG_CHUNK_OVERHEAD;
  return insertParts(source, endChunkOffset, comments);
}

function padWebp(source: ByteSource, paddingLength: number): FilePart[] {
  const chunks = readWebpChunks(source);
  const parts: FilePart[] = [...chunks];
  // Only the extended format allows unknown chunks.
  if (chunks[0]?.type !== 'VP8X') {
    const header = readWebpHeader(source);
    parts.unshift(createExtendedHeaderChunk(header, header.hasAlpha ? WEBP_FLAGS.alpha : 0));
  }
  parts.push(
    ...createBlocks(paddingLength, (blockLength) => createWebpChunk('JUNK', createSpaces(blockLength - 8))),
  );
  return [createRiffHeader(getPartsLength(parts)), ...parts];
}

const PADDING_FUNCTIONS: Record<ImageFormat, typeof padJpeg> = { jpg: padJpeg, png: padPng, webp: padWebp };

/** Adds blocks that decoders skip until the file has `minSizeBytes`. The pixels do not change. */
export async function padImage(
  job: ImageJob,
  image: EncodedImage,
  minSizeBytes: number,
): Promise<EncodedImage> {
  if (image.sizeBytes >= minSizeBytes) return image;
  const parts = await withFileSource(job.services.fileStore, image.path, (source) =>
    PADDING_FUNCTIONS[image.format](source, minSizeBytes - image.sizeBytes),
  );
  return { ...image, ...(await writeParts(job, image.path, parts, image.format)) };
}
