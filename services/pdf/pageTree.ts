import { PDFDict, PDFRef, type PDFObject } from 'pdf-lib/cjs';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { createCorruptFileError } from './errors';
import { MAX_NESTING_DEPTH } from './limits';
import {
  getArray,
  getDict,
  getEntry,
  getName,
  getNumber,
  getValue,
  resolveDict,
  setEntry,
  toName,
} from './objects';
import type { PdfDocument } from './PdfDocument';

export interface PdfPage {
  ref: PDFRef;
  dict: PDFDict;
}

export interface PageTree {
  pages: PdfPage[];
  /** True when the tree in the file is invalid, so `pages` differ from what the file stores. */
  isRepaired: boolean;
}

const INHERITED_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'] as const;
export type InheritedKey = (typeof INHERITED_KEYS)[number];

function findDefiningNode(pageDict: PDFDict, key: InheritedKey): PDFDict | undefined {
  let node: PDFDict | undefined = pageDict;
  for (let depth = 0; node && depth <= MAX_NESTING_DEPTH; depth++) {
    if (getValue(node, key)) return node;
    node = getDict(node, 'Parent');
  }
  return undefined;
}

export function getInheritedValue(pageDict: PDFDict, key: InheritedKey): PDFObject | undefined {
  return getValue(findDefiningNode(pageDict, key), key);
}

/** Returns 0, 90, 180 or 270. Viewers ignore a /Rotate that is not a multiple of 90. */
export function getPageRotation(pageDict: PDFDict): number {
  const degrees = getNumber(findDefiningNode(pageDict, 'Rotate'), 'Rotate') ?? 0;
  return degrees % 90 === 0 ? ((degrees % 360) + 360) % 360 : 0;
}

export function addPageRotation(pageDict: PDFDict, angleDegrees: number): void {
  setEntry(pageDict, 'Rotate', pageDict.context.obj((getPageRotation(pageDict) + angleDegrees) % 360));
}

/**
 * Makes `pageRefs` the pages of `pdf`, under a new root that is stored as `rootRef`. Each page keeps the
 * attributes that it inherited.
 */
export function setPages(
  { context, catalog }: PdfDocument,
  pageRefs: PDFRef[],
  rootRef = context.nextRef(),
): void {
  for (const pageRef of pageRefs) {
    const pageDict = context.lookup(pageRef, PDFDict);
    for (const key of INHERITED_KEYS) {
      const node = pageDict.has(toName(key)) ? undefined : findDefiningNode(pageDict, key);
      if (!node) continue;
      const entry = getEntry(node, key);
      // An indirect dictionary is written once for all pages.
      if (entry instanceof PDFDict) setEntry(node, key, context.register(entry));
      setEntry(pageDict, key, getEntry(node, key));
    }
    setEntry(pageDict, 'Parent', rootRef);
  }
  context.assign(rootRef, context.obj({ Type: 'Pages', Kids: pageRefs, Count: pageRefs.length }));
  setEntry(catalog, 'Pages', rootRef);
}

/** Accepts a wrong /Type when the other entries are those of a page or an intermediate node. */
function isPageTreeNode(dict: PDFDict): boolean {
  const type = getName(dict, 'Type') ?? 'Page';
  return (
    type === 'Page' || type === 'Pages' || ['Kids', 'Contents', 'MediaBox'].some((key) => getEntry(dict, key))
  );
}

/** Lists the pages in order. A tree with wrong /Parent, /Type or /Count entries is replaced by a valid one. */
export async function readPageTree(pdf: PdfDocument, checkpoint: Checkpoint): Promise<PageTree> {
  const { context, catalog } = pdf;
  const pages: PdfPage[] = [];
  const visitedDicts = new Set<PDFDict>();
  const pendingNodes: { entry?: PDFObject; parentRef?: PDFRef; depth: number }[] = [
    { entry: getEntry(catalog, 'Pages'), depth: 0 },
  ];
  let isRepaired = false;
  let hasMissingNode = false;

  for (let node = pendingNodes.pop(); node; node = pendingNodes.pop()) {
    if (checkpoint.isDue()) await checkpoint.yieldIfDue();
    const { entry, parentRef, depth } = node;
    const storedDict = resolveDict(context, entry);
    if (!storedDict || !isPageTreeNode(storedDict)) {
      hasMissingNode = true;
      continue;
    }
    const kids = getArray(storedDict, 'Kids');
    const isRepeated = visitedDicts.has(storedDict);
    if ((kids && isRepeated) || depth > MAX_NESTING_DEPTH) {
      throw createCorruptFileError(`page tree has a cycle or is too deep at depth=${depth}`);
    }
    visitedDicts.add(storedDict);
    const dict = isRepeated ? storedDict.clone() : storedDict;
    const ref = entry instanceof PDFRef && context.lookup(entry) === dict ? entry : context.register(dict);
    const isPage = !kids && getName(dict, 'Type') !== 'Pages';
    const type = toName(isPage ? 'Page' : 'Pages');
    if (ref !== entry || getEntry(dict, 'Parent') !== parentRef || getValue(dict, 'Type') !== type) {
      isRepaired = true;
      setEntry(dict, 'Parent', parentRef);
      setEntry(dict, 'Type', type);
    }
    if (isPage) pages.push({ ref, dict });
    for (const kid of kids?.asArray().reverse() ?? []) {
      pendingNodes.push({ entry: kid, parentRef: ref, depth: depth + 1 });
    }
  }

  const declaredCount = getNumber(getDict(catalog, 'Pages'), 'Count');
  if (pages.length === 0 || (hasMissingNode && declaredCount !== pages.length)) {
    throw createCorruptFileError(`page tree has pageCount=${pages.length}, expected ${declaredCount}`);
  }
  isRepaired ||= hasMissingNode || declaredCount !== pages.length;
  if (isRepaired)
    setPages(
      pdf,
      pages.map((page) => page.ref),
    );
  return { pages, isRepaired };
}

export async function getPages(pdf: PdfDocument, checkpoint: Checkpoint): Promise<PdfPage[]> {
  return (await readPageTree(pdf, checkpoint)).pages;
}
