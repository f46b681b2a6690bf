import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useCollection, useRecord, useRecordKeys, useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useRuntime';
import {
  libraryFileCollection,
  RECENT_FILES_KEY,
  recentFilesCollection,
  type LibraryFile,
} from './libraryFile';
import { parseFileKeys, resolveFileKeys, type IndexEntry } from './libraryIndex';

export interface LibraryFiles {
  files: LibraryFile[];
  isLoading: boolean;
}

function useFileKeys(ids: readonly string[]): string[] {
  const { store } = useCollection(libraryFileCollection);
  return useStore(
    store,
    useShallow((state) => resolveFileKeys(state.keys, ids)),
  );
}

/** Reads the records in the order of `ids` and follows their changes. Deleted files are left out. */
export function useLibraryFiles(ids: readonly string[]): LibraryFiles {
  const { records, isLoading } = useRecords(libraryFileCollection, useFileKeys(ids));
  return { files: records, isLoading };
}

/** Lists every file without reading a record. */
export function useLibraryIndex(): IndexEntry[] {
  return parseFileKeys(useRecordKeys(libraryFileCollection));
}

/** Lists the opened files, latest first, without reading their records. */
export function useRecentEntries(): { entries: IndexEntry[]; isLoading: boolean } {
  const { record, isLoading } = useRecord(recentFilesCollection, RECENT_FILES_KEY);
  return { entries: parseFileKeys(useFileKeys(record?.fileIds ?? [])), isLoading };
}

/** Reads the `count` files that were opened last. */
export function useRecentFiles(count: number): LibraryFiles {
  const recent = useRecentEntries();
  const { files, isLoading } = useLibraryFiles(recent.entries.slice(0, count).map(({ id }) => id));
  return { files, isLoading: isLoading || recent.isLoading };
}

/** True when the record exists and its file does not, as after a restore without files. */
export function useIsFileMissing(file: LibraryFile | undefined): boolean {
  const { fileStore } = useServices();
  return file !== undefined && fileStore.getFileSize(file.uri) === null;
}
