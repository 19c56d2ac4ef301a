import type { Cents } from "../model";

/** Rounds `amount` to the nearest whole dollar. The result is still in cents. */
export function roundToDollars(amount: Cents): Cents {
  return Math.round(amount / 100) * 100;
}
