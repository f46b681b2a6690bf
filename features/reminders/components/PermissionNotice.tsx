import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { useFeatureStore, useServices } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { createPermissionStore, useNotificationPermission } from '../permissionStore';

/** Says that notifications are off and offers the way to turn them on. Draws nothing when they are on. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { requestPermission } = useFeatureStore(createPermissionStore);
  const permission = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  const action =
    permission === 'denied'
      ? { label: t('reminders.permission.openSettings'), onPress: () => void notifier.openSystemSettings() }
      : { label: t('reminders.permission.turnOn'), onPress: () => void requestPermission() };
  return (
    <Notice tone="warning" icon="bell-off-outline" message={t('reminders.permission.off')} action={action} />
  );
}
