import { plannerPresets } from '@/locales/en/plannerPresets';
import type { Translate } from '@/locales/translate';
import type { Block, ChecklistItem } from './block';

function isKeyOf<Table extends object>(table: Table, key: string | null): key is keyof Table & string {
  return key !== null && Object.keys(table).includes(key);
}

/** Returns the title in the current language when it is a preset, otherwise as the user typed it. */
export function getBlockTitle({ title, titleKey }: Pick<Block, 'title' | 'titleKey'>, t: Translate): string {
  return isKeyOf(plannerPresets.activities, titleKey) ? t(`planner.presets.activities.${titleKey}`) : title;
}

export function getItemText(
  { text, textKey }: Pick<ChecklistItem, 'text' | 'textKey'>,
  t: Translate,
): string {
  return isKeyOf(plannerPresets.items, textKey) ? t(`planner.presets.items.${textKey}`) : text;
}
