import type { TimeRange } from './block';
import { rangesOverlap, sortByTime } from './blockRules';

export interface ColumnPlacement<Range> {
  range: Range;
  columnIndex: number;
  /** How many columns the range covers, because those to its right are free. */
  columnSpan: number;
}

/** Ranges that are connected by overlaps. With more than one column, every range overlaps another. */
export interface OverlapGroup<Range> extends TimeRange {
  columnCount: number;
  placements: ColumnPlacement<Range>[];
}

function splitIntoGroups<Range extends TimeRange>(ranges: readonly Range[]): Range[][] {
  const groups: Range[][] = [];
  let latestEndMin = 0;
  for (const range of sortByTime(ranges)) {
    if (range.startMin >= latestEndMin) groups.push([]);
    groups.at(-1)?.push(range);
    latestEndMin = Math.max(latestEndMin, range.endMin);
  }
  return groups;
}

function layOutGroup<Range extends TimeRange>(ranges: Range[]): OverlapGroup<Range> {
  const columns: Range[][] = [];
  const isOccupied = (column: Range[], range: Range): boolean =>
    column.some((other) => rangesOverlap(other, range));
  for (const range of ranges) {
    const freeColumn = columns.find((column) => !isOccupied(column, range));
    if (freeColumn) freeColumn.push(range);
    else columns.push([range]);
  }
  const placements = ranges.map((range) => {
    const columnIndex = columns.findIndex((column) => column.includes(range));
    const blockingIndex = columns.findIndex(
      (column, index) => index > columnIndex && isOccupied(column, range),
    );
    return {
      range,
      columnIndex,
      columnSpan: (blockingIndex === -1 ? columns.length : blockingIndex) - columnIndex,
    };
  });
  return {
    startMin: Math.min(...ranges.map((range) => range.startMin)),
    endMin: Math.max(...ranges.map((range) => range.endMin)),
    columnCount: columns.length,
    placements,
  };
}

/** Puts overlapping ranges side by side in as few columns as possible. */
export function layOutOverlaps<Range extends TimeRange>(ranges: readonly Range[]): OverlapGroup<Range>[] {
  return splitIntoGroups(ranges).map(layOutGroup);
}
