import { PDFArray, PDFNumber, type PDFDict } from 'pdf-lib/cjs';
import { getNumber, resolveObject } from '../objects';
import { getInheritedValue, getPageRotation } from '../pageTree';
import type { Matrix, Size } from './stampPlacement';

interface Box {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

/** The size of the page as displayed, in points. */
export interface PageGeometry extends Size {
  /** Maps displayed coordinates, with the origin at the top left and y pointing down, to the page's user space. */
  matrix: Matrix;
}

// Readers display a page without a usable /MediaBox as US Letter.
const DEFAULT_BOX: Box = { left: 0, bottom: 0, right: 612, top: 792 };

function hasArea({ left, bottom, right, top }: Box): boolean {
  return right > left && top > bottom;
}

function getBox(page: PDFDict, key: 'MediaBox' | 'CropBox'): Box | undefined {
  const array = getInheritedValue(page, key);
  if (!(array instanceof PDFArray)) return undefined;
  const [x1 = NaN, y1 = NaN, x2 = NaN, y2 = NaN] = array.asArray().map((item) => {
    const value = resolveObject(page.context, item);
    return value instanceof PDFNumber ? value.asNumber() : NaN;
  });
  const box = {
    left: Math.min(x1, x2),
    bottom: Math.min(y1, y2),
    right: Math.max(x1, x2),
    top: Math.max(y1, y2),
  };
  return hasArea(box) ? box : undefined;
}

function getVisibleBox(page: PDFDict): Box {
  const mediaBox = getBox(page, 'MediaBox') ?? DEFAULT_BOX;
  const cropBox = getBox(page, 'CropBox') ?? mediaBox;
  const intersection = {
    left: Math.max(mediaBox.left, cropBox.left),
    bottom: Math.max(mediaBox.bottom, cropBox.bottom),
    right: Math.min(mediaBox.right, cropBox.right),
    top: Math.min(mediaBox.top, cropBox.top),
  };
  return hasArea(intersection) ? intersection : mediaBox;
}

/** Returns the length of the page's user space unit in points. */
export function getUserUnit(page: PDFDict): number {
  const userUnit = getNumber(page, 'UserUnit') ?? 1;
  return userUnit > 0 ? userUnit : 1;
}

export function getPageGeometry(page: PDFDict): PageGeometry {
  const { left, bottom, right, top } = getVisibleBox(page);
  const userUnit = getUserUnit(page);
  const scale = 1 / userUnit;
  const [width, height] = [(right - left) * userUnit, (top - bottom) * userUnit];
  switch (getPageRotation(page)) {
    case 90:
      return { width: height, height: width, matrix: [0, scale, scale, 0, left, bottom] };
    case 180:
      return { width, height, matrix: [-scale, 0, 0, scale, right, bottom] };
    case 270:
      return { width: height, height: width, matrix: [0, -scale, -scale, 0, right, top] };
    default:
      return { width, height, matrix: [scale, 0, 0, -scale, left, top] };
  }
}
