import { LIBRARY_DIRECTORY } from '@/features/library/libraryFile';
import { readFileBytes } from '@/services/files/fileBytes';
import type { TestApp } from './launchApp';

/** Returns the contents of every Library file, in no particular order. */
export function readLibraryBytes({ services: { fileStore } }: TestApp): Uint8Array[] {
  return fileStore
    .listNames(LIBRARY_DIRECTORY)
    .map((name) => readFileBytes(fileStore, `${LIBRARY_DIRECTORY}/${name}`));
}
