import type { LibraryFile } from '@/features/library/libraryFile';
import { useLibraryFiles } from '@/features/library/useLibraryFiles';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { checklistCollection, type RequiredDocument } from './checklist';

export interface ChecklistItem {
  document: RequiredDocument;
  /** The verified file, while it is in the Library and on the phone. An item with one is checked. */
  file: LibraryFile | undefined;
}

export interface Checklist {
  items: ChecklistItem[];
  readyCount: number;
  isLoading: boolean;
  isUnreadable: boolean;
}

export function useChecklist(taskId: string | undefined): Checklist {
  const { fileStore } = useServices();
  const { record, isLoading, isUnreadable } = useRecord(checklistCollection, taskId);
  const documents = record?.documents ?? [];
  const library = useLibraryFiles(documents.flatMap(({ fileId }) => fileId ?? []));
  const files = library.files.filter(({ uri }) => fileStore.getFileSize(uri) !== null);
  const items = documents.map((document) => ({
    document,
    file: files.find(({ id }) => id === document.fileId),
  }));
  return {
    items,
    readyCount: items.filter(({ file }) => file).length,
    isLoading: isLoading || library.isLoading,
    isUnreadable,
  };
}

/** Returns, for example, "2 of 4 documents ready", or undefined when the task lists no documents. */
export function useChecklistSummary(taskId: string | undefined): string | undefined {
  const { t } = useTranslation();
  const { items, readyCount, isLoading } = useChecklist(taskId);
  if (isLoading || items.length === 0) return undefined;
  return t('applications.progress', { readyCount, count: items.length });
}
