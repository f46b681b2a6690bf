import { PDFDict, PDFStream, type PDFName, type PDFObject, type PDFRef } from 'pdf-lib/cjs';
import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import { getDict, getOneOrMany, resolveObject, setEntry, toName } from '../objects';
import { getInheritedValue, getPages } from '../pageTree';
import type { PdfDocument } from '../PdfDocument';
import { savePdfOutput } from '../savePdfOutput';
import { getPageGeometry } from './pageGeometry';
import type { Size } from './stampPlacement';

export interface Stamp {
  resourceCategory: 'Font' | 'XObject';
  resourceRef: PDFRef;
  /** Marks the stamp as not being document content, so that screen readers skip it. */
  artifactSubtype: 'Watermark' | 'PageNum';
  /** Returns content stream operators in displayed coordinates. `resourceName` includes its slash. */
  getOperators(page: Size & { index: number }, resourceName: string): string;
}

// The page's own content may leave q operators open or close too many. Every saved state before it is the
// initial one, so restoring several returns to it in both cases, without parsing the content.
const SAVE_OPERATORS = 'q q q q q q q q\n';
const RESTORE_OPERATORS = { beforeStamp: '\nQ Q Q Q Q Q', afterStamp: 'Q Q\n' };
const NUMBER_PRECISION = 1e6;

/** Rounds, because PDF has no exponent notation. */
export function formatNumbers(values: number[]): string {
  return values.map((value) => Math.round(value * NUMBER_PRECISION) / NUMBER_PRECISION).join(' ');
}

function getResourceDict(page: PDFDict, category: string): PDFDict {
  const inheritedValue = getInheritedValue(page, 'Resources');
  const resources = inheritedValue instanceof PDFDict ? inheritedValue : PDFDict.withContext(page.context);
  if (resources !== inheritedValue) setEntry(page, 'Resources', resources);
  const existingDict = getDict(resources, category);
  if (existingDict) return existingDict;
  const dict = PDFDict.withContext(page.context);
  setEntry(resources, category, dict);
  return dict;
}

/** Leaves out dangling references, because Poppler draws nothing for an array with an item that is no stream. */
function getContentRefs(page: PDFDict): PDFObject[] {
  return getOneOrMany(page, 'Contents').filter(
    (item) => resolveObject(page.context, item) instanceof PDFStream,
  );
}

/** Pages may share `dict`, and an earlier run may have left a stamp in it. */
function addResource(dict: PDFDict, ref: PDFRef): PDFName {
  for (let suffix = 1; ; suffix += 1) {
    const name = toName(`Stamp${suffix}`);
    if (!dict.has(name)) dict.set(name, ref);
    if (dict.get(name) === ref) return name;
  }
}

/** Draws `stamp` over every page and saves the document. Existing content streams are not decoded. */
export async function stampPages(
  tool: ToolContext<unknown>,
  pdf: PdfDocument,
  stamp: Stamp,
): Promise<ToolOutput> {
  const { context } = pdf;
  const { checkpoint } = tool;
  const refsByContent = new Map<string, PDFRef>();

  function getContentRef(content: string): PDFRef {
    const ref = refsByContent.get(content) ?? context.register(context.stream(content));
    refsByContent.set(content, ref);
    return ref;
  }

  const pages = await getPages(pdf, checkpoint);
  for (const [index, { dict }] of pages.entries()) {
    const { width, height, matrix } = getPageGeometry(dict);
    const resourceName = addResource(getResourceDict(dict, stamp.resourceCategory), stamp.resourceRef);
    const stampContent = [
      RESTORE_OPERATORS.beforeStamp,
      `/Artifact<</Type/Pagination/Subtype/${stamp.artifactSubtype}>>BDC`,
      `${formatNumbers(matrix)} cm`,
      stamp.getOperators({ width, height, index }, resourceName.asString()),
      'EMC',
      RESTORE_OPERATORS.afterStamp,
    ].join('\n');
    const contents = [getContentRef(SAVE_OPERATORS), ...getContentRefs(dict), getContentRef(stampContent)];
    setEntry(dict, 'Contents', context.obj(contents));
    if (checkpoint.isDue()) await checkpoint.yieldIfDue();
  }
  return savePdfOutput(tool, pdf, { pageCount: pages.length });
}
