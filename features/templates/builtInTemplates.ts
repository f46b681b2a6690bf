import { ACTIVITIES, type ActivityIcon } from '@/constants/activities';
import type { Translate } from '@/locales/translate';
import { parseClockTime } from '@/utils/calendarDate';
import { BUILT_IN_SCHEDULES, type ScheduleEntry } from './builtInSchedules';
import type { Template, TemplateBlock } from './template';

export interface BuiltInTemplate extends Template {
  icon: ActivityIcon;
  color: string;
}

export function expandScheduleEntry(
  [startTime, endTime, activityKey, itemKeys = []]: ScheduleEntry,
  t: Translate,
): TemplateBlock {
  return {
    ...ACTIVITIES[activityKey],
    startMin: parseClockTime(startTime),
    endMin: parseClockTime(endTime),
    title: t(`planner.presets.activities.${activityKey}`),
    titleKey: activityKey,
    mode: itemKeys.length > 0 ? 'checklist' : 'manual',
    reminderLeadMin: null,
    items: itemKeys.map((itemKey) => t(`planner.presets.items.${itemKey}`)),
    itemKeys,
  };
}

export function getBuiltInTemplates(t: Translate): BuiltInTemplate[] {
  return BUILT_IN_SCHEDULES.map(({ entries, ...schedule }) => ({
    ...schedule,
    name: t(`planner.presets.templateNames.${schedule.id}`),
    builtIn: true,
    blocks: entries.map((entry) => expandScheduleEntry(entry, t)),
  }));
}
