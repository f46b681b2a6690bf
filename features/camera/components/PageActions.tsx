import { useState, type ReactNode } from 'react';
import { ActionBar } from '@/components/ActionBar';
import type { SheetAction } from '@/components/ActionSheet';
import { Dialog } from '@/components/Dialog';
import { useTranslation } from '@/hooks/useTranslation';
import type { CameraSession, CapturedPage } from '../CameraSession';

interface PageActionsProps {
  session: CameraSession;
  page: CapturedPage;
  canAddPage: boolean;
  isBusy: boolean;
}

export function PageActions({ session, page, canAddPage, isBusy }: PageActionsProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const addAction: SheetAction = {
    label: t('camera.addPage'),
    icon: 'camera-plus-outline',
    onPress: () => session.addPage(),
  };

  function removePage(): void {
    setIsConfirmingRemoval(false);
    session.removePage(page);
  }

  return (
    <>
      <ActionBar
        isDisabled={isBusy}
        actions={[
          ...(canAddPage ? [addAction] : []),
          { label: t('camera.rotate'), icon: 'rotate-right', onPress: () => session.rotatePage(page) },
          {
            label: t('camera.retake'),
            icon: 'camera-retake-outline',
            onPress: () => session.retakePage(page),
          },
          {
            label: t('common.remove'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setIsConfirmingRemoval(true),
          },
        ]}
      />
      {isConfirmingRemoval && (
        <Dialog
          title={t('camera.removal.title')}
          message={t('camera.removal.message')}
          actions={[{ label: t('camera.removal.confirm'), variant: 'danger', onPress: removePage }]}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
