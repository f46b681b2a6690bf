import type { Translation } from '@/hooks/useTranslation';
import { plannerPresets } from '@/locales/en/plannerPresets';
import type { Translate } from '@/locales/translate';
import { STUDY_TITLE_KEY, type Block, type ChecklistItem, type PageRange, type TimeRange } from './block';
import { formatPercent, type Completion } from './completion';

function isKeyOf<Table extends object>(table: Table, key: string | null): key is keyof Table & string {
  return key !== null && Object.keys(table).includes(key);
}

/** Returns text such as "Pages 41–58". */
export function formatPageRange({ firstPage, lastPage }: PageRange, t: Translate): string {
  return t(firstPage === lastPage ? 'studyPlan.page' : 'studyPlan.pages', { firstPage, lastPage });
}

/** Returns the title in the current language when it is a preset or a page range, otherwise as the user typed it. */
export function getBlockTitle(
  { title, titleKey, study }: Pick<Block, 'title' | 'titleKey'> & Partial<Pick<Block, 'study'>>,
  t: Translate,
): string {
  if (study && titleKey === STUDY_TITLE_KEY) return formatPageRange(study, t);
  return isKeyOf(plannerPresets.activities, titleKey) ? t(`planner.presets.activities.${titleKey}`) : title;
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
