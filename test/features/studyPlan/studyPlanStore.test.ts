import fc from 'fast-check';
import { createGoalStore } from '@/features/goals/goalStore';
import { startGoals } from '@/features/goals/startGoals';
import type { Block } from '@/features/planner/block';
import { createPlannerStore } from '@/features/planner/plannerStore';
import { listPages } from '@/features/studyPlan/pageRanges';
import { startStudyPlans } from '@/features/studyPlan/startStudyPlans';
import type { StudyPlanDraft } from '@/features/studyPlan/studyPlan';
import { createStudyPlanStore } from '@/features/studyPlan/studyPlanStore';
import { createStudyProgressStore } from '@/features/studyPlan/studyProgressStore';
import { addCalendarDays, type CalendarDate } from '@/utils/calendarDate';
import { createTestRuntime, createTestServices, type TestServices } from '../../support/createTestServices';
import { killAfterWrites } from '../../support/killAfterWrites';
import { TODAY } from '../../support/plannerFixtures';
import { addTestPlan, readPageProgress, readPlan, readStudyBlocks } from '../../support/studyPlanFixtures';

const DAY_MS = 86_400_000;

async function launchStudyPlans(services: TestServices) {
  const runtime = await createTestRuntime(services);
  await Promise.all([startGoals(runtime), startStudyPlans(runtime)]);
  return { runtime, waitForSync: () => runtime.getStore(createStudyProgressStore).syncProgress([]) };
}

async function setUpPlan(changes?: Partial<StudyPlanDraft>) {
  const services = createTestServices();
  const { runtime, waitForSync } = await launchStudyPlans(services);
  const goalId = await addTestPlan(runtime, changes);
  const planner = runtime.getStore(createPlannerStore);
  const store = runtime.getStore(createStudyPlanStore);
  const readBlocks = () => readStudyBlocks(runtime, goalId);
  return {
    ...{ services, runtime, goalId, planner, store, readBlocks, waitForSync },
    blocks: await readBlocks(),
    readSchedule: async () => (await readBlocks()).map(({ date, title }) => `${date.slice(8)}: ${title}`),
    readProgress: () => readPageProgress(runtime, goalId),
    async setDone(block: Block | undefined, done = true) {
      await planner.setBlockDone(block!, done);
      await waitForSync();
    },
    async replan(finishDate?: CalendarDate) {
      const plan = await readPlan(runtime, goalId);
      return store.replan(plan, finishDate ?? plan.finishDate);
    },
  };
}

describe('progress', () => {
  it('counts the pages of a finished block once', async () => {
    const { blocks, setDone, readProgress } = await setUpPlan();
    await setDone(blocks[0]);
    await setDone(blocks[0]);
    expect(await readProgress()).toBe(4);
  });

  it('takes the pages back when the block is unfinished on a later day', async () => {
    const { services, blocks, setDone, readProgress } = await setUpPlan();
    await setDone(blocks[0]);
    services.clock.advanceTime(30 * DAY_MS);
    await setDone(blocks[0], false);
    expect(await readProgress()).toBe(0);
  });

  it('keeps the pages of a finished block that is deleted', async () => {
    const { blocks, planner, setDone, replan, readSchedule } = await setUpPlan();
    await setDone(blocks[0]);
    await planner.deleteBlock(blocks[0]!);
    await replan();
    expect(await readSchedule()).toEqual(['11: Pages 5–7', '12: Pages 8–10', '13: Pages 11–12']);
  });

  it('achieves the goal with the last block', async () => {
    const { runtime, goalId, blocks, setDone } = await setUpPlan();
    for (const block of blocks) await setDone(block);
    expect((await runtime.getStore(createGoalStore).readGoal(goalId))?.achieved).toBe(true);
  });

  it.each([1, 2, 3, 4, 5])(
    'counts a finished block once after a kill at writeCount=%i',
    async (writeCount) => {
      const { services, goalId, blocks, setDone } = await setUpPlan();
      const nextServices = killAfterWrites(services, writeCount);
      await setDone(blocks[0]);
      const { runtime, waitForSync } = await launchStudyPlans(nextServices);
      await runtime.getStore(createPlannerStore).readBlocks(TODAY);
      await waitForSync();
      expect(await readPageProgress(runtime, goalId)).toBe(4);
    },
  );
});

describe('replan', () => {
  it('spreads missed pages over the remaining days', async () => {
    const { services, replan, readSchedule } = await setUpPlan();
    services.clock.advanceTime(DAY_MS);
    await replan();
    expect(await readSchedule()).toEqual(['12: Pages 1–6', '13: Pages 7–12']);
  });

  it('skips the pages and the day of a finished block', async () => {
    const { services, blocks, setDone, replan, readSchedule } = await setUpPlan();
    services.clock.advanceTime(DAY_MS);
    await setDone(blocks[1]);
    await replan();
    expect(await readSchedule()).toEqual(['12: Pages 5–8', '13: Pages 1–4', '13: Pages 9–12']);
  });

  it('changes nothing when no study day remains', async () => {
    const { services, blocks, replan, readBlocks } = await setUpPlan();
    services.clock.advanceTime(3 * DAY_MS);
    expect(await replan()).toBeUndefined();
    expect(await readBlocks()).toEqual(blocks);
  });

  it('can be undone', async () => {
    const { blocks, replan, readBlocks } = await setUpPlan();
    await (await replan('2027-01-20'))?.undo();
    expect(await readBlocks()).toEqual(blocks);
  });

  it('repeats no page when it is undone after a new block was finished', async () => {
    const { replan, readBlocks, setDone, readSchedule } = await setUpPlan();
    const change = await replan('2027-01-16');
    await setDone((await readBlocks())[0]);
    await change?.undo();
    expect(await readSchedule()).toEqual(['11: Pages 1–2', '12: Pages 3–7', '13: Pages 8–12']);
  });

  it('covers each page exactly once, before and after, whatever was done to the blocks', async () => {
    const planArbitrary = fc.record({
      firstPage: fc.integer({ min: 1, max: 50 }),
      lastPage: fc.integer({ min: 50, max: 200 }),
      finishDate: fc.integer({ min: 6, max: 20 }).map((dayCount) => addCalendarDays(TODAY, dayCount)),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    });
    const roundArbitrary = fc.record({
      actions: fc.array(fc.constantFrom('keep', 'finish', 'unfinish', 'delete', 'move')),
      elapsedDayCount: fc.nat(6),
    });
    await fc.assert(
      fc.asyncProperty(
        planArbitrary,
        fc.array(roundArbitrary, { minLength: 1, maxLength: 3 }),
        async (draft, rounds) => {
          const { services, planner, setDone, replan, readBlocks, waitForSync } = await setUpPlan(draft);
          const readPages = async () =>
            (await readBlocks())
              .flatMap(({ study }) => listPages(study))
              .sort((first, second) => first - second);
          expect(await readPages()).toEqual(listPages(draft));
          for (const { actions, elapsedDayCount } of rounds) {
            for (const [index, block] of (await readBlocks()).entries()) {
              const action = actions[index];
              if (action === 'finish' || action === 'unfinish') await setDone(block, action === 'finish');
              if (action === 'delete' && !block.done) await planner.deleteBlock(block);
              if (action === 'move')
                await planner.moveBlocks([block.id], block.date, addCalendarDays(block.date, 40));
            }
            await waitForSync();
            services.clock.advanceTime(elapsedDayCount * DAY_MS);
            expect((await replan()) ?? (await replan('2027-12-31'))).toMatchObject({ result: 'changed' });
            expect(await readPages()).toEqual(listPages(draft));
          }
        },
      ),
      { seed: 11, numRuns: 25 },
    );
  }, 60_000);
});

describe('deleting the goal', () => {
  it('keeps only the finished blocks', async () => {
    const { goalId, store, blocks, setDone, readSchedule } = await setUpPlan();
    await setDone(blocks[0]);
    await store.deletePlan(goalId);
    expect(await readSchedule()).toEqual(['11: Pages 1–4']);
  });

  it('is undone with its blocks and progress', async () => {
    const { goalId, store, blocks, setDone, readBlocks, readProgress, waitForSync } = await setUpPlan();
    await setDone(blocks[0]);
    const restorePlan = await store.deletePlan(goalId);
    await restorePlan();
    await waitForSync();
    expect([(await readBlocks()).length, await readProgress()]).toEqual([3, 4]);
  });
});

it('removes a plan whose goal a kill cut off', async () => {
  const services = createTestServices();
  const { runtime } = await launchStudyPlans(services);
  const nextServices = killAfterWrites(services, 1);
  await addTestPlan(runtime);
  await launchStudyPlans(nextServices);
  expect(await nextServices.keyValueStore.getAllKeys()).toEqual(['header']);
});
