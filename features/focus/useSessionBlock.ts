import type { Block } from '@/features/planner/block';
import { useBlocks } from '@/features/planner/useBlocks';
import type { FocusSession } from './focusSession';

/** Returns undefined for a session without a block, and when its block has been deleted. */
export function useSessionBlock({ blockDate, blockId }: FocusSession): Block | undefined {
  return useBlocks(blockDate ?? undefined).blocks.find((block) => block.id === blockId);
}
