import { createTaskActionHandler } from '@/features/reminders/taskActionHandler';
import type { NotificationAction } from '@/services/interfaces/Notifier';
import { startHarness, type ReminderHarness } from './ReminderHarness';
import { createRepeatingTask, createTask, toStoredInstant } from '../tasks/createTask';

const ONE_TIME_TASK = createTask({ dueAt: toStoredInstant('2027-01-11T14:00'), reminderLeadMin: 15 });
const DAILY_TASK = createRepeatingTask('daily', '2027-01-11T14:00');

async function deliverReminder(task = ONE_TIME_TASK, localTime = '2027-01-11T13:45') {
  const app = await startHarness();
  await app.tasks.saveTask(task);
  await app.setTime(localTime);
  return app;
}

/** Presses a button of the latest notification. */
async function pressButton(app: ReminderHarness, action: NotificationAction) {
  const { id, route } = app.notifier.deliveredNotifications.at(-1)!;
  const result = await app.runtime.getStore(createTaskActionHandler).applyTaskAction({ id, route, action });
  await app.waitUntilIdle();
  return result.type;
}

const readDueTimes = async (app: ReminderHarness) =>
  (await app.tasks.readOpenTasks()).map(({ dueAt }) => dueAt);

it('gives buttons to task notifications only', async () => {
  const app = await deliverReminder();
  await app.addGoal();
  await app.setTime('2027-01-11T20:00');
  expect(app.notifier.deliveredNotifications.map(({ category }) => category)).toEqual(['task', undefined]);
});

it('changes the button titles with the language', async () => {
  const app = await startHarness({ language: 'hi' });
  expect(app.notifier.actionTitles).toEqual({ done: 'हो गया', snooze: '10 मिनट बाद' });
});

it('changes nothing for a deleted task', async () => {
  const app = await deliverReminder();
  await app.tasks.deleteTask('task');
  expect(await pressButton(app, 'done')).toBe('deleted');
});

describe('Done', () => {
  it('completes the task', async () => {
    const app = await deliverReminder();
    await pressButton(app, 'done');
    expect(await app.tasks.readTask('task')).toMatchObject({ done: true });
  });

  it('is not applied again after the task is reopened and the app restarts', async () => {
    const app = await deliverReminder();
    await pressButton(app, 'done');
    await app.tasks.setTaskDone('task', false);
    await app.openApp();
    await pressButton(app, 'done');
    expect(await app.tasks.readTask('task')).toMatchObject({ done: false });
  });

  it("moves an overdue repeating task past the notification's occurrence", async () => {
    const app = await deliverReminder(DAILY_TASK, '2027-01-13T13:45');
    await pressButton(app, 'done');
    expect(await readDueTimes(app)).toEqual([toStoredInstant('2027-01-14T14:00')]);
  });

  it('leaves the next occurrence open when this one is done already', async () => {
    const app = await deliverReminder(DAILY_TASK);
    await app.tasks.setTaskDone('task', true);
    await pressButton(app, 'done');
    expect(await readDueTimes(app)).toEqual([toStoredInstant('2027-01-12T14:00')]);
  });
});

describe('Snooze', () => {
  it('reminds again after 10 minutes and keeps the due time', async () => {
    const app = await deliverReminder();
    await pressButton(app, 'snooze');
    expect(await app.listPending()).toEqual(['2027-01-11 13:55 | Pay rent | Due: Today, 2:00 PM']);
  });

  it('can be pressed again on the snoozed notification', async () => {
    const app = await deliverReminder();
    await pressButton(app, 'snooze');
    await app.setTime('2027-01-11T13:55');
    await pressButton(app, 'snooze');
    expect(await app.listPending()).toEqual(['2027-01-11 14:05 | Pay rent | Due: Today, 2:00 PM']);
  });

  it('is held by quiet hours', async () => {
    const app = await deliverReminder();
    await app.updateSettings({ isQuietHoursEnabled: true, quietStart: '13:50', quietEnd: '15:00' });
    await pressButton(app, 'snooze');
    expect(await app.listPending()).toEqual(['2027-01-11 15:00 | Pay rent | Due: Today, 2:00 PM']);
  });

  it('is cancelled by completing the task', async () => {
    const app = await deliverReminder();
    await pressButton(app, 'snooze');
    await app.tasks.setTaskDone('task', true);
    expect(await app.listPending()).toEqual([]);
  });

  it('is replaced by the reminder of a new due time', async () => {
    const app = await deliverReminder();
    await pressButton(app, 'snooze');
    await app.tasks.updateTask('task', { dueAt: toStoredInstant('2027-01-11T18:00') });
    expect(await app.listPending()).toEqual(['2027-01-11 17:45 | Pay rent | Due: Today, 6:00 PM']);
  });
});
