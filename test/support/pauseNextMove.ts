import type { FileStore } from '@/services/interfaces/FileStore';

/** Pauses a PDF job just before its first item ends, until `resume` is called. */
export function pauseNextMove(fileStore: FileStore) {
  const { moveFile } = fileStore;
  let resume = () => {};
  const resumption = new Promise<void>((resolve) => (resume = resolve));
  const pause = new Promise<void>((resolve) => {
    fileStore.moveFile = async (sourcePath, destinationPath) => {
      // An input's thumbnail is moved too, at any time.
      if (!destinationPath.endsWith('.pdf')) return moveFile(sourcePath, destinationPath);
      fileStore.moveFile = moveFile;
      resolve();
      await resumption;
      await moveFile(sourcePath, destinationPath);
    };
  });
  return { pause, resume };
}
