import type { AppRuntime } from '@/services/runtime/AppRuntime';

export async function addGoalSamples(_runtime: AppRuntime): Promise<void> {}
