import { completeIfDue, createSession } from '@/features/focus/focusRules';
import { focusHistoryCollection, getHistoryKey } from '@/features/focus/focusSession';
import type { Block } from '@/features/planner/block';
import { createBlock, createItemDraft, withDone, withItems } from '@/features/planner/blockRules';
import { createPlannerStore } from '@/features/planner/plannerStore';
import { createSettingsStore } from '@/features/settings/settingsStore';
import type { ScheduleEntry } from '@/features/templates/builtInSchedules';
import { expandScheduleEntry } from '@/features/templates/builtInTemplates';
import type { Translate } from '@/locales/translate';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { addCalendarDays, toCalendarDate, toInstant, type CalendarDate } from '@/utils/calendarDate';
import { addPlanSamples } from './addPlanSamples';

const HISTORY_DAY_COUNT = 30;
/** Repeats backwards from yesterday. Null is a day without a plan. */
const HISTORY_PATTERN: ({ doneCount: number; focusMin: number } | null)[] = [
  { doneCount: 6, focusMin: 110 },
  null,
  { doneCount: 4, focusMin: 45 },
  { doneCount: 7, focusMin: 150 },
  { doneCount: 5, focusMin: 75 },
  { doneCount: 6, focusMin: 90 },
  { doneCount: 3, focusMin: 25 },
  { doneCount: 7, focusMin: 120 },
  { doneCount: 0, focusMin: 0 },
  { doneCount: 5, focusMin: 60 },
  { doneCount: 6, focusMin: 100 },
];

const SCHEDULE: ScheduleEntry[] = [
  ['07:00', '07:15', 'meditation'],
  ['08:00', '09:00', 'run'],
  ['09:00', '10:20', 'mockTest'],
  ['11:00', '12:30', 'revision', ['readChapter', 'makeNotes', 'solveQuestions']],
  ['13:00', '14:15', 'lunch'],
  ['13:30', '14:45', 'call'],
  ['17:00', '18:00', 'currentAffairs'],
];

function createDay(date: CalendarDate, doneCount: number, t: Translate): Block[] {
  return SCHEDULE.map((entry, index) => {
    const outline = expandScheduleEntry(entry, t);
    const block = createBlock(date, outline);
    const items = outline.items.map((text, order) => ({
      ...createItemDraft(text, outline.itemKeys[order]),
      checked: order === 0,
    }));
    const endTime = toInstant(date, block.endMin);
    const startedBlock = withItems(block, items, endTime);
    return index < doneCount ? withDone(startedBlock, true, endTime) : startedBlock;
  });
}

export async function addPlannerSamples(runtime: AppRuntime): Promise<void> {
  const { t } = runtime.getStore(createSettingsStore).getTranslation();
  const { updateBlocks } = runtime.getStore(createPlannerStore);
  const history = runtime.repository.getCollection(focusHistoryCollection);
  const today = toCalendarDate(runtime.services.clock.getNow());

  async function addDay(date: CalendarDate, doneCount: number, focusMin: number): Promise<void> {
    await updateBlocks(date, () => createDay(date, doneCount, t));
    if (focusMin === 0) return;
    const startedSession = { ...createSession(focusMin, undefined, toInstant(date, 9 * 60)), id: 'sample' };
    const session = completeIfDue(startedSession, toInstant(date, 23 * 60));
    await history.write(getHistoryKey(session), session);
  }

  const pastDays = Array.from({ length: HISTORY_DAY_COUNT }, async (_, index) => {
    const day = HISTORY_PATTERN[index % HISTORY_PATTERN.length];
    if (day) await addDay(addCalendarDays(today, -1 - index), day.doneCount, day.focusMin);
  });
  await Promise.all([...pastDays, addDay(today, 3, 50)]);
  await addPlanSamples(runtime, today);
}
