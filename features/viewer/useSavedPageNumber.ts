import { useEffect, useEffectEvent, useState } from 'react';
import type { LibraryFile } from '@/features/library/libraryFile';
import { createLibraryStore } from '@/features/library/libraryStore';
import { useFeatureStore } from '@/hooks/useRuntime';

// A fling passes many pages, of which only the last is stored.
const SAVE_DELAY_MS = 500;

/** The current page of `file`. It starts at `requestedPageNumber`, or else where the file was left. */
export function useSavedPageNumber(
  file: LibraryFile,
  requestedPageNumber?: number,
): [number, (pageNumber: number) => void] {
  const library = useFeatureStore(createLibraryStore);
  const [pageNumber, setPageNumber] = useState(
    Math.max(1, Math.min(requestedPageNumber ?? file.lastPageNumber ?? 1, file.pageCount ?? Infinity)),
  );
  const savePageNumber = useEffectEvent(() => {
    if (pageNumber !== (file.lastPageNumber ?? 1))
      void library.updateFile(file.id, { lastPageNumber: pageNumber });
  });
  useEffect(() => {
    const timer = setTimeout(() => savePageNumber(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pageNumber]);
  useEffect(() => () => savePageNumber(), []);
  return [pageNumber, setPageNumber];
}
