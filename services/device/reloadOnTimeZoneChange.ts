import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import type { AppLifecycle } from '@/services/interfaces/AppLifecycle';

const getTimeZone = (): string | null => getCalendars()[0].timeZone;

/**
 * Hermes caches the UTC offset and React Native never resets that cache, so `Date` would keep the previous zone.
 * The reload waits for a return from the background, where pending writes have been flushed.
 */
export function reloadOnTimeZoneChange(appLifecycle: AppLifecycle): void {
  const launchTimeZone = getTimeZone();
  appLifecycle.addListener((state) => {
    if (state === 'foreground' && getTimeZone() !== launchTimeZone) void reloadAppAsync('time zone changed');
  });
}
