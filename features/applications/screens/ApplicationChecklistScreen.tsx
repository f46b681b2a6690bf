import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/SkeletonRows';
import type { ScreenProps } from '@/constants/routes';
import { useFileActions } from '@/features/library/useFileActions';
import type { Task } from '@/features/tasks/task';
import { useTask } from '@/features/tasks/useTasks';
import { useCollection } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { checklistCollection, MAX_DOCUMENT_COUNT } from '../checklist';
import { ChecklistProgress } from '../components/ChecklistProgress';
import { DocumentList } from '../components/DocumentList';
import { PresetSheet } from '../components/PresetSheet';
import { nameExportedFiles } from '../documentNames';
import { useChecklist } from '../useChecklist';

export function ApplicationChecklistScreen({ route }: ScreenProps<'ApplicationChecklist'>): ReactNode {
  const { record: task, ...recordState } = useTask(route.params.taskId);
  return task ? <TaskChecklist task={task} /> : <MissingRecordScreen section="tasks" {...recordState} />;
}

function TaskChecklist({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const collection = useCollection(checklistCollection);
  const { saveToDevice } = useFileActions();
  const { items, readyCount, isLoading, isUnreadable } = useChecklist(task.id);
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  const addAction = { label: t('applications.add'), onPress: () => setIsPresetSheetOpen(true) };

  function renderContent(): ReactNode {
    if (isLoading) return <SkeletonRows />;
    if (isUnreadable) {
      return (
        <EmptyState
          icon="alert-outline"
          title={t('common.failure.title')}
          message={t('common.storage.unreadableRecord')}
          action={{ label: t('applications.startAgain'), onPress: () => collection.setAside(task.id) }}
        />
      );
    }
    if (items.length === 0) {
      return (
        <EmptyState
          icon="clipboard-list-outline"
          title={t('applications.empty.title')}
          message={t('applications.empty.message')}
          action={addAction}
        />
      );
    }
    return (
      <>
        <ChecklistProgress readyCount={readyCount} documentCount={items.length} />
        <DocumentList task={task} items={items} />
        {items.length < MAX_DOCUMENT_COUNT ? (
          <Button {...addAction} variant="secondary" icon="plus" />
        ) : (
          <Notice tone="neutral" message={t('applications.limit', { count: MAX_DOCUMENT_COUNT })} />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('applications.title')}
      subtitle={task.title}
      footer={
        readyCount > 0 && (
          <Button
            icon="tray-arrow-down"
            label={
              readyCount === items.length
                ? t('applications.saveAll')
                : t('applications.saveReady', { count: readyCount })
            }
            onPress={() => saveToDevice(nameExportedFiles(items, task.title))}
          />
        )
      }
    >
      <ScrollContent>{renderContent()}</ScrollContent>
      {isPresetSheetOpen && <PresetSheet taskId={task.id} onClose={() => setIsPresetSheetOpen(false)} />}
    </Screen>
  );
}
