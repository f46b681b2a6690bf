import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { getEndTime } from './focusRules';
import { currentFocusCollection } from './focusSession';
import { createFocusStore } from './focusStore';

/** Completes the running session at its end time, on whichever screen is open. */
export async function startFocus(runtime: AppRuntime): Promise<void> {
  const { clock, appLifecycle } = runtime.services;
  const { loadSession, getSession, completeDueSession } = runtime.getStore(createFocusStore);
  let cancelCompletion: (() => void) | null = null;

  function scheduleCompletion(): void {
    cancelCompletion?.();
    const session = getSession();
    const endTime = session ? getEndTime(session) : null;
    cancelCompletion = endTime && clock.scheduleCallback(endTime, () => void completeDueSession());
  }

  await loadSession();
  scheduleCompletion();
  runtime.addCleanup(
    runtime.repository.getCollection(currentFocusCollection).store.subscribe(scheduleCompletion),
  );
  // Timers stop in the background, so the callback is scheduled again on return.
  runtime.addCleanup(appLifecycle.addListener(scheduleCompletion));
  runtime.addCleanup(() => cancelCompletion?.());
}
