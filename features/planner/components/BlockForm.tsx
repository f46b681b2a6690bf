import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EditorScreen } from '@/components/EditorScreen';
import { IconSquare } from '@/components/IconSquare';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { AttachmentField } from '@/features/attachments/components/AttachmentField';
import { StudyPlanRow } from '@/features/studyPlan/components/StudyPlanRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useForm } from '@/hooks/useForm';
import { useFeatureStore, useServices } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { MINUTES_PER_DAY } from '@/utils/calendarDate';
import type { Block } from '../block';
import { blockFormSchema, buildBlocks, getActivityValues, type BlockFormValues } from '../blockForm';
import { getBlockTitle } from '../blockText';
import { createPlannerStore } from '../plannerStore';
import { useBlockActions } from '../useBlockActions';
import { ActivityShortcuts } from './ActivityShortcuts';
import { AppearanceFields } from './AppearanceFields';
import { ChecklistFields } from './ChecklistFields';
import { ReminderFields } from './ReminderFields';
import { TimeFields } from './TimeFields';

interface BlockFormProps {
  initialValues: BlockFormValues;
  /** Undefined for a new block. */
  storedBlock: Block | undefined;
}

export function BlockForm({ initialValues, storedBlock }: BlockFormProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const { saveEdit } = useFeatureStore(createPlannerStore);
  const { reportResult, deleteWithUndo } = useBlockActions();
  const { values, errors, isDirty, setValues, validate } = useForm(blockFormSchema, initialValues);
  const fieldsProps = { values, errors, onChange: setValues };

  async function saveForm(): Promise<boolean> {
    if (!validate()) {
      // The invalid field may be scrolled out of view.
      showToast({ tone: 'warning', message: t('planner.editor.invalid') });
      return false;
    }
    return reportResult(await saveEdit(buildBlocks(values, storedBlock, clock.getNow()), storedBlock));
  }

  function openFocus({ date, id: blockId }: Block): void {
    // An editor with unsaved changes stays below, so that they are not lost.
    if (isDirty) navigation.navigate('Focus', { date, blockId });
    else navigation.replace('Focus', { date, blockId });
  }

  return (
    <EditorScreen
      title={t(storedBlock ? 'planner.editor.editTitle' : 'planner.editor.newTitle')}
      subtitle={formatDate(values.date, 'long')}
      isDirty={isDirty}
      onSave={saveForm}
      onDelete={storedBlock && (() => deleteWithUndo(storedBlock))}
    >
      <Card>
        <TextField
          label={t('planner.editor.title')}
          placeholder={t('planner.editor.titlePlaceholder')}
          value={getBlockTitle(values, t)}
          error={errors.title}
          returnKeyType="done"
          onChangeText={(title) => setValues({ title, titleKey: null })}
          trailing={<IconSquare icon={values.icon} accent={values.color} size={30} />}
        />
        {storedBlock && (
          <Button
            variant="secondary"
            icon="timer-outline"
            label={t('planner.block.startFocus')}
            onPress={() => openFocus(storedBlock)}
          />
        )}
      </Card>
      {!storedBlock && (
        <ActivityShortcuts
          selectedKey={values.titleKey}
          onSelect={({ key, durationMin }) =>
            setValues({
              ...getActivityValues(key, t),
              endMin: Math.min(values.startMin + durationMin, MINUTES_PER_DAY),
            })
          }
        />
      )}
      <TimeFields {...fieldsProps} blockId={storedBlock?.id} />
      <ChecklistFields {...fieldsProps} />
      <ReminderFields {...fieldsProps} />
      <AttachmentField fileIds={values.fileIds} onChange={(fileIds) => setValues({ fileIds })} />
      {values.study && <StudyPlanRow goalId={values.study.goalId} />}
      <AppearanceFields {...fieldsProps} />
    </EditorScreen>
  );
}
