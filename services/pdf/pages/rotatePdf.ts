import type { RotationOptions } from '@/services/tools/optionSchemas';
import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import { addPageRotation, readPageTree } from '../pageTree';
import { withPdfDocument } from '../reader/openPdfDocument';
import { savePdfOutput } from '../savePdfOutput';
import { appendUpdate, getUpdatableSection } from '../writer/appendUpdate';

export function rotatePdf(toolContext: ToolContext<RotationOptions>): Promise<ToolOutput[]> {
  const { inputs, options, checkpoint, reportProgress } = toolContext;
  return withPdfDocument(toolContext, inputs[0], async (pdf) => {
    const { pages, isRepaired } = await readPageTree(pdf, checkpoint);
    for (const page of pages) {
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
      addPageRotation(page.dict, options.angleDegrees);
    }
    const pageCount = pages.length;
    const previousSection = isRepaired ? undefined : getUpdatableSection(pdf);
    if (!previousSection) return [await savePdfOutput(toolContext, pdf, { pageCount })];

    const outputPath = toolContext.createTemporaryPath('pdf');
    await appendUpdate(toolContext, pdf, {
      previousSection,
      changedPages: pages,
      outputPath,
      reportProgress,
    });
    return [{ path: outputPath, format: 'pdf', pageCount, isEncrypted: false }];
  });
}
