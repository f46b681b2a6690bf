import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { useFeatureStore } from '@/hooks/useRuntime';
import type { Language } from '@/locales/translate';
import type { NotificationPermission } from '@/services/interfaces/Notifier';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { SNOOZE_MIN } from './reminder';

export interface PermissionStore {
  /** Undefined until the system has answered. */
  store: StoreApi<{ permission: NotificationPermission | undefined }>;
  refreshPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, if the system still allows it. */
  requestPermission(): Promise<NotificationPermission>;
}

export function createPermissionStore(runtime: AppRuntime): PermissionStore {
  const { notifier } = runtime.services;
  const store: PermissionStore['store'] = createStore(() => ({ permission: undefined }));
  let registeredLanguage: Language | undefined;

  async function updatePermission(
    getPermission: () => Promise<NotificationPermission>,
  ): Promise<NotificationPermission> {
    // Android shows no prompt before a channel exists, and lists the channels by name in its settings.
    const { language, t } = runtime.getStore(createSettingsStore).getTranslation();
    if (language !== registeredLanguage) {
      await notifier.setChannelNames({
        reminders: t('reminders.channels.reminders'),
        summaries: t('reminders.channels.summaries'),
        focus: t('reminders.channels.focus'),
      });
      await notifier.setActionTitles({
        done: t('reminders.actions.done'),
        snooze: t('reminders.actions.snooze', { count: SNOOZE_MIN }),
      });
      registeredLanguage = language;
    }
    const permission = await getPermission();
    if (permission !== store.getState().permission) store.setState({ permission });
    return permission;
  }

  return {
    store,
    refreshPermission: () => updatePermission(() => notifier.getPermission()),
    requestPermission: () => updatePermission(() => notifier.requestPermission()),
  };
}

/** Follows changes made in system settings, because the reconciler refreshes it on each foreground. */
export function useNotificationPermission(): NotificationPermission | undefined {
  return useStore(useFeatureStore(createPermissionStore).store, (state) => state.permission);
}
