import type { Cents } from "@paytide/shared";

const WAVE_SEGMENT_COUNT = 24;
const WAVE_AMPLITUDE = 3.5;
const MIN_DRAG_STEP = 100;
const MAX_DRAG_STEP_COUNT = 100;

/**
 * Returns the SVG path of water that fills `level` (0 to 1) of a box. `phase` shifts the wave, in
 * wavelengths. The surface flattens near the top and bottom, so empty and full look exact.
 */
export function buildWaterPath(
  width: number,
  height: number,
  level: number,
  phase: number,
): string {
  "worklet";
  const surfaceY = (1 - level) * height;
  const amplitude = Math.min(WAVE_AMPLITUDE, surfaceY, height - surfaceY);
  let path = `M0 ${height}`;
  for (let index = 0; index <= WAVE_SEGMENT_COUNT; index += 1) {
    const fraction = index / WAVE_SEGMENT_COUNT;
    const y = surfaceY - amplitude * Math.sin(2 * Math.PI * (fraction + phase));
    path += `L${(fraction * width).toFixed(1)} ${y.toFixed(1)}`;
  }
  return `${path}L${width} ${height}Z`;
}

/** Returns the round amount ($1, $5, $10, $50, …) that divides `target` into at most 100 steps. */
export function getDragStep(target: Cents): Cents {
  const minStep = Math.max(target / MAX_DRAG_STEP_COUNT, MIN_DRAG_STEP);
  const powerOfTen = 10 ** Math.ceil(Math.log10(minStep));
  return powerOfTen / 2 >= minStep ? powerOfTen / 2 : powerOfTen;
}

/** Rounds `level` (0 to 1) of `target` to a multiple of `step`. A full bar is exactly `target`. */
export function getAmountAtLevel(level: number, target: Cents, step: Cents): Cents {
  "worklet";
  return level === 1 ? target : Math.min(Math.round((level * target) / step) * step, target);
}

export function getFillLevel(amount: Cents, target: Cents): number {
  "worklet";
  return target === 0 ? 1 : amount / target;
}
