import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { splitFileName } from '@/services/files/fileNames';
import type { LibraryFile } from '../libraryFile';
import { useIsFileMissing, useRecentFiles } from '../useLibraryFiles';
import { FileThumbnail } from './FileThumbnail';

const TILE_COUNT = 6;
const TILE_WIDTH = 88;

interface RecentFilesProps {
  isDisabled: boolean;
  onOpen(file: LibraryFile): void;
  onShowAll(): void;
}

function RecentFileTile({ file, isDisabled, onOpen }: RecentFilesProps & { file: LibraryFile }): ReactNode {
  const { t } = useTranslation();
  const isMissing = useIsFileMissing(file);
  return (
    <Touchable
      label={t('library.recent.open', { name: file.name })}
      disabled={isDisabled}
      onPress={() => onOpen(file)}
      style={styles.tile}
    >
      <FileThumbnail
        path={file.uri}
        kind={file.kind}
        isEncrypted={file.isEncrypted}
        isMissing={isMissing}
        width={TILE_WIDTH}
      />
      <Text size="micro" weight="semibold" numberOfLines={2}>
        {splitFileName(file.name).baseName}
      </Text>
    </Touchable>
  );
}

/** The files that were opened last, above the list of all files. */
export function RecentFiles(props: RecentFilesProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useRecentFiles(TILE_COUNT);
  if (files.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('library.recent.title')}
        action={{ label: t('library.recent.showAll'), onPress: props.onShowAll }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {files.map((file) => (
          <RecentFileTile key={file.id} {...props} file={file} />
        ))}
      </ScrollView>
      <SectionTitle title={t('library.allFiles')} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.md },
  strip: { marginHorizontal: -spacing.lg },
  tiles: { paddingHorizontal: spacing.lg, gap: spacing.md },
  tile: { width: TILE_WIDTH, gap: spacing.xs },
});
