import { startApplications } from '@/features/applications/startApplications';
import { settleRestore } from '@/features/backup/restoreStaging';
import { startCamera } from '@/features/camera/startCamera';
import { startFocus } from '@/features/focus/startFocus';
import { startGoals } from '@/features/goals/startGoals';
import { startLibrary } from '@/features/library/startLibrary';
import { startReminders } from '@/features/reminders/startReminders';
import { startRoutines } from '@/features/routines/startRoutines';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { startStudyPlans } from '@/features/studyPlan/startStudyPlans';
import { startJobs } from '@/features/tools/startJobs';
import type { Services } from '@/services/interfaces/Services';
import { AppRuntime } from '@/services/runtime/AppRuntime';
import { Repository } from '@/services/storage/Repository';

export interface LaunchResult {
  runtime: AppRuntime;
  /** True when this launch completed a restore. */
  hasRestored: boolean;
}

/** Opens storage and loads what the first screen cannot be drawn without. */
export async function openRuntime(services: Services, restartApp: () => void): Promise<LaunchResult> {
  const repository = await Repository.open(services.keyValueStore);
  const runtime = new AppRuntime(services, repository, restartApp);
  const hasRestored = await settleRestore(runtime);
  await runtime.getStore(createSettingsStore).loadSettings();
  runtime.addCleanup(services.appLifecycle.addListener(() => void repository.flush()));
  return { runtime, hasRestored };
}

/** Starts the work that continues while the app is open. No screen waits for it. */
export async function startFeatures(runtime: AppRuntime): Promise<void> {
  const starts = [
    startJobs,
    startLibrary,
    startFocus,
    startRoutines,
    startGoals,
    startStudyPlans,
    startApplications,
    startCamera,
    startReminders,
  ];
  await Promise.all([runtime.repository.removeOtherGenerations(), ...starts.map((start) => start(runtime))]);
}
