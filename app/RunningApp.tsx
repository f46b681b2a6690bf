import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { showToast, ToastHost } from '@/components/Toast';
import { createSettingsStore, useSettings } from '@/features/settings/settingsStore';
import { RuntimeContext, useRuntime } from '@/hooks/useRuntime';
import type { TranslationKey } from '@/locales/translate';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { AppearanceProvider } from './AppearanceProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { startFeatures, type LaunchResult } from './launchApp';
import { AppNavigation } from './navigation/AppNavigation';

interface RunningAppProps extends LaunchResult {
  onLaunch?(runtime: AppRuntime): void;
}

export function RunningApp({ runtime, hasRestored, onLaunch }: RunningAppProps): ReactNode {
  const reportLaunch = useEffectEvent(() => onLaunch?.(runtime));
  useEffect(() => {
    const translate = (key: TranslationKey): string =>
      runtime.getStore(createSettingsStore).getTranslation().t(key);
    runtime.repository.setProblemListener((problem) =>
      showToast({ tone: 'danger', message: translate(`common.storage.${problem}`) }),
    );
    if (hasRestored) showToast({ tone: 'success', message: translate('backup.restored') });
    void startFeatures(runtime)
      .catch((error: unknown) => {
        // A release build ignores an unhandled rejection, and the screens work without the failed feature.
        console.error(error);
        showToast({ tone: 'danger', message: translate('common.failure.title') });
      })
      .then(() => reportLaunch());
    return () => runtime.dispose();
  }, [hasRestored, runtime]);
  return (
    <RuntimeContext value={runtime}>
      <Screens />
    </RuntimeContext>
  );
}

function Screens(): ReactNode {
  const { services } = useRuntime();
  const { language, theme } = useSettings();
  return (
    <AppearanceProvider language={language} theme={theme} deviceLocale={services.deviceLocale}>
      <ErrorBoundary>
        <AppNavigation />
      </ErrorBoundary>
      <ToastHost />
    </AppearanceProvider>
  );
}
