import { createChecklistStore } from '@/features/applications/checklistStore';
import { blockDayCollection, type Block } from '@/features/planner/block';
import { filterDoneKeys, taskCollection, type Task } from '@/features/tasks/task';
import { createTaskStore } from '@/features/tasks/taskStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { addCalendarDays, toCalendarDate, toInstant } from '@/utils/calendarDate';

/** Older done tasks and past blocks are not read, so the search costs the same after years of use. */
const PAST_DAY_COUNT = 30;

export interface FileUses {
  /** Open tasks first, then done tasks with the latest first. */
  tasks: Task[];
  /** From today onward, then past blocks with the latest first. */
  blocks: Block[];
}

/** Finds the open, planned and recent records that have one of `fileIds` attached or in their checklist. */
export async function findFileUses(runtime: AppRuntime, fileIds: readonly string[]): Promise<FileUses> {
  const taskRecords = runtime.repository.getCollection(taskCollection);
  const dayRecords = runtime.repository.getCollection(blockDayCollection);
  const today = toCalendarDate(runtime.services.clock.getNow());
  const startDate = addCalendarDays(today, -PAST_DAY_COUNT);
  const doneKeys = filterDoneKeys(taskRecords.listKeys(), toInstant(startDate).toISOString()).reverse();
  const plannedDates = dayRecords.listKeys().filter((date) => date >= today);
  const pastDates = dayRecords.listKeys().filter((date) => date >= startDate && date < today);
  const [openTasks, doneTasks, days, checklistTaskIds] = await Promise.all([
    runtime.getStore(createTaskStore).readOpenTasks(),
    taskRecords.scanMany(doneKeys),
    dayRecords.scanMany([...plannedDates, ...pastDates.reverse()]),
    runtime.getStore(createChecklistStore).findTaskIds(fileIds),
  ]);
  const hasFile = (record: Task | Block): boolean => record.fileIds.some((id) => fileIds.includes(id));
  return {
    tasks: [...openTasks, ...doneTasks].filter((task) => hasFile(task) || checklistTaskIds.includes(task.id)),
    blocks: days.flatMap(({ blocks }) => blocks).filter(hasFile),
  };
}
