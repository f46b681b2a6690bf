import type { AppRuntime } from '@/services/runtime/AppRuntime';

export async function addLibrarySamples(_runtime: AppRuntime): Promise<void> {}
