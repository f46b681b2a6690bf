import fc from 'fast-check';
import { blockDayCollection } from '@/features/planner/block';
import { createPlannerStore } from '@/features/planner/plannerStore';
import {
  EMPTY_WEEK,
  ROUTINE_KEY,
  routineCollection,
  routineFillCollection,
} from '@/features/routines/routine';
import { assignWeekdays } from '@/features/routines/routineRules';
import { createRoutineStore } from '@/features/routines/routineStore';
import { startRoutines } from '@/features/routines/startRoutines';
import { toTemplateBlock } from '@/features/templates/template';
import { createTemplateStore } from '@/features/templates/templateStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { CalendarDate } from '@/utils/calendarDate';
import { createTestRuntime, createTestServices } from '../../support/createTestServices';
import { killAfterWrites } from '../../support/killAfterWrites';
import { createTestBlock, TODAY } from '../../support/plannerFixtures';

const NEXT_MONDAY = '2027-01-18';
const DAY_MS = 86_400_000;
const onMondays = (templateId: string) => assignWeekdays(EMPTY_WEEK, templateId, [1]);
const createTemplate = (id: string, titles: string[]) => ({
  id,
  name: id,
  builtIn: false,
  blocks: titles.map((title) => toTemplateBlock(createTestBlock({ title }))),
});
const STUDY = createTemplate('study', ['Polity', 'History']);
const REST = createTemplate('rest', ['Walk']);

async function launchRoutines(services = createTestServices()) {
  const runtime = await createTestRuntime(services);
  const templates = runtime.getStore(createTemplateStore);
  const planner = runtime.getStore(createPlannerStore);
  await Promise.all([STUDY, REST].map(templates.restoreTemplate));
  await startRoutines(runtime);
  const readTitles = async (date: CalendarDate) => (await planner.readBlocks(date)).map(({ title }) => title);
  return { services, runtime, templates, planner, readTitles, ...runtime.getStore(createRoutineStore) };
}

async function launchWithRoutine(templateId = 'study') {
  const app = await launchRoutines();
  await app.saveWeek(onMondays(templateId));
  return app;
}

const listDates = ({ repository }: AppRuntime) => repository.getCollection(blockDayCollection).listKeys();

async function listBlockIds(runtime: AppRuntime) {
  const days = await runtime.repository.getCollection(blockDayCollection).readMany(listDates(runtime));
  return days.flatMap(({ blocks }) => blocks.map(({ id }) => id));
}

describe('filling', () => {
  it('covers the assigned weekdays from today to two weeks ahead', async () => {
    const { runtime } = await launchWithRoutine();
    expect(listDates(runtime)).toEqual(['2027-01-11', '2027-01-18', '2027-01-25']);
  });

  it('covers a later date on request', async () => {
    const { fillDays, readTitles } = await launchWithRoutine();
    await fillDays(['2027-06-07']);
    expect(await readTitles('2027-06-07')).toEqual(['Polity', 'History']);
  });

  it('leaves a past date empty', async () => {
    const { fillDays, readTitles } = await launchWithRoutine();
    await fillDays(['2027-01-04']);
    expect(await readTitles('2027-01-04')).toEqual([]);
  });

  it('adds the next day at midnight', async () => {
    const { services, saveWeek, fillDays, readTitles } = await launchRoutines();
    await saveWeek(assignWeekdays(EMPTY_WEEK, 'rest', [2]));
    services.clock.setTime(new Date('2027-01-12T00:00:00'));
    await fillDays([]);
    expect(await readTitles('2027-01-26')).toEqual(['Walk']);
  });

  it('skips a block that the day already has', async () => {
    const { planner, saveWeek, readTitles } = await launchRoutines();
    await planner.saveBlock(createTestBlock({ title: 'History' }));
    await saveWeek(onMondays('study'));
    expect(await readTitles(TODAY)).toEqual(['History', 'Polity']);
  });

  it.each([
    ['time', { startMin: 1320, endMin: 1380 }, ['Walk']],
    ['title', { title: 'Run' }, ['Run']],
  ])('skips a block of the applied template whose %s was changed', async (_, changes, expectedTitles) => {
    const { planner, templates, saveWeek, readTitles } = await launchRoutines();
    await templates.applyTemplate(REST, TODAY, 'merge');
    await planner.updateBlocks(TODAY, (blocks) => blocks.map((block) => ({ ...block, ...changes })));
    await saveWeek(onMondays('rest'));
    expect(await readTitles(TODAY)).toEqual(expectedTitles);
  });

  it('does not restore the last block of a day after it was deleted', async () => {
    const { services, planner } = await launchWithRoutine('rest');
    await planner.updateBlocks(NEXT_MONDAY, () => []);
    expect(await (await launchRoutines(services)).readTitles(NEXT_MONDAY)).toEqual([]);
  });

  it('reads no day at launch once the days are filled', async () => {
    const { services } = await launchWithRoutine();
    services.keyValueStore.readKeys.length = 0;
    await launchRoutines(services);
    expect(services.keyValueStore.readKeys.filter((key) => /blockDay|routineFill/.test(key))).toEqual([]);
  });

  it('forgets fills that are more than a week old', async () => {
    const { services, runtime: firstRuntime } = await launchWithRoutine();
    firstRuntime.dispose();
    services.clock.advanceTime(8 * DAY_MS);
    const { runtime } = await launchRoutines(services);
    expect(runtime.repository.getCollection(routineFillCollection).listKeys()[0]).toBe('2027-01-18/study');
  });

  it('adds nothing the second time, wherever a kill cuts off the first', async () => {
    const weekArbitrary = fc.array(fc.constantFrom(null, 'study', 'rest', 'office'), {
      minLength: 7,
      maxLength: 7,
    });
    await fc.assert(
      fc.asyncProperty(weekArbitrary, fc.nat(32), async (templateIds, writeCount) => {
        const { services, runtime, fillUpcomingDays } = await launchRoutines();
        await runtime.repository.getCollection(routineCollection).write(ROUTINE_KEY, { templateIds });
        const nextServices = killAfterWrites(services, writeCount);
        await fillUpcomingDays();
        const expectedIds = await listBlockIds(runtime);
        const relaunched = await launchRoutines(nextServices);
        await relaunched.fillUpcomingDays();
        expect(await listBlockIds(relaunched.runtime)).toEqual(expectedIds);
      }),
      { seed: 11, numRuns: 25 },
    );
  }, 60_000);
});

describe('changing a routine', () => {
  it('replaces the blocks of an untouched day', async () => {
    const { saveWeek, readTitles } = await launchWithRoutine();
    await saveWeek(onMondays('rest'));
    expect(await readTitles(NEXT_MONDAY)).toEqual(['Walk']);
  });

  it('keeps a day on which a block of the routine was deleted', async () => {
    const { planner, saveWeek, readTitles } = await launchWithRoutine();
    await planner.updateBlocks(NEXT_MONDAY, (blocks) => blocks.slice(1));
    await saveWeek(onMondays('rest'));
    expect(await readTitles(NEXT_MONDAY)).toEqual(['History']);
  });

  it('keeps a day on which a block of the routine is done', async () => {
    const { planner, saveWeek, readTitles } = await launchWithRoutine('rest');
    await planner.setBlockDone((await planner.readBlocks(TODAY))[0]!, true);
    await saveWeek(EMPTY_WEEK);
    expect(await readTitles(TODAY)).toEqual(['Walk']);
  });

  it('keeps only the blocks that the user added when the routine is removed', async () => {
    const { planner, saveWeek, readTitles } = await launchWithRoutine();
    await planner.saveBlock(createTestBlock({ date: NEXT_MONDAY, title: 'Dentist' }));
    await saveWeek(EMPTY_WEEK);
    expect(await readTitles(NEXT_MONDAY)).toEqual(['Dentist']);
  });

  it('clears every filled day after a restart, however far ahead', async () => {
    const { services, fillDays } = await launchWithRoutine('office');
    await fillDays(['2027-06-07']);
    const { runtime, saveWeek } = await launchRoutines(services);
    await saveWeek(EMPTY_WEEK);
    expect(listDates(runtime)).toEqual([]);
  });

  it('keeps past days', async () => {
    const { services, runtime, saveWeek } = await launchWithRoutine();
    services.clock.advanceTime(DAY_MS);
    await saveWeek(EMPTY_WEEK);
    expect(listDates(runtime)).toEqual([TODAY]);
  });

  it('clears the days of a deleted template', async () => {
    const { runtime, templates, fillDays } = await launchWithRoutine();
    await templates.deleteTemplate('study');
    await fillDays([]);
    expect(listDates(runtime)).toEqual([]);
  });

  it('fills the days again when the template is restored', async () => {
    const { templates, fillDays, readTitles } = await launchWithRoutine();
    await templates.deleteTemplate('study');
    await fillDays([]);
    await templates.restoreTemplate(STUDY);
    await fillDays([]);
    expect(await readTitles(NEXT_MONDAY)).toEqual(['Polity', 'History']);
  });
});
