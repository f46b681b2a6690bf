import { useEffect, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import type { CameraSession } from '../CameraSession';
import { createCameraStore } from '../cameraStore';
import { EmptyCamera } from '../components/EmptyCamera';
import { PageActions } from '../components/PageActions';
import { PageEditor } from '../components/PageEditor';
import { PageThumbnails } from '../components/PageThumbnails';

/** `openCamera` is the only way here, so there is always a session. */
export function CameraScreen(): ReactNode {
  const [session] = useState(useFeatureStore(createCameraStore).getSession);
  return session && <CameraReview session={session} />;
}

function CameraReview({ session }: { session: CameraSession }): ReactNode {
  const { t } = useTranslation();
  const { pages, selectedIndex, isBusy, problem } = useStore(session.store);
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(pages.length > 0);
  useEffect(() => () => void session.close(), [session]);

  const page = pages[selectedIndex];
  const { maxPageCount } = session.request;

  async function finishAndLeave(): Promise<void> {
    if (await session.finish()) leaveScreen();
  }

  if (!page) {
    return (
      <Screen
        title={t('camera.title')}
        footer={
          <Button
            variant={problem === 'permissionDenied' ? 'secondary' : 'primary'}
            icon="camera-outline"
            label={t('camera.takePhoto')}
            isBusy={isBusy}
            onPress={() => session.addPage()}
          />
        }
      >
        <ScrollContent>
          <EmptyCamera problem={problem} />
        </ScrollContent>
      </Screen>
    );
  }

  const settingsAction = { label: t('camera.openSettings'), onPress: () => Linking.openSettings() };
  return (
    <Screen
      title={t('camera.title')}
      subtitle={
        pages.length > 1
          ? t('camera.position', { pageNumber: selectedIndex + 1, count: pages.length })
          : t('camera.hint')
      }
      toolbar={
        pages.length > 1 && (
          <PageThumbnails
            pages={pages}
            selectedIndex={selectedIndex}
            onSelect={(index) => session.selectPage(index)}
          />
        )
      }
      footer={
        <>
          {problem && (
            <Notice
              tone="danger"
              message={t(`camera.problems.${problem}.message`)}
              action={problem === 'permissionDenied' ? settingsAction : undefined}
            />
          )}
          <PageActions
            session={session}
            page={page}
            canAddPage={pages.length < maxPageCount}
            isBusy={isBusy}
          />
          <Button
            label={t('camera.finish', { count: pages.length })}
            isBusy={isBusy}
            onPress={finishAndLeave}
          />
        </>
      }
    >
      <PageEditor page={page} onCrop={(cropBox) => session.cropPage(page, cropBox)} />
      {discardDialog}
    </Screen>
  );
}
