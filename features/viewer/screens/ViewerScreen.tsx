import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import type { HeaderAction } from '@/components/HeaderButton';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/constants/routes';
import { radius, spacing } from '@/constants/theme';
import { describeFile } from '@/features/library/describeFile';
import { createLibraryStore } from '@/features/library/libraryStore';
import { useFileActions } from '@/features/library/useFileActions';
import { useFileMenu } from '@/features/library/useFileMenu';
import { useIsFileMissing, useLibraryFiles } from '@/features/library/useLibraryFiles';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { splitFileName } from '@/services/files/fileNames';
import { PdfDocumentView } from '../components/PdfDocumentView';
import { ZoomableImage } from '../components/ZoomableImage';

export function ViewerScreen({ route, navigation }: ScreenProps<'Viewer'>): ReactNode {
  const { fileId, pageNumber } = route.params;
  const library = useFeatureStore(createLibraryStore);
  const translation = useTranslation();
  const { t } = translation;
  const { files, isLoading } = useLibraryFiles([fileId]);
  const [file] = files;
  const isMissing = useIsFileMissing(file);
  const actions = useFileActions();
  const { openMenu, menuOverlay } = useFileMenu(actions, { onDelete: navigation.goBack });
  const isAvailable = file !== undefined && !isMissing;
  useEffect(() => {
    if (isAvailable) void library.markOpened(fileId);
  }, [fileId, isAvailable, library]);

  function removeMissingFile(): void {
    void actions.deleteFiles(files, navigation.goBack);
  }

  function renderContent(): ReactNode {
    if (isLoading) return null;
    if (!isAvailable) {
      const reason = file ? 'missing' : 'deleted';
      const action = file
        ? { label: t('viewer.missing.action'), onPress: removeMissingFile }
        : { label: t('viewer.goBack'), onPress: navigation.goBack };
      return (
        <EmptyState
          icon="help"
          title={t(`viewer.${reason}.title`)}
          message={t(`viewer.${reason}.message`)}
          action={action}
        />
      );
    }
    if (file.kind === 'image') return <ZoomableImage key={fileId} file={file} />;
    return <PdfDocumentView key={`${fileId}/${pageNumber}`} file={file} requestedPageNumber={pageNumber} />;
  }

  const headerActions: HeaderAction[] = isAvailable
    ? [
        {
          icon: 'share-variant-outline',
          label: t('common.share'),
          onPress: () => actions.shareFiles([file]),
        },
        { icon: 'dots-vertical', label: t('common.more'), onPress: () => openMenu(file) },
      ]
    : [];
  return (
    <Screen
      title={file ? splitFileName(file.name).baseName : t('common.tabs.Library')}
      subtitle={isAvailable ? describeFile(translation, file) : undefined}
      actions={headerActions}
    >
      <View style={styles.content}>{renderContent()}</View>
      {menuOverlay}
      {actions.deletionDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Aligned with the header card.
  content: {
    flex: 1,
    marginTop: spacing.sm,
    marginHorizontal: 10,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
    overflow: 'hidden',
  },
});
