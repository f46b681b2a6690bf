import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createJobStore } from './jobs/jobStore';

export function startJobs(runtime: AppRuntime): Promise<void> {
  return runtime.getStore(createJobStore).recoverJobs();
}
