import { useRecord, useRecordKeys, useRecords } from '@/hooks/useRecords';
import { filterKeysByPrefix } from '@/services/storage/sortedKeys';
import type { CalendarDate } from '@/utils/calendarDate';
import {
  CURRENT_FOCUS_KEY,
  currentFocusCollection,
  focusHistoryCollection,
  type FocusSession,
} from './focusSession';

export function useCurrentSession(): { session: FocusSession | undefined; isLoading: boolean } {
  const { record, isLoading } = useRecord(currentFocusCollection, CURRENT_FOCUS_KEY);
  return { session: record, isLoading };
}

/** Returns the ended sessions that started on `dates`. */
export function useFocusHistory(dates: readonly CalendarDate[]): {
  sessions: FocusSession[];
  isLoading: boolean;
} {
  const allKeys = useRecordKeys(focusHistoryCollection);
  const { records, isLoading } = useRecords(
    focusHistoryCollection,
    dates.flatMap((date) => filterKeysByPrefix(allKeys, date)),
  );
  return { sessions: records, isLoading };
}
