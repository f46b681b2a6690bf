import type { IconName } from '@/constants/icons';
import { palette } from '@/constants/theme';
import { getBlockTitle } from '@/features/planner/blockText';
import type { Translation } from '@/hooks/useTranslation';
import type { CalendarDate } from '@/utils/calendarDate';
import type { FileUses } from './findFileUses';

export interface FileUseRow {
  title: string;
  subtitle: string;
  icon: IconName;
  accent: string;
}

/** Groups by title, in order of first appearance. */
function groupByTitle<Item>(items: Item[], getTitle: (item: Item) => string): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(getTitle(item));
    if (group) group.push(item);
    else groups.set(getTitle(item), [item]);
  }
  return groups;
}

/** Returns one row per title, so that a repeating task or a daily block is listed once. */
export function describeFileUses(
  { t, formatRelativeDate }: Translation,
  { tasks, blocks }: FileUses,
  today: CalendarDate,
): FileUseRow[] {
  const taskRows = [...groupByTitle(tasks, ({ title }) => title)].map(([title, [task]]): FileUseRow => ({
    title,
    subtitle: t(task.done ? 'attachments.uses.doneTask' : 'attachments.uses.task'),
    icon: 'checkbox-marked-circle-outline',
    accent: palette.indigo,
  }));
  const blockRows = [...groupByTitle(blocks, (block) => getBlockTitle(block, t))].map(
    ([title, [block, ...otherBlocks]]): FileUseRow => ({
      title,
      subtitle: t(otherBlocks.length === 0 ? 'attachments.uses.block' : 'attachments.uses.blocks', {
        date: formatRelativeDate(block.date, today),
        count: otherBlocks.length,
      }),
      icon: block.icon,
      accent: block.color,
    }),
  );
  return [...taskRows, ...blockRows];
}
