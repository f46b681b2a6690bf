import type { ToolDefinition } from './ToolDefinition';

export const imageTools: ToolDefinition[] = [];
