import type { AppRuntime } from '@/services/runtime/AppRuntime';

export async function startReminders(_runtime: AppRuntime): Promise<void> {}
