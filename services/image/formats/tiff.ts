import { JobError } from '@/services/jobs/JobError';
import { UPRIGHT_ORIENTATION, type ImageHeader } from '../ImageInfo';
import { readLatin1, readView, sliceSource, type ByteSource } from './byteSource';

export const EXIF_PREFIX = 'Exif\0\0';

const TAGS = { imageWidth: 256, imageLength: 257, orientation: 274, extraSamples: 338 };
const SHORT_TYPE = 3;
const ENTRY_LENGTH = 12;

/** Returns the value of each entry of the first image file directory, read as one SHORT or LONG. */
function readFirstDirectory(source: ByteSource): Map<number, number> {
  const isLittleEndian = readLatin1(source, 0, 2) === 'II';
  const directoryOffset = readView(source, 4, 4).getUint32(0, isLittleEndian);
  const entryCount = readView(source, directoryOffset, 2).getUint16(0, isLittleEndian);
  const entries = readView(source, directoryOffset + 2, entryCount * ENTRY_LENGTH);
  const valuesByTag = new Map<number, number>();
  for (let offset = 0; offset < entries.byteLength; offset += ENTRY_LENGTH) {
    const isShort = entries.getUint16(offset + 2, isLittleEndian) === SHORT_TYPE;
    valuesByTag.set(
      entries.getUint16(offset, isLittleEndian),
      isShort ? entries.getUint16(offset + 8, isLittleEndian) : entries.getUint32(offset + 8, isLittleEndian),
    );
  }
  return valuesByTag;
}

function getOrientation(valuesByTag: Map<number, number>): number {
  const orientation = valuesByTag.get(TAGS.orientation) ?? UPRIGHT_ORIENTATION;
  return orientation >= 1 && orientation <= 8 ? orientation : UPRIGHT_ORIENTATION;
}

export function readTiffHeader(source: ByteSource): ImageHeader {
  const valuesByTag = readFirstDirectory(source);
  return {
    widthPx: valuesByTag.get(TAGS.imageWidth) ?? 0,
    heightPx: valuesByTag.get(TAGS.imageLength) ?? 0,
    hasAlpha: valuesByTag.has(TAGS.extraSamples),
    orientation: getOrientation(valuesByTag),
  };
}

/** `exif` may start with `EXIF_PREFIX`. Decoders ignore damaged EXIF data, so it counts as upright. */
export function readExifOrientation(exif: ByteSource): number {
  const offset = readLatin1(exif, 0, EXIF_PREFIX.length) === EXIF_PREFIX ? EXIF_PREFIX.length : 0;
  try {
    return getOrientation(readFirstDirectory(sliceSource(exif, { offset, length: exif.sizeBytes - offset })));
  } catch (error) {
    if (error instanceof JobError) return UPRIGHT_ORIENTATION;
    throw error;
  }
}

/** Returns big-endian EXIF data whose only entry is `orientation`. */
export function createOrientationExif(orientation: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(26));
  view.setUint32(0, 0x4d4d002a); // Byte order and magic number.
  view.setUint32(4, 8); // Directory offset.
  view.setUint16(8, 1); // Entry count.
  view.setUint16(10, TAGS.orientation);
  view.setUint16(12, SHORT_TYPE);
  view.setUint32(14, 1); // Value count.
  view.setUint16(18, orientation);
  return new Uint8Array(view.buffer);
}
