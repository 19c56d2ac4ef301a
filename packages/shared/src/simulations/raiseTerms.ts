import type { SourceTerms } from "../forecast";
import { applyPercent } from "../money";

/** Returns `terms` with its amount, or each shift rate of a roster, higher by `percent`. */
export function raiseTerms(terms: SourceTerms, percent: number): SourceTerms {
  const newPercent = 100 + percent;
  if (terms.frequency !== "roster") {
    return { ...terms, amount: applyPercent(terms.amount, newPercent) };
  }
  return {
    ...terms,
    ratePerShift: applyPercent(terms.ratePerShift ?? 0, newPercent),
    extraRosterBlocks: terms.extraRosterBlocks.map((block) => ({
      ...block,
      ratePerShift: applyPercent(block.ratePerShift, newPercent),
    })),
  };
}
