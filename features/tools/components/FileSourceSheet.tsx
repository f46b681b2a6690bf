import { useState, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import type { IconName } from '@/constants/icons';
import { palette, spacing } from '@/constants/theme';
import { LibraryPickerSheet } from '@/features/library/components/LibraryPickerSheet';
import { useServices } from '@/hooks/useRuntime';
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
  kind: FileKind;
  maxFileCount: number;
  /** May receive no files, or more than `maxFileCount`: not every system picker takes a limit. */
  onPick(files: (PickedFile | InputSource)[]): void;
  onClose(): void;
}

export function FileSourceSheet({ kind, maxFileCount, onPick, onClose }: FileSourceSheetProps): ReactNode {
  const { filePicker } = useServices();
  const { t } = useTranslation();
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);

  async function pickFiles(source: FileSource): Promise<PickedFile[]> {
    if (source === 'device')
      return filePicker.pickDocuments({ mimeTypes: MIME_TYPES_BY_KIND[kind], maxFileCount });
    if (source === 'gallery') return filePicker.pickGalleryImages({ maxFileCount });
    const photos = await filePicker.capturePhoto();
    if (photos !== 'permissionDenied') return photos;
    const action = { label: t('tools.inputs.openSettings'), onPress: () => void Linking.openSettings() };
    showToast({ tone: 'warning', message: t('tools.inputs.cameraDenied'), action });
    return [];
  }

  function openSource(source: FileSource): void {
    if (source === 'library') return setIsLibraryOpen(true);
    onClose();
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
      {SOURCES_BY_KIND[kind].map((source) => (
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
