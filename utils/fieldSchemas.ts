import { string } from 'yup';
import type { CalendarDate } from './calendarDate';

export const calendarDateSchema = string<CalendarDate>().matches(
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/,
);

/** HH:mm on the local wall clock. */
export const clockTimeSchema = string().matches(/^([01]\d|2[0-3]):[0-5]\d$/);

/** The output of `Date.prototype.toISOString`, which sorts as text. */
export const instantSchema = string().matches(/^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/);
