import type { PageNumbersOptions } from '@/services/tools/optionSchemas';
import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import { formatNumbers, stampPages } from './stampPages';
import { getPageNumberPlacement } from './stampPlacement';
import { withPdfDocument } from '../reader/openPdfDocument';

// Every reader has Helvetica, so the font is not embedded.
const FONT = { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica', Encoding: 'WinAnsiEncoding' };

export function addPageNumbers(tool: ToolContext<PageNumbersOptions>): Promise<ToolOutput[]> {
  const { startNumber, position } = tool.options;
  return withPdfDocument(tool, tool.inputs[0], async (pdf) => [
    await stampPages(tool, pdf, {
      resourceCategory: 'Font',
      resourceRef: pdf.context.register(pdf.context.obj(FONT)),
      artifactSubtype: 'PageNum',
      getOperators(page, fontName) {
        const pageNumber = startNumber + page.index;
        const { x, y, fontSize } = getPageNumberPlacement(pageNumber, page, position);
        // The text matrix flips y, which points down in displayed coordinates.
        return `BT ${fontName} ${formatNumbers([fontSize])} Tf 1 0 0 -1 ${formatNumbers([x, y])} Tm (${pageNumber}) Tj ET`;
      },
    }),
  ]);
}
