import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useTranslation } from '@/hooks/useTranslation';
import { BackupCard } from '../components/BackupCard';
import { RestoreCard } from '../components/RestoreCard';
import { useLastBackupText } from '../useLastBackupText';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.title')} subtitle={useLastBackupText()}>
      <ScrollContent>
        <BackupCard />
        <RestoreCard />
      </ScrollContent>
    </Screen>
  );
}
