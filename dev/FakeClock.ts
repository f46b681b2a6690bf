import type { Clock } from '@/services/interfaces/Clock';

/** A clock that moves only when it is told to. */
export class FakeClock implements Clock {
  private readonly timers = new Set<{ time: Date; callback(): void }>();
  private readonly listeners = new Set<(now: Date) => void>();

  constructor(private now: Date) {}

  getNow(): Date {
    return this.now;
  }

  scheduleCallback(time: Date, callback: () => void): () => void {
    const timer = { time, callback };
    this.timers.add(timer);
    if (time <= this.now) setTimeout(() => this.runDueTimers(), 0);
    return () => void this.timers.delete(timer);
  }

  /** `listener` is called on each move, before the due callbacks. */
  addListener(listener: (now: Date) => void): void {
    this.listeners.add(listener);
  }

  setTime(now: Date): void {
    this.now = now;
    for (const listener of this.listeners) listener(now);
    this.runDueTimers();
  }

  advanceTime(durationMs: number): void {
    this.setTime(new Date(this.now.getTime() + durationMs));
  }

  private runDueTimers(): void {
    for (const timer of [...this.timers]) {
      if (timer.time <= this.now && this.timers.delete(timer)) timer.callback();
    }
  }
}
