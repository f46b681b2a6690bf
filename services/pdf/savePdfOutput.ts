import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import type { PdfDocument } from './PdfDocument';
import { getOutputPassword, writePdf, type WriteOptions } from './writer/writePdf';

export type SaveOptions = WriteOptions & Pick<ToolOutput, 'pageCount' | 'label'>;

/** Writes `pdf` to a temporary path. Progress goes to the tool's context unless `options` has its own callback. */
export async function savePdfOutput(
  toolContext: ToolContext<unknown>,
  pdf: PdfDocument,
  { pageCount, label, ...options }: SaveOptions = {},
): Promise<ToolOutput> {
  const path = toolContext.createTemporaryPath('pdf');
  await writePdf(toolContext, pdf, path, { reportProgress: toolContext.reportProgress, ...options });
  return {
    path,
    format: 'pdf',
    label,
    pageCount,
    isEncrypted: getOutputPassword(pdf, options) !== undefined,
  };
}
