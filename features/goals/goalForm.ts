import { boolean, number, object, string, type InferType } from 'yup';
import { createTextSchema, createTitleSchema } from '@/features/tasks/taskForm';
import { createMessage } from '@/locales/translate';
import type { CalendarDate } from '@/utils/calendarDate';
import { calendarDateSchema } from '@/utils/fieldSchemas';
import { parseNumber } from '@/utils/parseNumber';
import {
  GOAL_TERMS,
  GOAL_TYPES,
  MAX_GOAL_TITLE_LENGTH,
  MAX_UNIT_LENGTH,
  type Goal,
  type GoalDraft,
} from './goal';

const MAX_AMOUNT = 1e10;
const DEFAULT_REMINDER_TIME = '20:00';
const invalidAmountMessage = createMessage('goals.errors.amount');

const amountSchema = number()
  .transform((_, text: string) => parseNumber(text))
  .typeError(invalidAmountMessage)
  .required(invalidAmountMessage)
  .positive(invalidAmountMessage)
  .max(MAX_AMOUNT, createMessage('goals.errors.amountTooLarge'))
  .test(
    'decimals',
    createMessage('goals.errors.amountDecimals'),
    (amount = 0) => Number(amount.toFixed(2)) === amount,
  );

export const checkInFormSchema = object({ amount: amountSchema });

export const goalFormSchema = object({
  type: string().oneOf(GOAL_TYPES).required(),
  title: createTitleSchema(MAX_GOAL_TITLE_LENGTH),
  term: string().oneOf(GOAL_TERMS).required(),
  // The fields of another type are hidden, so what they hold is dropped instead of validated.
  targetValue: number().when('type', ([type], schema) =>
    type === 'target' ? amountSchema : schema.transform(() => undefined),
  ),
  unit: createTextSchema(MAX_UNIT_LENGTH).when('type', ([type], schema) =>
    type === 'target' ? schema : schema.transform(() => ''),
  ),
  dueDate: calendarDateSchema.when('type', ([type], schema) =>
    type === 'milestone' ? schema.required(createMessage('goals.errors.dueDateRequired')) : schema,
  ),
  hasReminder: boolean().required(),
  reminderTime: string().required(),
});

export interface GoalFormValues extends Pick<Goal, 'type' | 'title' | 'term' | 'unit'> {
  targetValue: string;
  dueDate: CalendarDate | undefined;
  hasReminder: boolean;
  reminderTime: string;
}

export function getGoalFormValues(goal: Goal | undefined): GoalFormValues {
  return {
    type: goal?.type ?? 'habit',
    title: goal?.title ?? '',
    term: goal?.term ?? 'short',
    targetValue: String(goal?.targetValue ?? ''),
    unit: goal?.unit ?? '',
    dueDate: goal?.dueDate ?? undefined,
    hasReminder: goal?.reminderTime !== null,
    reminderTime: goal?.reminderTime ?? DEFAULT_REMINDER_TIME,
  };
}

export function toGoalDraft({
  hasReminder,
  reminderTime,
  dueDate,
  ...fields
}: InferType<typeof goalFormSchema>): GoalDraft {
  return {
    ...fields,
    ...(fields.type === 'milestone' && { dueDate }),
    targetValue: fields.targetValue ?? null,
    reminderTime: hasReminder ? reminderTime : null,
  };
}
