import { PDFRef, type PDFDict, type PDFObject } from 'pdf-lib/cjs';
import { getDict, getEntry, getNumber, resolveDict, setEntry } from '../objects';
import type { Assembly } from './Assembly';
import type { DestinationMapper } from './destinations';

interface OutlineItem {
  ref: PDFRef;
  dict: PDFDict;
  children: OutlineItem[];
}

/** One level of the outline that is being read. */
interface Level {
  nextEntry: PDFObject | undefined;
  /** Receives the kept items of this level. */
  items: OutlineItem[];
  /** A heading without a target, which is kept only when one of its children is. */
  heading?: { item: OutlineItem; siblings: OutlineItem[] };
}

/** Appends the kept top-level items to `topItems`. The children of a dropped item take its position. */
async function readKeptItems(
  assembly: Assembly,
  mapper: DestinationMapper,
  topItems: OutlineItem[],
): Promise<void> {
  const { context, edits, checkpoint, hasRemovedPages } = assembly;
  const visitedDicts = new Set<PDFDict>();
  const root = getDict(mapper.source.pdf.catalog, 'Outlines');
  const levels: Level[] = [{ nextEntry: getEntry(root, 'First'), items: topItems }];

  for (let level = levels.pop(); level; level = levels.pop()) {
    if (checkpoint.isDue()) await checkpoint.yieldIfDue();
    const { nextEntry: entry, items, heading } = level;
    const dict = resolveDict(context, entry);
    if (!dict || visitedDicts.has(dict)) {
      if (heading && items.length > 0) heading.siblings.push(heading.item);
      continue;
    }
    visitedDicts.add(dict);
    level.nextEntry = getEntry(dict, 'Next');
    const item: OutlineItem = {
      ref: entry instanceof PDFRef ? entry : context.register(dict),
      dict,
      children: [],
    };
    const childLevel: Level = { nextEntry: getEntry(dict, 'First'), items: item.children };
    const hasTarget = getEntry(dict, 'Dest') ?? getEntry(dict, 'A');
    if (!mapper.remapTarget(dict) && hasRemovedPages) {
      edits.removeObject(item.ref);
      childLevel.items = items;
    } else if (hasTarget || !hasRemovedPages) items.push(item);
    else childLevel.heading = { item, siblings: items };
    levels.push(level, childLevel);
  }
}

/** Sets the links between the items, and each /Count: the number of visible descendants, negative when closed. */
async function linkItems({ context, edits, checkpoint }: Assembly, root: OutlineItem): Promise<void> {
  const parentsFirst = [root];
  for (const item of parentsFirst) for (const child of item.children) parentsFirst.push(child);
  for (const { ref, dict, children } of parentsFirst.reverse()) {
    let visibleCount = children.length;
    for (const [index, child] of children.entries()) {
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
      edits.setEntry(child.dict, 'Parent', ref);
      edits.setEntry(child.dict, 'Prev', children[index - 1]?.ref);
      edits.setEntry(child.dict, 'Next', children[index + 1]?.ref);
      visibleCount += Math.max(0, getNumber(child.dict, 'Count') ?? 0);
    }
    const isOpen = ref === root.ref || (getNumber(dict, 'Count') ?? 0) > 0;
    edits.setEntry(dict, 'First', children[0]?.ref);
    edits.setEntry(dict, 'Last', children[children.length - 1]?.ref);
    edits.setEntry(
      dict,
      'Count',
      visibleCount > 0 ? context.obj(isOpen ? visibleCount : -visibleCount) : undefined,
    );
  }
}

/** Concatenates the bookmarks of the sources, without those that lead to removed pages. */
export async function copyOutlines(assembly: Assembly, mappers: DestinationMapper[]): Promise<void> {
  const dict = assembly.context.obj({ Type: 'Outlines' });
  const root: OutlineItem = { ref: assembly.context.register(dict), dict, children: [] };
  for (const mapper of mappers) await readKeptItems(assembly, mapper, root.children);
  await linkItems(assembly, root);
  setEntry(assembly.catalog, 'Outlines', root.children.length > 0 ? root.ref : undefined);
}
