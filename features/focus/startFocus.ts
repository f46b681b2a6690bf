import type { AppRuntime } from '@/services/runtime/AppRuntime';

export async function startFocus(_runtime: AppRuntime): Promise<void> {}
