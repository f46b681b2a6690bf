import { screen } from '@testing-library/react-native';
import { createCheckInStore } from '@/features/goals/checkInStore';
import { createGoalStore } from '@/features/goals/goalStore';
import { createTaskStore } from '@/features/tasks/taskStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { launchApp } from '@/test/support/launchApp';
import { createTestBlock, saveBlocks, TODAY } from '@/test/support/plannerFixtures';
import { listCalendarDates } from '@/utils/calendarDate';

async function seedRecords(runtime: AppRuntime) {
  await runtime
    .getStore(createTaskStore)
    .addTask({ title: 'Pay rent', dueAt: new Date('2027-01-11T18:00').toISOString() });
  await saveBlocks(runtime, [createTestBlock(), createTestBlock({ date: '2027-01-10', done: true })]);
  const { id } = await runtime.getStore(createGoalStore).addGoal({ title: 'Yoga', type: 'habit' });
  for (const date of listCalendarDates('2027-01-03', 9))
    await runtime.getStore(createCheckInStore).addCheckIn(id, date);
}

it.each(['Tasks due: 1', 'Blocks: 1', 'Done yesterday: 100%'])('shows "%s" in the digest', async (label) => {
  const app = await launchApp({ seed: seedRecords });
  await app.navigate('Digest', { date: TODAY });
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it('lists a task from an earlier day in the digest', async () => {
  const dueAt = new Date('2027-01-09T18:00').toISOString();
  const app = await launchApp({
    seed: (runtime) => runtime.getStore(createTaskStore).addTask({ title: 'Pay rent', dueAt }),
  });
  await app.navigate('Digest', { date: TODAY });
  await screen.findByLabelText('Tasks due: 0');
  expect(screen.getByText('Pay rent')).toBeOnTheScreen();
});

it('averages only the planned days in the review', async () => {
  const app = await launchApp({ seed: seedRecords });
  await app.navigate('Review', { date: TODAY });
  expect(await screen.findByText('Over 2 planned days')).toBeOnTheScreen();
  expect(screen.getByText('50%')).toBeOnTheScreen();
});

it("shows each week's streak change in the review", async () => {
  const app = await launchApp({ seed: seedRecords });
  await app.navigate('Review', { date: TODAY });
  expect(await screen.findByText('2 → 9 days')).toBeOnTheScreen();
  await app.press('Previous week');
  expect(await screen.findByText('0 → 2 days')).toBeOnTheScreen();
});
