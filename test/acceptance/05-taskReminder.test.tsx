import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';

async function addTaskDueInTwentyMinutes() {
  const app = await launchApp();
  await app.navigate('TaskEditor');
  await app.fillField('Title', 'Pay rent');
  await app.pickDateTime(/^Due time/, '11:00');
  await app.press('15 min before', 'radio');
  await app.press('Save');
  await screen.findByText(/^Saved under/);
  return app;
}

it('shows a notification after five minutes and not before', async () => {
  const app = await addTaskDueInTwentyMinutes();
  await app.advanceMinutes(4);
  expect(app.services.notifier.deliveredNotifications).toEqual([]);
  await app.advanceMinutes(1);
  expect(app.services.notifier.deliveredNotifications).toMatchObject([
    { title: 'Pay rent', body: 'Due: Today, 11:00 AM' },
  ]);
});

it('has one unread Inbox item after five minutes', async () => {
  const app = await addTaskDueInTwentyMinutes();
  await app.advanceMinutes(5);
  await app.press('Inbox, 1 unread');
  expect(
    await screen.findByRole('button', { name: 'Pay rent, Due: Today, 11:00 AM, 10:45 AM, New' }),
  ).toBeOnTheScreen();
});
