import { useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { useChecklistSummary } from '../useChecklist';

interface ChecklistEntryRowProps {
  /** Undefined while the task is not saved. */
  taskId: string | undefined;
  /** Saves the new task and resolves to its id, or to undefined when a field is invalid. */
  onCreateTask(): Promise<string | undefined>;
}

/** Opens the checklist from the task editor. It renders a card, so it belongs directly in the column. */
export function ChecklistEntryRow({ taskId, onCreateTask }: ChecklistEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summary = useChecklistSummary(taskId);
  // A second tap during the save would create a second task.
  const isOpeningRef = useRef(false);

  async function openChecklist(): Promise<void> {
    if (isOpeningRef.current) return;
    isOpeningRef.current = true;
    const savedTaskId = taskId ?? (await onCreateTask());
    isOpeningRef.current = false;
    if (savedTaskId === undefined) return;
    Keyboard.dismiss();
    navigation.navigate('ApplicationChecklist', { taskId: savedTaskId });
  }

  return (
    <RowGroup>
      <ListRow
        title={t('applications.entry.title')}
        subtitle={summary ?? t(taskId ? 'applications.entry.hint' : 'applications.entry.newTaskHint')}
        leading={<Icon name="clipboard-list-outline" color="primary" />}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
        onPress={openChecklist}
      />
    </RowGroup>
  );
}
