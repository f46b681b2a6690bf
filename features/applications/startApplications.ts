import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createChecklistStore } from './checklistStore';

export function startApplications(runtime: AppRuntime): Promise<void> {
  return runtime.getStore(createChecklistStore).removeOrphanedChecklists();
}
