import type { Cents } from "../model";

const MAX_INTERVAL_COUNT = 3;
const MIN_SPAN: Cents = 10_000;
const STEP_MULTIPLIERS = [1, 2, 3, 4, 5, 6, 8, 10];

/** Returns evenly spaced round amounts that enclose `minAmount`, `maxAmount` and $0. */
export function listAxisTicks(minAmount: Cents, maxAmount: Cents): Cents[] {
  const low = Math.min(minAmount, 0);
  const high = Math.max(maxAmount, 0, low + MIN_SPAN);
  const minStep = (high - low) / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
  const step = Math.min(...steps.filter((candidate) => candidate >= minStep));

  const firstMultiple = Math.floor(low / step);
  const tickCount = Math.ceil(high / step) - firstMultiple + 1;
  return Array.from({ length: tickCount }, (_item, index) => (firstMultiple + index) * step);
}
