import type { ToolDefinition } from './ToolDefinition';

export const contentTools: ToolDefinition[] = [];
