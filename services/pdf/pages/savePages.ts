import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import { savePdfOutput, type SaveOptions } from '../savePdfOutput';
import { assemblePages } from './assemblePages';
import type { PageSelection } from './Assembly';

/** Writes one output from the selected pages, and leaves the source documents ready for another. */
export async function savePages(
  toolContext: ToolContext<unknown>,
  selections: [PageSelection, ...PageSelection[]],
  options: SaveOptions = {},
): Promise<ToolOutput> {
  const { pdf, pageCount, isExcluded, revert } = await assemblePages(selections, toolContext.checkpoint);
  const output = await savePdfOutput(toolContext, pdf, { ...options, pageCount, isExcluded });
  revert();
  return output;
}
