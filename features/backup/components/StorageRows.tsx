import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { palette } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { useLastBackupText } from '../useLastBackupText';
import { useLibrarySize } from '../useLibrarySize';

/** The storage group of Settings. */
export function StorageRows(): ReactNode {
  const navigation = useAppNavigation();
  const { t, formatFileSize } = useTranslation();
  const freeBytes = useServices().fileStore.getFreeBytes();
  const librarySize = useLibrarySize();
  const usageTexts = [
    librarySize
      ? t('backup.librarySize', { count: librarySize.fileCount, size: formatFileSize(librarySize.sizeBytes) })
      : t('common.loading'),
    freeBytes !== null && t('backup.freeSpace', { size: formatFileSize(freeBytes) }),
  ];
  return (
    <RowGroup>
      <ListRow
        title={t('backup.title')}
        subtitle={useLastBackupText()}
        leading={<IconSquare icon="backup-restore" accent={palette.green} size={36} />}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        title={t('backup.storageUse')}
        subtitle={usageTexts.filter(Boolean).join(' · ')}
        leading={<IconSquare icon="database-outline" accent={palette.slate} size={36} />}
      />
    </RowGroup>
  );
}
