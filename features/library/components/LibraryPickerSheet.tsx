import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Overlay } from '@/components/Overlay';
import { Row } from '@/components/Row';
import { Scrim } from '@/components/Scrim';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { radius, spacing } from '@/constants/theme';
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
      <Row>
        <Text role="heading" size="heading" style={styles.fill}>
          {t('library.picker.title')}
        </Text>
        <IconButton icon="close" background="fill" label={t('common.close')} onPress={onClose} />
      </Row>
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

/** A full-height sheet, because it holds a search field and a virtualized list. It is open while it is rendered. */
export function LibraryPickerSheet(props: LibraryPickerSheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const panelStyle = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom + spacing.sm,
    backgroundColor: colors.background,
    borderColor: colors.border,
  };
  return (
    <Overlay onClose={props.onClose}>
      <Scrim onPress={props.onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={[styles.panel, panelStyle]}>
          <FilePickerPanel {...props} />
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, pointerEvents: 'box-none' },
  panel: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  search: { borderWidth: 1, borderRadius: radius.md + 1 },
});
