import { useState, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { HeaderAction } from '@/components/HeaderButton';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Notice } from '@/components/Notice';
import { ProgressDialog } from '@/components/ProgressDialog';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { MAX_BATCH_FILE_COUNT } from '@/constants/limits';
import type { ScreenProps } from '@/constants/routes';
import type { Task } from '@/features/tasks/task';
import { InputSheets } from '@/features/tools/components/InputSheets';
import { isInputLocked } from '@/features/tools/inputs/InputFile';
import { useInputFiles } from '@/features/tools/inputs/useInputFiles';
import { useTranslation } from '@/hooks/useTranslation';
import type { RequiredDocument } from '../checklist';
import { DocumentCrop } from '../components/DocumentCrop';
import { DocumentSources } from '../components/DocumentSources';
import type { CropSelection } from '../convertDocument';
import { describeRequirement } from '../describeRequirement';
import { getRequirementIcon } from '../documentPresets';
import { findSourceProblem } from '../findSourceProblem';
import { translatePreparationFailure } from '../translatePreparationFailure';
import { usePreparation } from '../usePreparation';
import { useRequiredDocument } from '../useRequiredDocument';

export function DocumentPreparationScreen({ route }: ScreenProps<'DocumentPreparation'>): ReactNode {
  const { taskId, documentId } = route.params;
  const { task, item, ...recordState } = useRequiredDocument(taskId, documentId);
  if (!task || !item) return <MissingRecordScreen section="tasks" {...recordState} />;
  return <DocumentPreparation key={documentId} task={task} document={item.document} />;
}

function DocumentPreparation({ task, document }: { task: Task; document: RequiredDocument }): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const { name, requirement } = document;
  const isPdf = requirement.format === 'pdf';
  const files = useInputFiles({ maxFileCount: isPdf ? MAX_BATCH_FILE_COUNT : 1, opensSourceSheet: true });
  const { percent, failedRun, startPreparation, cancelPreparation } = usePreparation();
  const [latestSelection, setLatestSelection] = useState<CropSelection & { inputId: string }>();

  const { inputs, isLoading } = files;
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(inputs.some(({ failure }) => !failure));
  const [firstInput, ...otherInputs] = inputs;
  const isEmpty = !firstInput && !isLoading;
  const lockedInput = inputs.find(isInputLocked);
  const problem = findSourceProblem(requirement, inputs);
  const cropSelection = latestSelection?.inputId === firstInput?.id ? latestSelection : undefined;
  const failure = failedRun && shallow(failedRun.inputs, inputs) ? failedRun.result : undefined;

  async function prepareAndLeave(): Promise<void> {
    if (lockedInput) return files.requestPassword(lockedInput.id);
    if (!firstInput) return;
    if (await startPreparation({ task, document, inputs: [firstInput, ...otherInputs], cropSelection }))
      leaveScreen();
  }

  const replaceAction: HeaderAction = {
    icon: 'file-replace-outline',
    label: t('tools.inputs.replace'),
    onPress: files.openSourceSheet,
  };
  const footer = (
    <>
      {problem && <Notice tone="warning" message={t(problem.key, problem.values)} />}
      {failure && (
        <Notice
          tone="danger"
          message={translatePreparationFailure(translation, failure, requirement.format)}
        />
      )}
      <Button
        label={t('applications.prepare.run')}
        isDisabled={isLoading || problem !== undefined}
        onPress={prepareAndLeave}
      />
    </>
  );

  return (
    <Screen
      title={name}
      subtitle={describeRequirement(translation, requirement)}
      actions={isPdf || isEmpty ? [] : [replaceAction]}
      footer={!isEmpty && footer}
    >
      <ScrollContent>
        {!isPdf && firstInput && !problem && !lockedInput && (
          <DocumentCrop
            input={firstInput}
            requirement={requirement}
            cropBox={cropSelection?.cropBox}
            onChange={(selection) => setLatestSelection({ ...selection, inputId: firstInput.id })}
          />
        )}
        {isEmpty ? (
          <EmptyState
            icon={getRequirementIcon(requirement)}
            title={t('applications.prepare.emptyTitle')}
            message={t(isPdf ? 'applications.prepare.emptyPdf' : 'applications.prepare.emptyImage')}
            action={{ label: t('applications.prepare.choose'), onPress: files.openSourceSheet }}
          />
        ) : (
          <DocumentSources files={files} isCombined={isPdf} />
        )}
      </ScrollContent>
      <InputSheets files={files} />
      {percent !== undefined && (
        <ProgressDialog
          title={t('applications.prepare.working', { name })}
          message={t('tools.job.keepOpen')}
          percent={percent}
          onCancel={cancelPreparation}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
