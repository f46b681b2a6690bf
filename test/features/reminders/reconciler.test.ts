import { createInboxStore } from '@/features/inbox/inboxStore';
import { REMINDER_LOG_KEY, reminderLogCollection } from '@/features/reminders/reminder';
import { createTestBlock, saveBlocks } from '@/test/support/plannerFixtures';
import { startHarness, type ReminderHarness } from './ReminderHarness';

afterEach(() => setTimeZone('Asia/Kolkata'));

async function addTasks(app: ReminderHarness, taskCount: number, firstDueTime: string) {
  for (let index = 0; index < taskCount; index += 1) {
    const dueAt = new Date(Date.parse(firstDueTime) + index * 60_000);
    await app.addTask(`Task ${index}`, dueAt.toISOString(), 0);
  }
  await app.waitUntilIdle();
}

describe('Inbox items', () => {
  it('are backdated, once, when the app was closed at fireAt', async () => {
    const app = await startHarness();
    await app.addTask('Pay rent', '2027-01-11T11:00');
    await app.waitUntilIdle();
    app.closeApp();
    await app.setTime('2027-01-12T09:00');
    await app.openApp();
    await app.openApp();
    expect(await app.listInbox()).toEqual(['2027-01-11 10:45 | Pay rent | Due: Yesterday, 11:00 AM']);
  });

  it('are not created for a reminder that was cancelled before its time', async () => {
    const app = await startHarness();
    const { id } = await app.addTask('Pay rent', '2027-01-11T11:00');
    await app.tasks.setTaskDone(id, true);
    await app.setTime('2027-01-11T10:50');
    await app.tasks.setTaskDone(id, false);
    expect(await app.listInbox()).toEqual([]);
  });

  it('are not created for a task that was added after its reminder time', async () => {
    const app = await startHarness();
    await app.setTime('2027-01-11T12:00');
    await app.addTask('Pay rent', '2027-01-11T12:05');
    await app.waitUntilIdle();
    await app.openApp();
    expect(await app.listInbox()).toEqual([]);
  });

  it('arrive without permission', async () => {
    const app = await startHarness();
    app.notifier.setPermission('denied');
    await app.addTask('Pay rent', '2027-01-11T11:00');
    await app.setTime('2027-01-11T10:45');
    expect(await app.listInbox()).toHaveLength(1);
  });

  it('are one per repeating source after weeks away', async () => {
    const app = await startHarness({ isDigestEnabled: true, isReviewEnabled: true });
    await app.addGoal();
    await app.waitUntilIdle();
    app.closeApp();
    await app.setTime('2027-03-06T12:00');
    await app.openApp();
    expect(await app.listInbox()).toEqual([
      '2027-03-06 08:00 | Daily digest | Nothing planned yet',
      '2027-03-05 20:00 | Yoga | Time to check in.',
      '2027-02-28 19:00 | Weekly review | 0 min of focus · 0 tasks done',
    ]);
  });

  it('do not return after the Inbox is cleared', async () => {
    const app = await startHarness();
    await app.addTask('Pay rent', '2027-01-11T11:00');
    await app.setTime('2027-01-11T10:45');
    await app.runtime.getStore(createInboxStore).removeAllItems();
    await app.openApp();
    expect(await app.listInbox()).toEqual([]);
  });

  it('do not repeat after a kill before the log was written', async () => {
    const app = await startHarness();
    await app.addTask('Pay rent', '2027-01-11T11:00');
    await app.waitUntilIdle();
    const logs = app.runtime.repository.getCollection(reminderLogCollection);
    const earlierLog = await logs.read(REMINDER_LOG_KEY);
    await app.setTime('2027-01-11T10:45');
    await logs.write(REMINDER_LOG_KEY, earlierLog!);
    await app.openApp();
    expect(await app.listInbox()).toHaveLength(1);
  });
});

describe('pending notifications', () => {
  it('get no call when nothing changed', async () => {
    const app = await startHarness({ isDigestEnabled: true, isReviewEnabled: true });
    await app.addGoal();
    await addTasks(app, 3, '2027-01-12T09:00');
    const scheduleSpy = jest.spyOn(app.notifier, 'scheduleNotification');
    const cancelSpy = jest.spyOn(app.notifier, 'cancelNotification');
    await app.setTime('2027-01-11T12:00');
    await app.openApp();
    expect([...scheduleSpy.mock.calls, ...cancelSpy.mock.calls]).toEqual([]);
  });

  it('follow the language', async () => {
    const app = await startHarness();
    await app.addTask('किराया', '2027-01-11T11:00');
    await app.updateSettings({ language: 'hi' });
    expect(await app.listPending()).toEqual(['2027-01-11 10:45 | किराया | समय-सीमा: आज, सुबह 11:00']);
  });

  it('are scheduled on return from granting permission in system settings', async () => {
    const app = await startHarness();
    app.notifier.setPermission('denied');
    await app.addTask('Pay rent', '2027-01-11T11:00');
    expect(await app.listPending()).toEqual([]);
    app.notifier.setPermission('granted');
    await app.returnToForeground();
    expect(await app.listPending()).toHaveLength(1);
  });

  it('give the slots to one-time reminders before repeating ones', async () => {
    const app = await startHarness({ isDigestEnabled: true });
    await addTasks(app, 61, '2027-01-13T09:00');
    const pending = await app.listPending();
    expect([pending.length, pending[0], pending.at(-1)]).toEqual([
      60,
      '2027-01-13 09:00 | Task 0 | Due: Today, 9:00 AM',
      '2027-01-13 09:59 | Task 59 | Due: Today, 9:59 AM',
    ]);
  });

  it("keep a slot for tonight's habit when the tasks are months away", async () => {
    const app = await startHarness();
    await app.addGoal();
    await addTasks(app, 61, '2027-06-01T09:00');
    expect((await app.listPending())[0]).toBe('2027-01-11 20:00 | Yoga | Time to check in.');
  });

  it('are refilled as they fire', async () => {
    const app = await startHarness();
    await addTasks(app, 61, '2027-01-13T09:00');
    await app.setTime('2027-01-13T09:00');
    expect((await app.listPending()).at(-1)).toBe('2027-01-13 10:00 | Task 60 | Due: Today, 10:00 AM');
  });

  it('are not cancelled while the system is late with them', async () => {
    const app = await startHarness();
    await app.addTask('Pay rent', '2027-01-11T11:00');
    jest.spyOn(app.notifier, 'advanceTime').mockImplementation(() => {});
    await app.setTime('2027-01-11T10:46');
    expect(await app.listPending()).toHaveLength(1);
  });

  it('are retried after the system refuses one', async () => {
    const app = await startHarness();
    jest.spyOn(app.notifier, 'scheduleNotification').mockRejectedValueOnce(new Error('refused'));
    await app.addTask('Pay rent', '2027-01-11T11:00');
    await app.waitUntilIdle();
    await app.returnToForeground();
    expect(await app.listPending()).toHaveLength(1);
  });

  it('are rebuilt after all records are replaced, as by a restore', async () => {
    const [source, app] = [await startHarness(), await startHarness()];
    await source.addTask('From the backup', '2027-01-11T12:00');
    await app.addTask('Replaced', '2027-01-11T11:00');
    await app.waitUntilIdle();
    app.closeApp();
    app.services.keyValueStore = source.services.keyValueStore;
    await app.openApp();
    expect(await app.listPending()).toEqual(['2027-01-11 11:45 | From the backup | Due: Today, 12:00 PM']);
  });
});

describe('a change of time zone', () => {
  it('moves a habit reminder to the new wall clock', async () => {
    const app = await startHarness();
    await app.addGoal();
    await app.waitUntilIdle();
    setTimeZone('Europe/London');
    await app.returnToForeground();
    expect((await app.listPending())[0]).toBe('2027-01-11 20:00 | Yoga | Time to check in.');
  });

  it('westward does not repeat a reminder that fired during the flight', async () => {
    const app = await startHarness();
    await app.addGoal();
    await app.waitUntilIdle();
    app.closeApp();
    await app.setTime('2027-01-11T21:00');
    setTimeZone('Europe/London');
    await app.openApp();
    await app.setTime('2027-01-11T21:00');
    expect(app.listDelivered()).toEqual(['2027-01-11 14:30 | Yoga | Time to check in.']);
  });

  it('eastward delivers a reminder whose time was skipped', async () => {
    const app = await startHarness();
    await app.addGoal();
    await app.setTime('2027-01-11T18:00');
    setTimeZone('Asia/Tokyo');
    await app.returnToForeground();
    expect((await app.listPending())[0]).toBe('2027-01-11 21:31 | Yoga | Time to check in.');
  });
});

it('reads no old record at launch', async () => {
  const app = await startHarness({ isDigestEnabled: true, isReviewEnabled: true });
  async function countKeysReadAtLaunch() {
    await app.waitUntilIdle();
    const readSpy = jest.spyOn(app.services.keyValueStore, 'multiGet');
    await app.openApp();
    const keyCount = readSpy.mock.calls.flatMap(([keys]) => keys).length;
    readSpy.mockRestore();
    return keyCount;
  }
  const { id } = await app.addGoal({}, ['2027-01-10']);
  const initialKeyCount = await countKeysReadAtLaunch();
  await app.tasks.setTaskDone((await app.addTask('Pay rent', '2024-05-01T11:00')).id, true);
  await app.checkIns.addCheckIn(id, '2024-05-01');
  await saveBlocks(app.runtime, [createTestBlock({ date: '2024-05-01' })]);
  expect(await countKeysReadAtLaunch()).toBe(initialKeyCount);
});
