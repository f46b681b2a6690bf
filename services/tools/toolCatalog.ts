import { TOOL_IDS } from '@/constants/toolIds';
import { JobError } from '@/services/jobs/JobError';
import { contentTools } from './contentTools';
import { imageTools } from './imageTools';
import { pageTools } from './pageTools';
import type { ToolDefinition } from './ToolDefinition';

/** Every tool, in the order of `TOOL_IDS`. */
export const toolCatalog: ToolDefinition[] = [...pageTools, ...contentTools, ...imageTools].sort(
  (first, second) => TOOL_IDS.indexOf(first.id) - TOOL_IDS.indexOf(second.id),
);

export function getTool(toolId: string): ToolDefinition {
  const tool = toolCatalog.find(({ id }) => id === toolId);
  if (!tool) throw new JobError('invalidOptions', `toolId=${toolId} is not in the catalog`);
  return tool;
}
