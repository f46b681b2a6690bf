import type { FileStore } from '@/services/interfaces/FileStore';
import { hasFreeSpace } from './freeSpace';
import { JobError, type JobErrorCode } from './JobError';

// The native modules report a failed write and a failed decode alike, without an error code.
const CODES_OF_FAILED_WRITES: JobErrorCode[] = ['unexpected', 'corruptFile', 'unsupportedFormat'];

/** Must run before partial files are deleted, because it reads the free space that the failure left. */
export function classifyError(error: unknown, fileStore: FileStore): JobError {
  const jobError = error instanceof JobError ? error : new JobError('unexpected', String(error));
  if (CODES_OF_FAILED_WRITES.includes(jobError.code) && !hasFreeSpace(fileStore, 0)) {
    return new JobError('notEnoughSpace', jobError.message);
  }
  return jobError;
}
