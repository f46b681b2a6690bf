import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { inspectFile } from './importFiles';
import { libraryFileCollection } from './libraryFile';
import { getFileKey, type IndexEntry } from './libraryIndex';
import { createLibraryStore } from './libraryStore';

/**
 * Lists the stored files that have no record, under `name`, and returns their count. The system can reset the
 * key-value store, and the process can end between moving a file and writing its record.
 */
export async function recoverFiles(runtime: AppRuntime, name: string): Promise<number> {
  const library = runtime.getStore(createLibraryStore);
  let recoveredCount = 0;
  for (const path of await library.findUnlistedPaths()) {
    try {
      const { file } = await inspectFile(runtime.services, path, name);
      await library.addFiles([file]);
      recoveredCount += 1;
    } catch {
      // A file that cannot be identified or moved stays where it is.
    }
  }
  return recoveredCount;
}

/** Sets an unreadable record aside and lists its file again, under the name in its key. */
export async function rebuildRecord(runtime: AppRuntime, entry: IndexEntry): Promise<void> {
  const isSetAside = await runtime.repository
    .getCollection(libraryFileCollection)
    .setAside(getFileKey(entry));
  if (isSetAside) await recoverFiles(runtime, entry.name);
}
