import type { Block } from '@/features/planner/block';
import { getBlockOutline, hasSameTitle, isSameActivity } from '@/features/planner/blockRules';
import { createTemplateBlocks, type Template } from '@/features/templates/template';
import { WEEKDAYS, type CalendarDate } from '@/utils/calendarDate';
import type { WeekTemplateIds } from './routine';

export function listTemplateWeekdays(templateIds: WeekTemplateIds, templateId: string): number[] {
  return WEEKDAYS.filter((weekday) => templateIds[weekday] === templateId);
}

/** Gives the template exactly `weekdays`, which it takes over from other templates. */
export function assignWeekdays(
  templateIds: WeekTemplateIds,
  templateId: string,
  weekdays: readonly number[],
): WeekTemplateIds {
  return templateIds.map((currentId, weekday) => {
    if (weekdays.includes(weekday)) return templateId;
    return currentId === templateId ? null : currentId;
  });
}

/** Returns text that changes with every edit of the block. */
export function getFingerprint(block: Block): string {
  const items = block.items.map(({ text, checked }) => [text, checked]);
  return JSON.stringify([block.id, getBlockOutline(block), block.done, items, block.fileIds]);
}

/** Returns `blocks` without the filled ones, or undefined when any of those was edited, moved or deleted. */
export function removeFilledBlocks(
  blocks: readonly Block[],
  fingerprints: readonly string[],
): Block[] | undefined {
  const otherBlocks = blocks.filter((block) => !fingerprints.includes(getFingerprint(block)));
  return blocks.length - otherBlocks.length === fingerprints.length ? otherBlocks : undefined;
}

/**
 * Returns the template's blocks for `date`, less those that the user has already planned in `dayBlocks`, also
 * by applying the template and changing a block's time or title. Their ids depend only on the arguments, so a
 * fill that is repeated after a kill recognizes its own blocks.
 */
export function createRoutineBlocks(
  template: Template,
  date: CalendarDate,
  dayBlocks: readonly Block[],
): Block[] {
  const idPrefix = `${date}-${template.id}-`;
  const otherBlocks = dayBlocks.filter(({ id }) => !id.startsWith(idPrefix));
  const routineBlocks = createTemplateBlocks(template, date).map((block, index) => {
    const id = idPrefix + index;
    return { ...block, id, items: block.items.map((item) => ({ ...item, blockId: id })) };
  });
  const editedBlocks = otherBlocks.filter(
    (other) =>
      other.templateId === template.id && !routineBlocks.some((block) => isSameActivity(block, other)),
  );
  return routineBlocks.filter(
    (block) =>
      !otherBlocks.some((other) => isSameActivity(block, other)) &&
      !editedBlocks.some((other) => hasSameTitle(block, other) || block.startMin === other.startMin),
  );
}
