import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { CheckButton } from '@/components/CheckButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import type { Block } from '@/features/planner/block';
import { canBeDone } from '@/features/planner/blockRules';
import { getBlockTitle } from '@/features/planner/blockText';
import { createPlannerStore } from '@/features/planner/plannerStore';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { clamp } from '@/utils/clamp';

const COLLAPSED_ROW_COUNT = 7;

/** Lists a plan's blocks. Until it is expanded, it starts one block before the first unfinished one. */
export function PlanSchedule({ blocks }: { blocks: readonly Block[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && blocks.length > COLLAPSED_ROW_COUNT;
  // Fixed on opening, so that no row moves away from the finger that has just checked it.
  const [nextIndex] = useState(() => blocks.findIndex((block) => !block.done));
  const startIndex = clamp(nextIndex - 1, 0, blocks.length - COLLAPSED_ROW_COUNT);
  const shownBlocks = isCollapsed ? blocks.slice(startIndex, startIndex + COLLAPSED_ROW_COUNT) : blocks;
  return (
    <>
      <SectionTitle
        title={t('studyPlan.schedule')}
        action={
          isCollapsed ? { label: t('studyPlan.showAll'), onPress: () => setIsExpanded(true) } : undefined
        }
      />
      <RowGroup>
        {shownBlocks.map((block) => (
          <ScheduleRow key={`${block.date}/${block.id}`} block={block} />
        ))}
      </RowGroup>
    </>
  );
}

function ScheduleRow({ block }: { block: Block }): ReactNode {
  const { t, formatRelativeDate, formatTime } = useTranslation();
  const navigation = useAppNavigation();
  const { setBlockDone } = useFeatureStore(createPlannerStore);
  const today = useToday();
  const { id: blockId, date, done } = block;
  const title = getBlockTitle(block, t);
  return (
    <ListRow
      title={title}
      titleColor={done ? 'textSecondary' : 'text'}
      subtitle={`${formatRelativeDate(date, today)} · ${formatTime(block.startMin)}`}
      trailing={!done && date < today && <Badge tone="warning" label={t('studyPlan.missedBadge')} />}
      onPress={() => navigation.navigate('BlockEditor', { date, blockId })}
      control={
        canBeDone(block) && (
          <CheckButton
            label={t('planner.block.done', { title })}
            isChecked={done}
            onChange={(isDone) => void setBlockDone(block, isDone)}
          />
        )
      }
    />
  );
}
