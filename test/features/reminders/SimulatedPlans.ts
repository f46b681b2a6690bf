import type { Block } from '@/features/planner/block';
import { createPlannerStore } from '@/features/planner/plannerStore';
import { createRecurrence } from '@/features/tasks/recurrence';
import { createTestBlock } from '@/test/support/plannerFixtures';
import { addCalendarDays, toCalendarDate } from '@/utils/calendarDate';
import type { ReminderHarness } from './ReminderHarness';

/** The blocks and the daily task of the simulated user. The task's reminder lead is 0. */
export class SimulatedPlans {
  repeatingTaskId: string | undefined;
  /** Every occurrence up to this instant is done or skipped. */
  private completedThroughMs = 0;
  private readonly openBlocks: Block[] = [];

  constructor(
    private readonly app: ReminderHarness,
    private readonly getRandomInteger: (limit: number) => number,
    private readonly violations: string[],
  ) {}

  isBlockOpen(blockId: string) {
    return this.openBlocks.some(({ id }) => id === blockId);
  }

  isOccurrenceOpen(fireAtMs: number) {
    return fireAtMs > this.completedThroughMs;
  }

  recordCompletion(taskId: string, dueAtMs: number) {
    if (taskId !== this.repeatingTaskId) return;
    this.completedThroughMs = Math.max(dueAtMs, this.app.services.clock.getNow().getTime());
  }

  async editBlocks() {
    const planner = this.app.runtime.getStore(createPlannerStore);
    const roll = this.getRandomInteger(8);
    if (roll < 2) {
      const date = addCalendarDays(
        toCalendarDate(this.app.services.clock.getNow()),
        this.getRandomInteger(3),
      );
      const startMin = this.getRandomInteger(1400);
      const block = createTestBlock({ date, startMin, endMin: startMin + 30, reminderLeadMin: 15 });
      await planner.saveBlock(block);
      this.openBlocks.push(block);
    }
    const closedBlock = roll === 2 && this.openBlocks.pop();
    if (!closedBlock) return;
    if (this.getRandomInteger(2) === 0) await planner.deleteBlock(closedBlock);
    else await planner.setBlockDone(closedBlock, true);
  }

  async editRepeatingTask() {
    const { tasks, services } = this.app;
    const dueAt = services.clock.getNow().toISOString();
    const draft = { title: 'Daily', dueAt, reminderLeadMin: 0, recurrence: createRecurrence('daily', dueAt) };
    this.repeatingTaskId ??= (await tasks.addTask(draft)).id;
    if (this.getRandomInteger(8) > 0) return;
    const task = (await tasks.readTask(this.repeatingTaskId))!;
    await tasks.setTaskDone(task.id, true);
    this.recordCompletion(task.id, Date.parse(task.dueAt!));
    const openCount = (await tasks.readOpenTasks()).filter(({ title }) => title === 'Daily').length;
    if (openCount !== 1) this.violations.push(`openCount=${openCount} for the daily task, expected 1`);
  }
}
