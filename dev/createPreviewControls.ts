import { CommonActions } from '@react-navigation/native';
import type { Settings } from '@/features/settings/settings';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { createNavigationRef } from '@/hooks/createNavigationRef';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { PreviewServices } from './browser/createPreviewServices';
import { addSampleData } from './sampleData/addSampleData';

/** What the preview panel and the browser tests can do to the running app. */
export interface PreviewControls {
  services: PreviewServices;
  runtime: AppRuntime;
  loadSampleData(): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
  navigate(name: string, params?: object): void;
}

export function createPreviewControls(services: PreviewServices, runtime: AppRuntime): PreviewControls {
  const { updateSettings } = runtime.getStore(createSettingsStore);
  return {
    services,
    runtime,
    updateSettings,
    async loadSampleData() {
      await addSampleData(runtime);
      await updateSettings({ onboarded: true });
    },
    navigate: (name, params) =>
      runtime.getStore(createNavigationRef).dispatch(CommonActions.navigate(name, params, { pop: true })),
  };
}
