import type { PDFContext, PDFDict, PDFObject } from 'pdf-lib/cjs';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import type { PdfPage } from '../pageTree';
import type { PdfDocument } from '../PdfDocument';
import type { EditLog } from './EditLog';

/** The pages that one input contributes to an output. */
export interface PageSelection {
  pdf: PdfDocument;
  /** Every page of `pdf`. */
  pages: PdfPage[];
  /** Indexes into `pages`, in output order and without repeats. */
  pageIndexes: number[];
}

export interface Source extends PageSelection {
  keptPages: PdfPage[];
  removedPages: PdfPage[];
  /** The index in the output of each kept page, by its reference. */
  outputIndexes: Map<PDFObject | undefined, number>;
  /** The annotations of the kept pages. `copyAnnotations` fills it. */
  annotations: Set<PDFDict>;
}

/** The state that the steps of `assemblePages` share. Each step fills its own entries of `catalog`. */
export interface Assembly {
  context: PDFContext;
  catalog: PDFDict;
  sources: Source[];
  edits: EditLog;
  checkpoint: Checkpoint;
  hasRemovedPages: boolean;
  /** True when the output is one input with all of its pages. */
  isReorderOnly: boolean;
}

/** Returns `name`, or `name` with the lowest numeric suffix that `usedNames` lacks. */
export function getUniqueName(name: string, usedNames: { has(name: string): boolean }): string {
  // A suffix on a byte string in UTF-16 must be in UTF-16 too.
  const isUtf16 = name.startsWith('\xfe\xff');
  let uniqueName = name;
  for (let count = 2; usedNames.has(uniqueName); count++) {
    uniqueName = name + (isUtf16 ? `_${count}`.replace(/./g, '\0$&') : `_${count}`);
  }
  return uniqueName;
}
