import { createCheckInStore } from '@/features/goals/checkInStore';
import { blockDayCollection, type Block } from '@/features/planner/block';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { toCalendarDate } from '@/utils/calendarDate';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { countPages } from './pageRanges';
import { studyPlanCollection } from './studyPlan';

export interface StudyProgressStore {
  /**
   * Makes the plans agree with their blocks among `blocks`: a block has a check-in, with the block's id, exactly
   * while it is done, and its date is in `blockDates`. Repeating the call changes nothing.
   */
  syncProgress(blocks: readonly Block[]): Promise<void>;
}

export function createStudyProgressStore(runtime: AppRuntime): StudyProgressStore {
  const plans = runtime.repository.getCollection(studyPlanCollection);
  const days = runtime.repository.getCollection(blockDayCollection);
  const { readCheckIns, insertCheckIn, removeCheckIn } = runtime.getStore(createCheckInStore);
  const enqueueTask = createTaskQueue();

  async function syncBlock({ id, date }: Block): Promise<void> {
    // The block may have changed while this call was queued.
    const block = (await days.read(date))?.blocks.find((other) => other.id === id);
    const plan = block?.study && (await plans.read(block.study.goalId));
    if (!block?.study || !plan) return;
    const { goalId, firstPage } = block.study;
    if (!plan.blockDates.includes(date))
      await plans.update(
        goalId,
        (latest) => latest && { ...latest, blockDates: [...latest.blockDates, date].sort() },
      );
    const checkIn = (await readCheckIns(goalId)).find((other) => other.id === id);
    if (checkIn && !block.doneAt) await removeCheckIn(goalId, checkIn.date, id);
    if (!checkIn && block.doneAt) {
      const doneDate = toCalendarDate(new Date(block.doneAt));
      await insertCheckIn({ id, goalId, date: doneDate, amount: countPages([block.study]), firstPage });
    }
  }

  return {
    syncProgress: (blocks) =>
      enqueueTask(async () => {
        for (const block of blocks.filter(({ study }) => study !== null)) await syncBlock(block);
      }),
  };
}
