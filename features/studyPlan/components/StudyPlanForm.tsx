import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { FormContent } from '@/components/FormContent';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { FileRow } from '@/features/library/components/FileRow';
import { LibraryPickerSheet } from '@/features/library/components/LibraryPickerSheet';
import type { LibraryFile } from '@/features/library/libraryFile';
import { useBlockActions } from '@/features/planner/useBlockActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useForm } from '@/hooks/useForm';
import { useNow } from '@/hooks/useNow';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { toCalendarDate } from '@/utils/calendarDate';
import { playSuccessHaptic } from '@/utils/playSuccessHaptic';
import type { StudyPlanDraft } from '../studyPlan';
import {
  createStudyFormSchema,
  getPlanTitle,
  getStudyFormValues,
  getWholeRangeValues,
} from '../studyPlanForm';
import { createStudyPlanStore } from '../studyPlanStore';
import { PlanPreviewSheet } from './PlanPreviewSheet';
import { StudyPlanFields } from './StudyPlanFields';

interface StudyPlanFormProps {
  file: LibraryFile;
  onFileChange(fileId: string): void;
}

export function StudyPlanForm({ file, onFileChange }: StudyPlanFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { addPlan } = useFeatureStore(createStudyPlanStore);
  const { reportResult } = useBlockActions();
  const now = useNow('minute');
  const { id: fileId, pageCount } = file;
  const { values, errors, isDirty, setValues, validate } = useForm(
    createStudyFormSchema(pageCount ?? 0, now),
    getStudyFormValues(pageCount, toCalendarDate(now)),
  );
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(isDirty);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [draft, setDraft] = useState<StudyPlanDraft>();
  const [isSaving, setIsSaving] = useState(false);

  function changeFile(nextFile: LibraryFile): void {
    setValues(getWholeRangeValues(nextFile.pageCount));
    onFileChange(nextFile.id);
  }

  function openPreview(): void {
    Keyboard.dismiss();
    const result = validate();
    if (result) setDraft({ ...result, fileId });
    // The invalid field may be scrolled out of view.
    else showToast({ tone: 'warning', message: t('studyPlan.errors.invalid') });
  }

  async function createPlan(confirmedDraft: StudyPlanDraft): Promise<void> {
    setDraft(undefined);
    setIsSaving(true);
    const { goalId, result } = await addPlan(confirmedDraft, getPlanTitle(file.name));
    playSuccessHaptic();
    leaveScreen();
    navigation.navigate('GoalDetail', { goalId });
    if (reportResult(result)) showToast({ tone: 'success', message: t('studyPlan.form.created') });
  }

  return (
    <Screen
      title={t('studyPlan.title')}
      subtitle={t('studyPlan.subtitle')}
      footer={
        <Button
          label={t('studyPlan.form.preview')}
          isDisabled={!pageCount}
          isBusy={isSaving}
          onPress={openPreview}
        />
      }
    >
      <FormContent>
        <FileRow
          file={file}
          onPress={() => navigation.navigate('Viewer', { fileId })}
          control={
            <IconButton
              icon="swap-horizontal"
              label={t('studyPlan.form.changeFile')}
              onPress={() => setIsPickerOpen(true)}
            />
          }
        />
        {pageCount ? (
          <StudyPlanFields values={values} errors={errors} onChange={setValues} />
        ) : (
          <Notice
            tone="warning"
            icon="lock-outline"
            message={t('studyPlan.form.locked')}
            action={{
              label: t('studyPlan.form.unlock'),
              onPress: () => navigation.navigate('Tool', { toolId: 'unlockPdf', fileIds: [fileId] }),
            }}
          />
        )}
      </FormContent>
      {isPickerOpen && (
        <LibraryPickerSheet
          kind="pdf"
          maxFileCount={1}
          onPick={([nextFile]) => nextFile && changeFile(nextFile)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {draft && (
        <PlanPreviewSheet
          draft={draft}
          onCreate={() => void createPlan(draft)}
          onClose={() => setDraft(undefined)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
