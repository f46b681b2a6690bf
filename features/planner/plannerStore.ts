import { createFocusStore } from '@/features/focus/focusStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { CalendarDate } from '@/utils/calendarDate';
import { blockDayCollection, MAX_BLOCKS_PER_DAY, type Block } from './block';
import { mergeBlocks, sortByTime, withDone, withItemChecked } from './blockRules';

/** `changed` holds when the write failed too, because the change is kept in memory and retried. */
export type DayChangeResult = 'changed' | 'dayFull' | 'unreadable';
export type BlockReference = Pick<Block, 'date' | 'id'>;

export interface BlockEdit {
  block: Block;
  /** The part after midnight of a block that was split. */
  nextDayBlock?: Block;
}

export interface PlannerStore {
  readBlocks(date: CalendarDate): Promise<Block[]>;
  /** Replaces a day's blocks with the result of `getNextBlocks`, in one write. */
  updateBlocks(date: CalendarDate, getNextBlocks: (blocks: Block[]) => Block[]): Promise<DayChangeResult>;
  /** Adds the block to its date, or replaces the block there that has its id. */
  saveBlock(block: Block): Promise<DayChangeResult>;
  /** Saves every part of an edit or none. `storedBlock` is removed when the block moved to another date. */
  saveEdit(edit: BlockEdit, storedBlock?: BlockReference): Promise<DayChangeResult>;
  /** Moves the blocks with `blockIds`. A kill leaves each of them on at least one of the two dates. */
  moveBlocks(
    blockIds: readonly string[],
    sourceDate: CalendarDate,
    targetDate: CalendarDate,
  ): Promise<DayChangeResult>;
  deleteBlock(block: BlockReference): Promise<DayChangeResult>;
  setBlockDone(block: BlockReference, done: boolean): Promise<DayChangeResult>;
  setItemChecked(block: BlockReference, itemId: string, checked: boolean): Promise<DayChangeResult>;
}

export function createPlannerStore(runtime: AppRuntime): PlannerStore {
  const { clock } = runtime.services;
  const days = runtime.repository.getCollection(blockDayCollection);
  const { relinkSession } = runtime.getStore(createFocusStore);
  const readBlocks: PlannerStore['readBlocks'] = async (date) => (await days.read(date))?.blocks ?? [];

  const updateBlocks: PlannerStore['updateBlocks'] = async (date, getNextBlocks) => {
    let result: DayChangeResult = 'unreadable';
    await days.update(date, (day) => {
      const blocks = sortByTime(getNextBlocks(day?.blocks ?? []));
      result = blocks.length > MAX_BLOCKS_PER_DAY ? 'dayFull' : 'changed';
      if (result === 'dayFull') return day;
      return blocks.length === 0 ? undefined : { ...day, date, blocks };
    });
    return result;
  };

  const updateBlock = (
    { date, id }: BlockReference,
    getNextBlock: (block: Block) => Block,
  ): Promise<DayChangeResult> =>
    updateBlocks(date, (blocks) => blocks.map((block) => (block.id === id ? getNextBlock(block) : block)));

  const saveBlock: PlannerStore['saveBlock'] = (savedBlock) =>
    updateBlocks(savedBlock.date, (blocks) =>
      blocks.some(({ id }) => id === savedBlock.id)
        ? blocks.map((block) => (block.id === savedBlock.id ? savedBlock : block))
        : [...blocks, savedBlock],
    );

  const deleteBlock: PlannerStore['deleteBlock'] = ({ date, id }) =>
    updateBlocks(date, (blocks) => blocks.filter((block) => block.id !== id));

  /** Runs after the blocks have been added to `targetDate`. */
  const completeMove: PlannerStore['moveBlocks'] = async (blockIds, sourceDate, targetDate) => {
    await relinkSession(blockIds, targetDate);
    return updateBlocks(sourceDate, (blocks) => blocks.filter(({ id }) => !blockIds.includes(id)));
  };

  return {
    readBlocks,
    updateBlocks,
    saveBlock,
    async saveEdit({ block, nextDayBlock }, storedBlock) {
      const nextDayResult = nextDayBlock ? await saveBlock(nextDayBlock) : 'changed';
      if (nextDayResult !== 'changed') return nextDayResult;
      const result = await saveBlock(block);
      if (result !== 'changed' && nextDayBlock) await deleteBlock(nextDayBlock);
      if (result === 'changed' && storedBlock && storedBlock.date !== block.date)
        await completeMove([block.id], storedBlock.date, block.date);
      return result;
    },
    async moveBlocks(blockIds, sourceDate, targetDate) {
      const movedBlocks = (await readBlocks(sourceDate))
        .filter(({ id }) => blockIds.includes(id))
        .map((block) => ({ ...block, date: targetDate }));
      const result = await updateBlocks(targetDate, (blocks) => mergeBlocks(movedBlocks, blocks));
      const movedIds = movedBlocks.map(({ id }) => id);
      return result === 'changed' ? completeMove(movedIds, sourceDate, targetDate) : result;
    },
    deleteBlock,
    setBlockDone: (reference, done) =>
      updateBlock(reference, (block) => withDone(block, done, clock.getNow())),
    setItemChecked: (reference, itemId, checked) =>
      updateBlock(reference, (block) => withItemChecked(block, itemId, checked, clock.getNow())),
  };
}
