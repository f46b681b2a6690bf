import { MAX_PADDING_EXCESS_BYTES } from './padImage';

// Upload forms disagree on the size of a KB. These two values satisfy either reading.
const BYTES_PER_KB_AT_MAXIMUM = 1000;
const BYTES_PER_KB_AT_MINIMUM = 1024;

export interface SizeRange {
  minSizeBytes: number;
  maxSizeBytes: number;
}

/** Where the two readings do not overlap, as for 49 to 50 KB, the minimum yields to the maximum. */
export function getSizeRange({
  minSizeKb,
  maxSizeKb,
}: {
  minSizeKb?: number;
  maxSizeKb?: number;
}): SizeRange {
  const maxSizeBytes = maxSizeKb ? Math.floor(maxSizeKb * BYTES_PER_KB_AT_MAXIMUM) : Infinity;
  const minSizeBytes = minSizeKb ? Math.ceil(minSizeKb * BYTES_PER_KB_AT_MINIMUM) : 0;
  return {
    minSizeBytes: Math.max(0, Math.min(minSizeBytes, maxSizeBytes - MAX_PADDING_EXCESS_BYTES)),
    maxSizeBytes,
  };
}
