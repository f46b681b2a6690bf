import { array, mixed, number, object, string, type InferType } from 'yup';
import { TOOL_IDS } from '@/constants/toolIds';
import type { FilePath } from '@/services/interfaces/FileStore';
import {
  createFailure,
  JOB_ERROR_CODES,
  type JobErrorDetails,
  type JobFailure,
} from '@/services/jobs/JobError';
import { getTool } from '@/services/tools/toolCatalog';
import { OUTPUT_NOTICES } from '@/services/tools/ToolDefinition';
import { instantSchema } from '@/utils/fieldSchemas';
import type { ToolOptions } from '../forms/OptionsForm';
import type { InputSource } from '../inputs/InputFile';

const MAX_JOB_COUNT = 20;
const JOB_STATES = ['queued', 'running', 'done', 'failed', 'cancelled'] as const;
const PASSWORD_OPTION_NAME = /password/i;

const stateSchema = string().oneOf(JOB_STATES).required();
const textListSchema = array(string().defined()).required();
const outcomeFields = {
  state: stateSchema,
  error: string().oneOf(JOB_ERROR_CODES),
  errorDetails: mixed<JobErrorDetails>(),
  outputFileIds: textListSchema,
};

const itemSchema = object({
  ...outcomeFields,
  inputSizeBytes: number().min(0).required(),
  notice: string().oneOf(OUTPUT_NOTICES),
});

const jobSchema = object({
  ...outcomeFields,
  id: string().required(),
  tool: string().oneOf(TOOL_IDS).required(),
  /** Paths relative to the document directory. */
  inputUris: textListSchema,
  inputNames: textListSchema,
  options: mixed<ToolOptions>().required(),
  progress: number().min(0).max(1).required(),
  /** One per input, or one for all inputs of a `combined` tool. */
  items: array(itemSchema.required()).required(),
  createdAt: instantSchema.required(),
});

export type JobItem = InferType<typeof itemSchema>;
export type ProcessingJob = InferType<typeof jobSchema>;

export const jobCollection = { name: 'jobs', schema: jobSchema };

export function omitPasswords(options: object): ToolOptions {
  return Object.fromEntries(Object.entries(options).filter(([name]) => !PASSWORD_OPTION_NAME.test(name)));
}

export function isActive({ state }: Pick<JobItem, 'state'>): boolean {
  return state === 'queued' || state === 'running';
}

export function getFailure({ error, errorDetails }: Partial<JobItem>): JobFailure | undefined {
  return error && createFailure(error, errorDetails);
}

/** Returns the item that processes the input at `path`, if the job has that input. */
export function findItem(job: ProcessingJob, path: FilePath): JobItem | undefined {
  const inputIndex = job.inputUris.indexOf(path);
  if (inputIndex < 0) return undefined;
  return job.items[getTool(job.tool).inputMode === 'combined' ? 0 : inputIndex];
}

/** Returns the inputs that a retry runs. */
export function getUnfinishedSources(job: ProcessingJob): InputSource[] {
  return job.inputUris
    .map((path, index) => ({ path, name: job.inputNames[index] ?? '' }))
    .filter(({ path }) => findItem(job, path)?.state !== 'done');
}

export function updateItem(job: ProcessingJob, itemIndex: number, changes: Partial<JobItem>): ProcessingJob {
  const items = job.items.map((item, index) => (index === itemIndex ? { ...item, ...changes } : item));
  return {
    ...job,
    items,
    progress: items.filter((item) => !isActive(item)).length / items.length,
    outputFileIds: items.flatMap((item) => item.outputFileIds),
  };
}

/** Ends the job. Items that have not ended fail with `failure`; without one, they are cancelled. */
export function endJob(job: ProcessingJob, failure?: JobFailure): ProcessingJob {
  const outcome: Partial<JobItem> = failure
    ? { state: 'failed', error: failure.code, errorDetails: failure.details }
    : { state: 'cancelled' };
  const items = job.items.map((item) => (isActive(item) ? { ...item, ...outcome } : item));
  if (job.items.some(isActive)) return { ...job, ...outcome, items };

  const failedItem = items.find((item) => item.state === 'failed');
  if (!failedItem) return { ...job, state: 'done' };
  return { ...job, state: 'failed', error: failedItem.error, errorDetails: failedItem.errorDetails };
}

export function sortNewestFirst(jobs: Iterable<ProcessingJob>): ProcessingJob[] {
  return [...jobs].sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

/** Returns the jobs beyond `MAX_JOB_COUNT`. Those that can still run are the last to go. */
export function selectExpiredJobs(jobs: Iterable<ProcessingJob>): ProcessingJob[] {
  const getRetentionRank = (job: ProcessingJob): number => Number(isActive(job)) + Number(needsInputs(job));
  return sortNewestFirst(jobs)
    .sort((first, second) => getRetentionRank(second) - getRetentionRank(first))
    .slice(MAX_JOB_COUNT);
}

/** True while the job is running or can be retried. */
export function needsInputs(job: ProcessingJob): boolean {
  return isActive(job) || job.state === 'failed';
}
