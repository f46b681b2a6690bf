import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { libraryFileCollection } from '@/features/library/libraryFile';
import { parseFileKeys, resolveFileKeys, type IndexEntry } from '@/features/library/libraryIndex';
import { useCollection } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';

/** Lists the attached files that are still in the Library, without reading their records. */
export function useAttachedEntries(fileIds: readonly string[]): IndexEntry[] {
  const { store } = useCollection(libraryFileCollection);
  const keys = useStore(
    store,
    useShallow((state) => resolveFileKeys(state.keys, fileIds)),
  );
  return parseFileKeys(keys);
}

/** Returns the name of the only attached file, a count of several, or undefined when there is none. */
export function useAttachmentSummary(fileIds: readonly string[]): string | undefined {
  const { t } = useTranslation();
  const entries = useAttachedEntries(fileIds);
  return entries.length > 1 ? t('library.fileCount', { count: entries.length }) : entries[0]?.name;
}
