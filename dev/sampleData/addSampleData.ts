import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { addApplicationSamples } from './addApplicationSamples';
import { addGoalSamples } from './addGoalSamples';
import { addInboxSamples } from './addInboxSamples';
import { addJournalSamples } from './addJournalSamples';
import { addLibrarySamples } from './addLibrarySamples';
import { addPlannerSamples } from './addPlannerSamples';
import { addTaskSamples } from './addTaskSamples';

/** Adds a few weeks of a student's use, dated around the clock's current day. */
export async function addSampleData(runtime: AppRuntime): Promise<void> {
  await addLibrarySamples(runtime);
  await addPlannerSamples(runtime);
  await addTaskSamples(runtime);
  await addApplicationSamples(runtime);
  await addGoalSamples(runtime);
  await addJournalSamples(runtime);
  await addInboxSamples(runtime);
}
