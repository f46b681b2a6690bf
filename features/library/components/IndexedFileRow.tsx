import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/Notice';
import { SkeletonRows } from '@/components/SkeletonRows';
import { spacing } from '@/constants/theme';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import type { LibraryFile } from '../libraryFile';
import type { IndexEntry } from '../libraryIndex';
import { rebuildRecord } from '../recoverFiles';
import { useLibraryFiles } from '../useLibraryFiles';

interface IndexedFileRowProps {
  entry: IndexEntry;
  renderRow(file: LibraryFile): ReactNode;
}

/** A list cell that reads its record only when it is rendered. */
export function IndexedFileRow({ entry, renderRow }: IndexedFileRowProps): ReactNode {
  const runtime = useRuntime();
  const { t } = useTranslation();
  const { files, isLoading } = useLibraryFiles([entry.id]);
  const [file] = files;
  return (
    <View style={styles.cell}>
      {file && renderRow(file)}
      {isLoading && <SkeletonRows rowCount={1} />}
      {!file && !isLoading && (
        <Notice
          tone="warning"
          message={t('library.unreadable', { name: entry.name })}
          action={{ label: t('library.repair'), onPress: () => rebuildRecord(runtime, entry) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.sm },
});
