import { libraryFileCollection } from '@/features/library/libraryFile';
import { createPlannerStore } from '@/features/planner/plannerStore';
import { EMPTY_WEEK } from '@/features/routines/routine';
import { assignWeekdays } from '@/features/routines/routineRules';
import { createRoutineStore } from '@/features/routines/routineStore';
import { getPlanTitle } from '@/features/studyPlan/studyPlanForm';
import { createStudyPlanStore } from '@/features/studyPlan/studyPlanStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { addCalendarDays, getWeekday, type CalendarDate } from '@/utils/calendarDate';

const NOTES_FILE_NAME = 'राजव्यवस्था नोट्स.pdf';

/** Adds a routine and a study plan that start after today, and attaches the notes to today's checklist block. */
export async function addPlanSamples(runtime: AppRuntime, today: CalendarDate): Promise<void> {
  const listWeekdays = (dayOffsets: number[]): number[] =>
    dayOffsets.map((dayOffset) => getWeekday(addCalendarDays(today, dayOffset))).sort();
  await runtime
    .getStore(createRoutineStore)
    .saveWeek(assignWeekdays(EMPTY_WEEK, 'weekend', listWeekdays([5, 6])));

  const files = runtime.repository.getCollection(libraryFileCollection);
  const [notes] = await files.readMany(files.listKeys().filter((key) => key.endsWith(NOTES_FILE_NAME)));
  if (!notes?.pageCount) return;
  await runtime
    .getStore(createPlannerStore)
    .updateBlocks(today, (blocks) =>
      blocks.map((block) => (block.mode === 'checklist' ? { ...block, fileIds: [notes.id] } : block)),
    );
  await runtime.getStore(createStudyPlanStore).addPlan(
    {
      fileId: notes.id,
      firstPage: 1,
      lastPage: notes.pageCount,
      finishDate: addCalendarDays(today, 11),
      weekdays: listWeekdays([1, 2, 3, 4]),
      startMin: 19 * 60,
      endMin: 20 * 60,
      reminderLeadMin: 0,
    },
    getPlanTitle(notes.name),
  );
}
