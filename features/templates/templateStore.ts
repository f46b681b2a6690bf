import type { Block } from '@/features/planner/block';
import { createPlannerStore, type DayChangeResult } from '@/features/planner/plannerStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { CalendarDate } from '@/utils/calendarDate';
import { createId } from '@/utils/createId';
import { createTemplateBlocks, templateCollection, toTemplateBlock, type Template } from './template';

export type ApplyMode = 'merge' | 'replace';

export interface TemplateApplication {
  result: DayChangeResult;
  /** Removes the added blocks and restores the replaced ones. Blocks added since then stay. */
  undo(): Promise<DayChangeResult>;
}

export interface TemplateStore {
  applyTemplate(template: Template, date: CalendarDate, mode: ApplyMode): Promise<TemplateApplication>;
  saveAsTemplate(name: string, blocks: readonly Block[]): Promise<boolean>;
  renameTemplate(templateId: string, name: string): Promise<boolean>;
  deleteTemplate(templateId: string): Promise<boolean>;
  restoreTemplate(template: Template): Promise<boolean>;
}

export function createTemplateStore(runtime: AppRuntime): TemplateStore {
  const templates = runtime.repository.getCollection(templateCollection);
  const { updateBlocks } = runtime.getStore(createPlannerStore);
  return {
    async applyTemplate(template, date, mode) {
      const addedBlocks = createTemplateBlocks(template, date);
      let replacedBlocks: Block[] = [];
      const result = await updateBlocks(date, (blocks) => {
        if (mode === 'merge') return [...blocks, ...addedBlocks];
        replacedBlocks = blocks;
        return addedBlocks;
      });
      const affectedIds = new Set([...addedBlocks, ...replacedBlocks].map((block) => block.id));
      return {
        result,
        undo: () =>
          updateBlocks(date, (blocks) => [
            ...replacedBlocks,
            ...blocks.filter(({ id }) => !affectedIds.has(id)),
          ]),
      };
    },
    saveAsTemplate(name, blocks) {
      const id = createId();
      return templates.write(id, { id, name, builtIn: false, blocks: blocks.map(toTemplateBlock) });
    },
    renameTemplate: (templateId, name) =>
      templates.update(templateId, (template) => template && { ...template, name }),
    deleteTemplate: (templateId) => templates.remove(templateId),
    restoreTemplate: (template) => templates.write(template.id, template),
  };
}
