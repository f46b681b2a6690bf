export interface Clock {
  getNow(): Date;
  /** Calls `callback` once when `getNow()` reaches `time`. Returns a function that cancels the call. */
  scheduleCallback(time: Date, callback: () => void): () => void;
}
