import type { ImageSize } from '@/services/interfaces/ImageCodec';
import type { ImagesToPdfOptions } from '@/services/tools/optionSchemas';
import { getLongEdgePx } from './imageGeometry';
import { UPRIGHT_ORIENTATION } from './ImageInfo';

const PAPER_SIZES = {
  a4: { shortEdgePt: 595.28, longEdgePt: 841.89 },
  letter: { shortEdgePt: 612, longEdgePt: 792 },
};
/** Printers cannot print closer to the edge of the paper. */
const MARGIN_PT = 18;
const POINTS_PER_SCREEN_PIXEL = 72 / 96;
const MIN_PAGE_LONG_EDGE_PT = 72;

type Matrix = [number, number, number, number, number, number];

/** By EXIF orientation, the matrix that maps the stored image's unit square to the displayed one. */
const ORIENTATION_MATRICES: Record<number, Matrix> = {
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};
const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

export interface ImagePageLayout {
  pageWidthPt: number;
  pageHeightPt: number;
  /** The operands of `cm` that draw the stored image upright and centred. */
  matrix: Matrix;
}

function getPageGeometry(
  imageSize: ImageSize,
  pageSize: ImagesToPdfOptions['pageSize'],
): { pageWidthPt: number; pageHeightPt: number; pointsPerPixel: number } {
  const { widthPx, heightPx } = imageSize;
  if (pageSize === 'fitImage') {
    // At screen resolution, a camera photo would make a page more than a metre long.
    const longEdgePx = getLongEdgePx(imageSize);
    const naturalLengthPt = Math.max(MIN_PAGE_LONG_EDGE_PT, longEdgePx * POINTS_PER_SCREEN_PIXEL);
    const pointsPerPixel = Math.min(naturalLengthPt, PAPER_SIZES.a4.longEdgePt) / longEdgePx;
    return { pageWidthPt: widthPx * pointsPerPixel, pageHeightPt: heightPx * pointsPerPixel, pointsPerPixel };
  }
  const { shortEdgePt, longEdgePt } = PAPER_SIZES[pageSize];
  const [pageWidthPt, pageHeightPt] =
    widthPx > heightPx ? [longEdgePt, shortEdgePt] : [shortEdgePt, longEdgePt];
  const pointsPerPixel = Math.min(
    (pageWidthPt - 2 * MARGIN_PT) / widthPx,
    (pageHeightPt - 2 * MARGIN_PT) / heightPx,
  );
  return { pageWidthPt, pageHeightPt, pointsPerPixel };
}

/** `imageSize` is the displayed size. A landscape image gets landscape paper. */
export function getImagePageLayout(
  imageSize: ImageSize,
  pageSize: ImagesToPdfOptions['pageSize'],
  orientation = UPRIGHT_ORIENTATION,
): ImagePageLayout {
  const { pageWidthPt, pageHeightPt, pointsPerPixel } = getPageGeometry(imageSize, pageSize);
  const [widthPt, heightPt] = [imageSize.widthPx * pointsPerPixel, imageSize.heightPx * pointsPerPixel];
  const [leftPt, bottomPt] = [(pageWidthPt - widthPt) / 2, (pageHeightPt - heightPt) / 2];
  const [a, b, c, d, e, f] = ORIENTATION_MATRICES[orientation] ?? IDENTITY_MATRIX;
  return {
    pageWidthPt,
    pageHeightPt,
    matrix: [
      a * widthPt,
      b * heightPt,
      c * widthPt,
      d * heightPt,
      leftPt + e * widthPt,
      bottomPt + f * heightPt,
    ],
  };
}
