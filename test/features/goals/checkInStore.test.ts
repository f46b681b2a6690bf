import { seedGoal } from '@/dev/sampleData/seedGoal';
import { createCheckInStore } from '@/features/goals/checkInStore';
import { checkInCollection, type GoalDraft } from '@/features/goals/goal';
import { createGoalStore } from '@/features/goals/goalStore';
import { inboxCollection } from '@/features/inbox/inboxItem';
import { createTestRuntime, createTestServices } from '@/test/support/createTestServices';
import { listCalendarDates, type CalendarDate } from '@/utils/calendarDate';

const HABIT: GoalDraft = { title: 'Walk', type: 'habit' };
const TARGET: GoalDraft = { title: 'Run', type: 'target', targetValue: 0.8 };

async function launchStores(services = createTestServices()) {
  const runtime = await createTestRuntime(services);
  return { services, runtime, ...runtime.getStore(createCheckInStore), ...runtime.getStore(createGoalStore) };
}

async function setUpGoal(draft: GoalDraft, dates: CalendarDate[] = []) {
  const stores = await launchStores();
  await seedGoal(stores.runtime, { ...draft, id: 'goal' }, dates);
  return stores;
}

describe('a habit', () => {
  it('keeps one check-in after two concurrent ones for a date', async () => {
    const { addCheckIn, readCheckIns } = await setUpGoal(HABIT);
    await Promise.all([addCheckIn('goal', '2027-01-11'), addCheckIn('goal', '2027-01-11')]);
    expect(await readCheckIns('goal')).toHaveLength(1);
  });

  it('restarts at 1 after a missed day and keeps bestStreak', async () => {
    const { addCheckIn } = await setUpGoal(HABIT, listCalendarDates('2027-01-06', 4));
    expect((await addCheckIn('goal', '2027-01-11'))?.goal).toMatchObject({ currentStreak: 1, bestStreak: 4 });
  });

  it('splits its run when a past check-in is removed', async () => {
    const { removeCheckIn, readGoal } = await setUpGoal(HABIT, listCalendarDates('2027-01-06', 6));
    await removeCheckIn('goal', '2027-01-09');
    expect(await readGoal('goal')).toMatchObject({ currentStreak: 2, bestStreak: 3 });
  });

  it('gives the streak of a date older than its recent runs', async () => {
    const { readStreakOnDate, readGoal } = await setUpGoal(HABIT, [
      ...listCalendarDates('2026-03-01', 5),
      '2027-01-11',
    ]);
    expect(await readStreakOnDate((await readGoal('goal'))!, '2026-03-04')).toBe(4);
  });

  it('repairs a summary that a kill left behind its check-ins', async () => {
    const { runtime, refreshSummary, readGoal } = await setUpGoal(HABIT, ['2026-12-31']);
    const checkIn = { id: 'late', goalId: 'goal', date: '2027-01-01', amount: 1 } as const;
    await runtime.repository.getCollection(checkInCollection).write('goal/2027-01', [checkIn]);
    await refreshSummary('goal');
    expect(await readGoal('goal')).toMatchObject({ currentStreak: 2, lastCheckIn: '2027-01-01' });
  });

  it('does not overwrite an unreadable month', async () => {
    const { services } = await setUpGoal(HABIT, ['2027-01-10']);
    services.keyValueStore.values.set('g1/goalCheckIn/goal/2027-01', '[{');
    await (await launchStores(services)).addCheckIn('goal', '2027-01-11');
    expect(services.keyValueStore.values.get('g1/goalCheckIn/goal/2027-01')).toBe('[{');
  });
});

describe('a celebration', () => {
  it('occurs on days 7, 30, 100 and 365 of a run', async () => {
    const { addCheckIn } = await setUpGoal(HABIT);
    const dayCounts = [];
    for (const date of listCalendarDates('2026-01-01', 370)) {
      const result = await addCheckIn('goal', date);
      if (result?.celebration) dayCounts.push([result.goal.currentStreak, result.celebration.dayCount]);
    }
    expect(dayCounts.join(' ')).toBe('7,7 30,30 100,100 365,365');
  });

  it.each<[string, CalendarDate, CalendarDate]>([
    ['the last day is undone and redone', '2027-01-11', '2027-01-11'],
    ['a middle day is undone and redone', '2027-01-08', '2027-01-08'],
    ['the last day is undone and an earlier day is added', '2027-01-11', '2027-01-04'],
  ])('is not repeated when %s, with a restart between', async (_, removedDate, addedDate) => {
    const { services, addCheckIn, removeCheckIn } = await setUpGoal(
      HABIT,
      listCalendarDates('2027-01-05', 6),
    );
    await addCheckIn('goal', '2027-01-11');
    await removeCheckIn('goal', removedDate);
    const result = await (await launchStores(services)).addCheckIn('goal', addedDate);
    expect([result?.goal.currentStreak, result?.celebration]).toEqual([7, undefined]);
  });

  it('occurs when a past day joins two runs and passes a milestone', async () => {
    const dates = [...listCalendarDates('2027-01-01', 5), ...listCalendarDates('2027-01-07', 5)];
    const { addCheckIn } = await setUpGoal(HABIT, dates);
    expect((await addCheckIn('goal', '2027-01-06'))?.celebration?.dayCount).toBe(7);
  });

  it('does not occur when one of two joined runs had passed the milestone', async () => {
    const { addCheckIn } = await setUpGoal(HABIT, [...listCalendarDates('2027-01-01', 8), '2027-01-10']);
    const result = await addCheckIn('goal', '2027-01-09');
    expect([result?.goal.currentStreak, result?.celebration]).toEqual([10, undefined]);
  });

  it('adds an Inbox item for each of two separate runs', async () => {
    const { runtime, addCheckIn } = await setUpGoal(HABIT);
    for (const date of [...listCalendarDates('2026-12-20', 7), ...listCalendarDates('2026-12-28', 7)]) {
      await addCheckIn('goal', date);
    }
    expect(runtime.repository.getCollection(inboxCollection).listKeys()).toHaveLength(2);
  });
});

describe('a target', () => {
  it('is achieved when decimal amounts add up to targetValue', async () => {
    const { addCheckIn } = await setUpGoal(TARGET);
    await addCheckIn('goal', '2027-01-11', 0.7);
    expect((await addCheckIn('goal', '2027-01-11', 0.1))?.goal).toMatchObject({
      currentValue: 0.8,
      achieved: true,
    });
  });

  it('is active again when one of the check-ins of a date is removed', async () => {
    const { addCheckIn, removeCheckIn, readActiveGoals } = await setUpGoal(TARGET);
    await addCheckIn('goal', '2027-01-11', 0.5);
    const result = await addCheckIn('goal', '2027-01-11', 2);
    await removeCheckIn('goal', '2027-01-11', result?.checkIn.id);
    expect(await readActiveGoals()).toMatchObject([{ currentValue: 0.5, achieved: false }]);
  });

  it('is active again when targetValue is raised', async () => {
    const { updateGoal, readActiveGoals } = await setUpGoal(TARGET, ['2027-01-11']);
    await updateGoal('goal', { targetValue: 5 });
    expect(await readActiveGoals()).toMatchObject([{ targetValue: 5, achieved: false }]);
  });
});

describe('deleteGoal', () => {
  it('removes the check-ins and celebrations too', async () => {
    const { services, addCheckIn, deleteGoal } = await setUpGoal(HABIT, listCalendarDates('2027-01-05', 6));
    await addCheckIn('goal', '2027-01-11');
    await deleteGoal('goal');
    expect([...services.keyValueStore.values.keys()].filter((key) => key.startsWith('g1/goal'))).toEqual([]);
  });

  it('resolves to a function that restores every value', async () => {
    const { services } = await setUpGoal(HABIT, listCalendarDates('2026-12-25', 12));
    const expectedValues = new Map(services.keyValueStore.values);
    const restoreGoal = await (await launchStores(services)).deleteGoal('goal');
    await restoreGoal();
    expect(services.keyValueStore.values).toEqual(expectedValues);
  });
});

it('reads one value of at most twice the size for five years of check-ins as for one month', async () => {
  async function measureReadSizes(dayCount: number) {
    // A check-in on every second day gives the largest number of runs.
    const dates = listCalendarDates('2022-01-01', dayCount).filter((_, index) => index % 2 === 0);
    const { services } = await setUpGoal(HABIT, dates);
    await (await launchStores(services)).readActiveGoals();
    const { readKeys, values } = services.keyValueStore;
    return readKeys.filter((key) => key.startsWith('g1/goal')).map((key) => values.get(key)!.length);
  }
  const [monthSizes, yearSizes] = [await measureReadSizes(30), await measureReadSizes(1826)];
  expect(yearSizes).toHaveLength(1);
  expect(yearSizes[0]).toBeLessThanOrEqual(2 * monthSizes[0]!);
});
