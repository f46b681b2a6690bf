import { showToast } from '@/components/Toast';
import { useNow } from '@/hooks/useNow';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { addCalendarDays, toCalendarDate, toInstant, type CalendarDate } from '@/utils/calendarDate';
import type { Block } from './block';
import { findMovableBlocks, getMoveDate } from './moveBlocks';
import { createPlannerStore } from './plannerStore';
import { useBlockActions } from './useBlockActions';
import { useBlocks } from './useBlocks';

export interface UnfinishedBlocks {
  blockCount: number;
  /** True today and yesterday once every one of the blocks has ended. */
  isOverdue: boolean;
  moveLabel: string;
  /** Confirms itself with a toast that offers Undo. */
  moveAll(): Promise<void>;
}

/** Returns undefined for a future day, and when no block can be moved. */
export function useUnfinishedBlocks(
  date: CalendarDate,
  blocks: readonly Block[],
): UnfinishedBlocks | undefined {
  const { t } = useTranslation();
  const { moveBlocks } = useFeatureStore(createPlannerStore);
  const { reportResult } = useBlockActions();
  const now = useNow('minute');
  const today = toCalendarDate(now);
  const targetDate = getMoveDate(date, today);
  const hasCandidates = date <= today && blocks.some((block) => !block.done);
  const target = useBlocks(hasCandidates ? targetDate : undefined);
  const movableBlocks = hasCandidates && !target.isLoading ? findMovableBlocks(blocks, target.blocks) : [];
  if (movableBlocks.length === 0) return undefined;
  const blockIds = movableBlocks.map(({ id }) => id);
  const targetKey = targetDate === today ? 'today' : 'tomorrow';

  return {
    blockCount: blockIds.length,
    isOverdue:
      date >= addCalendarDays(today, -1) &&
      movableBlocks.every(({ endMin }) => toInstant(date, endMin) <= now),
    moveLabel: t(`planner.unfinished.move.${targetKey}`),
    async moveAll() {
      if (!reportResult(await moveBlocks(blockIds, date, targetDate))) return;
      showToast({
        tone: 'success',
        message: t(`planner.unfinished.moved.${targetKey}`, { count: blockIds.length }),
        action: {
          label: t('common.undo'),
          onPress: () => void moveBlocks(blockIds, targetDate, date).then(reportResult),
        },
      });
    },
  };
}
