import { useState, type ReactNode } from 'react';
import { ActionBar } from '@/components/ActionBar';
import { ToolPickerSheet } from '@/features/tools/components/ToolPickerSheet';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import type { LibraryFile } from '../libraryFile';
import { createLibraryStore } from '../libraryStore';
import type { FileActions } from '../useFileActions';
import type { FileSelection } from '../useFileSelection';

interface SelectionBarProps {
  selection: FileSelection;
  actions: FileActions;
}

export function SelectionBar({ selection, actions }: SelectionBarProps): ReactNode {
  const library = useFeatureStore(createLibraryStore);
  const { t } = useTranslation();
  const [toolFiles, setToolFiles] = useState<LibraryFile[]>();
  const readSelection = (): Promise<LibraryFile[]> => library.getFiles(selection.ids);

  async function deleteSelection(): Promise<void> {
    await actions.deleteFiles(await readSelection(), selection.endSelection);
  }

  return (
    <>
      <ActionBar
        isDisabled={selection.ids.length === 0}
        actions={[
          {
            label: t('common.share'),
            icon: 'share-variant-outline',
            onPress: () => readSelection().then(actions.shareFiles),
          },
          {
            label: t('common.save'),
            icon: 'tray-arrow-down',
            onPress: () => readSelection().then(actions.saveToDevice),
          },
          {
            label: t('library.actions.useTool'),
            icon: 'wrench-outline',
            onPress: () => readSelection().then(setToolFiles),
          },
          {
            label: t('common.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteSelection,
          },
        ]}
      />
      {toolFiles && <ToolPickerSheet files={toolFiles} onClose={() => setToolFiles(undefined)} />}
    </>
  );
}
