import { JobError } from '@/services/jobs/JobError';
import type { NoOptions } from '@/services/tools/optionSchemas';
import type { ToolContext, ToolInput, ToolOutput } from '@/services/tools/ToolDefinition';
import { ObjectStore } from '../ObjectStore';
import { getPages } from '../pageTree';
import type { PageSelection } from './Assembly';
import { savePages } from './savePages';
import { openPdfDocument, type OpenPdfDocument } from '../reader/openPdfDocument';

export async function mergePdf(toolContext: ToolContext<NoOptions>): Promise<ToolOutput[]> {
  const store = new ObjectStore();
  const openPdfs: OpenPdfDocument[] = [];

  async function selectAllPages(input: ToolInput): Promise<PageSelection> {
    try {
      const pdf = await openPdfDocument(toolContext, input, store);
      openPdfs.push(pdf);
      const pages = await getPages(pdf, toolContext.checkpoint);
      return { pdf, pages, pageIndexes: [...pages.keys()] };
    } catch (error) {
      if (!(error instanceof JobError)) throw error;
      throw new JobError(error.code, error.message, { ...error.details, inputName: input.name });
    }
  }

  try {
    const [firstInput, ...otherInputs] = toolContext.inputs;
    const selections: [PageSelection, ...PageSelection[]] = [await selectAllPages(firstInput)];
    for (const input of otherInputs) selections.push(await selectAllPages(input));
    return [await savePages(toolContext, selections)];
  } finally {
    for (const pdf of openPdfs) pdf.close();
  }
}
