import { layOutOverlaps } from '@/features/planner/overlapLayout';
import { createPlannerStore } from '@/features/planner/plannerStore';
import { getBuiltInTemplates } from '@/features/templates/builtInTemplates';
import { createTemplateStore } from '@/features/templates/templateStore';
import { createTranslate } from '@/locales/translate';
import { createTestRuntime, createTestServices } from '../../support/createTestServices';
import { createTestBlock, saveBlocks, TODAY } from '../../support/plannerFixtures';

const TEMPLATES = getBuiltInTemplates(createTranslate('en'));
const EXAM_TEMPLATE = TEMPLATES[0]!;

async function createStores(services = createTestServices()) {
  const runtime = await createTestRuntime(services);
  await saveBlocks(runtime, [createTestBlock()]);
  return { ...runtime.getStore(createTemplateStore), ...runtime.getStore(createPlannerStore) };
}

it('has ten built-in templates', () => {
  expect(new Set(TEMPLATES.map((template) => template.id)).size).toBe(10);
});

it.each(getBuiltInTemplates(createTranslate('hi')))(
  'applies $id as valid blocks that do not overlap',
  async (template) => {
    const { applyTemplate, readBlocks } = await createStores();
    await applyTemplate(template, TODAY, 'replace');
    expect(layOutOverlaps(await readBlocks(TODAY))).toHaveLength(template.blocks.length);
  },
);

it('replaces a day in one write', async () => {
  const services = createTestServices();
  const { applyTemplate } = await createStores(services);
  const multiSet = jest.spyOn(services.keyValueStore, 'multiSet');
  const multiRemove = jest.spyOn(services.keyValueStore, 'multiRemove');
  await applyTemplate(EXAM_TEMPLATE, TODAY, 'replace');
  expect(multiSet.mock.calls.flat(2).map(([key]) => key)).toEqual(['g1/blockDay/2027-01-11']);
  expect(multiRemove.mock.calls.flat(2)).toEqual([]);
});

it('keeps a block that was added between Replace and Undo', async () => {
  const { applyTemplate, saveBlock, readBlocks } = await createStores();
  const { undo } = await applyTemplate(EXAM_TEMPLATE, TODAY, 'replace');
  await saveBlock(createTestBlock({ title: 'Tea', startMin: 1000, endMin: 1010 }));
  await undo();
  expect((await readBlocks(TODAY)).map((block) => block.title)).toEqual(['Polity', 'Tea']);
});
