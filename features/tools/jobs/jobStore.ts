import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ToolId } from '@/constants/toolIds';
import { TEMPORARY_DIRECTORY } from '@/services/files/temporaryFiles';
import { PICKER_SCRATCH_DIRECTORY } from '@/services/interfaces/FilePicker';
import { IMAGE_CODEC_SCRATCH_DIRECTORY } from '@/services/interfaces/ImageCodec';
import { createFailure } from '@/services/jobs/JobError';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { getTool } from '@/services/tools/toolCatalog';
import { createId } from '@/utils/createId';
import { executeJob, type JobExecution } from './executeJob';
import {
  endJob,
  isActive,
  jobCollection,
  omitPasswords,
  selectExpiredJobs,
  type JobItem,
  type ProcessingJob,
} from './processingJob';
import { createInputCopyStore } from '../inputs/inputCopyStore';
import type { InputFile } from '../inputs/InputFile';

const SCRATCH_DIRECTORIES = [TEMPORARY_DIRECTORY, IMAGE_CODEC_SCRATCH_DIRECTORY, PICKER_SCRATCH_DIRECTORY];

export interface JobStart {
  toolId: ToolId;
  inputs: Pick<InputFile, 'name' | 'path' | 'sizeBytes' | 'password'>[];
  /** A `password` among them opens the inputs that have none of their own. Passwords are not stored. */
  options: object;
  /** The failed job that this one retries. */
  replacedJobId?: string;
}

export interface JobStore {
  /** The progress of each running job, in whole percent. It changes too often to be stored. */
  progressStore: StoreApi<Partial<Record<string, number>>>;
  /** Runs at launch. Deletes temporary files and fails the jobs that the last launch left running. */
  recoverJobs(): Promise<void>;
  /** The record exists when this returns. `completion` resolves to its final value. */
  startJob(start: JobStart): { jobId: string; completion: Promise<ProcessingJob | undefined> };
  cancelJob(jobId: string): void;
  /** Removes the record and its input copies. The outputs stay in the Library. */
  dismissJob(jobId: string): Promise<void>;
}

function createJobRecord({ toolId, inputs, options }: JobStart, now: Date): ProcessingJob {
  const inputGroups = getTool(toolId).inputMode === 'combined' ? [inputs] : inputs.map((input) => [input]);
  const items = inputGroups.map((group): JobItem => ({
    state: 'queued',
    inputSizeBytes: group.reduce((sum, input) => sum + input.sizeBytes, 0),
    outputFileIds: [],
  }));
  return {
    id: createId(),
    tool: toolId,
    inputUris: inputs.map((input) => input.path),
    inputNames: inputs.map((input) => input.name),
    options: omitPasswords(options),
    state: 'queued',
    progress: 0,
    items,
    outputFileIds: [],
    createdAt: now.toISOString(),
  };
}

function createJobRequest({ toolId, inputs, options }: JobStart): JobExecution['request'] {
  const sharedPassword = 'password' in options ? String(options.password) : undefined;
  return {
    tool: getTool(toolId),
    inputs: inputs.map(({ name, path, password = sharedPassword }) => ({ name, path, password })),
    options,
  };
}

export function createJobStore(runtime: AppRuntime): JobStore {
  const { fileStore, clock } = runtime.services;
  const jobs = runtime.repository.getCollection(jobCollection);
  const inputCopies = runtime.getStore(createInputCopyStore);
  const progressStore = createStore<Partial<Record<string, number>>>(() => ({}));
  const controllers = new Map<string, AbortController>();
  const listJobs = (): ProcessingJob[] => [...jobs.store.getState().records.values()];

  async function runJobToEnd(job: ProcessingJob, start: JobStart): Promise<ProcessingJob | undefined> {
    const controller = new AbortController();
    controllers.set(job.id, controller);
    // The record is durable before any work, so that the next launch can report a job that was killed.
    const writes = [jobs.write(job.id, job)];
    if (start.replacedJobId) writes.push(jobs.remove(start.replacedJobId));
    writes.push(...selectExpiredJobs(listJobs()).map(({ id }) => jobs.remove(id)));
    await Promise.all(writes);

    await executeJob(runtime, {
      jobId: job.id,
      request: createJobRequest(start),
      controller,
      onProgress: (fraction) => {
        const percent = Math.floor(fraction * 100);
        if (percent !== progressStore.getState()[job.id]) progressStore.setState({ [job.id]: percent });
      },
    });
    controllers.delete(job.id);
    inputCopies.deleteUnusedCopies();
    return jobs.read(job.id);
  }

  return {
    progressStore,

    async recoverJobs() {
      for (const directory of SCRATCH_DIRECTORIES) fileStore.deletePath(directory);
      const activeJobs = (await jobs.readMany(jobs.listKeys())).filter(
        (job) => isActive(job) && !controllers.has(job.id),
      );
      await Promise.all(
        activeJobs.map((job) => jobs.write(job.id, endJob(job, createFailure('interrupted')))),
      );
      inputCopies.deleteUnusedCopies();
    },

    startJob(start) {
      const job = createJobRecord(start, clock.getNow());
      return { jobId: job.id, completion: runJobToEnd(job, start) };
    },

    cancelJob: (jobId) => controllers.get(jobId)?.abort(),

    async dismissJob(jobId) {
      await jobs.remove(jobId);
      inputCopies.deleteUnusedCopies();
    },
  };
}
