import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { EditorScreen } from '@/components/EditorScreen';
import { Field } from '@/components/Field';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import type { ScreenProps } from '@/constants/routes';
import { DimensionFields, SizeLimitFields } from '@/features/imageTools/components/SizeFields';
import type { Task } from '@/features/tasks/task';
import { useForm } from '@/hooks/useForm';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { DOCUMENT_FORMATS } from '../checklist';
import { createChecklistStore } from '../checklistStore';
import { getFormValues, requirementFormSchema } from '../requirementForm';
import type { ChecklistItem } from '../useChecklist';
import { useRequiredDocument } from '../useRequiredDocument';

export function RequirementEditorScreen({ route }: ScreenProps<'RequirementEditor'>): ReactNode {
  const { taskId, documentId } = route.params;
  const { task, item, ...recordState } = useRequiredDocument(taskId, documentId);
  if (!task || (documentId !== undefined && !item))
    return <MissingRecordScreen section="tasks" {...recordState} />;
  return <RequirementEditor key={documentId} task={task} item={item} />;
}

function RequirementEditor({ task, item }: { task: Task; item: ChecklistItem | undefined }): ReactNode {
  const { t } = useTranslation();
  const store = useFeatureStore(createChecklistStore);
  const { values, errors, isDirty, setValues, validate } = useForm(
    requirementFormSchema,
    getFormValues(item?.document),
  );

  async function saveDocument(): Promise<boolean> {
    const result = validate();
    if (!result) return false;
    const { name, ...requirement } = result;
    if (item) await store.updateDocument(task.id, item.document.id, { name, requirement });
    else await store.addDocument(task.id, { name, requirement });
    return true;
  }

  return (
    <EditorScreen
      title={t(item ? 'applications.editor.editTitle' : 'applications.editor.newTitle')}
      subtitle={task.title}
      isDirty={isDirty}
      onSave={saveDocument}
    >
      <Card>
        <TextField
          label={t('applications.editor.name')}
          placeholder={t('applications.editor.namePlaceholder')}
          autoFocus={!item}
          value={values.name}
          error={errors.name}
          onChangeText={(name) => setValues({ name })}
        />
        <Field label={t('applications.editor.format')}>
          <SegmentedControl
            choices={DOCUMENT_FORMATS.map((value) => ({ value, label: value.toUpperCase() }))}
            value={values.format}
            onChange={(format) => setValues({ format })}
          />
        </Field>
      </Card>
      <Card>
        <Text size="caption" color="textSecondary">
          {t('applications.editor.hint')}
        </Text>
        {values.format !== 'pdf' && <DimensionFields values={values} errors={errors} onChange={setValues} />}
        <SizeLimitFields values={values} errors={errors} onChange={setValues} />
      </Card>
      {item?.file && <Notice message={t('applications.editor.uncheckNotice')} />}
    </EditorScreen>
  );
}
