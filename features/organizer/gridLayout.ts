import { spacing } from '@/constants/theme';
import type { Size } from '@/utils/fitAspectRatio';

export const COLUMN_COUNT = 3;
export const CELL_PADDING = 6;
export const GRID_PADDING = spacing.lg - CELL_PADDING;
export const LABEL_HEIGHT = 28;

const PAGE_BOX_ASPECT_RATIO = 0.72;
const AUTO_SCROLL_ZONE_HEIGHT = 72;
const MAX_AUTO_SCROLL_STEP = 24;

export interface GridLayout {
  cell: Size;
  pageBox: Size;
}

/** Every cell has the same size, so a position gives an index without measuring a view. */
export function getGridLayout(gridWidth: number): GridLayout {
  const cellWidth = (gridWidth - 2 * GRID_PADDING) / COLUMN_COUNT;
  const width = cellWidth - 2 * CELL_PADDING;
  const height = Math.round(width / PAGE_BOX_ASPECT_RATIO);
  return {
    cell: { width: cellWidth, height: height + LABEL_HEIGHT + CELL_PADDING },
    pageBox: { width, height },
  };
}

/** `x` and `y` are from the top left of the scrolled content. The result can exceed the last page's index. */
export function getCellIndex({ cell }: GridLayout, x: number, y: number): number {
  const columnIndex = Math.min(COLUMN_COUNT - 1, Math.max(0, Math.floor((x - GRID_PADDING) / cell.width)));
  const rowIndex = Math.max(0, Math.floor((y - GRID_PADDING) / cell.height));
  return rowIndex * COLUMN_COUNT + columnIndex;
}

/** Returns the distance to scroll in one frame. It grows as `y` nears the top or the bottom of the viewport. */
export function getAutoScrollStep(y: number, viewportHeight: number): number {
  const topDepth = Math.max(0, AUTO_SCROLL_ZONE_HEIGHT - y);
  const bottomDepth = Math.max(0, y - viewportHeight + AUTO_SCROLL_ZONE_HEIGHT);
  return MAX_AUTO_SCROLL_STEP * Math.min(1, Math.max(-1, (bottomDepth - topDepth) / AUTO_SCROLL_ZONE_HEIGHT));
}
