import { expect, it } from "vitest";

import { applyPan, applyZoom, NO_ZOOM, toggleZoom } from "./zoomTransform";

const VIEWPORT = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };

it("zooms towards the focal point", () => {
  const transform = applyZoom(NO_ZOOM, 2, { x: 300, y: 500 }, VIEWPORT);

  expect(transform).toEqual({ scale: 2, x: -100, y: -200 });
});

it.each([
  [100, 6],
  [0.1, 1],
])("clamps a zoom by %d to the scale %d", (factor, expectedScale) => {
  expect(applyZoom(NO_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

it("stops a pan at the edge of the image", () => {
  const transform = applyPan({ scale: 2, x: 0, y: 0 }, { x: 900, y: -50 }, VIEWPORT);

  expect(transform).toEqual({ scale: 2, x: 200, y: -50 });
});

it("toggles a zoomed image back to its whole size", () => {
  expect(toggleZoom({ scale: 3, x: 80, y: 0 }, CENTER, VIEWPORT)).toEqual({ scale: 1, x: 0, y: 0 });
});
