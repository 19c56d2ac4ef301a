import { sumCents, type Cents } from "@paytide/shared";

import type { LabelKind } from "./classifyLabel";
import type { AmountLine } from "./parseAmountLines";

const CASH_INCREMENT = 5;

/** Applies the surcharges, discounts or cash rounding that are printed below `total`. */
export function applyAdjustments(total: Cents, followingLines: readonly AmountLine[]): Cents {
  const chargedAmount =
    total + sumAmounts(followingLines, "surcharge") - sumAmounts(followingLines, "discount");
  if (
    chargedAmount !== total &&
    followingLines.some(
      ({ kind, amount }) => kind !== "discount" && kind !== "change" && amount === chargedAmount,
    )
  ) {
    return chargedAmount;
  }
  const roundedTotal = roundToCashIncrement(total);
  if (followingLines.some(({ amount }) => amount === roundedTotal)) {
    return roundedTotal;
  }
  // OCR often drops a minus sign, and only one sign gives a multiple of five cents.
  const rounding = Math.abs(followingLines.find(({ kind }) => kind === "rounding")?.amount ?? 0);
  const roundedTotals = rounding < CASH_INCREMENT ? [total - rounding, total + rounding] : [];
  return roundedTotals.find((amount) => amount % CASH_INCREMENT === 0) ?? total;
}

function sumAmounts(lines: readonly AmountLine[], kind: LabelKind): Cents {
  return sumCents(lines, (line) => (line.kind === kind ? Math.abs(line.amount) : 0));
}

export function roundToCashIncrement(amount: Cents): Cents {
  return Math.round(amount / CASH_INCREMENT) * CASH_INCREMENT;
}
