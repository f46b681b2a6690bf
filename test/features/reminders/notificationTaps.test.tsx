import { act, screen, waitFor } from '@testing-library/react-native';
import { inboxCollection } from '@/features/inbox/inboxItem';
import { createTaskStore } from '@/features/tasks/taskStore';
import { launchApp, type TestApp } from '@/test/support/launchApp';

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
