import { createTaskStore } from '@/features/tasks/taskStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createId } from '@/utils/createId';
import {
  checklistCollection,
  isSameRequirement,
  MAX_DOCUMENT_COUNT,
  type DocumentDraft,
  type RequiredDocument,
} from './checklist';

export interface ChecklistStore {
  readDocuments(taskId: string): Promise<RequiredDocument[]>;
  addDocument(taskId: string, draft: DocumentDraft): Promise<RequiredDocument>;
  /** A changed requirement unchecks the document; a changed name does not. */
  updateDocument(taskId: string, documentId: string, draft: DocumentDraft): Promise<boolean>;
  /** `fileId` must have been verified against the document's requirement. */
  checkDocument(taskId: string, documentId: string, fileId: string): Promise<boolean>;
  removeDocument(taskId: string, documentId: string): Promise<boolean>;
  /** Undoes a removal. Does nothing when the checklist is full. */
  insertDocument(taskId: string, document: RequiredDocument, index: number): Promise<boolean>;
  /** Returns the tasks whose checklists use any of the Library files. */
  findTaskIds(fileIds: readonly string[]): Promise<string[]>;
  /** A checklist outlives its task until this runs at the next launch, so that Undo restores both. */
  removeOrphanedChecklists(): Promise<void>;
}

export function createChecklistStore(runtime: AppRuntime): ChecklistStore {
  const collection = runtime.repository.getCollection(checklistCollection);
  const { hasTask } = runtime.getStore(createTaskStore);

  async function readDocuments(taskId: string): Promise<RequiredDocument[]> {
    return (await collection.read(taskId))?.documents ?? [];
  }

  function updateDocuments(
    taskId: string,
    getNextDocuments: (documents: RequiredDocument[]) => RequiredDocument[],
  ): Promise<boolean> {
    return collection.update(taskId, (checklist) => {
      const documents = getNextDocuments(checklist?.documents ?? []);
      return documents.length > 0 ? { documents } : undefined;
    });
  }

  function replaceDocument(
    taskId: string,
    documentId: string,
    getNextDocument: (document: RequiredDocument) => RequiredDocument,
  ): Promise<boolean> {
    return updateDocuments(taskId, (documents) =>
      documents.map((document) => (document.id === documentId ? getNextDocument(document) : document)),
    );
  }

  const insertDocument: ChecklistStore['insertDocument'] = (taskId, document, index) =>
    updateDocuments(taskId, (documents) =>
      documents.length < MAX_DOCUMENT_COUNT
        ? [...documents.slice(0, index), document, ...documents.slice(index)]
        : documents,
    );

  return {
    readDocuments,
    insertDocument,
    async addDocument(taskId, draft) {
      const document = { ...draft, id: createId(), fileId: null };
      await insertDocument(taskId, document, MAX_DOCUMENT_COUNT);
      return document;
    },
    updateDocument: (taskId, documentId, draft) =>
      replaceDocument(taskId, documentId, (document) => ({
        ...document,
        ...draft,
        fileId: isSameRequirement(document.requirement, draft.requirement) ? document.fileId : null,
      })),
    checkDocument: (taskId, documentId, fileId) =>
      replaceDocument(taskId, documentId, (document) => ({ ...document, fileId })),
    removeDocument: (taskId, documentId) =>
      updateDocuments(taskId, (documents) => documents.filter(({ id }) => id !== documentId)),
    async findTaskIds(fileIds) {
      const taskIds = collection.listKeys().filter(hasTask);
      const documentLists = await Promise.all(taskIds.map(readDocuments));
      return taskIds.filter((_, index) =>
        documentLists[index]?.some(({ fileId }) => fileId !== null && fileIds.includes(fileId)),
      );
    },
    async removeOrphanedChecklists() {
      const orphanedIds = collection.listKeys().filter((taskId) => !hasTask(taskId));
      await Promise.all(orphanedIds.map((taskId) => collection.remove(taskId)));
    },
  };
}
