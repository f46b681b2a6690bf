import { alignSchedule, changeDueAt } from '@/features/tasks/taskForm';
import { createRepeatingTask, toStoredInstant } from './createTask';

it('keeps dayOfMonth=31 when only the time of 28 February changes', () => {
  const task = createRepeatingTask('monthly', '2027-02-28T09:00', { dayOfMonth: 31 });
  const { recurrence } = changeDueAt(task, toStoredInstant('2027-02-28T10:00'));
  expect(recurrence).toMatchObject({ dayOfMonth: 31, minuteOfDay: 600 });
});

it('takes dayOfMonth from a new due date', () => {
  const task = createRepeatingTask('monthly', '2027-01-31T09:00');
  expect(changeDueAt(task, toStoredInstant('2027-02-05T09:00')).recurrence?.dayOfMonth).toBe(5);
});

it.each([
  [[1], [2]],
  [
    [1, 5],
    [1, 5],
  ],
])('changes weekdays=%j to %j when the due date moves to a Tuesday', (weekdays, expectedWeekdays) => {
  const task = createRepeatingTask('weekly', '2027-01-11T09:00', { weekdays });
  expect(changeDueAt(task, toStoredInstant('2027-01-12T09:00')).recurrence?.weekdays).toEqual(
    expectedWeekdays,
  );
});

it('removes the rule with the due date', () => {
  expect(changeDueAt(createRepeatingTask('daily', '2027-01-11T09:00'), null).recurrence).toBeNull();
});

it('moves the first due date to a chosen weekday', () => {
  const task = createRepeatingTask('weekly', '2027-01-11T09:00', { weekdays: [3, 5] });
  expect(alignSchedule(task).dueAt).toBe(toStoredInstant('2027-01-13T09:00'));
});

it('keeps the date of an occurrence that was moved off its weekday', () => {
  const dueAt = toStoredInstant('2027-01-12T09:00');
  expect(alignSchedule({ ...createRepeatingTask('weekly', '2027-01-11T09:00'), dueAt }).dueAt).toBe(dueAt);
});
