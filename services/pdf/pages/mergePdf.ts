import type { NoOptions } from '@/services/tools/optionSchemas';
import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import { ObjectStore } from '../ObjectStore';
import { getPages, setPages } from '../pageTree';
import { createPdfDocument } from '../PdfDocument';
import { openPdfDocument, type OpenPdfDocument } from '../reader/openPdfDocument';
import { savePdfOutput } from '../savePdfOutput';

export async function mergePdf(toolContext: ToolContext<NoOptions>): Promise<ToolOutput[]> {
  const store = new ObjectStore();
  const pdfs: OpenPdfDocument[] = [];
  try {
    const pageRefs = [];
    for (const input of toolContext.inputs) {
      const pdf = await openPdfDocument(toolContext, input, store);
      pdfs.push(pdf);
      for (const page of await getPages(pdf, toolContext.checkpoint)) pageRefs.push(page.ref);
    }
    const output = createPdfDocument(store);
    setPages(output, pageRefs);
    const password = pdfs.find((pdf) => pdf.password)?.password;
    return [await savePdfOutput(toolContext, output, { pageCount: pageRefs.length, password })];
  } finally {
    for (const pdf of pdfs) pdf.close();
  }
}
