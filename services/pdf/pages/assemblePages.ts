import { PDFRef, type PDFDict } from 'pdf-lib/cjs';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { addMissingEntries, getEntry, getName, setEntry } from '../objects';
import { setPages } from '../pageTree';
import { createPdfDocument, type PdfDocument } from '../PdfDocument';
import { copyAnnotations, isAnnotation } from './annotations';
import type { Assembly, PageSelection, Source } from './Assembly';
import { copyNamedDestinations } from './destinations';
import { copyNameTrees, updateDocumentEntries } from './documentEntries';
import { EditLog } from './EditLog';
import { copyForms } from './forms';
import { copyOptionalContent } from './optionalContent';
import { copyOutlines } from './outlines';
import { copyPageLabels } from './pageLabels';
import { pruneResources } from './pruneResources';
import { copyStructureTrees, isStructureElement } from './structureTree';
import { copyThreads } from './threads';

// With fewer of an input's pages, its unused object numbers cost more than copying its object streams saves.
const MIN_BASE_PAGE_RATIO = 0.4;

export interface AssembledDocument {
  pdf: PdfDocument;
  pageCount: number;
  /** For the writer. Defined when pages were removed. */
  isExcluded?(dict: PDFDict): boolean;
  /** Restores the source documents, so that other pages can be assembled from them. */
  revert(): void;
}

function createSources(selections: PageSelection[]): Source[] {
  let outputIndex = 0;
  return selections.map((selection) => {
    const keptPages = selection.pageIndexes.flatMap((pageIndex) => selection.pages[pageIndex] ?? []);
    const outputIndexes = new Map(keptPages.map(({ ref }) => [ref, outputIndex++]));
    const removedPages = selection.pages.filter(({ ref }) => !outputIndexes.has(ref));
    return { ...selection, keptPages, removedPages, outputIndexes, annotations: new Set() };
  });
}

/** The output starts with the catalog and the metadata of the first input. */
function createOutput(selections: [PageSelection, ...PageSelection[]]): PdfDocument {
  const pdfs = selections.map(({ pdf }) => pdf);
  const firstPdf = selections[0].pdf;
  const output = createPdfDocument(firstPdf.store);
  addMissingEntries(output.catalog, firstPdf.catalog);
  setEntry(output.trailer, 'Info', getEntry(firstPdf.trailer, 'Info'));
  return {
    ...output,
    version: Math.max(...pdfs.map((pdf) => pdf.version)),
    needsObjectStreams: pdfs.some((pdf) => pdf.needsObjectStreams),
    baseFile: selections.find(
      ({ pdf, pages, pageIndexes }) =>
        pdf.baseFile && pageIndexes.length >= pages.length * MIN_BASE_PAGE_RATIO,
    )?.pdf.baseFile,
    password: pdfs.find((pdf) => pdf.password !== undefined)?.password,
  };
}

/** Replies, actions, stale links and private data can refer to the objects of a removed page. */
function createExclusionTest(sources: Source[], keptElements: PDFDict[]): (dict: PDFDict) => boolean {
  const keptDicts = new Set([
    ...sources.flatMap(({ keptPages, annotations }) => [
      ...keptPages.map(({ dict }) => dict),
      ...annotations,
    ]),
    ...keptElements,
  ]);
  return (dict) =>
    !keptDicts.has(dict) &&
    (getName(dict, 'Type') === 'Page' || isAnnotation(dict) || isStructureElement(dict));
}

/** The root keeps its reference, so the first input's pages are unchanged and their object streams can be copied. */
function replacePageTree(pdf: PdfDocument, pageRefs: PDFRef[], edits: EditLog): void {
  const rootEntry = getEntry(pdf.catalog, 'Pages');
  const rootRef = rootEntry instanceof PDFRef ? rootEntry : pdf.context.nextRef();
  edits.recordObject(rootRef);
  setPages(pdf, pageRefs, rootRef);
}

/**
 * Builds a document from the selected pages and everything that belongs to them. Nothing is copied: the inputs
 * share one object store, and the output refers to their objects. Only a single selection may omit pages.
 */
export async function assemblePages(
  selections: [PageSelection, ...PageSelection[]],
  checkpoint: Checkpoint,
): Promise<AssembledDocument> {
  const pdf = createOutput(selections);
  const { context, catalog } = pdf;
  const sources = createSources(selections);
  const edits = new EditLog(pdf.store);
  const hasRemovedPages = sources.some(({ removedPages }) => removedPages.length > 0);
  const isReorderOnly = sources.length === 1 && !hasRemovedPages;
  const assembly: Assembly = { context, catalog, sources, edits, checkpoint, hasRemovedPages, isReorderOnly };

  for (const source of sources) {
    await checkpoint.yieldIfDue();
    for (const { ref } of source.removedPages) edits.removeObject(ref);
    // A signature refers to its catalog, through which the whole input would be written.
    edits.replaceObject(getEntry(source.pdf.trailer, 'Root'), getEntry(pdf.trailer, 'Root') ?? catalog);
  }

  const names = context.obj({});
  const mappers = await copyNamedDestinations(assembly, names);
  for (const mapper of mappers) await copyAnnotations(assembly, mapper);
  await copyForms(assembly, mappers);
  for (const source of sources) if (hasRemovedPages) await pruneResources(assembly, source);
  const keptElements = await copyStructureTrees(assembly);
  await copyOutlines(assembly, mappers);
  await copyThreads(assembly);
  await copyPageLabels(assembly);
  await copyNameTrees(assembly, names);
  copyOptionalContent(assembly);
  if (mappers[0]) updateDocumentEntries(assembly, mappers[0]);

  // Last, because the removed pages inherit from the root that it replaces.
  await checkpoint.yieldIfDue();
  const pageRefs = sources.flatMap(({ keptPages }) => keptPages.map(({ ref }) => ref));
  replacePageTree(pdf, pageRefs, edits);

  const isExcluded = hasRemovedPages ? createExclusionTest(sources, keptElements) : undefined;
  return { pdf, pageCount: pageRefs.length, isExcluded, revert: () => edits.revert() };
}
