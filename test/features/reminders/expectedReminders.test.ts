import { createFocusStore } from '@/features/focus/focusStore';
import { createTestBlock, saveBlocks } from '@/test/support/plannerFixtures';
import { startHarness } from './ReminderHarness';

describe('task reminders', () => {
  it('fire at dueAt minus the lead', async () => {
    const app = await startHarness();
    await app.addTask('Pay rent', '2027-01-11T11:00');
    expect(await app.listPending()).toEqual(['2027-01-11 10:45 | Pay rent | Due: Today, 11:00 AM']);
  });

  it('name the due date as seen from the day of delivery', async () => {
    const app = await startHarness();
    await app.addTask('Pay rent', '2027-01-15T00:10');
    expect(await app.listPending()).toEqual(['2027-01-14 23:55 | Pay rent | Due: Tomorrow, 12:10 AM']);
  });

  it('are not scheduled when reminderLeadMin is null', async () => {
    const app = await startHarness();
    await app.addTask('Pay rent', '2027-01-11T11:00', null);
    expect(await app.listPending()).toEqual([]);
  });

  it('move with dueAt', async () => {
    const app = await startHarness();
    const { id } = await app.addTask('Pay rent', '2027-01-11T11:00');
    await app.tasks.updateTask(id, { dueAt: new Date('2027-01-11T15:00').toISOString() });
    expect(await app.listPending()).toEqual(['2027-01-11 14:45 | Pay rent | Due: Today, 3:00 PM']);
  });

  it('return when a done task is reopened', async () => {
    const app = await startHarness();
    const { id } = await app.addTask('Pay rent', '2027-01-11T11:00');
    await app.tasks.setTaskDone(id, true);
    expect(await app.listPending()).toEqual([]);
    await app.tasks.setTaskDone(id, false);
    expect(await app.listPending()).toHaveLength(1);
  });

  it('keep a placeholder in a title as text', async () => {
    const app = await startHarness();
    await app.addTask('%{date} $& 100%', '2027-01-11T11:00');
    expect(await app.listPending()).toEqual(['2027-01-11 10:45 | %{date} $& 100% | Due: Today, 11:00 AM']);
  });
});

describe('goal reminders', () => {
  it('warn of the streak only on the day that would break it', async () => {
    const app = await startHarness();
    await app.addGoal({}, ['2027-01-09', '2027-01-10']);
    expect((await app.listPending()).slice(0, 2)).toEqual([
      '2027-01-11 20:00 | Yoga | Check in today to keep your 2-day streak.',
      '2027-01-12 20:00 | Yoga | Time to check in.',
    ]);
  });

  it('skip a day that has a check-in', async () => {
    const app = await startHarness();
    await app.addGoal({}, ['2027-01-10', '2027-01-11']);
    expect((await app.listPending())[0]).toBe(
      '2027-01-12 20:00 | Yoga | Check in today to keep your 2-day streak.',
    );
  });

  it('give a target its progress', async () => {
    const app = await startHarness();
    const { id } = await app.addGoal({ title: 'Read', type: 'target', targetValue: 600, unit: 'pages' });
    await app.checkIns.addCheckIn(id, '2027-01-11', 410);
    expect((await app.listPending())[0]).toBe(
      '2027-01-11 20:00 | Read | 410 of 600 pages so far. Add your progress.',
    );
  });

  it('stop when a target is achieved', async () => {
    const app = await startHarness();
    const { id } = await app.addGoal({ type: 'target', targetValue: 600 });
    await app.checkIns.addCheckIn(id, '2027-01-11', 600);
    expect(await app.listPending()).toEqual([]);
  });

  it('come the day before a milestone and on its dueDate', async () => {
    const app = await startHarness();
    await app.addGoal({ title: 'Apply', type: 'milestone', dueDate: '2027-06-01' });
    expect(await app.listPending()).toEqual([
      '2027-05-31 20:00 | Apply | Due: Tomorrow',
      '2027-06-01 20:00 | Apply | Due: Today',
    ]);
  });

  it('stop when the goal is archived', async () => {
    const app = await startHarness();
    const { id } = await app.addGoal();
    await app.goals.updateGoal(id, { archived: true });
    expect(await app.listPending()).toEqual([]);
  });
});

describe('summaries', () => {
  it("give the digest the day's tasks and blocks and the previous day's completion", async () => {
    const app = await startHarness({ isDigestEnabled: true });
    await app.addTask('Pay rent', '2027-01-12T11:00', null);
    await saveBlocks(app.runtime, [
      createTestBlock({ done: true }),
      createTestBlock(),
      createTestBlock({ date: '2027-01-12' }),
    ]);
    expect((await app.listPending())[0]).toBe(
      '2027-01-12 08:00 | Daily digest | 1 task due · 1 block · Yesterday: 50% done',
    );
  });

  it('give the digest the count of tasks from earlier days', async () => {
    const app = await startHarness({ isDigestEnabled: true });
    await app.addTask('Pay rent', '2027-01-11T11:00', null);
    expect((await app.listPending())[0]).toBe(
      '2027-01-12 08:00 | Daily digest | Nothing planned yet · 1 task overdue',
    );
  });

  it('give the review completion, focus minutes, done tasks and streak changes', async () => {
    const app = await startHarness({ isReviewEnabled: true, reviewWeekday: 1 });
    await saveBlocks(app.runtime, [createTestBlock({ done: true }), createTestBlock({ date: '2027-01-05' })]);
    await app.tasks.setTaskDone((await app.tasks.addTask({ title: 'Pay rent' })).id, true);
    await app.addGoal({ reminderTime: null }, ['2027-01-11']);
    await app.addGoal({ reminderTime: null }, ['2027-01-04']);
    await app.runtime.getStore(createFocusStore).startSession(25);
    await app.setTime('2027-01-11T11:05');
    await app.runtime.getStore(createFocusStore).completeDueSession();
    expect((await app.listPending())[0]).toBe(
      '2027-01-11 19:00 | Weekly review | 50% of plans done · 25 min of focus · 1 task done · 1 streak grew · 1 streak broke',
    );
  });
});

describe('the end of a focus session', () => {
  it('is not held by quiet hours', async () => {
    const app = await startHarness({ isQuietHoursEnabled: true, quietStart: '10:00', quietEnd: '12:00' });
    await app.runtime.getStore(createFocusStore).startSession(25);
    expect(await app.listPending()).toEqual([
      '2027-01-11 11:05 | Focus session finished | 25 minutes done. Time for a break.',
    ]);
  });

  it('is cancelled by a pause', async () => {
    const app = await startHarness();
    await app.runtime.getStore(createFocusStore).startSession(25);
    await app.runtime.getStore(createFocusStore).applyAction('pause');
    expect(await app.listPending()).toEqual([]);
  });

  it('has no Inbox item', async () => {
    const app = await startHarness();
    await app.runtime.getStore(createFocusStore).startSession(25);
    await app.setTime('2027-01-11T11:05');
    expect(await app.listInbox()).toEqual([]);
  });
});
