import { useState } from 'react';
import { useBackButton } from '@/hooks/useBackButton';
import { toggleItem } from '@/utils/toggleItem';
import type { IndexEntry } from './libraryIndex';

export interface FileSelection {
  isActive: boolean;
  /** In the order of selection. Files that the filter hides are left out, so no action reaches an unseen file. */
  ids: string[];
  /** Starts selecting, with `ids` selected. */
  selectFiles(ids: string[]): void;
  toggleFile(id: string): void;
  endSelection(): void;
}

export function useFileSelection(entries: IndexEntry[]): FileSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const isActive = selectedIds !== undefined;
  const endSelection = (): void => setSelectedIds(undefined);
  useBackButton(isActive ? endSelection : undefined);
  const listedIds = new Set(isActive ? entries.map(({ id }) => id) : []);
  return {
    isActive,
    ids: (selectedIds ?? []).filter((id) => listedIds.has(id)),
    selectFiles: setSelectedIds,
    toggleFile: (id) => setSelectedIds((ids = []) => toggleItem(ids, id)),
    endSelection,
  };
}
