import { array, boolean, number, object, string, type InferType } from 'yup';
import type { CalendarDate } from '@/utils/calendarDate';
import { calendarDateSchema, clockTimeSchema, instantSchema } from '@/utils/fieldSchemas';

export const GOAL_TYPES = ['habit', 'target', 'milestone'] as const;
export const GOAL_TERMS = ['short', 'long'] as const;
export const MAX_GOAL_TITLE_LENGTH = 120;
export const MAX_UNIT_LENGTH = 20;

const streakRunSchema = object({
  startDate: calendarDateSchema.required(),
  endDate: calendarDateSchema.required(),
});

/** Consecutive dates that each have a check-in. Both ends are inclusive. */
export type StreakRun = InferType<typeof streakRunSchema>;

const goalSchema = object({
  id: string().required(),
  title: string().required().max(MAX_GOAL_TITLE_LENGTH),
  type: string().oneOf(GOAL_TYPES).required(),
  term: string().oneOf(GOAL_TERMS).default('short'),
  targetValue: number().positive().nullable().default(null),
  unit: string().max(MAX_UNIT_LENGTH).default(''),
  dueDate: calendarDateSchema.nullable().default(null),
  reminderTime: clockTimeSchema.nullable().default(null),
  achieved: boolean().default(false),
  archived: boolean().default(false),
  createdAt: instantSchema.required(),
  /** True for a target that counts pages and is advanced by the blocks of its study plan. */
  isStudyPlan: boolean().default(false),
  // `summarizeGoal` derives the remaining fields from the check-ins, so that lists need not read those.
  currentValue: number().default(0),
  /** The length of the run that ends at `lastCheckIn`. `getStreakOnDate` gives the streak to show. */
  currentStreak: number().integer().default(0),
  bestStreak: number().integer().default(0),
  lastCheckIn: calendarDateSchema.nullable().default(null),
  /** The runs that reach into the `RECENT_DAY_COUNT` days up to `lastCheckIn`, oldest first. */
  recentRuns: array(streakRunSchema.required()).default([]),
});

export type Goal = InferType<typeof goalSchema>;
export type GoalType = Goal['type'];

/** The fields that the user edits. */
export type GoalDraft = Pick<Goal, 'title' | 'type'> &
  Partial<Pick<Goal, 'term' | 'targetValue' | 'unit' | 'dueDate' | 'reminderTime' | 'isStudyPlan'>>;

const checkInSchema = object({
  id: string().required(),
  goalId: string().required(),
  date: calendarDateSchema.required(),
  amount: number().positive().required(),
  /** In a study plan, the first of the `amount` pages that were read. */
  firstPage: number().integer().min(1),
});

export type GoalCheckIn = InferType<typeof checkInSchema>;

const celebrationSchema = streakRunSchema.shape({ dayCount: number().integer().required() });

/** A milestone of `dayCount` days, and the run as it was when it reached that milestone. */
export type Celebration = InferType<typeof celebrationSchema>;

/** A kill during a move leaves a goal in two groups. The one that comes first here is then current. */
export const GOAL_GROUPS = ['active', 'achieved', 'archived'] as const;
export type GoalGroup = (typeof GOAL_GROUPS)[number];

/** Keys are `<group>/<id>`. */
export const goalCollection = { name: 'goal', schema: goalSchema };

/** Keys are `<goalId>/<YYYY-MM>`; a value is that month's check-ins. */
export const checkInCollection = { name: 'goalCheckIn', schema: array(checkInSchema.required()).required() };

/** Keys are `<goalId>/<startDate>/<dayCount>`. */
export const celebrationCollection = { name: 'goalCelebration', schema: celebrationSchema };

/** A key is the id of a goal whose check-ins are changing. It is removed once the goal's summary is stored. */
export const staleSummaryCollection = { name: 'goalStaleSummary', schema: boolean().required() };

export function getGoalKey({ id, archived, achieved }: Goal): string {
  if (archived) return `archived/${id}`;
  return achieved ? `achieved/${id}` : `active/${id}`;
}

/** Returns the goal's keys among `keys`, the current one first. */
export function findGoalKeys(keys: readonly string[], goalId: string): string[] {
  return GOAL_GROUPS.map((group) => `${group}/${goalId}`).filter((key) => keys.includes(key));
}

export function filterGoalKeys(keys: readonly string[], group: GoalGroup): string[] {
  const prefix = `${group}/`;
  return keys.filter(
    (key) => key.startsWith(prefix) && findGoalKeys(keys, key.slice(prefix.length))[0] === key,
  );
}

export function getCheckInKey(goalId: string, date: CalendarDate): string {
  return `${goalId}/${date.slice(0, 7)}`;
}

export function getCelebrationKey(goalId: string, { startDate, dayCount }: Celebration): string {
  return `${goalId}/${startDate}/${dayCount}`;
}
