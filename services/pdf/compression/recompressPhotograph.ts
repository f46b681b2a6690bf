import { PDFName, PDFNumber, type PDFDict } from 'pdf-lib/cjs';
import { inspectImage } from '@/services/image/inspectImage';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { ImageSize } from '@/services/interfaces/ImageCodec';
import { classifyError } from '@/services/jobs/classifyError';
import type { ToolContext } from '@/services/tools/ToolDefinition';
import { setEntry } from '../objects';
import type { PdfDocument } from '../PdfDocument';
import type { Photograph } from './findPhotographs';
import { extractJpeg, isPlainJpeg, renderPhotograph } from './writePhotograph';
import { getFilterNames } from '../streams/decodeStream';
import { getStreamBody, LazyStream } from '../streams/LazyStream';
import { createFileBody } from '../streams/StreamBody';

export interface JpegTarget {
  size: ImageSize;
  quality: number;
  /** Holds the bytes of the returned stream until the document is written. */
  outputPath: FilePath;
}

// A lossless image must shrink more to justify JPEG artifacts. Diagrams and screenshots do not.
const MAX_LENGTH_RATIOS = { lossy: 0.9, lossless: 0.6 };
const LOSSY_FILTERS = ['DCTDecode', 'JPXDecode'];
// Even a blank JPEG needs about this much.
const MIN_JPEG_BYTES_PER_PIXEL = 0.015;

function getMaxLength({ stream }: Photograph): number {
  const isLossy = getFilterNames(stream.dict).some((filter) => LOSSY_FILTERS.includes(filter));
  return getStreamBody(stream).length * MAX_LENGTH_RATIOS[isLossy ? 'lossy' : 'lossless'];
}

function createJpegDict(photograph: Photograph, { widthPx, heightPx }: ImageSize): PDFDict {
  const dict = photograph.stream.dict.clone();
  for (const key of ['Decode', 'DecodeParms', 'DL']) setEntry(dict, key, undefined);
  setEntry(dict, 'Filter', PDFName.of('DCTDecode'));
  setEntry(dict, 'Width', PDFNumber.of(widthPx));
  setEntry(dict, 'Height', PDFNumber.of(heightPx));
  setEntry(dict, 'BitsPerComponent', PDFNumber.of(8));
  // RGB samples are never converted, so their colour profile still describes them.
  if (photograph.colorFamily !== 'rgb') setEntry(dict, 'ColorSpace', PDFName.of('DeviceRGB'));
  return dict;
}

/** Returns null when the device cannot decode the photograph. */
async function writeJpeg(
  tool: ToolContext<unknown>,
  pdf: PdfDocument,
  photograph: Photograph,
  target: JpegTarget,
): Promise<(ImageSize & { sizeBytes: number }) | null> {
  const { services, checkpoint } = tool;
  const isJpeg = isPlainJpeg(photograph);
  const inputPath = tool.createTemporaryPath(isJpeg ? 'jpg' : 'png');
  try {
    const isWritten = isJpeg
      ? await extractJpeg(tool, photograph, inputPath)
      : await renderPhotograph(tool, pdf, photograph, { size: target.size, outputPath: inputPath });
    if (!isWritten) return null;
    await services.imageCodec.transformImage({ ...target, inputPath, outputFormat: 'jpg' });
    // Android leaves a truncated file, without an error, when its encoder fails.
    return await inspectImage(services, target.outputPath, checkpoint);
  } catch (error) {
    const jobError = classifyError(error, services.fileStore);
    if (jobError.code === 'interrupted' || jobError.code === 'notEnoughSpace') throw jobError;
    return null;
  } finally {
    services.fileStore.deletePath(inputPath);
  }
}

/** Returns a smaller JPEG version of the photograph, or null when the original is to be kept. */
export async function recompressPhotograph(
  tool: ToolContext<unknown>,
  pdf: PdfDocument,
  photograph: Photograph,
  target: JpegTarget,
): Promise<LazyStream | null> {
  const maxLength = getMaxLength(photograph);
  if (maxLength < MIN_JPEG_BYTES_PER_PIXEL * target.size.widthPx * target.size.heightPx) return null;
  const jpeg = await writeJpeg(tool, pdf, photograph, target);
  if (!jpeg || jpeg.sizeBytes > maxLength) return null;
  return new LazyStream(
    createJpegDict(photograph, jpeg),
    createFileBody(tool.services.fileStore, target.outputPath),
  );
}
