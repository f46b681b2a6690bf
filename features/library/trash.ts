import type { FilePath, FileStore } from '@/services/interfaces/FileStore';
import { LIBRARY_DIRECTORY } from './libraryFile';

/** Holds deleted files while Undo is offered. It is not under `cache/`, which the system may purge meanwhile. */
const TRASH_DIRECTORY: FilePath = 'trash';

export function getTrashPath(libraryPath: FilePath): FilePath {
  return libraryPath.replace(LIBRARY_DIRECTORY, TRASH_DIRECTORY);
}

/** Returns the id in a name of the form `<id>.<format>`. */
export function getStoredFileId(storedName: string): string {
  return storedName.replace(/\..*/, '');
}

export async function moveIfPresent(
  fileStore: FileStore,
  sourcePath: FilePath,
  destinationPath: FilePath,
): Promise<void> {
  if (fileStore.getFileSize(sourcePath) !== null) await fileStore.moveFile(sourcePath, destinationPath);
}

/** Finishes what an earlier launch left: a file that still has its record returns, and the others go. */
export async function settleTrash(fileStore: FileStore, hasRecord: (id: string) => boolean): Promise<void> {
  for (const storedName of fileStore.listNames(TRASH_DIRECTORY)) {
    const libraryPath = `${LIBRARY_DIRECTORY}/${storedName}`;
    if (hasRecord(getStoredFileId(storedName)))
      await fileStore.moveFile(getTrashPath(libraryPath), libraryPath);
    else fileStore.deletePath(getTrashPath(libraryPath));
  }
}
