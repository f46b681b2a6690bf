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
import { getNextOccurrence } from './taskRules';

export interface Completion {
  /** Undefined unless the task repeats. */
  nextDueAt?: string;
  /** Settles when the change is stored, or queued for a retry. */
  write: Promise<unknown>;
  undoCompletion(): Promise<unknown>;
}

export interface TaskStore {
  readOpenTasks(): Promise<Task[]>;
  /** Resolves to undefined when the task is deleted or unreadable. */
  readTask(taskId: string): Promise<Task | undefined>;
  hasTask(taskId: string): boolean;
  /** Both dates are inclusive. Reads no record. */
  countDoneTasks(startDate: CalendarDate, endDate: CalendarDate): number;
  addTask(draft: TaskDraft): Promise<Task>;
  updateTask(taskId: string, changes: Partial<TaskDraft>): Promise<void>;
  /** A repeating task leaves a done copy and moves to its next occurrence. */
  setTaskDone(taskId: string, isDone: boolean): Promise<void>;
  /**
   * Completes `task`, as read by the caller, so that a repeated call changes nothing more. For a repeating task,
   * `dueAt` names the occurrence; the missed ones before it are skipped.
   */
  completeTask(task: Task, dueAt?: string | null): Completion;
  deleteTask(taskId: string): Promise<void>;
  /** Stores `task` as it is, which undoes its deletion, move or reopening. */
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

  async function deleteTask(taskId: string): Promise<void> {
    await Promise.all(findKeys(taskId).map((key) => collection.remove(key)));
  }

  function completeTask(task: Task, dueAt = task.dueAt): Completion {
    const doneAt = clock.getNow().toISOString();
    const doneTask = { ...task, done: true, doneAt, snooze: null };
    const next = getNextOccurrence(task, dueAt !== null && dueAt > doneAt ? dueAt : doneAt);
    if (!next || dueAt === null) {
      return { write: saveTask(doneTask), undoCompletion: () => saveTask(task) };
    }
    // The id is derived from the occurrence, so completing it again after a kill replaces the copy.
    const copy = { ...doneTask, id: `${task.id}_${Date.parse(dueAt)}`, dueAt, recurrence: null };
    return {
      write: Promise.all([saveTask(copy), saveTask({ ...task, ...next, snooze: null })]),
      nextDueAt: next.dueAt,
      undoCompletion: () => Promise.all([saveTask(task), deleteTask(copy.id)]),
    };
  }

  return {
    completeTask,
    deleteTask,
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
      if (!task) return;
      const updatedTask = { ...task, ...changes };
      const isRescheduled =
        updatedTask.dueAt !== task.dueAt || updatedTask.reminderLeadMin !== task.reminderLeadMin;
      await saveTask(isRescheduled ? { ...updatedTask, snooze: null } : updatedTask);
    },
    async setTaskDone(taskId, isDone) {
      const task = await readTask(taskId);
      if (!task || task.done === isDone) return;
      await (isDone ? completeTask(task).write : saveTask({ ...task, done: false, doneAt: null }));
    },
  };
}
