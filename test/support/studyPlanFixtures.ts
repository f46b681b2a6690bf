import { createGoalStore } from '@/features/goals/goalStore';
import { blockDayCollection } from '@/features/planner/block';
import { studyPlanCollection, type StudyPlanDraft } from '@/features/studyPlan/studyPlan';
import { createStudyPlanStore } from '@/features/studyPlan/studyPlanStore';
import { filterPlanBlocks } from '@/features/studyPlan/studySchedule';
import type { AppRuntime } from '@/services/runtime/AppRuntime';

/** Pages 1–12 at 19:00 on the three days from today, unless `changes` says otherwise. */
export async function addTestPlan(runtime: AppRuntime, changes: Partial<StudyPlanDraft> = {}) {
  const draft: StudyPlanDraft = {
    fileId: 'book',
    firstPage: 1,
    lastPage: 12,
    finishDate: '2027-01-13',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startMin: 1140,
    endMin: 1200,
    reminderLeadMin: null,
    ...changes,
  };
  return (await runtime.getStore(createStudyPlanStore).addPlan(draft, 'Polity')).goalId;
}

/** Reads every day, so that it does not depend on the plan's own list of dates. */
export async function readStudyBlocks({ repository }: AppRuntime, goalId: string) {
  const days = repository.getCollection(blockDayCollection);
  return (await days.readMany(days.listKeys())).flatMap((day) => filterPlanBlocks(day.blocks, goalId));
}

export async function readPlan({ repository }: AppRuntime, goalId: string) {
  return (await repository.getCollection(studyPlanCollection).read(goalId))!;
}

export async function readPageProgress(runtime: AppRuntime, goalId: string) {
  return (await runtime.getStore(createGoalStore).readGoal(goalId))?.currentValue;
}
