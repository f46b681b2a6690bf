import { useRecord } from '@/hooks/useRecords';
import type { CalendarDate } from '@/utils/calendarDate';
import { blockDayCollection, type Block } from './block';

const NO_BLOCKS: Block[] = [];

export function useBlocks(date: CalendarDate | undefined): {
  blocks: Block[];
  isLoading: boolean;
  isUnreadable: boolean;
} {
  const { record, isLoading, isUnreadable } = useRecord(blockDayCollection, date);
  return { blocks: record?.blocks ?? NO_BLOCKS, isLoading, isUnreadable };
}
