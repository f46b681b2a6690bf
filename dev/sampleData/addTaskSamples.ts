import { createTaskStore } from '@/features/tasks/taskStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { addCalendarDays, parseClockTime, toCalendarDate, toInstant } from '@/utils/calendarDate';

const OPEN_TASKS = [
  { title: 'Return library books', dayOffset: -1, time: '17:00', reminderLeadMin: null },
  {
    title: 'Upload exam form',
    note: 'Photo and signature under 50 KB',
    dayOffset: 0,
    time: '14:00',
    reminderLeadMin: 30,
  },
  { title: 'Pay electricity bill', dayOffset: 0, time: '18:00', reminderLeadMin: 15 },
  { title: 'दादी की दवाई लानी है', dayOffset: 0, time: '23:59', reminderLeadMin: null },
  { title: 'Print the admit card', dayOffset: 1, time: '09:30', reminderLeadMin: 15 },
  {
    title: 'Book train tickets to Lucknow for the interview and share them with Papa',
    dayOffset: 3,
    time: '10:00',
    reminderLeadMin: 5,
  },
];

const DONE_TASKS = [
  { title: 'Scan marksheets', dayOffset: -1, time: '21:10' },
  { title: 'Recharge metro card', dayOffset: -1, time: '19:20' },
  { title: 'Get passport photos', dayOffset: -1, time: '11:05' },
  { title: 'Pay coaching fees', dayOffset: -4, time: '16:40' },
];

export async function addTaskSamples(runtime: AppRuntime): Promise<void> {
  const store = runtime.getStore(createTaskStore);
  const now = runtime.services.clock.getNow();
  const getInstant = (dayOffset: number, time: string): string =>
    toInstant(addCalendarDays(toCalendarDate(now), dayOffset), parseClockTime(time)).toISOString();
  for (const { dayOffset, time, ...draft } of OPEN_TASKS) {
    await store.addTask({ ...draft, dueAt: getInstant(dayOffset, time) });
  }
  await store.addTask({ title: 'Renew passport' });
  for (const { title, dayOffset, time } of DONE_TASKS) {
    const task = await store.addTask({ title });
    await store.saveTask({ ...task, done: true, doneAt: getInstant(dayOffset, time) });
  }
}
