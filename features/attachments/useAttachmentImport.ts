import { libraryFileCollection } from '@/features/library/libraryFile';
import { parseFileKeys } from '@/features/library/libraryIndex';
import { useFileImport, type FileImport } from '@/features/library/useFileImport';
import { useCollection, useRecordKeys } from '@/hooks/useRecords';

/** Imports files from the phone into the Library, and passes the ids that the import added to `onImported`. */
export function useAttachmentImport(onImported: (fileIds: string[]) => void): FileImport {
  const collection = useCollection(libraryFileCollection);
  const keysAtStart = useRecordKeys(libraryFileCollection);
  // An import keeps the callback of the render in which it started.
  return useFileImport(() => {
    const previousIds = new Set(parseFileKeys(keysAtStart).map(({ id }) => id));
    const ids = parseFileKeys(collection.listKeys()).map(({ id }) => id);
    onImported(ids.filter((id) => !previousIds.has(id)));
  });
}
