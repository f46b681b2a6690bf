import { showToast } from '@/components/Toast';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { MAX_BLOCKS_PER_DAY, type Block } from './block';
import { getBlockTitle } from './blockText';
import { createPlannerStore, type DayChangeResult } from './plannerStore';

interface BlockActions {
  /** Explains a refused change, and returns true when the change was made. */
  reportResult(result: DayChangeResult): boolean;
  deleteWithUndo(block: Block): void;
}

export function useBlockActions(): BlockActions {
  const { t } = useTranslation();
  const { deleteBlock, saveBlock } = useFeatureStore(createPlannerStore);

  function reportResult(result: DayChangeResult): boolean {
    // The repository reports an unreadable day itself.
    if (result === 'dayFull')
      showToast({ tone: 'danger', message: t('planner.day.full', { count: MAX_BLOCKS_PER_DAY }) });
    return result === 'changed';
  }

  return {
    reportResult,
    deleteWithUndo(block) {
      void deleteBlock(block);
      showToast({
        icon: 'trash-can-outline',
        message: t('planner.block.deleted', { title: getBlockTitle(block, t) }),
        action: { label: t('common.undo'), onPress: () => void saveBlock(block).then(reportResult) },
      });
    },
  };
}
