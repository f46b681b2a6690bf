// Coordinates are points on the page as displayed: the origin is its top left corner, and y points down.
// The on-screen preview and the PDF use the same functions.
import type { StampPosition, WatermarkOptions } from '@/services/tools/optionSchemas';
import { UNITS_PER_EM } from './TextOutline';

export interface Size {
  width: number;
  height: number;
}

/** An affine transform in the order that both SVG's `matrix()` and PDF's `cm` use. */
export type Matrix = [number, number, number, number, number, number];

export interface PageNumberPlacement {
  /** The start of the baseline. */
  x: number;
  y: number;
  width: number;
  fontSize: number;
}

/** From 0 for black to 1 for white. */
export const WATERMARK_GRAY_LEVEL = 0.4;

// The ratios are fractions of the page's shorter edge, so a stamp looks the same on a scan with a huge page box.
const MARGIN_RATIO = 0.04;
const CENTER_WATERMARK = { maxFontSizeRatio: 0.2, maxPageCoverage: 0.8 };
const EDGE_WATERMARK = { maxFontSizeRatio: 0.06, maxPageCoverage: 0.45 };
const PAGE_NUMBER_SIZE_RATIO = 11 / 595;
const MAX_PAGE_NUMBER_SIZE_RATIO = 0.08;
const MIN_PAGE_NUMBER_SIZE = 8;
// Every Helvetica digit has these dimensions, in ems.
const DIGIT_SIZE: Size = { width: 0.556, height: 0.703 };

const ALIGNMENTS: Record<StampPosition, [horizontal: number, vertical: number]> = {
  topLeft: [0, 0],
  topCenter: [0.5, 0],
  topRight: [1, 0],
  centerLeft: [0, 0.5],
  center: [0.5, 0.5],
  centerRight: [1, 0.5],
  bottomLeft: [0, 1],
  bottomCenter: [0.5, 1],
  bottomRight: [1, 1],
};

function getShorterEdge({ width, height }: Size): number {
  return Math.min(width, height);
}

function alignBox(box: Size, page: Size, position: StampPosition): { left: number; top: number } {
  const [horizontal, vertical] = ALIGNMENTS[position];
  const margin = MARGIN_RATIO * getShorterEdge(page);
  return {
    left: margin + horizontal * (page.width - 2 * margin - box.width),
    top: margin + vertical * (page.height - 2 * margin - box.height),
  };
}

/** Returns the transform from the coordinates of `outline` to those of `page`. Diagonal text rises at 45°. */
export function getWatermarkMatrix(
  outline: Size,
  page: Size,
  { position, isDiagonal }: Pick<WatermarkOptions, 'position' | 'isDiagonal'>,
): Matrix {
  const [cosine, sine] = isDiagonal ? [Math.SQRT1_2, Math.SQRT1_2] : [1, 0];
  const rotatedWidth = outline.width * cosine + outline.height * sine;
  const rotatedHeight = outline.width * sine + outline.height * cosine;
  const { maxFontSizeRatio, maxPageCoverage } = position === 'center' ? CENTER_WATERMARK : EDGE_WATERMARK;
  const scale = Math.min(
    (maxFontSizeRatio * getShorterEdge(page)) / UNITS_PER_EM,
    (maxPageCoverage * page.width) / rotatedWidth,
    (maxPageCoverage * page.height) / rotatedHeight,
  );
  const { left, top } = alignBox(
    { width: rotatedWidth * scale, height: rotatedHeight * scale },
    page,
    position,
  );
  return [
    scale * cosine,
    -scale * sine,
    scale * sine,
    scale * cosine,
    left,
    top + scale * outline.width * sine,
  ];
}

export function getPageNumberPlacement(
  pageNumber: number,
  page: Size,
  position: StampPosition,
): PageNumberPlacement {
  const shorterEdge = getShorterEdge(page);
  const fontSize = Math.min(
    Math.max(PAGE_NUMBER_SIZE_RATIO * shorterEdge, MIN_PAGE_NUMBER_SIZE),
    MAX_PAGE_NUMBER_SIZE_RATIO * shorterEdge,
  );
  const width = `${pageNumber}`.length * DIGIT_SIZE.width * fontSize;
  const height = DIGIT_SIZE.height * fontSize;
  const { left, top } = alignBox({ width, height }, page, position);
  return { x: left, y: top + height, width, fontSize };
}
