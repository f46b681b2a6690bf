import { blockDayCollection, type Block } from '@/features/planner/block';
import { createPlannerStore } from '@/features/planner/plannerStore';
import type { Settings } from '@/features/settings/settings';
import { createTestBlock, saveBlocks } from '@/test/support/plannerFixtures';
import { listCalendarDates } from '@/utils/calendarDate';
import { startHarness } from './ReminderHarness';

const createNoonBlock = (changes: Partial<Block> = {}) =>
  createTestBlock({ startMin: 720, endMin: 780, reminderLeadMin: 5, ...changes });

async function startWithBlocks(blocks: Block[], settings: Partial<Settings> = {}) {
  const app = await startHarness(settings);
  await saveBlocks(app.runtime, blocks);
  await app.waitUntilIdle();
  return app;
}

it('schedules a reminder before the start', async () => {
  const app = await startWithBlocks([createNoonBlock()]);
  expect(await app.listPending()).toEqual(['2027-01-11 11:55 | Polity | Starts: Today, 12:00 PM']);
});

it('schedules nothing when reminderLeadMin is null', async () => {
  const app = await startWithBlocks([createNoonBlock({ reminderLeadMin: null })]);
  expect(await app.listPending()).toEqual([]);
});

it('reminds on the previous date of a block at midnight', async () => {
  const app = await startWithBlocks([createNoonBlock({ date: '2027-01-12', startMin: 0 })]);
  expect(await app.listPending()).toEqual(['2027-01-11 23:55 | Polity | Starts: Tomorrow, 12:00 AM']);
});

it('schedules the reminder of a block that is months ahead', async () => {
  const app = await startWithBlocks([createNoonBlock({ date: '2027-05-02' })]);
  expect(await app.listPending()).toEqual(['2027-05-02 11:55 | Polity | Starts: Today, 12:00 PM']);
});

it('cancels the reminder of a finished block', async () => {
  const block = createNoonBlock();
  const app = await startWithBlocks([block]);
  await app.runtime.getStore(createPlannerStore).setBlockDone(block, true);
  expect(await app.listPending()).toEqual([]);
});

it('cancels the reminder of a deleted block', async () => {
  const block = createNoonBlock();
  const app = await startWithBlocks([block]);
  await app.runtime.getStore(createPlannerStore).deleteBlock(block);
  expect(await app.listPending()).toEqual([]);
});

it('holds the notification during quiet hours', async () => {
  const block = createNoonBlock({ date: '2027-01-12', startMin: 360 });
  const app = await startWithBlocks([block], { isQuietHoursEnabled: true });
  expect(await app.listPending()).toEqual(['2027-01-12 07:00 | Polity | Starts: Today, 6:00 AM']);
});

it('adds one Inbox item for a daily block after an absence', async () => {
  const app = await startWithBlocks(
    listCalendarDates('2027-01-11', 3).map((date) => createNoonBlock({ date })),
  );
  app.closeApp();
  await app.setTime('2027-01-13T13:00');
  await app.openApp();
  expect(await app.listInbox()).toEqual(['2027-01-13 11:55 | Polity | Starts: Today, 12:00 PM']);
});

it("shows a preset's title in the Inbox in the current language", async () => {
  const app = await startWithBlocks([createNoonBlock({ title: 'Lunch', titleKey: 'lunch' })]);
  await app.setTime('2027-01-11T12:00');
  await app.updateSettings({ language: 'hi' });
  expect((await app.listInbox())[0]).toContain('| दोपहर का खाना |');
});

it('reads 25 of 200 planned days at launch', async () => {
  const app = await startWithBlocks(
    listCalendarDates('2026-10-01', 200).map((date) => createNoonBlock({ date })),
  );
  await app.openApp();
  expect(app.runtime.repository.getCollection(blockDayCollection).store.getState().records.size).toBe(25);
});
