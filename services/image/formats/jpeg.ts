import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { UPRIGHT_ORIENTATION, type ImageHeader } from '../ImageInfo';
import {
  createCorruptImageError,
  readLatin1,
  readView,
  sliceSource,
  type FileRange,
  type ByteSource,
} from './byteSource';
import { EXIF_PREFIX, readExifOrientation } from './tiff';

export const JPEG_MARKERS = {
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  jfif: 0xe0,
  exif: 0xe1,
  iccProfile: 0xe2,
  adobe: 0xee,
  comment: 0xfe,
};
export const SEGMENT_HEADER_LENGTH = 4;
export const ICC_PROFILE_PREFIX = 'ICC_PROFILE\0';

const MARKER_PREFIX = 0xff;
const MARKER_LENGTH = 2;
const NON_FRAME_MARKERS = [0xc4, 0xc8, 0xcc];
const HUFFMAN_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const GRAY_AND_RGB_COMPONENT_COUNTS = [1, 3];
const MAX_SEGMENT_COUNT = 10_000;
const HEADER_SEARCH_LENGTH = 4096;
const SCAN_SEARCH_LENGTH = 256 * 1024;

/** The range includes the marker and, for a scan that `readJpegSegments` returns, its entropy-coded data. */
export interface JpegSegment extends FileRange {
  marker: number;
}

export interface JpegHeader extends ImageHeader {
  /** 1 is greyscale, 3 is YCbCr or RGB, 4 is CMYK or YCCK. */
  componentCount: number;
  /** True for 8-bit baseline and progressive files, which every decoder and PDF reader supports. */
  hasCommonEncoding: boolean;
}

/** Returns the index of the first marker, skipping stuffed bytes, fill bytes and restart markers; or -1. */
function findMarkerIndex(bytes: Uint8Array): number {
  let index = bytes.indexOf(MARKER_PREFIX);
  while (index !== -1) {
    const code = bytes[index + 1] ?? 0;
    if (code >= 0xc0 && code !== MARKER_PREFIX && (code < 0xd0 || code > 0xd7)) return index;
    index = bytes.indexOf(MARKER_PREFIX, index + 1);
  }
  return -1;
}

function readSegment(source: ByteSource, offset: number): JpegSegment {
  const marker = readView(source, offset, MARKER_LENGTH).getUint8(1);
  const hasPayload = marker !== JPEG_MARKERS.startOfImage && marker !== JPEG_MARKERS.endOfImage;
  const length = MARKER_LENGTH + (hasPayload ? readView(source, offset + MARKER_LENGTH, 2).getUint16(0) : 0);
  if (offset + length > source.sizeBytes) {
    throw createCorruptImageError(`JPEG segment at offset=${offset} is truncated`);
  }
  return { marker, offset, length };
}

function addSegment(segments: JpegSegment[], segment: JpegSegment): void {
  if (segments.push(segment) > MAX_SEGMENT_COUNT) {
    throw createCorruptImageError(`JPEG segmentCount exceeds ${MAX_SEGMENT_COUNT}`);
  }
}

/** Returns the segments up to the header of the first scan. */
export function readHeaderSegments(source: ByteSource): JpegSegment[] {
  const segments: JpegSegment[] = [];
  let offset = 0;
  while (segments.at(-1)?.marker !== JPEG_MARKERS.startOfScan) {
    // Some encoders leave stray bytes between segments, and decoders skip them.
    const markerIndex = findMarkerIndex(source.readBytes(offset, HEADER_SEARCH_LENGTH));
    if (markerIndex === -1) throw createCorruptImageError(`no JPEG marker at offset=${offset}`);
    const segment = readSegment(source, offset + markerIndex);
    addSegment(segments, segment);
    offset = segment.offset + segment.length;
  }
  return segments;
}

async function findMarkerOffset(
  source: ByteSource,
  startOffset: number,
  checkpoint: Checkpoint,
): Promise<number> {
  // Consecutive reads overlap by one byte, because a marker can span two of them.
  for (let offset = startOffset; offset < source.sizeBytes; offset += SCAN_SEARCH_LENGTH - 1) {
    await checkpoint.yieldIfDue();
    const markerIndex = findMarkerIndex(source.readBytes(offset, SCAN_SEARCH_LENGTH));
    if (markerIndex !== -1) return offset + markerIndex;
  }
  throw createCorruptImageError('JPEG has no end-of-image marker');
}

/** Returns every segment up to the end-of-image marker. Data appended after it is not part of the image. */
export async function readJpegSegments(source: ByteSource, checkpoint: Checkpoint): Promise<JpegSegment[]> {
  const segments = readHeaderSegments(source);
  let segment = segments.at(-1);
  while (segment && segment.marker !== JPEG_MARKERS.endOfImage) {
    const nextOffset = await findMarkerOffset(source, segment.offset + segment.length, checkpoint);
    if (segment.marker === JPEG_MARKERS.startOfScan) segment.length = nextOffset - segment.offset;
    segment = readSegment(source, nextOffset);
    addSegment(segments, segment);
  }
  return segments;
}

export function getSegmentPayload({ offset, length }: JpegSegment): FileRange {
  return { offset: offset + SEGMENT_HEADER_LENGTH, length: Math.max(0, length - SEGMENT_HEADER_LENGTH) };
}

export function hasPayloadPrefix(source: ByteSource, segment: JpegSegment, prefix: string): boolean {
  return readLatin1(sliceSource(source, getSegmentPayload(segment)), 0, prefix.length) === prefix;
}

export function createJpegSegment(marker: number, payload: Uint8Array): Uint8Array {
  const segment = new Uint8Array(SEGMENT_HEADER_LENGTH + payload.length);
  segment.set([MARKER_PREFIX, marker]);
  new DataView(segment.buffer).setUint16(MARKER_LENGTH, segment.length - MARKER_LENGTH);
  segment.set(payload, SEGMENT_HEADER_LENGTH);
  return segment;
}

export function readJpegHeader(source: ByteSource): JpegHeader {
  const segments = readHeaderSegments(source);
  const frame = segments.find(({ marker }) => marker <= 0xcf && !NON_FRAME_MARKERS.includes(marker));
  if (!frame) throw createCorruptImageError('JPEG has no frame header');
  const exif = segments.find(
    (segment) => segment.marker === JPEG_MARKERS.exif && hasPayloadPrefix(source, segment, EXIF_PREFIX),
  );
  const view = readView(sliceSource(source, getSegmentPayload(frame)), 0, 6);
  return {
    widthPx: view.getUint16(3),
    heightPx: view.getUint16(1),
    hasAlpha: false,
    orientation: exif
      ? readExifOrientation(sliceSource(source, getSegmentPayload(exif)))
      : UPRIGHT_ORIENTATION,
    componentCount: view.getUint8(5),
    hasCommonEncoding: HUFFMAN_FRAME_MARKERS.includes(frame.marker) && view.getUint8(0) === 8,
  };
}

/** False for CMYK, whose inversion differs between decoders, and for an encoding that some of them lack. */
export function isPortableJpeg({ hasCommonEncoding, componentCount }: JpegHeader): boolean {
  return hasCommonEncoding && GRAY_AND_RGB_COMPONENT_COUNTS.includes(componentCount);
}
