import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { moveRecord } from '@/services/storage/moveRecord';
import { addCalendarDays, toInstant, type CalendarDate } from '@/utils/calendarDate';
import { createId } from '@/utils/createId';
import {
  filterDoneKeys,
  findTaskKeys,
  getTaskKey,
  OPEN_TASK_PREFIX,
  taskCollection,
  type Task,
  type TaskDraft,
} from './task';

export interface TaskStore {
  readOpenTasks(): Promise<Task[]>;
  /** Resolves to undefined when the task is deleted or unreadable. */
  readTask(taskId: string): Promise<Task | undefined>;
  hasTask(taskId: string): boolean;
  /** Both dates are inclusive. Reads no record. */
  countDoneTasks(startDate: CalendarDate, endDate: CalendarDate): number;
  addTask(draft: TaskDraft): Promise<Task>;
  updateTask(taskId: string, changes: Partial<TaskDraft>): Promise<void>;
  setTaskDone(taskId: string, isDone: boolean): Promise<void>;
  deleteTask(taskId: string): Promise<void>;
  /** Stores `task` as it is, which undoes its deletion, completion or reopening. */
  saveTask(task: Task): Promise<boolean>;
}

export function createTaskStore({ repository, services: { clock } }: AppRuntime): TaskStore {
  const collection = repository.getCollection(taskCollection);
  const findKeys = (taskId: string): string[] => findTaskKeys(collection.store.getState().keys, taskId);
  const saveTask = (task: Task): Promise<boolean> =>
    moveRecord(collection, findKeys(task.id), getTaskKey(task), task);

  async function readTask(taskId: string): Promise<Task | undefined> {
    return (await collection.readMany(findKeys(taskId))).at(-1);
  }

  return {
    readOpenTasks: () => collection.readMany(collection.listKeys(OPEN_TASK_PREFIX)),
    readTask,
    saveTask,
    hasTask: (taskId) => collection.hasKey(OPEN_TASK_PREFIX + taskId) || findKeys(taskId).length > 0,
    countDoneTasks(startDate, endDate) {
      const startAt = toInstant(startDate).toISOString();
      const endAt = toInstant(addCalendarDays(endDate, 1)).toISOString();
      return filterDoneKeys(collection.store.getState().keys, startAt, endAt).length;
    },
    async addTask(draft) {
      const createdAt = clock.getNow().toISOString();
      const task = taskCollection.schema.cast({ ...draft, id: createId(), createdAt });
      await saveTask(task);
      return task;
    },
    async updateTask(taskId, changes) {
      const task = await readTask(taskId);
      if (task) await saveTask({ ...task, ...changes });
    },
    async setTaskDone(taskId, isDone) {
      const task = await readTask(taskId);
      if (!task || task.done === isDone) return;
      await saveTask({ ...task, done: isDone, doneAt: isDone ? clock.getNow().toISOString() : null });
    },
    async deleteTask(taskId) {
      await Promise.all(findKeys(taskId).map((key) => collection.remove(key)));
    },
  };
}
