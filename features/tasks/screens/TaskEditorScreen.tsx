import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { EditorScreen } from '@/components/EditorScreen';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { RowGroup } from '@/components/RowGroup';
import { showUndoToast } from '@/components/showUndoToast';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import type { ScreenProps } from '@/constants/routes';
import { ChecklistEntryRow } from '@/features/applications/components/ChecklistEntryRow';
import { AttachmentField } from '@/features/attachments/components/AttachmentField';
import { useAttachedEntries } from '@/features/attachments/useAttachments';
import { useSettings } from '@/features/settings/settingsStore';
import { useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useNow';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { ScheduleCard } from '../components/ScheduleCard';
import type { Task } from '../task';
import {
  getTaskChanges,
  getFileReminderValues,
  getFormValues,
  taskFormSchema,
  toTaskDraft,
} from '../taskForm';
import { getTaskFilter } from '../taskRules';
import { createTaskStore } from '../taskStore';
import { useTask } from '../useTasks';

export function TaskEditorScreen({ route, navigation }: ScreenProps<'TaskEditor'>): ReactNode {
  const taskId = route.params?.taskId;
  const { record: task, ...recordState } = useTask(taskId);
  if (taskId !== undefined && !task) return <MissingRecordScreen section="tasks" {...recordState} />;
  return (
    <TaskEditor
      key={taskId}
      task={task}
      fileIds={route.params?.fileIds ?? []}
      onCreate={({ id }) => navigation.setParams({ taskId: id })}
    />
  );
}

interface TaskEditorProps {
  task: Task | undefined;
  /** The Library files that a new task starts with. */
  fileIds: string[];
  /** Called when a new task is stored while the editor stays open. */
  onCreate(task: Task): void;
}

function TaskEditor({ task, fileIds, onCreate }: TaskEditorProps): ReactNode {
  const { t } = useTranslation();
  const store = useFeatureStore(createTaskStore);
  const today = useToday();
  const { defaultLeadMin } = useSettings();
  const files = useAttachedEntries(fileIds);
  const [initialValues] = useState(() =>
    !task && files.length > 0
      ? getFileReminderValues(files, defaultLeadMin, today)
      : getFormValues(task, defaultLeadMin),
  );
  const form = useForm(taskFormSchema, initialValues);
  const { values, errors, isDirty, setValues, validate } = form;
  // Someone who opens a task with files usually wants them, so they come before the schedule.
  const hasInitialFiles = initialValues.fileIds.length > 0;
  const attachmentField = (
    <AttachmentField fileIds={values.fileIds} onChange={(ids) => setValues({ fileIds: ids })} />
  );

  async function saveTask(): Promise<boolean> {
    const result = validate();
    if (!result) return false;
    if (task) {
      await store.updateTask(task.id, getTaskChanges(initialValues, result));
      if (result.done !== initialValues.done) await store.setTaskDone(task.id, result.done);
    } else {
      const draft = toTaskDraft(result);
      // Shown first, so that the message about a failed write replaces it.
      const filter = t(`tasks.filters.${getTaskFilter({ ...result, ...draft }, today)}`);
      showToast({ tone: 'success', message: t('tasks.toasts.saved', { filter }) });
      await store.addTask(draft);
    }
    return true;
  }

  async function createTask(): Promise<string | undefined> {
    const result = validate();
    if (!result) return undefined;
    const createdTask = await store.addTask(toTaskDraft(result));
    onCreate(createdTask);
    return createdTask.id;
  }

  function deleteTask(deletedTask: Task): void {
    void store.deleteTask(deletedTask.id);
    showUndoToast(t, 'tasks.toasts.deleted', () => store.saveTask(deletedTask));
  }

  return (
    <EditorScreen
      title={t(task ? 'tasks.editTask' : 'tasks.newTask')}
      isDirty={isDirty}
      onSave={saveTask}
      onDelete={task && (() => deleteTask(task))}
    >
      <Card>
        <TextField
          label={t('tasks.fields.title')}
          placeholder={t('tasks.fields.titlePlaceholder')}
          autoFocus={initialValues.title === ''}
          value={values.title}
          error={errors.title}
          onChangeText={(title) => setValues({ title })}
        />
        <TextField
          multiline
          label={t('tasks.fields.note')}
          placeholder={t('tasks.fields.notePlaceholder')}
          value={values.note}
          error={errors.note}
          onChangeText={(note) => setValues({ note })}
        />
      </Card>
      {hasInitialFiles && attachmentField}
      <ScheduleCard form={form} canRepeat={!task?.done} />
      {!hasInitialFiles && attachmentField}
      <ChecklistEntryRow taskId={task?.id} onCreateTask={createTask} />
      {task && (
        <RowGroup>
          <SwitchRow
            title={t('tasks.markDone')}
            isOn={values.done}
            onChange={(done) => setValues({ done })}
          />
        </RowGroup>
      )}
    </EditorScreen>
  );
}
