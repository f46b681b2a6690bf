import { palette } from '@/constants/theme';
import { focusHistoryCollection, getHistoryKey, type FocusSession } from '@/features/focus/focusSession';
import { checkInCollection, getCheckInKey, getGoalKey, goalCollection } from '@/features/goals/goal';
import { summarizeGoal } from '@/features/goals/goalRules';
import { journalCollection } from '@/features/journal/journalEntry';
import { LIBRARY_DIRECTORY, libraryFileCollection, type LibraryFile } from '@/features/library/libraryFile';
import { getFileKey } from '@/features/library/libraryIndex';
import { blockDayCollection, type Block } from '@/features/planner/block';
import { createBlock, createItemDraft } from '@/features/planner/blockRules';
import { SETTINGS_KEY, settingsCollection } from '@/features/settings/settings';
import { getTaskKey, taskCollection, type Task } from '@/features/tasks/task';
import { writeFileBytes } from '@/services/files/fileBytes';
import type { Services } from '@/services/interfaces/Services';
import type { CollectionDefinition } from '@/services/storage/Collection';
import { NextGeneration, type RawRecord } from '@/services/storage/NextGeneration';
import {
  addCalendarDays,
  listCalendarDates,
  toCalendarDate,
  toInstant,
  type CalendarDate,
} from '@/utils/calendarDate';
import { createId } from '@/utils/createId';

export const ONE_MONTH_DAY_COUNT = 30;
export const FIVE_YEARS_DAY_COUNT = 1826;

const BLOCKS_PER_DAY = 11;
const TASKS_PER_DAY = 5000 / FIVE_YEARS_DAY_COUNT;
const FILES_PER_DAY = 2000 / FIVE_YEARS_DAY_COUNT;
const OPEN_TASK_COUNT = 20;
const HABIT_TITLES = ['Meditate', 'Walk', 'Read'];
// About 10,000 characters.
const JOURNAL_TEXT = 'आज सुबह जल्दी उठकर पढ़ाई की, दोपहर में दो अध्याय दोहराए और शाम को घर पर बात की। '.repeat(125);

function toRecord<Value>({ name }: CollectionDefinition<Value>, key: string, value: Value): RawRecord {
  return [`${name}/${key}`, JSON.stringify(value)];
}

const getInstant = (date: CalendarDate, minuteOfDay: number): string =>
  toInstant(date, minuteOfDay).toISOString();

/** Spreads `countPerDay` items over `dates`, and returns the date of each. */
function spreadOverDates(dates: CalendarDate[], countPerDay: number): CalendarDate[] {
  return dates.flatMap((date, index) =>
    Array<CalendarDate>(Math.round((index + 1) * countPerDay) - Math.round(index * countPerDay)).fill(date),
  );
}

function createDayRecords(date: CalendarDate, dayIndex: number): RawRecord[] {
  const blocks = Array.from({ length: BLOCKS_PER_DAY }, (_, index): Block => {
    const startMin = 360 + index * 80;
    const items =
      index % 4 === 0 ? ['Read', 'Make notes', 'Practise'].map((text) => createItemDraft(text)) : [];
    const outline = {
      startMin,
      endMin: startMin + 60,
      title: `Study block ${index + 1}`,
      titleKey: null,
      icon: 'book-open-variant',
      color: palette.indigo,
      mode: items.length > 0 ? 'checklist' : 'manual',
      reminderLeadMin: null,
    } as const;
    return { ...createBlock(date, outline, items), done: items.length === 0 && (dayIndex + index) % 5 > 0 };
  });
  const session: FocusSession = {
    id: createId(),
    date,
    blockId: null,
    blockDate: null,
    plannedMin: 50,
    actualMin: 50,
    startedAt: getInstant(date, 420),
    endedAt: getInstant(date, 470),
    state: 'completed',
    elapsedMs: 3_000_000,
    resumedAt: null,
  };
  return [
    toRecord(blockDayCollection, date, { date, blocks }),
    toRecord(focusHistoryCollection, getHistoryKey(session), session),
    toRecord(journalCollection, date, {
      id: createId(),
      date,
      text: `${date} ${JOURNAL_TEXT}`,
      updatedAt: getInstant(date, 600),
    }),
  ];
}

function createTaskRecord(date: CalendarDate, index: number, { length }: CalendarDate[]): RawRecord {
  const done = index < length - OPEN_TASK_COUNT;
  const task: Task = {
    id: createId(),
    title: `Task ${index + 1}`,
    note: '',
    fileIds: [],
    recurrence: null,
    snooze: null,
    dueAt: getInstant(addCalendarDays(date, done ? 0 : 5), 1080),
    reminderLeadMin: 15,
    done,
    doneAt: done ? getInstant(date, 1000) : null,
    createdAt: getInstant(date, 480),
  };
  return toRecord(taskCollection, getTaskKey(task), task);
}

function createHabitRecords(title: string, dates: CalendarDate[], createdAt: string): RawRecord[] {
  const goalId = createId();
  const checkIns = dates.map((date) => ({ id: createId(), goalId, date, amount: 1 }));
  const goal = summarizeGoal(
    goalCollection.schema.cast({ id: goalId, title, type: 'habit', reminderTime: '20:00', createdAt }),
    checkIns,
  );
  const monthRecords = [...new Set(dates.map((date) => getCheckInKey(goalId, date)))].map((key) =>
    toRecord(
      checkInCollection,
      key,
      checkIns.filter(({ date }) => getCheckInKey(goalId, date) === key),
    ),
  );
  return [toRecord(goalCollection, getGoalKey(goal), goal), ...monthRecords];
}

/**
 * Fills an empty store with `dayCount` days of heavy use, ending today. Five years are 20,086 blocks, 5,000
 * tasks, 1,826 long Hindi journal entries and 2,000 files, whose contents come from `getFileBytes`.
 */
export async function storeHistory(
  { keyValueStore, fileStore, clock }: Pick<Services, 'keyValueStore' | 'fileStore' | 'clock'>,
  dayCount: number,
  getFileBytes: (fileIndex: number) => Uint8Array,
): Promise<void> {
  const firstDate = addCalendarDays(toCalendarDate(clock.getNow()), 1 - dayCount);
  const dates = listCalendarDates(firstDate, dayCount);
  const fileRecords = spreadOverDates(dates, FILES_PER_DAY).map((date, index) => {
    const [id, bytes] = [createId(), getFileBytes(index)];
    const file: LibraryFile = {
      id,
      name: `दस्तावेज़ ${index + 1}.pdf`,
      uri: `${LIBRARY_DIRECTORY}/${id}.pdf`,
      kind: 'pdf',
      mime: 'application/pdf',
      sizeBytes: bytes.length,
      pageCount: 1,
      isEncrypted: false,
      createdAt: getInstant(date, 540),
    };
    writeFileBytes(fileStore, file.uri, bytes);
    return toRecord(libraryFileCollection, getFileKey(file), file);
  });
  // Written without the repository, which would spend most of the time on validation.
  const firstGeneration = new NextGeneration(keyValueStore, 0);
  await firstGeneration.writeRecords([
    toRecord(settingsCollection, SETTINGS_KEY, settingsCollection.schema.cast({ onboarded: true })),
    ...dates.flatMap(createDayRecords),
    ...spreadOverDates(dates, TASKS_PER_DAY).map(createTaskRecord),
    ...HABIT_TITLES.flatMap((title) => createHabitRecords(title, dates, getInstant(firstDate, 0))),
    ...fileRecords,
  ]);
  await firstGeneration.commit();
}
