import type { AppRuntime } from '@/services/runtime/AppRuntime';

export async function addJournalSamples(_runtime: AppRuntime): Promise<void> {}
