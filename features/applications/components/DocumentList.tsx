import { useState, type ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { showUndoToast } from '@/components/showUndoToast';
import { useFileActions } from '@/features/library/useFileActions';
import type { Task } from '@/features/tasks/task';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { createChecklistStore } from '../checklistStore';
import { nameExportedFiles } from '../documentNames';
import type { ChecklistItem } from '../useChecklist';
import { DocumentCard } from './DocumentCard';

export function DocumentList({ task, items }: { task: Task; items: ChecklistItem[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useFeatureStore(createChecklistStore);
  const fileActions = useFileActions();
  const [menuDocumentId, setMenuDocumentId] = useState<string>();
  const menuItem = items.find(({ document }) => document.id === menuDocumentId);

  function openScreen(name: 'DocumentPreparation' | 'RequirementEditor', { document }: ChecklistItem): void {
    navigation.navigate(name, { taskId: task.id, documentId: document.id });
  }

  function removeItem(item: ChecklistItem): void {
    const index = items.indexOf(item);
    void store.removeDocument(task.id, item.document.id);
    showUndoToast(t, 'applications.item.removed', () => store.insertDocument(task.id, item.document, index));
  }

  function listMenuActions(item: ChecklistItem): SheetAction[] {
    const actionsWithFile: SheetAction[] = [
      {
        label: t('common.share'),
        icon: 'share-variant-outline',
        onPress: () => fileActions.shareFiles(nameExportedFiles([item], task.title)),
      },
      {
        label: t('applications.item.replace'),
        icon: 'file-replace-outline',
        onPress: () => openScreen('DocumentPreparation', item),
      },
    ];
    return [
      ...(item.file ? actionsWithFile : []),
      {
        label: t('applications.item.edit'),
        icon: 'pencil-outline',
        onPress: () => openScreen('RequirementEditor', item),
      },
      {
        label: t('applications.item.remove'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => removeItem(item),
      },
    ];
  }

  return (
    <>
      {items.map((item) => (
        <DocumentCard
          key={item.document.id}
          item={item}
          onPress={() =>
            item.file ? fileActions.openFile(item.file) : openScreen('DocumentPreparation', item)
          }
          onOpenMenu={() => setMenuDocumentId(item.document.id)}
        />
      ))}
      {menuItem && (
        <ActionSheet
          title={menuItem.document.name}
          actions={listMenuActions(menuItem)}
          onClose={() => setMenuDocumentId(undefined)}
        />
      )}
    </>
  );
}
