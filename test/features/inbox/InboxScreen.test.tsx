import { act, screen, waitFor } from '@testing-library/react-native';
import { inboxCollection, UNREAD_PREFIX } from '@/features/inbox/inboxItem';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { createTaskStore } from '@/features/tasks/taskStore';
import type { NotificationPermission } from '@/services/interfaces/Notifier';
import { createTestServices } from '@/test/support/createTestServices';
import { launchApp } from '@/test/support/launchApp';

const TASK = { title: 'Pay rent', dueAt: new Date('2027-01-11T11:00').toISOString(), reminderLeadMin: 15 };

async function openInbox(permission: NotificationPermission = 'granted') {
  const services = createTestServices();
  services.notifier.setPermission(permission);
  const app = await launchApp({
    services,
    seed: (runtime) => runtime.getStore(createTaskStore).addTask(TASK),
  });
  await app.advanceMinutes(5);
  await app.navigate('Inbox');
  await screen.findByText('1 new');
  return app;
}

it('marks its items read on open', async () => {
  const app = await openInbox();
  await waitFor(() =>
    expect(app.runtime.repository.getCollection(inboxCollection).listKeys(UNREAD_PREFIX)).toEqual([]),
  );
});

it("opens an item's target", async () => {
  const app = await openInbox();
  await app.press(/^Pay rent, Due/);
  expect(await screen.findByDisplayValue('Pay rent')).toBeOnTheScreen();
});

it('explains that a target was deleted', async () => {
  const app = await openInbox();
  const taskStore = app.runtime.getStore(createTaskStore);
  await act(async () => taskStore.deleteTask((await taskStore.readOpenTasks())[0]!.id));
  await app.press(/^Pay rent, Due/);
  expect(await screen.findByText('This task has been deleted.')).toBeOnTheScreen();
});

it('translates existing items when the language changes', async () => {
  const app = await openInbox();
  await act(() => app.runtime.getStore(createSettingsStore).updateSettings({ language: 'hi' }));
  expect(await screen.findByText('समय-सीमा: आज, सुबह 11:00')).toBeOnTheScreen();
});

it('links to system settings when permission is denied', async () => {
  const app = await openInbox('denied');
  await app.press('Open settings');
  expect(app.services.notifier.systemSettingsOpenCount).toBe(1);
});

it('removes the banner when the prompt grants permission', async () => {
  const app = await openInbox('undetermined');
  await app.press('Turn on');
  await waitFor(() => expect(screen.queryByText(/^Notifications are off/)).toBeNull());
});

it('is cleared after a confirmation', async () => {
  const app = await openInbox();
  await app.press('Clear Inbox');
  await app.press('Clear');
  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});
