import { act, screen } from '@testing-library/react-native';
import { createTaskStore } from '@/features/tasks/taskStore';
import { launchApp } from '@/test/support/launchApp';
import { createRepeatingTask } from './createTask';

async function openTasks(task = createRepeatingTask('daily', '2027-01-11T14:00')) {
  const app = await launchApp({ seed: (runtime) => runtime.getStore(createTaskStore).saveTask(task) });
  await app.navigate('Tabs', { screen: 'Planner', params: { section: 'tasks' } });
  return app;
}

const findRow = (name: string) => screen.findByRole('button', { name });

it('starts a weekly task on its first chosen weekday', async () => {
  const app = await openTasks();
  await app.press(/^Pay rent/);
  await app.press('Weekly', 'radio');
  for (const weekday of ['Wednesday', 'Friday', 'Monday']) await app.press(weekday, 'checkbox');
  await app.press('Save');
  await app.press('Upcoming', 'radio');
  await findRow('Pay rent, 2:00 PM, Wed, Fri');
  expect(screen.getByRole('heading', { name: 'Wed, 13 Jan' })).toBeOnTheScreen();
});

it('refuses a weekly task without a weekday', async () => {
  const app = await openTasks(createRepeatingTask('weekly', '2027-01-11T14:00'));
  await app.press(/^Pay rent/);
  await app.press('Monday', 'checkbox');
  await app.press('Save');
  expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
});

it('names the next due time when an overdue task is done', async () => {
  const app = await openTasks(createRepeatingTask('daily', '2027-01-02T09:00'));
  await app.press('Done: Pay rent', 'checkbox');
  expect(await screen.findByText('Done. Next: Tomorrow, 9:00 AM')).toBeOnTheScreen();
});

it('returns to the current occurrence on Undo', async () => {
  const app = await openTasks();
  await app.press('Done: Pay rent', 'checkbox');
  await app.press('Undo');
  expect(await findRow('Pay rent, 2:00 PM, Every day')).toBeOnTheScreen();
});

it('skips an occurrence without counting it as done', async () => {
  const app = await openTasks();
  await app.press('More options for Pay rent');
  await app.press('Skip this time');
  await screen.findByText('Your day is clear');
  await app.press('Done', 'radio');
  expect(await screen.findByText('No finished tasks yet')).toBeOnTheScreen();
});

it("shows the next occurrence's reminder when today's has passed", async () => {
  const app = await openTasks(createRepeatingTask('daily', '2027-01-11T09:00'));
  await app.press(/^Pay rent/);
  expect(await screen.findByText('Reminder: Tomorrow, 8:45 AM')).toBeOnTheScreen();
});

it('keeps an occurrence done that a notification completed while its editor was open', async () => {
  const app = await openTasks(createRepeatingTask('daily', '2027-01-11T11:00'));
  const { notifier } = app.services;
  await app.press(/^Pay rent/);
  await app.fillField('Note', 'By cheque');
  await app.advanceMinutes(5);
  await act(async () => notifier.tapAction(notifier.deliveredNotifications[0]!, 'done'));
  await screen.findByText('Done. Next: Tomorrow, 11:00 AM');
  await app.press('Save');
  expect(await screen.findByText('Your day is clear')).toBeOnTheScreen();
});
