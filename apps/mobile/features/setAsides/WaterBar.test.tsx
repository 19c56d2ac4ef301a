// Importing renderApp would replace Reanimated with the mock in Expo Router's testing library.
import { act, render, screen } from "@testing-library/react-native";
import { ReducedMotionConfig, ReduceMotion } from "react-native-reanimated";
import { Path } from "react-native-svg";

import { buildSetAside } from "@test/builders";

import { WaterBar } from "./WaterBar";

const reservation = {
  setAside: buildSetAside({ saved: 30_000 }),
  amount: 30_000,
  addAmount: jest.fn(),
  previewDrag: jest.fn(),
  finishDrag: jest.fn(),
};

function readWavePaths(): string[] {
  return screen.UNSAFE_getAllByType(Path).map(({ props }) => props.jestAnimatedProps.value.d);
}

/** `ReducedMotionConfig` sets the value that Reanimated otherwise reads from the system. */
async function sampleWavePaths(mode: ReduceMotion) {
  render(
    <>
      <ReducedMotionConfig mode={mode} />
      <WaterBar reservation={reservation} width={84} />
    </>,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
  const earlyPaths = readWavePaths();
  await act(() => jest.advanceTimersByTimeAsync(3_000));
  return { earlyPaths, finalPaths: readWavePaths() };
}

beforeEach(() => {
  jest.useFakeTimers();
  // Reanimated warns whenever the setting is overridden.
  jest.spyOn(console, "warn").mockReturnValue();
});

it("animates the water", async () => {
  const { earlyPaths, finalPaths } = await sampleWavePaths(ReduceMotion.Never);

  expect(earlyPaths).not.toEqual(finalPaths);
});

it("draws the water at rest when the user asks for reduced motion", async () => {
  const { earlyPaths, finalPaths } = await sampleWavePaths(ReduceMotion.Always);

  expect(earlyPaths).toEqual(finalPaths);
});
