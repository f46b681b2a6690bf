import { libraryFileCollection } from '@/features/library/libraryFile';
import { parseFileKeys } from '@/features/library/libraryIndex';
import { createRecurrence, type Frequency } from '@/features/tasks/recurrence';
import type { TaskDraft } from '@/features/tasks/task';
import { createTaskStore } from '@/features/tasks/taskStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { addCalendarDays, parseClockTime, toCalendarDate, toInstant } from '@/utils/calendarDate';

interface SampleTask extends TaskDraft {
  dayOffset: number;
  time: string;
  frequency?: Frequency;
  /** Names of sample Library files. */
  fileNames?: string[];
}

const OPEN_TASKS: SampleTask[] = [
  { title: 'Return library books', dayOffset: -1, time: '17:00', reminderLeadMin: null },
  {
    title: 'Upload exam form',
    note: 'Photo and signature under 50 KB',
    dayOffset: 0,
    time: '14:00',
    reminderLeadMin: 30,
    fileNames: ['Passport photo.jpg', 'Signature.png'],
  },
  { title: 'Pay electricity bill', dayOffset: 0, time: '18:00', reminderLeadMin: 15, frequency: 'monthly' },
  { title: 'दादी की दवाई लानी है', dayOffset: 0, time: '23:59', reminderLeadMin: null },
  {
    title: 'Take a mock test',
    dayOffset: 2,
    time: '07:00',
    reminderLeadMin: 15,
    frequency: 'weekly',
    fileNames: ['Mock test 3, answers and explanations compressed.pdf'],
  },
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
  const files = parseFileKeys(runtime.repository.getCollection(libraryFileCollection).listKeys());
  for (const { dayOffset, time, frequency, fileNames = [], ...draft } of OPEN_TASKS) {
    const dueAt = getInstant(dayOffset, time);
    const fileIds = files.filter(({ name }) => fileNames.includes(name)).map(({ id }) => id);
    await store.addTask({
      ...draft,
      dueAt,
      fileIds,
      recurrence: frequency && createRecurrence(frequency, dueAt),
    });
  }
  await store.addTask({ title: 'Renew passport' });
  for (const { title, dayOffset, time } of DONE_TASKS) {
    const task = await store.addTask({ title });
    await store.saveTask({ ...task, done: true, doneAt: getInstant(dayOffset, time) });
  }
}
