import { useEffect, useState } from 'react';
import {
  addCalendarDays,
  MS_PER_MINUTE,
  toCalendarDate,
  toInstant,
  type CalendarDate,
} from '@/utils/calendarDate';
import { useServices } from './useRuntime';

const NEXT_TICK_BY_UNIT = {
  second: (now: Date) => new Date((Math.floor(now.getTime() / 1000) + 1) * 1000),
  minute: (now: Date) => new Date((Math.floor(now.getTime() / MS_PER_MINUTE) + 1) * MS_PER_MINUTE),
  day: (now: Date) => toInstant(addCalendarDays(toCalendarDate(now), 1)),
};

/** Returns the time, renewed at the start of each `unit` and when the app returns to the foreground. */
export function useNow(unit: keyof typeof NEXT_TICK_BY_UNIT): Date {
  const { clock, appLifecycle } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const refreshNow = (): void => setNow(clock.getNow());
    const cancelTick = clock.scheduleCallback(NEXT_TICK_BY_UNIT[unit](now), refreshNow);
    const removeListener = appLifecycle.addListener(refreshNow);
    return () => {
      cancelTick();
      removeListener();
    };
  }, [appLifecycle, clock, now, unit]);
  return now;
}

export function useToday(): CalendarDate {
  return toCalendarDate(useNow('day'));
}
