import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { createNavigationRef } from '@/hooks/createNavigationRef';
import type { AppRuntime } from '@/services/runtime/AppRuntime';

const getTimeZone = (): string | null => getCalendars()[0].timeZone;

/**
 * Hermes caches the UTC offset and React Native never resets that cache, so `Date` would keep the previous zone.
 * The reload waits until no screen is open above the tabs and every change is stored, so that nothing is lost.
 */
export function reloadOnTimeZoneChange(runtime: AppRuntime): void {
  const { appLifecycle } = runtime.services;
  const navigation = runtime.getStore(createNavigationRef);
  const launchTimeZone = getTimeZone();

  async function reloadIfStale(): Promise<void> {
    if (appLifecycle.getState() === 'background' || getTimeZone() === launchTimeZone) return;
    const hasOpenScreen = navigation.isReady() && (navigation.getRootState()?.routes.length ?? 0) > 1;
    if (!hasOpenScreen && (await runtime.repository.flush())) await reloadAppAsync('time zone changed');
  }

  runtime.addCleanup(appLifecycle.addListener(() => void reloadIfStale()));
  runtime.addCleanup(navigation.addListener('state', () => void reloadIfStale()));
}
