import { changeDueDate } from '@/features/tasks/taskForm';
import { filterTasksDueOn, getReminderTime, groupOpenTasks } from '@/features/tasks/taskRules';
import { createTask } from './createTask';

// In America/New_York, 14 March 2027 has 23 hours and 7 November 2027 has 25.

it('keeps the wall-clock time when a task moves across the change', () => {
  const dueAt = changeDueDate('2027-03-13T14:00:00.000Z', '2027-03-14', new Date('2027-03-13T08:00'));
  expect(dueAt).toBe('2027-03-14T13:00:00.000Z');
});

it('measures the reminder lead in elapsed time across the skipped hour', () => {
  const task = createTask({ dueAt: '2027-03-14T07:10:00.000Z', reminderLeadMin: 30 });
  expect(getReminderTime(task)).toEqual(new Date('2027-03-14T01:40'));
});

it('counts the last hour of a 25-hour day as today', () => {
  const task = createTask({ dueAt: '2027-11-08T04:30:00.000Z' });
  expect(groupOpenTasks([task], new Date('2027-11-07T00:10')).today).toEqual([task]);
});

it('leaves the hour after a 23-hour day out of that day', () => {
  expect(filterTasksDueOn([createTask({ dueAt: '2027-03-15T04:30:00.000Z' })], '2027-03-14')).toEqual([]);
});
