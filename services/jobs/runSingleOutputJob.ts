import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import { JobError } from './JobError';
import type { JobOutput } from './runItem';
import { runJob, type JobObserver, type JobRequest } from './runJob';

/** Runs one step of longer work, whose output is not a Library file yet. Rejects with a `JobError`. */
export async function runSingleOutputJob(
  request: JobRequest,
  services: ProcessingServices,
  observer?: JobObserver,
): Promise<JobOutput> {
  const { state, error, outputs } = await runJob(request, services, observer);
  const [output] = outputs;
  if (state === 'done' && output) return output;
  throw error ?? new JobError('interrupted', `toolId=${request.tool.id} ended with state=${state}`);
}
