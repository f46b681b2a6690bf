import { array, object, string } from 'yup';
import { WEEKDAYS, type CalendarDate } from '@/utils/calendarDate';

/** A template id or null for each weekday. Index 0 is Sunday. */
export type WeekTemplateIds = (string | null)[];

export const ROUTINE_KEY = 'week';
export const EMPTY_WEEK: WeekTemplateIds = WEEKDAYS.map(() => null);

/** One record, under `ROUTINE_KEY`. An id outlives its template, so that Undo restores the routine too. */
export const routineCollection = {
  name: 'routine',
  schema: object({ templateIds: array(string().nullable().defined()).length(WEEKDAYS.length).required() }),
};

/**
 * A key of `getFillKey` says that the template has filled the date, whatever became of the blocks since.
 * `fingerprints` describes those blocks as they were added.
 */
export const routineFillCollection = {
  name: 'routineFill',
  schema: object({ fingerprints: array(string().required()).required() }),
};

export function getFillKey(date: CalendarDate, templateId: string): string {
  return `${date}/${templateId}`;
}
