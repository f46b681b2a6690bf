import type { AppRuntime } from '@/services/runtime/AppRuntime';

export async function addInboxSamples(_runtime: AppRuntime): Promise<void> {}
