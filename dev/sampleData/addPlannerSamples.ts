import type { AppRuntime } from '@/services/runtime/AppRuntime';

export async function addPlannerSamples(_runtime: AppRuntime): Promise<void> {}
