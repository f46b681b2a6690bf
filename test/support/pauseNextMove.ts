import type { FileStore } from '@/services/interfaces/FileStore';

/** Holds a job just before its first item ends. `resume` lets it go on. */
export function pauseNextMove(fileStore: FileStore) {
  const { moveFile } = fileStore;
  let resume = () => {};
  const resumption = new Promise<void>((resolve) => (resume = resolve));
  const pause = new Promise<void>((resolve) => {
    fileStore.moveFile = async (sourcePath, destinationPath) => {
      fileStore.moveFile = moveFile;
      resolve();
      await resumption;
      await moveFile(sourcePath, destinationPath);
    };
  });
  return { pause, resume };
}
