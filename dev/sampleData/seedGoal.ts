import {
  checkInCollection,
  getCheckInKey,
  goalCollection,
  type Goal,
  type GoalDraft,
} from '@/features/goals/goal';
import { summarizeGoal } from '@/features/goals/goalRules';
import { createGoalStore } from '@/features/goals/goalStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { CalendarDate } from '@/utils/calendarDate';
import { createId } from '@/utils/createId';

/** Stores a goal with a check-in of `amount` on each of `dates`, without celebrations or Inbox items. */
export async function seedGoal(
  runtime: AppRuntime,
  fields: GoalDraft & Partial<Goal>,
  dates: readonly CalendarDate[] = [],
  amount = 1,
): Promise<Goal> {
  const createdAt = runtime.services.clock.getNow().toISOString();
  const emptyGoal = goalCollection.schema.cast({ id: createId(), createdAt, ...fields });
  const goalId = emptyGoal.id;
  const checkIns = dates.map((date) => ({ id: createId(), goalId, date, amount }));
  const months = runtime.repository.getCollection(checkInCollection);
  for (const key of new Set(dates.map((date) => getCheckInKey(goalId, date)))) {
    await months.write(
      key,
      checkIns.filter(({ date }) => getCheckInKey(goalId, date) === key),
    );
  }
  const goal = summarizeGoal(emptyGoal, checkIns);
  await runtime.getStore(createGoalStore).saveGoal(goal);
  return goal;
}
