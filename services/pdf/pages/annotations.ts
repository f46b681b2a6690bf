import { PDFNumber, type PDFDict, type PDFObject } from 'pdf-lib/cjs';
import {
  createArrayIfAny,
  getArray,
  getDict,
  getEntry,
  getItems,
  getName,
  getNumber,
  resolveDict,
} from '../objects';
import type { Assembly } from './Assembly';
import type { DestinationMapper } from './destinations';

export function isAnnotation(dict: PDFDict): boolean {
  return getEntry(dict, 'Rect') !== undefined && getEntry(dict, 'Subtype') !== undefined;
}

/** A link with a border is part of the page's appearance, so it stays even without its target. */
function isInvisibleLink(annotation: PDFDict): boolean {
  if (getName(annotation, 'Subtype') !== 'Link' || getDict(annotation, 'AP')) return false;
  const borderWidth = getArray(annotation, 'Border')?.lookup(2);
  const width =
    getNumber(getDict(annotation, 'BS'), 'W') ??
    (borderWidth instanceof PDFNumber ? borderWidth.asNumber() : 1);
  return width === 0;
}

/** Collects and remaps the annotations of the kept pages, and removes links to other pages. */
export async function copyAnnotations(assembly: Assembly, mapper: DestinationMapper): Promise<void> {
  const { context, edits, checkpoint } = assembly;
  const { annotations, keptPages } = mapper.source;

  function remapAnnotation(entry: PDFObject): boolean {
    const annotation = resolveDict(context, entry);
    if (!annotation) return false;
    if (annotations.has(annotation)) return true;
    if (!mapper.remapTarget(annotation) && isInvisibleLink(annotation)) {
      edits.removeObject(entry);
      return false;
    }
    mapper.remapAdditionalActions(annotation);
    annotations.add(annotation);
    return true;
  }

  for (const { dict } of keptPages) {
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
}
