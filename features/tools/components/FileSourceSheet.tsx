import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import type { IconName } from '@/constants/icons';
import { palette, spacing } from '@/constants/theme';
import { createCameraStore } from '@/features/camera/cameraStore';
import { LibraryPickerSheet } from '@/features/library/components/LibraryPickerSheet';
import { useFeatureStore, useServices } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { MIME_TYPES } from '@/services/files/fileFormats';
import type { PickedFile } from '@/services/interfaces/FilePicker';
import type { FileKind } from '@/services/tools/ToolDefinition';
import { toInputSource, type InputSource } from '../inputs/InputFile';

const SOURCE_STYLES = {
  gallery: { icon: 'image-multiple-outline', accent: palette.pink },
  camera: { icon: 'camera-outline', accent: palette.teal },
  device: { icon: 'folder-outline', accent: palette.blue },
  library: { icon: 'bookshelf', accent: palette.violet },
} satisfies Record<string, { icon: IconName; accent: string }>;

type FileSource = keyof typeof SOURCE_STYLES;

const SOURCES_BY_KIND: Record<FileKind, FileSource[]> = {
  pdf: ['device', 'library'],
  image: ['gallery', 'camera', 'device', 'library'],
};

// Messaging apps save PDFs without a type, and inputs are identified by content in any case.
const MIME_TYPES_BY_KIND: Record<FileKind, string[]> = {
  pdf: [MIME_TYPES.pdf, 'application/octet-stream'],
  image: ['image/*'],
};

interface FileSourceSheetProps {
  /** Both kinds when it is undefined. */
  kind: FileKind | undefined;
  maxFileCount: number;
  /** The names of photos from the camera are numbered on from here. */
  existingFileCount: number;
  /** May receive no files, or more than `maxFileCount`: not every system picker takes a limit. */
  onPick(files: (PickedFile | InputSource)[]): void;
  /** Receives the photos from the camera, which are deleted when it resolves. */
  onCapture(files: PickedFile[]): Promise<void>;
  onClose(): void;
}

export function FileSourceSheet({
  kind,
  maxFileCount,
  existingFileCount,
  onPick,
  onCapture,
  onClose,
}: FileSourceSheetProps): ReactNode {
  const { filePicker } = useServices();
  const cameraStore = useFeatureStore(createCameraStore);
  const { t } = useTranslation();
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);

  function pickFiles(source: 'device' | 'gallery'): Promise<PickedFile[]> {
    if (source === 'gallery') return filePicker.pickGalleryImages({ maxFileCount });
    const mimeTypes = kind ? MIME_TYPES_BY_KIND[kind] : Object.values(MIME_TYPES_BY_KIND).flat();
    return filePicker.pickDocuments({ mimeTypes, maxFileCount });
  }

  function openCamera(): void {
    void cameraStore.openCamera({
      maxPageCount: maxFileCount,
      getBaseName: (pageNumber) => t('camera.fileName', { pageNumber: existingFileCount + pageNumber }),
      onFinish: onCapture,
    });
  }

  function openSource(source: FileSource): void {
    if (source === 'library') return setIsLibraryOpen(true);
    onClose();
    if (source === 'camera') return openCamera();
    pickFiles(source).then(onPick, () =>
      showToast({ tone: 'danger', message: t('tools.inputs.pickFailed') }),
    );
  }

  if (isLibraryOpen) {
    return (
      <LibraryPickerSheet
        kind={kind}
        maxFileCount={maxFileCount}
        onPick={(files) => onPick(files.map(toInputSource))}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={t('tools.sources.title')} onClose={onClose}>
      {SOURCES_BY_KIND[kind ?? 'image'].map((source) => (
        <TouchableCard
          key={source}
          label={t(`tools.sources.${source}.title`)}
          accessibilityHint={t(`tools.sources.${source}.description`)}
          onPress={() => openSource(source)}
          style={styles.card}
        >
          <ListRow
            title={t(`tools.sources.${source}.title`)}
            subtitle={t(`tools.sources.${source}.description`)}
            leading={<IconSquare {...SOURCE_STYLES[source]} />}
            trailing={<Icon name="chevron-right" color="textSecondary" />}
          />
        </TouchableCard>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
