import type { Block } from '@/features/planner/block';
import { mergeBlocks } from '@/features/planner/blockRules';
import { createPlannerStore } from '@/features/planner/plannerStore';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { getBuiltInTemplates } from '@/features/templates/builtInTemplates';
import { templateCollection, type Template } from '@/features/templates/template';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { discardRecords } from '@/services/storage/discardRecords';
import {
  addCalendarDays,
  getWeekday,
  isCalendarDate,
  listCalendarDates,
  toCalendarDate,
  type CalendarDate,
} from '@/utils/calendarDate';
import { createTaskQueue } from '@/utils/createTaskQueue';
import {
  EMPTY_WEEK,
  getFillKey,
  ROUTINE_KEY,
  routineCollection,
  routineFillCollection,
  type WeekTemplateIds,
} from './routine';
import { createRoutineBlocks, getFingerprint, removeFilledBlocks } from './routineRules';

/** Today and the two weeks for which digests and block reminders are scheduled. */
const FILLED_DAY_COUNT = 15;
/** A past date becomes today again after travel to the west or a change of the clock. */
const FILL_RETENTION_DAY_COUNT = 7;

export interface RoutineStore {
  /** Stores the week and applies it. */
  saveWeek(templateIds: WeekTemplateIds): Promise<void>;
  /** Applies the week to the coming days and to the later days that were filled before. */
  fillUpcomingDays(): Promise<void>;
  /** Applies the week to `dates`. Past dates are left as they are. */
  fillDays(dates: readonly CalendarDate[]): Promise<void>;
}

export function createRoutineStore(runtime: AppRuntime): RoutineStore {
  const { repository, services } = runtime;
  const routines = repository.getCollection(routineCollection);
  const fills = repository.getCollection(routineFillCollection);
  const ownTemplates = repository.getCollection(templateCollection);
  const { readBlocks, updateBlocks } = runtime.getStore(createPlannerStore);
  const { getTranslation } = runtime.getStore(createSettingsStore);
  const enqueueTask = createTaskQueue();
  const getToday = (): CalendarDate => toCalendarDate(services.clock.getNow());

  /** Returns the template of each weekday, or undefined when there is none. */
  async function readWeekTemplates(): Promise<(Template | undefined)[]> {
    const templateIds = (await routines.read(ROUTINE_KEY))?.templateIds ?? EMPTY_WEEK;
    // Otherwise no routine could be saved again.
    if (routines.isUnreadable(ROUTINE_KEY)) await routines.setAside(ROUTINE_KEY);
    const assignedIds = templateIds.filter((id) => id !== null);
    if (assignedIds.length === 0) return [];
    const templates = [
      ...(await ownTemplates.readMany(assignedIds)),
      ...getBuiltInTemplates(getTranslation().t),
    ];
    return templateIds.map((templateId) => templates.find(({ id }) => id === templateId));
  }

  /** Replaces the blocks of an earlier routine with those of `template`, unless the user has changed them. */
  async function fillDay(date: CalendarDate, template: Template | undefined): Promise<void> {
    const key = template && getFillKey(date, template.id);
    const staleKeys = fills.listKeys(date).filter((other) => other !== key);
    const isOutdated = key ? !fills.hasKey(key) : staleKeys.length > 0;
    if (isOutdated) {
      const staleFingerprints = (await fills.readMany(staleKeys)).flatMap((fill) => fill.fingerprints);
      if (!removeFilledBlocks(await readBlocks(date), staleFingerprints)) return;
      let addedBlocks: Block[] = [];
      const result = await updateBlocks(date, (blocks) => {
        const otherBlocks = removeFilledBlocks(blocks, staleFingerprints) ?? blocks;
        addedBlocks = template ? createRoutineBlocks(template, date, otherBlocks) : [];
        return mergeBlocks(otherBlocks, addedBlocks);
      });
      if (result !== 'changed') return;
      if (key) await fills.write(key, { fingerprints: addedBlocks.map(getFingerprint) });
    }
    await discardRecords(fills, staleKeys);
  }

  async function fillDays(dates: readonly CalendarDate[]): Promise<void> {
    const weekTemplates = await readWeekTemplates();
    const currentDates = [...new Set(dates)].filter((date) => date >= getToday());
    await Promise.all(currentDates.map((date) => fillDay(date, weekTemplates[getWeekday(date)])));
  }

  async function fillUpcomingDays(): Promise<void> {
    const today = getToday();
    const filledDates = fills.listKeys().map((key) => key.slice(0, today.length));
    await fillDays([...listCalendarDates(today, FILLED_DAY_COUNT), ...filledDates.filter(isCalendarDate)]);
    const firstRetainedDate = addCalendarDays(today, -FILL_RETENTION_DAY_COUNT);
    const expiredKeys = fills.listKeys().filter((key) => key < firstRetainedDate);
    await discardRecords(fills, expiredKeys);
  }

  return {
    async saveWeek(templateIds) {
      await routines.write(ROUTINE_KEY, { templateIds });
      await enqueueTask(fillUpcomingDays);
    },
    fillUpcomingDays: () => enqueueTask(fillUpcomingDays),
    fillDays: (dates) => enqueueTask(() => fillDays(dates)),
  };
}
