import { startFocus } from '@/features/focus/startFocus';
import { startLibrary } from '@/features/library/startLibrary';
import { startPlanner } from '@/features/planner/startPlanner';
import { startReminders } from '@/features/reminders/startReminders';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { startJobs } from '@/features/tools/startJobs';
import type { Services } from '@/services/interfaces/Services';
import { AppRuntime } from '@/services/runtime/AppRuntime';
import { Repository } from '@/services/storage/Repository';

interface LaunchCallbacks {
  restartApp(): void;
  showError(message: string): void;
}

/** Opens storage and loads what the first screen cannot be drawn without. */
export async function openRuntime(
  services: Services,
  { restartApp, showError }: LaunchCallbacks,
): Promise<AppRuntime> {
  const repository = await Repository.open(services.keyValueStore);
  const runtime = new AppRuntime(services, repository, restartApp);
  const settingsStore = runtime.getStore(createSettingsStore);
  repository.onProblem = (problem) =>
    showError(settingsStore.getTranslation().t(`common.storage.${problem}`));
  runtime.addCleanup(services.appLifecycle.addListener(() => void repository.flush()));
  await settingsStore.loadSettings();
  return runtime;
}

/** Starts the work that continues while the app is open. No screen waits for it. */
export async function startFeatures(runtime: AppRuntime): Promise<void> {
  await Promise.all(
    [startJobs, startLibrary, startPlanner, startFocus, startReminders].map((start) => start(runtime)),
  );
}
