import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ToastHost } from '@/components/Toast';
import { useSettings } from '@/features/settings/settingsStore';
import { RuntimeContext, useRuntime } from '@/hooks/useRuntime';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { AppearanceProvider } from './AppearanceProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { startFeatures } from './launchApp';
import { AppNavigation } from './navigation/AppNavigation';

interface RunningAppProps {
  runtime: AppRuntime;
  onLaunch?(runtime: AppRuntime): void;
}

export function RunningApp({ runtime, onLaunch }: RunningAppProps): ReactNode {
  const reportLaunch = useEffectEvent(() => onLaunch?.(runtime));
  useEffect(() => {
    void startFeatures(runtime).then(() => reportLaunch());
    return () => runtime.dispose();
  }, [runtime]);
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
