import type { Size } from "@/services/photos/PhotoService";

interface Point {
  x: number;
  y: number;
}

/** A scale about the centre of the viewport, then a translation by `x` and `y`. */
interface ZoomTransform extends Point {
  scale: number;
}

export const NO_ZOOM: ZoomTransform = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

function clampOffset(offset: number, viewportLength: number, scale: number): number {
  "worklet";
  const maxOffset = (viewportLength * (scale - 1)) / 2;
  return Math.max(Math.min(offset, maxOffset), -maxOffset);
}

/** Moves the image by `distance`, as far as it still covers `viewport`. */
export function applyPan(
  { scale, x, y }: ZoomTransform,
  distance: Point,
  viewport: Size,
): ZoomTransform {
  "worklet";
  return {
    scale,
    x: clampOffset(x + distance.x, viewport.width, scale),
    y: clampOffset(y + distance.y, viewport.height, scale),
  };
}

/** Multiplies the scale by `factor`, and keeps what lies under `focalPoint` there. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): ZoomTransform {
  "worklet";
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const distance = {
    x: (viewport.width / 2 + transform.x - focalPoint.x) * growth,
    y: (viewport.height / 2 + transform.y - focalPoint.y) * growth,
  };
  return applyPan({ ...transform, scale }, distance, viewport);
}

export function toggleZoom(
  transform: ZoomTransform,
  focalPoint: Point,
  viewport: Size,
): ZoomTransform {
  "worklet";
  return transform.scale > 1
    ? NO_ZOOM
    : applyZoom(transform, DOUBLE_TAP_SCALE, focalPoint, viewport);
}
