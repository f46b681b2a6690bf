import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { inspectFile } from './importFiles';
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
