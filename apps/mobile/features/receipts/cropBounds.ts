import type { CropBounds, Size } from "@/services/photos/PhotoService";

export type CropEdge = keyof CropBounds;

export const WHOLE_PHOTO: CropBounds = { left: 0, top: 0, right: 1, bottom: 1 };

const MIN_CROP_FRACTION = 0.15;

export function isSideEdge(edge: CropEdge): boolean {
  return edge === "left" || edge === "right";
}

/** Moves `edge` by `distance`, a fraction of the photo, short of the border and the opposite edge. */
export function moveCropEdge(bounds: CropBounds, edge: CropEdge, distance: number): CropBounds {
  const limits = {
    left: { min: 0, max: bounds.right - MIN_CROP_FRACTION },
    top: { min: 0, max: bounds.bottom - MIN_CROP_FRACTION },
    right: { min: bounds.left + MIN_CROP_FRACTION, max: 1 },
    bottom: { min: bounds.top + MIN_CROP_FRACTION, max: 1 },
  };
  const { min, max } = limits[edge];
  return { ...bounds, [edge]: Math.min(Math.max(bounds[edge] + distance, min), max) };
}

/** Returns the largest size with the proportions of `photo` that fits in `area`. */
export function fitInside(photo: Size, area: Size): Size {
  const scale = Math.min(area.width / photo.width, area.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** Returns where the handle of one edge or of a corner's two edges sits, as fractions of the photo. */
export function getHandlePosition(
  bounds: CropBounds,
  edges: readonly CropEdge[],
): { x: number; y: number } {
  const xEdge = edges.find(isSideEdge);
  const yEdge = edges.find((edge) => !isSideEdge(edge));
  return {
    x: xEdge ? bounds[xEdge] : (bounds.left + bounds.right) / 2,
    y: yEdge ? bounds[yEdge] : (bounds.top + bounds.bottom) / 2,
  };
}
