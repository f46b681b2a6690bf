import type { CalendarDate } from '@/utils/calendarDate';
import { createId } from '@/utils/createId';
import type { Block, BlockOutline, ChecklistItem, TimeRange } from './block';

export type ItemDraft = Omit<ChecklistItem, 'blockId' | 'order'>;

export function createItemDraft(text: string, textKey: string | null = null): ItemDraft {
  return { id: createId(), text, textKey, checked: false };
}

export function getBlockOutline(block: BlockOutline): BlockOutline {
  const { startMin, endMin, title, titleKey, icon, color, mode, reminderLeadMin } = block;
  return { startMin, endMin, title, titleKey, icon, color, mode, reminderLeadMin };
}

function attachItems(blockId: string, drafts: readonly ItemDraft[]): ChecklistItem[] {
  return drafts.map((draft, order) => ({ ...draft, blockId, order }));
}

/** Returns a block that is not done. `items` must be unchecked. */
export function createBlock(
  date: CalendarDate,
  outline: BlockOutline,
  items: readonly ItemDraft[] = [],
): Block {
  const id = createId();
  return {
    ...getBlockOutline(outline),
    id,
    date,
    done: false,
    doneAt: null,
    templateId: null,
    items: attachItems(id, items),
    fileIds: [],
    study: null,
  };
}

function withDoneState(block: Block, done: boolean, now: Date): Block {
  return { ...block, done, doneAt: done ? (block.doneAt ?? now.toISOString()) : null };
}

/** A checklist block is done exactly when it has items and all of them are checked. */
export function withItems(block: Block, drafts: readonly ItemDraft[], now: Date): Block {
  const items = attachItems(block.id, drafts);
  const isChecklistDone = items.length > 0 && items.every((item) => item.checked);
  return withDoneState({ ...block, items }, block.mode === 'checklist' ? isChecklistDone : block.done, now);
}

export function withItemChecked(block: Block, itemId: string, checked: boolean, now: Date): Block {
  return withItems(
    block,
    block.items.map((item) => (item.id === itemId ? { ...item, checked } : item)),
    now,
  );
}

/** For a checklist block, checks or unchecks every item. */
export function withDone(block: Block, done: boolean, now: Date): Block {
  if (block.mode === 'manual') return withDoneState(block, done, now);
  return withItems(
    block,
    block.items.map((item) => ({ ...item, checked: done })),
    now,
  );
}

/** False for a checklist without items, which is never done. */
export function canBeDone(block: Block): boolean {
  return block.mode === 'manual' || block.items.length > 0;
}

export function sortByTime<Range extends TimeRange>(ranges: readonly Range[]): Range[] {
  return [...ranges].sort(
    (first, second) => first.startMin - second.startMin || second.endMin - first.endMin,
  );
}

/** Adds those of `addedBlocks` whose id is not in `blocks`. */
export function mergeBlocks(blocks: readonly Block[], addedBlocks: readonly Block[]): Block[] {
  return [...blocks, ...addedBlocks.filter(({ id }) => !blocks.some((block) => block.id === id))];
}

/** True for the same title in any language. */
export function hasSameTitle(first: Block, second: Block): boolean {
  return first.title === second.title || (first.titleKey !== null && first.titleKey === second.titleKey);
}

/** True for blocks with the same time and the same title, in any language. Each study block is distinct. */
export function isSameActivity(first: Block, second: Block): boolean {
  return (
    first.study === null &&
    first.startMin === second.startMin &&
    first.endMin === second.endMin &&
    hasSameTitle(first, second)
  );
}

/** Ranges are half-open: one that ends at 10:00 does not overlap one that starts at 10:00. */
export function rangesOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.startMin < second.endMin && second.startMin < first.endMin;
}

export function isInProgress({ startMin, endMin }: TimeRange, minuteOfDay: number): boolean {
  return startMin <= minuteOfDay && minuteOfDay < endMin;
}

/** Returns the unfinished block in progress that started last, otherwise the next unfinished one. */
export function findCurrentOrNextBlock(blocks: readonly Block[], minuteOfDay: number): Block | undefined {
  const openBlocks = sortByTime(blocks).filter((block) => !block.done && block.endMin > minuteOfDay);
  return openBlocks.filter((block) => isInProgress(block, minuteOfDay)).at(-1) ?? openBlocks[0];
}
