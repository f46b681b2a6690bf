import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { useTranslation } from '@/hooks/useTranslation';
import type { CameraProblem } from '../CameraSession';

/** Says why there is no page: the camera is not allowed, it failed, or the last page was removed. */
export function EmptyCamera({ problem }: { problem: CameraProblem | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!problem) {
    return (
      <EmptyState icon="camera-outline" title={t('camera.empty.title')} message={t('camera.empty.message')} />
    );
  }
  const settingsAction = { label: t('camera.openSettings'), onPress: () => Linking.openSettings() };
  return (
    <EmptyState
      icon="camera-off-outline"
      title={t(`camera.problems.${problem}.title`)}
      message={t(`camera.problems.${problem}.message`)}
      action={problem === 'permissionDenied' ? settingsAction : undefined}
    />
  );
}
