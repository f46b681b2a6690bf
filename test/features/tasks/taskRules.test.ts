import fc from 'fast-check';
import type { Task } from '@/features/tasks/task';
import { changeDueDate, changeDueTime } from '@/features/tasks/taskForm';
import { getReminderTime, getTaskFilter, groupOpenTasks, isTaskOverdue } from '@/features/tasks/taskRules';
import { createTask, toStoredInstant } from './createTask';

const NOW = new Date('2027-01-11T10:40');
const dueAt = toStoredInstant('2027-01-11T14:00');

describe('getReminderTime', () => {
  it.each([
    [15, '2027-01-11T13:45'],
    [0, '2027-01-11T14:00'],
  ])('subtracts reminderLeadMin=%d from dueAt', (reminderLeadMin, expectedTime) => {
    expect(getReminderTime(createTask({ dueAt, reminderLeadMin }))).toEqual(new Date(expectedTime));
  });

  it.each([{ dueAt }, { reminderLeadMin: 5 }, { dueAt, reminderLeadMin: 5, done: true }])(
    'returns null for %j',
    (fields) => {
      expect(getReminderTime(createTask(fields))).toBeNull();
    },
  );
});

describe('isTaskOverdue', () => {
  it.each([
    ['14:00:59', false],
    ['14:01:00', true],
  ])('at %s returns %s for a task due at 14:00', (time, expected) => {
    expect(isTaskOverdue(createTask({ dueAt }), new Date(`2027-01-11T${time}`))).toBe(expected);
  });
});

describe('groupOpenTasks', () => {
  const offsetArbitrary = fc.option(fc.integer({ min: -3000, max: 3000 }));
  const tasksArbitrary = fc.array(offsetArbitrary).map((offsetsMin) =>
    offsetsMin.map((offsetMin, index) =>
      createTask({
        id: String(index),
        dueAt: offsetMin === null ? null : new Date(NOW.getTime() + offsetMin * 60_000).toISOString(),
      }),
    ),
  );

  function getExpectedGroup(taskDueAt: string | null) {
    if (taskDueAt === null) return 'undated';
    if (new Date(taskDueAt) < NOW) return 'overdue';
    return new Date(taskDueAt).getDate() === 11 ? 'today' : 'upcoming';
  }

  it('puts each task in exactly the group of its local due time', () => {
    const property = fc.property(tasksArbitrary, (tasks) => {
      const placements = Object.entries(groupOpenTasks(tasks, NOW)).flatMap(
        ([name, group]: [string, Task[]]) => group.map(({ id }) => `${id} ${name}`),
      );
      expect(placements.sort()).toEqual(
        tasks.map((task) => `${task.id} ${getExpectedGroup(task.dueAt)}`).sort(),
      );
    });
    fc.assert(property, { seed: 1 });
  });

  it('orders the dated tasks by dueAt', () => {
    const property = fc.property(tasksArbitrary, (tasks) => {
      const { overdue, today, upcoming } = groupOpenTasks(tasks, NOW);
      const dueTimes = [...overdue, ...today, ...upcoming].map((task) => task.dueAt);
      expect(dueTimes).toEqual([...dueTimes].sort());
    });
    fc.assert(property, { seed: 2 });
  });
});

describe('getTaskFilter', () => {
  it.each([
    ['2027-01-01T09:00', 'today'],
    ['2027-01-11T23:59', 'today'],
    ['2027-01-12T00:00', 'upcoming'],
  ])('lists a task due at %s under %s', (time, expectedFilter) => {
    expect(getTaskFilter(createTask({ dueAt: toStoredInstant(time) }), '2027-01-11')).toBe(expectedFilter);
  });
});

describe('changeDueDate', () => {
  it('keeps the time of day', () => {
    expect(changeDueDate(dueAt, '2027-02-01', NOW)).toBe(toStoredInstant('2027-02-01T14:00'));
  });

  it('uses 09:00 for a later date when dueAt is null', () => {
    expect(changeDueDate(null, '2027-01-12', NOW)).toBe(toStoredInstant('2027-01-12T09:00'));
  });

  it('stays within today late in the evening', () => {
    const now = new Date('2027-01-11T22:30');
    expect(changeDueDate(null, '2027-01-11', now)).toBe(toStoredInstant('2027-01-11T23:59'));
  });
});

it('changeDueTime uses today when dueAt is null', () => {
  expect(changeDueTime(null, 14 * 60, NOW)).toBe(dueAt);
});
