import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { Collection } from '@/services/storage/Collection';
import { discardRecords } from '@/services/storage/discardRecords';
import { moveRecord } from '@/services/storage/moveRecord';
import { createId } from '@/utils/createId';
import {
  celebrationCollection,
  checkInCollection,
  filterGoalKeys,
  findGoalKeys,
  getGoalKey,
  goalCollection,
  type Goal,
  type GoalDraft,
} from './goal';
import { updateAchieved } from './goalRules';

/** A goal's type never changes, because its check-ins would mean something else. */
type GoalChanges = Partial<Omit<GoalDraft, 'type'> & Pick<Goal, 'achieved' | 'archived'>>;

export interface GoalStore {
  /** The goals that are neither achieved nor archived. Reads no check-in. */
  readActiveGoals(): Promise<Goal[]>;
  /** Resolves to undefined when the goal is deleted or unreadable. */
  readGoal(goalId: string): Promise<Goal | undefined>;
  hasGoal(goalId: string): boolean;
  addGoal(draft: GoalDraft, id?: string): Promise<Goal>;
  updateGoal(goalId: string, changes: GoalChanges): Promise<void>;
  /** Stores `goal` as it is. */
  saveGoal(goal: Goal): Promise<boolean>;
  /** Deletes its check-ins too. Resolves to the function that restores everything. */
  deleteGoal(goalId: string): Promise<() => Promise<void>>;
  /** Removes the check-ins and celebrations that a kill during `deleteGoal` left without their goal. */
  removeOrphanRecords(): Promise<void>;
}

export function createGoalStore({ repository, services: { clock } }: AppRuntime): GoalStore {
  const goals = repository.getCollection(goalCollection);
  const checkIns = repository.getCollection(checkInCollection);
  const celebrations = repository.getCollection(celebrationCollection);
  const findKeys = (goalId: string): string[] => findGoalKeys(goals.store.getState().keys, goalId);
  const saveGoal = (goal: Goal): Promise<boolean> =>
    moveRecord(goals, findKeys(goal.id), getGoalKey(goal), goal);

  async function readGoal(goalId: string): Promise<Goal | undefined> {
    return (await goals.readMany(findKeys(goalId)))[0];
  }

  return {
    readActiveGoals: () => goals.readMany(filterGoalKeys(goals.listKeys(), 'active')),
    readGoal,
    saveGoal,
    hasGoal: (goalId) => findKeys(goalId).length > 0,
    async addGoal(draft, id = createId()) {
      const createdAt = clock.getNow().toISOString();
      const goal = goalCollection.schema.cast({ ...draft, id, createdAt });
      await saveGoal(goal);
      return goal;
    },
    async updateGoal(goalId, changes) {
      const goal = await readGoal(goalId);
      if (goal) await saveGoal(updateAchieved({ ...goal, ...changes }));
    },
    async deleteGoal(goalId) {
      // The goal is removed first and restored last, so a kill never leaves it without its check-ins.
      const restoreGoal = await removeRecords(goals, findKeys(goalId));
      const restoreCheckIns = await removeRecords(checkIns, checkIns.listKeys(`${goalId}/`));
      const restoreCelebrations = await removeRecords(celebrations, celebrations.listKeys(`${goalId}/`));
      return async () => {
        await Promise.all([restoreCheckIns(), restoreCelebrations()]);
        await restoreGoal();
      };
    },
    async removeOrphanRecords() {
      const goalIds = new Set(goals.listKeys().map((key) => key.split('/')[1]));
      const isOrphan = (key: string): boolean => !goalIds.has(key.split('/')[0]);
      await Promise.all([
        discardRecords(checkIns, checkIns.listKeys().filter(isOrphan)),
        discardRecords(celebrations, celebrations.listKeys().filter(isOrphan)),
      ]);
    },
  };
}

/** Resolves to the function that writes the removed records back. */
async function removeRecords<Value>(
  collection: Collection<Value>,
  keys: readonly string[],
): Promise<() => Promise<unknown>> {
  await collection.load(keys);
  const { records } = collection.store.getState();
  await Promise.all(keys.map((key) => collection.remove(key)));
  return () => Promise.all(keys.map((key) => collection.update(key, () => records.get(key))));
}
