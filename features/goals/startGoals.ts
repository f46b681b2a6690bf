import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createCheckInStore } from './checkInStore';
import { staleSummaryCollection } from './goal';
import { createGoalStore } from './goalStore';

/** Completes the changes to goals that a kill cut off. Reads no record when there are none. */
export async function startGoals(runtime: AppRuntime): Promise<void> {
  const { refreshSummary } = runtime.getStore(createCheckInStore);
  const staleGoalIds = runtime.repository.getCollection(staleSummaryCollection).listKeys();
  await Promise.all([
    runtime.getStore(createGoalStore).removeOrphanRecords(),
    ...staleGoalIds.map(refreshSummary),
  ]);
}
