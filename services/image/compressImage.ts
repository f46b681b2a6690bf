import type { ImageFormat } from '@/services/interfaces/ImageCodec';
import { JobError } from '@/services/jobs/JobError';
import type { CompressImageOptions, CompressionLevel } from '@/services/tools/optionSchemas';
import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import { encodeImage, hasTransparentPixels, openImageSource, type ImageSource } from './encodeImage';
import { encodeWithinRange } from './encodeWithinRange';
import { isOutputFormat } from './ImageInfo';
import { getToolOutput } from './ImageJob';
import { MAX_PADDING_EXCESS_BYTES, padImage } from './padImage';
import { prepareCopyWithoutMetadata, type ImageCopy } from './removeMetadata';
import { getSizeRange } from './sizeRange';

const QUALITIES: Record<CompressionLevel, number> = { low: 0.75, medium: 0.55, high: 0.35 };
/** A smaller saving is not worth a second generation of loss, or hiding that JPG would suit a PNG better. */
const MIN_SAVING_RATIO = 0.05;

type CompressContext = ToolContext<CompressImageOptions>;

interface Compression {
  source: ImageSource;
  format: ImageFormat;
  /** The input without its metadata. Null when the input's format cannot be written. */
  copy: ImageCopy | null;
}

async function getOutputFormat(context: CompressContext, source: ImageSource): Promise<ImageFormat> {
  if (context.options.outputFormat) return context.options.outputFormat;
  if (isOutputFormat(source.info.format)) return source.info.format;
  return (await hasTransparentPixels(context, source)) ? 'webp' : 'jpg';
}

async function compressByLevel(
  context: CompressContext,
  { source, format, copy }: Compression,
): Promise<ToolOutput> {
  const image = await encodeImage(context, source, format, QUALITIES[context.options.compressionLevel]);
  if (copy && image.sizeBytes > (1 - MIN_SAVING_RATIO) * copy.sizeBytes) {
    const isPngToPng = copy.format === 'png' && format === 'png';
    return {
      ...getToolOutput(await copy.writeFile()),
      notice: isPngToPng ? 'pngNotSmaller' : 'alreadySmall',
    };
  }
  if (image.sizeBytes <= source.info.sizeBytes) return getToolOutput(image);
  // A HEIC or AVIF is often smaller than its JPG, and a copy cannot replace the JPG.
  const range = { minSizeBytes: 0, maxSizeBytes: source.info.sizeBytes };
  const { reportProgress } = context;
  return getToolOutput(
    await encodeWithinRange(context, source, { ...range, format, canDownscale: true, reportProgress }),
  );
}

async function compressToRange(
  context: CompressContext,
  { source, format, copy }: Compression,
): Promise<ToolOutput> {
  const { minSizeBytes, maxSizeBytes } = getSizeRange(context.options);
  const fittingCopy = copy && copy.sizeBytes <= maxSizeBytes ? copy : null;

  async function getCopyOutput({ writeFile }: ImageCopy): Promise<ToolOutput> {
    const image = await writeFile();
    if (image.sizeBytes < minSizeBytes) return getToolOutput(await padImage(context, image, minSizeBytes));
    return { ...getToolOutput(image), notice: 'alreadySmall' };
  }

  if (fittingCopy?.format === format) return getCopyOutput(fittingCopy);
  // Only a minimum may make the file larger.
  const growthLimitBytes = Math.max(source.info.sizeBytes, minSizeBytes + MAX_PADDING_EXCESS_BYTES);
  try {
    const image = await encodeWithinRange(context, source, {
      minSizeBytes,
      maxSizeBytes: Math.min(maxSizeBytes, growthLimitBytes),
      format,
      canDownscale: true,
      reportProgress: context.reportProgress,
    });
    return getToolOutput(image);
  } catch (error) {
    const isUnreachable = error instanceof JobError && error.code === 'targetSizeUnreachable';
    if (isUnreachable && fittingCopy) return getCopyOutput(fittingCopy);
    throw error;
  }
}

export async function compressImage(context: CompressContext): Promise<ToolOutput[]> {
  const source = await openImageSource(context, context.inputs[0].path);
  const { path, info } = source;
  const copy = isOutputFormat(info.format)
    ? await prepareCopyWithoutMetadata(context, path, { ...info, format: info.format })
    : null;
  const compression = { source, copy, format: await getOutputFormat(context, source) };
  const { minSizeKb, maxSizeKb } = context.options;
  return [await (minSizeKb || maxSizeKb ? compressToRange : compressByLevel)(context, compression)];
}
