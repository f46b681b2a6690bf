import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { CalendarDate } from '@/utils/calendarDate';
import { blockDayCollection, MAX_BLOCKS_PER_DAY, type Block } from './block';
import { sortByTime, withDone, withItemChecked } from './blockRules';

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
  deleteBlock(block: BlockReference): Promise<DayChangeResult>;
  setBlockDone(block: BlockReference, done: boolean): Promise<DayChangeResult>;
  setItemChecked(block: BlockReference, itemId: string, checked: boolean): Promise<DayChangeResult>;
}

export function createPlannerStore({ repository, services: { clock } }: AppRuntime): PlannerStore {
  const days = repository.getCollection(blockDayCollection);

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

  return {
    readBlocks: async (date) => (await days.read(date))?.blocks ?? [],
    updateBlocks,
    saveBlock,
    async saveEdit({ block, nextDayBlock }, storedBlock) {
      const nextDayResult = nextDayBlock ? await saveBlock(nextDayBlock) : 'changed';
      if (nextDayResult !== 'changed') return nextDayResult;
      const result = await saveBlock(block);
      if (result !== 'changed' && nextDayBlock) await deleteBlock(nextDayBlock);
      if (result === 'changed' && storedBlock && storedBlock.date !== block.date)
        await deleteBlock(storedBlock);
      return result;
    },
    deleteBlock,
    setBlockDone: (reference, done) =>
      updateBlock(reference, (block) => withDone(block, done, clock.getNow())),
    setItemChecked: (reference, itemId, checked) =>
      updateBlock(reference, (block) => withItemChecked(block, itemId, checked, clock.getNow())),
  };
}
