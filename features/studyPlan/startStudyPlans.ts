import { createGoalStore } from '@/features/goals/goalStore';
import { blockDayCollection, type BlockDay } from '@/features/planner/block';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { discardRecords } from '@/services/storage/discardRecords';
import { studyPlanCollection } from './studyPlan';
import { createStudyProgressStore } from './studyProgressStore';

type DayRecords = ReadonlyMap<string, BlockDay>;

/**
 * Advances the goals of study plans as their blocks change. A day that is read counts as changed, which
 * completes a check-in that a kill cut off.
 */
export async function startStudyPlans(runtime: AppRuntime): Promise<void> {
  const plans = runtime.repository.getCollection(studyPlanCollection);
  const { store } = runtime.repository.getCollection(blockDayCollection);
  const { hasGoal } = runtime.getStore(createGoalStore);
  const { syncProgress } = runtime.getStore(createStudyProgressStore);

  async function syncChangedDays(records: DayRecords, previousRecords?: DayRecords): Promise<void> {
    if (plans.listKeys().length === 0) return;
    const changedDays = [...records.values()].filter((day) => day !== previousRecords?.get(day.date));
    await syncProgress(changedDays.flatMap((day) => day.blocks));
  }

  runtime.addCleanup(
    store.subscribe((state, previous) => void syncChangedDays(state.records, previous.records)),
  );
  const orphanKeys = plans.listKeys().filter((goalId) => !hasGoal(goalId));
  await discardRecords(plans, orphanKeys);
  await syncChangedDays(store.getState().records);
}
