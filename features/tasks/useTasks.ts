import { useNow } from '@/hooks/useNow';
import { useRecord, useRecordKeys, useRecords } from '@/hooks/useRecords';
import { findTaskKeys, OPEN_TASK_PREFIX, taskCollection, type Task } from './task';
import { groupOpenTasks, type TaskGroups } from './taskRules';

export function useOpenTaskGroups(): { groups: TaskGroups; isLoading: boolean } {
  const { records, isLoading } = useRecords(taskCollection, useRecordKeys(taskCollection, OPEN_TASK_PREFIX));
  return { groups: groupOpenTasks(records, useNow('minute')), isLoading };
}

/** Returns the open tasks that are due by the end of today, overdue tasks first. */
export function useTasksDueToday(): { tasks: Task[]; isLoading: boolean } {
  const { groups, isLoading } = useOpenTaskGroups();
  return { tasks: [...groups.overdue, ...groups.today], isLoading };
}

export function useTask(taskId: string | undefined): ReturnType<typeof useRecord<Task>> {
  const keys = useRecordKeys(taskCollection);
  return useRecord(taskCollection, taskId === undefined ? undefined : findTaskKeys(keys, taskId).at(-1));
}
