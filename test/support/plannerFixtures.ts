import { palette } from '@/constants/theme';
import type { Block } from '@/features/planner/block';
import { createBlock, createItemDraft } from '@/features/planner/blockRules';
import { createPlannerStore } from '@/features/planner/plannerStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';

export const TODAY = '2027-01-11';

/** Returns a block titled "Polity" from 09:00 to 10:00 today. With `itemTexts` it is a checklist block. */
export function createTestBlock({
  itemTexts,
  ...changes
}: Partial<Block> & { itemTexts?: string[] } = {}): Block {
  const block = createBlock(
    TODAY,
    {
      startMin: 540,
      endMin: 600,
      title: 'Polity',
      titleKey: null,
      icon: 'book-open-variant',
      color: palette.indigo,
      mode: itemTexts ? 'checklist' : 'manual',
      reminderLeadMin: null,
    },
    itemTexts?.map((text) => createItemDraft(text)),
  );
  return { ...block, ...changes };
}

export async function saveBlocks(runtime: AppRuntime, blocks: Block[]) {
  for (const block of blocks) await runtime.getStore(createPlannerStore).saveBlock(block);
}
