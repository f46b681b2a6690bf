import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useFeatureStore } from '@/hooks/useRuntime';
import { createJournalStore, type JournalMatch } from './journalStore';

const SEARCH_DELAY_MS = 200;

interface SearchResult {
  query: string;
  matches: JournalMatch[];
  isComplete: boolean;
}

/** Searches again on returning to the screen, since an entry may have been edited. */
export function useJournalSearch(query: string): SearchResult {
  const { searchEntries } = useFeatureStore(createJournalStore);
  const [result, setResult] = useState<SearchResult>();
  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      let matches: JournalMatch[] = [];
      const timer = setTimeout(async () => {
        await searchEntries(query, controller.signal, (newMatches) => {
          matches = [...matches, ...newMatches];
          setResult({ query, matches, isComplete: false });
        });
        if (!controller.signal.aborted) setResult({ query, matches, isComplete: true });
      }, SEARCH_DELAY_MS);
      return () => {
        clearTimeout(timer);
        controller.abort();
      };
    }, [query, searchEntries]),
  );
  return result?.query === query ? result : { query, matches: [], isComplete: false };
}
