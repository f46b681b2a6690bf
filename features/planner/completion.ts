import type { Block } from './block';

export interface Completion {
  doneCount: number;
  blockCount: number;
  /** Null for a day without blocks. */
  percent: number | null;
}

export function getCompletion(blocks: readonly Pick<Block, 'done'>[]): Completion {
  const doneCount = blocks.filter((block) => block.done).length;
  const blockCount = blocks.length;
  return {
    doneCount,
    blockCount,
    percent: blockCount === 0 ? null : Math.round((100 * doneCount) / blockCount),
  };
}

/** Returns the mean of the days' percentages. Days without blocks are left out; null when none remains. */
export function getAveragePercent(
  days: readonly { blocks: readonly Pick<Block, 'done'>[] }[],
): number | null {
  const percents = days.map((day) => getCompletion(day.blocks).percent).filter((percent) => percent !== null);
  if (percents.length === 0) return null;
  return Math.round(percents.reduce((sum, percent) => sum + percent, 0) / percents.length);
}

export function formatPercent(percent: number | null): string {
  return percent === null ? '—' : `${percent}%`;
}
