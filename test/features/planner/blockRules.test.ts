import fc from 'fast-check';
import {
  createItemDraft,
  findCurrentOrNextBlock,
  withDone,
  withItemChecked,
  withItems,
} from '@/features/planner/blockRules';
import { PROPERTY_OPTIONS } from './rangeArbitraries';
import { createTestBlock } from '../../support/plannerFixtures';

const NOW = new Date('2027-01-11T05:10:00Z');

describe('done state', () => {
  it('records doneAt when a block becomes done', () => {
    expect(withDone(createTestBlock(), true, NOW).doneAt).toBe('2027-01-11T05:10:00.000Z');
  });

  it('clears doneAt when a block reverts', () => {
    expect(withDone(withDone(createTestBlock(), true, NOW), false, NOW).doneAt).toBeNull();
  });

  it('checks every item when a checklist block is marked done', () => {
    const { items } = withDone(createTestBlock({ itemTexts: ['Read', 'Write'] }), true, NOW);
    expect(items.map((item) => item.checked)).toEqual([true, true]);
  });

  it('never marks a checklist without items done', () => {
    expect(withDone(createTestBlock({ itemTexts: [] }), true, NOW).done).toBe(false);
  });

  it('reverts a done checklist when an item is added', () => {
    const block = withDone(createTestBlock({ itemTexts: ['Read'] }), true, NOW);
    expect(withItems(block, [...block.items, createItemDraft('Write')], NOW).done).toBe(false);
  });

  it('is done after any sequence of toggles exactly when every item is checked', () => {
    const property = fc.property(fc.array(fc.tuple(fc.nat(2), fc.boolean())), (toggles) => {
      let block = createTestBlock({ itemTexts: ['Read', 'Write', 'Solve'] });
      for (const [index, checked] of toggles)
        block = withItemChecked(block, block.items[index]!.id, checked, NOW);
      expect(block.done).toBe(block.items.every((item) => item.checked));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('findCurrentOrNextBlock', () => {
  const blocks = [
    createTestBlock({ title: 'Office', startMin: 540, endMin: 720 }),
    createTestBlock({ title: 'Call', startMin: 600, endMin: 630 }),
    createTestBlock({ title: 'Lunch', startMin: 780, endMin: 840, done: true }),
    createTestBlock({ title: 'Sleep', startMin: 1320, endMin: 1440 }),
  ];

  it.each([
    ['the first block before the day starts', 0, 'Office'],
    ['the later of two blocks in progress', 600, 'Call'],
    ['the enclosing block at the end of the inner one', 630, 'Office'],
    ['the block after a done one', 790, 'Sleep'],
    ['a block that ends at midnight in its last minute', 1439, 'Sleep'],
  ])('returns %s', (_, minuteOfDay, expectedTitle) => {
    expect(findCurrentOrNextBlock(blocks, minuteOfDay)?.title).toBe(expectedTitle);
  });
});
