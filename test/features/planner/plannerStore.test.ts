import { createPlannerStore } from '@/features/planner/plannerStore';
import { createTestRuntime, createTestServices } from '../../support/createTestServices';
import { createTestBlock, TODAY } from '../../support/plannerFixtures';

const TOMORROW = '2027-01-12';

async function createStore(services = createTestServices()) {
  return (await createTestRuntime(services)).getStore(createPlannerStore);
}

async function createFullStore() {
  const store = await createStore();
  await store.updateBlocks(TODAY, () => Array.from({ length: 100 }, () => createTestBlock()));
  return store;
}

it('keeps both of two blocks that are saved concurrently', async () => {
  const store = await createStore();
  await Promise.all([store.saveBlock(createTestBlock()), store.saveBlock(createTestBlock())]);
  expect(await store.readBlocks(TODAY)).toHaveLength(2);
});

it('rejects a block whose endMin equals its startMin', async () => {
  const store = await createStore();
  await expect(store.saveBlock(createTestBlock({ endMin: 540 }))).rejects.toThrow(
    'endMin must be greater than startMin',
  );
});

it('removes the record of a day when its last block is deleted', async () => {
  const services = createTestServices();
  const store = await createStore(services);
  const block = createTestBlock();
  await store.saveBlock(block);
  await store.deleteBlock(block);
  expect(services.keyValueStore.values.has('g1/blockDay/2027-01-11')).toBe(false);
});

it('moves a block whose date is edited', async () => {
  const store = await createStore();
  const block = createTestBlock();
  await store.saveBlock(block);
  await store.saveEdit({ block: { ...block, date: TOMORROW } }, block);
  expect([await store.readBlocks(TODAY), await store.readBlocks(TOMORROW)]).toMatchObject([
    [],
    [{ id: block.id }],
  ]);
});

it('refuses the 101st block of a day', async () => {
  const store = await createFullStore();
  expect(await store.saveBlock(createTestBlock())).toBe('dayFull');
});

it('leaves a block on its date when the day that it moves to is full', async () => {
  const store = await createFullStore();
  const block = createTestBlock({ date: TOMORROW });
  await store.saveBlock(block);
  await store.saveEdit({ block: { ...block, date: TODAY } }, block);
  expect(await store.readBlocks(TOMORROW)).toHaveLength(1);
});

it('saves neither part of a split block when one day is full', async () => {
  const store = await createFullStore();
  await store.saveEdit({ block: createTestBlock(), nextDayBlock: createTestBlock({ date: TOMORROW }) });
  expect(await store.readBlocks(TOMORROW)).toEqual([]);
});
