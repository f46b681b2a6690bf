import { array, boolean, object, string, type InferType } from 'yup';
import { blockOutlineSchema, MAX_BLOCKS_PER_DAY, type Block } from '@/features/planner/block';
import { createBlock, createItemDraft, getBlockOutline } from '@/features/planner/blockRules';
import type { CalendarDate } from '@/utils/calendarDate';

export const MAX_TEMPLATE_NAME_LENGTH = 60;

const templateBlockSchema = blockOutlineSchema.shape({
  items: array(string().required()).required(),
  /** The `textKey` of the item at the same index. */
  itemKeys: array(string().nullable().defined()).default([]),
});

const templateSchema = object({
  id: string().required(),
  name: string().required().max(MAX_TEMPLATE_NAME_LENGTH),
  builtIn: boolean().required(),
  blocks: array(templateBlockSchema).min(1).max(MAX_BLOCKS_PER_DAY).required(),
});

export type TemplateBlock = InferType<typeof templateBlockSchema>;
export type Template = InferType<typeof templateSchema>;

/** The user's own templates, keyed by id. Built-in templates are not stored. */
export const templateCollection = { name: 'template', schema: templateSchema };

export function toTemplateBlock(block: Block): TemplateBlock {
  return {
    ...getBlockOutline(block),
    items: block.items.map((item) => item.text),
    itemKeys: block.items.map((item) => item.textKey),
  };
}

/** Returns new blocks, none of them done. */
export function createTemplateBlocks(template: Template, date: CalendarDate): Block[] {
  return template.blocks.map((block) => {
    const items = block.items.map((text, index) => createItemDraft(text, block.itemKeys[index]));
    return { ...createBlock(date, block, items), templateId: template.id };
  });
}
