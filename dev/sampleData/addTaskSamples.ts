import type { AppRuntime } from '@/services/runtime/AppRuntime';

export async function addTaskSamples(_runtime: AppRuntime): Promise<void> {}
