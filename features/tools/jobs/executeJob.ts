import { createLibraryStore } from '@/features/library/libraryStore';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import { addReturnListener } from '@/services/jobs/addReturnListener';
import { classifyError } from '@/services/jobs/classifyError';
import { getOutputName } from '@/services/jobs/getOutputName';
import { createFailure, type JobFailure } from '@/services/jobs/JobError';
import type { ItemResult, JobOutput } from '@/services/jobs/runItem';
import { runJob, type JobRequest } from '@/services/jobs/runJob';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { endJob, jobCollection, updateItem, type JobItem, type ProcessingJob } from './processingJob';

export interface JobExecution {
  jobId: string;
  request: Omit<JobRequest, 'outputDirectory'>;
  controller: AbortController;
  onProgress(fraction: number): void;
}

function toFailedItem({ code, details }: JobFailure): Partial<JobItem> {
  return { state: 'failed', error: code, errorDetails: details };
}

/** Runs a stored job and keeps its record current. Each item's outputs enter the Library as the item ends. */
export async function executeJob(runtime: AppRuntime, execution: JobExecution): Promise<void> {
  const { jobId, request, controller, onProgress } = execution;
  const { services } = runtime;
  const jobs = runtime.repository.getCollection(jobCollection);
  const outputDirectory = createTemporaryPath();
  let interruption: JobFailure | undefined;

  const updateJob = (getNextJob: (job: ProcessingJob) => ProcessingJob): Promise<boolean> =>
    jobs.update(jobId, (job) => job && getNextJob(job));

  function interruptJob(): void {
    if (!controller.signal.aborted) interruption = createFailure('interrupted');
    controller.abort();
  }

  async function saveOutputs(inputName: string, outputs: JobOutput[]): Promise<Partial<JobItem>> {
    const suffix = runtime
      .getStore(createSettingsStore)
      .getTranslation()
      .t(`tools.suffixes.${request.tool.id}`);
    try {
      const files = await runtime.getStore(createLibraryStore).addFiles(
        outputs.map((output) => ({
          ...output,
          sourcePath: output.path,
          name: getOutputName(inputName, output, suffix),
          sourceJobId: jobId,
        })),
      );
      return { state: 'done', outputFileIds: files.map((file) => file.id), notice: outputs[0]?.notice };
    } catch (error) {
      return toFailedItem(classifyError(error, services.fileStore));
    }
  }

  async function recordResult(itemIndex: number, result: ItemResult): Promise<void> {
    if (result.state === 'cancelled') return;
    const changes =
      result.state === 'done'
        ? await saveOutputs(request.inputs[itemIndex]?.name ?? '', result.outputs)
        : toFailedItem(result.error);
    await updateJob((job) => updateItem(job, itemIndex, changes));
  }

  const removeListener = addReturnListener(services.appLifecycle, interruptJob);
  runtime.addCleanup(interruptJob);
  const { error } = await runJob({ ...request, outputDirectory }, services, {
    signal: controller.signal,
    onProgress,
    onItemStart: (itemIndex) =>
      void updateJob((job) => updateItem({ ...job, state: 'running' }, itemIndex, { state: 'running' })),
    onItemEnd: recordResult,
  });
  removeListener();
  services.fileStore.deletePath(outputDirectory);
  await updateJob((job) => endJob(job, controller.signal.aborted ? interruption : error));
}
