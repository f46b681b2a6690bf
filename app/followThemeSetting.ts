import { Appearance } from 'react-native';
import { settingsCollection } from '@/features/settings/settings';
import { createSettingsStore } from '@/features/settings/settingsStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';

/** Applies the theme setting to what the system draws for the app: pickers, the share sheet and text menus. */
export function followThemeSetting(runtime: AppRuntime): void {
  function applyTheme(): void {
    const { theme } = runtime.getStore(createSettingsStore).getSettings();
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }
  applyTheme();
  runtime.addCleanup(runtime.repository.getCollection(settingsCollection).store.subscribe(applyTheme));
}
