import { createFocusStore } from '@/features/focus/focusStore';
import { findMovableBlocks, getMoveDate } from '@/features/planner/moveBlocks';
import { createPlannerStore } from '@/features/planner/plannerStore';
import { createTestRuntime, createTestServices } from '../../support/createTestServices';
import { killAfterWrites } from '../../support/killAfterWrites';
import { createTestBlock, saveBlocks, TODAY } from '../../support/plannerFixtures';

const TOMORROW = '2027-01-12';
const block = createTestBlock();

async function setUp() {
  const services = createTestServices();
  const runtime = await createTestRuntime(services);
  await saveBlocks(runtime, [block]);
  return { services, runtime, planner: runtime.getStore(createPlannerStore) };
}

it('moves the blocks of a past day to today', () => {
  expect(getMoveDate('2027-01-03', TODAY)).toBe(TODAY);
});

it('leaves a block that is done', () => {
  expect(findMovableBlocks([{ ...block, done: true }], [])).toEqual([]);
});

it('leaves a block that the target day repeats', () => {
  expect(findMovableBlocks([block], [createTestBlock({ date: TOMORROW })])).toEqual([]);
});

it.each([0, 1, 2])(
  'has the block once after a kill at writeCount=%i and a second move',
  async (writeCount) => {
    const { services, planner } = await setUp();
    const nextServices = killAfterWrites(services, writeCount);
    await planner.moveBlocks([block.id], TODAY, TOMORROW);
    const { moveBlocks, readBlocks } = (await createTestRuntime(nextServices)).getStore(createPlannerStore);
    await moveBlocks([block.id], TODAY, TOMORROW);
    expect([await readBlocks(TODAY), await readBlocks(TOMORROW)]).toEqual([
      [],
      [{ ...block, date: TOMORROW }],
    ]);
  },
);

it('keeps the block when the target day is full', async () => {
  const { planner } = await setUp();
  await planner.updateBlocks(TOMORROW, () =>
    Array.from({ length: 100 }, () => createTestBlock({ date: TOMORROW })),
  );
  expect(await planner.moveBlocks([block.id], TODAY, TOMORROW)).toBe('dayFull');
  expect(await planner.readBlocks(TODAY)).toEqual([block]);
});

it('keeps a running session linked to a block whose date is edited', async () => {
  const { runtime, planner } = await setUp();
  const { startSession, getSession } = runtime.getStore(createFocusStore);
  await startSession(25, block);
  await planner.saveEdit({ block: { ...block, date: TOMORROW } }, block);
  expect(getSession()).toMatchObject({ state: 'running', blockId: block.id, blockDate: TOMORROW });
});
