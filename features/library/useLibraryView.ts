import { useState } from 'react';
import { filterEntries, sortEntries, type IndexEntry, type SortOrder } from './libraryIndex';
import { useLibraryIndex, useRecentEntries } from './useLibraryFiles';

export const LIBRARY_FILTERS = ['all', 'recent', 'pdf', 'image'] as const;
export type LibraryFilter = (typeof LIBRARY_FILTERS)[number];

export interface LibraryView {
  /** The files that pass the filter and the search, in order. */
  entries: IndexEntry[];
  totalCount: number;
  isLoading: boolean;
  filter: LibraryFilter;
  sortOrder: SortOrder;
  /** Undefined while the search field is closed. */
  query: string | undefined;
  setFilter(filter: LibraryFilter): void;
  setSortOrder(sortOrder: SortOrder): void;
  setQuery(query: string | undefined): void;
  showAllFiles(): void;
}

export function useLibraryView(): LibraryView {
  const [filter, setFilter] = useState<LibraryFilter>('all');
  const [sortOrder, setSortOrder] = useState<SortOrder>('newest');
  const [query, setQuery] = useState<string>();
  const sortedEntries = sortEntries(useLibraryIndex(), sortOrder);
  const recent = useRecentEntries();
  const isRecent = filter === 'recent';
  const kind = isRecent || filter === 'all' ? undefined : filter;
  return {
    entries: filterEntries(isRecent ? recent.entries : sortedEntries, kind, query ?? ''),
    totalCount: sortedEntries.length,
    isLoading: recent.isLoading,
    filter,
    sortOrder,
    query,
    setFilter,
    setSortOrder,
    setQuery,
    showAllFiles() {
      setFilter('all');
      setQuery(undefined);
    },
  };
}
