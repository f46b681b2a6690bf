import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_ASSETS } from '@/constants/fonts';
import { selectLanguage } from '@/locales/translate';
import type { Services } from '@/services/interfaces/Services';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { AppearanceProvider } from './AppearanceProvider';
import { FailureScreen } from './FailureScreen';
import { openRuntime, type LaunchResult } from './launchApp';
import { RelaunchScreen } from './RelaunchScreen';
import { RunningApp } from './RunningApp';

interface AppProps {
  services: Services;
  /** Called at each launch, when every feature has started or failed to. */
  onLaunch?(runtime: AppRuntime): void;
}

export function App(props: AppProps): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Launch
            key={launchCount}
            {...props}
            isRelaunch={launchCount > 0}
            restartApp={() => setLaunchCount((count) => count + 1)}
          />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface LaunchProps extends AppProps {
  isRelaunch: boolean;
  restartApp(): void;
}

function Launch({ services, onLaunch, isRelaunch, restartApp }: LaunchProps): ReactNode {
  const [result, setResult] = useState<LaunchResult | { error: unknown }>();
  const launchApp = useEffectEvent(() => {
    const fonts = loadAsync({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
    return Promise.all([openRuntime(services, restartApp), fonts]);
  });
  useEffect(() => {
    launchApp().then(
      ([launchResult]) => setResult(launchResult),
      (error: unknown) => setResult({ error }),
    );
  }, []);

  // The splash screen is still showing.
  if (!result && !isRelaunch) return null;
  if (result && 'runtime' in result) return <RunningApp {...result} onLaunch={onLaunch} />;
  const language = selectLanguage(services.deviceLocale.getLanguageCodes());
  return (
    <AppearanceProvider language={language} theme="system" deviceLocale={services.deviceLocale}>
      {result ? <FailureScreen error={result.error} onRestart={restartApp} /> : <RelaunchScreen />}
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
