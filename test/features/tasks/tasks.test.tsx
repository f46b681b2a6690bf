import { screen } from '@testing-library/react-native';
import { createSettingsStore } from '@/features/settings/settingsStore';
import type { Task } from '@/features/tasks/task';
import { createTaskStore } from '@/features/tasks/taskStore';
import { launchApp } from '@/test/support/launchApp';
import { createTask, toStoredInstant } from './createTask';

const RENT = createTask({ dueAt: toStoredInstant('2027-01-11T14:00'), reminderLeadMin: 15 });

async function openTasks(tasks: Task[] = [], isQuietHoursEnabled = false) {
  const app = await launchApp({
    async seed(runtime) {
      await runtime.getStore(createSettingsStore).updateSettings({ isQuietHoursEnabled });
      await Promise.all(tasks.map(runtime.getStore(createTaskStore).saveTask));
    },
  });
  await app.navigate('Tabs', { screen: 'Planner', params: { section: 'tasks' } });
  return app;
}

const findRow = (name: string) => screen.findByRole('button', { name });

describe('the list', () => {
  it('shows overdue tasks first under Today', async () => {
    await openTasks([
      RENT,
      createTask({ id: 'late', title: 'Call bank', dueAt: toStoredInstant('2027-01-10T17:00') }),
    ]);
    const rows = await screen.findAllByLabelText(/^(Pay rent|Call bank)/);
    expect(rows.map((row) => row.props.accessibilityLabel ?? row.props['aria-label'])).toEqual([
      'Call bank, Yesterday, 5:00 PM, Overdue',
      'Pay rent, 2:00 PM',
    ]);
  });

  it('marks a task overdue when its time passes', async () => {
    const app = await openTasks([RENT]);
    await app.advanceMinutes(201);
    expect(await findRow('Pay rent, 2:00 PM, Overdue')).toBeOnTheScreen();
  });

  it('shows an undated task under Upcoming', async () => {
    const app = await openTasks([createTask()]);
    await app.press('Upcoming', 'radio');
    expect(await findRow('Pay rent')).toBeOnTheScreen();
  });

  it('adds a task for today by quick add', async () => {
    const app = await openTasks();
    await app.fillField('Add a task for today', ' Buy milk ');
    await app.press('Add task');
    expect(await findRow('Buy milk, By end of day')).toBeOnTheScreen();
  });

  it('keeps a quick-add title that is too long', async () => {
    const app = await openTasks();
    await app.fillField('Add a task for today', 'a'.repeat(121));
    await app.press('Add task');
    await screen.findByText('Use at most 120 characters.');
    expect(screen.getByLabelText('Add a task for today')).toHaveDisplayValue('a'.repeat(121));
  });

  it('moves a checked task to Done', async () => {
    const app = await openTasks([RENT]);
    await app.press('Done: Pay rent', 'checkbox');
    await app.press('Done', 'radio');
    expect(await findRow('Pay rent, Done: 10:40 AM')).toBeOnTheScreen();
  });

  it('restores a task that was deleted from its menu', async () => {
    const app = await openTasks([RENT]);
    await app.press('More options for Pay rent');
    await app.press('Delete');
    await screen.findByText('Your day is clear');
    await app.press('Undo');
    expect(await findRow('Pay rent, 2:00 PM')).toBeOnTheScreen();
  });

  it('keeps the time of a task that moves to tomorrow', async () => {
    const app = await openTasks([RENT]);
    await app.press('More options for Pay rent');
    await app.press('Move to tomorrow');
    await app.press('Upcoming', 'radio');
    expect(await findRow('Pay rent, 2:00 PM')).toBeOnTheScreen();
  });

  it('reads only the first rows of 500 done tasks', async () => {
    const tasks = Array.from({ length: 500 }, (_, index) =>
      createTask({
        id: `id${index}`,
        title: `Task ${index}`,
        done: true,
        doneAt: new Date(2026, 0, 1, index).toISOString(),
      }),
    );
    const app = await openTasks(tasks);
    await app.press('Done', 'radio');
    await screen.findByText('Task 499');
    expect(app.services.keyValueStore.readKeys.filter((key) => key.includes('/task/')).length).toBeLessThan(
      40,
    );
  });
});

describe('the editor', () => {
  it('saves a new task with the default reminder lead', async () => {
    const app = await openTasks();
    await app.press('New task');
    await app.fillField('Title', 'Pay rent');
    await app.fillField('Note', 'By UPI');
    await app.pickDateTime(/^Due date/, '2027-01-15');
    await app.pickDateTime(/^Due time/, '18:30');
    await app.press('Save');
    await screen.findByText('Saved under Upcoming');
    expect(await app.runtime.getStore(createTaskStore).readOpenTasks()).toMatchObject([
      { title: 'Pay rent', note: 'By UPI', dueAt: '2027-01-15T13:00:00.000Z', reminderLeadMin: 15 },
    ]);
  });

  it('requires a title', async () => {
    const app = await openTasks();
    await app.press('New task');
    await app.fillField('Title', '  ');
    await app.press('Save');
    expect(await screen.findByText('Give it a title.')).toBeOnTheScreen();
  });

  it('says that the reminder time has passed', async () => {
    const app = await openTasks([RENT]);
    await app.press('Pay rent, 2:00 PM');
    await app.pickDateTime(/^Due time/, '10:50');
    expect(await screen.findByText(/reminder time has already passed/)).toBeOnTheScreen();
  });

  it('states the delivery time when quiet hours move the reminder', async () => {
    const app = await openTasks([RENT], true);
    await app.press('Pay rent, 2:00 PM');
    await app.pickDateTime(/^Due time/, '23:45');
    expect(await screen.findByText(/arrive later: Tomorrow, 7:00 AM$/)).toBeOnTheScreen();
  });

  it('completes the task', async () => {
    const app = await openTasks([RENT]);
    await app.press('Pay rent, 2:00 PM');
    await app.press('Mark done', 'switch');
    await app.press('Save');
    expect(await screen.findByText('Your day is clear')).toBeOnTheScreen();
  });

  it('explains that a deleted task is gone', async () => {
    const app = await openTasks();
    await app.navigate('TaskEditor', { taskId: 'deleted' });
    expect(await screen.findByText('This task is gone')).toBeOnTheScreen();
  });
});
