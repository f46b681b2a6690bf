import { array, boolean, number, object, string } from 'yup';
import { ACTIVITIES, type ActivityKey } from '@/constants/activities';
import { palette } from '@/constants/theme';
import { createMessage, type Translate } from '@/locales/translate';
import { addCalendarDays, MINUTES_PER_DAY, type CalendarDate } from '@/utils/calendarDate';
import { MAX_ITEM_LENGTH, MAX_TITLE_LENGTH, type Block, type BlockOutline, type TimeRange } from './block';
import { createBlock, getBlockOutline, withItems, type ItemDraft } from './blockRules';
import type { BlockEdit } from './plannerStore';

export const DURATION_SHORTCUTS_MIN = [15, 30, 45, 60, 90, 120];

export interface BlockFormValues extends BlockOutline, Pick<Block, 'fileIds' | 'study'> {
  date: CalendarDate;
  items: ItemDraft[];
  /** The user accepted that an end before the start means the next day. */
  isSplit: boolean;
}

export interface BlockFieldsProps {
  values: BlockFormValues;
  errors: Partial<Record<string, string>>;
  onChange(changes: Partial<BlockFormValues>): void;
}

export const blockFormSchema = object({
  title: string()
    .trim()
    .required(createMessage('planner.editor.titleRequired'))
    .max(MAX_TITLE_LENGTH, createMessage('planner.editor.tooLong', { count: MAX_TITLE_LENGTH })),
  startMin: number().required(),
  isSplit: boolean().required(),
  endMin: number()
    .required()
    .test('afterStart', createMessage('planner.editor.endBeforeStart'), (endMin, { parent }) =>
      endMin < parent.startMin ? parent.isSplit : endMin > parent.startMin,
    ),
  items: array(
    object({
      text: string()
        .trim()
        .max(MAX_ITEM_LENGTH, createMessage('planner.editor.tooLong', { count: MAX_ITEM_LENGTH })),
    }),
  ).when('mode', { is: 'manual', then: () => array() }),
});

export function getNewFormValues(date: CalendarDate, range: TimeRange): BlockFormValues {
  return {
    ...range,
    date,
    title: '',
    titleKey: null,
    icon: 'star',
    color: palette.indigo,
    mode: 'manual',
    reminderLeadMin: null,
    items: [],
    fileIds: [],
    study: null,
    isSplit: false,
  };
}

export function getStoredFormValues(block: Block): BlockFormValues {
  const { date, items, fileIds, study } = block;
  return { ...getBlockOutline(block), date, items, fileIds, study, isSplit: false };
}

export function crossesMidnight({ startMin, endMin }: TimeRange): boolean {
  return endMin < startMin;
}

export function getDurationMin(range: TimeRange): number {
  return range.endMin - range.startMin + (crossesMidnight(range) ? MINUTES_PER_DAY : 0);
}

/** Wraps a minute into 1–1440, so that an end at 00:00 is the end of the day. */
export function toEndMin(minute: number): number {
  return minute % MINUTES_PER_DAY || MINUTES_PER_DAY;
}

/** Keeps the duration as far as midnight. The end of a range that crosses midnight stays where it is. */
export function moveStart(range: TimeRange, startMin: number): TimeRange {
  if (range.endMin <= range.startMin) return { startMin, endMin: range.endMin };
  return { startMin, endMin: Math.min(startMin + getDurationMin(range), MINUTES_PER_DAY) };
}

export function getActivityValues(key: ActivityKey, t: Translate): Partial<BlockFormValues> {
  return { ...ACTIVITIES[key], title: t(`planner.presets.activities.${key}`), titleKey: key };
}

/**
 * Converts valid values to a block, and to its part after midnight when it is split. Done and checked states
 * come from `storedBlock`, because a focus session can change them while the editor is open.
 */
export function buildBlocks(values: BlockFormValues, storedBlock: Block | undefined, now: Date): BlockEdit {
  const { date, fileIds } = values;
  const isSplit = crossesMidnight(values);
  const outline = getBlockOutline({
    ...values,
    title: values.title.trim(),
    endMin: isSplit ? MINUTES_PER_DAY : values.endMin,
  });
  const checkedIds = new Set(storedBlock?.items.filter((item) => item.checked).map((item) => item.id));
  const items = (values.mode === 'checklist' ? values.items : [])
    .map((item) => ({ ...item, text: item.text.trim(), checked: checkedIds.has(item.id) }))
    .filter((item) => item.text !== '');
  const block = withItems(
    { ...(storedBlock ?? createBlock(date, outline)), ...outline, date, fileIds },
    items,
    now,
  );
  if (!isSplit) return { block };
  const nextDayOutline: BlockOutline = {
    ...outline,
    startMin: 0,
    endMin: values.endMin,
    mode: 'manual',
    reminderLeadMin: null,
  };
  return { block, nextDayBlock: { ...createBlock(addCalendarDays(date, 1), nextDayOutline), fileIds } };
}
