import { createRecurrence, type Frequency, type Recurrence } from '@/features/tasks/recurrence';
import type { Task } from '@/features/tasks/task';

/** Converts a local time such as 2027-01-11T14:00 to a stored instant. */
export function toStoredInstant(localTime: string) {
  return new Date(localTime).toISOString();
}

export function createTask(fields: Partial<Task> = {}): Task {
  return {
    id: 'task',
    title: 'Pay rent',
    note: '',
    dueAt: null,
    reminderLeadMin: null,
    done: false,
    doneAt: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    fileIds: [],
    recurrence: null,
    snooze: null,
    ...fields,
  };
}

/** `localTime` is the first due time. */
export function createRepeatingTask(
  frequency: Frequency,
  localTime: string,
  rule: Partial<Recurrence> = {},
): Task {
  const dueAt = toStoredInstant(localTime);
  return createTask({
    dueAt,
    reminderLeadMin: 15,
    recurrence: { ...createRecurrence(frequency, dueAt), ...rule },
  });
}
