import type { MetadataOptions } from '@/services/tools/optionSchemas';
import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import { getPages } from '../pageTree';
import { withPdfDocument } from '../reader/openPdfDocument';
import { savePdfOutput } from '../savePdfOutput';
import { setMetadata } from './documentMetadata';

/** Rewrites the whole file, because an incremental update would leave the old values in its bytes. */
export function editMetadata(tool: ToolContext<MetadataOptions>): Promise<ToolOutput[]> {
  return withPdfDocument(tool, tool.inputs[0], async (pdf) => {
    setMetadata(pdf, tool.options);
    const pageCount = (await getPages(pdf, tool.checkpoint)).length;
    return [await savePdfOutput(tool, pdf, { pageCount })];
  });
}
