import { expect, it } from "vitest";

import { fitInside, moveCropEdge, WHOLE_PHOTO } from "./cropBounds";

it("stops an edge at the border of the photo", () => {
  expect(moveCropEdge(WHOLE_PHOTO, "right", 0.3).right).toBe(1);
});

it("stops an edge short of the opposite edge", () => {
  expect(moveCropEdge(WHOLE_PHOTO, "top", 2).top).toBe(0.85);
});

it("fits a tall photo to the height of the area", () => {
  expect(fitInside({ width: 1_000, height: 4_000 }, { width: 300, height: 600 })).toEqual({
    width: 150,
    height: 600,
  });
});
