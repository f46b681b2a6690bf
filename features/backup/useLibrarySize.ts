import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { LIBRARY_DIRECTORY } from '@/features/library/libraryFile';
import { useServices } from '@/hooks/useRuntime';
import type { FileStore } from '@/services/interfaces/FileStore';
import { createCheckpoint } from '@/services/jobs/createCheckpoint';

interface LibrarySize {
  fileCount: number;
  sizeBytes: number;
}

async function measureLibrary(fileStore: FileStore): Promise<LibrarySize> {
  const checkpoint = createCheckpoint();
  const names = fileStore.listNames(LIBRARY_DIRECTORY);
  let sizeBytes = 0;
  for (const name of names) {
    await checkpoint.yieldIfDue();
    sizeBytes += fileStore.getFileSize(`${LIBRARY_DIRECTORY}/${name}`) ?? 0;
  }
  return { fileCount: names.length, sizeBytes };
}

/** Undefined until the files have been measured. */
export function useLibrarySize(): LibrarySize | undefined {
  const { fileStore } = useServices();
  const [librarySize, setLibrarySize] = useState<LibrarySize>();
  useFocusEffect(useCallback(() => void measureLibrary(fileStore).then(setLibrarySize), [fileStore]));
  return librarySize;
}
