import { useEffect } from 'react';
import { listWeekDates } from '@/features/planner/listWeekDates';
import { useRecord } from '@/hooks/useRecords';
import { useFeatureStore } from '@/hooks/useRuntime';
import type { CalendarDate } from '@/utils/calendarDate';
import { EMPTY_WEEK, ROUTINE_KEY, routineCollection, type WeekTemplateIds } from './routine';
import { createRoutineStore } from './routineStore';

export function useWeekTemplateIds(): { templateIds: WeekTemplateIds; isLoading: boolean } {
  const { record, isLoading } = useRecord(routineCollection, ROUTINE_KEY);
  return { templateIds: record?.templateIds ?? EMPTY_WEEK, isLoading };
}

/** Keeps the week of `date` filled, however far ahead it is. */
export function useFilledWeek(date: CalendarDate): void {
  const { fillDays } = useFeatureStore(createRoutineStore);
  const { templateIds } = useWeekTemplateIds();
  useEffect(() => void fillDays(listWeekDates(date)), [date, fillDays, templateIds]);
}
