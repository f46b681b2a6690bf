import { MAX_BATCH_FILE_COUNT } from '@/constants/limits';
import { noOptionsSchema, rotationSchema, type NoOptions, type RotationOptions } from './optionSchemas';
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

const rotatePdf: ToolDefinition<RotationOptions> = {
  ...PAGE_TOOL,
  id: 'rotatePdf',
  icon: 'rotate-right',
  maxInputCount: MAX_BATCH_FILE_COUNT,
  optionsSchema: rotationSchema,
  runTool: async (context) => (await import('@/services/pdf/pages/rotatePdf')).rotatePdf(context),
};

export const pageTools: ToolDefinition[] = [mergePdf, rotatePdf];
