import { array, boolean, number, object, string, type InferType } from 'yup';
import {
  MAX_IMAGE_DIMENSION_PX,
  MAX_PASSWORD_LENGTH,
  MIN_IMAGE_DIMENSION_PX,
  MIN_PASSWORD_LENGTH,
} from '@/constants/limits';
import type { Message } from '@/locales/translate';
import { parseNumber } from '@/utils/parseNumber';

export const ANGLES_DEGREES = [90, 180, 270] as const;
export const COMPRESSION_LEVELS = ['low', 'medium', 'high'] as const;
export const IMAGE_FORMATS = ['jpg', 'png', 'webp'] as const;
export const PAGE_SIZES = ['fitImage', 'a4', 'letter'] as const;
export const STAMP_POSITIONS = [
  'topLeft',
  'topCenter',
  'topRight',
  'centerLeft',
  'center',
  'centerRight',
  'bottomLeft',
  'bottomCenter',
  'bottomRight',
] as const;
export const MAX_WATERMARK_LENGTH = 100;
export const MAX_SIZE_LIMIT_KB = 200_000;
export const MIN_OPACITY_PERCENT = 10;
const MAX_START_NUMBER = 999_999;

export type CompressionLevel = (typeof COMPRESSION_LEVELS)[number];
export type StampPosition = (typeof STAMP_POSITIONS)[number];

// Literals instead of createMessage, so that the job runner does not load the translations.
export const SIZE_LIMIT_MESSAGE: Message = { key: 'tools.compress.invalidSize' };
const START_NUMBER_MESSAGE: Message = { key: 'tools.pageNumbers.invalidStart' };
const PASSWORD_LENGTH_MESSAGE: Message = {
  key: 'tools.protect.invalidLength',
  values: { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH },
};
const MISSING_TEXT_MESSAGE: Message = { key: 'tools.watermark.missingText' };
const LONG_TEXT_MESSAGE: Message = {
  key: 'tools.watermark.textTooLong',
  values: { maxLength: MAX_WATERMARK_LENGTH },
};

/** Also accepts the text of a form field. */
const typedNumber = number().transform((value, original) =>
  typeof original === 'string' ? parseNumber(original) : value,
);
export const dimensionPx = number().integer().min(MIN_IMAGE_DIMENSION_PX).max(MAX_IMAGE_DIMENSION_PX);
export const sizeKb = typedNumber
  .typeError(SIZE_LIMIT_MESSAGE)
  .positive(SIZE_LIMIT_MESSAGE)
  .max(MAX_SIZE_LIMIT_KB, SIZE_LIMIT_MESSAGE);
const compressionLevel = string().oneOf(COMPRESSION_LEVELS).default('medium');
const imageFormat = string().oneOf(IMAGE_FORMATS);

export const noOptionsSchema = object({});

export const pageRangesSchema = object({ pageRanges: string().trim().required() });

export const reorderPagesSchema = object({
  /** 1-based page numbers in output order. */
  pageOrder: array(number().integer().min(1).required()).min(1).required(),
  /** Without it, a `pageOrder` that leaves out a page is refused. */
  deletesOmittedPages: boolean(),
  /** Clockwise rotation to add to each entry of `pageOrder`. */
  rotationsDegrees: array(
    number()
      .oneOf([0, ...ANGLES_DEGREES])
      .required(),
  ),
});

export const rotationSchema = object({ angleDegrees: number().oneOf(ANGLES_DEGREES).default(90) });

/** `maxSizeKb` takes precedence over `compressionLevel`. */
export const compressPdfSchema = object({ compressionLevel, maxSizeKb: sizeKb });

export const watermarkSchema = object({
  text: string().trim().required(MISSING_TEXT_MESSAGE).max(MAX_WATERMARK_LENGTH, LONG_TEXT_MESSAGE),
  opacityPercent: number().min(MIN_OPACITY_PERCENT).max(100).default(40),
  position: string().oneOf(STAMP_POSITIONS).default('center'),
  isDiagonal: boolean().default(true),
});

export const pageNumbersSchema = object({
  position: string().oneOf(STAMP_POSITIONS).default('bottomCenter'),
  startNumber: typedNumber
    .typeError(START_NUMBER_MESSAGE)
    .integer(START_NUMBER_MESSAGE)
    .min(0, START_NUMBER_MESSAGE)
    .max(MAX_START_NUMBER, START_NUMBER_MESSAGE)
    .default(1),
});

/** An empty string removes the field; an omitted one keeps the file's value. */
export const metadataSchema = object({
  title: string(),
  author: string(),
  subject: string(),
  keywords: string(),
});

export const protectPdfSchema = object({
  newPassword: string()
    .required(PASSWORD_LENGTH_MESSAGE)
    .test('length', PASSWORD_LENGTH_MESSAGE, (password = '') => {
      // `min` and `max` would count an emoji as two characters.
      const characterCount = Array.from(password).length;
      return characterCount >= MIN_PASSWORD_LENGTH && characterCount <= MAX_PASSWORD_LENGTH;
    }),
});

export const pdfToImagesSchema = object({
  outputFormat: imageFormat.default('jpg'),
  dpi: number().integer().min(36).max(600).default(150),
});

export const imagesToPdfSchema = object({ pageSize: string().oneOf(PAGE_SIZES).default('a4') });

const sizeRangeFields = {
  maxSizeKb: sizeKb,
  minSizeKb: sizeKb.test(
    'belowMaximum',
    'minSizeKb must be less than maxSizeKb',
    (minSizeKb, { parent }) => !minSizeKb || !parent.maxSizeKb || minSizeKb < parent.maxSizeKb,
  ),
};

/** Without `outputFormat`, the input's format is kept where it can be written. */
export const compressImageSchema = object({
  compressionLevel,
  ...sizeRangeFields,
  outputFormat: imageFormat,
});

/** With one dimension omitted, each image keeps its own aspect ratio. */
export const resizeImageSchema = object({ widthPx: dimensionPx, heightPx: dimensionPx }).test(
  'hasDimension',
  'widthPx or heightPx is required',
  ({ widthPx, heightPx }) => widthPx !== undefined || heightPx !== undefined,
);

/** In pixels of the image as displayed, after its EXIF orientation. */
const cropBox = object({
  x: number().min(0).required(),
  y: number().min(0).required(),
  width: number().min(1).required(),
  height: number().min(1).required(),
});

export const cropImageSchema = object({ cropBox: cropBox.required() });

export const convertImageSchema = object({ outputFormat: imageFormat.default('jpg') });

/** With both dimensions, the image or its `cropBox` is cropped to their aspect ratio, never stretched. */
export const fitImageSchema = object({
  cropBox: cropBox.optional().default(undefined),
  widthPx: dimensionPx,
  heightPx: dimensionPx,
  ...sizeRangeFields,
  outputFormat: imageFormat.default('jpg'),
});

export type NoOptions = InferType<typeof noOptionsSchema>;
export type PageRangesOptions = InferType<typeof pageRangesSchema>;
export type ReorderPagesOptions = InferType<typeof reorderPagesSchema>;
export type RotationOptions = InferType<typeof rotationSchema>;
export type CompressPdfOptions = InferType<typeof compressPdfSchema>;
export type WatermarkOptions = InferType<typeof watermarkSchema>;
export type PageNumbersOptions = InferType<typeof pageNumbersSchema>;
export type MetadataOptions = InferType<typeof metadataSchema>;
export type ProtectPdfOptions = InferType<typeof protectPdfSchema>;
export type PdfToImagesOptions = InferType<typeof pdfToImagesSchema>;
export type ImagesToPdfOptions = InferType<typeof imagesToPdfSchema>;
export type CompressImageOptions = InferType<typeof compressImageSchema>;
export type ResizeImageOptions = InferType<typeof resizeImageSchema>;
export type CropImageOptions = InferType<typeof cropImageSchema>;
export type ConvertImageOptions = InferType<typeof convertImageSchema>;
export type FitImageOptions = InferType<typeof fitImageSchema>;
