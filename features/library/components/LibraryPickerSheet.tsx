import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListSheet } from '@/components/ListSheet';
import { SearchField } from '@/components/SearchField';
import { showToast } from '@/components/Toast';
import { radius } from '@/constants/theme';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { FileKind } from '@/services/tools/ToolDefinition';
import { toggleItem } from '@/utils/toggleItem';
import type { LibraryFile } from '../libraryFile';
import { filterEntries, sortEntries } from '../libraryIndex';
import { createLibraryStore } from '../libraryStore';
import { useLibraryIndex } from '../useLibraryFiles';
import { FileRow } from './FileRow';
import { IndexedFileRow } from './IndexedFileRow';

interface LibraryPickerSheetProps {
  /** Both kinds when it is left out. */
  kind?: FileKind;
  maxFileCount: number;
  /** Receives the files in the order in which they were selected. */
  onPick(files: LibraryFile[]): void;
  /** Called before `onPick` too. */
  onClose(): void;
}

function FilePickerPanel({ kind, maxFileCount, onPick, onClose }: LibraryPickerSheetProps): ReactNode {
  const library = useFeatureStore(createLibraryStore);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const sortedEntries = sortEntries(useLibraryIndex(), 'newest');
  const entries = filterEntries(sortedEntries, kind, query);
  const isMultiple = maxFileCount > 1;

  async function pickFiles(ids: string[]): Promise<void> {
    const files = await library.getFiles(ids);
    onClose();
    onPick(files);
  }

  function toggleFile(id: string): void {
    const nextIds = toggleItem(selectedIds, id);
    if (nextIds.length <= maxFileCount) setSelectedIds(nextIds);
    else showToast({ tone: 'warning', message: t('library.picker.limit', { count: maxFileCount }) });
  }

  const renderRow = (file: LibraryFile): ReactNode => (
    <FileRow
      file={file}
      isSelected={isMultiple ? selectedIds.includes(file.id) : undefined}
      onPress={() => (isMultiple ? toggleFile(file.id) : void pickFiles([file.id]))}
    />
  );
  const emptyKey = query.trim() ? 'noMatch' : (kind ?? 'all');
  return (
    <>
      <View style={[styles.search, { borderColor: colors.border }]}>
        <SearchField label={t('library.search')} query={query} onChange={setQuery} />
      </View>
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <IndexedFileRow entry={item} renderRow={renderRow} />}
        ListEmptyComponent={
          <EmptyState
            icon={query.trim() ? 'magnify' : 'folder-outline'}
            title={t(`library.empty.${emptyKey}.title`)}
            message={t(`library.empty.${emptyKey}.message`)}
          />
        }
      />
      {selectedIds.length > 0 && (
        <Button
          label={t('library.picker.add', { count: selectedIds.length })}
          onPress={() => pickFiles(selectedIds)}
        />
      )}
    </>
  );
}

/** It is open while it is rendered. */
export function LibraryPickerSheet(props: LibraryPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSheet title={t('library.picker.title')} onClose={props.onClose}>
      <FilePickerPanel {...props} />
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  search: { borderWidth: 1, borderRadius: radius.md + 1 },
});
