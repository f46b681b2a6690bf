import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';

export function UnreadableFile(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert"
      title={t('viewer.unreadable.title')}
      message={t('viewer.unreadable.message')}
      action={{ label: t('viewer.goBack'), onPress: navigation.goBack }}
    />
  );
}
