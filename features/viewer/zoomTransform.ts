import { MAX_ZOOM_SCALE } from '@/services/interfaces/PdfViewer';
import type { Size } from '@/utils/fitAspectRatio';

/** An offset from the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

export interface ZoomTransform extends Point {
  scale: number;
}

export const FITTED_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** Changes the scale, within its limits, and keeps the content under `focus` where it is. */
export function zoomAround(transform: ZoomTransform, requestedScale: number, focus: Point): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_ZOOM_SCALE, Math.max(1, requestedScale));
  const ratio = scale / transform.scale;
  return {
    scale,
    x: focus.x + (transform.x - focus.x) * ratio,
    y: focus.y + (transform.y - focus.y) * ratio,
  };
}

/** Keeps content that is larger than the viewport covering it, and smaller content centred. */
export function limitOffset({ scale, x, y }: ZoomTransform, content: Size, viewport: Size): ZoomTransform {
  'worklet';
  const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}
