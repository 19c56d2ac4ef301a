import { toDayOfMonth } from "../calendar";
import type { SourceTerms } from "../forecast";
import type { IsoDate, RosterPayFrequency } from "../model";

/** Clamped to the end of shorter months. */
export const LAST_DAY_OF_MONTH = 31;

/** How often money moves. For a roster that is its pay frequency. */
export type PaymentFrequency = Exclude<SourceTerms["frequency"], "roster"> | RosterPayFrequency;

export type MonthDayRule = "sameDate" | "lastDay" | "lastBusinessDay";

export function getPaymentFrequency(terms: SourceTerms): PaymentFrequency {
  return terms.frequency === "roster" ? terms.payFrequency : terms.frequency;
}

export function isMonthBased(frequency: PaymentFrequency): boolean {
  return frequency === "twiceMonthly" || hasMonthDayRule(frequency);
}

export function hasMonthDayRule(frequency: PaymentFrequency): boolean {
  return ["monthly", "quarterly", "halfYearly", "yearly"].includes(frequency);
}

export function getAnchorDate(terms: SourceTerms): IsoDate {
  return "nextDue" in terms ? terms.nextDue : terms.anchorDate;
}

export function getDayOfMonth(terms: SourceTerms): number {
  return terms.dayOfMonth ?? toDayOfMonth(getAnchorDate(terms));
}

export function getMonthDayRule(terms: SourceTerms): MonthDayRule {
  if (!hasMonthDayRule(getPaymentFrequency(terms)) || getDayOfMonth(terms) < LAST_DAY_OF_MONTH) {
    return "sameDate";
  }
  return terms.businessDayAdjustment === "previous" ? "lastBusinessDay" : "lastDay";
}

/** Two blocks with no break between them are read as days and then nights. */
export function isDayNightPattern(blocks: readonly { offDays: number }[]): boolean {
  return blocks.length === 2 && blocks[0]?.offDays === 0;
}
