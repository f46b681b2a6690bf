import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Divider } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { palette } from '@/constants/theme';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import type { Backup } from '../createBackup';
import type { OperationOptions } from '../trackProgress';
import { useLibrarySize } from '../useLibrarySize';
import { useOperation } from '../useOperation';
import { BackupReadySheet } from './BackupReadySheet';

const importCreateBackup = (): Promise<typeof import('../createBackup')> => import('../createBackup');

export function BackupCard(): ReactNode {
  const runtime = useRuntime();
  const { t, formatFileSize } = useTranslation();
  const librarySize = useLibrarySize();
  const { runOperation, progressDialog, failureMessage } = useOperation();
  const [includesFiles, setIncludesFiles] = useState(true);
  const [backup, setBackup] = useState<Backup>();

  async function backUpData(options: OperationOptions): Promise<void> {
    const { createBackup } = await importCreateBackup();
    setBackup(await createBackup(runtime, includesFiles, options));
  }

  function discardBackup({ path }: Backup): void {
    setBackup(undefined);
    runtime.services.fileStore.deletePath(path);
  }

  return (
    <Card>
      <View>
        <ListRow
          title={t('backup.createTitle')}
          subtitle={t('backup.createMessage')}
          leading={<IconSquare icon="shield-check-outline" accent={palette.green} />}
        />
        <Divider />
        <SwitchRow
          title={t('backup.includeFiles')}
          subtitle={
            librarySize
              ? t('backup.librarySize', {
                  count: librarySize.fileCount,
                  size: formatFileSize(librarySize.sizeBytes),
                })
              : t('common.loading')
          }
          isOn={includesFiles}
          onChange={setIncludesFiles}
        />
      </View>
      <Notice tone="warning" icon="lock-open-outline" message={t('backup.notEncrypted')} />
      {failureMessage && <Notice tone="danger" message={failureMessage} />}
      <Button label={t('backup.create')} onPress={() => void runOperation('backingUp', backUpData)} />
      {progressDialog}
      {backup && <BackupReadySheet backup={backup} onClose={() => discardBackup(backup)} />}
    </Card>
  );
}
