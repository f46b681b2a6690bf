import { useRecord } from '@/hooks/useRecords';
import { useFeatureStore } from '@/hooks/useRuntime';
import { createTranslation, type Translation } from '@/hooks/useTranslation';
import { selectLanguage } from '@/locales/translate';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { SETTINGS_KEY, settingsCollection, settingsSchema, type Settings } from './settings';

export interface SettingsStore {
  /** Startup awaits this, so that `getSettings` is synchronous afterwards. */
  loadSettings(): Promise<void>;
  getSettings(): Settings;
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
  /** For text that is built outside React. */
  getTranslation(): Translation;
}

export function createSettingsStore({ repository, services }: AppRuntime): SettingsStore {
  const collection = repository.getCollection(settingsCollection);
  const defaults = settingsSchema.cast({
    language: selectLanguage(services.deviceLocale.getLanguageCodes()),
  });
  const getSettings = (): Settings => collection.store.getState().records.get(SETTINGS_KEY) ?? defaults;
  return {
    async loadSettings() {
      await collection.load([SETTINGS_KEY]);
      // Otherwise no setting could be saved again, and onboarding could never end.
      if (collection.isUnreadable(SETTINGS_KEY)) await collection.setAside(SETTINGS_KEY);
    },
    getSettings,
    updateSettings: (changes) =>
      collection.update(SETTINGS_KEY, (settings = defaults) => ({ ...settings, ...changes })),
    getTranslation: () => createTranslation(getSettings().language, services.deviceLocale.uses24HourClock()),
  };
}

export function useSettings(): Settings {
  const store = useFeatureStore(createSettingsStore);
  return useRecord(settingsCollection, SETTINGS_KEY).record ?? store.getSettings();
}
