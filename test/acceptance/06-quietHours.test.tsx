import { screen } from '@testing-library/react-native';
import { createTaskStore } from '@/features/tasks/taskStore';
import { createTestServices } from '../support/createTestServices';
import { launchApp } from '../support/launchApp';

/** Turns on quiet hours of 22:00–07:00 and waits until 23:30, the time of a task's reminder. */
async function reachReminderTime() {
  const task = { title: 'Lock up', dueAt: new Date('2027-01-11T23:45').toISOString(), reminderLeadMin: 15 };
  const app = await launchApp({
    services: createTestServices({ time: '2027-01-11T21:30' }),
    seed: (runtime) => runtime.getStore(createTaskStore).addTask(task),
  });
  await app.navigate('Settings');
  await app.press('Quiet hours', 'switch');
  await screen.findByRole('button', { name: 'Quiet from, 10:00 PM' });
  await screen.findByRole('button', { name: 'Quiet until, 7:00 AM' });
  await app.advanceMinutes(120);
  return app;
}

it('has an Inbox item and no notification at 23:30', async () => {
  const app = await reachReminderTime();
  await app.navigate('Inbox');
  expect(
    await screen.findByRole('button', { name: 'Lock up, Due: Today, 11:45 PM, 11:30 PM, New' }),
  ).toBeOnTheScreen();
  expect(app.services.notifier.deliveredNotifications).toEqual([]);
});

it('shows the notification at 07:00', async () => {
  const app = await reachReminderTime();
  await app.advanceMinutes(450);
  expect(app.services.notifier.deliveredNotifications).toMatchObject([
    { title: 'Lock up', fireAt: new Date('2027-01-12T07:00') },
  ]);
});
