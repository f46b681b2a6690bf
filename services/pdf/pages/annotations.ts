import { PDFNumber, type PDFDict, type PDFObject } from 'pdf-lib/cjs';
import { createArrayIfAny, getArray, getDict, getItems, getName, getNumber, resolveDict } from '../objects';
import type { Assembly } from './Assembly';
import type { DestinationMapper } from './destinations';

/** A link with a border is part of the page's appearance, so it stays even without its target. */
function isInvisibleLink(annotation: PDFDict): boolean {
  if (getName(annotation, 'Subtype') !== 'Link' || getDict(annotation, 'AP')) return false;
  const borderWidth = getArray(annotation, 'Border')?.lookup(2);
  const width =
    getNumber(getDict(annotation, 'BS'), 'W') ??
    (borderWidth instanceof PDFNumber ? borderWidth.asNumber() : 1);
  return width === 0;
}

/**
 * Remaps the annotations of the kept pages. Removes links to other pages, and the annotations
 * of those pages, to which form fields, replies and the structure tree also refer.
 */
export async function copyAnnotations(assembly: Assembly, mapper: DestinationMapper): Promise<void> {
  const { context, edits, checkpoint } = assembly;
  const keptEntries = new Set<PDFObject>();

  function remapAnnotation(entry: PDFObject): boolean {
    if (keptEntries.has(entry)) return true;
    const annotation = resolveDict(context, entry);
    if (!annotation) return false;
    if (!mapper.remapTarget(annotation) && isInvisibleLink(annotation)) {
      edits.removeObject(entry);
      return false;
    }
    mapper.remapAdditionalActions(annotation);
    mapper.source.annotations.add(annotation);
    keptEntries.add(entry);
    return true;
  }

  for (const { dict } of mapper.source.keptPages) {
    mapper.remapAdditionalActions(dict);
    const entries = getItems(dict, 'Annots');
    const liveEntries: PDFObject[] = [];
    for (const entry of entries) {
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
      if (remapAnnotation(entry)) liveEntries.push(entry);
    }
    if (liveEntries.length < entries.length)
      edits.setEntry(dict, 'Annots', createArrayIfAny(context, liveEntries));
  }
  for (const { dict } of mapper.source.removedPages) {
    if (checkpoint.isDue()) await checkpoint.yieldIfDue();
    for (const entry of getItems(dict, 'Annots')) {
      if (!keptEntries.has(entry)) edits.removeObject(entry);
    }
  }
}
