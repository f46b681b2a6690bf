import { array, number, object, type NumberSchema, type Schema } from 'yup';
import { MAX_GOAL_TITLE_LENGTH } from '@/features/goals/goal';
import { createMessage } from '@/locales/translate';
import { splitFileName } from '@/services/files/fileNames';
import {
  addCalendarDays,
  MINUTES_PER_DAY,
  toCalendarDate,
  WEEKDAYS,
  type CalendarDate,
} from '@/utils/calendarDate';
import { calendarDateSchema } from '@/utils/fieldSchemas';
import { parseNumber } from '@/utils/parseNumber';
import { getFinishDateLimits, type StudyPlanDraft } from './studyPlan';
import { listStudyDates } from './studySchedule';

const DEFAULT_DAY_COUNT = 14;
const DEFAULT_START_MIN = 19 * 60;
const DEFAULT_DURATION_MIN = 60;

export type StudyFormResult = Omit<StudyPlanDraft, 'fileId'>;

/** The pages are text as it was typed. */
export interface StudyFormValues extends Omit<StudyFormResult, 'firstPage' | 'lastPage'> {
  firstPage: string;
  lastPage: string;
}

export function getWholeRangeValues(
  pageCount: number | undefined,
): Pick<StudyFormValues, 'firstPage' | 'lastPage'> {
  return { firstPage: '1', lastPage: String(pageCount ?? '') };
}

export function getStudyFormValues(pageCount: number | undefined, today: CalendarDate): StudyFormValues {
  return {
    ...getWholeRangeValues(pageCount),
    finishDate: addCalendarDays(today, DEFAULT_DAY_COUNT - 1),
    weekdays: [...WEEKDAYS],
    startMin: DEFAULT_START_MIN,
    endMin: DEFAULT_START_MIN + DEFAULT_DURATION_MIN,
    reminderLeadMin: 0,
  };
}

function createPageSchema(pageCount: number): NumberSchema<number> {
  const message = createMessage('studyPlan.errors.page', { pageCount });
  return number()
    .transform((_, text: string) => parseNumber(text))
    .typeError(message)
    .required(message)
    .test('inDocument', message, (page) => Number.isInteger(page) && page >= 1 && page <= pageCount);
}

export function createStudyFormSchema(pageCount: number, now: Date): Schema<StudyFormResult> {
  const { maximumDate } = getFinishDateLimits(toCalendarDate(now));
  return object({
    firstPage: createPageSchema(pageCount),
    lastPage: createPageSchema(pageCount).test(
      'inOrder',
      createMessage('studyPlan.errors.reversed'),
      (lastPage, { parent }) => !(lastPage < parent.firstPage && parent.firstPage <= pageCount),
    ),
    finishDate: calendarDateSchema.required().test('hasStudyDay', (finishDate, { parent, createError }) => {
      if (finishDate > maximumDate) return createError({ message: createMessage('studyPlan.errors.tooFar') });
      // An empty choice of weekdays has an error of its own.
      if (parent.weekdays.length === 0 || listStudyDates(parent, now).length > 0) return true;
      return createError({ message: createMessage('studyPlan.errors.noDays') });
    }),
    weekdays: array(number().required()).min(1, createMessage('studyPlan.errors.weekdays')).required(),
    startMin: number().required(),
    endMin: number().max(MINUTES_PER_DAY, createMessage('studyPlan.errors.pastMidnight')).required(),
    reminderLeadMin: number().nullable().defined(),
  });
}

/** Returns the file's name without its extension, cut to the length of a goal's title between characters. */
export function getPlanTitle(fileName: string): string {
  const title = splitFileName(fileName).baseName || fileName;
  return title.slice(0, MAX_GOAL_TITLE_LENGTH).replace(/[\ud800-\udbff]$/, '');
}
