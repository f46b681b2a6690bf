import { PDFArray, PDFStream, type PDFContext, type PDFDict, type PDFObject } from 'pdf-lib/cjs';
import { MAX_IMAGE_PIXEL_COUNT } from '@/constants/limits';
import type { ImageSize } from '@/services/interfaces/ImageCodec';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { getArray, getName, getNumber, getStream, getValue, resolveObject } from '../objects';
import type { IndirectStream } from './collectStreams';
import { getFilterNames } from '../streams/decodeStream';
import { getStreamBody } from '../streams/LazyStream';

type ColorFamily = 'deviceGray' | 'calibratedGray' | 'rgb' | 'indexed' | 'embedded';

/** An image that an RGB JPEG could replace. */
export interface Photograph extends IndirectStream {
  size: ImageSize;
  colorFamily: ColorFamily;
}

const MIN_STORED_LENGTH = 8 * 1024;
const MIN_EDGE_PX = 32;
const MIN_BITS_PER_COMPONENT = 8;
// CMYK, Lab and spot colours are absent, because they have no faithful RGB equivalent.
const COLOR_FAMILIES = new Map<string, ColorFamily>([
  ['/DeviceGray', 'deviceGray'],
  ['/CalGray', 'calibratedGray'],
  ['/ICCBased1', 'calibratedGray'],
  ['/DeviceRGB', 'rgb'],
  ['/CalRGB', 'rgb'],
  ['/ICCBased3', 'rgb'],
]);

/** Returns the family name, with the component count for a profile, and the first parameter. */
function parseColorSpace(
  context: PDFContext,
  colorSpace?: PDFObject,
): { name: string; parameter?: PDFObject } {
  const items = colorSpace instanceof PDFArray ? colorSpace.asArray() : [colorSpace];
  const [family, parameter] = items.map((item) => resolveObject(context, item));
  const componentCount = parameter instanceof PDFStream ? getNumber(parameter.dict, 'N') : '';
  return { name: `${family}${componentCount}`, parameter };
}

/** Such an image may leave its colour space and bit depth to its own header. */
function isJpeg2000(dict: PDFDict): boolean {
  return getFilterNames(dict).includes('JPXDecode');
}

function getColorFamily(dict: PDFDict): ColorFamily | undefined {
  const colorSpace = getValue(dict, 'ColorSpace');
  if (!colorSpace && isJpeg2000(dict)) return 'embedded';
  const { name, parameter } = parseColorSpace(dict.context, colorSpace);
  if (name !== '/Indexed') return COLOR_FAMILIES.get(name);
  return COLOR_FAMILIES.has(parseColorSpace(dict.context, parameter).name) ? 'indexed' : undefined;
}

/** A colour key needs exact samples, /Matte needs the mask's size, and a JPEG has no alpha channel. */
function hasDependentMask(dict: PDFDict): boolean {
  return Boolean(
    getArray(dict, 'Mask') ??
    getArray(getStream(dict, 'SMask')?.dict, 'Matte') ??
    getNumber(dict, 'SMaskInData'),
  );
}

function toPhotograph({ ref, stream }: IndirectStream): Photograph | undefined {
  const { dict } = stream;
  const size = { widthPx: getNumber(dict, 'Width') ?? 0, heightPx: getNumber(dict, 'Height') ?? 0 };
  const colorFamily = getColorFamily(dict);
  const defaultBitCount = isJpeg2000(dict) ? MIN_BITS_PER_COMPONENT : 1;
  const isEligible =
    (getNumber(dict, 'BitsPerComponent') ?? defaultBitCount) >= MIN_BITS_PER_COMPONENT &&
    Math.min(size.widthPx, size.heightPx) >= MIN_EDGE_PX &&
    size.widthPx * size.heightPx <= MAX_IMAGE_PIXEL_COUNT &&
    !hasDependentMask(dict) &&
    getStreamBody(stream).length >= MIN_STORED_LENGTH;
  return colorFamily && isEligible ? { ref, stream, size, colorFamily } : undefined;
}

/** A mask is left out, because it must stay gray. It covers its image at any resolution, so they stay aligned. */
export async function findPhotographs(
  streams: IndirectStream[],
  checkpoint: Checkpoint,
): Promise<Photograph[]> {
  const photographs: Photograph[] = [];
  const masks = new Set<PDFStream | undefined>();
  for (const indirectStream of streams) {
    if (checkpoint.isDue()) await checkpoint.yieldIfDue();
    const { dict } = indirectStream.stream;
    if (getName(dict, 'Subtype') !== 'Image') continue;
    masks.add(getStream(dict, 'SMask')).add(getStream(dict, 'Mask'));
    const photograph = toPhotograph(indirectStream);
    if (photograph) photographs.push(photograph);
  }
  return photographs.filter(({ stream }) => !masks.has(stream));
}
