import { JobError } from '@/services/jobs/JobError';

export function createCorruptFileError(message: string): JobError {
  return new JobError('corruptFile', message);
}

export function isCorruptFileError(error: unknown): boolean {
  return error instanceof JobError && error.code === 'corruptFile';
}
