import { startHarness } from './ReminderHarness';
import { createRepeatingTask } from '../tasks/createTask';

const DAILY_TASK = createRepeatingTask('daily', '2027-01-11T14:00');

async function startWithTask(task = DAILY_TASK) {
  const app = await startHarness();
  await app.tasks.saveTask(task);
  await app.waitUntilIdle();
  return app;
}

it('delivers later occurrences while the app stays closed', async () => {
  const app = await startWithTask();
  app.closeApp();
  await app.setTime('2027-01-13T15:00');
  expect(app.listDelivered()).toEqual([
    '2027-01-11 13:45 | Pay rent | Due: Today, 2:00 PM',
    '2027-01-12 13:45 | Pay rent | Due: Today, 2:00 PM',
    '2027-01-13 13:45 | Pay rent | Due: Today, 2:00 PM',
  ]);
});

it('schedules three months of a monthly task', async () => {
  const app = await startWithTask(createRepeatingTask('monthly', '2027-01-31T09:00'));
  const dates = (await app.listPending()).map((text) => text.slice(0, 10));
  expect(dates).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

it('adds only the latest missed occurrence to the Inbox', async () => {
  const app = await startWithTask(createRepeatingTask('monthly', '2027-01-15T09:00'));
  app.closeApp();
  await app.setTime('2027-03-10T12:00');
  await app.openApp();
  expect(await app.listInbox()).toEqual(['2027-02-15 08:45 | Pay rent | Due: Mon, 15 Feb, 9:00 AM']);
});

it('cancels only the reminder of the completed occurrence', async () => {
  const app = await startWithTask();
  await app.tasks.setTaskDone('task', true);
  expect((await app.listPending())[0]).toBe('2027-01-12 13:45 | Pay rent | Due: Today, 2:00 PM');
});

it('cancels every reminder of a deleted task', async () => {
  const app = await startWithTask();
  await app.tasks.deleteTask('task');
  expect(await app.listPending()).toEqual([]);
});

it('counts a later occurrence in the digest of its date', async () => {
  const app = await startWithTask();
  await app.updateSettings({ isDigestEnabled: true });
  expect(await app.listPending()).toContain('2027-01-13 08:00 | Daily digest | 1 task due · 0 blocks');
});
