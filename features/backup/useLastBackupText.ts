import { useToday } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { toCalendarDate } from '@/utils/calendarDate';
import { LAST_BACKUP_KEY, lastBackupCollection } from './backupRecords';

export function useLastBackupText(): string {
  const { t, formatRelativeDate } = useTranslation();
  const today = useToday();
  const { record, isLoading } = useRecord(lastBackupCollection, LAST_BACKUP_KEY);
  if (!record) return t(isLoading ? 'common.loading' : 'backup.neverBackedUp');
  return t('backup.lastBackup', {
    date: formatRelativeDate(toCalendarDate(new Date(record.createdAt)), today),
  });
}
