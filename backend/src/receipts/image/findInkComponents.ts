import type { Box } from "./box";
import type { GrayscaleImage } from "./grayscaleImage";

export interface InkComponent extends Box {
  pixelCount: number;
}

const INK_THRESHOLD = 160;

/** Returns the 4-connected components of the pixels darker than `threshold`. */
export function findInkComponents(
  { pixels, width }: GrayscaleImage,
  threshold = INK_THRESHOLD,
): InkComponent[] {
  const inkMask = pixels.map((brightness) => Number(brightness < threshold));
  const components: InkComponent[] = [];
  for (let index = inkMask.indexOf(1); index !== -1; index = inkMask.indexOf(1, index)) {
    components.push(removeComponent(inkMask, width, index));
  }
  return components;
}

/** Flood-fills the component at `startIndex` with 0 and returns it. */
function removeComponent(inkMask: Uint8Array, width: number, startIndex: number): InkComponent {
  const component = { left: Infinity, top: Infinity, right: 0, bottom: 0, pixelCount: 0 };
  const stack = [startIndex];
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    if (inkMask[index] !== 1) {
      continue;
    }
    inkMask[index] = 0;
    const x = index % width;
    const y = (index - x) / width;
    component.left = Math.min(component.left, x);
    component.top = Math.min(component.top, y);
    component.right = Math.max(component.right, x + 1);
    component.bottom = Math.max(component.bottom, y + 1);
    component.pixelCount += 1;
    stack.push(index - width, index + width);
    if (x > 0) {
      stack.push(index - 1);
    }
    if (x < width - 1) {
      stack.push(index + 1);
    }
  }
  return component;
}
