import { useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { EmptyState } from '@/components/EmptyState';
import { FormContent } from '@/components/FormContent';
import type { HeaderAction } from '@/components/HeaderButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import type { ToolDefinition } from '@/services/tools/ToolDefinition';
import { InputSection } from './InputSection';
import { InputSheets } from './InputSheets';
import { JobFooter } from './JobFooter';
import { ResultSheet } from './ResultSheet';
import { OPTION_FORMS } from '../forms/optionForms';
import type { OptionsFormHandle, ToolOptions } from '../forms/OptionsForm';
import { findInputProblem } from '../inputs/findInputProblem';
import { isInputLocked } from '../inputs/InputFile';
import { useInputFiles } from '../inputs/useInputFiles';
import { getUnfinishedSources, type ProcessingJob } from '../jobs/processingJob';
import { useJobRun } from '../jobs/useJobRun';

interface ToolWorkspaceProps {
  tool: ToolDefinition;
  initialFileIds?: string[];
  initialOptions: ToolOptions;
  /** A job to follow or retry. */
  initialJob?: ProcessingJob;
}

/** The screen of every tool: its inputs, its options form, the job and the result. */
export function ToolWorkspace({
  tool,
  initialFileIds,
  initialOptions,
  initialJob,
}: ToolWorkspaceProps): ReactNode {
  const navigation = useAppNavigation();
  const { t, formatFileSize } = useTranslation();
  const files = useInputFiles({
    kind: tool.inputKind,
    maxFileCount: tool.maxInputCount,
    initialFileIds,
    initialSources: initialJob && getUnfinishedSources(initialJob),
    promptsForPasswords: tool.id !== 'unlockPdf',
  });
  const run = useJobRun(files, initialJob);
  const formRef = useRef<OptionsFormHandle>(null);
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();

  const { inputs, isLoading } = files;
  // An arrangement of files takes effort, and a photo from the camera exists nowhere else.
  const { discardDialog } = useUnsavedChangesGuard(
    (files.hasCapturedInput || (tool.inputMode === 'combined' && inputs.length > 1)) && !run.job,
  );
  const isEmpty = inputs.length === 0 && !isLoading;
  const isSingle = tool.maxInputCount === 1;
  const problem = isLoading ? undefined : findInputProblem(tool, inputs);
  const lockedInput = files.promptsForPasswords ? inputs.find(isInputLocked) : undefined;
  const [firstInput, ...otherInputs] = inputs.filter(
    (input) => !input.failure && !(files.promptsForPasswords && isInputLocked(input)),
  );
  const Form = OPTION_FORMS[tool.id];
  const sizeText = formatFileSize(inputs.reduce((sum, input) => sum + input.sizeBytes, 0));
  const addAction: HeaderAction = {
    icon: isSingle ? 'file-replace-outline' : 'plus',
    label: t(isSingle ? 'tools.inputs.replace' : 'tools.inputs.add'),
    isDisabled: run.isRunning || (!isSingle && inputs.length + files.pendingCount >= tool.maxInputCount),
    onPress: files.openSourceSheet,
  };

  function runTool(): void {
    if (lockedInput) return files.requestPassword(lockedInput.id);
    const options = Form ? formRef.current?.getOptions() : initialOptions;
    // The fields, and so their errors, are at the end of the screen.
    if (!options) return scrollRef.current?.scrollToEnd();
    Keyboard.dismiss();
    run.startJob(tool.id, options);
  }

  function leaveIfComplete(): void {
    if (run.job?.state === 'done' && !inputs.some((input) => input.failure)) navigation.goBack();
  }

  return (
    <Screen
      title={t(`tools.catalog.${tool.id}.title`)}
      subtitle={firstInput && `${t('library.fileCount', { count: inputs.length })} · ${sizeText}`}
      actions={isEmpty || tool.inputMode === 'combined' ? [] : [addAction]}
      footer={
        !isEmpty && (
          <View style={styles.footer}>
            {problem && <Notice message={t(problem.key, problem.values)} />}
            <JobFooter
              run={run}
              label={t(tool.id === 'editMetadata' ? 'common.save' : 'tools.job.run')}
              isDisabled={isLoading || problem !== undefined}
              onRun={runTool}
              onRetry={runTool}
            />
          </View>
        )
      }
    >
      <FormContent ref={scrollRef}>
        {isEmpty ? (
          <EmptyState
            icon={tool.icon}
            title={t('tools.inputs.empty', { count: tool.maxInputCount })}
            message={t(`tools.catalog.${tool.id}.description`)}
            action={{
              label: t(`tools.inputs.choose.${tool.inputKind}`, { count: tool.maxInputCount }),
              onPress: files.openSourceSheet,
            }}
          />
        ) : (
          <InputSection tool={tool} files={files} run={run} scrollRef={scrollRef} />
        )}
        {Form && firstInput && (
          <View aria-hidden={run.isRunning} style={[styles.form, run.isRunning && styles.inactive]}>
            <Form
              key={isSingle ? firstInput.id : tool.id}
              ref={formRef}
              inputs={[firstInput, ...otherInputs]}
              initialOptions={initialOptions}
            />
          </View>
        )}
      </FormContent>
      {discardDialog}
      <InputSheets files={files} />
      <ResultSheet run={run} onSave={leaveIfComplete} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  form: { gap: spacing.md },
  inactive: { opacity: 0.5, pointerEvents: 'none' },
});
