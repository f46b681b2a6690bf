import type { AppRuntime } from '@/services/runtime/AppRuntime';

export async function startJobs(_runtime: AppRuntime): Promise<void> {}
