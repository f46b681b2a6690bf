import { useToday } from '@/hooks/useNow';
import { useRecord, useRecordKeys, useRecords } from '@/hooks/useRecords';
import { filterGoalKeys, findGoalKeys, goalCollection, type Goal, type GoalGroup } from './goal';
import { countActiveStreaks } from './goalRules';

export function useGoals(group: GoalGroup): { goals: Goal[]; isLoading: boolean } {
  const keys = filterGoalKeys(useRecordKeys(goalCollection), group);
  const { records, isLoading } = useRecords(goalCollection, keys);
  return { goals: records, isLoading };
}

export function useGoal(goalId: string | undefined): { goal: Goal | undefined; isLoading: boolean } {
  const keys = useRecordKeys(goalCollection);
  const key = goalId === undefined ? undefined : findGoalKeys(keys, goalId)[0];
  const { record, isLoading } = useRecord(goalCollection, key);
  return { goal: record, isLoading };
}

export function useActiveStreakCount(): number {
  return countActiveStreaks(useGoals('active').goals, useToday());
}
