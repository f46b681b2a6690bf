import type { Task } from '@/features/tasks/task';
import { useTask } from '@/features/tasks/useTasks';
import { useChecklist, type ChecklistItem } from './useChecklist';

interface RequiredDocumentState {
  task: Task | undefined;
  item: ChecklistItem | undefined;
  isLoading: boolean;
  isUnreadable: boolean;
}

export function useRequiredDocument(taskId: string, documentId: string | undefined): RequiredDocumentState {
  const task = useTask(taskId);
  const checklist = useChecklist(taskId);
  return {
    task: task.record,
    item: checklist.items.find(({ document }) => document.id === documentId),
    isLoading: task.isLoading || checklist.isLoading,
    isUnreadable: task.isUnreadable || checklist.isUnreadable,
  };
}
