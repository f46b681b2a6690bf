import { useToday } from '@/hooks/useNow';
import { useRecord, useRecordKeys, useRecords } from '@/hooks/useRecords';
import {
  checkInCollection,
  type GoalCheckIn,
  filterGoalKeys,
  findGoalKeys,
  goalCollection,
  type Goal,
  type GoalGroup,
} from './goal';
import { countActiveStreaks } from './goalRules';

export function useGoals(group: GoalGroup): { goals: Goal[]; isLoading: boolean } {
  const keys = filterGoalKeys(useRecordKeys(goalCollection), group);
  const { records, isLoading } = useRecords(goalCollection, keys);
  return { goals: records, isLoading };
}

export function useGoal(goalId: string | undefined): ReturnType<typeof useRecord<Goal>> {
  const keys = useRecordKeys(goalCollection);
  return useRecord(goalCollection, goalId === undefined ? undefined : findGoalKeys(keys, goalId)[0]);
}

/** Reads every month of the goal. */
export function useCheckIns(goalId: string): GoalCheckIn[] {
  return useRecords(checkInCollection, useRecordKeys(checkInCollection, `${goalId}/`)).records.flat();
}

export function useActiveStreakCount(): number {
  return countActiveStreaks(useGoals('active').goals, useToday());
}
