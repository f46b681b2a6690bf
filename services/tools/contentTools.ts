import { MAX_BATCH_FILE_COUNT } from '@/constants/limits';
import {
  compressPdfSchema,
  metadataSchema,
  noOptionsSchema,
  pageNumbersSchema,
  protectPdfSchema,
  watermarkSchema,
  type CompressPdfOptions,
  type MetadataOptions,
  type NoOptions,
  type PageNumbersOptions,
  type ProtectPdfOptions,
  type WatermarkOptions,
} from './optionSchemas';
import type { ToolDefinition } from './ToolDefinition';

const PDF_BATCH_TOOL = {
  category: 'edit',
  inputKind: 'pdf',
  inputMode: 'separate',
  minInputCount: 1,
  maxInputCount: MAX_BATCH_FILE_COUNT,
} as const;

const compressPdf: ToolDefinition<CompressPdfOptions> = {
  ...PDF_BATCH_TOOL,
  id: 'compressPdf',
  category: 'optimize',
  icon: 'arrow-collapse-vertical',
  optionsSchema: compressPdfSchema,
  runTool: async (context) => (await import('@/services/pdf/compression/compressPdf')).compressPdf(context),
};

const addWatermark: ToolDefinition<WatermarkOptions> = {
  ...PDF_BATCH_TOOL,
  id: 'addWatermark',
  icon: 'watermark',
  optionsSchema: watermarkSchema,
  runTool: async (context) => (await import('@/services/pdf/stamps/addWatermark')).addWatermark(context),
};

const addPageNumbers: ToolDefinition<PageNumbersOptions> = {
  ...PDF_BATCH_TOOL,
  id: 'addPageNumbers',
  icon: 'format-list-numbered',
  optionsSchema: pageNumbersSchema,
  runTool: async (context) => (await import('@/services/pdf/stamps/addPageNumbers')).addPageNumbers(context),
};

const editMetadata: ToolDefinition<MetadataOptions> = {
  ...PDF_BATCH_TOOL,
  id: 'editMetadata',
  icon: 'tag-text-outline',
  maxInputCount: 1,
  optionsSchema: metadataSchema,
  runTool: async (context) => (await import('@/services/pdf/metadata/editMetadata')).editMetadata(context),
};

const protectPdf: ToolDefinition<ProtectPdfOptions> = {
  ...PDF_BATCH_TOOL,
  id: 'protectPdf',
  icon: 'lock-outline',
  optionsSchema: protectPdfSchema,
  runTool: async (context) => (await import('@/services/pdf/security/changeProtection')).protectPdf(context),
};

const unlockPdf: ToolDefinition<NoOptions> = {
  ...PDF_BATCH_TOOL,
  id: 'unlockPdf',
  icon: 'lock-open-variant-outline',
  optionsSchema: noOptionsSchema,
  runTool: async (context) => (await import('@/services/pdf/security/changeProtection')).unlockPdf(context),
};

export const contentTools: ToolDefinition[] = [
  compressPdf,
  addWatermark,
  addPageNumbers,
  editMetadata,
  protectPdf,
  unlockPdf,
];
