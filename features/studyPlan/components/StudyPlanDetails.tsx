import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SkeletonRows } from '@/components/SkeletonRows';
import { useAttachedEntries } from '@/features/attachments/useAttachments';
import type { Goal } from '@/features/goals/goal';
import { BlockFiles } from '@/features/planner/components/BlockFiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { useStudyPlan } from '../useStudyPlan';
import { PlanSchedule } from './PlanSchedule';
import { ReplanControls } from './ReplanControls';

/** The part of a goal's screen that shows its study plan. */
export function StudyPlanDetails({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation();
  const { plan, isLoading, blocks, missedPageCount } = useStudyPlan(goal.id);
  const isFileDeleted = useAttachedEntries(plan ? [plan.fileId] : []).length === 0;
  if (isLoading) return <SkeletonRows rowCount={3} />;
  if (!plan) return <Notice tone="danger" message={t('common.storage.unreadableRecord')} />;
  const isOpen = !goal.achieved && !goal.archived;
  const study = blocks.find((block) => !block.done)?.study ?? null;
  return (
    <>
      {isOpen && <ReplanControls plan={plan} missedPageCount={missedPageCount} />}
      {isOpen && isFileDeleted && (
        <Notice tone="neutral" icon="file-remove-outline" message={t('studyPlan.fileDeleted')} />
      )}
      <BlockFiles block={{ fileIds: [plan.fileId], study }} />
      {blocks.length > 0 && <PlanSchedule blocks={blocks} />}
    </>
  );
}

/** Opens Focus on the earliest unfinished block. */
export function StudyNowButton({ goalId }: { goalId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nextBlock = useStudyPlan(goalId).blocks.find((block) => !block.done);
  return (
    <Button
      icon="timer-outline"
      label={t('planner.block.startFocus')}
      isDisabled={!nextBlock}
      onPress={() => navigation.navigate('Focus', { date: nextBlock?.date, blockId: nextBlock?.id })}
    />
  );
}
