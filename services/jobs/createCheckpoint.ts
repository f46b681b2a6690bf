import { JobError } from './JobError';

const TIME_SLICE_MS = 24;

/** Lets long synchronous work share the JavaScript thread with the screen and respond to cancellation. */
export interface Checkpoint {
  /** True when the time slice is used up. Cheap enough for an inner loop, unlike an `await`. */
  isDue(): boolean;
  /** Yields to the event loop when `isDue()`. Throws when the signal is aborted. */
  yieldIfDue(): Promise<void>;
}

export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  let deadlineMs = Date.now() + TIME_SLICE_MS;
  const isDue = (): boolean => Date.now() >= deadlineMs;

  async function yieldIfDue(): Promise<void> {
    if (isDue()) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadlineMs = Date.now() + TIME_SLICE_MS;
    }
    // React Native's AbortSignal has no throwIfAborted().
    if (signal?.aborted) throw new JobError('interrupted', 'signal.aborted=true');
  }

  return { isDue, yieldIfDue };
}
