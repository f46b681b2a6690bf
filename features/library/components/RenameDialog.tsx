import type { ReactNode } from 'react';
import { PromptDialog } from '@/components/PromptDialog';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { splitFileName } from '@/services/files/fileNames';
import { appendExtension, MAX_BASE_NAME_LENGTH } from '../displayNames';
import type { LibraryFile } from '../libraryFile';
import { createLibraryStore } from '../libraryStore';

interface RenameDialogProps {
  file: Pick<LibraryFile, 'id' | 'name'>;
  onClose(): void;
}

export function RenameDialog({ file, onClose }: RenameDialogProps): ReactNode {
  const library = useFeatureStore(createLibraryStore);
  const { t } = useTranslation();
  const { baseName, extension } = splitFileName(file.name);

  async function submitName(text: string): Promise<string | void> {
    const name = appendExtension(text, extension);
    if (name === extension) return t('library.rename.empty');
    if (name !== file.name && Array.from(name).length - extension.length > MAX_BASE_NAME_LENGTH) {
      return t('library.rename.tooLong', { count: MAX_BASE_NAME_LENGTH });
    }
    if (library.isNameTaken(name, file.id)) return t('library.rename.taken');
    await library.renameFile(file.id, name);
    onClose();
  }

  return (
    <PromptDialog
      title={t('library.rename.title')}
      label={t('library.rename.label')}
      submitLabel={t('common.save')}
      initialText={baseName}
      inputProps={{ hint: t('library.rename.hint', { extension }) }}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
