import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useTranslation } from '@/hooks/useTranslation';

export function LockedFile({ onEnterPassword }: { onEnterPassword(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock"
      title={t('viewer.locked.title')}
      message={t('viewer.locked.message')}
      action={{ label: t('viewer.locked.action'), onPress: onEnterPassword }}
    />
  );
}
