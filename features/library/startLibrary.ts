import type { AppRuntime } from '@/services/runtime/AppRuntime';

export async function startLibrary(_runtime: AppRuntime): Promise<void> {}
