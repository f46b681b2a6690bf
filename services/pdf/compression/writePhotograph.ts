import { PDFName, type PDFStream } from 'pdf-lib/cjs';
import type { ByteSource } from '@/services/image/formats/byteSource';
import { JPEG_MARKERS, readJpegHeader, readHeaderSegments } from '@/services/image/formats/jpeg';
import { getLongEdgePx } from '@/services/image/imageGeometry';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { ImageSize } from '@/services/interfaces/ImageCodec';
import { POINTS_PER_INCH } from '@/services/interfaces/PageRasterizer';
import type { ToolContext } from '@/services/tools/ToolDefinition';
import { getNumber, getOneOrMany, getItems, resolveDict, setEntry } from '../objects';
import { setPages } from '../pageTree';
import { createPdfDocument, type PdfDocument } from '../PdfDocument';
import type { Photograph } from './findPhotographs';
import { getFilterNames } from '../streams/decodeStream';
import { getStreamBody, LazyStream } from '../streams/LazyStream';
import { concatenateChunks } from '../streams/StreamBody';
import { writeOutputFile } from '../writer/OutputFile';
import { writePdf } from '../writer/writePdf';

const MAX_JPEG_HEADER_LENGTH = 512 * 1024;
// An image codec applies the orientation and colour profile in these segments. A PDF reader ignores them.
const IGNORED_MARKERS = [JPEG_MARKERS.exif, JPEG_MARKERS.iccProfile];
const END_OF_IMAGE = Uint8Array.of(0xff, JPEG_MARKERS.endOfImage);
const MAX_RENDERED_EDGE_PX = 8192;
// A renderer draws nothing, without an error, for an image that it cannot decode. A blank PNG is below this.
const MIN_RENDERED_BYTES_PER_PIXEL = 0.03;

/** True when the stream is a JPEG whose samples mean the same to an image codec as to a PDF reader. */
export function isPlainJpeg({ stream: { dict }, colorFamily }: Photograph): boolean {
  const parameters = resolveDict(dict.context, getOneOrMany(dict, 'DecodeParms')[0]);
  return (
    getFilterNames(dict).join() === 'DCTDecode' &&
    (colorFamily === 'rgb' || colorFamily === 'deviceGray') &&
    getItems(dict, 'Decode').every((item, index) => Number(item.toString()) === index % 2) &&
    getNumber(parameters, 'ColorTransform') !== 0
  );
}

function readStart(stream: PDFStream): ByteSource {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for (const chunk of getStreamBody(stream).readChunks()) {
    chunks.push(chunk);
    sizeBytes += chunk.length;
    if (sizeBytes >= MAX_JPEG_HEADER_LENGTH) break;
  }
  const bytes = concatenateChunks(chunks);
  return { sizeBytes, readBytes: (offset, length) => bytes.subarray(offset, offset + length) };
}

/** Copies a plain JPEG to `outputPath`. Returns false when its header contradicts the image dictionary. */
export async function extractJpeg(
  { services, checkpoint }: ToolContext<unknown>,
  { stream, size, colorFamily }: Photograph,
  outputPath: FilePath,
): Promise<boolean> {
  const source = readStart(stream);
  const { widthPx, heightPx, componentCount, hasCommonEncoding } = readJpegHeader(source);
  const hasDeclaredSize = widthPx === size.widthPx && heightPx === size.heightPx;
  if (!hasCommonEncoding || !hasDeclaredSize || componentCount !== (colorFamily === 'rgb' ? 3 : 1))
    return false;

  await writeOutputFile(services.fileStore.openWriter(outputPath), async (output) => {
    let headerLength = 0;
    for (const { marker, offset, length } of readHeaderSegments(source)) {
      if (!IGNORED_MARKERS.includes(marker)) output.writeBytes(source.readBytes(offset, length));
      headerLength = offset + length;
    }
    let chunkOffset = 0;
    for (const chunk of getStreamBody(stream).readChunks()) {
      output.writeBytes(chunk.subarray(Math.max(0, headerLength - chunkOffset)));
      chunkOffset += chunk.length;
      await checkpoint.yieldIfDue();
    }
    // Some producers omit the marker, and decoders ignore a second one.
    output.writeBytes(END_OF_IMAGE);
  });
  return true;
}

function createImageDocument(
  { store, context }: PdfDocument,
  { stream, colorFamily }: Photograph,
  size: ImageSize,
): PdfDocument {
  const dict = stream.dict.clone();
  for (const key of ['SMask', 'Mask', 'OC']) setEntry(dict, key, undefined);
  // Renderers disagree about colour profiles, so RGB samples pass through unconverted.
  if (colorFamily === 'rgb') setEntry(dict, 'ColorSpace', PDFName.of('DeviceRGB'));
  const page = context.obj({
    Type: 'Page',
    MediaBox: [0, 0, size.widthPx, size.heightPx],
    Resources: { XObject: { Image: context.register(new LazyStream(dict, getStreamBody(stream))) } },
    Contents: context.register(context.stream(`${size.widthPx} 0 0 ${size.heightPx} 0 0 cm /Image Do`)),
  });
  const imageDocument = createPdfDocument(store);
  setPages(imageDocument, [context.register(page)]);
  return imageDocument;
}

/**
 * Writes the photograph, without its mask, as a PNG of `size`. The system's PDF renderer decodes any filter and
 * colour space natively, which would take seconds per page in JavaScript. Returns false when it draws nothing.
 */
export async function renderPhotograph(
  tool: ToolContext<unknown>,
  pdf: PdfDocument,
  photograph: Photograph,
  { size, outputPath }: { size: ImageSize; outputPath: FilePath },
): Promise<boolean> {
  const { fileStore, pageRasterizer } = tool.services;
  if (getLongEdgePx(size) > MAX_RENDERED_EDGE_PX) return false;
  const documentPath = tool.createTemporaryPath('pdf');
  try {
    await writePdf(tool, createImageDocument(pdf, photograph, size), documentPath);
    const rasterizedDocument = await pageRasterizer.openDocument(documentPath);
    await rasterizedDocument
      .rasterizePage({
        pageIndex: 0,
        dpi: POINTS_PER_INCH,
        maxDimensionPx: MAX_RENDERED_EDGE_PX,
        outputFormat: 'png',
        outputPath,
      })
      .finally(() => rasterizedDocument.close());
  } finally {
    fileStore.deletePath(documentPath);
  }
  return (
    (fileStore.getFileSize(outputPath) ?? 0) >= MIN_RENDERED_BYTES_PER_PIXEL * size.widthPx * size.heightPx
  );
}
