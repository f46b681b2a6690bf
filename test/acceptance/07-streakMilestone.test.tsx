import { screen } from '@testing-library/react-native';
import { seedGoal } from '@/dev/sampleData/seedGoal';
import { inboxCollection } from '@/features/inbox/inboxItem';
import { launchApp } from '@/test/support/launchApp';
import { listCalendarDates } from '@/utils/calendarDate';

it('celebrates and adds a milestone Inbox item when a streak of 6 becomes 7', async () => {
  const app = await launchApp({
    seed: (runtime) =>
      seedGoal(runtime, { title: 'Meditate', type: 'habit' }, listCalendarDates('2027-01-05', 6)),
  });
  await app.openTab('Planner');
  await app.press('Goals', 'radio');
  await screen.findByRole('button', { name: 'Meditate, Habit · Short term, 6-day streak' });

  await app.press('Check in today');

  expect(await screen.findByRole('heading', { name: '7-day streak!' })).toBeOnTheScreen();
  await app.press('Keep it going');
  expect(
    await screen.findByRole('button', { name: 'Meditate, Habit · Short term, 7-day streak' }),
  ).toBeOnTheScreen();
  const inbox = app.runtime.repository.getCollection(inboxCollection);
  const items = await inbox.readMany(inbox.listKeys());
  expect(items.filter(({ kind }) => kind === 'milestone')).toMatchObject([
    { title: { values: { count: 7 } }, read: false },
  ]);
});
