import { number, object, string, type InferType } from 'yup';
import { calendarDateSchema, instantSchema } from '@/utils/fieldSchemas';

export const MIN_FOCUS_MIN = 5;
export const MAX_FOCUS_MIN = 180;

const focusSessionSchema = object({
  id: string().required(),
  /** The local date on which the session started. Its minutes count for this date. */
  date: calendarDateSchema.required(),
  blockId: string().nullable().default(null),
  blockDate: calendarDateSchema.nullable().default(null),
  plannedMin: number().integer().min(MIN_FOCUS_MIN).max(MAX_FOCUS_MIN).required(),
  /** The whole minutes of `elapsedMs`. */
  actualMin: number().integer().min(0).required(),
  startedAt: instantSchema.required(),
  endedAt: instantSchema.nullable().default(null),
  state: string()
    .oneOf(['running', 'paused', 'completed', 'stopped'] as const)
    .required(),
  /** The running time before `resumedAt`. */
  elapsedMs: number().min(0).required(),
  /** The start of the current running interval. Null unless `state` is running. */
  resumedAt: instantSchema.nullable().default(null),
});

export type FocusSession = InferType<typeof focusSessionSchema>;

/**
 * The session that is running or paused, or that has completed and whose result has not been dismissed.
 * Its single key guarantees that only one session exists at a time.
 */
export const currentFocusCollection = { name: 'currentFocus', schema: focusSessionSchema };
export const CURRENT_FOCUS_KEY = 'current';

/** Completed and stopped sessions, keyed by `getHistoryKey`. */
export const focusHistoryCollection = { name: 'focusSession', schema: focusSessionSchema };

export function getHistoryKey({ date, id }: FocusSession): string {
  return `${date}/${id}`;
}
