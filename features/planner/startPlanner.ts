import type { AppRuntime } from '@/services/runtime/AppRuntime';

export async function startPlanner(_runtime: AppRuntime): Promise<void> {}
