import { array, boolean, number, object, string, type InferType } from 'yup';
import { ACTIVITY_ICONS } from '@/constants/activities';
import { fileIdsSchema } from '@/features/attachments/attachment';
import { MINUTES_PER_DAY } from '@/utils/calendarDate';
import { calendarDateSchema, instantSchema } from '@/utils/fieldSchemas';

export const MAX_TITLE_LENGTH = 60;
export const MAX_ITEM_LENGTH = 80;
// Together these keep a day's record under 1 MB.
export const MAX_ITEMS_PER_BLOCK = 20;
export const MAX_BLOCKS_PER_DAY = 100;

export const COMPLETION_MODES = ['manual', 'checklist'] as const;

/** The `titleKey` of a study block, whose title is its page range. */
export const STUDY_TITLE_KEY = 'studyPages';

const checklistItemSchema = object({
  id: string().required(),
  blockId: string().required(),
  text: string().required().max(MAX_ITEM_LENGTH),
  /** A key of `planner.presets.items`, until the user edits `text`. */
  textKey: string().nullable().default(null),
  checked: boolean().required(),
  /** Equals the item's index in its block. */
  order: number().integer().required(),
});

/** The fields that a block shares with a template's block. */
export const blockOutlineSchema = object({
  startMin: number().integer().min(0).required(),
  endMin: number().integer().max(MINUTES_PER_DAY).required(),
  title: string().required().max(MAX_TITLE_LENGTH),
  /** A key of `planner.presets.activities`, until the user edits `title`. */
  titleKey: string().nullable().default(null),
  icon: string().oneOf(ACTIVITY_ICONS).required(),
  color: string()
    .matches(/^#[0-9a-f]{6}$/i)
    .required(),
  mode: string().oneOf(COMPLETION_MODES).required(),
  /** Minutes before the start at which a reminder is due. Null is no reminder. */
  reminderLeadMin: number().integer().min(0).nullable().default(null),
}).test('timeRange', 'endMin must be greater than startMin', ({ startMin, endMin }) => endMin > startMin);

const studyPagesSchema = object({
  goalId: string().required(),
  fileId: string().required(),
  firstPage: number().integer().min(1).required(),
  lastPage: number().integer().min(1).required(),
});

const blockSchema = blockOutlineSchema.shape({
  id: string().required(),
  date: calendarDateSchema.required(),
  done: boolean().required(),
  doneAt: instantSchema.nullable().default(null),
  templateId: string().nullable().default(null),
  items: array(checklistItemSchema).max(MAX_ITEMS_PER_BLOCK).required(),
  fileIds: fileIdsSchema,
  /** The pages that the block covers, when a study plan created it. */
  study: studyPagesSchema.nullable().default(null),
});

const blockDaySchema = object({
  date: calendarDateSchema.required(),
  /** In order of start time. */
  blocks: array(blockSchema).max(MAX_BLOCKS_PER_DAY).required(),
});

export type ChecklistItem = InferType<typeof checklistItemSchema>;
export type BlockOutline = InferType<typeof blockOutlineSchema>;
export type Block = InferType<typeof blockSchema>;
export type BlockDay = InferType<typeof blockDaySchema>;
export type TimeRange = Pick<Block, 'startMin' | 'endMin'>;
/** Page numbers start at 1, and both ends are inclusive. */
export type PageRange = Pick<InferType<typeof studyPagesSchema>, 'firstPage' | 'lastPage'>;

/** Keyed by date. A day without blocks has no record. */
export const blockDayCollection = { name: 'blockDay', schema: blockDaySchema };
