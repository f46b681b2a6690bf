import { useCheckIns } from '@/features/goals/useGoals';
import { blockDayCollection } from '@/features/planner/block';
import { useToday } from '@/hooks/useNow';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { listUnreadPages } from './pageRanges';
import { studyPlanCollection, type StudyPlan } from './studyPlan';
import { countMissedPages, filterPlanBlocks, type StudyBlock } from './studySchedule';

export interface StudyPlanState {
  /** Undefined while it loads, and when its record is unreadable. */
  plan: StudyPlan | undefined;
  isLoading: boolean;
  /** In order of time. */
  blocks: StudyBlock[];
  missedPageCount: number;
}

export function useStudyPlan(goalId: string): StudyPlanState {
  const today = useToday();
  const { record: plan, isLoading: isPlanLoading } = useRecord(studyPlanCollection, goalId);
  const { records: days, isLoading } = useRecords(blockDayCollection, plan?.blockDates ?? []);
  const checkIns = useCheckIns(goalId);
  const blocks = days.flatMap((day) => filterPlanBlocks(day.blocks, goalId));
  const missedPageCount = plan ? countMissedPages(listUnreadPages(plan, checkIns), blocks, today) : 0;
  return { plan, isLoading: isPlanLoading || isLoading, blocks, missedPageCount };
}
