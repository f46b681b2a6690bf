import { screen } from '@testing-library/react-native';
import { createTaskStore } from '@/features/tasks/taskStore';
import { launchApp } from '../../support/launchApp';
import { createTestBlock, saveBlocks } from '../../support/plannerFixtures';

const launchWithBlocks = () =>
  launchApp({
    seed: (runtime) =>
      saveBlocks(runtime, [
        createTestBlock({ title: 'Run', startMin: 480, endMin: 540, done: true }),
        createTestBlock({ title: 'Revision', startMin: 660, endMin: 750 }),
        createTestBlock({ title: 'Lunch', startMin: 780, endMin: 840 }),
      ]),
  });

it('shows the rounded completion of today', async () => {
  await launchWithBlocks();
  expect(await screen.findByText('33%')).toBeOnTheScreen();
});

it('shows the next block and the time until it starts', async () => {
  await launchWithBlocks();
  expect(
    await screen.findByRole('button', { name: 'Next · in 20 min, Revision, 11:00 AM to 12:30 PM' }),
  ).toBeOnTheScreen();
});

it('finishes the current block with one press', async () => {
  const app = await launchWithBlocks();
  await app.advanceMinutes(30);
  await app.press('Mark Revision done', 'checkbox');
  expect(await screen.findByText('67%')).toBeOnTheScreen();
});

it('reopens the finished block with Undo', async () => {
  const app = await launchWithBlocks();
  await app.advanceMinutes(30);
  await app.press('Mark Revision done', 'checkbox');
  await screen.findByText('67%');
  await app.press('Undo');
  expect(await screen.findByText('33%')).toBeOnTheScreen();
});

it('has no checkbox for a current block whose checklist is empty', async () => {
  const block = createTestBlock({ title: 'Revision', startMin: 600, endMin: 660 });
  await launchApp({ seed: (runtime) => saveBlocks(runtime, [{ ...block, mode: 'checklist' }]) });
  await screen.findByText('Revision');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('rolls over at midnight while it is open', async () => {
  const app = await launchWithBlocks();
  await screen.findByText('33%');
  await app.advanceMinutes(800);
  expect(await screen.findByText('Tuesday, 12 January')).toBeOnTheScreen();
  expect(screen.getByText('—')).toBeOnTheScreen();
});

it('lists the tasks due today and no later one', async () => {
  await launchApp({
    async seed(runtime) {
      const { addTask } = runtime.getStore(createTaskStore);
      await addTask({ title: 'Pay the bill', dueAt: new Date('2027-01-11T23:59').toISOString() });
      await addTask({ title: 'Book tickets', dueAt: new Date('2027-01-12T00:00').toISOString() });
    },
  });
  expect(await screen.findByText('Pay the bill')).toBeOnTheScreen();
  expect(screen.queryByText('Book tickets')).toBeNull();
});
