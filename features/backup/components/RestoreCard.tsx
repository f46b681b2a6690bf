import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { palette } from '@/constants/theme';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { countRecords, type RecordCounts } from '../backupRecords';
import { STAGING_DIRECTORY } from '../restoreStaging';
import type { StagedBackup } from '../stageBackup';
import { useOperation } from '../useOperation';
import { RestoreSummarySheet } from './RestoreSummarySheet';

// Chat and mail apps give a ZIP file many types, so the content decides.
const PICK_OPTIONS = { mimeTypes: ['*/*'], maxFileCount: 1 };

const importStaging = (): Promise<typeof import('../stagePickedBackup')> => import('../stagePickedBackup');
const importCommit = (): Promise<typeof import('../commitRestore')> => import('../commitRestore');

export function RestoreCard(): ReactNode {
  const runtime = useRuntime();
  const { t } = useTranslation();
  const { runOperation, progressDialog, failureMessage } = useOperation();
  const [summary, setSummary] = useState<{ backup: StagedBackup; currentCounts: RecordCounts }>();

  async function pickBackup(): Promise<void> {
    // The picker rejects a second call while it is open, as after a double tap.
    const [file] = await runtime.services.filePicker.pickDocuments(PICK_OPTIONS).catch(() => []);
    if (!file) return;
    await runOperation('checking', async (options) => {
      const { stagePickedBackup } = await importStaging();
      const backup = await stagePickedBackup(runtime, file, options);
      setSummary({ backup, currentCounts: countRecords(await runtime.repository.listRawKeys()) });
    });
  }

  function restoreBackup(backup: StagedBackup): Promise<void> {
    setSummary(undefined);
    return runOperation('restoring', async (options) => {
      const { commitRestore } = await importCommit();
      await commitRestore(runtime, backup, options);
      runtime.restartApp();
    });
  }

  function cancelRestore(): void {
    setSummary(undefined);
    runtime.services.fileStore.deletePath(STAGING_DIRECTORY);
  }

  return (
    <Card>
      <ListRow
        title={t('backup.restoreTitle')}
        subtitle={t('backup.restoreMessage')}
        leading={<IconSquare icon="backup-restore" accent={palette.blue} />}
      />
      {failureMessage && <Notice tone="danger" message={`${failureMessage} ${t('backup.nothingChanged')}`} />}
      <Button variant="secondary" label={t('backup.chooseFile')} onPress={() => void pickBackup()} />
      {progressDialog}
      {summary && (
        <RestoreSummarySheet
          {...summary}
          onConfirm={() => void restoreBackup(summary.backup)}
          onClose={cancelRestore}
        />
      )}
    </Card>
  );
}
