import { JobError } from '@/services/jobs/JobError';
import type { NoOptions, ProtectPdfOptions } from '@/services/tools/optionSchemas';
import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import { getPages } from '../pageTree';
import { withPdfDocument } from '../reader/openPdfDocument';
import { savePdfOutput } from '../savePdfOutput';

export function protectPdf(tool: ToolContext<ProtectPdfOptions>): Promise<ToolOutput[]> {
  return withPdfDocument(tool, tool.inputs[0], async (pdf) => {
    const pageCount = (await getPages(pdf, tool.checkpoint)).length;
    return [await savePdfOutput(tool, pdf, { pageCount, password: tool.options.newPassword })];
  });
}

export function unlockPdf(tool: ToolContext<NoOptions>): Promise<ToolOutput[]> {
  return withPdfDocument(tool, tool.inputs[0], async (pdf) => {
    if (!pdf.isEncrypted) throw new JobError('notEncrypted', 'the trailer has no /Encrypt');
    if (!pdf.isPasswordCorrect) throw new JobError('incorrectPassword', 'password matches neither /U nor /O');
    const pageCount = (await getPages(pdf, tool.checkpoint)).length;
    return [await savePdfOutput(tool, pdf, { pageCount, password: null })];
  });
}
