import { PDFRef, type PDFObject } from 'pdf-lib/cjs';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { getEntry, visitDirectObjects } from './objects';
import type { PdfDocument } from './PdfDocument';

/** Loads and lists the objects that the writer would write. */
export async function collectReachableRefs(pdf: PdfDocument, checkpoint: Checkpoint): Promise<PDFRef[]> {
  const refs = new Set<PDFRef>();
  function addRef(object: PDFObject | undefined): void {
    if (object instanceof PDFRef) refs.add(object);
  }
  addRef(getEntry(pdf.trailer, 'Root'));
  addRef(getEntry(pdf.trailer, 'Info'));
  for (const ref of refs) {
    if (checkpoint.isDue()) await checkpoint.yieldIfDue();
    const object = pdf.context.lookup(ref);
    if (object) visitDirectObjects(object, addRef);
  }
  return [...refs];
}
