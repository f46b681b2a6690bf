import { useCheckIns } from '@/features/goals/useGoals';
import { blockDayCollection } from '@/features/planner/block';
import { useToday } from '@/hooks/useNow';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { listUnreadPages } from './pageRanges';
import { studyPlanCollection, type StudyPlan } from './studyPlan';
import { countMissedPages, filterPlanBlocks, type StudyBlock } from './studySchedule';

export interface StudyPlanState {
  plan: StudyPlan;
  /** In order of time. */
  blocks: StudyBlock[];
  missedPageCount: number;
}

/** Returns undefined until the plan and its days have been read. */
export function useStudyPlan(goalId: string): StudyPlanState | undefined {
  const today = useToday();
  const { record: plan } = useRecord(studyPlanCollection, goalId);
  const { records: days, isLoading } = useRecords(blockDayCollection, plan?.blockDates ?? []);
  const checkIns = useCheckIns(goalId);
  if (!plan || isLoading) return undefined;
  const blocks = days.flatMap((day) => filterPlanBlocks(day.blocks, goalId));
  return { plan, blocks, missedPageCount: countMissedPages(listUnreadPages(plan, checkIns), blocks, today) };
}
