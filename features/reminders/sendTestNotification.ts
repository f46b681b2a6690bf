import { createSettingsStore } from '@/features/settings/settingsStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createPermissionStore } from './permissionStore';
import { TEST_NOTIFICATION_ID } from './syncNotifications';
import { formatTargetRoute } from './targetRoute';

const TEST_DELAY_MS = 3000;

/** Asks for permission if needed. The user is waiting for this notification, so quiet hours do not apply. */
export async function sendTestNotification(runtime: AppRuntime): Promise<'scheduled' | 'denied' | 'failed'> {
  const { clock, notifier } = runtime.services;
  const { t } = runtime.getStore(createSettingsStore).getTranslation();
  try {
    if ((await runtime.getStore(createPermissionStore).requestPermission()) !== 'granted') return 'denied';
    await notifier.scheduleNotification(
      TEST_NOTIFICATION_ID,
      new Date(clock.getNow().getTime() + TEST_DELAY_MS),
      t('settings.testTitle'),
      t('settings.testBody'),
      formatTargetRoute({ type: 'settings' }),
      'reminders',
    );
    return 'scheduled';
  } catch {
    return 'failed';
  }
}
