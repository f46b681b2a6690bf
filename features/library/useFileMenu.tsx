import { useState, type ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { ToolPickerSheet } from '@/features/tools/components/ToolPickerSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { RenameDialog } from './components/RenameDialog';
import type { LibraryFile } from './libraryFile';
import type { FileActions } from './useFileActions';

interface FileMenuOptions {
  /** Adds Open and Select, which belong to a list. */
  onSelect?(file: LibraryFile): void;
  onDelete?(): void;
}

interface FileMenu {
  openMenu(file: LibraryFile): void;
  /** Must be rendered by the screen. */
  menuOverlay: ReactNode;
}

/** The action sheet of one file, and the dialogs that it leads to. */
export function useFileMenu(actions: FileActions, { onSelect, onDelete }: FileMenuOptions): FileMenu {
  const { fileStore } = useServices();
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const [menu, setMenu] = useState<{ file: LibraryFile; step: 'actions' | 'rename' | 'tools' }>();
  const closeMenu = (): void => setMenu(undefined);

  function listActions(file: LibraryFile): SheetAction[] {
    const deleteAction: SheetAction = {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => actions.deleteFiles([file], onDelete),
    };
    if (fileStore.getFileSize(file.uri) === null) return [deleteAction];
    const sheetActions: (SheetAction | undefined)[] = [
      onSelect && { label: t('common.open'), icon: 'eye-outline', onPress: () => actions.openFile(file) },
      {
        label: t('library.actions.useInTool'),
        icon: 'wrench-outline',
        onPress: () => setMenu({ file, step: 'tools' }),
      },
      file.kind === 'pdf'
        ? {
            label: t('studyPlan.make'),
            icon: 'book-clock-outline',
            onPress: () => navigation.navigate('StudyPlan', { fileId: file.id }),
          }
        : undefined,
      { label: t('common.share'), icon: 'share-variant-outline', onPress: () => actions.shareFiles([file]) },
      {
        label: t('library.actions.saveToDevice'),
        icon: 'tray-arrow-down',
        onPress: () => actions.saveToDevice([file]),
      },
      { label: t('common.rename'), icon: 'pencil-outline', onPress: () => setMenu({ file, step: 'rename' }) },
      onSelect && {
        label: t('library.selection.start'),
        icon: 'check-circle-outline',
        onPress: () => onSelect(file),
      },
      deleteAction,
    ];
    return sheetActions.filter((action) => action !== undefined);
  }

  function renderOverlay(): ReactNode {
    if (!menu) return null;
    const { file, step } = menu;
    if (step === 'rename') return <RenameDialog file={file} onClose={closeMenu} />;
    if (step === 'tools') return <ToolPickerSheet files={[file]} onClose={closeMenu} />;
    return <ActionSheet title={file.name} actions={listActions(file)} onClose={closeMenu} />;
  }

  return { openMenu: (file) => setMenu({ file, step: 'actions' }), menuOverlay: renderOverlay() };
}
