/** Pixel bounds; `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getBoundingBox(boxes: readonly Box[]): Box {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    top: Math.min(...boxes.map((box) => box.top)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

/** Adds `margins` to `box`, and returns whole pixels within `imageSize`. */
export function expandBox(
  box: Box,
  margins: { x: number; y: number },
  imageSize: { width: number; height: number },
): Box {
  return {
    left: Math.max(0, Math.floor(box.left - margins.x)),
    top: Math.max(0, Math.floor(box.top - margins.y)),
    right: Math.min(imageSize.width, Math.ceil(box.right + margins.x)),
    bottom: Math.min(imageSize.height, Math.ceil(box.bottom + margins.y)),
  };
}
