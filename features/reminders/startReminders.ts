import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createPermissionStore } from './permissionStore';
import { createReconciler } from './reconciler';
import { subscribeToSources } from './reminderSources';

export async function startReminders(runtime: AppRuntime): Promise<void> {
  const { clock, appLifecycle } = runtime.services;
  const { reconcileReminders } = runtime.getStore(createReconciler);
  subscribeToSources(runtime, () => void reconcileReminders(clock.getNow()));
  // Permission, the clock and the time zone can all change while the app is in the background.
  runtime.addCleanup(
    appLifecycle.addListener((state) => {
      if (state === 'foreground') void reconcileReminders();
    }),
  );
  runtime.addCleanup(
    runtime.getStore(createPermissionStore).store.subscribe((_, previousState) => {
      if (previousState.permission !== undefined) void reconcileReminders();
    }),
  );
  await reconcileReminders();
}
