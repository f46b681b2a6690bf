import { createInboxStore } from '@/features/inbox/inboxStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { CalendarDate } from '@/utils/calendarDate';
import { createId } from '@/utils/createId';
import { createTaskQueue } from '@/utils/createTaskQueue';
import {
  celebrationCollection,
  checkInCollection,
  getCelebrationKey,
  getCheckInKey,
  staleSummaryCollection,
  type Celebration,
  type Goal,
  type GoalCheckIn,
  type StreakRun,
} from './goal';
import { getStreakOnDate, isRecentDate, summarizeGoal } from './goalRules';
import { createGoalStore } from './goalStore';
import { countStreakDays, findNewCelebration, findStreakRuns } from './streaks';

export interface CheckInResult {
  checkIn: GoalCheckIn;
  /** The goal after the check-in. */
  goal: Goal;
  celebration?: Celebration;
}

export interface CheckInStore {
  /** Reads every month of the goal. */
  readCheckIns(goalId: string): Promise<GoalCheckIn[]>;
  /** Reads check-ins only when `date` is older than the goal's recent runs. */
  readStreakOnDate(goal: Goal, date: CalendarDate): Promise<number>;
  /** Resolves to undefined when nothing was added, as for a habit that already has a check-in on `date`. */
  addCheckIn(goalId: string, date: CalendarDate, amount?: number): Promise<CheckInResult | undefined>;
  /** Like `addCheckIn`, for a check-in whose id the caller chooses. */
  insertCheckIn(checkIn: GoalCheckIn): Promise<CheckInResult | undefined>;
  /** Removes the check-ins of `date`, or only the one with `checkInId`. */
  removeCheckIn(goalId: string, date: CalendarDate, checkInId?: string): Promise<void>;
  /** Recomputes the goal's derived fields, which a kill between two writes leaves behind its check-ins. */
  refreshSummary(goalId: string): Promise<void>;
}

export function createCheckInStore(runtime: AppRuntime): CheckInStore {
  const goalStore = runtime.getStore(createGoalStore);
  const inboxStore = runtime.getStore(createInboxStore);
  const months = runtime.repository.getCollection(checkInCollection);
  const celebrations = runtime.repository.getCollection(celebrationCollection);
  const staleSummaries = runtime.repository.getCollection(staleSummaryCollection);
  const enqueueTask = createTaskQueue();

  async function readCheckIns(goalId: string): Promise<GoalCheckIn[]> {
    return (await months.readMany(months.listKeys(`${goalId}/`))).flat();
  }

  async function readRuns(goalId: string): Promise<StreakRun[]> {
    return findStreakRuns((await readCheckIns(goalId)).map(({ date }) => date));
  }

  async function saveSummary(goalId: string): Promise<Goal | undefined> {
    const checkIns = await readCheckIns(goalId);
    const goal = await goalStore.readGoal(goalId);
    const nextGoal = goal && summarizeGoal(goal, checkIns);
    if (nextGoal && JSON.stringify(nextGoal) !== JSON.stringify(goal)) await goalStore.saveGoal(nextGoal);
    await staleSummaries.remove(goalId);
    return nextGoal;
  }

  async function recordCelebration(goal: Goal, date: CalendarDate): Promise<Celebration | undefined> {
    if (goal.type !== 'habit') return undefined;
    const earlierCelebrations = await celebrations.readMany(celebrations.listKeys(`${goal.id}/`));
    const celebration = findNewCelebration(await readRuns(goal.id), date, earlierCelebrations);
    if (!celebration) return undefined;
    const { dayCount, startDate: runStartDate } = celebration;
    await inboxStore.addMilestoneItem({ goalId: goal.id, goalTitle: goal.title, dayCount, runStartDate });
    await celebrations.write(getCelebrationKey(goal.id, celebration), celebration);
    return celebration;
  }

  async function addCheckIn(checkIn: GoalCheckIn): Promise<CheckInResult | undefined> {
    const { goalId, date } = checkIn;
    const type = (await goalStore.readGoal(goalId))?.type;
    if (type === undefined || type === 'milestone') return undefined;
    const key = getCheckInKey(goalId, date);
    const month = (await months.read(key)) ?? [];
    const isDuplicate = type === 'habit' && month.some((other) => other.date === date);
    await staleSummaries.write(goalId, true);
    if (!isDuplicate) await months.write(key, [...month, checkIn]);
    if (months.isUnreadable(key)) return undefined;
    const goal = await saveSummary(goalId);
    if (!goal || isDuplicate) return undefined;
    return { checkIn, goal, celebration: await recordCelebration(goal, date) };
  }

  async function removeCheckIn(goalId: string, date: CalendarDate, checkInId?: string): Promise<void> {
    await staleSummaries.write(goalId, true);
    await months.update(getCheckInKey(goalId, date), (month = []) => {
      const remainingCheckIns = month.filter((checkIn) =>
        checkInId === undefined ? checkIn.date !== date : checkIn.id !== checkInId,
      );
      return remainingCheckIns.length > 0 ? remainingCheckIns : undefined;
    });
    await saveSummary(goalId);
  }

  async function refreshSummary(goalId: string): Promise<void> {
    const keys = months.listKeys(`${goalId}/`);
    await months.load(keys);
    // The stored summary is then the better one, because it includes the unreadable month.
    if (keys.some((key) => months.isUnreadable(key))) await staleSummaries.remove(goalId);
    else await saveSummary(goalId);
  }

  return {
    readCheckIns,
    async readStreakOnDate(goal, date) {
      if (goal.type !== 'habit' || isRecentDate(goal, date)) return getStreakOnDate(goal, date);
      return countStreakDays(await readRuns(goal.id), date);
    },
    addCheckIn: (goalId, date, amount = 1) =>
      enqueueTask(() => addCheckIn({ id: createId(), goalId, date, amount })),
    insertCheckIn: (checkIn) => enqueueTask(() => addCheckIn(checkIn)),
    removeCheckIn: (goalId, date, checkInId) => enqueueTask(() => removeCheckIn(goalId, date, checkInId)),
    refreshSummary: (goalId) => enqueueTask(() => refreshSummary(goalId)),
  };
}
