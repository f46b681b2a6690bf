import type { Clock } from '@/services/interfaces/Clock';

// Timers do not count time spent suspended and ignore clock changes, so a long wait rechecks the time.
const MAX_TIMER_DELAY_MS = 30_000;

export const deviceClock: Clock = {
  getNow: () => new Date(),
  scheduleCallback(time, callback) {
    const startTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(checkTime, Math.max(0, Math.min(time.getTime() - Date.now(), MAX_TIMER_DELAY_MS)));
    function checkTime(): void {
      if (Date.now() >= time.getTime()) callback();
      else timer = startTimer();
    }
    let timer = startTimer();
    return () => clearTimeout(timer);
  },
};
