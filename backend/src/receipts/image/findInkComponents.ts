import type { GrayscaleImage } from "./grayscaleImage";

/** Pixel bounds; `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const INK_THRESHOLD = 160;

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

/** Returns the bounds of the 4-connected components of dark pixels. */
export function findInkComponents({ pixels, width }: GrayscaleImage): Box[] {
  const inkMask = pixels.map((brightness) => Number(brightness < INK_THRESHOLD));
  const components: Box[] = [];
  for (let index = inkMask.indexOf(1); index !== -1; index = inkMask.indexOf(1, index)) {
    components.push(removeComponent(inkMask, width, index));
  }
  return components;
}

/** Flood-fills the component at `startIndex` with 0 and returns its bounds. */
function removeComponent(inkMask: Uint8Array, width: number, startIndex: number): Box {
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  const stack = [startIndex];
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    if (inkMask[index] !== 1) {
      continue;
    }
    inkMask[index] = 0;
    const x = index % width;
    const y = (index - x) / width;
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x + 1);
    box.bottom = Math.max(box.bottom, y + 1);
    stack.push(index - width, index + width);
    if (x > 0) {
      stack.push(index - 1);
    }
    if (x < width - 1) {
      stack.push(index + 1);
    }
  }
  return box;
}
