import { JobError } from '@/services/jobs/JobError';
import type { PageRangesOptions, ReorderPagesOptions } from '@/services/tools/optionSchemas';
import {
  formatPageRange,
  getPageNumbers,
  parsePageRanges,
  type PageRange,
  type PageRangeError,
} from '@/services/tools/pageRanges';
import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import { addPageRotation, getPages, type PdfPage } from '../pageTree';
import { savePages } from './savePages';
import { withPdfDocument } from '../reader/openPdfDocument';

interface OutputPlan {
  pageNumbers: number[];
  label?: string;
}

function createSelectionError(
  reason: PageRangeError['code'] | 'allPagesDeleted',
  part: string,
  pageCount: number,
): JobError {
  const message = `invalid page selection: reason=${reason} part=${part} pageCount=${pageCount}`;
  return new JobError('invalidOptions', message, { reason, part, pageCount });
}

function requirePageRanges(text: string, pageCount: number): PageRange[] {
  const { ranges, error } = parsePageRanges(text, pageCount);
  if (error) throw createSelectionError(error.code, error.part, pageCount);
  return ranges;
}

/** Writes one file for each plan that `planOutputs` makes from the pages of the input. */
function writeOutputs(
  toolContext: ToolContext<unknown>,
  planOutputs: (pages: PdfPage[]) => OutputPlan[],
): Promise<ToolOutput[]> {
  return withPdfDocument(toolContext, toolContext.inputs[0], async (pdf) => {
    const pages = await getPages(pdf, toolContext.checkpoint);
    const plans = planOutputs(pages);
    const outputs: ToolOutput[] = [];
    for (const [planIndex, { pageNumbers, label }] of plans.entries()) {
      const pageIndexes = pageNumbers.map((pageNumber) => pageNumber - 1);
      const reportProgress = (fraction: number): void =>
        toolContext.reportProgress((planIndex + fraction) / plans.length);
      outputs.push(await savePages(toolContext, [{ pdf, pages, pageIndexes }], { label, reportProgress }));
    }
    return outputs;
  });
}

export function splitPdf(toolContext: ToolContext<PageRangesOptions>): Promise<ToolOutput[]> {
  return writeOutputs(toolContext, (pages) =>
    requirePageRanges(toolContext.options.pageRanges, pages.length).map((range) => ({
      pageNumbers: getPageNumbers([range]),
      label: formatPageRange(range),
    })),
  );
}

export function extractPages(toolContext: ToolContext<PageRangesOptions>): Promise<ToolOutput[]> {
  return writeOutputs(toolContext, (pages) => [
    { pageNumbers: getPageNumbers(requirePageRanges(toolContext.options.pageRanges, pages.length)) },
  ]);
}

export function deletePages(toolContext: ToolContext<PageRangesOptions>): Promise<ToolOutput[]> {
  const { pageRanges } = toolContext.options;
  return writeOutputs(toolContext, (pages) => {
    const deletedNumbers = new Set(getPageNumbers(requirePageRanges(pageRanges, pages.length)));
    const pageNumbers = pages
      .map((_, pageIndex) => pageIndex + 1)
      .filter((pageNumber) => !deletedNumbers.has(pageNumber));
    if (pageNumbers.length === 0) throw createSelectionError('allPagesDeleted', pageRanges, pages.length);
    return [{ pageNumbers }];
  });
}

export function reorderPages(toolContext: ToolContext<ReorderPagesOptions>): Promise<ToolOutput[]> {
  const { pageOrder, deletesOmittedPages, rotationsDegrees } = toolContext.options;
  return writeOutputs(toolContext, (pages) => {
    if (new Set(pageOrder).size < pageOrder.length) {
      throw new JobError('invalidOptions', 'pageOrder repeats a page number');
    }
    if (pageOrder.length < pages.length && !deletesOmittedPages) {
      throw new JobError(
        'invalidOptions',
        `pageOrder.length=${pageOrder.length}, expected pageCount=${pages.length}`,
      );
    }
    if (rotationsDegrees && rotationsDegrees.length !== pageOrder.length) {
      const message = `rotationsDegrees.length=${rotationsDegrees.length}, expected ${pageOrder.length}`;
      throw new JobError('invalidOptions', message);
    }
    pageOrder.forEach((pageNumber, outputIndex) => {
      const page = pages[pageNumber - 1];
      if (!page) throw createSelectionError('outOfRange', `${pageNumber}`, pages.length);
      const angleDegrees = rotationsDegrees?.[outputIndex];
      if (angleDegrees) addPageRotation(page.dict, angleDegrees);
    });
    return [{ pageNumbers: pageOrder }];
  });
}
