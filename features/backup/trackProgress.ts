import { createCheckpoint } from '@/services/jobs/createCheckpoint';

export interface OperationOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Counts a finished amount of work, reports it and yields. Rejects when the operation is cancelled. */
export type AdvanceProgress = (amount: number) => Promise<void>;

/** Returns options whose progress fills the part of the caller's progress from `start` to `end`. */
export function getStageOptions(
  { signal, onProgress }: OperationOptions,
  start: number,
  end: number,
): OperationOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}

export function trackProgress(
  totalAmount: number,
  { signal, onProgress }: OperationOptions,
): AdvanceProgress {
  const checkpoint = createCheckpoint(signal);
  let finishedAmount = 0;
  return (amount) => {
    finishedAmount += amount;
    onProgress?.(totalAmount === 0 ? 1 : Math.min(1, finishedAmount / totalAmount));
    return checkpoint.yieldIfDue();
  };
}
