import type { CropBox, ImageSize } from '@/services/interfaces/ImageCodec';
import { JobError } from '@/services/jobs/JobError';
import type {
  ConvertImageOptions,
  CropImageOptions,
  FitImageOptions,
  ResizeImageOptions,
  RotationOptions,
} from '@/services/tools/optionSchemas';
import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import {
  applyEdit,
  encodeImage,
  getDefaultOutputFormat,
  openImageSource,
  type ImageEdit,
} from './encodeImage';
import { encodeWithinRange } from './encodeWithinRange';
import {
  clipCropBox,
  completeSize,
  getCenteredCropBox,
  getCropBoxSize,
  isWithinDimensionLimits,
} from './imageGeometry';
import type { ImageInfo } from './ImageInfo';
import { getToolOutput } from './ImageJob';
import { getSizeRange } from './sizeRange';

async function runEdit(
  context: ToolContext<unknown>,
  getEdit: (info: ImageInfo) => ImageEdit,
): Promise<ToolOutput[]> {
  const source = await openImageSource(context, context.inputs[0].path);
  const editedSource = { ...source, edit: getEdit(source.info) };
  return [getToolOutput(await encodeImage(context, editedSource, getDefaultOutputFormat(source.info)))];
}

/** The options schema checks the entered dimensions; this also checks one derived from the aspect ratio. */
function getOutputSize(imageSize: ImageSize, requestedSize: Partial<ImageSize>): ImageSize {
  const { widthPx, heightPx } = completeSize(imageSize, requestedSize);
  if (!isWithinDimensionLimits({ widthPx, heightPx })) {
    const message = `widthPx=${widthPx}, heightPx=${heightPx} is outside the dimension limits`;
    throw new JobError('invalidOptions', message, { reason: 'dimensionOutOfRange', widthPx, heightPx });
  }
  return { widthPx, heightPx };
}

function getClippedCropBox(cropBox: CropBox, imageSize: ImageSize): CropBox {
  const clippedBox = clipCropBox(cropBox, imageSize);
  if (!clippedBox)
    throw new JobError('invalidOptions', `cropBox=${JSON.stringify(cropBox)} is outside the image`);
  return clippedBox;
}

export function resizeImage(context: ToolContext<ResizeImageOptions>): Promise<ToolOutput[]> {
  return runEdit(context, (info) => ({ size: getOutputSize(info, context.options) }));
}

export function cropImage(context: ToolContext<CropImageOptions>): Promise<ToolOutput[]> {
  return runEdit(context, (info) => ({ cropBox: getClippedCropBox(context.options.cropBox, info) }));
}

export function rotateImage(context: ToolContext<RotationOptions>): Promise<ToolOutput[]> {
  return runEdit(context, () => ({ angleDegrees: context.options.angleDegrees }));
}

export async function convertImage(context: ToolContext<ConvertImageOptions>): Promise<ToolOutput[]> {
  const source = await openImageSource(context, context.inputs[0].path);
  return [getToolOutput(await encodeImage(context, source, context.options.outputFormat))];
}

function getFitEdit(info: ImageInfo, { widthPx, heightPx, cropBox }: FitImageOptions): ImageEdit {
  const region = getClippedCropBox(
    cropBox ?? { x: 0, y: 0, width: info.widthPx, height: info.heightPx },
    info,
  );
  if (!widthPx && !heightPx) return cropBox ? { cropBox: region } : {};
  const size = getOutputSize(getCropBoxSize(region), { widthPx, heightPx });
  if (!widthPx || !heightPx) return { cropBox: region, size };
  const box = getCenteredCropBox(getCropBoxSize(region), widthPx / heightPx);
  return { cropBox: { ...box, x: region.x + box.x, y: region.y + box.y }, size };
}

export async function fitImage(context: ToolContext<FitImageOptions>): Promise<ToolOutput[]> {
  const { options, reportProgress } = context;
  const inputSource = await openImageSource(context, context.inputs[0].path);
  const source = { ...inputSource, edit: getFitEdit(inputSource.info, options) };
  const hasExactSize = source.edit.size !== undefined;
  const image = await encodeWithinRange(context, hasExactSize ? await applyEdit(context, source) : source, {
    ...getSizeRange(options),
    format: options.outputFormat,
    canDownscale: !hasExactSize,
    reportProgress,
  });
  return [getToolOutput(image)];
}
