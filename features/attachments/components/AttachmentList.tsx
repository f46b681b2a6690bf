import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/constants/theme';
import { FileRow } from '@/features/library/components/FileRow';
import { IndexedFileRow } from '@/features/library/components/IndexedFileRow';
import type { LibraryFile } from '@/features/library/libraryFile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { useAttachedEntries } from '../useAttachments';

interface AttachmentListProps {
  fileIds: readonly string[];
  /** Replaces opening the file in the Viewer at its last page. */
  onOpen?(fileId: string): void;
  /** Adds a Remove button to each row. */
  onRemove?(fileId: string): void;
}

/** One card per attached file. Deleted files are left out, and a file missing from the phone is marked. */
export function AttachmentList({ fileIds, onOpen, onRemove }: AttachmentListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const entries = useAttachedEntries(fileIds);
  if (entries.length === 0) return null;

  const renderRow = (file: LibraryFile): ReactNode => (
    <FileRow
      file={file}
      onPress={() => (onOpen ? onOpen(file.id) : navigation.navigate('Viewer', { fileId: file.id }))}
      control={
        onRemove && (
          <IconButton
            icon="close"
            label={t('attachments.remove', { name: file.name })}
            onPress={() => onRemove(file.id)}
          />
        )
      }
    />
  );
  return (
    <View style={styles.list}>
      {entries.map((entry) => (
        <IndexedFileRow key={entry.id} entry={entry} renderRow={renderRow} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding below the last row.
  list: { marginBottom: -spacing.sm },
});
