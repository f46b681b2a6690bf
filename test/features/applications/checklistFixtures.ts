import type { DocumentDraft, Requirement } from '@/features/applications/checklist';
import { createChecklistStore } from '@/features/applications/checklistStore';
import { createTaskStore } from '@/features/tasks/taskStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';

export const PHOTO: Requirement = {
  format: 'jpg',
  widthPx: 200,
  heightPx: 230,
  minSizeKb: 20,
  maxSizeKb: 50,
};

/** Adds the task "Bank exam" with the documents. */
export async function addChecklist(runtime: AppRuntime, ...drafts: DocumentDraft[]) {
  const task = await runtime.getStore(createTaskStore).addTask({ title: 'Bank exam' });
  const store = runtime.getStore(createChecklistStore);
  for (const draft of drafts) await store.addDocument(task.id, draft);
  return { task, store, documents: await store.readDocuments(task.id) };
}
