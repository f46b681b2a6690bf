import {
  blockFormSchema,
  buildBlocks,
  getNewFormValues,
  getStoredFormValues,
  moveStart,
  toEndMin,
} from '@/features/planner/blockForm';
import { createItemDraft, withDone } from '@/features/planner/blockRules';
import { createTestBlock } from '../../support/plannerFixtures';

const NOW = new Date('2027-01-11T10:40:00');
const VALUES = { ...getNewFormValues('2027-01-31', { startMin: 1320, endMin: 1380 }), title: 'Shift' };
const LONG_ITEMS = [createItemDraft('क'.repeat(81))];

it.each([
  ['a 60-character title with surrounding spaces', { title: ` ${'क'.repeat(60)} ` }, true],
  ['a 61-character title', { title: 'क'.repeat(61) }, false],
  ['a blank title', { title: '  ' }, false],
  ['an end equal to the start', { endMin: 1320, isSplit: true }, false],
  ['an end before the start', { endMin: 360 }, false],
  ['an end before the start when it is split', { endMin: 360, isSplit: true }, true],
  ['an 81-character item', { mode: 'checklist', items: LONG_ITEMS }, false],
  ['an 81-character item that manual mode hides', { mode: 'manual', items: LONG_ITEMS }, true],
])('validates %s', (_, changes, expectedValidity) => {
  expect(blockFormSchema.isValidSync({ ...VALUES, ...changes })).toBe(expectedValidity);
});

it('reads an end at 00:00 as the end of the day', () => {
  expect(toEndMin(0)).toBe(1440);
});

it('keeps the duration when the start moves', () => {
  expect(moveStart({ startMin: 540, endMin: 585 }, 600)).toEqual({ startMin: 600, endMin: 645 });
});

it('splits a block at midnight into the next month', () => {
  expect(buildBlocks({ ...VALUES, endMin: 360, isSplit: true }, undefined, NOW)).toMatchObject({
    block: { date: '2027-01-31', startMin: 1320, endMin: 1440 },
    nextDayBlock: { date: '2027-02-01', startMin: 0, endMin: 360, title: 'Shift' },
  });
});

it('drops blank items and numbers the rest', () => {
  const items = ['', ' Read ', '  ', 'Write'].map((text) => createItemDraft(text));
  expect(buildBlocks({ ...VALUES, mode: 'checklist', items }, undefined, NOW).block.items).toMatchObject([
    { text: 'Read', order: 0 },
    { text: 'Write', order: 1 },
  ]);
});

it('keeps a done state that was set after the editor opened', () => {
  const block = createTestBlock({ itemTexts: ['Read'] });
  expect(buildBlocks(getStoredFormValues(block), withDone(block, true, NOW), NOW).block.done).toBe(true);
});
