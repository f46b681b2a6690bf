import { MAX_BATCH_FILE_COUNT, MAX_IMAGES_PER_PDF } from '@/constants/limits';
import {
  compressImageSchema,
  convertImageSchema,
  cropImageSchema,
  fitImageSchema,
  imagesToPdfSchema,
  pdfToImagesSchema,
  resizeImageSchema,
  rotationSchema,
  type CompressImageOptions,
  type ConvertImageOptions,
  type CropImageOptions,
  type FitImageOptions,
  type ImagesToPdfOptions,
  type PdfToImagesOptions,
  type ResizeImageOptions,
  type RotationOptions,
} from './optionSchemas';
import type { ToolDefinition } from './ToolDefinition';

const IMAGE_BATCH_TOOL = {
  category: 'image',
  inputKind: 'image',
  inputMode: 'separate',
  minInputCount: 1,
  maxInputCount: MAX_BATCH_FILE_COUNT,
} as const;

const compressImage: ToolDefinition<CompressImageOptions> = {
  ...IMAGE_BATCH_TOOL,
  id: 'compressImage',
  icon: 'arrow-collapse',
  optionsSchema: compressImageSchema,
  runTool: async (context) => (await import('@/services/image/compressImage')).compressImage(context),
};

const resizeImage: ToolDefinition<ResizeImageOptions> = {
  ...IMAGE_BATCH_TOOL,
  id: 'resizeImage',
  icon: 'resize',
  optionsSchema: resizeImageSchema,
  runTool: async (context) => (await import('@/services/image/editImage')).resizeImage(context),
};

const cropImage: ToolDefinition<CropImageOptions> = {
  ...IMAGE_BATCH_TOOL,
  id: 'cropImage',
  icon: 'crop',
  maxInputCount: 1,
  optionsSchema: cropImageSchema,
  runTool: async (context) => (await import('@/services/image/editImage')).cropImage(context),
};

const rotateImage: ToolDefinition<RotationOptions> = {
  ...IMAGE_BATCH_TOOL,
  id: 'rotateImage',
  icon: 'rotate-right',
  optionsSchema: rotationSchema,
  runTool: async (context) => (await import('@/services/image/editImage')).rotateImage(context),
};

const convertImage: ToolDefinition<ConvertImageOptions> = {
  ...IMAGE_BATCH_TOOL,
  id: 'convertImage',
  icon: 'image-sync-outline',
  optionsSchema: convertImageSchema,
  runTool: async (context) => (await import('@/services/image/editImage')).convertImage(context),
};

const fitImage: ToolDefinition<FitImageOptions> = {
  ...IMAGE_BATCH_TOOL,
  id: 'fitImage',
  icon: 'card-account-details-outline',
  optionsSchema: fitImageSchema,
  runTool: async (context) => (await import('@/services/image/editImage')).fitImage(context),
};

const convertPdfToImages: ToolDefinition<PdfToImagesOptions> = {
  id: 'convertPdfToImages',
  category: 'optimize',
  icon: 'file-image-outline',
  inputKind: 'pdf',
  inputMode: 'separate',
  minInputCount: 1,
  maxInputCount: MAX_BATCH_FILE_COUNT,
  optionsSchema: pdfToImagesSchema,
  runTool: async (context) =>
    (await import('@/services/image/convertPdfToImages')).convertPdfToImages(context),
};

const convertImagesToPdf: ToolDefinition<ImagesToPdfOptions> = {
  id: 'convertImagesToPdf',
  category: 'optimize',
  icon: 'image-multiple-outline',
  inputKind: 'image',
  inputMode: 'combined',
  minInputCount: 1,
  maxInputCount: MAX_IMAGES_PER_PDF,
  optionsSchema: imagesToPdfSchema,
  runTool: async (context) =>
    (await import('@/services/image/convertImagesToPdf')).convertImagesToPdf(context),
};

export const imageTools: ToolDefinition[] = [
  convertPdfToImages,
  convertImagesToPdf,
  compressImage,
  resizeImage,
  cropImage,
  rotateImage,
  convertImage,
  fitImage,
];
