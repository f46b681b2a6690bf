import { showUndoToast } from '@/components/showUndoToast';
import { useFeatureStore, useServices } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { getMinuteOfDay, toInstant, type CalendarDate } from '@/utils/calendarDate';
import { showCompletionToast } from './showCompletionToast';
import type { Task } from './task';
import { END_OF_DAY_MIN, getNextOccurrence } from './taskRules';
import { createTaskStore } from './taskStore';

interface TaskActions {
  toggleDone(): void;
  deleteTask(): void;
  /** Moves a repeating task to its next occurrence without completing it. */
  skipOccurrence(): void;
  /** Keeps the time of day. Of a repeating task, only the current occurrence moves. */
  moveTask(date: CalendarDate): void;
}

/** Each action confirms itself with a toast that offers Undo. */
export function useTaskActions(task: Task): TaskActions {
  const store = useFeatureStore(createTaskStore);
  const { clock } = useServices();
  const translation = useTranslation();
  const { t } = translation;
  const restoreTask = (): Promise<boolean> => store.saveTask(task);
  return {
    toggleDone() {
      if (!task.done) return showCompletionToast(translation, store.completeTask(task), clock.getNow());
      void store.setTaskDone(task.id, false);
      showUndoToast(t, 'tasks.toasts.reopened', restoreTask);
    },
    skipOccurrence() {
      void store.updateTask(task.id, { ...getNextOccurrence(task, clock.getNow().toISOString()) });
      showUndoToast(t, 'tasks.toasts.skipped', restoreTask);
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
