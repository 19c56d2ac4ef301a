import { act, render, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";

import { ZoomableImage } from "./ZoomableImage";

async function getTransform() {
  await act(() => jest.advanceTimersByTimeAsync(100));
  return getAnimatedStyle(screen.getByLabelText("Photo")).transform;
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<ZoomableImage uri="file:///receipt.jpg" label="Photo" />);
});

it("zooms with a pinch", async () => {
  fireGestureHandler(getByGestureTestId("zoom-pinch"), [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);

  expect(await getTransform()).toContainEqual({ scale: 2 });
});

it("zooms with a double tap", async () => {
  fireGestureHandler(getByGestureTestId("zoom-double-tap"));

  expect(await getTransform()).toContainEqual({ scale: 2.5 });
});
