import { PDFName, type PDFContext, type PDFObject, type PDFRef } from 'pdf-lib/cjs';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { ImageSize } from '@/services/interfaces/ImageCodec';
import { LazyStream } from '@/services/pdf/streams/LazyStream';
import { createHexString } from '@/services/pdf/strings';
import { encodeImage, openImageSource } from './encodeImage';
import { createPartsBody } from './fileParts';
import { readLatin1, withFileSource, type ByteSource, type FileRange } from './formats/byteSource';
import {
  getSegmentPayload,
  ICC_PROFILE_PREFIX,
  isPortableJpeg,
  JPEG_MARKERS,
  readJpegHeader,
  readJpegSegments,
  type JpegSegment,
} from './formats/jpeg';
import { PNG_COLOR_TYPES, readPngChunks, readPngHeader } from './formats/png';
import { UPRIGHT_ORIENTATION } from './ImageInfo';
import type { ImageJob } from './ImageJob';
import { readImageInfo } from './inspectImage';
import { isImageSegment } from './removeMetadata';

/** The identifier is followed by the segment's sequence number and the segment count. */
const ICC_SEGMENT_HEADER_LENGTH = ICC_PROFILE_PREFIX.length + 2;
const ICC_COLOR_SPACE_OFFSET = 16;
const PALETTE_ENTRY_LENGTH = 3;

export interface EmbeddedImage {
  ref: PDFRef;
  /** As displayed. */
  imageSize: ImageSize;
  /** The page must apply it, because PDF readers ignore EXIF. */
  orientation: number;
}

interface EmbedRequest {
  job: ImageJob;
  context: PDFContext;
  path: FilePath;
}

type DictEntries = Record<string, string | number | PDFObject>;

/** The stream's bytes stay in the image file until the PDF is written. */
function registerStream(
  { job, context, path }: EmbedRequest,
  entries: DictEntries,
  ranges: FileRange[],
): PDFRef {
  return context.register(
    new LazyStream(context.obj(entries), createPartsBody(job.services.fileStore, path, ranges)),
  );
}

function getImageEntries({ widthPx, heightPx }: ImageSize): DictEntries {
  return { Type: 'XObject', Subtype: 'Image', Width: widthPx, Height: heightPx };
}

/** Phone photos are often Display P3, and look dull when their profile is dropped. */
function getJpegColorSpace(
  request: EmbedRequest,
  source: ByteSource,
  profileSegments: JpegSegment[],
  componentCount: number,
): PDFObject {
  const ranges = profileSegments.map(getSegmentPayload).map(({ offset, length }) => ({
    offset: offset + ICC_SEGMENT_HEADER_LENGTH,
    length: Math.max(0, length - ICC_SEGMENT_HEADER_LENGTH),
  }));
  const [deviceSpace, expectedProfileSpace] =
    componentCount === 1 ? ['DeviceGray', 'GRAY'] : ['DeviceRGB', 'RGB '];
  const profileSpace = ranges[0] && readLatin1(source, ranges[0].offset + ICC_COLOR_SPACE_OFFSET, 4);
  if (profileSpace !== expectedProfileSpace) return PDFName.of(deviceSpace);
  const profileRef = registerStream(request, { N: componentCount, Alternate: deviceSpace }, ranges);
  return request.context.obj(['ICCBased', profileRef]);
}

async function embedJpeg(request: EmbedRequest, source: ByteSource): Promise<PDFRef | null> {
  const header = readJpegHeader(source);
  if (!isPortableJpeg(header)) return null;
  const allSegments = await readJpegSegments(source, request.job.checkpoint);
  const segments = allSegments.filter((segment) => isImageSegment(source, segment));
  const isProfile = ({ marker }: JpegSegment): boolean => marker === JPEG_MARKERS.iccProfile;
  const entries = {
    ...getImageEntries(header),
    ColorSpace: getJpegColorSpace(request, source, segments.filter(isProfile), header.componentCount),
    BitsPerComponent: 8,
    Filter: 'DCTDecode',
  };
  return registerStream(
    request,
    entries,
    segments.filter((segment) => !isProfile(segment)),
  );
}

/** PDF's Flate filter reads PNG scanlines as they are. Returns null for transparency and interlacing. */
async function embedPng(request: EmbedRequest, source: ByteSource): Promise<PDFRef | null> {
  const { context, job } = request;
  const header = readPngHeader(source);
  if (header.hasAlpha || header.isInterlaced) return null;
  const chunks = await readPngChunks(source, job.checkpoint);
  let colorSpace: PDFObject = PDFName.of(
    header.colorType === PNG_COLOR_TYPES.gray ? 'DeviceGray' : 'DeviceRGB',
  );
  if (header.colorType === PNG_COLOR_TYPES.palette) {
    const palette = chunks.find(({ type }) => type === 'PLTE')?.data;
    if (!palette) return null;
    const maxIndex = Math.floor(palette.length / PALETTE_ENTRY_LENGTH) - 1;
    const colors = createHexString(source.readBytes(palette.offset, palette.length));
    colorSpace = context.obj(['Indexed', colorSpace, maxIndex, colors]);
  }
  const entries = {
    ...getImageEntries(header),
    ColorSpace: colorSpace,
    BitsPerComponent: header.bitDepth,
    Filter: 'FlateDecode',
    DecodeParms: context.obj({
      Predictor: 15,
      Colors: header.colorType === PNG_COLOR_TYPES.rgb ? 3 : 1,
      BitsPerComponent: header.bitDepth,
      Columns: header.widthPx,
    }),
  };
  return registerStream(
    request,
    entries,
    chunks.filter(({ type }) => type === 'IDAT').map(({ data }) => data),
  );
}

function embedFile(request: EmbedRequest, format: 'jpg' | 'png'): Promise<PDFRef | null> {
  return withFileSource(request.job.services.fileStore, request.path, (source) =>
    (format === 'jpg' ? embedJpeg : embedPng)(request, source),
  );
}

/** Adds an image XObject without metadata: the file's own data where PDF supports it, otherwise a new JPEG. */
export async function embedImage(job: ImageJob, context: PDFContext, path: FilePath): Promise<EmbeddedImage> {
  const info = await readImageInfo(job.services.fileStore, path);
  if (info.format === 'jpg' || info.format === 'png') {
    const ref = await embedFile({ job, context, path }, info.format);
    if (ref) return { ref, imageSize: info, orientation: info.orientation };
  }
  const image = await encodeImage(job, await openImageSource(job, path), 'jpg');
  const ref = await embedFile({ job, context, path: image.path }, 'jpg');
  if (!ref) throw new Error(`The codec's JPEG of format=${info.format} cannot be embedded`);
  return { ref, imageSize: image.imageSize, orientation: UPRIGHT_ORIENTATION };
}
