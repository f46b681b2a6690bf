import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { showToast } from '@/components/Toast';
import type { ToolId } from '@/constants/toolIds';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord } from '@/hooks/useRecords';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { playSuccessHaptic } from '@/utils/playSuccessHaptic';
import { createJobStore } from './jobStore';
import { findItem, isActive, jobCollection, type ProcessingJob } from './processingJob';
import type { InputFile } from '../inputs/InputFile';
import type { InputFiles } from '../inputs/useInputFiles';

export interface JobRun {
  /** The screen's latest job, while the screen still has one of its inputs. */
  job: ProcessingJob | undefined;
  isRunning: boolean;
  /** The screen's inputs, including those that cannot be processed. */
  inputs: InputFile[];
  /** By default, runs the inputs that can be processed and that an unfinished job has not done already. */
  startJob(toolId: ToolId, options: object, inputs?: InputFile[]): void;
  cancelJob(): void;
  dismissJob(): void;
  isResultOpen: boolean;
  closeResult(): void;
}

/** A locked screen would background the app and fail the job. A system that refuses the lock is tolerated. */
async function keepAwakeUntil(completion: Promise<unknown>, tag: string): Promise<void> {
  const [activation] = await Promise.allSettled([activateKeepAwakeAsync(tag), completion]);
  if (activation.status === 'fulfilled') await Promise.allSettled([deactivateKeepAwake(tag)]);
}

export function useJobPercent(jobId: string): number {
  return useStore(useFeatureStore(createJobStore).progressStore, (percents) => percents[jobId] ?? 0);
}

/** Runs jobs on a screen's input files. A job continues when the screen closes. */
export function useJobRun(files: InputFiles, initialJob?: ProcessingJob): JobRun {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const jobStore = useFeatureStore(createJobStore);
  const [jobId, setJobId] = useState(initialJob?.id);
  const [isResultClosed, setIsResultClosed] = useState(initialJob?.state === 'failed');
  const { record } = useRecord(jobCollection, jobId);
  // A second tap can arrive before the progress has replaced the button, and so before `isRunning` is true.
  const hasStartedJobRef = useRef(false);
  const isRunning = record !== undefined && isActive(record);
  const job =
    isRunning || files.inputs.some(({ path }) => record?.inputUris.includes(path)) ? record : undefined;

  function announceEnd(endedJob: ProcessingJob | undefined): void {
    if (endedJob?.state !== 'done') return;
    playSuccessHaptic();
    const title = t(`tools.catalog.${endedJob.tool}.title`);
    if (!navigation.isFocused()) showToast({ tone: 'success', message: t('tools.job.finished', { title }) });
  }

  useEffect(() => {
    if (!isRunning) hasStartedJobRef.current = false;
  }, [isRunning, record]);

  function selectUnfinishedInputs(): InputFile[] {
    const isFinished = ({ path }: InputFile): boolean =>
      job !== undefined && job.state !== 'done' && findItem(job, path)?.state === 'done';
    const usableInputs = files.inputs.filter((input) => !input.failure);
    if (usableInputs.every(isFinished)) return usableInputs;
    usableInputs.filter(isFinished).forEach(({ id }) => files.removeInput(id));
    return usableInputs.filter((input) => !isFinished(input));
  }

  function startJob(toolId: ToolId, options: object, inputs?: InputFile[]): void {
    if (hasStartedJobRef.current) return;
    hasStartedJobRef.current = true;
    const replacedJobId = record?.state === 'failed' ? record.id : undefined;
    const started = jobStore.startJob({
      toolId,
      options,
      inputs: inputs ?? selectUnfinishedInputs(),
      replacedJobId,
    });
    setJobId(started.jobId);
    setIsResultClosed(false);
    void keepAwakeUntil(started.completion, started.jobId);
    void started.completion.then(announceEnd);
  }

  return {
    job,
    isRunning,
    inputs: files.inputs,
    startJob,
    cancelJob: () => jobId && jobStore.cancelJob(jobId),
    dismissJob: () => jobId && void jobStore.dismissJob(jobId),
    isResultOpen: job !== undefined && !isRunning && !isResultClosed && job.outputFileIds.length > 0,
    closeResult: () => setIsResultClosed(true),
  };
}
