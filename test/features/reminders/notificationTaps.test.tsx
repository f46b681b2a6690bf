import { act, screen, waitFor } from '@testing-library/react-native';
import { inboxCollection } from '@/features/inbox/inboxItem';
import { createTaskStore } from '@/features/tasks/taskStore';
import { launchApp, type TestApp } from '@/test/support/launchApp';
import { createTestBlock, saveBlocks } from '@/test/support/plannerFixtures';

const TASK = { title: 'Pay rent', dueAt: new Date('2027-01-11T11:00').toISOString(), reminderLeadMin: 15 };

const launchWithTask = () =>
  launchApp({ seed: (runtime) => runtime.getStore(createTaskStore).addTask(TASK) });

async function deliverAndTap(app: TestApp) {
  const { notifier } = app.services;
  await app.advanceMinutes(5);
  await act(async () => notifier.tapNotification(notifier.deliveredNotifications[0]!));
}

it('opens the task from a cold start', async () => {
  const app = await launchWithTask();
  screen.unmount();
  await deliverAndTap(app);
  await app.start();
  expect(await screen.findByDisplayValue('Pay rent')).toBeOnTheScreen();
});

it('marks the Inbox item read', async () => {
  const app = await launchWithTask();
  await deliverAndTap(app);
  const inbox = app.runtime.repository.getCollection(inboxCollection);
  await waitFor(() => expect(inbox.listKeys()).toEqual([expect.stringMatching(/^read\//)]));
});

it("keeps another editor's unsaved changes", async () => {
  const app = await launchWithTask();
  await app.navigate('TaskEditor');
  await app.fillField('Title', 'Half typed');
  await deliverAndTap(app);
  await screen.findByDisplayValue('Pay rent');
  await app.press('Back');
  expect(await screen.findByDisplayValue('Half typed')).toBeOnTheScreen();
});

it('completes the task with Done from a cold start', async () => {
  const app = await launchWithTask();
  const { notifier } = app.services;
  screen.unmount();
  await app.advanceMinutes(5);
  notifier.tapAction(notifier.deliveredNotifications[0]!, 'done');
  await app.start();
  await screen.findByText('Task done');
  expect(await app.runtime.getStore(createTaskStore).readOpenTasks()).toEqual([]);
});

it('says when a snoozed reminder returns', async () => {
  const app = await launchWithTask();
  const { notifier } = app.services;
  await app.advanceMinutes(5);
  await act(async () => notifier.tapAction(notifier.deliveredNotifications[0]!, 'snooze'));
  expect(await screen.findByText('Snoozed. Next reminder: Today, 10:55 AM')).toBeOnTheScreen();
});

it("opens the block's day from its Inbox item", async () => {
  const block = createTestBlock({ startMin: 660, endMin: 720, reminderLeadMin: 15 });
  const app = await launchApp({ seed: (runtime) => saveBlocks(runtime, [block]) });
  await app.advanceMinutes(24 * 60);
  await app.navigate('Inbox');
  await app.press(/^Polity, Starts: Yesterday, 11:00 AM/);
  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});
