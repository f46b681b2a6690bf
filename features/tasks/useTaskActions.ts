import { showUndoToast } from '@/components/showUndoToast';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { getMinuteOfDay, toInstant, type CalendarDate } from '@/utils/calendarDate';
import type { Task } from './task';
import { END_OF_DAY_MIN } from './taskRules';
import { createTaskStore } from './taskStore';

interface TaskActions {
  toggleDone(): void;
  deleteTask(): void;
  /** Keeps the time of day. */
  moveTask(date: CalendarDate): void;
}

/** Each action confirms itself with a toast that offers Undo. */
export function useTaskActions(task: Task): TaskActions {
  const store = useFeatureStore(createTaskStore);
  const { t } = useTranslation();
  const restoreTask = (): Promise<boolean> => store.saveTask(task);
  return {
    toggleDone() {
      void store.setTaskDone(task.id, !task.done);
      showUndoToast(t, task.done ? 'tasks.toasts.reopened' : 'tasks.toasts.completed', restoreTask);
    },
    deleteTask() {
      void store.deleteTask(task.id);
      showUndoToast(t, 'tasks.toasts.deleted', restoreTask);
    },
    moveTask(date) {
      const minuteOfDay = task.dueAt === null ? END_OF_DAY_MIN : getMinuteOfDay(new Date(task.dueAt));
      void store.updateTask(task.id, { dueAt: toInstant(date, minuteOfDay).toISOString() });
      showUndoToast(t, 'tasks.toasts.moved', restoreTask);
    },
  };
}
