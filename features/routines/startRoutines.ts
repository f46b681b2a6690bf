import type { AppRuntime } from '@/services/runtime/AppRuntime';

export async function startRoutines(_runtime: AppRuntime): Promise<void> {}
