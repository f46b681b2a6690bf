import type { Translation } from '@/hooks/useTranslation';
import { plannerPresets } from '@/locales/en/plannerPresets';
import { createMessage, type Message, type Translate } from '@/locales/translate';
import { STUDY_TITLE_KEY, type Block, type ChecklistItem, type PageRange, type TimeRange } from './block';
import { formatPercent, type Completion } from './completion';

function isKeyOf<Table extends object>(table: Table, key: string | null): key is keyof Table & string {
  return key !== null && Object.keys(table).includes(key);
}

function getPageRangeMessage({ firstPage, lastPage }: PageRange): Message {
  return createMessage(firstPage === lastPage ? 'studyPlan.page' : 'studyPlan.pages', {
    firstPage,
    lastPage,
  });
}

/** Returns text such as "Pages 41–58". */
export function formatPageRange(range: PageRange, t: Translate): string {
  const { key, values } = getPageRangeMessage(range);
  return t(key, values);
}

type TitleFields = Pick<Block, 'title' | 'titleKey'> & Partial<Pick<Block, 'study'>>;

/** A preset or a page range follows the language. Any other title stays as the user typed it. */
export function getBlockTitleMessage({ title, titleKey, study }: TitleFields): Message {
  if (study && titleKey === STUDY_TITLE_KEY) return getPageRangeMessage(study);
  if (isKeyOf(plannerPresets.activities, titleKey))
    return createMessage(`planner.presets.activities.${titleKey}`);
  return createMessage('reminders.messages.text', { text: title });
}

export function getBlockTitle(block: TitleFields, t: Translate): string {
  const { key, values } = getBlockTitleMessage(block);
  return t(key, values);
}

export function getItemText(
  { text, textKey }: Pick<ChecklistItem, 'text' | 'textKey'>,
  t: Translate,
): string {
  return isKeyOf(plannerPresets.items, textKey) ? t(`planner.presets.items.${textKey}`) : text;
}

/** Returns a range with the part of the day, such as "9:00 AM to 10:00 AM". */
export function describeTimeRange({ startMin, endMin }: TimeRange, { t, formatTime }: Translation): string {
  return t('planner.block.timeRange', { start: formatTime(startMin), end: formatTime(endMin) });
}

export function describeCompletion({ doneCount, blockCount, percent }: Completion, t: Translate): string {
  if (percent === null) return t('planner.day.noBlocks');
  return t('planner.day.progress', { doneCount, blockCount, percent: formatPercent(percent) });
}
