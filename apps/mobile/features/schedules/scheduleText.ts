import {
  countDaysBetween,
  formatCount,
  formatDate,
  getAnchorDate,
  getDayOfMonth,
  getMonthDayRule,
  getPaymentFrequency,
  isDayNightPattern,
  isMonthBased,
  joinCaptionParts,
  LAST_DAY_OF_MONTH,
  listRosterBlocks,
  roundToDollars,
  type Cents,
  type IsoDate,
  type PaymentFrequency,
  type RosterBlock,
  type SourceTerms,
} from "@paytide/shared";

import type { AmountFormatter } from "@/components/ui";

const FREQUENCY_LABELS: Record<PaymentFrequency, string> = {
  weekly: "Weekly",
  fortnightly: "Fortnightly",
  fourWeekly: "4-weekly",
  twiceMonthly: "Twice a month",
  monthly: "Monthly",
  quarterly: "Quarterly",
  halfYearly: "Half-yearly",
  yearly: "Yearly",
  once: "One-off",
  perRoster: "Once a roster",
};

const ADJUSTMENT_TEXTS = {
  none: null,
  previous: "Earlier on weekends and bank holidays",
  next: "Later on weekends and bank holidays",
};

export function buildFrequencyOptions<Frequency extends PaymentFrequency>(
  frequencies: readonly Frequency[],
): { value: Frequency; label: string }[] {
  return frequencies.map((value) => ({ value, label: FREQUENCY_LABELS[value] }));
}

/** Returns "Fortnightly" or, for a roster, "14 on, 7 off". */
export function describeSchedule(terms: SourceTerms): string {
  return terms.frequency === "roster"
    ? describeRosterPattern(listRosterBlocks(terms))
    : FREQUENCY_LABELS[terms.frequency];
}

/** Returns "Fortnightly on Thursday" or "Monthly on the last business day". */
export function describePaymentDays(terms: SourceTerms): string {
  return `${FREQUENCY_LABELS[getPaymentFrequency(terms)]} on ${describeDays(terms)}`;
}

/** Describes the business-day adjustment and the end date. Empty when there is neither. */
export function describeScheduleOptions({ businessDayAdjustment, endDate }: SourceTerms): string {
  const endText = endDate && `Until ${formatDate(endDate, "dayMonthYear")}`;
  return joinCaptionParts([ADJUSTMENT_TEXTS[businessDayAdjustment], endText]);
}

/** Returns "1st" to "30th", or "last day". */
export function formatDayOfMonth(day: number): string {
  if (day === LAST_DAY_OF_MONTH) {
    return "last day";
  }
  return `${day}${["st", "nd", "rd"][(day % 20) - 1] ?? "th"}`;
}

/** Returns "Today", "In 4 days" or "12 days ago". */
export function describeRelativeDate(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  const countText = formatCount(Math.abs(dayCount), "day");
  const adjacentDayName = ["Yesterday", "Today", "Tomorrow"][dayCount + 1];
  return adjacentDayName ?? (dayCount > 0 ? `In ${countText}` : `${countText} ago`);
}

/** Returns "$32,240 a year". The amount is an estimate, so it shows no cents. */
export function describeAnnualAmount(amount: Cents, formatAmount: AmountFormatter): string {
  return `${formatAmount(roundToDollars(amount), { hideZeroCents: true })} a year`;
}

function describeRosterPattern(blocks: readonly RosterBlock[]): string {
  const shiftNames = isDayNightPattern(blocks) ? ["day", "night"] : [];
  const blockTexts = blocks.map(({ onDays, offDays }, index) => {
    const shiftName = shiftNames[index];
    const onText = shiftName ? formatCount(onDays, shiftName) : `${onDays} on`;
    return offDays === 0 ? onText : `${onText}, ${offDays} off`;
  });
  return blockTexts.join(", ");
}

function describeDays(terms: SourceTerms): string {
  const frequency = getPaymentFrequency(terms);
  if (frequency === "once") {
    return formatDate(getAnchorDate(terms), "dayMonthYear");
  }
  if (frequency === "perRoster") {
    return "the same day of each cycle";
  }
  if (!isMonthBased(frequency)) {
    return formatDate(getAnchorDate(terms), "longWeekday");
  }
  const dayText = `the ${formatDayOfMonth(getDayOfMonth(terms))}`;
  if (terms.frequency === "twiceMonthly" && terms.secondDayOfMonth !== null) {
    return `${dayText} and ${formatDayOfMonth(terms.secondDayOfMonth)}`;
  }
  if (getMonthDayRule(terms) === "lastBusinessDay") {
    return "the last business day";
  }
  return frequency === "yearly" ? formatDate(getAnchorDate(terms), "dayMonth") : dayText;
}
