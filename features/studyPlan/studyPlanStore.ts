import { createCheckInStore } from '@/features/goals/checkInStore';
import { createGoalStore } from '@/features/goals/goalStore';
import { blockDayCollection, type Block } from '@/features/planner/block';
import { mergeBlocks } from '@/features/planner/blockRules';
import { createPlannerStore, type DayChangeResult } from '@/features/planner/plannerStore';
import { createSettingsStore } from '@/features/settings/settingsStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { countDaysBetween, toCalendarDate, type CalendarDate } from '@/utils/calendarDate';
import { createId } from '@/utils/createId';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { countPages, listPages, listUnreadPages } from './pageRanges';
import { studyPlanCollection, type StudyPlan, type StudyPlanDraft } from './studyPlan';
import { createStudyProgressStore } from './studyProgressStore';
import { createStudyBlock, filterPlanBlocks, listStudyDates, scheduleSessions } from './studySchedule';

const MAX_SHORT_TERM_DAY_COUNT = 90;

export interface PlanChange {
  /** Not `changed` when a day refused its block, whose pages then count as missed. */
  result: DayChangeResult;
  undo(): Promise<void>;
}

export interface StudyPlanStore {
  /** Creates the target goal and its blocks. */
  addPlan(draft: StudyPlanDraft, title: string): Promise<{ goalId: string; result: DayChangeResult }>;
  /**
   * Replaces the unfinished blocks with an even spread of the unread pages up to `finishDate`. Changes nothing
   * and resolves to undefined when no study day remains.
   */
  replan(plan: StudyPlan, finishDate: CalendarDate): Promise<PlanChange | undefined>;
  /** Deletes the goal, the plan and its unfinished blocks. Resolves to the function that restores them. */
  deletePlan(goalId: string): Promise<() => Promise<void>>;
}

function filterUnfinished(blocks: readonly Block[]): Block[] {
  return blocks.filter((block) => !block.done);
}

export function createStudyPlanStore(runtime: AppRuntime): StudyPlanStore {
  const { clock } = runtime.services;
  const plans = runtime.repository.getCollection(studyPlanCollection);
  const days = runtime.repository.getCollection(blockDayCollection);
  const goalStore = runtime.getStore(createGoalStore);
  const { readCheckIns } = runtime.getStore(createCheckInStore);
  const { updateBlocks } = runtime.getStore(createPlannerStore);
  const { syncProgress } = runtime.getStore(createStudyProgressStore);
  const { getTranslation } = runtime.getStore(createSettingsStore);
  const enqueueTask = createTaskQueue();

  async function readPlanBlocks(goalId: string): Promise<Block[]> {
    const planDays = await days.readMany((await plans.read(goalId))?.blockDates ?? []);
    return planDays.flatMap((day) => filterPlanBlocks(day.blocks, goalId));
  }

  function createBlocks(plan: StudyPlan, pages: number[], dates: CalendarDate[]): Block[] {
    const { t } = getTranslation();
    return scheduleSessions(pages, dates, plan).map((session) => createStudyBlock(plan, session, t));
  }

  /** Stores `plan` with `addedBlocks` in place of its unfinished blocks. */
  async function savePlan(plan: StudyPlan, addedBlocks: readonly Block[]): Promise<DayChangeResult> {
    const { goalId } = plan;
    const storedBlocks = await readPlanBlocks(goalId);
    const blockDates = [...new Set([...storedBlocks, ...addedBlocks].map(({ date }) => date))].sort();
    // The plan is written first, so that a kill leaves no block on a date that it does not list.
    await Promise.all([plans.write(goalId, { ...plan, blockDates }), days.load(blockDates)]);
    const results = await Promise.all(
      blockDates.map((date) =>
        updateBlocks(date, (blocks) =>
          mergeBlocks(
            blocks.filter((block) => block.done || block.study?.goalId !== goalId),
            addedBlocks.filter((block) => block.date === date),
          ),
        ),
      ),
    );
    await goalStore.updateGoal(goalId, { dueDate: plan.finishDate });
    return results.find((result) => result !== 'changed') ?? 'changed';
  }

  const addPlan: StudyPlanStore['addPlan'] = async (draft, title) => {
    const now = clock.getNow();
    const plan = { ...draft, goalId: createId(), blockDates: [] };
    const isShortTerm = countDaysBetween(toCalendarDate(now), draft.finishDate) <= MAX_SHORT_TERM_DAY_COUNT;
    // A plan without its goal is removed at launch, whereas a goal without its plan could never advance.
    await plans.write(plan.goalId, plan);
    await goalStore.addGoal(
      {
        title,
        type: 'target',
        term: isShortTerm ? 'short' : 'long',
        targetValue: countPages([draft]),
        unit: getTranslation().t('studyPlan.unit'),
        isStudyPlan: true,
      },
      plan.goalId,
    );
    const result = await savePlan(plan, createBlocks(plan, listPages(plan), listStudyDates(plan, now)));
    return { goalId: plan.goalId, result };
  };

  const replan: StudyPlanStore['replan'] = async (previousPlan, finishDate) => {
    const plan = { ...previousPlan, finishDate };
    const blocks = await readPlanBlocks(plan.goalId);
    await syncProgress(blocks);
    const dates = listStudyDates(plan, clock.getNow()).filter(
      (date) => !blocks.some((block) => block.done && block.date === date),
    );
    if (dates.length === 0) return undefined;
    const unreadPages = listUnreadPages(plan, await readCheckIns(plan.goalId));
    const addedBlocks = createBlocks(plan, unreadPages, dates);

    async function undoReplan(): Promise<void> {
      const doneIds = (await readPlanBlocks(plan.goalId)).filter(({ done }) => done).map(({ id }) => id);
      // The replaced blocks would repeat the pages of a new block that is already done.
      if (addedBlocks.some(({ id }) => doneIds.includes(id))) await replan(plan, previousPlan.finishDate);
      else await savePlan(previousPlan, filterUnfinished(blocks));
    }

    return { result: await savePlan(plan, addedBlocks), undo: () => enqueueTask(undoReplan) };
  };

  const deletePlan: StudyPlanStore['deletePlan'] = async (goalId) => {
    const plan = await plans.read(goalId);
    if (!plan) return goalStore.deleteGoal(goalId);
    const blocks = await readPlanBlocks(goalId);
    await savePlan(plan, []);
    const restoreGoal = await goalStore.deleteGoal(goalId);
    await plans.remove(goalId);
    return async () => {
      await plans.write(goalId, plan);
      await restoreGoal();
      await savePlan(plan, filterUnfinished(blocks));
    };
  };

  return {
    addPlan,
    replan: (plan, finishDate) => enqueueTask(() => replan(plan, finishDate)),
    deletePlan: (goalId) => enqueueTask(() => deletePlan(goalId)),
  };
}
