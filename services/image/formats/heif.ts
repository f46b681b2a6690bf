import { UPRIGHT_ORIENTATION, type ImageHeader } from '../ImageInfo';
import { createCorruptImageError, readLatin1, readView, sliceSource, type ByteSource } from './byteSource';

const BOX_HEADER_LENGTH = 8;
/** The version and flags that start the content of a full box. */
const FULL_BOX_PREFIX_LENGTH = 4;
const MAX_BOX_COUNT = 1000;
/** Indexed by the counterclockwise quarter turns of the `irot` property. */
const ROTATION_ORIENTATIONS = [1, 8, 3, 6];
const ALPHA_URN_PATTERN = /auxiliary:alpha|auxid:1/;

interface Box {
  type: string;
  content: ByteSource;
}

function readBoxes(source: ByteSource, startOffset = 0): Box[] {
  const boxes: Box[] = [];
  let offset = startOffset;
  while (offset + BOX_HEADER_LENGTH <= source.sizeBytes && boxes.length < MAX_BOX_COUNT) {
    // Length 0 extends to the end and length 1 announces a 64-bit length; only media data uses either.
    const declaredLength = readView(source, offset, 4).getUint32(0);
    const length = declaredLength === 1 ? readView(source, offset + 12, 4).getUint32(0) : declaredLength;
    if (length < BOX_HEADER_LENGTH || offset + length > source.sizeBytes) break;
    const range = { offset: offset + BOX_HEADER_LENGTH, length: length - BOX_HEADER_LENGTH };
    boxes.push({ type: readLatin1(source, offset + 4, 4), content: sliceSource(source, range) });
    offset += length;
  }
  return boxes;
}

function getBoxContent(boxes: Box[], type: string): ByteSource {
  const box = boxes.find((candidate) => candidate.type === type);
  if (!box) throw createCorruptImageError(`HEIF has no box of type=${type}`);
  return box.content;
}

function readInteger(source: ByteSource, offset: number, length: 1 | 2 | 4): number {
  const view = readView(source, offset, length);
  if (length === 1) return view.getUint8(0);
  return length === 2 ? view.getUint16(0) : view.getUint32(0);
}

/** Returns the 1-based indexes that the `ipma` box associates with the item. */
function readPropertyIndexes(associations: ByteSource, itemId: number): number[] {
  const idLength = readInteger(associations, 0, 1) === 0 ? 2 : 4;
  const indexLength = readInteger(associations, 3, 1) & 1 ? 2 : 1;
  const indexMask = indexLength === 2 ? 0x7fff : 0x7f;
  const entryCount = Math.min(readInteger(associations, FULL_BOX_PREFIX_LENGTH, 4), MAX_BOX_COUNT);
  for (let entryIndex = 0, offset = FULL_BOX_PREFIX_LENGTH + 4; entryIndex < entryCount; entryIndex += 1) {
    const indexCount = readInteger(associations, offset + idLength, 1);
    const firstIndexOffset = offset + idLength + 1;
    if (readInteger(associations, offset, idLength) === itemId) {
      return Array.from(
        { length: indexCount },
        (_, index) =>
          readInteger(associations, firstIndexOffset + index * indexLength, indexLength) & indexMask,
      );
    }
    offset = firstIndexOffset + indexCount * indexLength;
  }
  return [];
}

/** Reads HEIC and AVIF. A mirror property is left to the decoder, because it does not change the size. */
export function readHeifHeader(source: ByteSource): ImageHeader {
  const metaBoxes = readBoxes(getBoxContent(readBoxes(source), 'meta'), FULL_BOX_PREFIX_LENGTH);
  const primaryItem = getBoxContent(metaBoxes, 'pitm');
  const itemId = readInteger(
    primaryItem,
    FULL_BOX_PREFIX_LENGTH,
    readInteger(primaryItem, 0, 1) === 0 ? 2 : 4,
  );
  const propertyBoxes = readBoxes(getBoxContent(metaBoxes, 'iprp'));
  const allProperties = readBoxes(getBoxContent(propertyBoxes, 'ipco'));
  const propertyIndexes = readPropertyIndexes(getBoxContent(propertyBoxes, 'ipma'), itemId);
  const properties = allProperties.filter((_, index) => propertyIndexes.includes(index + 1));

  const extent = getBoxContent(properties, 'ispe');
  const aperture = properties.find(({ type }) => type === 'clap')?.content;
  // A clean aperture, stored as fractions, crops the coded image to the displayed one.
  const readDimension = (dimensionIndex: number): number =>
    aperture
      ? Math.round(
          readInteger(aperture, dimensionIndex * 8, 4) / readInteger(aperture, dimensionIndex * 8 + 4, 4),
        )
      : readInteger(extent, FULL_BOX_PREFIX_LENGTH + dimensionIndex * 4, 4);
  const rotation = properties.find(({ type }) => type === 'irot')?.content;
  return {
    widthPx: readDimension(0),
    heightPx: readDimension(1),
    hasAlpha: allProperties.some(
      ({ type, content }) => type === 'auxC' && ALPHA_URN_PATTERN.test(readLatin1(content, 0, 64)),
    ),
    orientation: ROTATION_ORIENTATIONS[rotation ? readInteger(rotation, 0, 1) & 3 : 0] ?? UPRIGHT_ORIENTATION,
  };
}
