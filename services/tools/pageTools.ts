import type { ToolDefinition } from './ToolDefinition';

export const pageTools: ToolDefinition[] = [];
