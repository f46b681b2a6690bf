import { MAX_BATCH_FILE_COUNT } from '@/constants/limits';
import {
  noOptionsSchema,
  pageRangesSchema,
  reorderPagesSchema,
  rotationSchema,
  type NoOptions,
  type PageRangesOptions,
  type ReorderPagesOptions,
  type RotationOptions,
} from './optionSchemas';
import type { ToolDefinition } from './ToolDefinition';

const PAGE_TOOL = {
  category: 'organize',
  inputKind: 'pdf',
  inputMode: 'separate',
  minInputCount: 1,
  maxInputCount: 1,
} as const;

const mergePdf: ToolDefinition<NoOptions> = {
  ...PAGE_TOOL,
  id: 'mergePdf',
  icon: 'call-merge',
  inputMode: 'combined',
  minInputCount: 2,
  maxInputCount: MAX_BATCH_FILE_COUNT,
  optionsSchema: noOptionsSchema,
  runTool: async (context) => (await import('@/services/pdf/pages/mergePdf')).mergePdf(context),
};

const splitPdf: ToolDefinition<PageRangesOptions> = {
  ...PAGE_TOOL,
  id: 'splitPdf',
  icon: 'call-split',
  optionsSchema: pageRangesSchema,
  runTool: async (context) => (await import('@/services/pdf/pages/selectPages')).splitPdf(context),
};

const reorderPages: ToolDefinition<ReorderPagesOptions> = {
  ...PAGE_TOOL,
  id: 'reorderPages',
  icon: 'view-grid-outline',
  optionsSchema: reorderPagesSchema,
  runTool: async (context) => (await import('@/services/pdf/pages/selectPages')).reorderPages(context),
};

const extractPages: ToolDefinition<PageRangesOptions> = {
  ...PAGE_TOOL,
  id: 'extractPages',
  icon: 'file-export-outline',
  optionsSchema: pageRangesSchema,
  runTool: async (context) => (await import('@/services/pdf/pages/selectPages')).extractPages(context),
};

const deletePages: ToolDefinition<PageRangesOptions> = {
  ...PAGE_TOOL,
  id: 'deletePages',
  icon: 'file-remove-outline',
  optionsSchema: pageRangesSchema,
  runTool: async (context) => (await import('@/services/pdf/pages/selectPages')).deletePages(context),
};

const rotatePdf: ToolDefinition<RotationOptions> = {
  ...PAGE_TOOL,
  id: 'rotatePdf',
  icon: 'rotate-right',
  maxInputCount: MAX_BATCH_FILE_COUNT,
  optionsSchema: rotationSchema,
  runTool: async (context) => (await import('@/services/pdf/pages/rotatePdf')).rotatePdf(context),
};

export const pageTools: ToolDefinition[] = [
  mergePdf,
  splitPdf,
  reorderPages,
  extractPages,
  deletePages,
  rotatePdf,
];
