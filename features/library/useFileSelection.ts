import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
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
  const handlesBackPress = useIsFocused() && isActive && Platform.OS === 'android';
  useEffect(() => {
    if (!handlesBackPress) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelectedIds(undefined);
      return true;
    });
    return () => subscription.remove();
  }, [handlesBackPress]);
  const listedIds = new Set(isActive ? entries.map(({ id }) => id) : []);
  return {
    isActive,
    ids: (selectedIds ?? []).filter((id) => listedIds.has(id)),
    selectFiles: setSelectedIds,
    toggleFile: (id) => setSelectedIds((ids = []) => toggleItem(ids, id)),
    endSelection: () => setSelectedIds(undefined),
  };
}
