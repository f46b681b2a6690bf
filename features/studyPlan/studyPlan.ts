import { array, number, object, string, type InferType } from 'yup';
import { addCalendarDays, MINUTES_PER_DAY, type CalendarDate } from '@/utils/calendarDate';
import { calendarDateSchema } from '@/utils/fieldSchemas';

/** The most days from today to a plan's finish date. */
const MAX_PLAN_DAY_COUNT = 366;

const studyPlanSchema = object({
  goalId: string().required(),
  fileId: string().required(),
  firstPage: number().integer().min(1).required(),
  lastPage: number().integer().min(1).required(),
  finishDate: calendarDateSchema.required(),
  /** 0 is Sunday. */
  weekdays: array(number().integer().min(0).max(6).required()).min(1).required(),
  startMin: number().integer().min(0).required(),
  endMin: number().integer().max(MINUTES_PER_DAY).required(),
  reminderLeadMin: number().integer().min(0).nullable().default(null),
  /** Every date that may hold a block of the plan, in ascending order. */
  blockDates: array(calendarDateSchema.required()).required(),
});

export type StudyPlan = InferType<typeof studyPlanSchema>;

/** The fields that the user chooses. */
export type StudyPlanDraft = Omit<StudyPlan, 'goalId' | 'blockDates'>;

/** Keyed by `goalId`. The goal's check-ins say which pages have been read. */
export const studyPlanCollection = { name: 'studyPlan', schema: studyPlanSchema };

export function getFinishDateLimits(today: CalendarDate): {
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
} {
  return { minimumDate: today, maximumDate: addCalendarDays(today, MAX_PLAN_DAY_COUNT) };
}
