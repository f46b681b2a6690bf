import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { palette } from '@/constants/theme';
import { useCollection } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { toCalendarDate } from '@/utils/calendarDate';
import { LAST_BACKUP_KEY, lastBackupCollection } from '../backupRecords';
import type { Backup } from '../createBackup';

interface BackupReadySheetProps {
  backup: Backup;
  onClose(): void;
}

export function BackupReadySheet({ backup, onClose }: BackupReadySheetProps): ReactNode {
  const { t, formatFileSize } = useTranslation();
  const { fileSharer } = useServices();
  const lastBackup = useCollection(lastBackupCollection);
  const [state, setState] = useState<'ready' | 'exporting' | 'failed'>('ready');
  const { path, createdAt, sizeBytes, skippedRecordCount } = backup;
  const file = {
    path,
    name: `Dinpatra-${toCalendarDate(new Date(createdAt))}.zip`,
    mimeType: 'application/zip',
  };

  /** A backup counts as made once it has left the app. */
  async function exportBackup(exportFile: () => Promise<boolean>): Promise<void> {
    setState('exporting');
    try {
      const isExported = await exportFile();
      setState('ready');
      if (!isExported) return;
    } catch {
      return setState('failed');
    }
    await lastBackup.write(LAST_BACKUP_KEY, { createdAt });
  }

  async function saveToDevice(): Promise<boolean> {
    if (!(await fileSharer.saveToDevice([file]))) return false;
    showToast({ tone: 'success', message: t('backup.saved') });
    onClose();
    return true;
  }

  const isExporting = state === 'exporting';
  return (
    <Sheet title={t('backup.readyTitle')} onClose={onClose}>
      <Text color="textSecondary">{t('backup.readyMessage')}</Text>
      <RowGroup>
        <ListRow
          title={file.name}
          subtitle={formatFileSize(sizeBytes)}
          leading={<IconSquare icon="folder-zip-outline" accent={palette.green} variant="tinted" />}
        />
      </RowGroup>
      {skippedRecordCount > 0 && (
        <Notice tone="warning" message={t('backup.skipped', { count: skippedRecordCount })} />
      )}
      {state === 'failed' && <Notice tone="danger" message={t('backup.exportFailed')} />}
      <Button
        icon="tray-arrow-down"
        label={t('backup.saveToDevice')}
        isBusy={isExporting}
        onPress={() => void exportBackup(saveToDevice)}
      />
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('common.share')}
        isDisabled={isExporting}
        onPress={() => void exportBackup(() => fileSharer.shareFile(file).then(() => true))}
      />
    </Sheet>
  );
}
