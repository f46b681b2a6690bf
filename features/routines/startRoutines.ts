import { templateCollection } from '@/features/templates/template';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { addCalendarDays, toCalendarDate, toInstant } from '@/utils/calendarDate';
import { createRoutineStore } from './routineStore';

/** Fills the coming days at launch, at midnight, on return to the app and when a template is deleted or restored. */
export async function startRoutines(runtime: AppRuntime): Promise<void> {
  const { clock, appLifecycle } = runtime.services;
  const { fillUpcomingDays } = runtime.getStore(createRoutineStore);
  let cancelMidnightFill: (() => void) | undefined;

  function fillAndSchedule(): Promise<void> {
    cancelMidnightFill?.();
    const midnight = toInstant(addCalendarDays(toCalendarDate(clock.getNow()), 1));
    cancelMidnightFill = clock.scheduleCallback(midnight, () => void fillAndSchedule());
    return fillUpcomingDays();
  }

  runtime.addCleanup(() => cancelMidnightFill?.());
  runtime.addCleanup(appLifecycle.addListener(() => void fillAndSchedule()));
  runtime.addCleanup(
    runtime.repository.getCollection(templateCollection).store.subscribe((state, previousState) => {
      if (state.keys !== previousState.keys) void fillUpcomingDays();
    }),
  );
  await fillAndSchedule();
}
